import { findCellIndexAt } from '../grid/index.js';
import { memoizeByObject } from '../memoizeByObject.js';

/** North, south, west and east, which share an edge with the cell, then the four corners. */
const ROW_STEPS = [-1, 1, 0, 0, -1, -1, 1, 1];
const COLUMN_STEPS = [0, 0, -1, 1, -1, 1, -1, 1];

export const NEIGHBOR_COUNT = 8;
export const EDGE_NEIGHBOR_COUNT = 4;

function computeNeighbors(grid) {
  const neighbors = new Int32Array(grid.cellCount * NEIGHBOR_COUNT);
  let offset = 0;
  for (const { row, startColumn, length } of grid.runs) {
    for (let column = startColumn; column < startColumn + length; column++) {
      for (let step = 0; step < NEIGHBOR_COUNT; step++) {
        neighbors[offset++] = findCellIndexAt(
          grid,
          row + ROW_STEPS[step],
          column + COLUMN_STEPS[step],
        );
      }
    }
  }
  return neighbors;
}

/** `NEIGHBOR_COUNT` cell indexes per cell, with -1 where the grid has none. */
export const getNeighbors = memoizeByObject(computeNeighbors);

/** The Set of `startIndex` and the cells that edges connect to it through cells that `isIncluded`. */
export function collectConnectedCells(grid, startIndex, isIncluded, maxCellCount = Infinity) {
  const neighbors = getNeighbors(grid);
  const cellIndexes = new Set([startIndex]);
  for (const cellIndex of cellIndexes) {
    if (cellIndexes.size >= maxCellCount) break;
    for (let step = 0; step < EDGE_NEIGHBOR_COUNT; step++) {
      const neighborIndex = neighbors[cellIndex * NEIGHBOR_COUNT + step];
      if (neighborIndex >= 0 && isIncluded(neighborIndex)) cellIndexes.add(neighborIndex);
    }
  }
  return cellIndexes;
}
