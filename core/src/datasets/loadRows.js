import { group, max, sum } from 'd3-array';
import { createFlags, listFlaggedIndexes } from '../operations/arrays.js';
import { createColumnConverter } from '../quantities/index.js';
import { selectValues } from './createDataset.js';
import { canMaskDataset, computeMaskFlags } from './masks.js';
import { ALL_TIME, loadSlices, overlapsPeriod } from './metricSlices.js';

/** Each of the metric's datasets that is selected or masks a selected one, with its slices. */
async function loadSources({ metrics, period, datasetIds, loadChunk }) {
  const entries = metrics[0].columns.filter(({ dataset }) => overlapsPeriod(dataset, period));
  const sourcePromises = new Map();
  const loadSource = async ({ dataset, columnIndex }) => {
    const findColumnIndex = ({ columns }) =>
      columns.find((column) => column.dataset.id === dataset.id)?.columnIndex;
    const columnIndexes = [columnIndex, ...metrics.slice(1).map(findColumnIndex)];
    const slices = await loadSlices({ dataset, columnIndexes, period, loadChunk });
    return { dataset, columnIndexes, slices };
  };
  const getSource = (entry) => {
    if (!sourcePromises.has(entry)) sourcePromises.set(entry, loadSource(entry));
    return sourcePromises.get(entry);
  };
  const loadWithMasks = async (entry) => {
    const newerEntries = entries
      .slice(0, entries.indexOf(entry))
      .filter(({ dataset }) => canMaskDataset(dataset, entry.dataset));
    const [source, ...newerSources] = await Promise.all([entry, ...newerEntries].map(getSource));
    return { ...source, newerSources };
  };
  return Promise.all(
    entries.filter(({ dataset }) => datasetIds?.includes(dataset.id) ?? true).map(loadWithMasks),
  );
}

/** Categories are numbered per dataset, so they are renumbered into the target's. */
function createCategoryConverter({ categories }, target) {
  const targetIndexes = categories.map((category) => {
    const index = target.categories.indexOf(category);
    return index < 0 ? target.categories.push(category) - 1 : index;
  });
  return (value) => targetIndexes[value] ?? NaN;
}

/** The indexes of the slice's rows that are not masked, or null if none is. */
function listKeptIndexes(maskFlags, requiredValues) {
  for (let index = 0; requiredValues && index < maskFlags.length; index++) {
    if (Number.isNaN(requiredValues[index])) maskFlags[index] = 1;
  }
  if (!maskFlags.includes(1)) return null;
  return listFlaggedIndexes(createFlags(maskFlags.length, (index) => !maskFlags[index]));
}

function convertValues(values, convertValue) {
  for (let index = 0; index < values.length; index++) values[index] = convertValue(values[index]);
}

function appendSource(rows, source, { metrics, isValueRequired, deviceIndex }) {
  const { dataset, columnIndexes, slices, newerSources } = source;
  const converters = columnIndexes.map((columnIndex, index) => {
    const column = dataset.columns[columnIndex];
    if (column?.categories) return createCategoryConverter(column, rows.columns[index]);
    return column && createColumnConverter(column, metrics[index].unit);
  });
  const { device, bounds, isVersion1 } = dataset;
  const position = (device?.isPlaced || !(bounds || isVersion1)) && device?.position;
  const startIndex = rows.rowCount;
  for (const slice of slices) {
    const maskFlags = computeMaskFlags(dataset, slice, newerSources);
    const keptIndexes = listKeptIndexes(maskFlags, isValueRequired && slice.columns[0]);
    const offset = rows.rowCount;
    const copyValues = (values, target) =>
      target.set(keptIndexes ? selectValues(values, keptIndexes) : values, offset);
    rows.rowCount += (keptIndexes ?? maskFlags).length;
    for (const name of ['times', 'longitudes', 'latitudes']) copyValues(slice[name], rows[name]);
    slice.columns.forEach((values, index) => {
      const target = rows.columns[index].values;
      if (values) copyValues(values, target);
      else target.fill(NaN, offset, rows.rowCount);
      if (converters[index])
        convertValues(target.subarray(offset, rows.rowCount), converters[index]);
    });
  }
  rows.datasetIndexes.fill(rows.datasets.push(dataset) - 1, startIndex, rows.rowCount);
  rows.deviceIndexes.fill(deviceIndex, startIndex, rows.rowCount);
  if (!position) return;
  rows.longitudes.fill(position[0], startIndex, rows.rowCount);
  rows.latitudes.fill(position[1], startIndex, rows.rowCount);
  rows.deviceFlags.fill(1, startIndex, rows.rowCount);
}

