import { parseDegrees } from '../cells/numbers.js';
import { isEmptyCell } from '../cells/text.js';
import { findRoleIndex } from '../mapping/columnValues.js';
import { createPositionConverter } from '../mapping/coordinateSystems.js';

/**
 * Returns `readPosition(cells, row)`, which sets `row.longitude` and `row.latitude` (NaN for the
 * whole field) and returns null, or returns a rejection.
 */
export async function createPositionReader({ columns, coordinateSystem }) {
  const longitudeIndex = findRoleIndex(columns, 'longitude');
  const latitudeIndex = findRoleIndex(columns, 'latitude');
  const hasCoordinates = longitudeIndex >= 0 && coordinateSystem !== 'none';
  const convertPosition =
    hasCoordinates && coordinateSystem ? await createPositionConverter(coordinateSystem) : null;

  return function readPosition(cells, row) {
    const longitudeCell = hasCoordinates ? cells[longitudeIndex] : null;
    const latitudeCell = hasCoordinates ? cells[latitudeIndex] : null;
    let longitude = parseDegrees(longitudeCell);
    let latitude = parseDegrees(latitudeCell);
    if (longitude === 0 && latitude === 0) return { reason: 'noGpsFix' };
    if (convertPosition) [longitude, latitude] = convertPosition([longitude, latitude]) ?? [];

    const isValid = Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90;
    row.longitude = isValid ? longitude : NaN;
    row.latitude = isValid ? latitude : NaN;
    if (isValid || (isEmptyCell(longitudeCell) && isEmptyCell(latitudeCell))) return null;
    return { reason: 'invalidCoordinates', value: `${latitudeCell ?? ''}; ${longitudeCell ?? ''}` };
  };
}
