import { range } from 'd3-array';
import { findCellIndexAt } from './cells.js';

/** Returns `findNeighbor(cell, rowOffset, columnOffset)`, which is -1 outside the grid. */
export function createNeighborFinder(grid) {
  const [rows, columns] = range(2).map(() => new Int32Array(grid.cellCount));
  for (const { row, startColumn, length, firstCellIndex } of grid.runs) {
    rows.fill(row, firstCellIndex, firstCellIndex + length);
    columns.set(range(startColumn, startColumn + length), firstCellIndex);
  }
  return (cell, rowOffset, columnOffset) =>
    findCellIndexAt(grid, rows[cell] + rowOffset, columns[cell] + columnOffset);
}
