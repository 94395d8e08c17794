import { bisectRight, range, sort } from 'd3-array';
import { getCellGround } from '../grid/index.js';
import { createFixedScale } from '../layers/colorScale.js';
import { NO_DATA_CLASS } from '../layers/createLayer.js';
import { clusterCells } from './clusterCells.js';
import { computeEqualAreaBreaks } from './equalAreaBreaks.js';
import { isPerformanceLayer, isStrengthLayer } from './layerMeaning.js';
import {
  applyMajorityFilter,
  applyMedianFilter,
  fillDataGaps,
  mergeSmallRegions,
} from './smoothing.js';

export const ZONE_METHODS = ['naturalBreaks', 'equalArea', 'thresholds'];
export const ZONE_COUNTS = [2, 3, 4, 5, 6];
export const MAX_THRESHOLD_COUNT = 5;
export const MAX_ZONE_INPUT_COUNT = 5;
/** 0 turns smoothing off. */
export const MIN_PATCH_AREAS_HA = [0, 0.1, 0.25, 0.5, 1, 2];

const MAX_DEFAULT_PATCH_AREA_HA = 0.5;
const MAX_DEFAULT_PATCH_SHARE = 0.025;
const MAX_LIMIT_FRACTION_DIGITS = 6;
const NO_DATA_COLOR = '#C4C8CE';

export function getDefaultPatchAreaHa(fieldAreaHa) {
  const limitHa = Math.min(MAX_DEFAULT_PATCH_AREA_HA, fieldAreaHa * MAX_DEFAULT_PATCH_SHARE);
  return MIN_PATCH_AREAS_HA[Math.max(1, bisectRight(MIN_PATCH_AREAS_HA, limitHa) - 1)];
}

/** The sorted distinct values, or null if there are more than `maxCount`. */
function listDistinctValues(values, maxCount) {
  const distinctValues = new Set();
  for (const value of values) {
    if (!Number.isNaN(value) && distinctValues.add(value).size > maxCount) return null;
  }
  return sort(distinctValues);
}

/** `{ values, classCount? }`. Single precision hides the rounding noise between equal means. */
function createColumn(grid, layer, isFiltered) {
  if (layer.scaleType === 'categorical') {
    return {
      values: Float32Array.from(layer.classIndexes, (index) =>
        index === NO_DATA_CLASS ? NaN : index,
      ),
      classCount: layer.scale.labels.length,
    };
  }
  const values = new Float32Array(layer.values);
  return { values: isFiltered ? applyMedianFilter(grid, values) : values };
}

/** The layers that order the zones: those of the crop, or else of fertility, or else the first. */
const selectRankLayers = (layers) =>
  [layers.filter(isPerformanceLayer), layers.filter(isStrengthLayer), layers.slice(0, 1)].find(
    (candidates) => candidates.length > 0,
  );

/** A categorical layer with `levels`, such as stability, ranks by them. */
const createRankColumn = ({ values, levels }) => ({
  values: levels ? values.map((value) => levels[value] ?? NaN) : values,
});

function groupByBreaks(values, cellIndexes, breaks) {
  const groups = range(breaks.length + 1).map(() => []);
  for (const cellIndex of cellIndexes)
    groups[bisectRight(breaks, values[cellIndex])].push(cellIndex);
  return groups;
}

function describeRanges(limits, formatLimit) {
  const texts = limits.map(formatLimit);
  return texts.flatMap((text, index) => [
    index === 0 ? `< ${text}` : `${texts[index - 1]} – ${text}`,
    ...(index === texts.length - 1 ? [`≥ ${text}`] : []),
  ]);
}

/** Several layers are clustered and a categorical one gives its classes, whatever is requested. */
export function resolveZoneMethod(layers, requestedMethod) {
  if (layers.length > 1) return 'clusters';
  return layers[0]?.scaleType === 'categorical' ? 'classes' : requestedMethod;
}

