import { DomainError, getDayKey } from '@barazda/core';
import { parseDate } from '../cells/dates.js';
import { splitDateTime } from '../cells/times.js';
import { findRoleIndex, findRoleIndexes } from './columnValues.js';
import { detectCoordinateSystem } from './coordinateSystems.js';
import { detectDateOrder } from './detectDateOrder.js';
import { detectDecimalMark } from './detectDecimalMark.js';
import { detectTimeZone } from './detectTimeZone.js';
import { proposeColumns } from './proposeColumns.js';

const DATE_IN_TEXT_PATTERN = /(?<!\d)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(?!\d)/;

function proposeDayKey(texts, timeZone) {
  const dayKeys = texts.map((text) => {
    const [, year, , month, day] = DATE_IN_TEXT_PATTERN.exec(text) ?? [];
    return `${year}-${month}-${day}`;
  });
  return dayKeys.find((key) => parseDate(key, null) > 0) ?? getDayKey(Date.now(), timeZone);
}

/** A logger's daily table is written at midnight and summarises the day that has just ended. */
export function hasOnlyMidnightTimestamps(table, columnMappings) {
  const cells = table.columns[findRoleIndex(columnMappings, 'timestamp')]?.sampleCells ?? [];
  return (
    findRoleIndexes(columnMappings, 'time', 'value').length === 0 &&
    new Set(cells).size > 1 &&
    cells.every((cell) => splitDateTime(String(cell)).timeOfDayMs === 0)
  );
}

function resolveColumns(table, chosenColumns, referencePosition) {
  if (!chosenColumns) return proposeColumns(table.columns, referencePosition);
  if (chosenColumns.length !== table.columns.length) {
    throw new DomainError(
      'invalidMapping',
      `mapping.columns has ${chosenColumns.length} items; the file has ${table.columns.length} columns.`,
    );
  }
  return chosenColumns.map(({ role, name = '', unit = '' }) => ({ role, name, unit }));
}

/**
 * Completes a mapping. Each setting comes from `requested`, else from the file where it settles
 * it, else from `saved`; what remains becomes an ambiguity and takes its first candidate.
 * An ambiguity is `{ reason, key, example, candidates: [{ value, result }] }`.
 */
export async function resolveMapping({
  table,
  tableNames,
  requested,
  saved,
  fileName,
  timeZone,
  referencePosition,
}) {
  const ambiguities = [];
  function askQuestion(reason, key, { candidates, example = null }) {
    ambiguities.push({ reason, key, example, candidates });
    return candidates[0]?.value;
  }
  function resolveSetting(reason, key, detection, isAlwaysAsked = false) {
    const values = detection.candidates.map(({ value }) => value);
    if (requested[key]) return requested[key];
    if (values.length < (isAlwaysAsked ? 1 : 2)) return values[0] ?? null;
    return values.includes(saved?.[key]) ? saved[key] : askQuestion(reason, key, detection);
  }

  if (tableNames.length > 1 && requested.tableName !== table.name) {
    askQuestion('severalTables', 'tableName', {
      candidates: tableNames.map((value) => ({ value })),
    });
  }
  const chosenColumns = requested.columns ?? saved?.columns;
  const columns = resolveColumns(table, chosenColumns, referencePosition);
  const valueIndexes = findRoleIndexes(columns, 'measurement', 'value');
  if (!chosenColumns && valueIndexes.some((index) => !table.columns[index].label)) {
    askQuestion('headerlessColumns', 'columns', { candidates: [] });
  }

  const mapping = {
    tableName: table.name,
    columns,
    timeZone: requested.timeZone ?? detectTimeZone(table, columns) ?? saved?.timeZone ?? timeZone,
    dateOrder: resolveSetting(
      'dateOrder',
      'dateOrder',
      detectDateOrder(table, findRoleIndex(columns, 'timestamp')),
    ),
    decimalMark: resolveSetting('decimalMark', 'decimalMark', detectDecimalMark(table, columns)),
    coordinateSystem: resolveSetting(
      'coordinateSystem',
      'coordinateSystem',
      await detectCoordinateSystem(table, columns, referencePosition),
      true,
    ),
    missingCodes: requested.missingCodes ?? saved?.missingCodes ?? [],
    fixedPosition:
      (requested.fixedPosition === undefined ? saved : requested)?.fixedPosition ?? null,
    fixedDayKey: null,
    isMidnightEndOfDay: requested.isMidnightEndOfDay ?? saved?.isMidnightEndOfDay ?? null,
  };
  if (findRoleIndexes(columns, 'timestamp', 'year').length === 0) {
    const candidates = [{ value: proposeDayKey([fileName, ...table.titleLines], timeZone) }];
    mapping.fixedDayKey =
      requested.fixedDayKey ?? askQuestion('missingDate', 'fixedDayKey', { candidates });
  }
  return { mapping, ambiguities };
}
