import { group } from 'd3-array';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { CELL_FORMATS, createWallDate, createWorkbook } from './createWorkbook.js';
import { partitionReadings } from './partitionReadings.js';

const HEADERS = ['timestamp', 'metric', 'value', 'unit', 'lat', 'lon'];
const BYTE_ORDER_MARK = '\uFEFF';
/** Hungarian Excel splits a line at semicolons, even inside quotes, so a cell can start there too. */
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=["\s]*[=+\-@].)/g;

function formatCsvText(text) {
  return Papa.unparse([[text.replace(FORMULA_START_PATTERN, "$1'")]]);
}

function createCsvRowFormat({ metric, unit, times, values, latitudes, longitudes }) {
  const [metricText, unitText] = [metric, unit].map(formatCsvText);
  const extraByteCount = strToU8(metricText + unitText).length - (metricText + unitText).length;
  return {
    formatRow(index) {
      const timestamp = new Date(times[index]).toISOString().replace('.000Z', 'Z');
      const position = Number.isNaN(latitudes[index])
        ? ','
        : `${latitudes[index]},${longitudes[index]}`;
      return `${timestamp},${metricText},${values[index]},${unitText},${position}\r\n`;
    },
    measureRow: (row) => row.length + extraByteCount,
  };
}

function createSheetRowFormat({ metric, unit, times, values, latitudes, longitudes }, timeZone) {
  return {
    formatRow: (index) => [
      createWallDate(times[index], timeZone),
      metric,
      values[index],
      unit,
      latitudes[index],
      longitudes[index],
    ],
    // A workbook is compressed, so the row limit comes first.
    measureRow: () => 0,
  };
}

const SHEET_COLUMNS = HEADERS.map((header, index) => ({
  header,
  width: 20,
  format: header === 'timestamp' ? CELL_FORMATS.timestamp : undefined,
  getValue: (row) => row[index],
}));

const FORMATS = {
  csv: {
    createRowFormat: createCsvRowFormat,
    createContent: (rows) => `${BYTE_ORDER_MARK}${HEADERS.join(',')}\r\n${rows.join('')}`,
  },
  xlsx: {
    createRowFormat: createSheetRowFormat,
    createContent: (rows) => createWorkbook([{ name: 'readings', rows, columns: SHEET_COLUMNS }]),
  },
};

/**
 * Unrounded readings in the standard import columns, as `{ source, partNumber, content }` files
 * that are each within the import limits.
 *
 * @param {'csv' | 'xlsx'} options.format
 */
export async function createReadingFiles(seriesList, { timeZone, format }) {
  const { createRowFormat, createContent } = FORMATS[format];
  const files = [];
  for (const [source, sourceSeries] of group(seriesList, (series) => series.source)) {
    const parts = partitionReadings(sourceSeries, timeZone, (series) =>
      createRowFormat(series, timeZone),
    );
    for (const [index, rows] of parts.entries()) {
      files.push({ source, partNumber: index + 1, content: await createContent(rows) });
    }
  }
  return files;
}
