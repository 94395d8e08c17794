import { normalizeUnit } from '@barazda/core';
import { findAmbiguousMark, findProvenDecimalMark, parseNumber } from '../cells/numbers.js';
import { findRoleIndexes } from './columnValues.js';

// No reading in these units reaches a thousand, so "100,000" has a decimal comma.
const BOUNDED_UNITS = ['%', '°C', '°F', '°', 'm³/m³'];

/** Returns `{ candidates, example }`, like `detectDateOrder`. */
export function detectDecimalMark(table, columnMappings) {
  const valueIndexes = findRoleIndexes(columnMappings, 'measurement', 'value');
  const isBounded = columnMappings.map(({ unit }) => BOUNDED_UNITS.includes(normalizeUnit(unit)));
  const provenMarks = new Set();
  let example = null;

  function inspectCell(cell, columnIndex) {
    const ambiguousMark = findAmbiguousMark(cell);
    const mark =
      isBounded[columnIndex] && ambiguousMark ? ambiguousMark : findProvenDecimalMark(cell);
    if (mark) provenMarks.add(mark);
    else if (ambiguousMark) example ??= cell.trim();
  }

  for (const index of valueIndexes) {
    for (const cell of table.columns[index].sampleCells) inspectCell(cell, index);
  }
  if (provenMarks.size !== 1) {
    table.forEachRow((cells) => {
      for (const index of valueIndexes) inspectCell(cells[index], index);
    });
  }
  if (provenMarks.size === 1) return { candidates: [{ value: [...provenMarks][0] }] };
  if (!example) return { candidates: [] };

  const mark = findAmbiguousMark(example);
  const isUsedByCoordinates = findRoleIndexes(columnMappings, 'latitude', 'longitude').some(
    (index) => table.columns[index].sampleCells.some((cell) => cell.includes?.(mark)),
  );
  const isStandardCsv = mark === '.' && [',', ' '].includes(table.delimiter);
  if (isStandardCsv || (provenMarks.size === 0 && isUsedByCoordinates)) {
    return { candidates: [{ value: mark }] };
  }
  const marks = [mark, mark === '.' ? ',' : '.'];
  return {
    candidates: marks.map((value) => ({ value, result: parseNumber(example, value) })),
    example,
  };
}
