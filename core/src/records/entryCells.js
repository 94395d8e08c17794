import { findNearestCellIndex, getCell } from '../grid/index.js';

// In cells. Covers the strip between the outermost cells and the boundary.
const MAX_CELL_DISTANCE = 2;

/**
 * The cell that an entry at `position` belongs to, or -1 if a boundary edit has left it well
 * outside the grid. The stored `cellId` is not used, because it changes with the cell size.
 */
export function findEntryCellIndex(grid, position) {
  const cellIndex = position ? findNearestCellIndex(grid, position) : -1;
  if (cellIndex < 0) return -1;
  const [lon, lat] = getCell(grid, cellIndex).centroid;
  const distance = Math.hypot(
    (position[0] - lon) / grid.lonStep,
    (position[1] - lat) / grid.latStep,
  );
  return distance <= MAX_CELL_DISTANCE ? cellIndex : -1;
}

/** Layer values: the entry count of each cell, with NaN for a cell that has none. */
export function countEntriesByCell(grid, entries) {
  const counts = new Float64Array(grid.cellCount).fill(NaN);
  for (const entry of entries) {
    const cellIndex = findEntryCellIndex(grid, entry.position);
    if (cellIndex >= 0) counts[cellIndex] = (counts[cellIndex] || 0) + 1;
  }
  return counts;
}
