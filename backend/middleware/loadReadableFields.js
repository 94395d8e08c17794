import pMap, { pMapSkip } from 'p-map';
import { array, object } from 'yup';
import { documentIdSchema } from './documentIdSchema.js';
import { requireFieldRole } from './requireFieldRole.js';

const MAX_FIELD_COUNT = 2000;
const READ_CONCURRENCY = 30;

export const fieldIdsSchema = object({
  fieldIds: array(documentIdSchema).required().max(MAX_FIELD_COUNT),
});

/** The fields of `fieldIds` that `caller` may read. One that was just lost does not fail the rest. */
export function loadReadableFields(caller, fieldIds) {
  const loadField = (fieldId) =>
    requireFieldRole(caller, fieldId, 'viewer').catch((error) => {
      if (error.code === 'permission-denied') return pMapSkip;
      throw error;
    });
  return pMap(new Set(fieldIds), loadField, { concurrency: READ_CONCURRENCY });
}
