import { IMPORT_KINDS, mappingSchema } from '@barazda/core';
import { array, object, string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { filePathSchema, localeSchema } from '../middleware/dataFileRequestSchema.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { describeBatch, isSingleFieldFile } from '../services/imports/batches/describeBatch.js';
import { planBatch } from '../services/imports/batches/planBatch.js';
import { removeBatch } from '../services/imports/batches/removeBatch.js';
import { storeBatch } from '../services/imports/batches/storeBatch.js';
import { FILE_FUNCTION_OPTIONS } from '../services/imports/storage/index.js';

const MAX_JOB_COUNT = 10_000;
/** The request is stored in one document, which holds 1 MiB. */
const MAX_ANSWER_BYTES = 700_000;

const uploadSchema = object({ uploadId: documentIdSchema });

/** `fieldId` and `kind` are those of the Uploads screen from which the upload was started. */
const previewSchema = uploadSchema.shape({
  fieldId: documentIdSchema.optional().nullable(),
  kind: string().oneOf(IMPORT_KINDS, 'invalidRequest').nullable(),
  locale: localeSchema,
  answers: array(object({ filePath: filePathSchema.required(), mapping: mappingSchema }))
    .nullable()
    .test(
      'size',
      'invalidRequest',
      (answers) => Buffer.byteLength(JSON.stringify(answers ?? [])) <= MAX_ANSWER_BYTES,
    ),
});

export const previewBatch = createCallable(
  { schema: previewSchema, ...FILE_FUNCTION_OPTIONS },
  async ({ data, caller }) => {
    const plan = await planBatch(caller, data);
    return (await isSingleFieldFile(plan)) ? { isSingleFieldFile: true } : describeBatch(plan);
  },
);

export const importBatch = createCallable(
  {
    schema: previewSchema
      .shape({ jobKeys: array(string().required().max(20)).required().min(1).max(MAX_JOB_COUNT) })
      .noUnknown(),
    ...FILE_FUNCTION_OPTIONS,
  },
  ({ data, caller }) => storeBatch(caller, data),
);

export const undoBatch = createCallable(
  { schema: uploadSchema, memory: '512MiB', timeoutSeconds: FILE_FUNCTION_OPTIONS.timeoutSeconds },
  ({ data, caller }) => removeBatch(caller, data.uploadId),
);
