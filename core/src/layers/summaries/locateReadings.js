import { findCellIndex, findNearestCellIndex, getBoundaryTest } from '../../grid/index.js';
import { memoizeByObject } from '../../memoizeByObject.js';

export const OUTSIDE_GRID = -1;
export const WHOLE_FIELD = -2;

/** Each row's square and whether it is on the field. A sensor device's row has the nearest cell. */
function locateSquares({ longitudes, latitudes, deviceFlags }, grid, { cellIndexes, fieldFlags }) {
  const isInsideBoundary = getBoundaryTest(grid.boundary);
  for (let index = 0; index < longitudes.length; index++) {
    const longitude = longitudes[index];
    const latitude = latitudes[index];
    if (Number.isNaN(longitude)) {
      cellIndexes[index] = WHOLE_FIELD;
    } else if (deviceFlags[index] === 1) {
      cellIndexes[index] = findNearestCellIndex(grid, [longitude, latitude]);
    } else {
      cellIndexes[index] = findCellIndex(grid, longitude, latitude);
      if (!isInsideBoundary(longitude, latitude)) fieldFlags[index] = 0;
    }
  }
}

function locateGround({ longitudes, latitudes }, grid, { cellIndexes, fieldFlags }) {
  const groundIndexes = cellIndexes.slice();
  for (let index = 0; index < cellIndexes.length; index++) {
    if (fieldFlags[index] === 0) groundIndexes[index] = OUTSIDE_GRID;
    else if (cellIndexes[index] === OUTSIDE_GRID)
      groundIndexes[index] = findNearestCellIndex(grid, [longitudes[index], latitudes[index]]);
  }
  return groundIndexes;
}

/** The metrics that share their rows in `loadRows` are located once. */
const getLocations = memoizeByObject(
  (longitudes, grid, readings) => {
    const cellIndexes = new Int32Array(longitudes.length);
    const fieldFlags = new Uint8Array(longitudes.length).fill(1);
    const locations = { cellIndexes, fieldFlags, groundIndexes: null };
    locateSquares(readings, grid, locations);
    return locations;
  },
  (grid) => grid,
);

/**
 * Adds two columns: `cellIndexes` (a cell, OUTSIDE_GRID or WHOLE_FIELD) and `fieldFlags` (1 for a
 * reading on the field). A reading belongs to the cell whose square contains it or, with
 * `usesCellGround`, whose ground does. A sensor device's belongs to the nearest cell.
 */
export function locateReadings(readings, grid, usesCellGround) {
  const locations = getLocations(readings.longitudes, grid, readings);
  const cellIndexes = usesCellGround
    ? (locations.groundIndexes ??= locateGround(readings, grid, locations))
    : locations.cellIndexes;
  return { cellIndexes, fieldFlags: locations.fieldFlags, ...readings };
}
