import { DAY_MS } from '@barazda/core';
import { parseDate } from './dates.js';
import { SECOND_MS, splitDateTime } from './times.js';

const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const MIN_TIME_MS = Date.UTC(1980, 0);
export const MAX_TIME_MS = Date.UTC(2100, 0);

const keepPlausibleTime = (timeMs) =>
  timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS ? timeMs : NaN;

function parseCompactTimestamp(value) {
  const { dateText, timeOfDayMs } = splitDateTime(String(value));
  return parseDate(dateText, null) + (timeOfDayMs ?? 0);
}

function parseSpreadsheetSerial(value) {
  const secondCount = Math.round((value * DAY_MS) / SECOND_MS);
  return keepPlausibleTime(SPREADSHEET_EPOCH_MS + secondCount * SECOND_MS);
}

/** Ordered so that 2024050112 is a date and an hour rather than a Unix time in 2034. */
const NUMERIC_TIMESTAMP_FORMATS = [
  { name: 'compact', isUtc: false, parse: parseCompactTimestamp },
  {
    name: 'unixSeconds',
    isUtc: true,
    parse: (value) => keepPlausibleTime(Math.round(value * SECOND_MS)),
  },
  { name: 'unixMilliseconds', isUtc: true, parse: (value) => keepPlausibleTime(Math.round(value)) },
  { name: 'spreadsheetSerial', isUtc: false, parse: parseSpreadsheetSerial },
];

/** Returns the format in which most of a column's `values` are timestamps, or null. */
export function findNumericTimestampFormat(values) {
  const matchesMostValues = ({ parse }) =>
    values.filter((value) => !Number.isNaN(parse(value))).length > values.length * 0.7;
  return NUMERIC_TIMESTAMP_FORMATS.find(matchesMostValues) ?? null;
}
