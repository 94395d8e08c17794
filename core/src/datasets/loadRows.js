import { group, max } from 'd3-array';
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

/** The indexes of the slice's rows that are not masked and have a required value, or null if all. */
function listKeptIndexes({ dataset, newerSources }, slice, requiredValues) {
  if (newerSources.length === 0 && !requiredValues?.includes(NaN)) return null;
  const maskFlags = computeMaskFlags(dataset, slice, newerSources);
  for (let index = 0; requiredValues && index < maskFlags.length; index++) {
    if (Number.isNaN(requiredValues[index])) maskFlags[index] = 1;
  }
  if (!maskFlags.includes(1)) return null;
  return listFlaggedIndexes(createFlags(maskFlags.length, (index) => !maskFlags[index]));
}

/** Gives each source its rows in the result, device by device, and each slice its `keptIndexes`. */
function layOutSources(sources, isValueRequired) {
  let rowCount = 0;
  const layOutSource = (source, deviceIndex) => {
    const startIndex = rowCount;
    const slices = source.slices.map((slice) => {
      const keptIndexes = listKeptIndexes(source, slice, isValueRequired ? slice.columns[0] : null);
      const offset = rowCount;
      rowCount += (keptIndexes ?? slice.times).length;
      return { ...slice, keptIndexes, offset };
    });
    return { ...source, slices, deviceIndex, startIndex, endIndex: rowCount };
  };
  const parts = [...group(sources, ({ dataset }) => dataset.deviceId).values()].flatMap(
    (deviceSources, deviceIndex) => deviceSources.map((item) => layOutSource(item, deviceIndex)),
  );
  return { parts, rowCount };
}

function copySlices({ slices }, getValues, target) {
  for (const slice of slices) {
    const { keptIndexes, offset } = slice;
    const values = getValues(slice);
    target.set(keptIndexes ? selectValues(values, keptIndexes) : values, offset);
  }
}

function joinRows({ parts, rowCount }) {
  const rows = {
    rowCount,
    datasets: parts.map(({ dataset }) => dataset),
    times: new Float64Array(rowCount),
    longitudes: new Float64Array(rowCount),
    latitudes: new Float64Array(rowCount),
    datasetIndexes: new Uint32Array(rowCount),
    deviceIndexes: new Uint32Array(rowCount),
    deviceFlags: new Uint8Array(rowCount),
  };
  parts.forEach((part, datasetIndex) => {
    const { dataset, deviceIndex, startIndex, endIndex } = part;
    for (const name of ['times', 'longitudes', 'latitudes'])
      copySlices(part, (slice) => slice[name], rows[name]);
    if (datasetIndex > 0) rows.datasetIndexes.fill(datasetIndex, startIndex, endIndex);
    if (deviceIndex > 0) rows.deviceIndexes.fill(deviceIndex, startIndex, endIndex);
    const { device, bounds, isVersion1 } = dataset;
    const position = (device?.isPlaced || !(bounds || isVersion1)) && device?.position;
    if (!position) return;
    rows.longitudes.fill(position[0], startIndex, endIndex);
    rows.latitudes.fill(position[1], startIndex, endIndex);
    rows.deviceFlags.fill(1, startIndex, endIndex);
  });
  return rows;
}

/** The metrics of a dataset have the same times and positions, unless one of them drops rows. */
function getSharedRows(layout, { startMs, endMs }, rowCache) {
  const { parts } = layout;
  if (parts.some(({ slices }) => slices.some(({ keptIndexes }) => keptIndexes)))
    return joinRows(layout);
  const keys = [startMs, endMs, parts.length, ...parts.map(({ dataset }) => dataset)];
  if (!rowCache.keys?.every((key, index) => key === keys[index]))
    Object.assign(rowCache, { keys, rows: joinRows(layout) });
  return rowCache.rows;
}

/** Categories are numbered per dataset, so they are renumbered into `targetCategories`. */
function createCategoryConverter({ categories }, targetCategories) {
  const targetIndexes = categories.map((category) => {
    const index = targetCategories.indexOf(category);
    return index < 0 ? targetCategories.push(category) - 1 : index;
  });
  if (targetIndexes.every((targetIndex, index) => targetIndex === index)) return null;
  return (value) => targetIndexes[value] ?? NaN;
}

function convertValues(values, convertValue) {
  for (let index = 0; index < values.length; index++) values[index] = convertValue(values[index]);
}

function joinColumn({ parts, rowCount }, { isCategorical, unit }, metricIndex) {
  const values = new Float64Array(rowCount);
  const categories = [];
  for (const part of parts) {
    const { dataset, columnIndexes, startIndex, endIndex } = part;
    const column = dataset.columns[columnIndexes[metricIndex]];
    if (!column) {
      values.fill(NaN, startIndex, endIndex);
      continue;
    }
    copySlices(part, (slice) => slice.columns[metricIndex], values);
    const convertValue = column.categories
      ? createCategoryConverter(column, categories)
      : createColumnConverter(column, unit);
    if (convertValue) convertValues(values.subarray(startIndex, endIndex), convertValue);
  }
  return isCategorical ? { values, categories } : { values };
}

/**
 * The rows in `period` of the datasets that have `metrics[0]`, without those that a newer import
 * masks. `columns` has one `{ values, categories? }` per metric, in the metric's unit and with NaN
 * where a row lacks it. `deviceFlags` is 1 for a row that is at its sensor device's position.
 * Calls with the same `rowCache` object may share all arrays but `columns`, so those are read-only.
 */
export async function loadRows({
  metrics,
  period = ALL_TIME,
  isValueRequired,
  rowCache = {},
  ...options
}) {
  const layout = layOutSources(await loadSources({ metrics, period, ...options }), isValueRequired);
  return {
    ...getSharedRows(layout, period, rowCache),
    columns: metrics.map((metric, index) => joinColumn(layout, metric, index)),
  };
}

/** The rows of `loadRows` in which `metric` has a value, with its `values` and `categories`. */
export async function loadMetricReadings({ metric, ...options }) {
  const { columns, ...rows } = await loadRows({
    ...options,
    metrics: [metric],
    isValueRequired: true,
  });
  const [{ values, categories }] = columns;
  return { values, ...(categories && { categories }), ...rows };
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
