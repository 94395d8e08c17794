import { createHash } from 'node:crypto';
import { listFileUnits } from '../../files/index.js';
import { resolveMapping } from './mapping/resolveMapping.js';
import { selectTable } from './mapping/selectTable.js';
import { findMissingStandardColumn, findStandardRoles } from './mapping/standardFormat.js';
import { assertUnsplitNumbers } from './table/assertUnsplitNumbers.js';
import { limitTableRows } from './table/createTable.js';

/** So many columns of mixed types identify a format even without their names. */
const MIN_DISTINCTIVE_COLUMN_COUNT = 12;

/** Identifies an export format. A column without a name is described by its contents. */
function computeHeaderHash({ columns }) {
  const signature = columns.map(({ label, unit, type }) =>
    label ? [label.toLowerCase(), unit] : type.replace('missing', 'number'),
  );
  return createHash('sha256').update(JSON.stringify(signature)).digest('hex');
}

function hasDistinctiveHeader({ columns, namedColumnCount }) {
  return (
    namedColumnCount > 0 ||
    (columns.length >= MIN_DISTINCTIVE_COLUMN_COUNT && columns.some(({ type }) => type === 'text'))
  );
}

/**
 * Reads a file as far as its table and its complete mapping. See `parseDataFile`. `restrictTable`
 * may replace the table with a part of it.
 */
export async function openDataFile({
  bytes,
  unit: chosenUnit,
  mapping: requestedMapping,
  findSavedMapping,
  restrictTable,
  ...context
}) {
  const requested = requestedMapping ?? {};
  const units = chosenUnit ? [chosenUnit] : listFileUnits({ bytes, fileName: context.fileName });
  const { unit, table: wholeTable, tableNames } = await selectTable(units, requested);
  const limitedTable = limitTableRows(wholeTable);
  const table = restrictTable ? await restrictTable(limitedTable) : limitedTable;
  assertUnsplitNumbers(table);
  const headerHash = computeHeaderHash(table);
  const isStandardFormat = findStandardRoles(table.columns) !== null;
  const isDistinctive = !isStandardFormat && hasDistinctiveHeader(table);
  const saved = await findSavedMapping?.({ headerHash, isDistinctive });
  const { mapping, questions, ambiguities } = await resolveMapping({
    ...context,
    table,
    tableNames: restrictTable ? [] : tableNames,
    requested,
    saved,
  });
  const missingColumn =
    requested.columns || saved ? null : findMissingStandardColumn(table, mapping.columns);
  return {
    unit,
    table,
    mapping,
    questions,
    ambiguities,
    headerHash,
    missingColumn,
    isStandardFormat,
    isMappingSaved: Boolean(saved),
  };
}
