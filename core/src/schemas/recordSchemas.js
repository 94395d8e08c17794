import { number, object, string, tuple } from 'yup';
import { cleaningSettingsSchema } from '../operations/cleaning/settings.js';
import { getMarkerKind, parseMarkerGeometry } from '../records/markerGeometry.js';
import {
  MAX_ENTRY_TEXT_LENGTH,
  MAX_MARKER_GEOMETRY_LENGTH,
  MAX_MARKER_NAME_LENGTH,
  MAX_MARKER_NOTE_LENGTH,
} from '../records/recordLimits.js';
import { ENTRY_CATEGORIES, getPhotoPath } from '../records/eventTypes.js';
import { RECORD_TYPES } from '../records/recordTypes.js';
import { priceRecordSchema } from '../results/prices.js';
import { scoutingRoundSchema } from '../scouting/roundSchema.js';
import { seasonRecordSchema } from '../seasons/seasonSchema.js';
import { mixSchema, treatmentSchema } from './treatmentSchema.js';
import { zoneMapSchema } from '../zones/zoneMapSchema.js';
import { prescriptionSchema } from '../prescriptions/prescriptionSchema.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const MAX_OCCURRED_AT_MS = Date.UTC(2100, 0, 1);
const MAX_UID_LENGTH = 128;
const MAX_HARVEST_TONNES = 1_000_000;
const MAX_HARVEST_MOISTURE_PCT = 95;

export const markerDetailsSchema = object({
  name: string()
    .trim()
    .required('markerNameRequired')
    .max(MAX_MARKER_NAME_LENGTH, 'markerNameTooLong'),
  note: string().trim().max(MAX_MARKER_NOTE_LENGTH, 'markerNoteTooLong'),
});

/** What the weighbridge said. It is one value, so an edit changes both numbers or neither. */
const harvestSchema = object({
  massTonnes: number()
    .typeError('harvestMassInvalid')
    .required('harvestMassRequired')
    .positive('harvestMassInvalid')
    .max(MAX_HARVEST_TONNES, 'harvestMassTooLarge'),
  moisturePct: number()
    .typeError('harvestMoistureInvalid')
    .positive('harvestMoistureInvalid')
    .max(MAX_HARVEST_MOISTURE_PCT, 'harvestMoistureInvalid'),
})
  .noUnknown('recordInvalid')
  .default(undefined);

export const entryDetailsSchema = object({
  category: string().required('recordInvalid').oneOf(ENTRY_CATEGORIES, 'recordInvalid'),
  occurredAt: number()
    .typeError('entryTimeInvalid')
    .required('entryTimeInvalid')
    .min(0, 'entryTimeInvalid')
    .max(MAX_OCCURRED_AT_MS, 'entryTimeInvalid'),
  text: string().trim().max(MAX_ENTRY_TEXT_LENGTH, 'entryTextTooLong'),
  treatment: treatmentSchema,
  harvest: harvestSchema,
});

const linkSchemas = {
  cellId: string().matches(/^\d{1,7}_\d{1,7}$/, 'recordInvalid'),
  position: tuple([number().required().min(-180).max(180), number().required().min(-90).max(90)]),
  markerId: string().matches(UUID_PATTERN, 'recordInvalid'),
};

/** By collection, the content of a record with its `id`, times in ms and geometry as a string. */
export const recordContentSchemas = {
  cleaningSettings: cleaningSettingsSchema,
  prices: priceRecordSchema,
  seasons: seasonRecordSchema,
  prescriptions: prescriptionSchema,
  scoutingRounds: scoutingRoundSchema,
  zoneMaps: zoneMapSchema,
  markers: markerDetailsSchema.shape({
    geometry: string()
      .required('recordInvalid')
      .max(MAX_MARKER_GEOMETRY_LENGTH, 'markerTooDetailed')
      .test('matchesKind', 'recordInvalid', (json, { parent }) => {
        const geometry = parseMarkerGeometry(json);
        return geometry !== null && getMarkerKind(geometry) === parent.kind;
      }),
  }),
  events: entryDetailsSchema.shape({
    photoUrl: string().test(
      'isOwnPhoto',
      'recordInvalid',
      (photoUrl, { parent }) => photoUrl === undefined || photoUrl === getPhotoPath(parent.id),
    ),
    ...linkSchemas,
  }),
  plans: entryDetailsSchema.shape({
    ...linkSchemas,
    category: string().required('recordInvalid').oneOf(['treatment', 'other'], 'recordInvalid'),
    assigneeId: string().max(MAX_UID_LENGTH, 'recordInvalid'),
  }),
  mixes: mixSchema,
};

/** Every content key that an edit can change, with each map's keys in place of the map. */
export function listEditableKeys(collectionName) {
  const { contentKeys, mapKeys = [] } = RECORD_TYPES[collectionName];
  const { fields } = recordContentSchemas[collectionName];
  return contentKeys.flatMap((key) =>
    mapKeys.includes(key)
      ? Object.keys(fields[key].fields).map((innerKey) => `${key}.${innerKey}`)
      : key,
  );
}
