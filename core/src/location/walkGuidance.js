import { least } from 'd3-array';
import {
  computeBearingDegrees,
  computeDistanceM,
  computeDistanceToPolygonM,
  containsPosition,
} from '../geometry/index.js';
import { isAccurateFix } from './accuracy.js';

const MIN_ARRIVAL_RADIUS_M = 3;
const MAX_ARRIVAL_RADIUS_M = 10;

// A target is { position, geometry? }. An area is reached at its edge.
const isArea = (target) => target.geometry?.type === 'Polygon';

export function computeTargetDistanceM(position, target) {
  return isArea(target)
    ? computeDistanceToPolygonM(target.geometry, position)
    : computeDistanceM(position, target.position);
}

/** The centroid of a concave area can lie outside it; its nearest vertex is used then. */
function findDestination(position, target) {
  if (!isArea(target) || containsPosition(target.geometry, target.position)) return target.position;
  return least(target.geometry.coordinates.flat(), (vertex) => computeDistanceM(position, vertex));
}

/** Returns `{ distanceM, bearingDegrees, hasArrived }`. A poor fix never counts as arrival. */
export function computeWalkGuidance(fix, target) {
  const distanceM = computeTargetDistanceM(fix.position, target);
  const arrivalRadiusM = isArea(target)
    ? 0
    : Math.min(MAX_ARRIVAL_RADIUS_M, Math.max(MIN_ARRIVAL_RADIUS_M, fix.accuracyM));
  return {
    distanceM,
    bearingDegrees: computeBearingDegrees(fix.position, findDestination(fix.position, target)),
    hasArrived: isAccurateFix(fix) && distanceM <= arrivalRadiusM,
  };
}
