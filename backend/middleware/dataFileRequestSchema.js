import { mappingSchema } from '@barazda/core';
import { object, string } from 'yup';
import { documentIdSchema } from './documentIdSchema.js';

/** The part of the request that `previewImport` and `importCsv` share. */
export const dataFileRequestSchema = object({
  fieldId: documentIdSchema,
  fileName: string().strict().required().max(255),
  contentBase64: string().strict().defined(),
  mapping: mappingSchema,
});
