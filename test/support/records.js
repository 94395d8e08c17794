import { randomUUID } from 'node:crypto';
import {
  CLEANING_RULES,
  MAX_CLOCK_SKEW_MS,
  MAX_ENTRY_TEXT_LENGTH,
  MAX_ITINERARY_LENGTH,
  MAX_MARKER_GEOMETRY_LENGTH,
  MAX_MARKER_NAME_LENGTH,
  MAX_MARKER_NOTE_LENGTH,
  MAX_ROUND_NAME_LENGTH,
  TREATMENT_LIMITS,
  MAX_ZONE_CELLS_LENGTH,
  MAX_ZONE_DEFINITION_LENGTH,
  MAX_ZONE_MAP_NAME_LENGTH,
  PRESCRIPTION_LIMITS,
  createRecordDocument,
  createRecordIdentity,
  createRecordVersion,
} from '@barazda/core';
import { doc, setDoc } from 'firebase/firestore';

const POINT_JSON = JSON.stringify({ type: 'Point', coordinates: [20.2001, 47.1001] });

const createBuilder = (collectionName, content) => (user, fieldId, overrides) => {
  const nowMs = Date.now();
  const identity = createRecordIdentity(collectionName, { id: randomUUID(), fieldId, user, nowMs });
  return { ...createRecordVersion(collectionName, identity, content, nowMs), ...overrides };
};

export const buildEntry = (user, fieldId, overrides) =>
  createBuilder('events', { category: 'observation', text: 'Aphids' })(user, fieldId, {
    occurredAt: Date.now(),
    ...overrides,
  });

export const buildMarker = createBuilder('markers', {
  kind: 'point',
  geometry: POINT_JSON,
  name: 'Wet corner',
});

export const buildPlan = (user, fieldId, overrides) =>
  createBuilder('plans', { category: 'treatment', occurredAt: Date.UTC(2099, 0) })(user, fieldId, {
    jobId: randomUUID(),
    ...overrides,
  });

export const buildMix = (user, overrides) =>
  createBuilder('mixes', { name: 'T1', treatment: { product: 'Fungicide' } })(
    user,
    undefined,
    overrides,
  );

export const RECORD_BUILDERS = {
  prescriptions: createBuilder('prescriptions', {
    seasonId: 'field_2027_1',
    product: 'Lime',
    rateUnit: 'kg/ha',
    rates: [3000, 0],
    zoneMapName: 'pH',
    zoneDefinition: '{}',
    zoneCells: '{}',
  }),
  plans: buildPlan,
  scoutingRounds: createBuilder('scoutingRounds', { name: 'Yield', itinerary: '{}' }),
  zoneMaps: createBuilder('zoneMaps', { name: 'Lime', definition: '{}', cells: '{}' }),
  events: buildEntry,
  markers: buildMarker,
  cleaningSettings: createBuilder('cleaningSettings', {
    dayKey: '2026-07-14',
    disabledRules: 'turn',
  }),
};

/** Writes `record` as `user`, through the security rules, and returns it. */
export async function writeTestRecord(user, collectionName, record) {
  await setDoc(doc(user.firestore, collectionName, record.id), createRecordDocument(record));
  return record;
}

const createText = (length) => 'ő'.repeat(length);

const ACTIVITY_LIMIT_CHANGES = {
  category: 'treatment',
  text: '🌽'.repeat(MAX_ENTRY_TEXT_LENGTH / 2),
  cellId: '3_4',
  position: [-180, 90],
  markerId: randomUUID(),
  treatment: {
    product: createText(TREATMENT_LIMITS.productLength),
    authorisationNumber: createText(TREATMENT_LIMITS.authorisationNumberLength),
    crop: createText(TREATMENT_LIMITS.cropLength),
    dose: TREATMENT_LIMITS.dose,
    doseUnit: 'fl oz/ac',
    areaHa: TREATMENT_LIMITS.areaHa,
    eppoCode: 'TRZAW',
    growthStage: '09',
    jobType: 'fertilising',
    extraProducts: `[${'{"product":"Urea"}'.padEnd(TREATMENT_LIMITS.extraProductsLength - 2)}]`,
    target: createText(TREATMENT_LIMITS.textLength),
    operator: createText(TREATMENT_LIMITS.textLength),
    waterLPerHa: TREATMENT_LIMITS.waterLPerHa,
    seedsPerHa: TREATMENT_LIMITS.seedsPerHa,
    preHarvestDays: TREATMENT_LIMITS.preHarvestDays,
    densityKgPerL: TREATMENT_LIMITS.densityKgPerL,
    nitrogenPct: 100,
    phosphatePct: 0,
    potashPct: 0,
  },
};

