import { createHash } from 'node:crypto';
import { readRowSources } from './formats/readRowSources.js';
import { resolveMapping } from './mapping/resolveMapping.js';
import { selectTable } from './mapping/selectTable.js';
import { findMissingStandardColumn, findStandardRoles } from './mapping/standardFormat.js';
import { assertUnsplitNumbers } from './table/assertUnsplitNumbers.js';
import { assertTableRowCount } from './table/createTable.js';

/** Identifies an export format. A column without a name is described by its contents. */
function computeHeaderHash({ columns }) {
  const signature = columns.map(({ label, unit, type }) =>
    label ? [label.toLowerCase(), unit] : type.replace('missing', 'number'),
  );
  return createHash('sha256').update(JSON.stringify(signature)).digest('hex');
}

/** Reads a file as far as its table and its complete mapping. See `parseDataFile`. */
export async function openDataFile({
  bytes,
  mapping: requestedMapping,
  findSavedMapping,
  ...context
}) {
  const requested = requestedMapping ?? {};
  const { table, tableNames } = selectTable(await readRowSources(bytes), requested.tableName);
  assertTableRowCount(table);
  assertUnsplitNumbers(table);
  const headerHash = computeHeaderHash(table);
  // The standard header identifies no device, so one file's settings must not reach the next.
  const saved = findStandardRoles(table.columns) ? null : await findSavedMapping?.(headerHash);
  const { mapping, questions, ambiguities } = await resolveMapping({
    ...context,
    table,
    tableNames,
    requested,
    saved,
  });
  const missingColumn =
    requested.columns || saved ? null : findMissingStandardColumn(table, mapping.columns);
  return {
    table,
    mapping,
    questions,
    ambiguities,
    headerHash,
    missingColumn,
    isMappingSaved: Boolean(saved),
  };
}
