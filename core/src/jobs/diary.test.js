import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';

import { readSheetRecords } from '../../../test/support/readSheetRecords.js';
import { createSprayDiary } from '../exports/index.js';
import { mergeQueuedRecords } from '../records/index.js';
import { encodeProducts, listDiaryFixes, listDiaryRows } from './index.js';

const LOCALIZATION = { translate: (key) => key.split('.').at(-1), unitSystem: 'metric' };
const YEAR_2026 = { firstDayKey: '2026-01-01', lastDayKey: '2026-12-31' };
const field = {
  id: 'field',
  name: 'Nagy-dűlő',
  areaHa: 20,
  timeZone: 'Europe/Budapest',
  blockId: 'KX7N2-A-18',
  parcelId: '7',
  seasonRecords: [{ id: 'field_2026_1', crop: 'Winter wheat' }],
};
const createEntry = (time, products, treatment, properties) => ({
  id: time,
  category: 'treatment',
  occurredAt: Date.parse(time),
  createdByName: 'Member',
  position: [20, 47],
  treatment: { areaHa: 20, ...encodeProducts(products), ...treatment },
  ...properties,
});
const pickColumns = (rows, keys) => rows.map((row) => keys.map((key) => row[key]));

it("lists a row per product, with the land unit and the hour's weather", async () => {
  const products = [
    { product: 'Fungicide', authorisationNumber: '04.2/1', dose: 1.5, doseUnit: 'l/ha' },
    { product: 'Herbicide', dose: 20, doseUnit: 'g/ha' },
  ];
  const events = [
    createEntry('2026-05-04T05:40Z', products, { growthStage: '32', preHarvestDays: 35 }),
  ];
  const weatherHours = [5, 6].map((hour) => ({ hourMs: Date.UTC(2026, 4, 4, hour), windMs: hour }));
  const rows = await readSheetRecords(
    createSprayDiary([{ field, events, weatherHours }], LOCALIZATION),
  );

  assert.deepEqual(
    pickColumns(rows, ['product', 'authorisationNumber', 'totalAmount', 'missing']),
    [
      ['Fungicide', '04.2/1', 30, null],
      ['Herbicide', null, 0.4, 'authorisationNumber'],
    ],
  );
  assert.deepEqual(
    pickColumns(rows, [
      'blockId',
      'parcelId',
      'eppoCode',
      'operator',
      'windMs (m/s)',
      'earliestHarvest',
    ]),
    Array(2).fill(['KX7N2-A-18', '7', 'TRZAW', 'Member', 5, '2026-06-08T00:00:00']),
  );
});

it('names the weather as missing in a spraying whose hour has none', async () => {
  const products = [{ product: 'A', authorisationNumber: '04.2/1', dose: 1, doseUnit: 'l/ha' }];
  const events = [createEntry('2026-05-04T05:40Z', products, { growthStage: '32' })];
  const rows = await readSheetRecords(createSprayDiary([{ field, events }], LOCALIZATION));
  assert.deepEqual(pickColumns(rows, ['missing']), [['weather']]);
});

it("sums a season's nutrients over the whole field, its autumn included", async () => {
  const fertilise = (time, product, areaHa = 20) =>
    createEntry(time, [product], { jobType: 'fertilising', areaHa });
  const liquid = { dose: 200, doseUnit: 'l/ha', nitrogenPct: 30 };
  const events = [
    fertilise('2025-10-05T08:00Z', {
      dose: 300,
      doseUnit: 'kg/ha',
      nitrogenPct: 8,
      phosphatePct: 24,
      potashPct: 20,
    }),
    fertilise('2026-03-05T08:00Z', { dose: 0.2, doseUnit: 't/ha', nitrogenPct: 27 }, 10),
    fertilise('2026-04-05T08:00Z', { ...liquid, densityKgPerL: 1.3 }),
    fertilise('2026-05-05T08:00Z', liquid),
  ];
  const workbook = [...createSprayDiary([{ field, events }], LOCALIZATION, YEAR_2026)];
  const nutrientKeys = ['nitrogen (kg/ha)', 'phosphate (kg/ha)', 'potash (kg/ha)'];

  assert.deepEqual(await readSheetRecords(workbook), []);
  assert.deepEqual(pickColumns(await readSheetRecords(workbook, 2), nutrientKeys), [
    [54, 0, 0],
    [78, 0, 0],
    [null, null, null],
  ]);
  assert.deepEqual(
    pickColumns(await readSheetRecords(workbook, 3), [
      'harvestYear',
      ...nutrientKeys,
      'incompleteCount',
    ]),
    [[2026, 24 + 54 / 2 + 78, 72, 60, 1]],
  );
  assert.equal(createSprayDiary([{ field, events: [events[0]] }], LOCALIZATION, YEAR_2026), null);
});