/** Changes at the limits, which both the rules and `updateRecordAsFieldOwner` must accept. */
export const LIMIT_CHANGES = {
  prescriptions: {
    product: createText(PRESCRIPTION_LIMITS.productLength),
    rateUnit: 'seeds/ac',
    rates: Array(PRESCRIPTION_LIMITS.zoneCount).fill(32_375.125),
    flatRate: 0,
    zoneCells: '0'.repeat(MAX_ZONE_CELLS_LENGTH),
    untreatedAreas: '0'.repeat(PRESCRIPTION_LIMITS.untreatedAreasLength),
  },
  scoutingRounds: {
    name: createText(MAX_ROUND_NAME_LENGTH),
    itinerary: 'a'.repeat(MAX_ITINERARY_LENGTH),
  },
  zoneMaps: {
    name: createText(MAX_ZONE_MAP_NAME_LENGTH),
    definition: 'a'.repeat(MAX_ZONE_DEFINITION_LENGTH),
    cells: 'a'.repeat(MAX_ZONE_CELLS_LENGTH),
  },
  cleaningSettings: { disabledRules: CLEANING_RULES.join() },
  markers: {
    name: createText(MAX_MARKER_NAME_LENGTH),
    note: createText(MAX_MARKER_NOTE_LENGTH),
    geometry: `{${POINT_JSON.slice(1).padStart(MAX_MARKER_GEOMETRY_LENGTH - 1)}`,
  },
  events: { ...ACTIVITY_LIMIT_CHANGES, harvest: { massTonnes: 1_000_000, moisturePct: 95 } },
  plans: { ...ACTIVITY_LIMIT_CHANGES, assigneeId: 'a'.repeat(128) },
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
  prescriptions: {
    ...INVALID_RECORD_CHANGES,
    'a malformed seasonId': { seasonId: '2027' },
    'an empty product': { product: '' },
    'a long product': { product: createText(PRESCRIPTION_LIMITS.productLength + 1) },
    'an unknown rateUnit': { rateUnit: 'kg' },
    'no rates': { rates: [] },
    'a negative rate': { rates: [100, -1] },
    'a rate as text': { rates: ['100'] },
    'too many rates': { rates: Array(PRESCRIPTION_LIMITS.zoneCount + 1).fill(1) },
    'a negative flatRate': { flatRate: -1 },
    'long untreatedAreas': {
      untreatedAreas: '0'.repeat(PRESCRIPTION_LIMITS.untreatedAreasLength + 1),
    },
  },
  scoutingRounds: {
    ...INVALID_RECORD_CHANGES,
    'an empty name': { name: '' },
    'a long name': { name: createText(MAX_ROUND_NAME_LENGTH + 1) },
    'a long itinerary': { itinerary: 'a'.repeat(MAX_ITINERARY_LENGTH + 1) },
    'an itinerary as a list': { itinerary: [0, 1] },
  },
  zoneMaps: {
    ...INVALID_RECORD_CHANGES,
    'an empty name': { name: '' },
    'a long name': { name: createText(MAX_ZONE_MAP_NAME_LENGTH + 1) },
    'a long definition': { definition: 'a'.repeat(MAX_ZONE_DEFINITION_LENGTH + 1) },
    'long cells': { cells: 'a'.repeat(MAX_ZONE_CELLS_LENGTH + 1) },
    'cells as a list': { cells: [0, 1] },
  },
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
    'a malformed jobId': { jobId: 'job' },
    'an unknown jobType': { treatment: { jobType: 'respraying' } },
    'extraProducts that are not a string': { treatment: { extraProducts: [{ product: 'Urea' }] } },
    'a long target': { treatment: { target: createText(TREATMENT_LIMITS.textLength + 1) } },
    'a fractional preHarvestDays': { treatment: { preHarvestDays: 1.5 } },
    'a nutrient over 100%': { treatment: { nitrogenPct: 101 } },
    'a waterLPerHa that is text': { treatment: { waterLPerHa: '200' } },
  },
  plans: {
    ...INVALID_RECORD_CHANGES,
    'no jobId': { jobId: null },
    'a planned observation': { category: 'observation' },
    'a long assigneeId': { assigneeId: 'a'.repeat(129) },
    'a negative dose': { treatment: { dose: -1, doseUnit: 'l/ha' } },
  },
};
