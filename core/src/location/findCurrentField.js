import { sort } from 'd3-array';
import { computeDistanceToPolygonM } from '../geometry/index.js';
import { doBoundsIntersect, padBounds } from '../map/mapViewport.js';
import { isAccurateFix } from './accuracy.js';
import { MAX_ON_SITE_DISTANCE_M } from './onSite.js';

/**
 * The `{ field, distanceM }` that `fix` is in, or else nearest to while on site; otherwise null.
 * Of overlapping fields it is the smallest.
 */
export function findCurrentField(fields, fix) {
  if (!isAccurateFix(fix)) return null;
  const { position } = fix;
  const searchBounds = padBounds([...position, ...position], MAX_ON_SITE_DISTANCE_M);
  const matches = fields
    .filter(({ bounds }) => doBoundsIntersect(bounds, searchBounds))
    .map((field) => ({ field, distanceM: computeDistanceToPolygonM(field.boundary, position) }))
    .filter(({ distanceM }) => distanceM <= MAX_ON_SITE_DISTANCE_M);
  return (
    sort(
      matches,
      ({ distanceM }) => distanceM,
      ({ field }) => field.areaHa,
    )[0] ?? null
  );
}
