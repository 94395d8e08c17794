import { posix } from 'node:path';
import { DomainError, MAX_IMPORT_READINGS, MAX_MACHINE_ROWS, addNewParcels } from '@barazda/core';
import { sort, sum } from 'd3-array';
import { parseBoundaryFile } from '../../boundaries/parseBoundaryFile.js';
import { findTimeZone } from '../../fields/findTimeZone.js';
import { getUnitName, listFileUnits } from '../../files/index.js';
import { createMapResult } from '../parsing/maps/mapResults.js';
import { PRESCRIPTION_TABLE_NAME } from '../parsing/maps/openPrescriptionFile.js';
import { openDataFile } from '../parsing/openDataFile.js';
import { createPositionReader } from '../parsing/rows/createPositionReader.js';
import { countStoredValues } from '../parsing/rows/extractDatasets.js';
import { describeMapping } from '../preview/describeMapping.js';
import { readPreviewRows } from '../preview/readPreviewRows.js';

const MAX_FILE_COUNT = 2000;
const MAX_OUTLINED_RASTER_M = 15_000;
/** No file or mapping spells UTC this way, so it shows that neither gave a zone. */
const UNSTATED_ZONE = 'Etc/UCT';
const NO_DATA_REASONS = ['noTimeLogs', 'noPointLayer'];
/** Polygons of a prescription or of coverage are no field boundaries. */
const ZONE_PATH_PATTERN = /(?<![a-z])(rx|prescriptions?|coverage|zones?)(?![a-z])/i;

/** The zone of the first row that has a position. A new user has no field that would give one. */
async function findLocalZone({ table, mapping }) {
  const roles = mapping.columns.map(({ role }) => role);
  if (!roles.includes('latitude') || !roles.includes('longitude')) return null;
  const readPosition = await createPositionReader(mapping);
  const row = { longitude: NaN, latitude: NaN };
  let isFound = false;
  table.forEachRow(
    (cells) => !(isFound = !readPosition(cells, row) && !Number.isNaN(row.latitude)),
  );
  return isFound ? findTimeZone([row.longitude, row.latitude]) : null;
}

/** The limits hold for the upload as a whole, because all of its datasets are in memory together. */
function addUsage(usage, { table: { parts }, mapping }) {
  const rowCount = usage.rowCount + sum(parts, (part) => part.rowCount);
  const valueCount = usage.valueCount + sum(parts, (part) => countStoredValues(part, mapping));
  if (usage.rowCount > 0 && (rowCount > MAX_MACHINE_ROWS || valueCount > MAX_IMPORT_READINGS)) {
    throw new DomainError(
      'batchTooLarge',
      `With this file the upload has ${rowCount} rows and ${valueCount} values; ` +
        `the limits are ${MAX_MACHINE_ROWS} and ${MAX_IMPORT_READINGS}.`,
    );
  }
  return { rowCount, valueCount };
}

async function readParcels({ unit, name, path }) {
  const { fields } = await parseBoundaryFile({ unit, fileName: name });
  const hasZones = unit.format !== 'isoxml' && ZONE_PATH_PATTERN.test(path);
  return hasZones ? [] : fields.filter(({ error }) => !error);
}

export function requireDomainError(error) {
  if (error instanceof DomainError) return error;
  throw error;
}

function listFiles(uploads) {
  const units = uploads.flatMap((upload) =>
    listFileUnits(upload).map((unit) => ({
      unit,
      path: unit.path ?? upload.fileName,
      name: getUnitName(unit, upload.fileName),
    })),
  );
  if (units.length === 0) {
    throw new DomainError(
      'noDataInArchive',
      'The ZIP has no table, shapefile, GeoTIFF or ISOXML task data.',
    );
  }
  if (units.length > MAX_FILE_COUNT) {
    const details = { actual: units.length, limit: MAX_FILE_COUNT };
    const message = `The upload has ${units.length} data files; the limit is ${MAX_FILE_COUNT}.`;
    throw new DomainError('tooManyFiles', message, details);
  }
  return units.map((file) => ({
    ...file,
    datasets: [],
    parcels: [],
    getTitle: (dataset) =>
      file.unit.format === 'isoxml'
        ? dataset.name
        : units.length > 1 && posix.parse(file.name).name,
  }));
}

