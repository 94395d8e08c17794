import datums from './datumShifts.json' with { type: 'json' };
import { normalizeDatumName } from './normalizeDatumName.js';

const BALKAN_GRID_SCALE_FACTOR = 0.9999;

/** Names that the table lacks: new national realisations of ETRS89, and old spellings of S-JTSK. */
const ALIASES = [
  { pattern: /etrs(19)?89|^etrf|^euref/, name: 'etrs1989' },
  { pattern: /jednotnetrigonometrickesitekatastralni$/, name: 'sjtsk' },
];

const findDatum = (name) => datums.find(({ names }) => names.includes(name));

/**
 * The EPSG transformations to WGS 84 that are accurate to 5 m, as `[{ bounds, toWgs84 }]` with the
 * most accurate first, or undefined for an unknown datum.
 */
export function findDatumShifts(datumName, scaleFactor) {
  const name = normalizeDatumName(datumName);
  const datum =
    findDatum(name) ?? findDatum(ALIASES.find(({ pattern }) => pattern.test(name))?.name);
  // Older files from the former Yugoslavia name Austria's MGI, whose grids have a scale factor of 1.
  const isBalkanGrid = datum === findDatum('mgi') && scaleFactor === BALKAN_GRID_SCALE_FACTOR;
  return (isBalkanGrid ? findDatum('mgi1901') : datum)?.shifts;
}
