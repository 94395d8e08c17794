import { booleanIntersects } from '@turf/boolean-intersects';
import { bisector } from 'd3-array';
import { createPolygon } from '../geometry/index.js';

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

/** Index of the cell whose centroid is nearest to `position`, or -1 for an empty grid. */
export function findNearestCellIndex(grid, position) {
  let nearestIndex = findCellIndex(grid, position[0], position[1]);
  if (nearestIndex >= 0) return nearestIndex;
  const x = (position[0] - grid.origin[0]) / grid.lonStep - 0.5;
  const y = (grid.origin[1] - position[1]) / grid.latStep - 0.5;
  let nearestDistance = Infinity;
  for (const run of grid.runs) {
    const offset = Math.min(run.length - 1, Math.max(0, Math.round(x) - run.startColumn));
    const distance = Math.hypot(run.startColumn + offset - x, run.row - y);
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestIndex = run.firstCellIndex + offset;
    }
  }
  return nearestIndex;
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

/** Whether a Point lies in the cell, or a Polygon overlaps it. */
export function doesGeometryTouchCell(grid, cellIndex, geometry) {
  if (geometry.type === 'Point') return findCellIndex(grid, ...geometry.coordinates) === cellIndex;
  const { row, column } = getCell(grid, cellIndex);
  return booleanIntersects(createCellPolygon(grid, row, column, CONTACT_TOLERANCE), geometry);
}
