import { IMPORT_KINDS } from '@barazda/core';
import { object, string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { dataFileRequestSchema } from '../middleware/dataFileRequestSchema.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { decodeUpload } from '../services/files/index.js';
import { importDataFile } from '../services/imports/importDataFile.js';
import {
  IMPORT_TIMEOUT_SECONDS,
  deleteStoredImport,
  findImport,
} from '../services/imports/storage/index.js';

export const importCsv = createCallable(
  {
    schema: dataFileRequestSchema.shape({
      kind: string().required('invalidRequest').oneOf(IMPORT_KINDS, 'invalidRequest'),
      deviceId: documentIdSchema.optional().nullable(),
    }),
    memory: '1GiB',
    // A file at the limits takes most of the instance's memory.
    concurrency: 1,
    timeoutSeconds: IMPORT_TIMEOUT_SECONDS,
  },
  async ({ data: { fieldId, kind, fileName, contentBase64, mapping, deviceId }, caller }) => {
    const field = await requireFieldRole(caller, fieldId, 'member');
    const bytes = decodeUpload(contentBase64);
    return importDataFile({ caller, field, kind, fileName, bytes, mapping, deviceId });
  },
);

export const deleteImport = createCallable(
  { schema: object({ importId: documentIdSchema }) },
  async ({ data: { importId }, caller }) => {
    const record = await findImport(importId);
    if (!record) {
      throw createHttpsError('permission-denied', 'forbidden', `No access to import ${importId}.`);
    }
    const requiredRole = record.createdBy === caller.uid ? 'member' : 'owner';
    await requireFieldRole(caller, record.fieldId, requiredRole);
    await deleteStoredImport(importId);
  },
);
