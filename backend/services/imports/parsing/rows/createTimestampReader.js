import { convertWallTimeToUtc, DAY_MS } from '@barazda/core';
import { getCalendarDayMs, parseDate } from '../cells/dates.js';
import { parseNumber } from '../cells/numbers.js';
import { findNumericTimestampFormat, MAX_TIME_MS } from '../cells/numericTimestamps.js';
import { getTimeOfDayMs, parseUtcOffset, SECOND_MS, splitDateTime } from '../cells/times.js';
import { findRoleIndex, getSampleNumbers } from '../mapping/columnValues.js';
import { createTimeOfDayReader } from './createTimeOfDayReader.js';

const ISO_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d{3})?(Z|[+-]\d\d:\d\d)?$/;

const readTwoDigits = (text, index) =>
  text.charCodeAt(index) * 10 + text.charCodeAt(index + 1) - 11 * '0'.charCodeAt(0);

/** Consecutive rows mostly share their date and offset. */
function memoizeLast(compute) {
  let lastInput = null;
  let lastResult = NaN;
  return (input) => {
    if (input !== lastInput) [lastInput, lastResult] = [input, compute(input)];
    return lastResult;
  };
}

/** The reader fills `parts` in place, so that the row loop allocates no result. */
function createTimestampCellReader(column, dateOrder) {
  const numericFormat = findNumericTimestampFormat(getSampleNumbers(column));
  const getDayMs = memoizeLast((text) => parseDate(text, dateOrder));
  const getOffsetMs = memoizeLast((text) => (text ? parseUtcOffset(text) : null));
  const isNumeric = column.type === 'number' && numericFormat !== null;

  return (cells, parts) => {
    const cell = cells[column.index] ?? '';
    if (typeof cell === 'string' && ISO_PATTERN.test(cell)) {
      const hasFraction = cell[19] === '.';
      const second = readTwoDigits(cell, 17) + (hasFraction ? cell.slice(20, 23) / SECOND_MS : 0);
      parts.dayMs = getDayMs(cell.slice(0, 10));
      parts.timeOfDayMs = getTimeOfDayMs(readTwoDigits(cell, 11), readTwoDigits(cell, 14), second);
      parts.offsetMs = getOffsetMs(cell.slice(hasFraction ? 23 : 19));
      return;
    }
    const value = isNumeric ? parseNumber(cell, null) : NaN;
    if (Number.isNaN(value)) {
      const { dateText, timeOfDayMs, offsetMs } = splitDateTime(String(cell));
      parts.dayMs = getDayMs(dateText);
      parts.timeOfDayMs = timeOfDayMs ?? 0;
      parts.offsetMs = offsetMs;
    } else {
      const timeMs = numericFormat.parse(value);
      parts.dayMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
      parts.timeOfDayMs = timeMs - parts.dayMs;
      parts.offsetMs = numericFormat.isUtc ? 0 : null;
    }
  };
}

function createDayReader({ columns, fixedDayKey }) {
  const [year, month, day, dayOfYear] = ['year', 'month', 'day', 'dayOfYear'].map((role) => {
    const index = findRoleIndex(columns, role);
    return index < 0 ? null : (cells) => parseNumber(cells[index], null);
  });
  if (year && month && day)
    return (cells) => getCalendarDayMs(year(cells), month(cells), day(cells));
  if (year) {
    return (cells) => {
      const dayMs = getCalendarDayMs(year(cells), 1, 1) + Math.floor(dayOfYear(cells) - 1) * DAY_MS;
      return dayOfYear(cells) >= 1 && dayMs <= getCalendarDayMs(year(cells), 12, 31) ? dayMs : NaN;
    };
  }
  const fixedDayMs = parseDate(fixedDayKey, null);
  if (!day) return () => fixedDayMs;
  const [fixedYear, fixedMonth] = fixedDayKey.split('-').map(Number);
  return (cells) => getCalendarDayMs(fixedYear, month ? month(cells) : fixedMonth, day(cells));
}

/** Returns a function from a row's cells to epoch milliseconds, or to NaN. */
export function createTimestampReader(table, mapping) {
  const timestampColumn = table.columns[findRoleIndex(mapping.columns, 'timestamp')];
  if (timestampColumn?.isWallTimeMs) {
    const { index } = timestampColumn;
    return (cells) =>
      cells[index] < MAX_TIME_MS ? convertWallTimeToUtc(cells[index], mapping.timeZone) : NaN;
  }
  const readTimestampCell =
    timestampColumn && createTimestampCellReader(timestampColumn, mapping.dateOrder);
  const readDayMs = !timestampColumn && createDayReader(mapping);
  const readTimeOfDay = createTimeOfDayReader(table, mapping.columns);
  const offsetIndex = findRoleIndex(mapping.columns, 'utcOffset');
  const parts = { dayMs: NaN, timeOfDayMs: NaN, offsetMs: null };

  return function readTimestamp(cells) {
    if (readTimestampCell) readTimestampCell(cells, parts);
    else Object.assign(parts, { dayMs: readDayMs(cells), timeOfDayMs: 0, offsetMs: null });
    if (readTimeOfDay) {
      const { timeOfDayMs, offsetMs } = readTimeOfDay(cells);
      parts.timeOfDayMs = timeOfDayMs;
      parts.offsetMs = offsetMs ?? parts.offsetMs;
    }
    if (offsetIndex >= 0) parts.offsetMs ??= parseUtcOffset(String(cells[offsetIndex]));

    const isEndOfDay = mapping.isMidnightEndOfDay && parts.timeOfDayMs % DAY_MS === 0;
    const wallTimeMs = parts.dayMs + parts.timeOfDayMs - (isEndOfDay ? SECOND_MS : 0);
    if (Number.isNaN(wallTimeMs)) return NaN;
    return parts.offsetMs === null
      ? convertWallTimeToUtc(wallTimeMs, mapping.timeZone)
      : wallTimeMs - parts.offsetMs;
  };
}
