// What an entry and a plan have in common.
const ACTIVITY_KEYS = [
  'category',
  'occurredAt',
  'text',
  'cellId',
  'position',
  'markerId',
  'treatment',
];
const ACTIVITY_MERGING = {
  mapKeys: ['treatment'],
  keyGroups: [
    ['position', 'cellId', 'markerId'],
    ['treatment.dose', 'treatment.doseUnit'],
  ],
};

/**
 * Every collection, by name. The queue, exports and account erasure all follow this table.
 *
 * - `parent`: erasing this 'field' or 'user' erases the document.
 * - `parentKey`: the key that holds the parent's id; without it, the document's id is the parent's.
 * - `hasAuthor`: it has `createdByName`, which erasing the author's account clears.
 * - `hasStoredBytes`: its `storedBytes` counts towards the quota of the account in `createdBy`.
 * - `contentKeys`: it goes through the device's queue, and an edit may change these keys.
 * - `mapKeys`: content keys whose own keys are edited separately, as in 'treatment.dose'.
 * - `keyGroups`: keys that make one value together, so an edit changes all of them or none.
 * - `identity`: fixed values that mark a user's record. Without it, a record has `createdAt`.
 */
export const RECORD_TYPES = {
  users: { parent: 'user' },
  quotas: { parent: 'user' },
  // The tombstone that an erased account leaves.
  deletedAccounts: {},
  fields: { parent: 'user', parentKey: 'ownerId' },
  gridCells: { parent: 'field' },
  weatherCache: { parent: 'field' },
  memberships: { parent: 'field', parentKey: 'fieldId' },
  teamGrants: { parent: 'user', parentKey: 'ownerId' },
  markers: {
    parent: 'field',
    parentKey: 'fieldId',
    hasAuthor: true,
    contentKeys: ['kind', 'geometry', 'name', 'note'],
    keyGroups: [['geometry', 'kind']],
  },
  events: {
    parent: 'field',
    parentKey: 'fieldId',
    hasAuthor: true,
    contentKeys: [...ACTIVITY_KEYS, 'photoUrl', 'harvest'],
    ...ACTIVITY_MERGING,
    identity: { source: 'user' },
  },
  // An entry that is yet to be made, with its planned time in `occurredAt`.
  plans: {
    parent: 'field',
    parentKey: 'fieldId',
    hasAuthor: true,
    contentKeys: [...ACTIVITY_KEYS, 'assigneeId'],
    ...ACTIVITY_MERGING,
  },
  mixes: { parent: 'user', parentKey: 'createdBy', contentKeys: ['name', 'treatment'] },
  weatherHours: { parent: 'field', parentKey: 'fieldId' },
  // Not a collection: these are the `seasonRecords` of a field, erased and exported with it.
  seasons: { contentKeys: ['crop', 'variety', 'sownOn', 'standardMoisturePct', 'bushelWeightLb'] },
  cleaningSettings: {
    parent: 'field',
    parentKey: 'fieldId',
    hasAuthor: true,
    contentKeys: ['dayKey', 'disabledRules'],
  },
  photos: { parent: 'field', parentKey: 'fieldId' },
  imports: { parent: 'field', parentKey: 'fieldId', hasAuthor: true, hasStoredBytes: true },
  uploads: { parent: 'user', parentKey: 'createdBy', hasStoredBytes: true },
  uploadParts: { parent: 'user', parentKey: 'createdBy' },
  sensorDevices: { parent: 'field', parentKey: 'fieldId' },
  readings: { parent: 'field', parentKey: 'fieldId' },
  cellValues: { parent: 'field', parentKey: 'fieldId' },
  importBatches: { parent: 'user', parentKey: 'createdBy' },
  zoneMaps: {
    parent: 'field',
    parentKey: 'fieldId',
    hasAuthor: true,
    contentKeys: ['name', 'definition', 'cells'],
    keyGroups: [['cells', 'definition']],
  },
  scoutingRounds: {
    parent: 'field',
    parentKey: 'fieldId',
    hasAuthor: true,
    contentKeys: ['name', 'itinerary'],
  },
  fieldDigests: { parent: 'field' },
  weatherAreas: { parent: 'user', parentKey: 'ownerId' },
  // Leases and the count of provider calls, without personal data.
  weatherRequests: {},
  prescriptions: {
    parent: 'field',
    parentKey: 'fieldId',
    hasAuthor: true,
    contentKeys: [
      'seasonId',
      'product',
      'rateUnit',
      'rates',
      'flatRate',
      'zoneMapName',
      'zoneDefinition',
      'zoneCells',
      'untreatedAreas',
    ],
    keyGroups: [['rates', 'rateUnit', 'flatRate']],
  },
  priceLists: { parent: 'user', parentKey: 'ownerId' },
  // Not a collection: these are the `records` of a price list, erased and exported with it.
  prices: { contentKeys: ['pricePerTonne', 'costPerHa', 'currency'] },
};

/** The rows of `RECORD_TYPES` that satisfy `predicate`, each with its `collectionName`. */
export function listRecordTypes(predicate) {
  return Object.entries(RECORD_TYPES)
    .map(([collectionName, recordType]) => ({ collectionName, ...recordType }))
    .filter(predicate);
}
