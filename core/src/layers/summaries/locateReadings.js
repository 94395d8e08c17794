import { findCellIndex, findNearestCellIndex, getBoundaryTest } from '../../grid/index.js';

export const OUTSIDE_GRID = -1;
export const WHOLE_FIELD = -2;

/**
 * Adds two columns: `cellIndexes` (a cell, OUTSIDE_GRID or WHOLE_FIELD) and `fieldFlags` (1 for a
 * reading on the field). A reading belongs to the cell whose square contains it or, with
 * `usesCellGround`, whose ground does. A sensor device's belongs to the nearest cell.
 */
export function locateReadings(readings, grid, usesCellGround) {
  const isInsideBoundary = getBoundaryTest(grid.boundary);
  const { longitudes, latitudes, deviceFlags } = readings;
  const cellIndexes = new Int32Array(longitudes.length).fill(WHOLE_FIELD);
  const fieldFlags = new Uint8Array(longitudes.length).fill(1);
  for (let index = 0; index < longitudes.length; index++) {
    const longitude = longitudes[index];
    const latitude = latitudes[index];
    if (Number.isNaN(longitude)) continue;
    const isFromDevice = deviceFlags[index] === 1;
    const isOnField = isFromDevice || isInsideBoundary(longitude, latitude);
    let cellIndex =
      isOnField || !usesCellGround ? findCellIndex(grid, longitude, latitude) : OUTSIDE_GRID;
    if (cellIndex < 0 && isOnField && (usesCellGround || isFromDevice)) {
      cellIndex = findNearestCellIndex(grid, [longitude, latitude]);
    }
    cellIndexes[index] = cellIndex;
    if (!isOnField) fieldFlags[index] = 0;
  }
  return { ...readings, cellIndexes, fieldFlags };
}
