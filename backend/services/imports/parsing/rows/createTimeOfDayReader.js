import { DAY_MS, HOUR_MS } from '@barazda/core';
import { parseDate } from '../cells/dates.js';
import { parseNumber } from '../cells/numbers.js';
import { getTimeOfDayMs, SECOND_MS, splitDateTime } from '../cells/times.js';
import { findRoleIndex } from '../mapping/columnValues.js';
import { hasMeaning } from '../table/columnNames.js';

/** A numeric time of day is a fraction of a day, hours, HHMM or HHMMSS, by its column's range. */
function createNumericTimeParser(table, columnIndex) {
  const values = [];
  table.forEachRow(
    (cells) => {
      const value = parseNumber(cells[columnIndex], null);
      if (value >= 0) values.push(value);
    },
    [columnIndex],
  );
  const highValue = Float64Array.from(values).sort()[Math.floor(values.length * 0.9)];
  const isHourColumn = hasMeaning(table.columns[columnIndex].name, 'hour');
  if (highValue <= 24) {
    const unitMs = highValue < 1 && !isHourColumn ? DAY_MS : HOUR_MS;
    return (value) =>
      value >= 0 && value * unitMs <= DAY_MS
        ? Math.round((value * unitMs) / SECOND_MS) * SECOND_MS
        : NaN;
  }
  const scale = highValue <= 2400 ? 100 : 1;
  return (value) => {
    const digits = value * scale;
    return getTimeOfDayMs(Math.floor(digits / 1e4), Math.floor(digits / 100) % 100, digits % 100);
  };
}

/** Returns a function from a row's cells to `{ timeOfDayMs, offsetMs }`, or null without a time column. */
export function createTimeOfDayReader(table, columnMappings) {
  const [timeIndex, minuteIndex, secondIndex] = ['time', 'minute', 'second'].map((role) =>
    findRoleIndex(columnMappings, role),
  );
  if (timeIndex < 0) return null;
  if (table.columns[timeIndex].type !== 'number') {
    return (cells) => {
      const { dateText, timeOfDayMs, offsetMs } = splitDateTime(String(cells[timeIndex] ?? ''));
      // A spreadsheet's date-time at midnight has only its date.
      return { timeOfDayMs: timeOfDayMs ?? 0 * parseDate(dateText, null), offsetMs };
    };
  }
  const parseNumericTime = createNumericTimeParser(table, timeIndex);
  const readPart = (cells, index) => (index < 0 ? 0 : parseNumber(cells[index], null));
  return (cells) => ({
    timeOfDayMs:
      parseNumericTime(readPart(cells, timeIndex)) +
      getTimeOfDayMs(0, readPart(cells, minuteIndex), readPart(cells, secondIndex)),
    offsetMs: null,
  });
}
