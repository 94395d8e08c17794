import { DomainError } from '@barazda/core';

const MAX_TABLE_CELL_COUNT = 5_000_000;

/** The XLSX and .dbf readers allocate a whole table, so its size is checked before they run. */
export function assertTableSize(rowCount, columnCount) {
  if (rowCount * columnCount <= MAX_TABLE_CELL_COUNT) return;
  throw new DomainError(
    'tableTooLarge',
    `The table spans ${rowCount} rows and ${columnCount} columns; ` +
      `the limit is ${MAX_TABLE_CELL_COUNT} cells.`,
    { rowCount, columnCount, limit: MAX_TABLE_CELL_COUNT },
  );
}
