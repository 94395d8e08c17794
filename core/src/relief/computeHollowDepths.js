import TinyQueue from 'tinyqueue';
import { createNeighborFinder } from '../grid/createNeighborFinder.js';

/** Tillage leaves the ground this uneven. */
const MIN_DEPTH_M = 0.05;
/** Noise alone rarely digs deeper than this many standard deviations. */
const MIN_DEPTH_IN_ERRORS = 4;
const ROW_STEPS = [-1, 0, 0, 1, -1, -1, 1, 1];
const COLUMN_STEPS = [0, -1, 1, 0, -1, 1, -1, 1];
/** The first steps cross a cell's sides, and the rest its corners. */
const SIDE_COUNT = 4;

/** Returns `listNeighbors(cell, stepCount?)`: the adjacent cells that have a height. */
function createNeighborLister(grid, heightsM) {
  const findNeighbor = createNeighborFinder(grid);
  return (cell, stepCount = ROW_STEPS.length) => {
    const neighbors = [];
    for (let step = 0; step < stepCount; step++) {
      const neighbor = findNeighbor(cell, ROW_STEPS[step], COLUMN_STEPS[step]);
      if (neighbor >= 0 && !Number.isNaN(heightsM[neighbor])) neighbors.push(neighbor);
    }
    return neighbors;
  };
}

/** Priority flood: the level to which water rises in each cell before it runs off. */
function computeWaterLevels(heightsM, listNeighbors) {
  const levelsM = heightsM.map((heightM, cell) =>
    listNeighbors(cell, SIDE_COUNT).length < SIDE_COUNT ? heightM : NaN,
  );
  const outlets = Array.from(levelsM.keys()).filter((cell) => !Number.isNaN(levelsM[cell]));
  const queue = new TinyQueue(outlets, (first, second) => levelsM[first] - levelsM[second]);
  while (queue.length > 0) {
    const cell = queue.pop();
    for (const neighbor of listNeighbors(cell)) {
      if (!Number.isNaN(levelsM[neighbor])) continue;
      levelsM[neighbor] = Math.max(heightsM[neighbor], levelsM[cell]);
      queue.push(neighbor);
    }
  }
  return levelsM;
}

/**
 * How deep water can stand in each cell of a surface, in metres. It leaves at the boundary, at a
 * hole and where the heights end. A hollow that the surface's error could explain counts as none.
 */
export function computeHollowDepths({ grid, heightsM, errorM }) {
  const listNeighbors = createNeighborLister(grid, heightsM);
  const depthsM = computeWaterLevels(heightsM, listNeighbors).map(
    (levelM, cell) => levelM - heightsM[cell],
  );
  const minDepthM = Math.max(MIN_DEPTH_M, MIN_DEPTH_IN_ERRORS * errorM);
  const wetCells = new Set(Array.from(depthsM.keys()).filter((cell) => depthsM[cell] >= minDepthM));
  // A Set's iterator also visits what is added, so each deep cell spreads to its hollow's shore.
  for (const cell of wetCells) {
    for (const neighbor of listNeighbors(cell)) if (depthsM[neighbor] > 0) wetCells.add(neighbor);
  }
  return depthsM.map((depthM, cell) => (depthM > 0 && !wetCells.has(cell) ? 0 : depthM));
}
