import { findNearestCellIndex, getGridPosition, parseGrid, serializeGrid } from '../grid/index.js';
import { defineFormat } from '../schemas/formats.js';

const ZONE_CELLS_FORMAT = defineFormat('zoneCells');

/** Holds the largest grid with a run and a change of zone in every cell. */
export const MAX_ZONE_CELLS_LENGTH = 400_000;

/** A JSON string of the grid's definition and the run-length encoded zone index of each cell. */
export function encodeZoneCells(grid, zoneIndexes) {
  const zoneRuns = [];
  for (const zoneIndex of zoneIndexes) {
    if (zoneRuns[zoneRuns.length - 2] === zoneIndex) zoneRuns[zoneRuns.length - 1]++;
    else zoneRuns.push(zoneIndex, 1);
  }
  return JSON.stringify(ZONE_CELLS_FORMAT.addVersion({ grid: serializeGrid(grid), zoneRuns }));
}

/** For each cell of `grid`, the zone index of the nearest cell of `sourceGrid`. */
export function resampleZoneCells(sourceGrid, sourceIndexes, grid) {
  const zoneIndexes = new Uint8Array(grid.cellCount);
  for (const { row, startColumn, length, firstCellIndex } of grid.runs) {
    for (let offset = 0; offset < length; offset++) {
      const centroid = getGridPosition(grid, row + 0.5, startColumn + offset + 0.5);
      zoneIndexes[firstCellIndex + offset] =
        sourceIndexes[findNearestCellIndex(sourceGrid, centroid)];
    }
  }
  return zoneIndexes;
}

/** The zone index of every cell of `grid`, whose boundary or cell size may differ from the encoded. */
export function decodeZoneCells(encodedCells, grid) {
  const { grid: gridDocument, zoneRuns } = ZONE_CELLS_FORMAT.migrateValue(JSON.parse(encodedCells));
  const storedGrid = parseGrid(gridDocument);
  const storedIndexes = new Uint8Array(storedGrid.cellCount);
  for (let index = 0, offset = 0; index < zoneRuns.length; index += 2) {
    storedIndexes.fill(zoneRuns[index], offset, offset + zoneRuns[index + 1]);
    offset += zoneRuns[index + 1];
  }
  const isSameGrid = JSON.stringify(gridDocument) === JSON.stringify(serializeGrid(grid));
  return isSameGrid ? storedIndexes : resampleZoneCells(storedGrid, storedIndexes, grid);
}
