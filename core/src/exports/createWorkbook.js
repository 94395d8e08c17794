import writeExcelFile from 'write-excel-file/universal-single-thread';

import { getZoneOffsetMs } from '../time/index.js';

const DEFAULT_COLUMN_WIDTH = 14;

/** Excel localises these codes itself, so one file serves every language. */
export const CELL_FORMATS = {
  date: 'yyyy-mm-dd',
  dateTime: 'yyyy-mm-dd hh:mm',
  timestamp: 'yyyy-mm-dd hh:mm:ss',
};

/** A spreadsheet date has no zone, so it holds the clock reading in `timeZone`. */
export function createWallDate(timeMs, timeZone) {
  return Number.isFinite(timeMs) ? new Date(timeMs + getZoneOffsetMs(timeMs, timeZone)) : null;
}

function createCell(value, { format, isWrapped }) {
  if (value === undefined || value === null || Number.isNaN(value)) return null;
  // A text cell is never evaluated, and the format "@" keeps it text when it is edited.
  if (typeof value === 'string') return { value, type: String, format: '@', wrap: isWrapped };
  return format ? { value, format } : value;
}

/**
 * Resolves to the bytes of an XLSX file. A sheet is `{ name, rows, columns }`, and a column is
 * `{ header, getValue(row), width?, format?, isWrapped? }`. A missing value leaves its cell empty.
 */
export async function createWorkbook(sheets) {
  const workbook = writeExcelFile(
    sheets.map(({ name, rows, columns }) => ({
      sheet: name,
      orientation: 'landscape',
      stickyRowsCount: 1,
      columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
      data: [
        columns.map(({ header }) => ({
          value: header,
          type: String,
          fontWeight: 'bold',
          wrap: true,
        })),
        ...rows.map((row) => columns.map((column) => createCell(column.getValue(row), column))),
      ],
    })),
  );
  return new Uint8Array(await workbook.toArrayBuffer());
}
