import { minIndex, sum } from 'd3-array';

const MIN_SAVING_M = 0.01;

/** The walk is open, so there is no leg beyond either end. */
const computeLegM = (from, to) => (from && to ? Math.hypot(to.x - from.x, to.y - from.y) : 0);

/** Reverses each stretch whose reversal shortens the walk (2-opt). Returns whether any did. */
function reverseStretches(route, start) {
  let isShortened = false;
  for (let first = 0; first < route.length; first++) {
    for (let last = first + 1; last < route.length; last++) {
      const before = route[first - 1] ?? start;
      const after = route[last + 1];
      const currentM = computeLegM(before, route[first]) + computeLegM(route[last], after);
      const reversedM = computeLegM(before, route[last]) + computeLegM(route[first], after);
      if (reversedM > currentM - MIN_SAVING_M) continue;
      route.splice(first, last + 1 - first, ...route.slice(first, last + 1).reverse());
      isShortened = true;
    }
  }
  return isShortened;
}

/** Orders `points` of `{ x, y }` in metres into a short walk without crossings, from any `start`. */
export function sortByWalkingOrder(points, start) {
  const remaining = [...points];
  const route = remaining.splice(
    minIndex(remaining, (point) => (start ? computeLegM(start, point) : point.x + point.y)),
    1,
  );
  while (remaining.length > 0) {
    const nearestIndex = minIndex(remaining, (point) => computeLegM(route.at(-1), point));
    route.push(...remaining.splice(nearestIndex, 1));
  }
  while (reverseStretches(route, start));
  if (start) return route;
  // The more remote end is nearer to the field's edge, where the walk starts.
  const computeRemoteness = (end) => sum(route, (point) => computeLegM(end, point));
  return computeRemoteness(route[0]) < computeRemoteness(route.at(-1)) ? route.reverse() : route;
}
