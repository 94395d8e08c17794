import { groups, sort } from 'd3-array';

import { loadMetricReadings } from '../datasets/index.js';
import { MAX_LABEL_LENGTH } from '../schemas/index.js';
import { getUnitDimension } from '../units/normalizeUnit.js';

/** A temperature conversion subtracts, so its error is absolute and can be large beside the result. */
const CONVERTED_TEMPERATURE_DIGITS = 10;

/** An import tells the devices of a file apart by name, so namesakes are numbered. */
function createDeviceNamer() {
  const namesById = new Map();
  const countsByName = new Map();
  return ({ device, deviceName, columns }) => {
    if (!device) {
      const machines = columns.find(({ quantityId }) => quantityId === 'machine')?.categories;
      return deviceName ?? (machines?.length === 1 ? machines[0] : '');
    }
    if (!namesById.has(device.id)) {
      const count = (countsByName.get(device.name) ?? 0) + 1;
      countsByName.set(device.name, count);
      const suffix = count > 1 ? ` (${count})` : '';
      namesById.set(device.id, device.name.slice(0, MAX_LABEL_LENGTH - suffix.length) + suffix);
    }
    return namesById.get(device.id);
  };
}

/**
 * Divides the readings of `metrics` into batches of one column in one stored block, oldest dataset
 * first. The columns of a block share chunks, so they follow each other; only rainfall, whose days
 * must stay whole, runs through all blocks by itself.
 */
export function listReadingBatches(metrics) {
  const getDeviceName = createDeviceNamer();
  const columns = metrics.flatMap((metric) =>
    metric.columns.map((column, precedenceIndex) => ({ ...column, metric, precedenceIndex })),
  );
  const datasetColumns = sort(
    groups(columns, ({ dataset }) => dataset),
    ([dataset]) => dataset.firstMs,
  );
  return datasetColumns.flatMap(([dataset, items]) => {
    const deviceName = getDeviceName(dataset);
    const getPassKey = ({ metric, columnIndex }) =>
      metric.quantityId === 'rainfall' ? columnIndex : null;
    return groups(items, getPassKey).flatMap(([, passItems]) =>
      dataset.blocks.flatMap((block) => passItems.map((item) => ({ ...item, block, deviceName }))),
    );
  });
}

async function loadBatchReadings(batch, loadChunk) {
  const { metric, dataset, columnIndex, precedenceIndex, block } = batch;
  const newerColumns = metric.columns
    .slice(0, precedenceIndex)
    .filter((column) => column.dataset !== dataset);
  const readings = await loadMetricReadings({
    metric: {
      ...metric,
      columns: [...newerColumns, { dataset: { ...dataset, blocks: [block] }, columnIndex }],
    },
    period: { startMs: block.firstMs, endMs: block.lastMs + 1 },
    datasetIds: [dataset.id],
    loadChunk,
  });
  if (
    getUnitDimension(metric.unit) === 'temperature' &&
    dataset.columns[columnIndex].unit !== metric.unit
  ) {
    readings.values = readings.values.map((value) =>
      Number(value.toFixed(CONVERTED_TEMPERATURE_DIGITS)),
    );
  }
  return readings;
}

/** Returns a function that resolves to a batch with its unmasked rows, in the metric's unit. */
export function createBatchLoader(loadChunk) {
  // The complete columns of a block share one copy of its times and positions.
  let sharedRows = null;
  return async (batch) => {
    const { block } = batch;
    const { rowCount, times, longitudes, latitudes, values, categories } = await loadBatchReadings(
      batch,
      loadChunk,
    );
    const rows = { block, times, longitudes, latitudes };
    const isComplete = rowCount === block.rowCount;
    if (isComplete && sharedRows?.block !== block) sharedRows = rows;
    return { ...batch, ...(isComplete ? sharedRows : rows), rowCount, values, categories };
  };
}
