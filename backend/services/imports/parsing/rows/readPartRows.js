import { getCellType } from '../cells/cellTypes.js';
import { getCellText, isEmptyCell, truncateText } from '../cells/text.js';
import { TIME_ROLES, findRoleIndex, findRoleIndexes } from '../mapping/columnValues.js';
import { getLabel } from './createLabelReader.js';
import { createPositionReader } from './createPositionReader.js';
import { createTimestampReader } from './createTimestampReader.js';
import { createValueReader } from './createValueReader.js';

const MAX_EXAMPLE_LENGTH = 40;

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

export const createCellCounts = () => ({
  missingValueCount: 0,
  invalidValueCount: 0,
  censoredValueCount: 0,
  firstInvalidValue: null,
});

/** A task has only some of its table's columns, and is in UTC if it logs GPS time. */
export function getPartMapping({ columnIndexes, timeZone }, mapping) {
  const isAbsent = ({ role }, index) =>
    ['measurement', 'category'].includes(role) && columnIndexes?.includes(index) === false;
  const columns = mapping.columns.map((column, index) =>
    isAbsent(column, index) ? { role: 'ignore' } : column,
  );
  return { ...mapping, columns, timeZone: timeZone ?? mapping.timeZone };
}

/**
 * Calls `visitRow(row, rejection)` for each row of `part`, until that returns false. `row` is one
 * reused `{ line, timeMs, longitude, latitude, deviceName, columns, values }`, and `rejection` is
 * null or `{ reason, value? }`.
 */
export async function readPartRows({ table, part, counts, ...options }, visitRow) {
  const mapping = getPartMapping(part, options.mapping);
  const row = {
    line: 0,
    timeMs: NaN,
    longitude: NaN,
    latitude: NaN,
    deviceName: null,
    columns: null,
    values: null,
  };
  const readTimestamp = createTimestampReader(table, mapping);
  const readPosition = await createPositionReader(mapping);
  const readValues = createValueReader(table, mapping, row, counts);
  const isShiftedRow = createShiftTest(table, mapping.columns);
  const timeIndexes = findRoleIndexes(mapping.columns, ...TIME_ROLES);
  const deviceIndex = findRoleIndex(mapping.columns, 'device');
  const { rejectionsByLine } = table;

  function readRow(cells, line) {
    row.line = line;
    if (rejectionsByLine.size > 0 && rejectionsByLine.has(line))
      return { reason: rejectionsByLine.get(line) };
    if (isShiftedRow(cells)) return { reason: 'extraCells' };
    row.timeMs = readTimestamp(cells);
    if (Number.isNaN(row.timeMs)) {
      return {
        reason: 'invalidTimestamp',
        value: timeIndexes.map((index) => cells[index]).join(' '),
      };
    }
    if (deviceIndex >= 0) row.deviceName = getLabel(cells[deviceIndex]);
    if (!part.getPosition) return readPosition(cells, row) ?? readValues(cells);
    [row.longitude, row.latitude] = part.getPosition(line);
    return readValues(cells);
  }

  const usedIndexes = [...mapping.columns.keys()].filter(
    (index) => mapping.columns[index].role !== 'ignore',
  );
  part.forEachRow((cells, line) => visitRow(row, readRow(cells, line)), usedIndexes);
}
