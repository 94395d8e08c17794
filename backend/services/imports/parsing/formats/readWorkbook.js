import { DomainError } from '@barazda/core';
import { packArchive } from '../../../files/index.js';
import { createRowSource } from './rowSource.js';

// Dates are stored as fractions of a day, so 12:30 is read as 12:29:59.999.
const TIME_PRECISION_MS = 10;
// A time without a date falls on the first day of the 1900 or 1904 date system.
const LAST_EPOCH_YEAR = 1904;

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
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(packArchive(entries)).catch((error) => {
    throw new DomainError('invalidWorkbook', `The XLSX workbook is unreadable: ${error.message}`);
  });
  return sheets.map(({ sheet, data = [] }) =>
    createRowSource({ name: sheet, records: data, getCells: (cells) => cells.map(convertCell) }),
  );
}
