import { object, string } from 'yup';

/** The request keys of one queued edit, as `applyRecordChanges` takes them. */
export const recordEditSchema = object({
  changes: object().strict().required(),
  baseValues: object().strict().default(undefined),
  editId: string().uuid(),
});
