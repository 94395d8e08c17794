import { listCandidateSystems, reprojectPoint, resolveSystem } from '../../../geodata/index.js';
import { findRoleIndex, getMedianCoordinate } from './columnValues.js';

const MAX_DEGREES = 360;

export function isEovPosition([easting, northing]) {
  return easting > 400_000 && easting < 960_000 && northing > 30_000 && northing < 400_000;
}

/** Returns a function from `[x, y]` to `[lon, lat]`, or to null outside the system's area. */
export async function createPositionConverter(coordinateSystem) {
  const system = await resolveSystem(coordinateSystem);
  return (point) => reprojectPoint(point, system);
}

/**
 * Returns `{ candidates, example }` for coordinates that are not degrees: the systems that they
 * may be in, then 'none', which drops them.
 */
export async function detectCoordinateSystem(table, columnMappings, referencePosition) {
  const indexes = ['longitude', 'latitude'].map((role) => findRoleIndex(columnMappings, role));
  if (indexes.includes(-1)) return { candidates: [] };
  const point = indexes.map((index) => getMedianCoordinate(table.columns[index]));
  if (!point.every((value) => Math.abs(value) > MAX_DEGREES)) return { candidates: [] };

  const codeColumn = table.columns.find(({ name }) => /^epsg$/i.test(name));
  const statedCode = /\b\d{4,5}$/.exec(codeColumn?.sampleCells[0])?.[0];
  if (statedCode) return { candidates: [{ value: `EPSG:${statedCode}` }] };

  const candidates = await listCandidateSystems(point, referencePosition);
  return {
    candidates: [...candidates, { value: 'none', result: null }],
    example: point.join('; '),
    isUnsettled: true,
  };
}
