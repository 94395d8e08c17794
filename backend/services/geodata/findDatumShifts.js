import datums from './datumShifts.json' with { type: 'json' };
import { normalizeDatumName } from './normalizeDatumName.js';

const BALKAN_GRID_SCALE_FACTOR = 0.9999;

/**
 * The EPSG transformations to WGS 84 that are accurate to 5 m, as `[{ bounds, toWgs84 }]` with the
 * most accurate first, or undefined for an unknown datum.
 */
export function findDatumShifts(datumName, scaleFactor) {
  const findDatum = (name) => datums.find(({ names }) => names.includes(normalizeDatumName(name)));
  const datum = findDatum(datumName);
  // Older files from the former Yugoslavia name Austria's MGI, whose grids have a scale factor of 1.
  const isBalkanGrid = datum === findDatum('MGI') && scaleFactor === BALKAN_GRID_SCALE_FACTOR;
  return (isBalkanGrid ? findDatum('MGI 1901') : datum)?.shifts;
}
