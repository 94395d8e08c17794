import { computeDistanceM, DomainError } from '@barazda/core';
import { findRoleIndex, getMedianCoordinate } from './columnValues.js';

const EOV_CODE = 23700;
// Web Mercator and the grids of Czechia and Slovakia, Romania, Croatia, Poland, France, Great
// Britain, the Netherlands and New Zealand.
const OTHER_GRID_CODES = [3857, 5514, 3844, 3765, 2180, 2154, 27700, 28992, 2193];
const MAX_DISTANCE_FROM_FIELD_M = 100_000;
const MAX_DEGREES = 360;

export function isEovPosition([easting, northing]) {
  return easting > 400_000 && easting < 960_000 && northing > 30_000 && northing < 400_000;
}

/** Returns a function from `[x, y]` to `[lon, lat]`, or to null outside the system's area. */
export async function createPositionConverter(coordinateSystem) {
  const { createSystemFromIdentifier } = await import('../../../geodata/createCoordinateSystem.js');
  const { reprojectFeatures } = await import('../../../geodata/reprojectFeatures.js');
  const system = await createSystemFromIdentifier(coordinateSystem);
  return (coordinates) => {
    try {
      const [feature] = reprojectFeatures([{ geometry: { type: 'Point', coordinates } }], system);
      return feature.geometry.coordinates;
    } catch (error) {
      if (error instanceof DomainError) return null;
      throw error;
    }
  };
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

  const codes = isEovPosition(point) ? [EOV_CODE] : [];
  if (referencePosition) codes.push(...listNearbyUtmCodes(referencePosition), ...OTHER_GRID_CODES);
  const candidates = [];
  for (const code of codes) {
    const position = (await createPositionConverter(`EPSG:${code}`))(point);
    if (!position) continue;
    if (
      code === EOV_CODE ||
      computeDistanceM(referencePosition, position) < MAX_DISTANCE_FROM_FIELD_M
    ) {
      candidates.push({ value: `EPSG:${code}`, result: position });
    }
  }
  return {
    candidates: [...candidates, { value: 'none', result: null }],
    example: point.join('; '),
  };
}
