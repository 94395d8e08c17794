import { extent, sum } from 'd3-array';
import { getCellGround, measureCells } from '../grid/index.js';

/** The indexes of the cells in each class of the layer's legend. */
function groupCellsByClass({ scale, classIndexes }) {
  const cellIndexesByClass = scale.colors.map(() => []);
  classIndexes.forEach((classIndex, cellIndex) => cellIndexesByClass[classIndex]?.push(cellIndex));
  return cellIndexesByClass;
}

/** The `{ areaHa, mean }` of `values` in each class of the legend of `layer`. */
export function measureClasses(layer, grid, values = layer.values) {
  return groupCellsByClass(layer).map((cellIndexes) => measureCells(grid, values, cellIndexes));
}

/** Area-weighted statistics of a layer's cell values; null without data. */
export function computeLayerStatistics(layer, grid) {
  const values = layer.values.filter(Number.isFinite);
  const cellCount = values.length;
  if (cellCount === 0) return null;
  const { areaHa, mean } = measureCells(grid, layer.values);
  const squaredDeviations = layer.values.map((value) => (value - mean) ** 2);
  const besselFactor = cellCount > 1 ? cellCount / (cellCount - 1) : 0;
  const [minimum, maximum] = extent(values);
  return {
    cellCount,
    coverage: areaHa / sum(getCellGround(grid).areasHa),
    mean,
    minimum,
    maximum,
    standardDeviation: Math.sqrt(besselFactor * measureCells(grid, squaredDeviations).mean),
    classAreasHa: measureClasses(layer, grid).map((measurement) => measurement.areaHa),
  };
}
