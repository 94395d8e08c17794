import { sort } from 'd3-array';
import { computeInteriorPoint } from '../geometry/index.js';
import {
  NUTRIENT_KEYS,
  getEarliestHarvestDayKey,
  listDiaryRows,
  sumSeasonNutrients,
} from '../jobs/index.js';
import { containsDay } from '../time/index.js';
import { CELL_FORMATS, createWorkbook } from './createWorkbook.js';
import { createColumnFactories, roundValue } from './sheetColumns.js';

const WEATHER_UNITS = { tempC: '°C', windMs: 'm/s', humidityPct: '%', precipMm: 'mm' };
const NUTRIENT_COLUMN_KEYS = ['nitrogen', 'phosphate', 'potash'];

/** The columns that sprayings and fertilisings share, with `ownColumns` after the product's. */
function listTreatmentColumns(rows, localization, ownColumns) {
  const { translate, unitSystem } = localization;
  const {
    createColumn,
    createTextColumn,
    createTimeColumn,
    createQuantityColumn,
    createPositionColumns,
    createAuthorColumns,
  } = createColumnFactories(localization);
  const acreColumn = createQuantityColumn('treatedArea', 'ha', (row) => row.areaHa);
  const listMissingNames = (row) =>
    [...row.missingKeys, ...(row.isWeatherMissing ? ['weather'] : [])].map((key) =>
      translate(`exports.diary.keys.${key}`),
    );
  return [
    createTimeColumn('time', 'occurredAt'),
    createTextColumn('field', (row) => row.field.name),
    createColumn('blockId', (row) => row.blockId),
    createColumn('parcelId', (row) => row.parcelId),
    createTextColumn('marker', (row) => row.markerName),
    createColumn('treatedAreaHa', (row) => roundValue(row.areaHa, 4)),
    ...(unitSystem === 'imperial' ? [acreColumn] : []),
    createTextColumn('crop', (row) => row.crop),
    createColumn('eppoCode', (row) => row.eppoCode),
    createColumn('growthStage', (row) => row.growthStage),
    createTextColumn('product', (row) => row.product, 26),
    createColumn('dose', (row) => row.dose),
    createColumn('doseUnit', (row) => row.doseUnit),
    ...ownColumns,
    createColumn('amountPerHectare', (row) => roundValue(row.amounts?.perHectare, 6)),
    createColumn('totalAmount', (row) => roundValue(row.amounts?.total, 6)),
    createColumn('amountUnit', (row) => row.amounts?.unit),
    createTextColumn('operator', (row) => row.operator),
    ...createPositionColumns((row) => row.position ?? computeInteriorPoint(row.field.boundary)),
    createTextColumn('note', (row) => row.text, 50),
    ...createAuthorColumns(rows),
    createTextColumn('missing', (row) => listMissingNames(row).join(', ') || null, 40),
  ];
}

function buildSprayingSheet(rows, localization) {
  const { translate } = localization;
  const { createColumn, createTextColumn, createQuantityColumn } =
    createColumnFactories(localization);
  function getEarliestHarvest(row) {
    const dayKey = getEarliestHarvestDayKey(row, row.field.timeZone);
    return dayKey && new Date(dayKey);
  }
  const columns = listTreatmentColumns(rows, localization, [
    createTextColumn('authorisationNumber', (row) => row.authorisationNumber),
    createTextColumn('useType', () => translate('exports.diary.surfaceUse')),
    createTextColumn('target', (row) => row.target),
    createQuantityColumn('water', 'l/ha', (row) => row.waterLPerHa),
    createColumn('preHarvestDays', (row) => row.preHarvestDays),
    createColumn('earliestHarvest', getEarliestHarvest, { format: CELL_FORMATS.date }),
    ...Object.entries(WEATHER_UNITS).map(([key, unit]) =>
      createQuantityColumn(key, unit, (row) => row.weather?.[key]),
    ),
    createTextColumn('weatherSource', (row) => row.weather?.attribution, 34),
  ]);
  return { name: translate('exports.sheets.sprayDiary'), rows, columns };
}

const listNutrientColumns = (localization) =>
  NUTRIENT_COLUMN_KEYS.map((key, index) =>
    createColumnFactories(localization).createQuantityColumn(key, 'kg/ha', (row) =>
      roundValue(row.nutrientRates?.[index], 1),
    ),
  );

function buildFertiliserSheet(rows, localization) {
  const { createColumn } = createColumnFactories(localization);
  const columns = listTreatmentColumns(rows, localization, [
    ...listNutrientColumns(localization),
    createColumn('harvestYear', (row) => row.harvestYear),
    ...[...NUTRIENT_KEYS, 'densityKgPerL'].map((key) => createColumn(key, (row) => row[key])),
  ]);
  return { name: localization.translate('exports.sheets.fertiliser'), rows, columns };
}

function buildNutrientSheet(seasons, localization) {
  const { createColumn, createTextColumn, createQuantityColumn } =
    createColumnFactories(localization);
  const columns = [
    createTextColumn('field', (season) => season.field.name),
    createColumn('harvestYear', (season) => season.harvestYear),
    createTextColumn('crop', (season) => season.crop),
    createQuantityColumn('area', 'ha', (season) => season.field.areaHa),
    ...listNutrientColumns(localization),
    createColumn('applicationCount', (season) => season.rows.length),
    createColumn('incompleteCount', (season) => season.incompleteCount),
  ];
  const rows = sort(
    seasons,
    ({ harvestYear }) => harvestYear,
    ({ field }) => field.name,
  );
  return { name: localization.translate('exports.sheets.nutrients'), rows, columns };
}

/**
 * An XLSX file of the treatments in `period`, or null if there are none. The nutrient totals of each
 * season in it count all of `fieldRecords`, since a season does not end with the period.
 *
 * @param {{ field, events, weatherHours }[]} fieldRecords `events` are results of `locateEntries`
 * @param {{ translate, unitSystem }} localization
 * @param {{ firstDayKey, lastDayKey }} [period] by default, every day
 */
export function createSprayDiary(fieldRecords, localization, period) {
  const rows = listDiaryRows(fieldRecords);
  const isInPeriod = ({ dayKey }) => !period || containsDay(period, dayKey);
  if (!rows.some(isInPeriod)) return null;

  const [sprayings, fertilisings] = ['spraying', 'fertilising'].map((jobType) =>
    rows.filter((row) => row.jobType === jobType),
  );
  const seasons = sumSeasonNutrients(fertilisings).filter((season) => season.rows.some(isInPeriod));
  const sheets = [buildSprayingSheet(sprayings.filter(isInPeriod), localization)];
  if (seasons.length > 0) {
    sheets.push(
      buildFertiliserSheet(fertilisings.filter(isInPeriod), localization),
      buildNutrientSheet(seasons, localization),
    );
  }
  return createWorkbook(sheets);
}
