import { BYTES_PER_MEGABYTE, DomainError, assertUploadSize } from '@barazda/core';
import { sum } from 'd3-array';
import { assertTableSize, assertUnpackedSize, packArchive } from '../../../files/index.js';
import { assertRowCount } from '../limits.js';
import { createPercentageMarker, parseMarkedNumber } from './workbookPercentages.js';

// Dates are stored as fractions of a day, so 12:30 is read as 12:29:59.999.
const TIME_PRECISION_MS = 10;
// A time without a date falls on the first day of the 1900 or 1904 date system.
const LAST_EPOCH_YEAR = 1904;
// The reader needs about six times the XML's size in memory, and the function has 1 GiB.
const MAX_WORKBOOK_BYTES = 100 * BYTES_PER_MEGABYTE;
// It also allocates the rows that are only formatted, of which a sheet can have 2 ** 20.
const MAX_LINE_COUNT = 2 ** 23;
const UNIT_SAMPLE_ROW_COUNT = 200;

const FILLED_CELL_PATTERN = /<(?:\w{1,9}:)?c\s[^<>]{0,999}?\br=["']([A-Z]{1,9})(\d+)["'][^<>/]*>/g;
const ROW_PATTERN = /<(?:\w{1,9}:)?row\s[^<>]{0,999}?\br=["']([^"']+)/g;

const isSheet = ({ path }) => path.startsWith('xl/worksheets/');

function measureSheet({ bytes }) {
  let rowCount = 0;
  let columnCount = 0;
  let lineCount = 0;
  const text = bytes.toString('latin1');
  for (const [, row] of text.matchAll(ROW_PATTERN))
    lineCount = Math.max(lineCount, Number(row) || 0);
  for (const [, letters, row] of text.matchAll(FILLED_CELL_PATTERN)) {
    const column = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
    rowCount = Math.max(rowCount, Number(row));
    columnCount = Math.max(columnCount, column);
  }
  return { rowCount, columnCount, lineCount };
}

/** The reader holds all sheets, each padded to its last filled cell, even if that is a stray one. */
function assertWorkbookSize(sheets) {
  const sizes = sheets.map(measureSheet);
  const rowCount = sum(sizes, (size) => size.rowCount);
  const cellCount = sum(sizes, (size) => size.rowCount * size.columnCount);
  assertTableSize(rowCount, Math.ceil(cellCount / rowCount) || 0);
  const lineCount = sum(sizes, (size) => Math.max(size.lineCount, size.rowCount));
  if (lineCount > MAX_LINE_COUNT) assertRowCount(lineCount);
}

function formatWallTime(date) {
  const roundedDate = new Date(Math.round(date.getTime() / TIME_PRECISION_MS) * TIME_PRECISION_MS);
  const [day, time] = roundedDate.toJSON()?.slice(0, -1).replace('.000', '').split('T') ?? [];
  if (roundedDate.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return !day || time === '00:00:00' ? day : `${day} ${time}`;
}

function convertCell(cell) {
  if (cell instanceof Date) return formatWallTime(cell);
  return typeof cell === 'boolean' ? String(cell) : (cell?.percentage ?? cell);
}

/** A column is in percent if most of its numbers have that format. */
function listColumnUnits(rows) {
  return Array.from(rows[0] ?? [], (_, index) => {
    const percentageCount = sum(rows, (cells) => cells[index]?.percentage !== undefined);
    return percentageCount > sum(rows, (cells) => typeof cells[index] === 'number') ? '%' : '';
  });
}

/** Returns one row source per sheet of a workbook `unit`. */
export async function readWorkbook({ path, byteCount, entries }) {
  assertUploadSize(byteCount);
  assertUnpackedSize(
    sum(entries, ({ size }) => size),
    MAX_WORKBOOK_BYTES,
  );
  assertWorkbookSize(entries.filter(isSheet));
  const markPercentages = createPercentageMarker(
    entries.find((entry) => entry.path === 'xl/styles.xml'),
  );
  const archive = packArchive(
    entries.map((entry) => (isSheet(entry) ? markPercentages(entry) : entry)),
  );
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(archive, { parseNumber: parseMarkedNumber }).catch((error) => {
    throw new DomainError('invalidWorkbook', `The XLSX workbook is unreadable: ${error.message}`);
  });
  return sheets.map(({ sheet, data = [] }) => ({
    name: path === null ? sheet : `${path}/${sheet}`,
    rowCount: data.length,
    columnUnits: listColumnUnits(data.slice(0, UNIT_SAMPLE_ROW_COUNT)),
    visitRows: (startIndex, endIndex, visitRow) =>
      data
        .slice(startIndex, endIndex)
        .forEach((cells, offset) => visitRow(cells.map(convertCell), startIndex + offset)),
  }));
}
