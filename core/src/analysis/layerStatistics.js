import { deviation, extent, mean } from 'd3-array';
import { NO_DATA_CLASS } from '../layers/index.js';

export function computeCellAreaHa(grid) {
  return grid.cellSizeM ** 2 / 10000;
}

/** Statistics of a layer's cell values, with the area of each legend class; null without data. */
export function computeLayerStatistics(layer, grid) {
  const values = layer.values.filter(Number.isFinite);
  if (values.length === 0) return null;
  const classCellCounts = layer.scale.colors.map(() => 0);
  for (const classIndex of layer.classIndexes) {
    if (classIndex !== NO_DATA_CLASS) classCellCounts[classIndex]++;
  }
  const [minimum, maximum] = extent(values);
  return {
    cellCount: values.length,
    coverage: values.length / grid.cellCount,
    mean: mean(values),
    minimum,
    maximum,
    standardDeviation: deviation(values) ?? 0,
    classAreasHa: classCellCounts.map((cellCount) => cellCount * computeCellAreaHa(grid)),
  };
}