/**
 * Reads each file of `uploads` by itself, as `{ unit, path, name, datasets, parcels }`. One whose
 * table opened has a `draft` of its mapping, one that was read a `result`, and one that was refused
 * an `error`. The answers for a file, `getMapping(path)`, also hold for others with its header.
 */
export async function readBatchFiles(
  uploads,
  { getMapping, findSavedMapping, sampleTargets, timeZone, referencePosition, defaultDayKey },
) {
  const files = listFiles(uploads);
  const mappingsByHeader = new Map();
  const labFiles = new Set();
  let usage = { rowCount: 0, valueCount: 0 };

  async function findSharedMapping(format) {
    const { headerHash } = format;
    if (!mappingsByHeader.has(headerHash))
      mappingsByHeader.set(headerHash, await findSavedMapping?.(format));
    return mappingsByHeader.get(headerHash);
  }

  async function readData(file, parcels = []) {
    async function loadFields() {
      labFiles.add(file);
      return addNewParcels(await sampleTargets.loadFields(), parcels);
    }
    const answers = getMapping(file.path, file.unit);
    const opened = await openDataFile({
      unit: file.unit,
      fileName: file.name,
      mapping: file.tableName ? { ...answers, tableName: file.tableName } : answers,
      timeZone: UNSTATED_ZONE,
      referencePosition,
      defaultDayKey,
      sampleTargets: sampleTargets && { loadFields },
      findSavedMapping: findSharedMapping,
    });
    const { mapping, headerHash } = opened;
    if (answers && opened.ambiguities.length === 0 && !opened.isStandardFormat)
      mappingsByHeader.set(headerHash, { ...mapping });
    file.timeZone = (await findLocalZone(opened)) ?? timeZone;
    if (mapping.timeZone === UNSTATED_ZONE) mapping.timeZone = file.timeZone;
    file.draft = { ...describeMapping(opened), headerHash };
    const nextUsage = addUsage(usage, opened);
    // A raster is read around each field once those are known, and whole only to outline one.
    const isDeferred =
      opened.readWindows && (referencePosition || opened.diagonalM > MAX_OUTLINED_RASTER_M);
    ({ datasets: file.datasets, ...file.result } = isDeferred
      ? createMapResult([])
      : await opened.readDatasets());
    file.readWindows = opened.readWindows;
    file.rows = await readPreviewRows(opened);
    usage = nextUsage;
  }

  for (const file of sort(files, ({ path, unit }) => !getMapping(path, unit))) {
    file.error = await readData(file).catch(requireDomainError);
    const hasNoData = NO_DATA_REASONS.includes(file.error?.reason);
    if (!hasNoData && file.unit.format !== 'isoxml') continue;
    try {
      file.parcels = await readParcels(file);
      if (hasNoData && file.parcels.length > 0) file.error = undefined;
    } catch (error) {
      if (requireDomainError(error).reason !== 'noParcels' && hasNoData) file.error = error;
    }
  }
  // A lab table can name the parcels of any other file, which are known only now.
  const parcels = files.flatMap((file) => file.parcels);
  for (const file of parcels.length > 0 ? labFiles : [])
    file.error = await readData(file, parcels).catch(requireDomainError);
  // Task data with logs has its prescriptions as a file of their own, which can fail by itself.
  for (const { unit, path, name, getTitle, draft } of [...files]) {
    const hasLogs = draft && draft.mapping.tableName !== PRESCRIPTION_TABLE_NAME;
    if (unit.format !== 'isoxml' || !hasLogs) continue;
    const file = {
      unit,
      path: `${path} (Rx)`,
      name,
      getTitle,
      datasets: [],
      parcels: [],
      tableName: PRESCRIPTION_TABLE_NAME,
    };
    file.error = await readData(file).catch(requireDomainError);
    if (file.error?.reason !== 'noTimeLogs') files.push(file);
  }
  return files;
}
