import {
  DomainError,
  chooseCellSize,
  computeAreaHa,
  computeCentroid,
  createMemoryLayerContext,
  getCell,
  getCellGround,
  listValidCellSizes,
  loadHarvests,
  loadLayer,
  measureCells,
  outlineDatasets,
  routeDatasets,
} from '@barazda/core';
import { parseBoundaryFile } from '../../backend/services/boundaries/parseBoundaryFile.js';
import { findTimeZone } from '../../backend/services/fields/findTimeZone.js';
import { parseDataFile } from '../../backend/services/imports/parsing/parseDataFile.js';

async function readParcels(file) {
  return (await parseBoundaryFile(file)).fields.filter(({ error }) => !error);
}

/** Most data files have no boundaries, which is not an error. */
async function readOwnParcels(file) {
  try {
    return await readParcels(file);
  } catch (error) {
    if (error instanceof DomainError) return [];
    throw error;
  }
}

/** Parses `files` as if they were uploaded to a field with `boundary`, or in UTC without one. */
async function parseFiles(files, dayKey, boundary) {
  const referencePosition = boundary && computeCentroid(boundary);
  const timeZone = boundary ? await findTimeZone(referencePosition) : 'UTC';
  const uploads = [];
  for (const file of files) {
    const mapping = dayKey ? { fixedDayKey: dayKey } : {};
    uploads.push(await parseDataFile({ ...file, timeZone, referencePosition, mapping }));
  }
  return { uploads, timeZone };
}

async function readFarm({ files, boundaryFile, dayKey }) {
  const parcels = boundaryFile
    ? await readParcels(boundaryFile)
    : (await Promise.all(files.map(readOwnParcels))).flat();
  const parsed = await parseFiles(files, dayKey, parcels[0]?.boundary);
  if (boundaryFile || parcels.length > 0) return { ...parsed, parcels };

  const outlines = outlineDatasets(parsed.uploads.flatMap(({ datasets }) => datasets));
  // A Sensor layer shows one day, which depends on the zone. A whole operation does not.
  const needsTimeZone = outlines.length > 0 && parsed.uploads.some(({ kind }) => kind === 'sensor');
  return {
    ...(needsTimeZone ? await parseFiles(files, dayKey, outlines[0]) : parsed),
    parcels: outlines.map((boundary, index) => ({ name: `Field ${index + 1}`, boundary })),
  };
}

function createField({ name, boundary, cellSizeM }, timeZone, preferredSizeM = cellSizeM) {
  const areaHa = computeAreaHa(boundary);
  const validCellSizesM = listValidCellSizes(boundary);
  return {
    name,
    boundary,
    areaHa,
    timeZone,
    cellSizeM: chooseCellSize({ areaHa, validCellSizesM }, preferredSizeM),
  };
}

async function describeLayer(context, { source, key }) {
  const { metric, unit, values, categories } = await loadLayer(context, { source, metricKey: key });
  const convertValue = (value) => (Number.isNaN(value) ? null : (categories?.[value] ?? value));
  return {
    quantity: metric.quantityId ?? null,
    columnHeader: metric.name,
    unit,
    mean: categories ? null : convertValue(measureCells(context.grid, values).mean),
    values: Array.from(values, convertValue),
  };
}

async function describeField(field, files) {
  const context = createMemoryLayerContext({ field, files });
  const { grid } = context;
  const cells = Array.from(getCellGround(grid).areasHa, (areaHa, cellIndex) => ({
    centroid: getCell(grid, cellIndex).centroid,
    areaHa,
  }));
  const layers = [];
  for (const metric of context.catalog) layers.push(await describeLayer(context, metric));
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

/** Imports `files` of `{ bytes, fileName }` in memory, and describes the fields that get data. */
export async function inspectFarm({ cellSizeM, ...inputs }) {
  const { uploads, timeZone, parcels } = await readFarm(inputs);
  const fields = parcels
    .map((parcel) => createField(parcel, timeZone, cellSizeM))
    .filter((field) => field.cellSizeM);
  const routedUploads = uploads.map(({ kind, datasets }) => ({
    kind,
    ...routeDatasets(datasets, fields),
  }));
  const descriptions = [];
  for (const [index, field] of fields.entries()) {
    const files = routedUploads
      .map(({ kind, datasetsByField }) => ({ kind, datasets: datasetsByField[index] }))
      .filter(({ datasets }) => datasets.length > 0);
    if (files.length > 0) descriptions.push(await describeField(field, files));
  }
  return {
    unmatchedRowCount: routedUploads.reduce((total, upload) => total + upload.unmatchedRowCount, 0),
    ambiguities: uploads.flatMap(({ ambiguities }) =>
      ambiguities.map(({ reason }) => ({ reason })),
    ),
    fields: descriptions,
  };
}
