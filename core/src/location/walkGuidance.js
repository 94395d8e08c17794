import {
  computeBearingDegrees,
  computeDistanceM,
  containsPosition,
  findNearestEdgePosition,
} from '../geometry/index.js';
import { isAccurateFix } from './accuracy.js';

const MIN_ARRIVAL_RADIUS_M = 3;
const MAX_ARRIVAL_RADIUS_M = 10;

// A target is { position, geometry? }. An area is reached at its edge.
const isArea = (target) => target.geometry?.type === 'Polygon';

function findDestination(position, target) {
  if (!isArea(target)) return target.position;
  return containsPosition(target.geometry, position)
    ? position
    : findNearestEdgePosition(target.geometry, position);
}

/**
 * Returns `{ destination, distanceM, bearingDegrees, hasArrived }` for the nearest position of
 * `target`. A poor fix never counts as arrival.
 */
export function computeWalkGuidance(fix, target) {
  const destination = findDestination(fix.position, target);
  const distanceM = computeDistanceM(fix.position, destination);
  const arrivalRadiusM = isArea(target)
    ? 0
    : Math.min(MAX_ARRIVAL_RADIUS_M, Math.max(MIN_ARRIVAL_RADIUS_M, fix.accuracyM));
  return {
    destination,
    distanceM,
    bearingDegrees: computeBearingDegrees(fix.position, destination),
    hasArrived: isAccurateFix(fix) && distanceM <= arrivalRadiusM,
  };
}
