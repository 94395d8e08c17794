import { getCropKey, getPriceId, getSeasonId } from '@barazda/core';
import { zip } from 'd3-array';
import { uploadTestFile } from '../../test/support/imports.js';
import { closeClients, createUserClient } from '../stack/userClients.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './accounts.js';
import { DEMO_FIELDS, MAIN_FIELD } from './demoFields.js';
import { listFieldSeasons } from './schedule.js';
import { seedRecords } from './seedRecords.js';
import { simulateFarm } from './simulateFarm.js';
import { formatRainGaugeLog } from './simulateReadings.js';

/** Returns a Map from each of `fields` to its id. */
async function seedSharedFields({ owner, ...colleagues }, fields) {
  const response = await owner.call('importFields', {
    fields: fields.map(({ name, boundary, cellSizeM }, index) => ({
      name,
      boundary,
      cellSizeM,
      blockId: `DEMO${1 + (index % 4)}-A-26`,
      parcelId: String(index + 1),
    })),
  });
  for (const [role, user] of Object.entries(colleagues)) {
    await owner.call('inviteMember', { email: user.email, role, hasAllFields: true });
    await user.call('acceptInvites');
  }
  return new Map(
    zip(
      fields,
      response.fields.map(({ fieldId }) => fieldId),
    ),
  );
}

async function seedSeasons({ users, fields, fieldIds, todayKey }) {
  for (const field of fields) {
    for (const { harvestYear, crop, variety, sownOn } of listFieldSeasons(field, todayKey)) {
      await users.owner.call('saveSeason', {
        recordId: getSeasonId(fieldIds.get(field), harvestYear),
        changes: { crop, variety, ...(sownOn < todayKey && { sownOn }) },
      });
    }
  }
}

async function seedPrices({ users, fields, todayKey }) {
  const prices = fields
    .flatMap((field) => listFieldSeasons(field, todayKey).slice(0, -1))
    .flatMap(({ harvestYear, crop, price }) => [
      [getPriceId({ harvestYear }), { currency: 'HUF' }],
      [getPriceId({ harvestYear, cropKey: getCropKey(crop) }), price],
    ]);
  for (const [recordId, changes] of new Map(prices))
    await users.owner.call('savePrice', { recordId, changes });
}

async function seedUploads({ users: { owner }, fieldIds, todayKey, archive }) {
  const uploadId = await uploadTestFile(owner, archive, 'farm-data.zip');
  const preview = await owner.call('previewBatch', { uploadId });
  const { files, jobs } = await owner.call('importBatch', {
    uploadId,
    jobKeys: preview.jobs.map(({ key }) => key),
  });
  const failure = files.find(({ status }) => status !== 'ready') ?? jobs.find(({ error }) => error);
  if (failure)
    throw new Error(
      `importBatch left out ${failure.path ?? failure.key}: ${failure.error?.reason ?? failure.status}.`,
    );
  // A batch cannot route a file without positions.
  await owner.call('importCsv', {
    fieldId: fieldIds.get(MAIN_FIELD),
    kind: 'sensor',
    fileName: 'rain-gauge.csv',
    contentBase64: Buffer.from(formatRainGaugeLog(MAIN_FIELD, todayKey)).toString('base64'),
  });
}

/** Creates a result of `simulateFarm` through the real functions and rules, and returns `fieldIds`. */
export async function seedFarm(users, simulation) {
  const fieldIds = await seedSharedFields(users, simulation.fields);
  const farm = { ...simulation, users, fieldIds };
  await Promise.all([seedSeasons(farm), seedPrices(farm)]);
  await seedUploads(farm);
  await seedRecords(farm);
  return fieldIds;
}

export async function seedDemoFarm() {
  const simulation = await simulateFarm(DEMO_FIELDS);
  const users = {};
  for (const [role, account] of Object.entries(DEMO_ACCOUNTS)) {
    users[role] = await createUserClient({
      ...account,
      password: DEMO_PASSWORD,
      isEmailVerified: true,
    });
  }
  await seedFarm(users, simulation);
  await closeClients();
}
