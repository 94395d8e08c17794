import {
  addDaysToKey,
  buildMetricCatalog,
  createCellValuesWorkbook,
  createDayPeriod,
  createFileName,
  createMarkersGeoJson,
  createRecordsWorkbook,
  createResultsWorkbook,
  createSprayDiary,
  describeImportForCopy,
  encodeJson,
  forEachPrefetched,
  formatBoundariesAsGeoJson,
  getPhotoFileName,
  listCopiedRecordTypes,
  listSensorDevices,
  writeReadingFiles,
} from '@barazda/core';
import { sum } from 'd3-array';
import { writePrescription, writeYearPrescriptions } from '../prescriptions/writePrescriptions';
import { writeReport } from '../results/writeReport';
import { loadAccountRecords, loadEventPhoto, loadFieldRecords } from './loadFieldRecords';

/** A workbook's rows are sorted in memory, so the next field starts another after this many. */
const FULL_WORKBOOK_ROW_COUNT = 50_000;
/** From stubble to the next year's harvest. The diary totals the nutrients of whole seasons. */
const MAX_SEASON_DAY_COUNT = 520;
const LAYER_TIMEOUT_MS = 120_000;
const READING_COLLECTIONS = ['imports', 'sensorDevices'];
const EVENT_COLLECTIONS = ['events', 'markers'];

/** Maps the progress of a step, from 0 to 1, onto the range from `start` to `end` of the whole. */
const scaleProgress = (onProgress, start, end) => (fraction) =>
  onProgress(start + fraction * (end - start));

/**
 * Awaits `writeField(records, { directory, onProgress })` for one field at a time, which bounds
 * memory. `loadingShare` is the part of a field's progress that loading its records stands for.
 */
function forEachField(job, { collectionNames, getEventFilter, loadingShare = 1 }, writeField) {
  const { fields } = job;
  const fractions = new Map();
  const createFieldProgress = (field) => (fraction) =>
    job.onProgress(sum(fractions.set(field, fraction).values()) / fields.length);
  const loadRecords = (field) =>
    loadFieldRecords(job, field, collectionNames, {
      eventFilter: getEventFilter?.(field),
      onProgress: scaleProgress(createFieldProgress(field), 0, loadingShare),
    });
  return forEachPrefetched(fields, loadRecords, async (records, field, index) => {
    // The numbers keep fields of the same name apart.
    const directory = fields.length > 1 ? `${createFileName(String(index + 1), field.name)}/` : '';
    const onProgress = scaleProgress(createFieldProgress(field), loadingShare, 1);
    await writeField(records, { directory, onProgress });
    onProgress(1);
  });
}

function writeFieldReadings(
  { reader, writer },
  { field, imports, sensorDevices },
  { directory, ...options },
) {
  return writeReadingFiles({
    ...options,
    catalog: buildMetricCatalog(imports, field.timeZone, sensorDevices),
    loadChunk: (chunk) => reader.loadChunk(field.id, chunk),
    timeZone: field.timeZone,
    addFile: (name, content) => writer.addFile(directory + name, content),
  });
}

function writeFieldPhotos(job, field, events, { directory, onProgress }) {
  const loadPhoto = (event) => loadEventPhoto(job, event);
  return forEachPrefetched(events, loadPhoto, async (contentBase64, event, index) => {
    const path = `${directory}photos/${getPhotoFileName(event, field.timeZone)}`;
    if (contentBase64) await job.writer.addBase64File(path, contentBase64);
    onProgress((index + 1) / events.length);
  });
}

function createEventWorkbooks({ writer, localization }) {
  const fieldRecords = [];
  let fileCount = 0;
  const countRows = () =>
    sum(fieldRecords, ({ events, markers }) => events.length + markers.length);
  async function flushWorkbook() {
    if (countRows() === 0) return;
    const name = ++fileCount === 1 ? 'events.xlsx' : `events-${fileCount}.xlsx`;
    await writer.addFile(name, createRecordsWorkbook(fieldRecords.splice(0), localization));
  }
  async function addField({ field, events, markers }) {
    fieldRecords.push({ field, events, markers });
    if (countRows() >= FULL_WORKBOOK_ROW_COUNT) await flushWorkbook();
  }
  return { addField, flushWorkbook };
}

async function writeDiaryFile({ writer, localization }, fieldRecords, period) {
  const workbook = createSprayDiary(fieldRecords, localization, period);
  if (workbook) await writer.addFile('spray-diary.xlsx', workbook);
}

