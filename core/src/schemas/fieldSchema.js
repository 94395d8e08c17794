import { number, object, string } from 'yup';
import { CELL_SIZES_M } from '../boundaries/limits.js';

export const MAX_FIELD_NAME_LENGTH = 60;
const MAX_FIELD_CROP_LENGTH = 60;
export const MAX_PARCEL_ID_LENGTH = 60;

const parcelIdSchema = string().trim().nullable().max(MAX_PARCEL_ID_LENGTH, 'invalidRequest');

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
  // The land unit of the aid application: in Hungary, the MePAR block and the parcel in it.
  blockId: parcelIdSchema,
  parcelId: parcelIdSchema,
});
