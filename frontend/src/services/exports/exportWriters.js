import {
  createCellValuesWorkbook,
  createDayPeriod,
  createFileName,
  createMarkersGeoJson,
  createReadingFiles,
  createRecordsWorkbook,
  createSprayDiary,
  formatBoundariesAsGeoJson,
  getPhotoFileName,
} from '@barazda/core';
import { loadPhoto } from '../records/loadPhoto';
import { loadEvents, loadMarkers } from '../records/loadRecords';
import { loadAllReadings } from '../readings/loadAllReadings';

const CONCURRENT_PHOTO_COUNT = 6;

function loadFieldRecords({ session, fields }, getEventFilter = () => ({})) {
  return Promise.all(
    fields.map(async (field) => {
      const [events, markers] = await Promise.all([
        loadEvents(session, field.id, getEventFilter(field)),
        loadMarkers(session, field.id),
      ]);
      return { field, events, markers };
    }),
  );
}

/** One field at a time, which bounds memory. Numbers keep fields of the same name apart. */
async function writeFieldDirectories({ fields, onProgress }, writeDirectory) {
  for (const [index, field] of fields.entries()) {
    const directory = fields.length > 1 ? `${createFileName(String(index + 1), field.name)}/` : '';
    await writeDirectory(field, directory, index);
    onProgress((index + 1) / fields.length);
  }
}

async function writeFieldReadings({ session, writer }, field, directory, format) {
  const files = await createReadingFiles(await loadAllReadings(session, field), {
    timeZone: field.timeZone,
    format,
  });
  for (const { source, partNumber, content } of files) {
    await writer.addFile(`${directory}${source}-readings-${partNumber}.${format}`, content);
  }
}

async function writeFieldPhotos({ session, writer }, { field, events }, directory) {
  const photoEvents = events.filter((event) => event.photoUrl);
  for (let startIndex = 0; startIndex < photoEvents.length; startIndex += CONCURRENT_PHOTO_COUNT) {
    const batch = photoEvents.slice(startIndex, startIndex + CONCURRENT_PHOTO_COUNT);
    const photos = await Promise.all(batch.map((event) => loadPhoto(session, event)));
    for (const [index, contentBase64] of photos.entries()) {
      const path = `${directory}photos/${getPhotoFileName(batch[index], field.timeZone)}`;
      if (contentBase64) await writer.addBase64File(path, contentBase64);
    }
  }
}

async function writeSprayDiary(job) {
  const { writer, localization, firstDayKey, lastDayKey } = job;
  const fieldRecords = await loadFieldRecords(job, (field) => ({
    category: 'treatment',
    ...createDayPeriod(firstDayKey, lastDayKey, field.timeZone),
  }));
  if (fieldRecords.every(({ events }) => events.length === 0)) return;
  await writer.addFile('spray-diary.xlsx', await createSprayDiary(fieldRecords, localization));
}

async function writeRecords(job) {
  const fieldRecords = await loadFieldRecords(job);
  if (fieldRecords.every(({ events, markers }) => events.length + markers.length === 0)) return;
  await job.writer.addFile(
    'events.xlsx',
    await createRecordsWorkbook(fieldRecords, job.localization),
  );
}

async function writeGeometryFiles({ writer, fields }, fieldRecords) {
  await writer.addFile('boundaries.geojson', formatBoundariesAsGeoJson(fields));
  if (fieldRecords.some(({ markers }) => markers.length > 0)) {
    await writer.addFile('markers.geojson', createMarkersGeoJson(fieldRecords));
  }
}

async function writeGeometry(job) {
  const loadFieldMarkers = async (field) => ({
    field,
    markers: await loadMarkers(job.session, field.id),
  });
  await writeGeometryFiles(job, await Promise.all(job.fields.map(loadFieldMarkers)));
}

async function writeCellValues({ writer, layerContext, selection }) {
  await writer.addFile('cell-values.xlsx', await createCellValuesWorkbook(layerContext, selection));
}

function writeReadings(job) {
  return writeFieldDirectories(job, (field, directory) =>
    writeFieldReadings(job, field, directory, job.readingFormat),
  );
}

async function writeEverything(job) {
  const { writer, localization } = job;
  const fieldRecords = await loadFieldRecords(job);
  await writer.addFile('spray-diary.xlsx', await createSprayDiary(fieldRecords, localization));
  await writer.addFile('events.xlsx', await createRecordsWorkbook(fieldRecords, localization));
  await writeGeometryFiles(job, fieldRecords);
  await writeFieldDirectories(job, async (field, directory, index) => {
    await writer.addFile(`${directory}records.json`, JSON.stringify(fieldRecords[index]));
    await writeFieldReadings(job, field, directory, 'csv');
    await writeFieldPhotos(job, fieldRecords[index], directory);
  });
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
  everything: writeEverything,
};
