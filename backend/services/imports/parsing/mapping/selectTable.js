import { DomainError, MAX_IMPORT_ROWS } from '@barazda/core';
import { sort } from 'd3-array';
import { readRowSources } from '../formats/readRowSources.js';
import { createTable } from '../table/createTable.js';
import { findRoleIndexes } from './columnValues.js';
import { proposeColumns } from './proposeColumns.js';

const MAX_TABLE_COUNT = 50;
/** An export often holds the same rows in several formats, or a report beside its logs. */
const FORMAT_TIERS = [
  ['isoxml'],
  ['shapefile'],
  ['text', 'workbook'],
  ['geojson'],
  ['unreadable', 'kml', 'geopackage'],
];

const getImportableRowCount = ({ rowCount, parts }) =>
  !parts && rowCount > MAX_IMPORT_ROWS + 1 ? 0 : rowCount;

const takeLargest = (items, getSize) =>
  sort(items, (item) => -getSize(item)).slice(0, MAX_TABLE_COUNT);

function hasReadings(table) {
  const columns = proposeColumns(table.columns);
  const hasRole = (...roles) => findRoleIndexes(columns, ...roles).length > 0;
  return hasRole('measurement', 'value') && hasRole('timestamp', 'year', 'latitude');
}

/** Reads one unit at a time, and adds the DomainError of one that fails to `errors`. */
async function* readTables(units, encoding, errors) {
  for (const unit of units) {
    try {
      for (const source of takeLargest(
        await readRowSources(unit, encoding),
        getImportableRowCount,
      )) {
        const table = createTable(source);
        // A display's version and settings files are lines of numbers too.
        const isSettingsFile =
          unit.path !== null &&
          /\.(txt|dat)$/i.test(unit.path) &&
          table.namedColumnCount === 0 &&
          !hasReadings(table);
        if (table.hasRows && !isSettingsFile)
          yield { unit, table, rowCount: getImportableRowCount(source) };
      }
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      errors.set(unit, error);
    }
  }
}

/** Keeps only the best table in memory. One with readings ranks above any without. */
async function findBestTable(tables, tableName) {
  const dataTables = [];
  let best = { rank: -Infinity };
  for await (const { unit, table, rowCount } of tables) {
    const isData = hasReadings(table);
    if (isData) dataTables.push({ name: table.name, rowCount });
    const sizeRank = isData ? rowCount : -1 / (rowCount + 1);
    const rank = table.name === tableName ? Infinity : sizeRank;
    if (rank > best.rank) best = { rank, unit, table };
  }
  const tableNames = takeLargest(dataTables, ({ rowCount }) => rowCount).map(({ name }) => name);
  return { unit: best.unit, table: best.table, tableNames };
}

/**
 * Picks the sheet or archive member of `units` that is named `tableName`, or else the longest.
 * `tableNames` lists those with readings, so notes and metadata are not offered.
 */
export async function selectTable(units, { tableName, encoding }) {
  if (units.length === 0) {
    throw new DomainError(
      'noDataInArchive',
      'The ZIP has no table, shapefile or ISOXML task data.',
    );
  }
  const namedUnit = units.find(({ path }) => path && `${tableName}/`.startsWith(`${path}/`));
  const errors = new Map();
  for (const formats of FORMAT_TIERS) {
    if (namedUnit && !formats.includes(namedUnit.format)) continue;
    const tierUnits = takeLargest(
      units.filter(({ format }) => formats.includes(format)),
      (unit) => (unit === namedUnit ? Infinity : unit.byteCount),
    );
    const result = await findBestTable(readTables(tierUnits, encoding, errors), tableName);
    if (errors.has(namedUnit)) throw errors.get(namedUnit);
    if (result.table) return result;
  }
  // A display's own format explains an archive better than the settings files beside it do.
  const [error] = sort(errors.values(), ({ reason }) => reason !== 'proprietaryFormat');
  throw error ?? new DomainError('noDataRows', 'The file has no data rows.');
}
