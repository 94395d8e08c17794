import { matchQuantities } from '@barazda/core';
import { hasMeaning } from '../table/columnNames.js';

/** Returns `[role, column]` pairs for the `columns` that hold known labels or name the device. */
export function proposeLabelColumns(columns, measurementColumns, hasPosition) {
  const matches = matchQuantities([
    ...columns.map(({ name }) => ({ name, unit: '', categories: [] })),
    ...measurementColumns,
  ]);
  // Totals need a work state that is written in words, such as On and Off.
  const isWorkState = ({ name }) =>
    hasPosition && matchQuantities([{ name, unit: '' }])[0].quantityId === 'workState';
  const labelColumns = columns.filter(
    (column, index) =>
      measurementColumns.length > 0 && (matches[index].quantityId || isWorkState(column)),
  );
  // Beside coordinates, a name that no row repeats is that of a sample.
  const device = columns.find(
    (column) =>
      !labelColumns.includes(column) &&
      hasMeaning(column.name, 'device') &&
      new Set(column.sampleCells).size < column.sampleCells.length + Number(!hasPosition),
  );
  return [...labelColumns.map((column) => ['category', column]), ['device', device]];
}

/**
 * The text column that names a logger's probes, whatever its header: `keyColumns` (time and metric)
 * repeat, but never for one of its names, and each name keeps its `positionColumns`.
 */
export function findProbeColumn(columns, keyColumns, positionColumns) {
  const rowIndexes = [...(keyColumns[0]?.sampleCells.keys() ?? [])];
  const countDistinct = (...group) =>
    new Set(rowIndexes.map((index) => group.map(({ sampleCells }) => sampleCells[index]).join()))
      .size;
  const keyCount = countDistinct(...keyColumns);
  // A few repeated times are only a clock change.
  if (keyCount < 2 || keyCount > 0.75 * rowIndexes.length) return undefined;
  return columns.find(
    (column) =>
      column.type === 'text' &&
      !hasMeaning(column.name, 'note') &&
      column.sampleCells.length === rowIndexes.length &&
      2 * countDistinct(column) <= rowIndexes.length &&
      countDistinct(column, ...keyColumns) === rowIndexes.length &&
      countDistinct(column, ...positionColumns) === countDistinct(column),
  );
}
