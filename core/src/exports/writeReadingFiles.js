import { group, range, sum } from 'd3-array';
import Papa from 'papaparse';

import { COORDINATE_SCALE } from '../readings/columns.js';
import { DAY_MS } from '../time/index.js';
import { createReadingPartitioner } from './createReadingPartitioner.js';
import { CELL_FORMATS, createWallDate, createWorkbook } from './createWorkbook.js';
import { forEachPrefetched } from './forEachPrefetched.js';
import { formatDecimal } from './formatDecimal.js';
import { createBatchLoader, listReadingBatches } from './readingBatches.js';

const HEADERS = ['timestamp', 'metric', 'value', 'unit', 'lat', 'lon', 'file', 'device'];
const BYTE_ORDER_MARK = '\uFEFF';
/** Hungarian Excel splits a line at semicolons, even inside quotes, so a cell can start there too. */
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=["\s]*[=+\-@].)/g;
const TWO_DIGITS = range(60).map((value) => String(value).padStart(2, '0'));
/** Several batches usually come from one chunk. */
const PREFETCH_BATCH_COUNT = 8;

/** A device's position comes from a tap on the map, with more digits than stored rows have. */
const roundCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;

function formatCsvText(text) {
  return Papa.unparse([[text.replace(FORMULA_START_PATTERN, "$1'")]]);
}

/** ISO 8601 in UTC. A Date is made once per day, since one per row would dominate the export. */
function createTimestampFormatter() {
  let dayStartMs = NaN;
  let dayText;
  return (timeMs) => {
    if (timeMs % 1000 !== 0) return new Date(timeMs).toISOString();
    if (!(timeMs >= dayStartMs && timeMs < dayStartMs + DAY_MS)) {
      dayStartMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
      dayText = new Date(dayStartMs).toISOString().slice(0, 10);
    }
    const seconds = (timeMs - dayStartMs) / 1000;
    const minutes = Math.floor(seconds / 60);
    return `${dayText}T${TWO_DIGITS[Math.floor(minutes / 60)]}:${TWO_DIGITS[minutes % 60]}:${TWO_DIGITS[seconds % 60]}Z`;
  };
}

function* createCsv(ranges) {
  const formatTimestamp = createTimestampFormatter();
  yield `${BYTE_ORDER_MARK}${HEADERS.join(',')}\r\n`;
  for (const { batch, startIndex, endIndex } of ranges) {
    const { metric, dataset, deviceName, times, values, latitudes, longitudes } = batch;
    const [name, unit, fileName, device] = [
      metric.name,
      metric.unit,
      dataset.fileName,
      deviceName,
    ].map(formatCsvText);
    const categories = batch.categories?.map(formatCsvText);
    const suffix = `,${fileName},${device}\r\n`;
    for (let index = startIndex; index < endIndex; index++) {
      const value = categories ? categories[values[index]] : formatDecimal(values[index]);
      const position = Number.isNaN(latitudes[index])
        ? ','
        : `${roundCoordinate(latitudes[index])},${roundCoordinate(longitudes[index])}`;
      yield `${formatTimestamp(times[index])},${name},${value},${unit},${position}${suffix}`;
    }
  }
}

function* listSheetRows(ranges, timeZone) {
  for (const { batch, startIndex, endIndex } of ranges) {
    const { metric, dataset, deviceName, times, values, categories, latitudes, longitudes } = batch;
    for (let index = startIndex; index < endIndex; index++) {
      yield [
        createWallDate(times[index], timeZone),
        metric.name,
        categories ? categories[values[index]] : values[index],
        metric.unit,
        roundCoordinate(latitudes[index]),
        roundCoordinate(longitudes[index]),
        dataset.fileName,
        deviceName,
      ];
    }
  }
}

const SHEET_COLUMNS = HEADERS.map((header, index) => ({
  header,
  width: 20,
  format: header === 'timestamp' ? CELL_FORMATS.timestamp : undefined,
  getValue: (row) => row[index],
}));

const CONTENT_FACTORIES = {
  csv: createCsv,
  xlsx: (ranges, timeZone) =>
    createWorkbook([
      { name: 'readings', rows: listSheetRows(ranges, timeZone), columns: SHEET_COLUMNS },
    ]),
};

/** Text values have files of their own, because an import would reject their rows. */
const getFilePrefix = ({ metric }) =>
  `${metric.source}-${metric.isCategorical ? 'labels' : 'readings'}`;

/**
 * Passes every reading of a field's `catalog` to `addFile(name, content)`, in the standard import
 * columns and in files within the import limits. It holds the rows of about one file at a time.
 *
 * @param {'csv' | 'xlsx'} options.format
 */
export async function writeReadingFiles({
  catalog,
  loadChunk,
  timeZone,
  format,
  addFile,
  onProgress,
}) {
  const batches = listReadingBatches(catalog);
  const loadBatch = createBatchLoader(loadChunk);
  const totalRowCount = sum(batches, ({ block }) => block.rowCount);
  let finishedRowCount = 0;
  for (const [prefix, fileBatches] of group(batches, getFilePrefix)) {
    let partCount = 0;
    const partitioner = createReadingPartitioner({
      timeZone,
      formatText: formatCsvText,
      emitPart: (ranges) =>
        addFile(`${prefix}-${++partCount}.${format}`, CONTENT_FACTORIES[format](ranges, timeZone)),
    });
    const addBatch = async (batch) => {
      await partitioner.addBatch(batch);
      finishedRowCount += batch.block.rowCount;
      onProgress?.(finishedRowCount / totalRowCount);
    };
    await forEachPrefetched(fileBatches, loadBatch, addBatch, PREFETCH_BATCH_COUNT);
    await partitioner.flushPart();
  }
}
