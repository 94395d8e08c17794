import { minIndex } from 'd3-array';
import simplify from 'simplify-js';
import { computeDistanceM, createLocalFrame, createPolygon } from '../geometry/index.js';

export const MAX_TRACK_ACCURACY_M = 10;

const MIN_TRACK_STEP_M = 3;
const SIMPLIFY_TOLERANCE_M = 2;
const MAX_CLOSING_DISTANCE_M = 15;

export function isTrackFixAccurate({ accuracyM }) {
  return Number.isFinite(accuracyM) && accuracyM <= MAX_TRACK_ACCURACY_M;
}

/** Rejects an inaccurate fix, and a step within the fix's own error, which is drift at a stop. */
export function shouldRecordFix(positions, fix) {
  if (!isTrackFixAccurate(fix)) return false;
  if (positions.length === 0) return true;
  const stepM = computeDistanceM(positions.at(-1), fix.position);
  return stepM >= Math.max(MIN_TRACK_STEP_M, fix.accuracyM);
}

export function computeTrackLengthM(positions) {
  let lengthM = 0;
  for (let index = 1; index < positions.length; index += 1) {
    lengthM += computeDistanceM(positions[index - 1], positions[index]);
  }
  return lengthM;
}

/** Cuts off what was recorded after returning to the start, which would overlap the first edge. */
function trimOvershoot(points) {
  const searchStart = Math.ceil(points.length * 0.75);
  const distancesM = points.slice(searchStart).map(({ x, y }) => Math.hypot(x, y));
  const nearestIndex = minIndex(distancesM);
  const hasReturned = distancesM[nearestIndex] <= MAX_CLOSING_DISTANCE_M;
  return hasReturned ? points.slice(0, searchStart + nearestIndex) : points;
}

/** Closes and simplifies a recorded track. Returns null if it encloses nothing. */
export function convertTrackToBoundary(positions) {
  if (positions.length < 3) return null;
  const { toLocal } = createLocalFrame(positions[0]);
  const points = positions.map((position) => {
    const [x, y] = toLocal(position);
    return { x, y, position };
  });
  const ring = simplify([...trimOvershoot(points), points[0]], SIMPLIFY_TOLERANCE_M, true)
    .slice(0, -1)
    .map(({ position }) => position);
  return ring.length < 3 ? null : createPolygon([ring]);
}
