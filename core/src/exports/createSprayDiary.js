import { computeInteriorPoint } from '../geometry/index.js';
import { findSeason } from '../seasons/index.js';
import { getDayKey } from '../time/index.js';
import { computeProductAmounts } from '../jobs/products.js';
import { createWorkbook } from './createWorkbook.js';
import { createColumnFactories, listRecordRows, roundValue } from './sheetColumns.js';

/** An entry that names no crop has that of its day's season. */
function findSeasonCrop({ field, occurredAt, treatment }) {
  if (treatment?.crop || treatment?.eppoCode) return {};
  const { season } = findSeason(field, { dayKey: getDayKey(occurredAt, field.timeZone) });
  return { crop: season?.crop, eppoCode: season?.eppoCode };
}

/**
 * An XLSX file with one row per treatment entry, also for those that have only a note.
 *
 * @param {{ field, events, markers }[]} fieldRecords `events` are results of `locateEntries`
 * @param {{ translate, unitSystem }} localization
 */
export function createSprayDiary(fieldRecords, localization) {
  const {
    createColumn,
    createTextColumn,
    createTimeColumn,
    createQuantityColumn,
    createPositionColumns,
    createAuthorColumns,
  } = createColumnFactories(localization);
  const selectTreatments = ({ events }) =>
    events.filter(({ category }) => category === 'treatment');
  const rows = listRecordRows(fieldRecords, selectTreatments).map((row) => ({
    ...row,
    ...row.treatment,
    ...findSeasonCrop(row),
    amounts: computeProductAmounts(row.treatment),
    position: row.position ?? computeInteriorPoint(row.field.boundary),
  }));
  const acreColumn = createQuantityColumn('treatedArea', 'ha', (row) => row.areaHa);

  const columns = [
    createTimeColumn('time', 'occurredAt'),
    createTextColumn('field', (row) => row.field.name),
    createTextColumn('marker', (row) => row.markerName),
    createTextColumn('product', (row) => row.product, 26),
    createTextColumn('authorisationNumber', (row) => row.authorisationNumber),
    createColumn('dose', (row) => row.dose),
    createColumn('doseUnit', (row) => row.doseUnit),
    createColumn('treatedAreaHa', (row) => roundValue(row.areaHa, 4)),
    ...(localization.unitSystem === 'imperial' ? [acreColumn] : []),
    createTextColumn('crop', (row) => row.crop),
    createColumn('eppoCode', (row) => row.eppoCode),
    createColumn('growthStage', (row) => row.growthStage),
    createColumn('amountPerHectare', (row) => roundValue(row.amounts?.perHectare, 6)),
    createColumn('totalAmount', (row) => roundValue(row.amounts?.total, 6)),
    createColumn('amountUnit', (row) => row.amounts?.unit),
    ...createPositionColumns((row) => row.position),
    createTextColumn('note', (row) => row.text, 50),
    ...createAuthorColumns(rows),
  ];
  return createWorkbook([
    { name: localization.translate('exports.sheets.sprayDiary'), rows, columns },
  ]);
}