const ROW_ARRAY_TYPES = {
  times: Float64Array,
  longitudes: Float64Array,
  latitudes: Float64Array,
  datasetIndexes: Uint32Array,
  deviceIndexes: Uint32Array,
  deviceFlags: Uint8Array,
};

/**
 * The rows in `period` of the datasets that have `metrics[0]`, without those that a newer import
 * masks. `columns` has one `{ values, categories? }` per metric, in the metric's unit and with NaN
 * where a row lacks it. `deviceFlags` is 1 for a row that is at its sensor device's position.
 */
export async function loadRows({ metrics, period = ALL_TIME, isValueRequired, ...options }) {
  const sources = await loadSources({ metrics, period, ...options });
  const capacity = sum(sources, ({ slices }) => sum(slices, ({ times }) => times.length));
  const rows = {
    rowCount: 0,
    datasets: [],
    columns: metrics.map(({ isCategorical }) => ({
      values: new Float64Array(capacity),
      ...(isCategorical && { categories: [] }),
    })),
  };
  for (const [name, ArrayType] of Object.entries(ROW_ARRAY_TYPES))
    rows[name] = new ArrayType(capacity);

  [...group(sources, ({ dataset }) => dataset.deviceId).values()].forEach((items, deviceIndex) => {
    for (const source of items)
      appendSource(rows, source, { metrics, isValueRequired, deviceIndex });
  });

  for (const name of Object.keys(ROW_ARRAY_TYPES))
    rows[name] = rows[name].subarray(0, rows.rowCount);
  for (const column of rows.columns) column.values = column.values.subarray(0, rows.rowCount);
  return rows;
}

/** The rows of `loadRows` in which `metric` has a value, with its `values` and `categories`. */
export async function loadMetricReadings({ metric, ...options }) {
  const { columns, ...rows } = await loadRows({
    ...options,
    metrics: [metric],
    isValueRequired: true,
  });
  return { ...rows, ...columns[0] };
}

/** Reads backwards from the end of `period`, so that years of data cost one block. */
async function loadLatestReading({ metric, datasets, period, loadChunk }) {
  const blocks = datasets
    .flatMap((dataset) => dataset.blocks)
    .filter((block) => overlapsPeriod(block, period));
  if (blocks.length === 0 || period.startMs >= period.endMs) return null;
  const startMs = Math.max(
    period.startMs,
    max(blocks, (block) => block.firstMs),
  );
  const { times, values } = await loadMetricReadings({
    metric,
    period: { startMs, endMs: period.endMs },
    datasetIds: datasets.map(({ id }) => id),
    loadChunk,
  });
  if (times.length === 0) {
    return loadLatestReading({
      metric,
      datasets,
      period: { ...period, endMs: startMs },
      loadChunk,
    });
  }
  const timeMs = max(times);
  return { timeMs, value: values[times.lastIndexOf(timeMs)] };
}

/**
 * `[{ id, name, position, value, timeMs }]`: the latest value of `metric` in `period` from each
 * sensor device that has a position or, if `deviceIds` is given, from each of those.
 */
export async function loadDeviceValues({ metric, period = ALL_TIME, deviceIds, loadChunk }) {
  const deviceDatasets = metric.columns
    .filter(({ dataset, columnIndex }) => dataset.columns[columnIndex].valueCount > 0)
    .map(({ dataset }) => dataset)
    .filter(({ device }) => device && (deviceIds?.includes(device.id) ?? device.position));
  const loadValue = async ([{ id, name, position }, datasets]) => {
    const reading = await loadLatestReading({ metric, datasets, period, loadChunk });
    return reading && { id, name, position, ...reading };
  };
  const datasetsByDevice = group(deviceDatasets, ({ device }) => device);
  return (await Promise.all(Array.from(datasetsByDevice, loadValue))).filter(Boolean);
}
