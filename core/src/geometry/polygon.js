import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { RADIANS_PER_DEGREE, computeDegreeLengths } from './localFrame.js';

/** Builds a GeoJSON Polygon from rings that do not repeat their first vertex. */
export function createPolygon(openRings) {
  return {
    type: 'Polygon',
    coordinates: openRings.map((ring) => [...ring, ...ring.slice(0, 1)]),
  };
}

export const isSamePosition = (first, second) => first[0] === second[0] && first[1] === second[1];

export function getOpenRings(polygon) {
  return polygon.coordinates.map((ring) => ring.slice(0, -1));
}

/** Returns [west, south, east, north] of a Point, MultiPoint, LineString or Polygon. */
export function computeBounds({ type, coordinates }) {
  if (type === 'Point') return [coordinates[0], coordinates[1], coordinates[0], coordinates[1]];
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of type === 'Polygon' ? coordinates[0] : coordinates) {
    if (position[0] < bounds[0]) bounds[0] = position[0];
    if (position[1] < bounds[1]) bounds[1] = position[1];
    if (position[0] > bounds[2]) bounds[2] = position[0];
    if (position[1] > bounds[3]) bounds[3] = position[1];
  }
  return bounds;
}

export function mergeBounds(boundsList) {
  return boundsList.reduce((merged, bounds) => [
    Math.min(merged[0], bounds[0]),
    Math.min(merged[1], bounds[1]),
    Math.max(merged[2], bounds[2]),
    Math.max(merged[3], bounds[3]),
  ]);
}

/** Area and centroid of one ring, in the plane tangent at its first vertex. */
function measureRing(ring) {
  const [originLon, originLat] = ring[0];
  const { metersPerDegreeLat } = computeDegreeLengths(originLat);
  // Parallels curve towards the pole in that plane.
  const parallelCurvature = (Math.sin(originLat * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE) / 2;
  let doubleArea = 0;
  let momentX = 0;
  let momentY = 0;
  let previousX = 0;
  let previousY = 0;
  for (const position of ring) {
    const lonOffset = position[0] - originLon;
    const x = lonOffset * computeDegreeLengths(position[1]).metersPerDegreeLon;
    const y = (position[1] - originLat) * metersPerDegreeLat + x * lonOffset * parallelCurvature;
    const crossProduct = previousX * y - x * previousY;
    doubleArea += crossProduct;
    momentX += (previousX + x) * crossProduct;
    momentY += (previousY + y) * crossProduct;
    previousX = x;
    previousY = y;
  }
  if (doubleArea === 0) return { areaM2: 0, lon: originLon, lat: originLat };
  const lat = originLat + momentY / (3 * doubleArea) / metersPerDegreeLat;
  const lon = originLon + momentX / (3 * doubleArea) / computeDegreeLengths(lat).metersPerDegreeLon;
  return { areaM2: Math.abs(doubleArea) / 2, lon, lat };
}

function measurePolygon(polygon) {
  const total = { areaM2: 0, weightedLon: 0, weightedLat: 0 };
  polygon.coordinates.forEach((ring, ringIndex) => {
    if (ring.length === 0) return;
    const { areaM2, lon, lat } = measureRing(ring);
    const signedAreaM2 = ringIndex === 0 ? areaM2 : -areaM2;
    total.areaM2 += signedAreaM2;
    total.weightedLon += lon * signedAreaM2;
    total.weightedLat += lat * signedAreaM2;
  });
  return total;
}

/** Area on the WGS 84 ellipsoid, less holes. */
export function computeAreaHa(polygon) {
  return measurePolygon(polygon).areaM2 / 10000;
}

/** The position of a Point, or the centre of mass of a Polygon. */
export function computeCentroid(geometry) {
  if (geometry.type === 'Point') return geometry.coordinates;
  const { areaM2, weightedLon, weightedLat } = measurePolygon(geometry);
  return areaM2 > 0 ? [weightedLon / areaM2, weightedLat / areaM2] : geometry.coordinates[0][0];
}

export function containsPosition(polygon, position) {
  return booleanPointInPolygon(position, polygon);
}
