import { computeDistanceM, createLocalFrame, createPolygon } from '../geometry/index.js';
import { repairRing } from './crossings.js';
import { MIN_AREA_HA } from './limits.js';
import { simplifyLine } from './rings.js';
import { selectLap } from './selectLap.js';

export const MAX_TRACK_ACCURACY_M = 10;

const MIN_TRACK_STEP_M = 3;
const SIMPLIFY_TOLERANCE_M = 2;
/** A larger loop could be a field, so the user decides. */
const MAX_LOOP_AREA_M2 = MIN_AREA_HA * 10_000;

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

/**
 * Reduces a recorded track to one closed, simplified lap without small loops. Returns null if it
 * encloses nothing.
 */
export function convertTrackToBoundary(positions) {
  if (positions.length < 3) return null;
  const { toLocal, toPosition } = createLocalFrame(positions[0]);
  const lap = selectLap(positions.map(toLocal));
  const outline = simplifyLine([...lap, lap[0]], SIMPLIFY_TOLERANCE_M).slice(0, -1);
  const ring = repairRing(outline, MAX_LOOP_AREA_M2);
  return ring.length < 3 ? null : createPolygon([ring.map(toPosition)]);
}
