import { maxIndex, sort, sum } from 'd3-array';
import { findCellRegions, getCellGround } from '../grid/index.js';
import {
  EDGE_NEIGHBOR_COUNT,
  NEIGHBOR_COUNT,
  collectConnectedCells,
  getNeighbors,
} from './neighbors.js';

/** How far a zone extends into cells without data: the gaps between passes and along the edge. */
const MAX_FILL_DISTANCE_M = 50;
const MAX_MAJORITY_PASS_COUNT = 6;
/** A rectangle's corner has 4 of the 9 cells of its window, so straight borders stay unchanged. */
const MIN_WINDOW_SHARE = 0.4;
/** Cell areas differ from their nominal value by less than this fraction. */
const AREA_TOLERANCE = 0.001;

/**
 * The median of each cell and its four edge neighbours; a cell that lacks one keeps its value.
 * Unlike a mean, it creates no intermediate values along a sharp border.
 */
export function applyMedianFilter(grid, values) {
  const neighbors = getNeighbors(grid);
  const { min, max } = Math;
  return values.map((value, cellIndex) => {
    const offset = cellIndex * NEIGHBOR_COUNT;
    const north = values[neighbors[offset]];
    const south = values[neighbors[offset + 1]];
    const west = values[neighbors[offset + 2]];
    const east = values[neighbors[offset + 3]];
    if (Number.isNaN(north + south + west + east)) return value;
    // The two middle values of the neighbours, in either order.
    const first = max(min(north, south), min(west, east));
    const second = min(max(north, south), max(west, east));
    return max(min(first, second), min(max(first, second), value));
  });
}

/** Gives each cell of zone `noDataIndex` near another zone that zone, in place. */
export function fillDataGaps(grid, zoneIndexes, noDataIndex) {
  const neighbors = getNeighbors(grid);
  for (let distanceM = 0; distanceM < MAX_FILL_DISTANCE_M; distanceM += grid.cellSizeM) {
    const previousIndexes = zoneIndexes.slice();
    for (let cellIndex = 0; cellIndex < grid.cellCount; cellIndex++) {
      for (let step = 0; step < NEIGHBOR_COUNT && zoneIndexes[cellIndex] === noDataIndex; step++) {
        const neighborIndex = neighbors[cellIndex * NEIGHBOR_COUNT + step];
        if (neighborIndex >= 0) zoneIndexes[cellIndex] = previousIndexes[neighborIndex];
      }
    }
  }
}

/** Moves each cell whose zone is rare in its 3 × 3 window to the window's most frequent zone. */
export function applyMajorityFilter(grid, zoneIndexes, zoneCount) {
  const neighbors = getNeighbors(grid);
  const counts = new Uint8Array(zoneCount);
  let hasChanged = true;
  for (let pass = 0; pass < MAX_MAJORITY_PASS_COUNT && hasChanged; pass++) {
    hasChanged = false;
    for (let cellIndex = 0; cellIndex < grid.cellCount; cellIndex++) {
      const zoneIndex = zoneIndexes[cellIndex];
      let windowSize = 1;
      counts.fill(0)[zoneIndex] = 1;
      for (let step = 0; step < NEIGHBOR_COUNT; step++) {
        const neighborIndex = neighbors[cellIndex * NEIGHBOR_COUNT + step];
        if (neighborIndex < 0) continue;
        counts[zoneIndexes[neighborIndex]]++;
        windowSize++;
      }
      if (counts[zoneIndex] >= MIN_WINDOW_SHARE * windowSize) continue;
      zoneIndexes[cellIndex] = maxIndex(counts);
      hasChanged ||= zoneIndexes[cellIndex] !== zoneIndex;
    }
  }
}

/** Joins each region under `minAreaHa`, smallest first, to the zone that borders most of it. */
export function mergeSmallRegions(grid, zoneIndexes, zoneCount, minAreaHa) {
  const neighbors = getNeighbors(grid);
  const { areasHa } = getCellGround(grid);
  // The boundary can cut cells, so a region is certainly large only at a multiple of the count.
  const maxCellCount = (4 * minAreaHa * 10_000) / grid.cellSizeM ** 2;
  for (const { cells } of sort(findCellRegions(grid, zoneIndexes), ({ cells }) => cells.length)) {
    if (cells.length >= maxCellCount) break;
    const zoneIndex = zoneIndexes[cells[0].cellIndex];
    const isInZone = (cellIndex) => zoneIndexes[cellIndex] === zoneIndex;
    // An earlier merge may have extended the region.
    const cellIndexes = collectConnectedCells(grid, cells[0].cellIndex, isInZone, maxCellCount);
    const areaHa = sum(cellIndexes, (cellIndex) => areasHa[cellIndex]);
    if (cellIndexes.size >= maxCellCount || areaHa >= minAreaHa * (1 - AREA_TOLERANCE)) continue;

    const edgeCounts = new Uint32Array(zoneCount);
    for (const cellIndex of cellIndexes) {
      for (let step = 0; step < EDGE_NEIGHBOR_COUNT; step++) {
        const neighborIndex = neighbors[cellIndex * NEIGHBOR_COUNT + step];
        if (neighborIndex >= 0 && !isInZone(neighborIndex))
          edgeCounts[zoneIndexes[neighborIndex]]++;
      }
    }
    const targetIndex = maxIndex(edgeCounts);
    if (edgeCounts[targetIndex] === 0) continue;
    for (const cellIndex of cellIndexes) zoneIndexes[cellIndex] = targetIndex;
  }
}
