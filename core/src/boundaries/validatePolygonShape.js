import { DomainError } from '../DomainError.js';
import { computeAreaHa, createLocalFrame, isSamePosition } from '../geometry/index.js';
import { findRingConflict } from './findRingConflict.js';
import { MAX_VERTEX_COUNT } from './limits.js';

const MIN_SHAPE_AREA_HA = 0.00001;

const isPosition = (position) =>
  Array.isArray(position) && Number.isFinite(position[0]) && Number.isFinite(position[1]);

/** Whether `[lon, lat]` is within ±180° and ±90°. */
export const isGeographicPosition = (position) =>
  Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90;

/** Whether `rings` is an array of arrays of finite positions. */
export const isRingList = (rings) =>
  Array.isArray(rings) && rings.every((ring) => Array.isArray(ring) && ring.every(isPosition));

function hasThreeDistinctVertices(ring) {
  const others = ring.filter((position) => !isSamePosition(position, ring[0]));
  return others.some((position) => !isSamePosition(position, others[0]));
}

/** The vertex count of all rings, without their closing positions. */
export function countPolygonVertices(polygon) {
  return polygon.coordinates.reduce((total, ring) => total + ring.length - 1, 0);
}

/** Returns a DomainError unless `polygon` is a GeoJSON Polygon that can be measured. */
export function validatePolygonStructure(polygon) {
  const rings = polygon?.coordinates;
  if (polygon?.type !== 'Polygon' || !isRingList(rings)) {
    return new DomainError('polygonMalformed', 'Expected a GeoJSON Polygon with finite positions.');
  }
  if (!rings.every((ring) => ring.every(isGeographicPosition))) {
    return new DomainError('polygonOutOfRange', 'A position is outside ±180° by ±90°.');
  }
  if (rings.length === 0 || !rings.every(hasThreeDistinctVertices)) {
    return new DomainError('tooFewVertices', 'A ring has fewer than 3 distinct vertices.');
  }
  if (!rings.every((ring) => isSamePosition(ring[0], ring[ring.length - 1]))) {
    return new DomainError('polygonNotClosed', 'The first and last positions of a ring differ.');
  }
  return null;
}

/** The checks that follow `validatePolygonStructure`. */
export function validatePolygonTopology(polygon, maxVertexCount = MAX_VERTEX_COUNT) {
  const vertexCount = countPolygonVertices(polygon);
  if (vertexCount > maxVertexCount) {
    return new DomainError(
      'tooManyVertices',
      `vertexCount ${vertexCount} exceeds ${maxVertexCount}.`,
      { vertexCount, maxVertexCount },
    );
  }
  const frame = createLocalFrame(polygon.coordinates[0][0]);
  const reason = findRingConflict(
    polygon.coordinates.map((ring) => ring.map((position) => frame.toLocal(position))),
  );
  if (reason) return new DomainError(reason, `The rings are not a valid polygon: ${reason}.`);
  if (computeAreaHa(polygon) < MIN_SHAPE_AREA_HA) {
    return new DomainError('polygonHasNoArea', 'The polygon encloses no area.');
  }
  return null;
}

/** Checks a polygon of any area, such as a marker's. Returns a DomainError or null. */
export function validatePolygonShape(polygon, maxVertexCount) {
  return validatePolygonStructure(polygon) ?? validatePolygonTopology(polygon, maxVertexCount);
}
