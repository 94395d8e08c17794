import { bisectLeft, bisectRight, cumsum, extent, range, sum } from 'd3-array';
import { getCellGround, measureCells } from '../grid/index.js';
import { createFixedScale, createLayer } from '../layers/index.js';
import { groupCellsByClass } from './layerStatistics.js';

export const ZONE_COUNTS = [3, 4, 5];

/** The lowest value of each zone but the first. Equal values always share a zone. */
function computeEqualAreaBreaks(values, areasHa, zoneCount) {
  const cellIndexes = range(values.length)
    .filter((cellIndex) => Number.isFinite(values[cellIndex]))
    .sort((first, second) => values[first] - values[second]);
  const sortedValues = cellIndexes.map((cellIndex) => values[cellIndex]);
  const endAreasHa = cumsum(cellIndexes, (cellIndex) => areasHa[cellIndex]);
  const middleAreasHa = endAreasHa.map((areaHa, rank) => areaHa - areasHa[cellIndexes[rank]] / 2);
  const zoneAreaHa = endAreasHa[cellIndexes.length - 1] / zoneCount;
  const breaks = [];
  for (let zoneIndex = 1; zoneIndex < zoneCount; zoneIndex++) {
    const rank = Math.max(
      bisectLeft(middleAreasHa, zoneIndex * zoneAreaHa),
      bisectRight(sortedValues, breaks.at(-1) ?? sortedValues[0]),
    );
    if (rank < sortedValues.length) breaks.push(sortedValues[rank]);
  }
  return breaks;
}

/**
 * Splits a layer's cells into at most `zoneCount` zones of about equal area, numbered from the
 * lowest values. There are fewer zones if the layer has too few distinct values. A categorical
 * layer has one zone per class of its legend.
 */
export function classifyZones(layer, grid, zoneCount) {
  const { areasHa } = getCellGround(grid);
  // Single precision hides the rounding noise between means of equal readings.
  const values = new Float32Array(layer.values);
  const { breaks, colors, labels } =
    layer.scaleType === 'categorical'
      ? layer.scale
      : createFixedScale(computeEqualAreaBreaks(values, areasHa, zoneCount));
  const zoneLayer = createLayer({
    label: layer.label,
    unit: '',
    values: values.map((value) => (Number.isFinite(value) ? bisectRight(breaks, value) + 1 : NaN)),
    scale: { breaks: range(2, breaks.length + 2), colors },
  });
  const zones = groupCellsByClass(zoneLayer).flatMap((cellIndexes, zoneIndex) => {
    if (cellIndexes.length === 0) return [];
    const [minimum, maximum] = extent(cellIndexes, (cellIndex) => layer.values[cellIndex]);
    return {
      zoneNumber: zoneIndex + 1,
      color: colors[zoneIndex],
      category: labels?.[zoneIndex],
      ...measureCells(grid, layer.values, cellIndexes),
      minimum,
      maximum,
    };
  });
  const noDataAreaHa = sum(areasHa.filter((_, cellIndex) => !Number.isFinite(values[cellIndex])));
  return { zones, noDataAreaHa, zoneLayer };
}
