import { DAY_MS, HOUR_MS } from '@barazda/core';
import { parseDate } from '../cells/dates.js';
import { parseNumber } from '../cells/numbers.js';
import { getTimeOfDayMs, SECOND_MS, splitDateTime } from '../cells/times.js';
import { findRoleIndex } from '../mapping/columnValues.js';
import { hasMeaning } from '../table/columnNames.js';

const DOTTED_TIME_PATTERN = /^\s*\d\d?\.\d\d(\.\d\d)?(?![\d.])/;

const getHundredths = (value) => Math.round((value % 1) * 1e4) / 100;

/** Decimal hours have fractions of 0.6 and more, or else are whole, half and quarter hours. */
function hasDottedMinutes(values) {
  const hundredths = values.map(getHundredths);
  return (
    hundredths.every((value) => Number.isInteger(value) && value < 60) &&
    hundredths.some((value) => value % 25 > 0)
  );
}

/** A numeric time of day is a fraction of a day, hours, H.MM, HHMM or HHMMSS, by its column. */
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
    if (unitMs === HOUR_MS && hasDottedMinutes(values)) {
      return (value) => getTimeOfDayMs(Math.floor(value), getHundredths(value), 0);
    }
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
      const text = String(cells[timeIndex] ?? '').replace(DOTTED_TIME_PATTERN, (time) =>
        time.replaceAll('.', ':'),
      );
      const { dateText, timeOfDayMs, offsetMs } = splitDateTime(text);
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
