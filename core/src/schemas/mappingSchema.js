import { array, boolean, number, object, string, tuple } from 'yup';
import { DomainError } from '../DomainError.js';
import { MOISTURE_BASES, QUANTITIES } from '../quantities/index.js';
import { isValidTimeZone } from '../time/index.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 1024 * BYTES_PER_MEGABYTE;
export const MAX_MACHINE_ROWS = 2_000_000;
/** Delimited text and XLSX, which are parsed as a whole, have lower limits. */
export const MAX_TEXT_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROWS = 100_000;
/** Fits a Firestore document. */
export const UPLOAD_PART_BYTES = 768 * 1024;
export const MAX_IMPORT_COLUMNS = 500;
export const MAX_IMPORT_READINGS = 30_000_000;
export const MAX_SENSOR_DEVICES = 50;
export const MAX_CATEGORY_COUNT = 1000;
export const MAX_LABEL_LENGTH = 60;
export const MAX_IMPORT_METRICS = 100;
export const MAX_METRIC_NAME_LENGTH = 100;
export const MAX_UNIT_LENGTH = 30;
export const MAX_MISSING_CODES = 20;
export const MAX_MISSING_CODE_LENGTH = 20;

export function assertUploadSize(byteCount, maxByteCount = MAX_TEXT_FILE_BYTES) {
  if (byteCount === 0) throw new DomainError('emptyFile', 'The file is empty.');
  if (byteCount > maxByteCount) {
    const sizeMb = Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
    const limitMb = maxByteCount / BYTES_PER_MEGABYTE;
    throw new DomainError('fileTooLarge', `The file is ${sizeMb} MB; the limit is ${limitMb} MB.`, {
      sizeMb,
      limitMb,
    });
  }
}

/** Refuses by name, before a byte is sent, what the reader would refuse by content. */
export function getUploadLimitBytes(fileName) {
  return /\.(csv|tsv|txt|xlsx|kml)$/i.test(fileName) ? MAX_TEXT_FILE_BYTES : MAX_UPLOAD_BYTES;
}

/**
 * A wide file has one `measurement` column per metric. A long file has one `value` column, named
 * by its `metricName` columns. A `category` holds labels, and `device` names each row's probe.
 */
export const COLUMN_ROLES = [
  'measurement',
  'ignore',
  'category',
  'device',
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

/** The roles of a raster's bands. A red and a near-infrared band together become NDVI. */
export const BAND_ROLES = ['measurement', 'category', 'red', 'nearInfrared', 'ignore'];

/** Every other role belongs to at most one column. */
export const REPEATABLE_COLUMN_ROLES = ['measurement', 'ignore', 'category', 'metricName'];

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'];

export const TEXT_ENCODINGS = [
  'utf-8',
  'windows-1250',
  'windows-1252',
  'windows-1251',
  'windows-1257',
  'iso-8859-2',
  'cp852',
  'utf-16',
];

const positionSchema = tuple([
  number().required('invalidMapping').min(-180, 'invalidMapping').max(180, 'invalidMapping'),
  number().required('invalidMapping').min(-90, 'invalidMapping').max(90, 'invalidMapping'),
]);

/** Without `quantityId` the header decides; null says that the column is no known quantity. */
const meaningSchema = object({
  quantityId: string()
    .oneOf(
      QUANTITIES.map(({ id }) => id),
      'invalidMapping',
    )
    .nullable(),
  moistureBasis: string().oneOf(MOISTURE_BASES, 'invalidMapping').nullable(),
});

const columnMappingSchema = meaningSchema.shape({
  role: string()
    .oneOf([...COLUMN_ROLES, ...BAND_ROLES], 'invalidMapping')
    .required('invalidMapping'),
  name: string()
    .max(MAX_METRIC_NAME_LENGTH, 'metricNameTooLong')
    .when('role', {
      is: (role) => role === 'measurement' || role === 'category',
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
  // The meanings chosen for a long file's metrics, which have no columns of their own.
  metrics: array(
    meaningSchema.shape({
      name: string().required('invalidMapping').max(MAX_METRIC_NAME_LENGTH, 'invalidMapping'),
    }),
  ).max(MAX_IMPORT_METRICS, 'invalidMapping'),
  encoding: string().oneOf(TEXT_ENCODINGS, 'invalidMapping').nullable(),
  bushelWeightLb: number().min(10, 'invalidMapping').max(100, 'invalidMapping').nullable(),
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
  fixedPosition: positionSchema.nullable(),
  fixedDayKey: string()
    .nullable()
    .test('fixedDayKey', 'invalidMapping', (key) => typeof key !== 'string' || isCalendarDay(key)),
  isMidnightEndOfDay: boolean().nullable(),
  reflectanceOffset: number().oneOf([0, -1000], 'invalidMapping').nullable(),
  // The fields chosen for a lab table's unmatched samples, by the first line of each group.
  sampleFields: array(
    object({
      line: number().integer('invalidMapping').required('invalidMapping'),
      fieldId: string().max(128, 'invalidMapping').nullable(),
    }),
  )
    .max(MAX_CATEGORY_COUNT, 'invalidMapping')
    .nullable(),
})
  .nullable()
  .default(undefined);

/** A null `position` leaves the device's readings where its files put them. */
export const sensorDeviceSchema = object({
  name: string().trim().required('deviceNameRequired').max(MAX_LABEL_LENGTH, 'deviceNameTooLong'),
  position: positionSchema.nullable(),
});
