import { bisectRight, extent, mean, range } from 'd3-array';
import { createFixedScale, createLayer } from '../layers/index.js';
import { computeCellAreaHa } from './layerStatistics.js';

export const ZONE_COUNTS = [3, 4, 5];

/** The lowest value of each zone but the first. Equal values always share a zone. */
function computeQuantileBreaks(sortedValues, zoneCount) {
  const breaks = [];
  for (let zoneIndex = 1; zoneIndex < zoneCount; zoneIndex++) {
    const rank = Math.max(
      Math.floor((zoneIndex * sortedValues.length) / zoneCount),
      bisectRight(sortedValues, breaks.at(-1) ?? sortedValues[0]),
    );
    if (rank < sortedValues.length) breaks.push(sortedValues[rank]);
  }
  return breaks;
}

/**
 * Splits a layer's cells into at most `zoneCount` zones of about equal area, numbered from the
 * lowest values. There are fewer zones if the layer has too few distinct values.
 */
export function classifyZones(layer, grid, zoneCount) {
  // Single precision hides the rounding noise between means of equal readings.
  const sortedValues = new Float32Array(layer.values.filter(Number.isFinite)).sort();
  const breaks = computeQuantileBreaks(sortedValues, zoneCount);
  const valuesByZone = range(sortedValues.length > 0 ? breaks.length + 1 : 0).map(() => []);
  const zoneNumbers = layer.values.map((value) => {
    if (!Number.isFinite(value)) return NaN;
    const zoneIndex = bisectRight(breaks, Math.fround(value));
    valuesByZone[zoneIndex].push(value);
    return zoneIndex + 1;
  });
  const scale = createFixedScale(range(2, breaks.length + 2));
  const cellAreaHa = computeCellAreaHa(grid);
  const zones = valuesByZone.map((values, zoneIndex) => {
    const [minimum, maximum] = extent(values);
    return {
      zoneNumber: zoneIndex + 1,
      color: scale.colors[zoneIndex],
      areaHa: values.length * cellAreaHa,
      mean: mean(values),
      minimum,
      maximum,
    };
  });
  return {
    zones,
    noDataAreaHa: (grid.cellCount - sortedValues.length) * cellAreaHa,
    zoneLayer: createLayer({ label: layer.label, unit: '', values: zoneNumbers, scale }),
  };
}
