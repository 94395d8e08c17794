import { isStandardMissingValue } from '../cells/missingValues.js';
import { parseDegrees, parseNumber } from '../cells/numbers.js';

export const TIME_ROLES = [
  'timestamp',
  'year',
  'month',
  'day',
  'dayOfYear',
  'time',
  'minute',
  'utcOffset',
];

export function getSampleNumbers(column) {
  return column.sampleCells
    .map((cell) => parseNumber(cell, null))
    .filter((value) => !isStandardMissingValue(null, value));
}

/** Returns NaN for an empty column. Zeros are left out: receivers log them until they have a fix. */
export function getMedianCoordinate(column) {
  const values = column.sampleCells.map(parseDegrees).filter(Boolean);
  return values.sort((a, b) => a - b)[values.length >> 1] ?? NaN;
}

export function findRoleIndex(columnMappings, role) {
  return columnMappings.findIndex((column) => column.role === role);
}

export function findRoleIndexes(columnMappings, ...roles) {
  return [...columnMappings.keys()].filter((index) => roles.includes(columnMappings[index].role));
}
