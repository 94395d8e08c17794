import { RADIANS_PER_DEGREE, createLocalFrame } from './localFrame.js';
import { containsPosition } from './polygon.js';

const MEAN_EARTH_RADIUS_M = 6371008.8;
const MAX_PLANAR_DISTANCE_M = 500000;

function computeOffsetM(from, to) {
  const frame = createLocalFrame([from[0], (from[1] + to[1]) / 2]);
  const [eastM, halfNorthM] = frame.toLocal(to);
  return [eastM, 2 * halfNorthM];
}

function computeGreatCircleDistanceM(from, to) {
  const fromLat = from[1] * RADIANS_PER_DEGREE;
  const toLat = to[1] * RADIANS_PER_DEGREE;
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) +
    Math.cos(fromLat) * Math.cos(toLat) * Math.cos((to[0] - from[0]) * RADIANS_PER_DEGREE);
  return MEAN_EARTH_RADIUS_M * Math.acos(Math.max(-1, cosine));
}

/** Ellipsoidal up to 500 km; beyond that spherical, within 0.6%. */
export function computeDistanceM(from, to) {
  const distanceM = Math.hypot(...computeOffsetM(from, to));
  return distanceM <= MAX_PLANAR_DISTANCE_M ? distanceM : computeGreatCircleDistanceM(from, to);
}

/** Clockwise from true north, in [0, 360). */
export function computeBearingDegrees(from, to) {
  const [eastM, northM] = computeOffsetM(from, to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The position on any ring of `polygon` that is nearest to `position`. */
export function findNearestEdgePosition(polygon, position) {
  const frame = createLocalFrame(position);
  let nearestPoint = null;
  let nearestSquaredDistance = Infinity;
  for (const ring of polygon.coordinates) {
    const points = ring.map(frame.toLocal);
    for (let index = 1; index < points.length; index++) {
      const start = points[index - 1];
      const deltaX = points[index][0] - start[0];
      const deltaY = points[index][1] - start[1];
      const projection =
        -(start[0] * deltaX + start[1] * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.min(1, Math.max(0, projection));
      const x = start[0] + fraction * deltaX;
      const y = start[1] + fraction * deltaY;
      if (x * x + y * y < nearestSquaredDistance) {
        nearestSquaredDistance = x * x + y * y;
        nearestPoint = [x, y];
      }
    }
  }
  return frame.toPosition(nearestPoint);
}

/** Distance to the nearest edge, or 0 inside the polygon. A hole counts as outside. */
export function computeDistanceToPolygonM(polygon, position) {
  return containsPosition(polygon, position)
    ? 0
    : computeDistanceM(position, findNearestEdgePosition(polygon, position));
}
