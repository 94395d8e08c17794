import { BYTES_PER_MEGABYTE, DomainError } from '@barazda/core';
import { assertTableSize, assertUnpackedSize, packArchive } from '../../../files/index.js';

// Dates are stored as fractions of a day, so 12:30 is read as 12:29:59.999.
const TIME_PRECISION_MS = 10;
// A time without a date falls on the first day of the 1900 or 1904 date system.
const LAST_EPOCH_YEAR = 1904;
// The reader needs about six times the XML's size in memory, and the function has 1 GiB.
const MAX_WORKBOOK_BYTES = 100 * BYTES_PER_MEGABYTE;

const FILLED_CELL_PATTERN = /<(?:\w{1,9}:)?c\s[^<>]{0,99}?\br="([A-Z]{1,3})(\d+)"[^<>/]*>/g;

/** The reader pads each row to the last filled column, even if that is one stray cell. */
function assertSheetSize(bytes) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, row] of bytes.toString('latin1').matchAll(FILLED_CELL_PATTERN)) {
    const column = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
    rowCount = Math.max(rowCount, Number(row));
    columnCount = Math.max(columnCount, column);
  }
  assertTableSize(rowCount, columnCount);
}

function formatWallTime(date) {
  const roundedDate = new Date(Math.round(date.getTime() / TIME_PRECISION_MS) * TIME_PRECISION_MS);
  const [day, time] = roundedDate.toJSON()?.slice(0, -1).replace('.000', '').split('T') ?? [];
  if (roundedDate.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return !day || time === '00:00:00' ? day : `${day} ${time}`;
}

function convertCell(cell) {
  if (cell instanceof Date) return formatWallTime(cell);
  return typeof cell === 'boolean' ? String(cell) : cell;
}

export function isWorkbook(entries) {
  return entries.some(({ path }) => path === 'xl/workbook.xml');
}

/** Returns one row source per sheet. */
export async function readWorkbook(entries) {
  const byteCount = entries.reduce((total, { size }) => total + size, 0);
  assertUnpackedSize(byteCount, MAX_WORKBOOK_BYTES);
  for (const { path, bytes } of entries) {
    if (path.startsWith('xl/worksheets/')) assertSheetSize(bytes);
  }
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(packArchive(entries)).catch((error) => {
    throw new DomainError('invalidWorkbook', `The XLSX workbook is unreadable: ${error.message}`);
  });
  return sheets.map(({ sheet, data = [] }) => ({
    name: sheet,
    rowCount: data.length,
    readRows: (startIndex, endIndex) =>
      data.slice(startIndex, endIndex).map((cells) => cells.map(convertCell)),
  }));
}
