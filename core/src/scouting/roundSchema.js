import { array, boolean, number, object, string, tuple } from 'yup';
import { SELECTION_KEYS } from '../layers/selection.js';

export const MAX_ROUND_NAME_LENGTH = 120;
export const MAX_ITINERARY_LENGTH = 10_000;

export const scoutingRoundSchema = object({
  name: string().required('recordInvalid').max(MAX_ROUND_NAME_LENGTH, 'recordInvalid'),
  itinerary: string().required('recordInvalid').max(MAX_ITINERARY_LENGTH, 'recordInvalid'),
});

const stopSchema = object({
  kind: string().required().oneOf(['weak', 'low', 'high', 'strong', 'reference']),
  position: tuple([
    number().required().min(-180).max(180),
    number().required().min(-90).max(90),
  ]).required(),
  areaHa: number(),
  mean: number(),
  category: string(),
  leftAt: number().min(0).max(Date.UTC(2100, 0)),
  isSkipped: boolean(),
});

/** The rules cannot look inside the JSON string `itinerary`, so its readers validate it. */
export const itinerarySchema = object({
  selection: object(Object.fromEntries(SELECTION_KEYS.map((key) => [key, string()]))).required(),
  unit: string().defined(),
  bushelWeightLb: number().nullable(),
  fieldMean: number(),
  stops: array(stopSchema.required()).required().min(1),
  finishedAt: stopSchema.fields.leftAt,
  eventId: string(),
});
