import { least, sum } from 'd3-array';
import { computeAreaHa } from '../geometry/index.js';
import { memoizeByObject } from '../memoizeByObject.js';
import { clipRing, clipToSquare, computeSignedArea, convertToGridRings } from '../spatial/rings.js';
import { findCellIndexAt, findNearestCell } from './cells.js';

// A cell's ground is the part of the field that is nearer to its centroid than to any other. That
// is its square, cut by the boundary, plus extensions into the edge squares that are not cells.
// Lengths in this file are in cells.

const MIN_EXTENSION_AREA = 1e-9;
const SQUARE_CORNERS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** The half-plane, for `clipRing`, that is nearer to the centroid of `cell` than of `otherCell`. */
function createBisector(cell, otherCell) {
  const a = cell.column - otherCell.column;
  const b = cell.row - otherCell.row;
  const d = -(a * (cell.column + otherCell.column + 1) + b * (cell.row + otherCell.row + 1)) / 2;
  return { a, b, c: 0, d };
}

function listCellsWithin(grid, row, column, radius) {
  const cells = [];
  const firstRunIndex = grid.rowRunOffsets[Math.max(0, Math.ceil(row - radius))];
  const endRunIndex = grid.rowRunOffsets[Math.min(grid.rowCount, Math.floor(row + radius) + 1)];
  for (const run of grid.runs.slice(firstRunIndex, endRunIndex)) {
    const halfWidth = Math.floor(Math.sqrt(radius ** 2 - (run.row - row) ** 2));
    const centerOffset = column - run.startColumn;
    const lastOffset = Math.min(run.length - 1, centerOffset + halfWidth);
    for (let offset = Math.max(0, centerOffset - halfWidth); offset <= lastOffset; offset++) {
      const cellIndex = run.firstCellIndex + offset;
      cells.push({ row: run.row, column: run.startColumn + offset, cellIndex });
    }
  }
  return cells;
}

/** Divides a square that is not a cell among the nearest cells. `rings` is its part of the field. */
function divideEdgeSquare(grid, row, column, rings) {
  const square = SQUARE_CORNERS.map(([x, y]) => [column + x, row + y, 0, false]);
  const radius = findNearestCell(grid, row, column).distance + Math.SQRT2;
  const nearbyCells = listCellsWithin(grid, row, column, radius);
  const nearestCell = least(nearbyCells, (cell) =>
    Math.hypot(cell.row - row, cell.column - column),
  );
  // A bisector is straight, so a cell that is nearer anywhere in the square is nearer at a corner.
  const candidates = nearbyCells.filter((cell) => {
    const { a, b, d } = createBisector(cell, nearestCell);
    return cell === nearestCell || square.some(([x, y]) => a * x + b * y + d > 0);
  });
  return candidates
    .map((cell) => {
      const bisectors = candidates
        .filter((otherCell) => otherCell !== cell)
        .map((otherCell) => createBisector(cell, otherCell));
      const clipToCell = (ring) => bisectors.reduce(clipRing, ring);
      const area = sum(rings, (ring) => computeSignedArea(clipToCell(ring)));
      return { cellIndex: cell.cellIndex, row, column, ring: clipToCell(square), clipToCell, area };
    })
    .filter(({ area }) => area > MIN_EXTENSION_AREA);
}

function computeCellGround(grid) {
  const areas = new Float64Array(grid.cellCount).fill(1);
  const squareFlags = new Uint8Array(grid.cellCount).fill(1);
  const extensions = [];

  /** Descends only into the squares that the boundary crosses. */
  function visitSquare(row, column, size, parentRings) {
    const rings = clipToSquare(parentRings, column, row, size);
    if (!rings?.length) return;
    if (size > 1) {
      const half = size / 2;
      visitSquare(row, column, half, rings);
      visitSquare(row, column + half, half, rings);
      visitSquare(row + half, column, half, rings);
      visitSquare(row + half, column + half, half, rings);
      return;
    }
    const cellIndex = findCellIndexAt(grid, row, column);
    if (cellIndex < 0) {
      extensions.push(...divideEdgeSquare(grid, row, column, rings));
      return;
    }
    areas[cellIndex] = sum(rings, computeSignedArea);
    squareFlags[cellIndex] = 0;
  }

  const rootSize = 2 ** Math.ceil(Math.log2(Math.max(grid.rowCount, grid.columnCount)));
  if (grid.cellCount > 0) visitSquare(0, 0, rootSize, convertToGridRings(grid, grid.boundary));
  for (const { cellIndex, area } of extensions) {
    areas[cellIndex] += area;
    squareFlags[cellIndex] = 0;
  }
  const hectaresPerCell = computeAreaHa(grid.boundary) / sum(areas);
  return { areasHa: areas.map((area) => area * hectaresPerCell), squareFlags, extensions };
}

/**
 * `areasHa` has each cell's area, and they add up to the field's. `squareFlags` is 1 for a cell
 * whose ground is exactly its square. `extensions` are the parts of the edge squares, each with its
 * `cellIndex`, the square's `row` and `column`, and a convex `ring` that the boundary has not cut.
 */
export const getCellGround = memoizeByObject(computeCellGround);

/** The area and the area-weighted mean of `values` over those of `cellIndexes` that have one. */
export function measureCells(grid, values, cellIndexes = values.keys()) {
  const { areasHa } = getCellGround(grid);
  let areaHa = 0;
  let weightedSum = 0;
  for (const cellIndex of cellIndexes) {
    if (!Number.isFinite(values[cellIndex])) continue;
    areaHa += areasHa[cellIndex];
    weightedSum += areasHa[cellIndex] * values[cellIndex];
  }
  return { areaHa, mean: weightedSum / areaHa };
}
