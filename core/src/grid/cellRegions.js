import { findCellIndexAt } from './cells.js';

/** Row and column steps: south, east, north, west. Each is a left turn from the one before. */
const STEPS = [
  { row: 1, column: 0 },
  { row: 0, column: 1 },
  { row: -1, column: 0 },
  { row: 0, column: -1 },
];
/** For each direction, the corner at which a cell's edge ends when the cell is on its left. */
const END_CORNERS = [
  { row: 1, column: 0 },
  { row: 1, column: 1 },
  { row: 0, column: 1 },
  { row: 0, column: 0 },
];

const turnLeft = (direction) => (direction + 1) % 4;
const turnRight = (direction) => (direction + 3) % 4;

function getNeighbor(grid, cell, direction) {
  const row = cell.row + STEPS[direction].row;
  const column = cell.column + STEPS[direction].column;
  return { row, column, cellIndex: findCellIndexAt(grid, row, column) };
}

/** Groups the cells that share a class and an edge into `{ classIndex, cells }`. */
export function findCellRegions(grid, classIndexes) {
  const visitedFlags = new Uint8Array(grid.cellCount);
  const collectRegion = (firstCell) => {
    const classIndex = classIndexes[firstCell.cellIndex];
    const cells = [firstCell];
    visitedFlags[firstCell.cellIndex] = 1;
    for (let index = 0; index < cells.length; index++) {
      for (let direction = 0; direction < 4; direction++) {
        const neighbor = getNeighbor(grid, cells[index], direction);
        const { cellIndex } = neighbor;
        if (classIndexes[cellIndex] !== classIndex || visitedFlags[cellIndex]) continue;
        visitedFlags[cellIndex] = 1;
        cells.push(neighbor);
      }
    }
    return { classIndex, cells };
  };
  const regions = [];
  for (const { row, startColumn, length, firstCellIndex } of grid.runs) {
    for (let offset = 0; offset < length; offset++) {
      const cellIndex = firstCellIndex + offset;
      if (visitedFlags[cellIndex]) continue;
      regions.push(collectRegion({ row, column: startColumn + offset, cellIndex }));
    }
  }
  return regions;
}

/**
 * The outline of a region's squares, as open rings of `[column, row]`: a counter-clockwise
 * exterior and clockwise holes. Where two of its cells meet only at a corner, the ring turns right,
 * so that no ring touches itself, which OGC validity forbids.
 */
export function traceRegionRings(grid, { cells }) {
  const memberIndexes = new Set(cells.map((cell) => cell.cellIndex));
  const isMember = (cell) => memberIndexes.has(cell.cellIndex);
  const tracedEdges = new Set();

  const traceRing = (startCell, startDirection) => {
    const ring = [];
    let cell = startCell;
    let direction = startDirection;
    while (!tracedEdges.has(cell.cellIndex * 4 + direction)) {
      tracedEdges.add(cell.cellIndex * 4 + direction);
      const nextCell = getNeighbor(grid, cell, direction);
      const diagonalCell = getNeighbor(grid, nextCell, turnRight(direction));
      if (isMember(nextCell) && !isMember(diagonalCell)) {
        cell = nextCell;
        continue;
      }
      const corner = END_CORNERS[direction];
      ring.push([cell.column + corner.column, cell.row + corner.row]);
      if (isMember(diagonalCell)) cell = diagonalCell;
      direction = isMember(diagonalCell) ? turnRight(direction) : turnLeft(direction);
    }
    return ring;
  };

  // The first cell is the westernmost of the top row, so its west edge starts the exterior ring.
  const rings = [];
  for (const cell of cells) {
    for (let direction = 0; direction < 4; direction++) {
      if (isMember(getNeighbor(grid, cell, turnRight(direction)))) continue;
      const ring = traceRing(cell, direction);
      if (ring.length > 0) rings.push(ring);
    }
  }
  return rings;
}
