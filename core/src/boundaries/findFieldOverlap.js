import { greatest } from 'd3-array';
import { computeAreaHa, computeBounds } from '../geometry/index.js';
import { doBoundsIntersect } from '../map/mapViewport.js';
import { estimateSharedAreaHa } from './estimateSharedAreaHa.js';

const SCANLINE_COUNT = 50;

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
    .map((field) => {
      const [smaller, larger] =
        areaHa < field.areaHa ? [boundary, field.boundary] : [field.boundary, boundary];
      return { field, sharedHa: estimateSharedAreaHa(smaller, larger, SCANLINE_COUNT) };
    })
    .filter(({ field, sharedHa }) => sharedHa > Math.min(areaHa, field.areaHa) / 2);
  if (overlaps.length === 0) return null;
  const { field, sharedHa } = greatest(overlaps, (overlap) => overlap.sharedHa);
  return { field, isMutual: sharedHa > Math.max(areaHa, field.areaHa) / 2 };
}
