import { DomainError, MAX_IMPORT_ROWS } from '@barazda/core';
import { createTable } from '../table/createTable.js';
import { findRoleIndexes } from './columnValues.js';
import { proposeColumns } from './proposeColumns.js';

const MAX_TABLE_COUNT = 50;

const getImportableRowCount = ({ rowCount, parts }) =>
  !parts && rowCount > MAX_IMPORT_ROWS + 1 ? 0 : rowCount;

function hasReadings(table) {
  const columns = proposeColumns(table.columns);
  const hasRole = (...roles) => findRoleIndexes(columns, ...roles).length > 0;
  return hasRole('measurement', 'value') && hasRole('timestamp', 'year', 'latitude');
}

/**
 * Picks the sheet or archive member named `tableName`, or else the longest. `tableNames` lists
 * those with readings, so notes and metadata are not offered.
 */
export function selectTable(sources, tableName) {
  const tables = sources
    .toSorted((a, b) => getImportableRowCount(b) - getImportableRowCount(a))
    .slice(0, MAX_TABLE_COUNT)
    .map(createTable)
    .filter((table) => table.hasRows);
  if (tables.length === 0) throw new DomainError('noDataRows', 'The file has no data rows.');
  const dataTables = tables.length === 1 ? tables : tables.filter(hasReadings);
  return {
    table: dataTables.find(({ name }) => name === tableName) ?? dataTables[0] ?? tables[0],
    tableNames: dataTables.map(({ name }) => name),
  };
}
