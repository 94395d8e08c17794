import { getCellType } from '../cells/cellTypes.js';
import { getCellText, isEmptyCell, truncateText } from '../cells/text.js';
import { findRoleIndex, findRoleIndexes } from '../mapping/columnValues.js';
import { createPositionReader } from './createPositionReader.js';
import { createTimestampReader } from './createTimestampReader.js';
import { createValueReader } from './createValueReader.js';

const MAX_EXAMPLE_LENGTH = 40;
const TIME_ROLES = [
  'timestamp',
  'year',
  'month',
  'day',
  'dayOfYear',
  'time',
  'minute',
  'utcOffset',
];

export function formatExample(cell) {
  return truncateText(getCellText(cell), MAX_EXAMPLE_LENGTH);
}

/** Returns a rejection as it is stored and shown: `{ line, reason, value? }`. */
export function formatRejection({ line, reason, value }) {
  const example = formatExample(value);
  return example ? { line, reason, value: example } : { line, reason };
}

/** A delimiter inside an unquoted cell pushes the last column's cell beyond the header. */
function createShiftTest(table, columnMappings) {
  const isLong = findRoleIndex(columnMappings, 'value') >= 0;
  const columnCount = (isLong && table.namedColumnCount) || table.columns.length;
  const lastColumn = table.columns[columnCount - 1];
  return function isShiftedRow(cells) {
    if (cells.length <= columnCount || table.namedColumnCount === 0) return false;
    const lastCell = cells.findLast((cell, index) => index >= columnCount && !isEmptyCell(cell));
    if (lastCell === undefined || table.delimiter === null) return false;
    const expectsText =
      columnMappings[columnCount - 1].role === 'unit' || lastColumn.type === 'text';
    return getCellType(expectsText ? cells[columnCount - 1] : lastCell) === 'number';
  };
}

/**
 * Returns `readRow(cells, line)`, which adds the row's readings to `collector` and returns null,
 * or adds none and returns a rejection `{ reason, value? }`.
 */
export async function createRowReader(table, mapping, collector) {
  const counts = { missingValueCount: 0, invalidValueCount: 0, firstInvalidValue: null };
  const readTimestamp = createTimestampReader(table, mapping);
  const readPosition = await createPositionReader(mapping);
  const readValues = createValueReader(table, mapping, collector, counts);
  const isShiftedRow = createShiftTest(table, mapping.columns);
  const timeIndexes = findRoleIndexes(mapping.columns, ...TIME_ROLES);
  const { unclosedQuoteLines } = table;
  const row = { line: 0, timeMs: NaN, longitude: NaN, latitude: NaN };

  function readRow(cells, line) {
    if (unclosedQuoteLines.size > 0 && unclosedQuoteLines.has(line))
      return { reason: 'unclosedQuote' };
    if (isShiftedRow(cells)) return { reason: 'extraCells' };
    row.line = line;
    row.timeMs = readTimestamp(cells);
    if (Number.isNaN(row.timeMs)) {
      return {
        reason: 'invalidTimestamp',
        value: timeIndexes.map((index) => cells[index]).join(' '),
      };
    }
    return readPosition(cells, row) ?? readValues(cells, row);
  }

  return { readRow, row, counts };
}
