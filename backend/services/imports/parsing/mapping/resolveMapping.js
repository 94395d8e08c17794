import { TEXT_ENCODINGS, getDayKey, matchQuantities } from '@barazda/core';
import { findMonthDayKey, parseDate } from '../cells/dates.js';
import { splitDateTime } from '../cells/times.js';
import { findRoleIndex, findRoleIndexes } from './columnValues.js';
import { detectCoordinateSystem } from './coordinateSystems.js';
import { detectDateOrder } from './detectDateOrder.js';
import { detectDecimalMark } from './detectDecimalMark.js';
import { detectTimeZone } from './detectTimeZone.js';
import { resolveColumns } from './resolveColumns.js';
import { detectBushelWeight, listUnitQuestions } from './unitQuestions.js';

const DATE_IN_TEXT_PATTERN = /(?<!\d)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(?!\d)/;

const listCandidates = (values) => values.map((value) => ({ value }));

function proposeDayKey(texts, timeZone) {
  const dayKeys = texts.map((text) => {
    const [, year, , month, day] = DATE_IN_TEXT_PATTERN.exec(text) ?? [];
    return `${year}-${month}-${day}`;
  });
  return dayKeys.find((key) => parseDate(key, null) > 0) ?? getDayKey(Date.now(), timeZone);
}

/** A logger's daily table is written at midnight and summarises the day that has just ended. */
function findMidnightExample(table, columnMappings) {
  const cells = table.columns[findRoleIndex(columnMappings, 'timestamp')]?.sampleCells ?? [];
  const isDailyTable =
    !table.isMachineFormat &&
    findRoleIndexes(columnMappings, 'time', 'value').length === 0 &&
    new Set(cells).size > 1 &&
    cells.every((cell) => splitDateTime(String(cell)).timeOfDayMs === 0);
  return isDailyTable ? String(cells[0]).trim() : null;
}

/**
 * Completes a mapping. Each setting comes from `requested`, else from the file where it settles
 * it, else from `saved`, else from the first candidate. What the file cannot settle is listed in
 * `questions`, each `{ reason, key, example, candidates: [{ value, result }], isAnswered }`.
 */
export async function resolveMapping({
  table,
  tableNames,
  requested,
  saved,
  fileName,
  timeZone,
  referencePosition,
  keepsUnknownUnits,
}) {
  const questions = [];
  function askQuestion(reason, key, { candidates, example = null }, savedAnswer = saved?.[key]) {
    const answer = requested[key] ?? candidates.find(({ value }) => value === savedAnswer)?.value;
    questions.push({ reason, key, example, candidates, isAnswered: answer !== undefined });
    return answer ?? candidates[0]?.value;
  }
  function resolveSetting(key, detection, savedAnswer) {
    if (detection.candidates.length > 1 || detection.isUnsettled)
      return askQuestion(key, key, detection, savedAnswer);
    return requested[key] ?? detection.candidates[0]?.value ?? null;
  }

  if (tableNames.length > 1) {
    askQuestion('severalTables', 'tableName', { candidates: listCandidates(tableNames) }, null);
  }
  const columns = resolveColumns(table, { requested, saved, referencePosition });
  const valueIndexes = findRoleIndexes(columns, 'measurement', 'value');
  if (!saved && valueIndexes.some((index) => !table.columns[index].label)) {
    askQuestion('headerlessColumns', 'columns', { candidates: [] });
  }
  for (const question of keepsUnknownUnits ? [] : listUnitQuestions(table, columns)) {
    questions.push(question);
    if (question.isAnswered) continue;
    const column = {
      ...columns[question.columnIndex],
      unit: question.candidates[0].value,
      moistureBasis: null,
    };
    [columns[question.columnIndex]] = matchQuantities([column]);
  }
  const bushelWeight = detectBushelWeight(table, columns);
  if (keepsUnknownUnits && bushelWeight.candidates.length > 1) bushelWeight.candidates = [];

  const mapping = {
    tableName: table.name,
    columns,
    metrics: requested.metrics ?? saved?.metrics ?? [],
    encoding: TEXT_ENCODINGS.includes(table.encoding) ? table.encoding : null,
    // The next file of the same format may be of another crop.
    bushelWeightLb: resolveSetting('bushelWeightLb', bushelWeight, null),
    timeZone: requested.timeZone ?? detectTimeZone(table, columns) ?? saved?.timeZone ?? timeZone,
    dateOrder: resolveSetting(
      'dateOrder',
      detectDateOrder(table, findRoleIndex(columns, 'timestamp')),
    ),
    decimalMark: resolveSetting('decimalMark', detectDecimalMark(table, columns)),
    coordinateSystem: resolveSetting(
      'coordinateSystem',
      await detectCoordinateSystem(table, columns, referencePosition),
    ),
    missingCodes: requested.missingCodes ?? saved?.missingCodes ?? [],
    fixedPosition: requested.fixedPosition ?? null,
    fixedDayKey: null,
    isMidnightEndOfDay: null,
    ...(requested.sampleFields && { sampleFields: requested.sampleFields }),
  };
  const hasWholeDate = findRoleIndexes(columns, 'timestamp', 'year').length > 0;
  const titleDayKey =
    !hasWholeDate &&
    findRoleIndex(columns, 'day') >= 0 &&
    table.titleLines.map(findMonthDayKey).find(Boolean);
  if (titleDayKey) mapping.fixedDayKey = titleDayKey;
  else if (!hasWholeDate) {
    const candidates = listCandidates([proposeDayKey([fileName, ...table.titleLines], timeZone)]);
    mapping.fixedDayKey = askQuestion('missingDate', 'fixedDayKey', { candidates }, null);
  }
  const example = findMidnightExample(table, columns);
  if (example) {
    const detection = { candidates: listCandidates([false, true]), example };
    mapping.isMidnightEndOfDay = askQuestion('midnightTimestamps', 'isMidnightEndOfDay', detection);
  }

  // Midnight is an exact instant whichever day it is counted in, so that question blocks no import.
  const ambiguities = questions.filter(
    ({ reason, isAnswered }) => !isAnswered && reason !== 'midnightTimestamps',
  );
  return { mapping, questions, ambiguities };
}
