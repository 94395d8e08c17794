import { normalizeUnit } from '@barazda/core';
import { findAmbiguousMark, findProvenDecimalMark, parseNumber } from '../cells/numbers.js';
import { findRoleIndexes } from './columnValues.js';

// No reading in these units reaches a thousand, so "100,000" has a decimal comma.
const BOUNDED_UNITS = ['%', '°C', '°F', '°', 'm³/m³'];

const findOnlyMark = (marks) => (marks.size === 1 ? [...marks][0] : null);

/** Returns the mark that a column's own sample proves, or null. It overrides the file's mark. */
export function findColumnDecimalMark({ sampleCells, isNumeric }, unit) {
  if (isNumeric) return null;
  const isBounded = BOUNDED_UNITS.includes(normalizeUnit(unit));
  const marks = sampleCells.map(
    (cell) => findProvenDecimalMark(cell) ?? (isBounded && findAmbiguousMark(cell)),
  );
  return findOnlyMark(new Set(marks.filter(Boolean)));
}

/** Returns the proven `marks` and an ambiguous `example` from all rows of each column. */
function scanColumns(table, columnIndexes) {
  const findings = columnIndexes.map((index) => ({ index, marks: new Set(), example: null }));
  if (findings.length === 0) return findings;
  table.forEachRow((cells) => {
    for (const finding of findings) {
      const cell = cells[finding.index];
      const mark = findProvenDecimalMark(cell);
      if (mark) finding.marks.add(mark);
      else if (!finding.example && findAmbiguousMark(cell)) finding.example = cell.trim();
    }
  }, columnIndexes);
  return findings;
}

/** Returns `{ candidates, example }`, like `detectDateOrder`. */
export function detectDecimalMark(table, columnMappings) {
  const valueIndexes = findRoleIndexes(columnMappings, 'measurement', 'value').filter(
    (index) => !table.columns[index].isNumeric,
  );
  const sampleMarks = valueIndexes.map((index) =>
    findColumnDecimalMark(table.columns[index], columnMappings[index].unit),
  );
  const findings = scanColumns(
    table,
    valueIndexes.filter((_, position) => !sampleMarks[position]),
  );
  const ambiguousFindings = findings.filter(({ example }) => example);
  if (ambiguousFindings.length === 0) return { candidates: [] };

  const [{ example }] = ambiguousFindings;
  const exampleMark = findAmbiguousMark(example);
  const provenMarks = new Set([
    ...sampleMarks.filter(Boolean),
    ...findings.flatMap(({ marks }) => [...marks]),
  ]);
  const provenMark = findOnlyMark(provenMarks);
  const likelyMark = provenMark ?? exampleMark;
  const isUsedByCoordinates = findRoleIndexes(columnMappings, 'latitude', 'longitude').some(
    (index) => table.columns[index].sampleCells.some((cell) => cell.includes?.(exampleMark)),
  );
  const isSettled =
    (likelyMark === '.' && [',', ' '].includes(table.delimiter)) ||
    (provenMarks.size === 0 && isUsedByCoordinates) ||
    ambiguousFindings.every(
      (finding) => finding.marks.has(provenMark) || finding.example.includes(provenMark),
    );
  const marks = isSettled ? [likelyMark] : [likelyMark, likelyMark === '.' ? ',' : '.'];
  return {
    candidates: marks.map((value) => ({ value, result: parseNumber(example, value) })),
    example,
  };
}
