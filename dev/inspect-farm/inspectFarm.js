import {
  DomainError,
  chooseCellSize,
  computeCentroid,
  createMemoryLayerContext,
  getCell,
  getCellGround,
  getDefaultSelection,
  identifyPiece,
  listValidCellSizes,
  loadHarvests,
  loadLayer,
  measureCells,
  readPiece,
  resolveLayer,
} from '@barazda/core';
import { groups, sum } from 'd3-array';
import { parseBoundaryFile } from '../../backend/services/boundaries/parseBoundaryFile.js';
import { findTimeZone } from '../../backend/services/fields/findTimeZone.js';
import { packArchive } from '../../backend/services/files/index.js';
import { matchPieces } from '../../backend/services/imports/batches/matchPieces.js';
import { readBatchFiles } from '../../backend/services/imports/batches/readBatchFiles.js';
import {
  addNewFields,
  routeBatchFiles,
} from '../../backend/services/imports/batches/routeBatchFiles.js';
import { exportPrescription } from './exportPrescription.js';

const COMPANION_FILE_PATTERN =
  /\.(tiff?|tfw|shp|shx|dbf|prj|cpg)$|^MTD_.*\.xml$|-Deere-Metadata\.json$/i;

async function readFields(boundaryFile) {
  const { fields } = await parseBoundaryFile(boundaryFile);
  const parcels = fields.filter(({ error }) => !error);
  if (parcels.length === 0)
    throw new DomainError(
      'noParcels',
      `--boundaries has no valid field: ${JSON.stringify(fields[0].error)}.`,
    );
  const addTimeZone = async (parcel) => ({
    ...parcel,
    timeZone: await findTimeZone(computeCentroid(parcel.boundary)),
  });
  return Promise.all(parcels.map(addTimeZone));
}

function createField({ name, boundary, areaHa, timeZone, cellSizeM }, preferredSizeM = cellSizeM) {
  const validCellSizesM = listValidCellSizes(boundary);
  return {
    name,
    boundary,
    areaHa,
    timeZone,
    cellSizeM: chooseCellSize({ areaHa, validCellSizesM }, preferredSizeM),
  };
}

/** A metric's default layer, and then its other prescriptions, which are columns of their own. */
function listSelections(context, catalogMetric) {
  const { selection, metric } = resolveLayer(context, getDefaultSelection(context, catalogMetric));
  const prescriptions = metric.periods
    .filter(
      ({ id, operationType }) => operationType === 'prescription' && id !== selection.periodId,
    )
    .map(({ id, lastDayKey }) => ({ ...selection, dayKey: lastDayKey, periodId: id }));
  return [selection, ...prescriptions.reverse()];
}

async function describeLayer(context, selection) {
  const { metric, unit, values, categories } = await loadLayer(context, selection);
  const convertValue = (value) => (Number.isNaN(value) ? null : (categories?.[value] ?? value));
  return {
    quantity: metric.quantityId ?? null,
    columnHeader: metric.name,
    unit,
    mean: categories ? null : convertValue(measureCells(context.grid, values).mean),
    values: Array.from(values, convertValue),
  };
}

async function describeField(context) {
  const { field, grid } = context;
  const cells = Array.from(getCellGround(grid).areasHa, (areaHa, cellIndex) => ({
    centroid: getCell(grid, cellIndex).centroid,
    areaHa,
  }));
  const layers = [];
  for (const selection of context.catalog.flatMap((metric) => listSelections(context, metric)))
    layers.push(await describeLayer(context, selection));
  const harvests = (await loadHarvests(context)).map((harvest) => ({
    wetMassTonnes: harvest.wetAmount,
    massTonnes: harvest.amount,
    workedAreaHa: harvest.workedAreaHa,
    harvestedAreaHa: harvest.areaHa,
    yieldTonnesPerHa: harvest.rate,
    moisturePct: harvest.moisturePct,
    isEstimate: harvest.isEstimate,
  }));
  const { name, areaHa, boundary } = field;
  return { name, areaHa, boundary, cells, harvests, layers };
}

/** GeoTIFFs and shapefiles go into one archive with their sidecars, as they do in the app. */
function packCompanionFiles(uploads) {
  const companionFiles = uploads.filter(({ fileName }) => COMPANION_FILE_PATTERN.test(fileName));
  if (companionFiles.length < 2) return uploads;
  const bytes = packArchive(companionFiles.map((file) => ({ path: file.fileName, ...file })));
  return [
    ...uploads.filter((file) => !companionFiles.includes(file)),
    { bytes, fileName: 'maps.zip' },
  ];
}

/** Imports `files` of `{ bytes, fileName }` in memory. `contexts` has a layer context per field. */
export async function importFarm({ files: uploads, boundaryFile, cellSizeM, dayKey }) {
  const givenFields = boundaryFile ? await readFields(boundaryFile) : [];
  const [homeField] = givenFields;
  const parsedFiles = await readBatchFiles(packCompanionFiles(uploads), {
    getMapping: (_path, { format }) =>
      dayKey && format !== 'geotiff' ? { fixedDayKey: dayKey } : null,
    defaultDayKey: dayKey,
    sampleTargets: boundaryFile && { loadFields: () => givenFields },
    timeZone: homeField?.timeZone ?? 'UTC',
    referencePosition: homeField && computeCentroid(homeField.boundary),
  });
  const fields = (boundaryFile ? givenFields : await addNewFields(parsedFiles, [])).map((field) =>
    createField(field, cellSizeM),
  );
  const files = await routeBatchFiles(parsedFiles, fields);
  const refusedFiles = files.filter(({ error }) => error);
  if (files.every(({ datasets, error }) => error || datasets.length === 0)) {
    throw (
      refusedFiles[0]?.error ?? new DomainError('noDataRows', 'The files have only boundaries.')
    );
  }
  const pieces = await matchPieces(files, () => [], identifyPiece);
  const contexts = [];
  for (const field of fields) {
    const imports = groups(
      pieces.filter((piece) => piece.field === field),
      ({ file }) => file,
    ).map(([file, filePieces]) => ({
      kind: file.result.kind,
      fileName: file.name,
      datasets: filePieces.map(readPiece),
    }));
    if (imports.length > 0) contexts.push(createMemoryLayerContext({ field, files: imports }));
  }
  return {
    unmatchedRowCount: sum(files, ({ unmatchedRowCount }) => unmatchedRowCount),
    ambiguities: files
      .flatMap(({ result, draft }) => (result ? draft.ambiguities : []))
      .map(({ reason }) => ({ reason })),
    refusedFiles: refusedFiles.map(({ path, error }) => ({ path, reason: error.reason })),
    contexts,
  };
}

/** Describes the fields that get data. With a `prescription` request, `exportBytes` is its file. */
export async function inspectFarm({ prescription, ...options }) {
  const { contexts, ...report } = await importFarm(options);
  const fields = [];
  for (const context of contexts) fields.push(await describeField(context));
  if (prescription) report.exportBytes = await exportPrescription(contexts, prescription);
  return { ...report, fields };
}
