import { DATE_ORDERS, DAY_MS } from '@barazda/core';
import { parseDate } from '../cells/dates.js';
import { findNumericTimestampFormat } from '../cells/numericTimestamps.js';
import { parseUtcOffset, splitDateTime } from '../cells/times.js';
import { hasMeaning } from '../table/columnNames.js';
import { getSampleNumbers } from './columnValues.js';

const isConstant = (column) => new Set(column.sampleCells).size === 1;

function describeTextTimestamps(column) {
  const parts = [...new Set(column.sampleCells)]
    .slice(0, 30)
    .map((cell) => splitDateTime(String(cell)));
  return {
    hasTime: parts.some(({ timeOfDayMs }) => timeOfDayMs),
    isAbsolute: parts.some(({ offsetMs }) => offsetMs !== null) || /utc|gmt/i.test(column.label),
  };
}

/** A counter from another epoch, such as GPS seconds, passes for Unix time but is years off. */
function contradictsWrittenDate(timeMs, columns) {
  const dateColumn = columns.find(
    ({ type, index }) => type === 'date' && columns[index + 1]?.type === 'time',
  );
  if (!dateColumn) return false;
  const { dateText } = splitDateTime(String(dateColumn.sampleCells[0]));
  return !DATE_ORDERS.some((order) => Math.abs(parseDate(dateText, order) - timeMs) < 2 * DAY_MS);
}

function describeNumericTimestamps(column, isNamed, columns) {
  if (!isNamed && (column.unit || hasMeaning(column.name, 'value'))) return null;
  if (!isNamed && hasMeaning(column.name, 'identifier')) return null;
  const values = getSampleNumbers(column);
  const format = findNumericTimestampFormat(values);
  // A yield of 45,000 kg/ha is a valid serial date, so only the name can tell.
  if (!format || (!isNamed && format.name === 'spreadsheetSerial')) return null;
  if (contradictsWrittenDate(format.parse(values[0]), columns)) return null;
  return {
    hasTime: values.some((value) => format.parse(value) % DAY_MS),
    isAbsolute: format.isUtc,
  };
}

/** "12.10.15" beside a date column is a time of day, although it could be a date. */
function isDottedTimeColumn({ name, index, sampleCells }, columns) {
  return (
    hasMeaning(name, 'clockTime') &&
    columns.some((other) => other.type === 'date' && Math.abs(other.index - index) === 1) &&
    sampleCells.every((cell) => /^\s*\d\d?\.\d\d\.\d\d\s*$/.test(cell))
  );
}

function findTimestampCandidate(columns) {
  const hasDateColumn = columns.some(({ type }) => type === 'date');
  const candidates = columns.flatMap((column) => {
    const isNamed = hasMeaning(column.name, 'timestamp');
    if (isDottedTimeColumn(column, columns)) return [];
    let traits = null;
    if (column.type === 'date') traits = describeTextTimestamps(column);
    else if (column.type === 'number' && (isNamed || !hasDateColumn)) {
      traits = describeNumericTimestamps(column, isNamed, columns);
    }
    if (!traits) return [];
    const score = 4 * !isConstant(column) + 3 * isNamed + 1.5 * traits.isAbsolute + traits.hasTime;
    return [{ column, score, isNamed, ...traits }];
  });
  return candidates.sort((a, b) => b.score - a.score)[0];
}

/** Rules out a duration, and "HR" as relative humidity. */
function hasClockContents(column) {
  if (column.type !== 'number') return column.sampleCells.some((cell) => /\d[:.]\d\d/.test(cell));
  const values = getSampleNumbers(column);
  const isClockDigits = (value) => Number.isInteger(value) && value % 100 < 60 && value <= 240000;
  return (
    !/^(s|sec|min)$/.test(column.unit) &&
    (values.every((value) => value <= 24) ||
      (values.every(isClockDigits) && Math.max(...values) >= 100))
  );
}

function findTimeOfDayColumns(columns, findNumberColumn, dateColumn) {
  const clockColumns = columns.filter(({ type }) => type === 'time');
  const isTimeName = ({ name }) => hasMeaning(name, 'clockTime') || hasMeaning(name, 'hour');
  const time =
    clockColumns.find(isTimeName) ??
    clockColumns.find(({ name, index }) => !name || Math.abs(index - dateColumn.index) === 1) ??
    columns.find(
      (column) => column !== dateColumn && isTimeName(column) && hasClockContents(column),
    );
  if (time?.type !== 'number') return { time };
  const minute = findNumberColumn('minute');
  return minute?.index === time.index + 1 || minute?.index === time.index - 1
    ? { time, minute, second: findNumberColumn('second') }
    : { time };
}

/** Without a date column, a leading day of the month takes the rest from the title or the user. */
function findDatePartColumns(findNumberColumn, hasDateColumn) {
  const [year, month, day, dayOfYear] = ['year', 'month', 'day', 'dayOfYear'].map(findNumberColumn);
  if (year && month && day) return { year, month, day };
  if (year && (dayOfYear || day)) return { year, dayOfYear: dayOfYear ?? day };
  const isDayOfMonth = (value) => Number.isInteger(value) && value >= 1 && value <= 31;
  const values = day?.index <= 1 ? getSampleNumbers(day) : [];
  return !hasDateColumn && values.filter(isDayOfMonth).length > 0.7 * values.length
    ? { month, day }
    : null;
}

/** Returns the columns that make up the timestamp, by role. */
export function proposeTimeColumns(columns) {
  const findNumberColumn = (meaning) =>
    columns.find(({ name, type }) => type === 'number' && hasMeaning(name, meaning));
  const utcOffset = columns.find(
    ({ name, sampleCells }) =>
      hasMeaning(name, 'utcOffset') && !Number.isNaN(parseUtcOffset(String(sampleCells[0]))),
  );
  const candidate = findTimestampCandidate(columns);
  const dateParts = findDatePartColumns(findNumberColumn, Boolean(candidate));

  if (candidate && (!dateParts || candidate.isNamed)) {
    const timestamp = candidate.column;
    if (candidate.hasTime) return { timestamp, utcOffset };
    return { timestamp, utcOffset, ...findTimeOfDayColumns(columns, findNumberColumn, timestamp) };
  }
  if (dateParts) {
    const lastPart = dateParts.day ?? dateParts.dayOfYear;
    return {
      ...dateParts,
      utcOffset,
      ...findTimeOfDayColumns(columns, findNumberColumn, lastPart),
    };
  }
  // Unreadable dates are rejected row by row, which shows the user an example.
  const timestamp = columns.find(
    ({ name, type }) =>
      /^timestamp$/i.test(name) || (type === 'text' && hasMeaning(name, 'timestamp')),
  );
  return { timestamp, time: columns.find(({ type }) => type === 'time') };
}
