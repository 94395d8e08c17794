import { DATE_ORDERS } from '@barazda/core';
import { parseDate } from './dates.js';
import { isStandardMissingValue } from './missingValues.js';
import { parseCensoredNumber, parseNumber } from './numbers.js';
import { splitDateTime } from './times.js';

/** @returns {'missing' | 'number' | 'date' | 'time' | 'text'} A date may have a time too. */
export function getCellType(cell) {
  const value = parseNumber(cell, null);
  if (!Number.isNaN(value)) return 'number';
  if (isStandardMissingValue(cell, value)) return 'missing';
  if (!/\d/.test(cell)) return 'text';
  if (!Number.isNaN(parseCensoredNumber(cell, null))) return 'number';
  const { dateText, timeOfDayMs, offsetMs } = splitDateTime(cell);
  if (Number.isNaN(timeOfDayMs) || Number.isNaN(offsetMs)) return 'text';
  if (dateText === '') return 'time';
  return DATE_ORDERS.some((order) => !Number.isNaN(parseDate(dateText, order))) ? 'date' : 'text';
}

export function isValueType(type) {
  return type !== 'missing' && type !== 'text';
}

export function countValueCells(cells) {
  return cells.filter((cell) => isValueType(getCellType(cell))).length;
}

/** Returns the commonest of `types` other than 'missing'. A tie goes against 'text'. */
export function getDominantType(types) {
  const counts = { missing: 0, date: 0, time: 0, number: 0, text: 0 };
  for (const type of types) if (type && type !== 'missing') counts[type]++;
  return Object.keys(counts).reduce((best, type) => (counts[type] > counts[best] ? type : best));
}
