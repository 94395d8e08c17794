import { getDisplayConversion } from '../units/index.js';
import { CELL_FORMATS, createWallDate } from './createWorkbook.js';

/** Seven decimals of a degree are about 1 cm. */
const COORDINATE_DIGITS = 7;

export function roundValue(value, fractionDigits) {
  return Number.isFinite(value) ? Number(value.toFixed(fractionDigits)) : null;
}

/** Rows of `{ field, ...record }` for the records of every field, oldest first by `timeKey`. */
export function listRecordRows(fieldRecords, selectRecords, timeKey = 'occurredAt') {
  return fieldRecords
    .flatMap((records) =>
      selectRecords(records).map((record) => ({ ...record, field: records.field })),
    )
    .sort((first, second) => first[timeKey] - second[timeKey]);
}

/** Column factories. `translate(key)` gives the text of a key of the app's translations. */
export function createColumnFactories({ translate, unitSystem }) {
  const createColumn = (key, getValue, options) => ({
    header: translate(`exports.columns.${key}`),
    getValue,
    ...options,
  });

  return {
    createColumn,
    createTextColumn: (key, getValue, width = 22) =>
      createColumn(key, getValue, { width, format: CELL_FORMATS.wrappedText }),
    createTimeColumn: (key, timeKey) =>
      createColumn(key, (row) => createWallDate(row[timeKey], row.field.timeZone), {
        width: 18,
        format: CELL_FORMATS.dateTime,
      }),
    createQuantityColumn(key, storedUnit, getValue) {
      const { unit, convert } = getDisplayConversion(storedUnit, unitSystem);
      const column = createColumn(key, (row) => roundValue(convert(getValue(row) ?? NaN), 4));
      return { ...column, header: `${column.header} (${unit})` };
    },
    createPositionColumns: (getPosition) => [
      createColumn('latitude', (row) => roundValue(getPosition(row)?.[1], COORDINATE_DIGITS)),
      createColumn('longitude', (row) => roundValue(getPosition(row)?.[0], COORDINATE_DIGITS)),
    ],
    /** The author, and the sync state if any of `rows` exists only on this device. */
    createAuthorColumns(rows) {
      const isUnsynced = ({ syncStatus = 'synced' }) => syncStatus !== 'synced';
      const getSyncText = (row) => (isUnsynced(row) ? translate('exports.notSynced') : null);
      return [
        createColumn('author', (row) => row.createdByName, { width: 22 }),
        ...(rows.some(isUnsynced) ? [createColumn('syncStatus', getSyncText, { width: 22 })] : []),
      ];
    },
  };
}
