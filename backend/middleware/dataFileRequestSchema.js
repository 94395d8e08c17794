import {
  IMPORT_KINDS,
  MAX_LABEL_LENGTH,
  MAX_SENSOR_DEVICES,
  mappingSchema,
  sensorDeviceSchema,
} from '@barazda/core';
import { array, object, string } from 'yup';
import { documentIdSchema } from './documentIdSchema.js';

const optionalIdSchema = documentIdSchema.optional().nullable();

/** The language in which new fields and seasons are named. */
export const localeSchema = string().oneOf(['en', 'hu'], 'invalidRequest');

/** The path of a file within an uploaded archive. */
export const filePathSchema = string().strict().max(1000);

/** A file is an `uploadId`, or comes whole as `fileName` and `contentBase64`. */
function createFileRequestSchema(idKeys) {
  return object({
    ...Object.fromEntries(idKeys.map((key) => [key, optionalIdSchema])),
    fileName: string().strict().max(255),
    contentBase64: string().strict(),
  }).test(
    'hasFile',
    'invalidRequest',
    (request) =>
      idKeys.some((key) => request[key]) ||
      Boolean(request.fileName && request.contentBase64 !== undefined),
  );
}

export const fileRequestSchema = createFileRequestSchema(['uploadId']);

/**
 * What `previewImport` and `importCsv` share. `importId` reads that import's file again. Each item
 * of `sensorDevices` assigns a device of the file to an existing `deviceId`, or describes a new one.
 */
export const dataFileRequestSchema = createFileRequestSchema(['uploadId', 'importId']).shape({
  fieldId: documentIdSchema,
  kind: string().oneOf(IMPORT_KINDS, 'invalidRequest').nullable(),
  filePath: filePathSchema.nullable(),
  locale: localeSchema,
  mapping: mappingSchema,
  deviceId: optionalIdSchema,
  sensorDevices: array(
    sensorDeviceSchema.partial().shape({
      nameInFile: string().max(MAX_LABEL_LENGTH).nullable().default(null),
      deviceId: optionalIdSchema,
    }),
  )
    .max(MAX_SENSOR_DEVICES)
    .nullable(),
});
