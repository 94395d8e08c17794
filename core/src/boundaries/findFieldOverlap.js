import { greatest } from 'd3-array';
import { computeAreaHa, computeBounds, createLocalFrame } from '../geometry/index.js';
import { doBoundsIntersect } from '../map/mapViewport.js';
import { estimateWindingArea, orientPolygon } from './rings.js';

const SCANLINE_COUNT = 50;

function estimateSharedAreaHa(boundaries) {
  const { toLocal, metersPerDegreeLat } = createLocalFrame(boundaries[0].coordinates[0][0]);
  const heights = boundaries.map(computeBounds).map(([, south, , north]) => north - south);
  const rings = boundaries
    .flatMap((boundary) => orientPolygon(boundary).coordinates)
    .map((ring) => ring.map(toLocal));
  const spacing = (Math.min(...heights) * metersPerDegreeLat) / SCANLINE_COUNT;
  return estimateWindingArea(rings, { windingCount: 2, spacing }) / 10_000;
}

/**
 * Finds the one of `fields` (with `boundary`, `bounds` and `areaHa`) that shares most ground with a
 * valid `boundary`, and over half of the smaller of the two. Returns `{ field, isMutual }` or null;
 * `isMutual` means over half of both.
 */
export function findFieldOverlap(boundary, fields) {
  const bounds = computeBounds(boundary);
  const areaHa = computeAreaHa(boundary);
  const overlaps = fields
    .filter((field) => doBoundsIntersect(field.bounds, bounds))
    .map((field) => ({ field, sharedHa: estimateSharedAreaHa([boundary, field.boundary]) }))
    .filter(({ field, sharedHa }) => sharedHa > Math.min(areaHa, field.areaHa) / 2);
  if (overlaps.length === 0) return null;
  const { field, sharedHa } = greatest(overlaps, (overlap) => overlap.sharedHa);
  return { field, isMutual: sharedHa > Math.max(areaHa, field.areaHa) / 2 };
}
