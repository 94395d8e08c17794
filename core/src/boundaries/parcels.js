import {
  computeCentroid,
  computeDistanceM,
  createLocalFrame,
  createPolygon,
  getOpenRings,
} from '../geometry/index.js';
import { MAX_FIELD_NAME_LENGTH } from '../schemas/fieldSchema.js';
import { repairRing } from './crossings.js';
import { MAX_BATCH_FIELD_COUNT, MAX_BATCH_VERTEX_COUNT } from './limits.js';
import { countPolygonVertices, validatePolygonShape } from './validatePolygonShape.js';

// A parcel is one polygon of a boundary file: a field that has not been created yet.

/** Two published datum shifts can place the same parcel this far apart. */
const SAME_CENTROID_TOLERANCE_M = 3;
/** Covers rounded coordinates, but not an edge that moved by a metre. */
const SAME_AREA_TOLERANCE_HA = 0.002;

/** Removes the small loops that digitising leaves, if that makes `boundary` valid. */
export function repairParcelBoundary(boundary) {
  if (validatePolygonShape(boundary)?.reason !== 'polygonSelfIntersects') return boundary;
  const { toLocal, toPosition } = createLocalFrame(boundary.coordinates[0][0]);
  const repaired = createPolygon(
    getOpenRings(boundary).map((ring) => repairRing(ring.map(toLocal)).map(toPosition)),
  );
  return validatePolygonShape(repaired) ? boundary : repaired;
}

/** Truncates to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateParcelText(text, maxLength = MAX_FIELD_NAME_LENGTH) {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

/** The value of `nameAttribute` or else `defaultName`, numbered for a part of a multipart parcel. */
export function buildParcelName({ attributes, defaultName, partNumber }, nameAttribute) {
  const suffix = partNumber ? ` (${partNumber})` : '';
  const name = Object.hasOwn(attributes, nameAttribute) ? attributes[nameAttribute] : defaultName;
  return truncateParcelText(name, MAX_FIELD_NAME_LENGTH - suffix.length) + suffix;
}

/** The `idempotencyKey` of a parcel. It depends on the geometry only, not on the file or name. */
export function getParcelKey({ boundary, areaHa }) {
  const [lon, lat] = computeCentroid(boundary);
  return `parcel:${lon.toFixed(6)},${lat.toFixed(6)},${areaHa.toFixed(4)}`;
}

const summarizeShape = ({ boundary, areaHa }) => ({ centroid: computeCentroid(boundary), areaHa });

const isSameShape = (first, second) =>
  Math.abs(first.areaHa - second.areaHa) <= SAME_AREA_TOLERANCE_HA &&
  computeDistanceM(first.centroid, second.centroid) <= SAME_CENTROID_TOLERANCE_M;

/**
 * Returns a status per parcel: 'invalid'; 'existing' if one of `fields` has its shape or was
 * imported from it; 'repeated' if an earlier parcel has its geometry; otherwise 'new'.
 */
export function classifyParcels(parcels, fields) {
  const fieldKeys = new Set(fields.map((field) => field.idempotencyKey));
  const fieldShapes = fields.map(summarizeShape);
  const parcelKeys = new Set();
  return parcels.map((parcel) => {
    if (parcel.error) return 'invalid';
    const key = getParcelKey(parcel);
    const shape = summarizeShape(parcel);
    if (fieldKeys.has(key) || fieldShapes.some((other) => isSameShape(shape, other))) {
      return 'existing';
    }
    if (parcelKeys.has(key)) return 'repeated';
    parcelKeys.add(key);
    return 'new';
  });
}

/** Splits `requests` into the batches that `importFields` accepts. */
export function splitFieldRequests(requests) {
  const batches = [];
  let batchVertexCount = Infinity;
  for (const request of requests) {
    const vertexCount = countPolygonVertices(request.boundary);
    batchVertexCount += vertexCount;
    if (
      batchVertexCount > MAX_BATCH_VERTEX_COUNT ||
      batches.at(-1).length === MAX_BATCH_FIELD_COUNT
    ) {
      batches.push([]);
      batchVertexCount = vertexCount;
    }
    batches.at(-1).push(request);
  }
  return batches;
}
