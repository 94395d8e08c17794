import { convertWallTimeToUtc, DAY_MS, HOUR_MS } from '@barazda/core';
import { getCalendarDayMs, parseDate } from '../cells/dates.js';
import { parseNumber } from '../cells/numbers.js';
import { findNumericTimestampFormat, MAX_TIME_MS } from '../cells/numericTimestamps.js';
import { getTimeOfDayMs, parseUtcOffset, SECOND_MS, splitDateTime } from '../cells/times.js';
import { findRoleIndex, getSampleNumbers } from '../mapping/columnValues.js';
import { createTimeOfDayReader } from './createTimeOfDayReader.js';
import { memoizeLast } from './memoizeLast.js';

const ISO_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d{3})?(Z|[+-]\d\d:\d\d)?$/;
const ZONE_STEP_MS = HOUR_MS / 4;

const readTwoDigits = (text, index) =>
  text.charCodeAt(index) * 10 + text.charCodeAt(index + 1) - 11 * '0'.charCodeAt(0);

/** Zone transitions fall on quarter hours, so the offset is looked up once for each. */
function createWallTimeConverter(timeZone) {
  const getOffsetMs = memoizeLast(
    (step) => step * ZONE_STEP_MS - convertWallTimeToUtc(step * ZONE_STEP_MS, timeZone),
  );
  return (wallTimeMs) => wallTimeMs - getOffsetMs(Math.floor(wallTimeMs / ZONE_STEP_MS));
}

/** The reader fills `parts` in place, so that the row loop allocates no result. */
function createTimestampCellReader(column, dateOrder) {
  const numericFormat = findNumericTimestampFormat(getSampleNumbers(column));
  const getDayMs = memoizeLast((text) => parseDate(text, dateOrder));
  const getOffsetMs = memoizeLast((text) => (text ? parseUtcOffset(text) : null));
  const { index } = column;
  const isNumeric = column.type === 'number' && numericFormat !== null;

  return (cells, parts) => {
    const cell = cells[index] ?? '';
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
  const convertWallTime = createWallTimeConverter(mapping.timeZone);
  if (timestampColumn?.isWallTimeMs) {
    const { index } = timestampColumn;
    return (cells) => (cells[index] < MAX_TIME_MS ? convertWallTime(cells[index]) : NaN);
  }
  const readTimestampCell =
    timestampColumn && createTimestampCellReader(timestampColumn, mapping.dateOrder);
  const readDayMs = !timestampColumn && createDayReader(mapping);
  const readTimeOfDay = createTimeOfDayReader(table, mapping.columns);
  const offsetIndex = findRoleIndex(mapping.columns, 'utcOffset');
  const { isMidnightEndOfDay } = mapping;
  const parts = { dayMs: NaN, timeOfDayMs: NaN, offsetMs: null };

  function readTimestamp(cells) {
    if (readTimestampCell) readTimestampCell(cells, parts);
    else Object.assign(parts, { dayMs: readDayMs(cells), timeOfDayMs: 0, offsetMs: null });
    if (readTimeOfDay) {
      const { timeOfDayMs, offsetMs } = readTimeOfDay(cells);
      parts.timeOfDayMs = timeOfDayMs;
      parts.offsetMs = offsetMs ?? parts.offsetMs;
    }
    if (offsetIndex >= 0) parts.offsetMs ??= parseUtcOffset(String(cells[offsetIndex]));

    const isEndOfDay = isMidnightEndOfDay && parts.timeOfDayMs % DAY_MS === 0;
    const wallTimeMs = parts.dayMs + parts.timeOfDayMs - (isEndOfDay ? SECOND_MS : 0);
    if (Number.isNaN(wallTimeMs)) return NaN;
    return parts.offsetMs === null ? convertWallTime(wallTimeMs) : wallTimeMs - parts.offsetMs;
  }
  if (!timestampColumn || readTimeOfDay || offsetIndex >= 0) return readTimestamp;

  // The rows of a machine's sections, and of a long file's metrics, repeat one timestamp.
  const { index } = timestampColumn;
  let lastCell = NaN;
  let lastTimeMs = NaN;
  return (cells) => {
    if (cells[index] !== lastCell) {
      lastCell = cells[index];
      lastTimeMs = readTimestamp(cells);
    }
    return lastTimeMs;
  };
}
