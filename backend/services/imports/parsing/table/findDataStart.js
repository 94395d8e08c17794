import { getCellType, getDominantType, isValueType } from '../cells/cellTypes.js';
import { hasMeaning } from './columnNames.js';

/** Returns the type of each column, judged by the rows that are richest in numbers and dates. */
export function inferColumnTypes(typeRows) {
  const valueCounts = typeRows.map((types) => types.filter(isValueType).length);
  const minValueCount = Math.max(1, Math.min(2, Math.max(...valueCounts)));
  const dataRows = typeRows.filter((_, index) => valueCounts[index] >= minValueCount);
  const widths = dataRows.map((types) => types.length).sort((a, b) => a - b);
  return Array.from({ length: widths[widths.length >> 1] ?? 0 }, (_, index) =>
    getDominantType(dataRows.map((types) => types[index])),
  );
}

function compareRow(cells, columnTypes) {
  let matchCount = 0;
  let conflictCount = 0;
  let hasDate = false;
  columnTypes.forEach((columnType, index) => {
    if (!isValueType(columnType)) return;
    const type = getCellType(cells[index]);
    if (type === columnType) matchCount++;
    else if (type !== 'missing') conflictCount++;
    hasDate ||= type === 'date' && columnType === 'date';
  });
  return { matchCount, conflictCount, hasDate };
}

function isIntactDataRow(cells, columnTypes) {
  const { matchCount, conflictCount, hasDate } = compareRow(cells, columnTypes);
  if (columnTypes.includes('date')) return hasDate && matchCount > conflictCount;
  return conflictCount === 0 && matchCount > columnTypes.filter(isValueType).length / 2;
}

/** A bad first row has to be rejected and counted, not mistaken for a part of the header. */
function isDamagedDataRow(cells, nextRows, columnTypes) {
  const { matchCount, conflictCount, hasDate } = compareRow(cells, columnTypes);
  const repeatsText = (type, index) =>
    type === 'text' && cells[index] && nextRows.some((row) => row[index] === cells[index]);
  return hasDate || (matchCount > 0 && conflictCount > 0) || columnTypes.some(repeatsText);
}

function isNameRow(cells, columnTypes) {
  const types = Array.from(cells, getCellType);
  return (
    types.filter((type) => type !== 'missing').length >= Math.max(2, columnTypes.length * 0.6) &&
    !types.includes('date') &&
    !types.includes('time') &&
    cells.some(
      (cell, index) =>
        types[index] === 'text' &&
        (hasMeaning(cell, 'timestamp') || hasMeaning(cell, 'year') || hasMeaning(cell, 'latitude')),
    ) &&
    !isIntactDataRow(cells, columnTypes)
  );
}

/** Returns the index of the first data row among `headRows`. */
export function findDataStart(headRows, columnTypes) {
  const isIntact = (cells) => isIntactDataRow(cells, columnTypes);
  let nameRowIndex = headRows.findIndex((cells) => isNameRow(cells, columnTypes));
  const hasDataAboveNames = headRows
    .slice(0, nameRowIndex + 1)
    .some((cells) => cells.length > 1 && isIntact(cells));
  if (hasDataAboveNames && isIntact(headRows[0])) nameRowIndex = -1;

  const intactIndex = headRows.findIndex((cells, index) => index > nameRowIndex && isIntact(cells));
  // When no row looks like data, each is still read, so that it is rejected with its reason.
  if (intactIndex < 0) return Math.max(nameRowIndex, 0) + 1;

  const nextRows = headRows.slice(intactIndex, intactIndex + 20);
  let startIndex = intactIndex;
  for (let index = intactIndex - 1; index > nameRowIndex; index--) {
    const cells = headRows[index];
    const { matchCount, conflictCount } = compareRow(cells, columnTypes);
    if (isDamagedDataRow(cells, nextRows, columnTypes)) {
      startIndex = index;
    } else if (conflictCount > 0) {
      return conflictCount > columnTypes.filter(isValueType).length / 2 ? startIndex : intactIndex;
    } else if (matchCount > 0) {
      // Numbers without a date are probe depths if the names above them repeat.
      const names = (headRows[index - 1] ?? []).filter(Boolean);
      if (new Set(names).size < names.length) return startIndex;
      startIndex = index;
    }
  }
  // Without a header above them, the damaged rows were the header: "When, 10, 20, 30".
  return nameRowIndex < 0 ? intactIndex : startIndex;
}
