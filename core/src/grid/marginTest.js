import { memoizeByObject } from '../memoizeByObject.js';
import { getBoundaryTest } from './boundaryTest.js';
import { buildGrid } from './buildGrid.js';
import { findNearestCell } from './cells.js';

/** A machine turns, and its receiver drifts, up to this far outside the field that it works. */
const MARGIN_M = 30;
const RESOLUTION_M = 3;

/** Measures to the nearest cell of a fine grid, which does not slow down with the vertex count. */
function createMarginTest(boundary) {
  const isInside = getBoundaryTest(boundary);
  const grid = buildGrid(boundary, RESOLUTION_M);
  const margin = MARGIN_M / RESOLUTION_M + 0.5;
  const isInRange = (index, count) => index >= -margin && index <= count + margin;
  return (lon, lat) => {
    const row = (grid.origin[1] - lat) / grid.latStep - 0.5;
    const column = (lon - grid.origin[0]) / grid.lonStep - 0.5;
    return (
      isInRange(row, grid.rowCount) &&
      isInRange(column, grid.columnCount) &&
      (isInside(lon, lat) || findNearestCell(grid, row, column).distance <= margin)
    );
  };
}

/** Returns `isNear(longitude, latitude)`: inside `boundary` or within 30 m of it. */
export const getMarginTest = memoizeByObject(createMarginTest);
