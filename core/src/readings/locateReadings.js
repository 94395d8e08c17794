import { findCellIndex, getBoundaryTest } from '../grid/index.js';

export const OUTSIDE_GRID = -1;
export const WHOLE_FIELD = -2;

/**
 * Adds two columns: `cellIndexes` (a cell, OUTSIDE_GRID or WHOLE_FIELD) and `fieldFlags` (1 for a
 * reading inside the boundary or without coordinates). They differ along the boundary, which cuts
 * through cells.
 */
export function locateReadings(readings, boundary, grid) {
  const isInsideBoundary = getBoundaryTest(boundary);
  const { longitudes, latitudes } = readings;
  const cellIndexes = new Int32Array(longitudes.length).fill(WHOLE_FIELD);
  const fieldFlags = new Uint8Array(longitudes.length).fill(1);
  for (let index = 0; index < longitudes.length; index++) {
    const longitude = longitudes[index];
    if (Number.isNaN(longitude)) continue;
    cellIndexes[index] = findCellIndex(grid, longitude, latitudes[index]);
    if (!isInsideBoundary(longitude, latitudes[index])) fieldFlags[index] = 0;
  }
  return { ...readings, cellIndexes, fieldFlags };
}
