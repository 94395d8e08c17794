import { number, object, string } from 'yup';
import { CELL_SIZES_M } from '../boundaries/limits.js';
import { emailSchema } from './accountSchemas.js';

export const MAX_FIELD_NAME_LENGTH = 60;
const MAX_FIELD_CROP_LENGTH = 60;

export const fieldDetailsSchema = object({
  name: string()
    .trim()
    .required('fieldNameRequired')
    .max(MAX_FIELD_NAME_LENGTH, 'fieldNameTooLong'),
  cellSizeM: number()
    .typeError('cellSizeInvalid')
    .required('cellSizeInvalid')
    .oneOf(CELL_SIZES_M, 'cellSizeInvalid'),
  crop: string().trim().nullable().max(MAX_FIELD_CROP_LENGTH, 'fieldCropTooLong'),
});

/** Firebase Authentication lower-cases addresses, so invitations do too. */
export const invitationSchema = object({ email: emailSchema.lowercase() });
