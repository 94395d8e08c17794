import { listRuns } from '../arrays.js';
import { OFF_PASS_FLAGS } from './reasons.js';

const STRIP_LENGTH_M = 10;
/** Bounds the work per strip on ground that was driven over again and again. */
const MAX_STRIPS_PER_SQUARE = 60;

const MAX_MEDIAN_POINT_COUNT = 15;
const sortedValues = new Float32Array(MAX_MEDIAN_POINT_COUNT);

/** An insertion sort, which on so few values is several times faster than the built-in one. */
function computeStripMedian(values, start, end) {
  const step = Math.ceil((end - start) / MAX_MEDIAN_POINT_COUNT);
  let count = 0;
  for (let point = start; point < end; point += step) {
    let index = count++;
    for (; index > 0 && sortedValues[index - 1] > values[point]; index--)
      sortedValues[index] = sortedValues[index - 1];
    sortedValues[index] = values[point];
  }
  return (sortedValues[(count - 1) >> 1] + sortedValues[count >> 1]) / 2;
}

function createStrip(track, values, { pass, start, end, lengthM }) {
  const middle = (start + end) >> 1;
  return {
    pass,
    start,
    end,
    middle,
    lengthM,
    x: (track.xs[start] + track.xs[end - 1]) / 2,
    y: (track.ys[start] + track.ys[end - 1]) / 2,
    cosine: Math.cos(track.directions[middle]),
    sine: Math.sin(track.directions[middle]),
    widthM: track.widths[middle],
    timeMs: track.times[middle],
    machine: track.machines[middle],
    variety: track.varieties[middle],
    value: computeStripMedian(values, start, end),
    sides: null,
  };
}

/**
 * Cuts the passes into strips of about 10 m, from the points that satisfy `isIncluded` and have a
 * value. Comparing strips instead of points makes the cost independent of the logging rate.
 */
export function listStrips(track, values, isIncluded) {
  const { segments, flags, distances } = track;
  const strips = [];
  const isInStrip = (point) => isIncluded(point) && !Number.isNaN(values[point]);
  listRuns(segments, (point) => !(flags[point] & OFF_PASS_FLAGS)).forEach(
    ([passStart, passEnd], pass) => {
      for (let start = passStart, end = start + 1; start < passEnd; start = end++) {
        if (!isInStrip(start)) continue;
        let lengthM = distances[start];
        while (end < passEnd && lengthM + distances[end] / 2 < STRIP_LENGTH_M && isInStrip(end))
          lengthM += distances[end++];
        strips.push(createStrip(track, values, { pass, start, end, lengthM }));
      }
    },
  );
  return strips;
}

export const measureAlong = (strip, x, y) =>
  (x - strip.x) * strip.cosine + (y - strip.y) * strip.sine;

/** Positive to the left of the direction of travel. */
export const measureAcross = (strip, x, y) =>
  (y - strip.y) * strip.cosine - (x - strip.x) * strip.sine;

/** Returns `visitNearby(x, y, visitStrip)`, which reaches at least the strips within `radiusM`. */
export function createStripIndex(strips, radiusM) {
  const getKey = (x, y) => Math.floor(x / radiusM) * 32768 + Math.floor(y / radiusM);
  const keyOffsets = [-32768, 0, 32768].flatMap((offset) => [offset - 1, offset, offset + 1]);
  const squares = new Map();
  for (const strip of strips) {
    const key = getKey(strip.x, strip.y);
    if (!squares.has(key)) squares.set(key, []);
    if (squares.get(key).length < MAX_STRIPS_PER_SQUARE) squares.get(key).push(strip);
  }
  return (x, y, visitStrip) => {
    const key = getKey(x, y);
    for (const offset of keyOffsets) {
      const square = squares.get(key + offset);
      for (let index = 0; square && index < square.length; index++) visitStrip(square[index]);
    }
  };
}

/** Keeps in `side` the strip of each pass that is most nearly abreast. */
function addNeighbor(side, neighbor) {
  const index = side.findIndex(({ strip }) => strip.pass === neighbor.strip.pass);
  if (index < 0) side.push(neighbor);
  else if (neighbor.alongM < side[index].alongM) side[index] = neighbor;
}

/** Sets each strip's `sides`: to its left and right, a `{ strip, acrossM }` per pass, nearest first. */
export function linkStrips(strips, radiusM) {
  const visitNearby = createStripIndex(strips, radiusM);
  for (const strip of strips) {
    const sides = [[], []];
    visitNearby(strip.x, strip.y, (other) => {
      const alongM = Math.abs(measureAlong(strip, other.x, other.y));
      if (alongM > 0.75 * STRIP_LENGTH_M || other.pass === strip.pass) return;
      const acrossM = measureAcross(strip, other.x, other.y);
      if (Math.abs(acrossM) > radiusM) return;
      addNeighbor(sides[acrossM > 0 ? 0 : 1], { strip: other, alongM, acrossM: Math.abs(acrossM) });
    });
    for (const side of sides) side.sort((first, second) => first.acrossM - second.acrossM);
    strip.sides = sides.filter((side) => side.length > 0);
  }
}
