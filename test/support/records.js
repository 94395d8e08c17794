import { randomUUID } from 'node:crypto';
import {
  CLEANING_RULES,
  MAX_CLOCK_SKEW_MS,
  MAX_ENTRY_TEXT_LENGTH,
  MAX_MARKER_GEOMETRY_LENGTH,
  MAX_MARKER_NAME_LENGTH,
  MAX_MARKER_NOTE_LENGTH,
  TREATMENT_LIMITS,
  createRecordDocument,
  createRecordIdentity,
  createRecordVersion,
} from '@barazda/core';
import { doc, setDoc } from 'firebase/firestore';

const POINT_JSON = JSON.stringify({ type: 'Point', coordinates: [20.2001, 47.1001] });

function buildRecord(collectionName, user, fieldId, content) {
  const nowMs = Date.now();
  const identity = createRecordIdentity(collectionName, { id: randomUUID(), fieldId, user, nowMs });
  return createRecordVersion(collectionName, identity, content, nowMs);
}

export const buildEntry = (user, fieldId, overrides) => ({
  ...buildRecord('events', user, fieldId, {
    category: 'observation',
    occurredAt: Date.now(),
    text: 'Aphids',
  }),
  ...overrides,
});

export const buildMarker = (user, fieldId, overrides) => ({
  ...buildRecord('markers', user, fieldId, {
    kind: 'point',
    geometry: POINT_JSON,
    name: 'Wet corner',
  }),
  ...overrides,
});

const buildCleaningSettings = (user, fieldId, overrides) => ({
  ...buildRecord('cleaningSettings', user, fieldId, {
    dayKey: '2026-07-14',
    disabledRules: 'turn',
  }),
  ...overrides,
});

export const RECORD_BUILDERS = {
  events: buildEntry,
  markers: buildMarker,
  cleaningSettings: buildCleaningSettings,
};

/** Writes `record` as `user`, through the security rules, and returns it. */
export async function writeTestRecord(user, collectionName, record) {
  await setDoc(doc(user.firestore, collectionName, record.id), createRecordDocument(record));
  return record;
}

const createText = (length) => 'ő'.repeat(length);

/** Changes at the limits, which both the rules and `updateRecordAsFieldOwner` must accept. */
export const LIMIT_CHANGES = {
  cleaningSettings: { disabledRules: CLEANING_RULES.join() },
  markers: {
    name: createText(MAX_MARKER_NAME_LENGTH),
    note: createText(MAX_MARKER_NOTE_LENGTH),
    geometry: `{${POINT_JSON.slice(1).padStart(MAX_MARKER_GEOMETRY_LENGTH - 1)}`,
  },
  events: {
    category: 'treatment',
    text: '🌽'.repeat(MAX_ENTRY_TEXT_LENGTH / 2),
    cellId: '3_4',
    position: [-180, 90],
    markerId: randomUUID(),
    harvest: { massTonnes: 1_000_000, moisturePct: 95 },
    treatment: {
      product: createText(TREATMENT_LIMITS.productLength),
      authorisationNumber: createText(TREATMENT_LIMITS.authorisationNumberLength),
      crop: createText(TREATMENT_LIMITS.cropLength),
      dose: TREATMENT_LIMITS.dose,
      doseUnit: 'fl oz/ac',
      areaHa: TREATMENT_LIMITS.areaHa,
      eppoCode: 'TRZAW',
      growthStage: '09',
    },
  },
};

const INVALID_RECORD_CHANGES = {
  'an unknown key': { role: 'owner' },
  'another schemaVersion': { schemaVersion: 2 },
  'a long editLog': { editLog: createText(4001) },
  'a non-boolean deleted': { deleted: 'yes' },
  'an updatedAt over a day ahead': { updatedAt: Date.now() + 1.5 * MAX_CLOCK_SKEW_MS },
};

/** Changes that both the rules and `updateRecordAsFieldOwner` must refuse. */
export const INVALID_CHANGES = {
  cleaningSettings: {
    ...INVALID_RECORD_CHANGES,
    'a malformed dayKey': { dayKey: '14 July' },
    'long disabledRules': { disabledRules: 'a'.repeat(201) },
  },
  markers: {
    ...INVALID_RECORD_CHANGES,
    'an empty name': { name: '' },
    'a long name': { name: createText(MAX_MARKER_NAME_LENGTH + 1) },
    'a numeric name': { name: 7 },
    'a long note': { note: createText(MAX_MARKER_NOTE_LENGTH + 1) },
    'an unknown kind': { kind: 'line' },
    'a long geometry': { geometry: `{${POINT_JSON.slice(1).padStart(MAX_MARKER_GEOMETRY_LENGTH)}` },
  },
  events: {
    ...INVALID_RECORD_CHANGES,
    'a forged source': { source: 'sensor' },
    'a server category': { category: 'weather' },
    'a server summary': { importSummary: { rowsOk: 1 } },
    'a long text': { text: createText(MAX_ENTRY_TEXT_LENGTH + 1) },
    'a time before 1970': { occurredAt: -1000 },
    "another event's photo": { photoUrl: `photos/${randomUUID()}` },
    'an external photo': { photoUrl: 'https://example.com/photo.jpg' },
    'a malformed cellId': { cellId: 'A1' },
    'a position out of range': { position: [20, 91] },
    'a position of three numbers': { position: [20, 47, 90] },
    'a malformed markerId': { markerId: 'marker' },
    'an unknown treatment key': { treatment: { price: 1 } },
    'a long product': { treatment: { product: createText(TREATMENT_LIMITS.productLength + 1) } },
    'a negative dose': { treatment: { dose: -1, doseUnit: 'l/ha' } },
    'a weighing without a mass': { harvest: { moisturePct: 14 } },
    'a mass of zero': { harvest: { massTonnes: 0 } },
    'a moisture of 100%': { harvest: { massTonnes: 1, moisturePct: 100 } },
    'an unknown harvest key': { harvest: { massTonnes: 1, price: 1 } },
    'a dose without a unit': { treatment: { dose: 1 } },
  },
};