async function writeGeometryFiles({ writer, fields }, fieldRecords) {
  await writer.addFile('boundaries.geojson', formatBoundariesAsGeoJson(fields));
  if (fieldRecords.some(({ markers }) => markers.length > 0)) {
    await writer.addFile('markers.geojson', createMarkersGeoJson(fieldRecords));
  }
}

async function collectFieldRecords(job, options) {
  const fieldRecords = [];
  await forEachField(job, options, (records) => fieldRecords.push(records));
  return fieldRecords;
}

async function writeSprayDiary(job) {
  const { firstDayKey, lastDayKey } = job;
  const getEventFilter = (field) => ({
    category: 'treatment',
    ...createDayPeriod(
      addDaysToKey(firstDayKey, -MAX_SEASON_DAY_COUNT),
      addDaysToKey(lastDayKey, MAX_SEASON_DAY_COUNT),
      field.timeZone,
    ),
  });
  const collectionNames = [...EVENT_COLLECTIONS, 'weatherHours'];
  const fieldRecords = await collectFieldRecords(job, { collectionNames, getEventFilter });
  await writeDiaryFile(job, fieldRecords, { firstDayKey, lastDayKey });
}

async function writeRecords(job) {
  const workbooks = createEventWorkbooks(job);
  await forEachField(job, { collectionNames: EVENT_COLLECTIONS }, workbooks.addField);
  await workbooks.flushWorkbook();
}

async function writeGeometry(job) {
  await writeGeometryFiles(job, await collectFieldRecords(job, { collectionNames: ['markers'] }));
}

async function writeCellValues({ task, writer, layerContext, selection, onProgress }) {
  const workbook = await task.waitForResponse(
    createCellValuesWorkbook(layerContext, selection),
    LAYER_TIMEOUT_MS,
  );
  onProgress(1);
  await writer.addFile('cell-values.xlsx', workbook);
}

function writeReadings(job) {
  return forEachField(
    job,
    { collectionNames: READING_COLLECTIONS, loadingShare: 0 },
    (records, options) =>
      writeFieldReadings(job, records, { ...options, format: job.readingFormat }),
  );
}

async function writeFieldCopy(job, records, { directory, onProgress }) {
  const { field, events, imports, sensorDevices } = records;
  const copy = {
    ...records,
    imports: imports.map(describeImportForCopy),
    sensorDevices: listSensorDevices(imports, sensorDevices),
  };
  await job.writer.addFile(`${directory}records.json`, encodeJson(copy));
  // A photo takes about as long as one column of one block.
  const photoEvents = events.filter((event) => event.photoUrl);
  const datasets = imports.flatMap(({ manifest }) => manifest.datasets);
  const batchCount = sum(datasets, ({ blocks, columns }) => blocks.length * columns.length);
  const readingShare = batchCount / (batchCount + photoEvents.length);
  await writeFieldReadings(job, records, {
    directory,
    format: 'csv',
    onProgress: scaleProgress(onProgress, 0, readingShare),
  });
  await writeFieldPhotos(job, field, photoEvents, {
    directory,
    onProgress: scaleProgress(onProgress, readingShare, 1),
  });
}

async function writeEverything(job) {
  await job.writer.addFile('account.json', encodeJson(await loadAccountRecords(job)));

  const collectionNames = listCopiedRecordTypes('field').map((type) => type.collectionName);
  const workbooks = createEventWorkbooks(job);
  const farmRecords = [];
  await forEachField(job, { collectionNames, loadingShare: 0.2 }, async (records, options) => {
    const { field, events, markers, weatherHours } = records;
    farmRecords.push({
      field,
      markers,
      weatherHours,
      events: events.filter(({ category }) => category === 'treatment'),
    });
    await writeFieldCopy(job, records, options);
    await workbooks.addField(records);
  });
  await workbooks.flushWorkbook();
  await writeDiaryFile(job, farmRecords);
  await writeGeometryFiles(job, farmRecords);
}

/**
 * By export type, the function that adds its files to `job.writer`. Each rejects when any of its
 * data cannot be loaded, and adds no file when there is nothing to export.
 */
export const EXPORT_WRITERS = {
  sprayDiary: writeSprayDiary,
  records: writeRecords,
  geometry: writeGeometry,
  cellValues: writeCellValues,
  readings: writeReadings,
  prescription: writePrescription,
  yearPrescriptions: writeYearPrescriptions,
  results: ({ writer, table, localization }) =>
    writer.addFile('results.xlsx', createResultsWorkbook(table, localization)),
  report: writeReport,
  everything: writeEverything,
};
