import { getCellType, getDominantType, isValueType } from '../cells/cellTypes.js';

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

/** Returns the index of the first data row among `headRows`, or -1. */
export function findDataStart(headRows, columnTypes) {
  const intactIndex = headRows.findIndex((cells) => isIntactDataRow(cells, columnTypes));
  if (intactIndex <= 0) return intactIndex;
  const nextRows = headRows.slice(intactIndex, intactIndex + 20);
  const valueColumnCount = columnTypes.filter(isValueType).length;
  let startIndex = intactIndex;
  for (let index = intactIndex - 1; index >= 0; index--) {
    const cells = headRows[index];
    const { matchCount, conflictCount } = compareRow(cells, columnTypes);
    if (isDamagedDataRow(cells, nextRows, columnTypes)) {
      startIndex = index;
    } else if (conflictCount > 0) {
      // Without a header above them, the rows were the header: "Date, 10, 20, 30".
      return conflictCount > valueColumnCount / 2 ? startIndex : intactIndex;
    } else if (matchCount > 0) {
      // Numbers without a date are probe depths if the names above them repeat.
      const names = (headRows[index - 1] ?? []).filter(Boolean);
      if (new Set(names).size < names.length) return startIndex;
      startIndex = index;
    }
  }
  return intactIndex;
}
