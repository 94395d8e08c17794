import { computeAreaHa, computeInteriorPoint } from '../geometry/index.js';
import { formatProductNames, getEntryTitleKey } from '../jobs/index.js';
import { CELL_FORMATS, createWorkbook } from './createWorkbook.js';
import { getPhotoFileName } from './fileNames.js';
import { createColumnFactories, listRecordRows } from './sheetColumns.js';

function buildEventSheet(fieldRecords, localization) {
  const { translate } = localization;
  const {
    createColumn,
    createTextColumn,
    createTimeColumn,
    createQuantityColumn,
    createPositionColumns,
    createAuthorColumns,
  } = createColumnFactories(localization);
  const rows = listRecordRows(fieldRecords, ({ events }) =>
    events.filter((event) => !event.weatherSummary),
  );
  const columns = [
    createTimeColumn('time', 'occurredAt'),
    createTextColumn('field', (row) => row.field.name),
    createColumn('source', (row) => translate(`records.sources.${row.source}`)),
    createColumn('category', (row) =>
      row.source === 'user' ? translate(getEntryTitleKey(row)) : null,
    ),
    createTextColumn('note', (row) => row.text, 50),
    createTextColumn('product', (row) => formatProductNames(row.treatment) || null),
    createTextColumn('marker', (row) => row.markerName),
    ...createPositionColumns((row) => row.position),
    createColumn('photo', (row) => row.photoUrl && getPhotoFileName(row, row.field.timeZone)),
    createTextColumn('uploadedFile', (row) => row.importSummary?.fileName),
    createColumn('rowsOk', (row) => row.importSummary?.rowsOk),
    createColumn('rowsRejected', (row) => row.importSummary?.rowsRejected),
    createQuantityColumn('weighedMass', 't', (row) => row.harvest?.massTonnes),
    createQuantityColumn('moisture', '%', (row) => row.harvest?.moisturePct),
    ...createAuthorColumns(rows),
  ];
  return { name: translate('exports.sheets.events'), rows, columns };
}

function buildMarkerSheet(fieldRecords, localization) {
  const {
    createTextColumn,
    createTimeColumn,
    createQuantityColumn,
    createPositionColumns,
    createAuthorColumns,
  } = createColumnFactories(localization);
  const rows = listRecordRows(fieldRecords, ({ markers }) => markers, 'createdAt');
  const columns = [
    createTextColumn('field', (row) => row.field.name),
    createTextColumn('marker', (row) => row.name),
    createTextColumn('note', (row) => row.note, 50),
    ...createPositionColumns((row) => computeInteriorPoint(row.geometry)),
    createQuantityColumn('area', 'ha', (row) =>
      row.kind === 'polygon' ? computeAreaHa(row.geometry) : null,
    ),
    createTimeColumn('createdAt', 'createdAt'),
    ...createAuthorColumns(rows),
  ];
  return { name: localization.translate('exports.sheets.markers'), rows, columns };
}

const WEATHER_UNITS = {
  minTempC: '°C',
  maxTempC: '°C',
  meanTempC: '°C',
  precipMm: 'mm',
  meanWindMs: 'm/s',
  maxGustMs: 'm/s',
  meanHumidityPct: '%',
};

function buildWeatherSheet(fieldRecords, localization) {
  const { translate } = localization;
  const { createColumn, createTextColumn, createQuantityColumn } =
    createColumnFactories(localization);
  const rows = listRecordRows(fieldRecords, ({ events }) =>
    events.filter((event) => event.weatherSummary),
  );
  const columns = [
    createColumn('day', (row) => new Date(row.weatherSummary.dayKey), {
      format: CELL_FORMATS.date,
    }),
    createTextColumn('field', (row) => row.field.name),
    ...Object.entries(WEATHER_UNITS).map(([key, unit]) =>
      createQuantityColumn(key, unit, (row) => row.weatherSummary[key]),
    ),
    createTextColumn(
      'note',
      (row) => (row.weatherSummary.isComplete ? null : translate('weather.summary.incomplete')),
      50,
    ),
    createTextColumn('source', (row) => row.weatherSummary.attribution, 34),
  ];
  return { name: translate('exports.sheets.weather'), rows, columns };
}

/** An XLSX file with sheets of events, markers and daily weather. Arguments as `createSprayDiary`. */
export function createRecordsWorkbook(fieldRecords, localization) {
  const sheetBuilders = [buildEventSheet, buildMarkerSheet, buildWeatherSheet];
  return createWorkbook(sheetBuilders.map((buildSheet) => buildSheet(fieldRecords, localization)));
}
