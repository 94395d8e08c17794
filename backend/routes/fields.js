import { MAX_BATCH_FIELD_COUNT, fieldDetailsSchema } from '@barazda/core';
import { array, lazy, mixed, object, string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { createFields } from '../services/fields/createFields.js';
import { updateField } from '../services/fields/updateField.js';

const newFieldSchema = fieldDetailsSchema.shape({
  boundary: mixed().required('polygonMalformed'),
  idempotencyKey: string().strict().nullable().min(1).max(200),
});

const fieldEditSchema = newFieldSchema.partial().shape({
  fieldId: documentIdSchema,
  name: newFieldSchema.fields.name.optional().min(1, 'fieldNameRequired'),
  baseBoundary: mixed(),
});

export const saveField = createCallable(
  {
    schema: lazy((data) => (data.fieldId == null ? newFieldSchema : fieldEditSchema)),
    memory: '512MiB',
  },
  async ({ data, caller }) =>
    data.fieldId ? updateField(caller, data) : (await createFields(caller, [data]))[0],
);

/** `saveField` for a batch of new fields: all of them are created, or none. */
export const importFields = createCallable(
  {
    schema: object({
      fields: array(newFieldSchema.required()).required().min(1).max(MAX_BATCH_FIELD_COUNT),
    }),
    memory: '512MiB',
  },
  async ({ data, caller }) => ({ fields: await createFields(caller, data.fields) }),
);
