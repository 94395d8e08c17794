import { IMPORT_KINDS, SELECTION_KEYS } from '@barazda/core';
import { object, string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { storeCellValues } from '../services/layers/storedCellValues.js';

const MAX_SELECTION_VALUE_LENGTH = 500;

const selectionSchema = object({
  ...Object.fromEntries(
    [...SELECTION_KEYS, 'disabledRules'].map((key) => [
      key,
      string().max(MAX_SELECTION_VALUE_LENGTH),
    ]),
  ),
  source: string()
    .required()
    .oneOf([...IMPORT_KINDS, 'maps']),
});

export const computeCellValues = createCallable(
  {
    schema: object({ fieldId: documentIdSchema, selection: selectionSchema }),
    requestQuota: 'layerComputations',
    memory: '1GiB',
    // An operation at the row limit takes about a third of the instance's memory.
    concurrency: 2,
  },
  async ({ data: { fieldId, selection }, caller }) =>
    storeCellValues(await requireFieldRole(caller, fieldId, 'viewer'), selection),
);
