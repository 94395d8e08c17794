import { booleanIntersects } from '@turf/boolean-intersects';
import { bisector } from 'd3-array';
import { createPolygon } from '../geometry/index.js';
import { getBoundaryTest } from './boundaryTest.js';

const runBisector = bisector((run) => run.firstCellIndex);

/** In cells. Keeps a polygon that only shares an edge with a cell from touching it. */
const CONTACT_TOLERANCE = 0.002;

/** Index of the cell at `row` and `column`, or -1. */
export function findCellIndexAt(grid, row, column) {
  if (!(row >= 0 && row < grid.rowCount)) return -1;
  for (let index = grid.rowRunOffsets[row]; index < grid.rowRunOffsets[row + 1]; index++) {
    const run = grid.runs[index];
    const offset = column - run.startColumn;
    if (offset >= 0 && offset < run.length) return run.firstCellIndex + offset;
  }
  return -1;
}

/** Index of the cell that contains the coordinates, or -1. */
export function findCellIndex(grid, lon, lat) {
  return findCellIndexAt(
    grid,
    Math.floor((grid.origin[1] - lat) / grid.latStep),
    Math.floor((lon - grid.origin[0]) / grid.lonStep),
  );
}

/** Index of the cell named by `cellId`, or -1 if the grid has no such cell. */
export function findCellIndexById(grid, cellId) {
  const match = /^(\d+)_(\d+)$/.exec(cellId);
  return match ? findCellIndexAt(grid, Number(match[1]), Number(match[2])) : -1;
}

/**
 * The `{ cellIndex, distance }` of the nearest centroid, in cells. `row` and `column` can be
 * fractional, with centroids on integers. Rows are searched outwards until none can be nearer.
 */
export function findNearestCell(grid, row, column) {
  const nearest = { cellIndex: -1, distance: Infinity };
  const searchRuns = (firstIndex, step) => {
    for (let index = firstIndex; index >= 0 && index < grid.runs.length; index += step) {
      const run = grid.runs[index];
      if ((run.row - row) * step > nearest.distance) return;
      const offset = Math.min(run.length - 1, Math.max(0, Math.round(column) - run.startColumn));
      const distance = Math.sqrt((run.startColumn + offset - column) ** 2 + (run.row - row) ** 2);
      if (distance < nearest.distance) {
        nearest.distance = distance;
        nearest.cellIndex = run.firstCellIndex + offset;
      }
    }
  };
  const startIndex = grid.rowRunOffsets[Math.min(grid.rowCount, Math.max(0, Math.round(row)))];
  searchRuns(startIndex, 1);
  searchRuns(startIndex - 1, -1);
  return nearest;
}

/** Index of the cell whose centroid is nearest to `position`, or -1 for an empty grid. */
export function findNearestCellIndex(grid, [lon, lat]) {
  const cellIndex = findCellIndex(grid, lon, lat);
  if (cellIndex >= 0) return cellIndex;
  const row = (grid.origin[1] - lat) / grid.latStep - 0.5;
  return findNearestCell(grid, row, (lon - grid.origin[0]) / grid.lonStep - 0.5).cellIndex;
}

/** Index of the cell whose ground contains the coordinates; -1 outside the field or in a hole. */
export function findFieldCellIndex(grid, lon, lat) {
  return getBoundaryTest(grid.boundary)(lon, lat) ? findNearestCellIndex(grid, [lon, lat]) : -1;
}

/** Position of fractional grid coordinates; integers are the north-west corners of cells. */
export function getGridPosition(grid, row, column) {
  return [grid.origin[0] + column * grid.lonStep, grid.origin[1] - row * grid.latStep];
}

function createCellPolygon(grid, row, column, inset) {
  const [west, north] = getGridPosition(grid, row + inset, column + inset);
  const [east, south] = getGridPosition(grid, row + 1 - inset, column + 1 - inset);
  return createPolygon([
    [
      [west, north],
      [west, south],
      [east, south],
      [east, north],
    ],
  ]);
}

export function getCell(grid, cellIndex) {
  if (!(cellIndex >= 0 && cellIndex < grid.cellCount)) {
    throw new RangeError(`cellIndex ${cellIndex} is outside a grid of ${grid.cellCount} cells`);
  }
  const run = grid.runs[runBisector.right(grid.runs, cellIndex) - 1];
  const { row } = run;
  const column = run.startColumn + cellIndex - run.firstCellIndex;
  return {
    cellId: `${row}_${column}`,
    row,
    column,
    centroid: getGridPosition(grid, row + 0.5, column + 0.5),
    polygon: createCellPolygon(grid, row, column, 0),
  };
}

/** Whether a Point lies in the cell's square or on its ground, or a Polygon overlaps the square. */
export function doesGeometryTouchCell(grid, cellIndex, geometry) {
  if (geometry.type === 'Point') {
    return [findCellIndex, findFieldCellIndex].some(
      (findIndex) => findIndex(grid, ...geometry.coordinates) === cellIndex,
    );
  }
  const { row, column } = getCell(grid, cellIndex);
  return booleanIntersects(createCellPolygon(grid, row, column, CONTACT_TOLERANCE), geometry);
}
