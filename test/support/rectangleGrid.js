import { buildGrid, createLocalFrame, createPolygon, getCell } from '@barazda/core';

/** A rectangle of `columnCount` by `rowCount` cells with a fixed south-west corner. */
export function createRectangleGrid(columnCount, rowCount, cellSizeM = 50) {
  const [widthM, heightM] = [columnCount * cellSizeM, rowCount * cellSizeM];
  const corners = [
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
  ];
  const boundary = createPolygon([corners.map(createLocalFrame([20.2, 47.1]).toPosition)]);
  return buildGrid(boundary, cellSizeM);
}

/** `getValue({ row, column, centroid })` of each cell. */
export const mapCells = (grid, getValue) =>
  Float64Array.from({ length: grid.cellCount }, (_, cellIndex) =>
    getValue(getCell(grid, cellIndex)),
  );
