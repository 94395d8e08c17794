import { range } from 'd3-array';
import { clampValue } from '../clampValue.js';
import { findCellIndexAt, findFieldCellIndex } from '../grid/index.js';

/** In cells. A narrower stroke could pass between two rows of centroids. */
const MIN_STROKE_RADIUS = 0.5;

/**
 * A copy of `zoneIndexes` with `zoneIndex` in the cell at `endPosition`, and in every cell whose
 * centroid is within `radiusM` of the segment from `startPosition`. If no cell changes, it is
 * `zoneIndexes` itself.
 */
export function paintZoneCells(
  grid,
  zoneIndexes,
  { zoneIndex, startPosition, endPosition, radiusM },
) {
  const [[startX, startY], [endX, endY]] = [startPosition, endPosition].map(([lon, lat]) => [
    (lon - grid.origin[0]) / grid.lonStep - 0.5,
    (grid.origin[1] - lat) / grid.latStep - 0.5,
  ]);
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const radius = Math.max(radiusM / grid.cellSizeM, squaredLength > 0 ? MIN_STROKE_RADIUS : 0);
  const listSpan = (start, end) =>
    range(Math.ceil(Math.min(start, end) - radius), Math.floor(Math.max(start, end) + radius) + 1);

  const cellIndexes = [findFieldCellIndex(grid, ...endPosition)];
  for (const row of listSpan(startY, endY)) {
    for (const column of listSpan(startX, endX)) {
      const [x, y] = [column - startX, row - startY];
      const fraction = clampValue((x * deltaX + y * deltaY) / squaredLength || 0, 0, 1);
      if (Math.hypot(x - fraction * deltaX, y - fraction * deltaY) <= radius) {
        cellIndexes.push(findCellIndexAt(grid, row, column));
      }
    }
  }
  const changedIndexes = cellIndexes.filter(
    (index) => index >= 0 && zoneIndexes[index] !== zoneIndex,
  );
  if (changedIndexes.length === 0) return zoneIndexes;
  const paintedIndexes = zoneIndexes.slice();
  for (const cellIndex of changedIndexes) paintedIndexes[cellIndex] = zoneIndex;
  return paintedIndexes;
}
