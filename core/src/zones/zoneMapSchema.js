import { array, number, object, string } from 'yup';
import { MAX_ZONE_CELLS_LENGTH } from './zoneCells.js';

export const MAX_ZONE_MAP_NAME_LENGTH = 60;
export const MAX_ZONE_DEFINITION_LENGTH = 20_000;

export const zoneMapSchema = object({
  name: string()
    .trim()
    .required('zoneMapNameRequired')
    .max(MAX_ZONE_MAP_NAME_LENGTH, 'zoneMapNameTooLong'),
  definition: string().required('recordInvalid').max(MAX_ZONE_DEFINITION_LENGTH, 'recordInvalid'),
  cells: string().required('recordInvalid').max(MAX_ZONE_CELLS_LENGTH, 'recordInvalid'),
});

/** The rules cannot look inside the JSON string `definition`, so its readers validate it. */
export const zoneDefinitionSchema = object({
  inputs: array(object({ selection: object().required(), label: string() }).required()).required(),
  zones: array(
    object({
      color: string().required(),
      level: number().required(),
      description: string(),
    }).required(),
  ).required(),
});
