import { sensorDeviceSchema } from '@barazda/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { object } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { dataFileRequestSchema } from '../middleware/dataFileRequestSchema.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { collections } from '../models/collections.js';
import { importDataFile } from '../services/imports/importDataFile.js';
import { saveSensorDevice } from '../services/imports/sensorDevices.js';
import {
  FILE_FUNCTION_OPTIONS,
  deleteStoredImport,
  finishInterruptedImports,
} from '../services/imports/storage/index.js';
import { removeStaleCellValues } from '../services/layers/storedCellValues.js';
import { removeExpiredUploads } from '../services/uploads/index.js';

export const importCsv = createCallable(
  {
    schema: dataFileRequestSchema.shape({
      kind: dataFileRequestSchema.fields.kind.required('invalidRequest'),
    }),
    ...FILE_FUNCTION_OPTIONS,
  },
  async ({ data: request, caller }) => {
    const field = await requireFieldRole(caller, request.fieldId, 'member');
    return importDataFile({ caller, field, request });
  },
);

export const deleteImport = createCallable(
  { schema: object({ importId: documentIdSchema }) },
  async ({ data: { importId }, caller }) => {
    const record = (await collections.imports().doc(importId).get()).data();
    if (!record) {
      throw createHttpsError('permission-denied', 'forbidden', `No access to import ${importId}.`);
    }
    const requiredRole = record.createdBy === caller.uid ? 'member' : 'owner';
    const field = await requireFieldRole(caller, record.fieldId, requiredRole);
    await deleteStoredImport(importId);
    await removeStaleCellValues(field);
  },
);

export const updateSensorDevice = createCallable(
  {
    schema: sensorDeviceSchema
      .partial()
      .shape({ fieldId: documentIdSchema, deviceId: documentIdSchema }),
  },
  ({ data: { fieldId, deviceId, name, position }, caller }) =>
    saveSensorDevice({ caller, fieldId, deviceId, name, position }),
);

export const cleanUpImports = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  async () => {
    await finishInterruptedImports();
    await removeExpiredUploads();
  },
);
