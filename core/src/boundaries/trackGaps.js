import { pairs, sort } from 'd3-array';
import { computeDistanceM, createLocalFrame } from '../geometry/index.js';
import { measureDistance } from './rings.js';

// A gap is `[start, end]`: the positions between which a boundary was not recorded.

/** A corner that a shorter gap cuts off is at most 0.04 ha. */
const MIN_GAP_LENGTH_M = 40;
const MAX_EDGE_OFFSET_M = 4;

/** The fractions of the edge's length at which those of `points` lie that are on it. */
function locateOnEdge([start, end], points) {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const lengthM = measureDistance(start, end);
  return points.flatMap((point) => {
    const [x, y] = [point[0] - start[0], point[1] - start[1]];
    const fraction = (x * deltaX + y * deltaY) / lengthM ** 2;
    const offsetM = Math.abs(x * deltaY - y * deltaX) / lengthM;
    return fraction >= 0 && fraction <= 1 && offsetM <= MAX_EDGE_OFFSET_M ? [fraction] : [];
  });
}

const interpolatePoint = ([start, end], fraction) =>
  start.map((value, axis) => value + fraction * (end[axis] - value));

/** The gaps between consecutive `positions`. */
export function findTrackGaps(positions) {
  return pairs(positions).filter((gap) => computeDistanceM(...gap) > MIN_GAP_LENGTH_M);
}

/** The gaps of the `boundary` that was made from `positions`, its closing edge included. */
export function findBoundaryGaps(boundary, positions) {
  const { toLocal, toPosition } = createLocalFrame(positions[0]);
  const points = positions.map(toLocal);
  return pairs(boundary.coordinates[0].map(toLocal))
    .filter((edge) => measureDistance(...edge) > MIN_GAP_LENGTH_M)
    .flatMap((edge) => {
      const fractions = sort([0, ...locateOnEdge(edge, points), 1]);
      return findTrackGaps(fractions.map((value) => toPosition(interpolatePoint(edge, value))));
    });
}

/** The `gaps` whose middle an edited `boundary` still runs through. */
export function selectUncorrectedGaps(gaps, boundary) {
  return gaps.filter((gap) => {
    const { toLocal } = createLocalFrame(interpolatePoint(gap, 0.5));
    const edges = pairs(boundary.coordinates[0].map(toLocal));
    return edges.some((edge) => locateOnEdge(edge, [[0, 0]]).length > 0);
  });
}
