import { computeDistanceM } from '@barazda/core';
import { reprojectPoint } from '../../../geodata/index.js';
import { findRoleIndex, getMedianCoordinate } from './columnValues.js';

const EOV_CODE = 23700;
const GRID_NAMES_BY_CODE = {
  2154: 'Lambert-93',
  2180: 'PL-1992',
  2193: 'NZTM2000',
  3006: 'SWEREF 99 TM',
  3765: 'HTRS96/TM',
  3844: 'Stereo 70',
  3857: 'Web Mercator',
  5514: 'S-JTSK',
  [EOV_CODE]: 'EOV',
  27700: 'British National Grid',
  28992: 'RD New',
};
const MAX_DISTANCE_FROM_FIELD_M = 100_000;
const MAX_DEGREES = 360;

export function isEovPosition([easting, northing]) {
  return easting > 400_000 && easting < 960_000 && northing > 30_000 && northing < 400_000;
}

/** Returns a function from `[x, y]` to `[lon, lat]`, or to null outside the system's area. */
export async function createPositionConverter(coordinateSystem) {
  const { createSystemFromIdentifier } = await import('../../../geodata/createCoordinateSystem.js');
  const system = await createSystemFromIdentifier(coordinateSystem);
  return (point) => reprojectPoint(point, system);
}

function listNearbyUtmCodes([longitude, latitude]) {
  const zoneIndex = Math.floor((longitude + 180) / 6);
  return [0, 59, 1].map((shift) => (latitude < 0 ? 32701 : 32601) + ((zoneIndex + shift) % 60));
}

/**
 * Returns `{ candidates, example }` for coordinates that are not degrees: the systems that put
 * them near `referencePosition`, then 'none', which drops them.
 */
export async function detectCoordinateSystem(table, columnMappings, referencePosition) {
  const indexes = ['longitude', 'latitude'].map((role) => findRoleIndex(columnMappings, role));
  if (indexes.includes(-1)) return { candidates: [] };
  const point = indexes.map((index) => getMedianCoordinate(table.columns[index]));
  if (!point.every((value) => Math.abs(value) > MAX_DEGREES)) return { candidates: [] };

  const codeColumn = table.columns.find(({ name }) => /^epsg$/i.test(name));
  const statedCode = /\b\d{4,5}$/.exec(codeColumn?.sampleCells[0])?.[0];
  if (statedCode) return { candidates: [{ value: `EPSG:${statedCode}` }] };

  const codes = referencePosition
    ? [...listNearbyUtmCodes(referencePosition), ...Object.keys(GRID_NAMES_BY_CODE).map(Number)]
    : [EOV_CODE];
  const candidates = [];
  for (const code of codes) {
    const position = (await createPositionConverter(`EPSG:${code}`))(point);
    if (!position) continue;
    const isPlausible =
      code === EOV_CODE
        ? isEovPosition(point)
        : computeDistanceM(referencePosition, position) < MAX_DISTANCE_FROM_FIELD_M;
    const name = GRID_NAMES_BY_CODE[code] ?? `UTM ${code % 100}`;
    if (isPlausible) candidates.push({ value: `EPSG:${code}`, result: name });
  }
  return {
    candidates: [...candidates, { value: 'none', result: null }],
    example: point.join('; '),
    isUnsettled: true,
  };
}