it('counts a job once on a field that two people marked done', async () => {
  const product = { dose: 200, doseUnit: 'kg/ha', nitrogenPct: 27 };
  const createJobEntry = (time, jobId, createdByName) =>
    createEntry(time, [product], { jobType: 'fertilising' }, { jobId, createdByName });
  const events = [
    createJobEntry('2026-03-05T18:00Z', 'job', 'Owner'),
    createJobEntry('2026-03-05T08:00Z', 'job', 'Member'),
    createJobEntry('2026-04-01T08:00Z', undefined, 'Owner'),
    createJobEntry('2026-04-02T08:00Z', undefined, 'Owner'),
  ];
  const workbook = [...createSprayDiary([{ field, events }], LOCALIZATION)];
  const rows = await readSheetRecords(workbook, 2);
  assert.deepEqual(pickColumns(rows, ['operator']).flat(), ['Member', 'Owner', 'Owner']);
  assert.equal((await readSheetRecords(workbook, 3))[0]['nitrogen (kg/ha)'], 3 * 54);
});

it('asks for each missing value once, where it is entered', () => {
  const products = ['A', 'B'].map((product) => ({ product, dose: 1, doseUnit: 'l/ha' }));
  const createJobEntry = (id, treatment) =>
    createEntry('2026-05-04T05:40Z', products, treatment, { id, jobId: 'job' });
  const bareField = { id: 'bare', timeZone: field.timeZone };
  const rows = listDiaryRows([
    { field, events: [createJobEntry('first', { growthStage: '32' })] },
    { field: bareField, events: [createJobEntry('second')] },
  ]);
  assert.deepEqual(pickColumns(listDiaryFixes(rows), ['scope', 'id', 'missingKeys']), [
    ['job', 'job', ['authorisationNumber']],
    ['entry', 'second', ['crop', 'eppoCode', 'growthStage']],
    ['field', 'bare', ['blockId', 'parcelId']],
  ]);
});

it('exports a treatment as released versions stored it, and with their queued edit', async () => {
  async function readFixture(name) {
    const json = await readFile(new URL(`../../../test/fixtures/stored/${name}`, import.meta.url));
    return JSON.parse(json, (key, value) =>
      value?.$timestamp ? Date.parse(value.$timestamp) : value,
    );
  }
  const { firestore } = await readFixture('version1.json');
  const items = Object.values((await readFixture('queueVersion2.json')).storage);
  const { id } = items[0];
  const stored = { ...firestore[`events/${id}`], id, position: [20, 47] };

  for (const [queueItems, dose, total] of [
    [[], 0.8, 0.6],
    [items, 1.2, 0.9],
  ]) {
    const events = mergeQueuedRecords([stored], queueItems);
    const rows = await readSheetRecords(createSprayDiary([{ field, events }], LOCALIZATION));
    assert.deepEqual(
      pickColumns(rows, ['time', 'product', 'dose', 'doseUnit', 'treatedAreaHa', 'totalAmount']),
      [['2026-05-12T09:00:00', 'Test fungicide', dose, 'l/ha', 0.75, total]],
    );
  }
});
