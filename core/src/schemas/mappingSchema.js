import { array, boolean, number, object, string, tuple } from 'yup';
import { DomainError } from '../DomainError.js';
import { isValidTimeZone } from '../time/index.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 500;
export const MAX_IMPORT_READINGS = 1_000_000;
export const MAX_IMPORT_METRICS = 100;
export const MAX_METRIC_NAME_LENGTH = 100;
export const MAX_UNIT_LENGTH = 30;
export const MAX_MISSING_CODES = 20;
export const MAX_MISSING_CODE_LENGTH = 20;

export function assertUploadSize(byteCount) {
  if (byteCount === 0) throw new DomainError('emptyFile', 'The file is empty.');
  if (byteCount > MAX_UPLOAD_BYTES) {
    const sizeMb = Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
    const limitMb = MAX_UPLOAD_BYTES / BYTES_PER_MEGABYTE;
    throw new DomainError('fileTooLarge', `The file is ${sizeMb} MB; the limit is ${limitMb} MB.`, {
      sizeMb,
      limitMb,
    });
  }
}

/**
 * A wide file has one `measurement` column per metric. A long file has one `value` column, named
 * by its `metricName` columns.
 */
export const COLUMN_ROLES = [
  'measurement',
  'ignore',
  'timestamp',
  'time',
  'latitude',
  'longitude',
  'metricName',
  'value',
  'unit',
  'year',
  'month',
  'day',
  'dayOfYear',
  'minute',
  'second',
  'utcOffset',
];

/** Every other role belongs to at most one column. */
export const REPEATABLE_COLUMN_ROLES = ['measurement', 'ignore', 'metricName'];

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'];

const columnMappingSchema = object({
  role: string().oneOf(COLUMN_ROLES, 'invalidMapping').required('invalidMapping'),
  name: string()
    .max(MAX_METRIC_NAME_LENGTH, 'metricNameTooLong')
    .when('role', {
      is: 'measurement',
      then: (schema) => schema.required('metricNameRequired').matches(/\S/, 'metricNameRequired'),
    }),
  unit: string().max(MAX_UNIT_LENGTH, 'unitTooLong'),
});

function isCalendarDay(dayKey) {
  return /^\d{4}-\d\d-\d\d$/.test(dayKey) && Boolean(new Date(dayKey).toJSON()?.startsWith(dayKey));
}

/** How to turn a file's table into readings. The server proposes every key that is left out. */
export const mappingSchema = object({
  tableName: string().max(300, 'invalidMapping').nullable(),
  columns: array(columnMappingSchema).max(MAX_IMPORT_COLUMNS, 'invalidMapping'),
  timeZone: string().test(
    'timeZone',
    'invalidTimeZone',
    (zone) => zone === undefined || isValidTimeZone(zone),
  ),
  dateOrder: string().oneOf(DATE_ORDERS, 'invalidMapping').nullable(),
  decimalMark: string().oneOf(['.', ','], 'invalidMapping').nullable(),
  coordinateSystem: string()
    .matches(/^(EPSG:\d{4,5}|none)$/, 'invalidMapping')
    .nullable(),
  missingCodes: array(
    string().required('invalidMapping').max(MAX_MISSING_CODE_LENGTH, 'invalidMapping'),
  ).max(MAX_MISSING_CODES, 'invalidMapping'),
  fixedPosition: tuple([
    number().required('invalidMapping').min(-180, 'invalidMapping').max(180, 'invalidMapping'),
    number().required('invalidMapping').min(-90, 'invalidMapping').max(90, 'invalidMapping'),
  ]).nullable(),
  fixedDayKey: string()
    .nullable()
    .test('fixedDayKey', 'invalidMapping', (key) => typeof key !== 'string' || isCalendarDay(key)),
  isMidnightEndOfDay: boolean().nullable(),
})
  .nullable()
  .default(undefined);
