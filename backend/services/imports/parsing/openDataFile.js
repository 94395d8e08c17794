import { createHash } from 'node:crypto';
import { DomainError } from '@barazda/core';
import { listFileUnits } from '../../files/index.js';
import { joinLabTable } from '../soil/joinLabTable.js';
import { resolveMapping } from './mapping/resolveMapping.js';
import { selectTable } from './mapping/selectTable.js';
import { findMissingStandardColumn, findStandardRoles } from './mapping/standardFormat.js';
import { createMapResult, cutMapsToField } from './maps/mapResults.js';
import { PRESCRIPTION_TABLE_NAME, openPrescriptionFile } from './maps/openPrescriptionFile.js';
import { openRasterFile } from './maps/openRasterFile.js';
import { extractDatasets } from './rows/extractDatasets.js';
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

async function openTableFile(units, { requested, findSavedMapping, restrictTable, ...context }) {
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
    ...(await joinLabTable(table, mapping, context.sampleTargets)),
    mapping,
    questions,
    ambiguities,
    headerHash,
    missingColumn,
    isStandardFormat,
    isMappingSaved: Boolean(saved),
  };
}

/** A map is read if the mapping names it, or if the upload has no table. */
async function openFile(units, context) {
  const { tableName } = context.requested;
  const rasterUnits = units.filter(({ format }) => format === 'geotiff');
  const taskUnit = units.find(({ format }) => format === 'isoxml');
  const namedUnit = rasterUnits.find(({ path }) => path === tableName);
  if (namedUnit) return openRasterFile({ ...context, unit: namedUnit });
  if (taskUnit && tableName === PRESCRIPTION_TABLE_NAME)
    return openPrescriptionFile({ ...context, unit: taskUnit });
  return openTableFile(units, context).catch((error) => {
    if (error instanceof DomainError && rasterUnits.length > 0)
      return openRasterFile({ ...context, unit: rasterUnits[0] });
    if (error.reason === 'noTimeLogs') return openPrescriptionFile({ ...context, unit: taskUnit });
    throw error;
  });
}

/**
 * Reads a file as far as its table and its complete mapping. See `parseDataFile`. `restrictTable`
 * may replace the table with a part of it. `readDatasets(boundary)` resolves as `extractDatasets`
 * does, with only that part of a map that lies at the optional `boundary`.
 */
export async function openDataFile({ bytes, unit, mapping, ...context }) {
  const units = unit ? [unit] : listFileUnits({ bytes, fileName: context.fileName });
  const file = await openFile(units, { ...context, requested: mapping ?? {} });
  async function readDatasets(boundary) {
    const result = file.readMaps
      ? createMapResult(await file.readMaps(boundary))
      : await extractDatasets(file);
    if (boundary) return cutMapsToField(result, boundary);
    if (file.readMaps && result.rowsOk === 0)
      throw new DomainError('noReadings', 'Every pixel of the map is missing.');
    return result;
  }
  return { ...file, readDatasets };
}