/** `groups` has the cell indexes of each zone. `descriptions`, `colors` and `levels` are optional. */
async function classifyCells(grid, layers, settings, { formatValue, yieldControl }) {
  const { zoneCount, thresholds, minAreaHa } = settings;
  const [layer] = layers;
  const method = resolveZoneMethod(layers, settings.method);
  const isFiltered = minAreaHa > 0 && method !== 'thresholds';
  const columns = layers.map((input) => createColumn(grid, input, isFiltered));
  const cellIndexes = range(grid.cellCount).filter((cellIndex) =>
    columns.some(({ values }) => !Number.isNaN(values[cellIndex])),
  );
  if (cellIndexes.length === 0) return null;
  await yieldControl?.();
  const [{ values }] = columns;
  const splitCells = (breaks) => groupByBreaks(values, cellIndexes, breaks);

  if (method === 'classes') {
    const { breaks, colors, labels } = layer.scale;
    return { groups: splitCells(breaks), descriptions: labels, colors, levels: layer.levels };
  }
  if (method === 'thresholds') {
    const limits = sort(new Set(thresholds.filter(Number.isFinite)));
    const descriptions = describeRanges(limits, (limit) =>
      formatValue(limit, layer.unit, MAX_LIMIT_FRACTION_DIGITS),
    );
    return { groups: splitCells(limits.map(Math.fround)), descriptions };
  }
  const distinctValues = method !== 'clusters' && listDistinctValues(values, zoneCount);
  if (distinctValues) return { groups: splitCells(distinctValues.slice(1)) };
  if (method === 'equalArea') {
    const { areasHa } = getCellGround(grid);
    return { groups: splitCells(computeEqualAreaBreaks(values, areasHa, cellIndexes, zoneCount)) };
  }
  // Natural breaks are the k-means clusters of one layer.
  const rankColumns = selectRankLayers(layers).map(createRankColumn);
  return { groups: clusterCells(cellIndexes, { columns, rankColumns, clusterCount: zoneCount }) };
}

/**
 * Resolves to a zone map's `{ grid, zones, zoneIndexes, isHigherStronger }`, or to null if no cell has
 * a value. Ground far from any value is a last zone, and `mergedZoneCount` counts those lost to
 * smoothing.
 *
 * @param {{ method: string, zoneCount?: number, thresholds?: number[], minAreaHa: number }} settings
 * @param {{ translate: Function, formatValue: Function, yieldControl?: Function }} options
 *   `yieldControl` is awaited between the stages.
 */
export async function createZones(grid, layers, settings, options) {
  const { translate, yieldControl } = options;
  const classification = await classifyCells(grid, layers, settings, options);
  if (!classification) return null;
  const { groups, descriptions, levels } = classification;
  const { colors = createFixedScale(range(groups.length - 1)).colors } = classification;
  const candidates = [
    ...groups.map((_, index) => ({
      color: colors[index],
      level: levels?.[index] ?? (groups.length > 1 ? (2 * index) / (groups.length - 1) - 1 : 0),
      description: descriptions?.[index],
    })),
    { color: NO_DATA_COLOR, level: 0, description: translate('common.noData') },
  ];

  const candidateIndexes = new Uint8Array(grid.cellCount).fill(groups.length);
  groups.forEach((cellIndexes, index) => {
    for (const cellIndex of cellIndexes) candidateIndexes[cellIndex] = index;
  });
  if (settings.minAreaHa > 0) {
    await yieldControl?.();
    fillDataGaps(grid, candidateIndexes, groups.length);
    applyMajorityFilter(grid, candidateIndexes, candidates.length);
    await yieldControl?.();
    mergeSmallRegions(grid, candidateIndexes, candidates.length, settings.minAreaHa);
    await yieldControl?.();
  }

  const usedIndexes = sort(new Set(candidateIndexes));
  return {
    grid,
    zones: usedIndexes.map((index) => candidates[index]),
    zoneIndexes: candidateIndexes.map((index) => usedIndexes.indexOf(index)),
    isHigherStronger: layers.some(isStrengthLayer),
    mergedZoneCount: groups.filter(
      (group, index) => group.length > 0 && !usedIndexes.includes(index),
    ).length,
  };
}
