import { strToU8 } from 'fflate';

import { getDayNumber } from '../readings/dayNumbers.js';
import {
  MAX_IMPORT_METRICS,
  MAX_IMPORT_ROWS,
  MAX_SENSOR_DEVICES,
  MAX_TEXT_FILE_BYTES,
} from '../schemas/index.js';

const HEADER_BYTE_ALLOWANCE = 100;
/** The longest time, number, position and separators of a CSV row. */
const MAX_NUMERIC_BYTES = 24 + 25 + 25 + 9;
/** From this share of a limit on, a part ends with the current day. */
const SOFT_LIMIT = 0.9;

const createPart = () => ({
  ranges: [],
  rowCount: 0,
  byteCount: HEADER_BYTE_ALLOWANCE,
  metrics: new Set(),
  deviceNames: new Set(),
  rainDatasets: [],
  lastMs: NaN,
});

function measureRow({ metric, dataset, deviceName, categories = [] }, formatText) {
  const countBytes = (text) => strToU8(formatText(text)).length;
  const textByteCounts = [metric.name, metric.unit, dataset.fileName, deviceName].map(countBytes);
  return textByteCounts.reduce(
    (total, count) => total + count,
    MAX_NUMERIC_BYTES + Math.max(0, ...categories.map(countBytes)),
  );
}

/** Rainfall is totalled per device, and rows of no fixed device count as one device per file. */
const isRainWithoutDevice = ({ metric, dataset }) =>
  metric.quantityId === 'rainfall' && !dataset.device;

function canJoinPart(part, batch) {
  const { metric, deviceName, dataset } = batch;
  const isOtherGauge = ({ deviceId, lastMs }) =>
    deviceId !== dataset.deviceId && lastMs >= dataset.firstMs;
  return (
    (part.metrics.has(metric) || part.metrics.size < MAX_IMPORT_METRICS) &&
    (part.deviceNames.has(deviceName) || part.deviceNames.size < MAX_SENSOR_DEVICES) &&
    !(isRainWithoutDevice(batch) && part.rainDatasets.some(isOtherGauge))
  );
}

/**
 * Groups loaded batches into parts that can each be imported, and awaits `emitPart` with each
 * part's `[{ batch, startIndex, endIndex }]`. `formatText` gives a text as the file will hold it.
 */
export function createReadingPartitioner({ timeZone, formatText, emitPart }) {
  let part = createPart();

  async function flushPart() {
    const { ranges } = part;
    part = createPart();
    if (ranges.length > 0) await emitPart(ranges);
  }

  /** Adds the rows from `startIndex` that belong in the part, and returns the index after them. */
  function fillPart(batch, startIndex, rowByteCount) {
    const { times } = batch;
    const findLimitIndex = (share) => {
      const freeRowCount = Math.min(
        share * MAX_IMPORT_ROWS - part.rowCount,
        (share * MAX_TEXT_FILE_BYTES - part.byteCount) / rowByteCount,
      );
      return Math.min(times.length, startIndex + Math.max(0, Math.floor(freeRowCount)));
    };
    const limitIndex = findLimitIndex(1);
    let endIndex = findLimitIndex(SOFT_LIMIT);
    const lastDay = getDayNumber(
      endIndex > startIndex ? times[endIndex - 1] : part.lastMs,
      timeZone,
    );
    while (endIndex < limitIndex && getDayNumber(times[endIndex], timeZone) === lastDay) endIndex++;
    if (endIndex === startIndex) return endIndex;

    part.ranges.push({ batch, startIndex, endIndex });
    part.rowCount += endIndex - startIndex;
    part.byteCount += (endIndex - startIndex) * rowByteCount;
    part.metrics.add(batch.metric);
    part.deviceNames.add(batch.deviceName);
    part.lastMs = times[endIndex - 1];
    if (isRainWithoutDevice(batch)) part.rainDatasets.push(batch.dataset);
    return endIndex;
  }

  async function addBatch(batch) {
    if (batch.rowCount === 0) return;
    if (!canJoinPart(part, batch)) await flushPart();
    const rowByteCount = measureRow(batch, formatText);
    let index = 0;
    while ((index = fillPart(batch, index, rowByteCount)) < batch.rowCount) await flushPart();
  }

  return { addBatch, flushPart };
}
