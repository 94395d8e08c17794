import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { treatmentSchema } from '../schemas/index.js';
import {
  computeProductTotals,
  encodeProducts,
  findSownSeason,
  getEarliestHarvestDayKey,
  getSharedContent,
  listJobWrites,
  listOpenPlans,
  listProducts,
} from './index.js';

const PRODUCTS = [
  { product: 'Fungicide', dose: 1.5, doseUnit: 'l/ha' },
  { product: 'Herbicide', dose: 20, doseUnit: 'g/ha' },
];
const createField = (id, areaHa, cropsBySeason = {}) => ({
  id,
  areaHa,
  timeZone: 'Europe/Budapest',
  seasonRecords: Object.entries(cropsBySeason).map(([key, crop]) => ({ id: `${id}_${key}`, crop })),
});

describe('products', () => {
  it('keeps the first product in the keys that a single product has', () => {
    assert.deepEqual(encodeProducts([PRODUCTS[0]]), PRODUCTS[0]);
    assert.deepEqual(listProducts({ ...encodeProducts(PRODUCTS), areaHa: 3 }), PRODUCTS);
  });

  it('refuses invalid extraProducts, and reads them as none', () => {
    for (const extraProducts of ['{', 'null', '{}', '[null]', '[{"dose":1}]', '[{"product":{}}]']) {
      assert.equal(treatmentSchema.isValidSync({ extraProducts }), false, extraProducts);
      assert.deepEqual(listProducts({ product: 'A', extraProducts }), [{ product: 'A' }]);
    }
  });

  it('sums each product over the areas, in litres or kilograms', () => {
    const treatments = [10, 30, undefined].map((areaHa) => ({
      ...encodeProducts(PRODUCTS),
      areaHa,
    }));
    assert.deepEqual(
      computeProductTotals(treatments).map(({ product, total, unit }) => [product, total, unit]),
      [
        ['Fungicide', 60, 'l'],
        ['Herbicide', 0.8, 'kg'],
      ],
    );
  });
});

it('closes a plan only with an undeleted entry of its job on its field', () => {
  const plans = ['a', 'b', 'c', 'd'].map((fieldId) => ({
    jobId: 'job',
    fieldId,
    deleted: fieldId === 'd',
  }));
  const entries = [
    { jobId: 'job', fieldId: 'a' },
    { jobId: 'job', fieldId: 'b', deleted: true },
    { jobId: 'other', fieldId: 'c' },
  ];
  assert.deepEqual(listOpenPlans(plans, entries), plans.slice(1, 3));
});

it("counts a pre-harvest interval from the field's day", () => {
  const entry = { occurredAt: Date.parse('2026-06-01T22:30Z'), treatment: { preHarvestDays: 35 } };
  assert.equal(getEarliestHarvestDayKey(entry, 'Europe/Budapest'), '2026-07-07');
});

describe('listJobWrites', () => {
  const fields = [createField('a', 10.004, { '2026_1': 'Winter wheat' }), createField('b', 30)];
  const content = {
    category: 'treatment',
    occurredAt: Date.parse('2026-04-20T06:00Z'),
    treatment: { jobType: 'spraying', ...encodeProducts(PRODUCTS) },
  };
  const records = listJobWrites('events', { records: [], fields, content }).map((write) => ({
    ...write.content,
    fieldId: write.fieldId,
  }));
  const changeTreatment = (record, changes) => ({
    ...record,
    treatment: { ...record.treatment, ...changes },
  });
  const editDose = (jobRecords) =>
    listJobWrites('events', {
      template: jobRecords[0],
      records: jobRecords,
      fields,
      content: changeTreatment(getSharedContent(jobRecords[0]), { dose: 2 }),
    }).map((write) => write.content);

  it('gives each field its own area and crop', () => {
    assert.deepEqual(
      records.map(({ treatment }) => [treatment.areaHa, treatment.eppoCode]),
      [
        [10, 'TRZAW'],
        [30, undefined],
      ],
    );
  });

  it("changes only the edited keys, so a field's own time and area stay", () => {
    const corrected = { ...changeTreatment(records[1], { areaHa: 12 }), occurredAt: 5 };
    assert.deepEqual(
      editDose([records[0], corrected]).map(({ occurredAt, treatment }) => [
        occurredAt,
        treatment.areaHa,
        treatment.crop,
        treatment.dose,
      ]),
      [
        [content.occurredAt, 10, 'Winter wheat', 2],
        [5, 12, undefined, 2],
      ],
    );
  });

  it("never gives a dose to another field's different product", () => {
    const [, edited] = editDose([records[0], changeTreatment(records[1], { product: 'Other' })]);
    assert.deepEqual(listProducts(edited.treatment)[0], { ...PRODUCTS[0], dose: 2 });
  });

  it('creates the missing records and deletes those of removed fields', () => {
    const writes = listJobWrites('events', {
      template: records[0],
      records: [records[0]],
      fields: [fields[1]],
      content,
    });
    assert.deepEqual(
      writes.map((write) => [write.fieldId, write.base, write.content?.treatment.areaHa]),
      [
        ['b', undefined, 30],
        ['a', records[0], undefined],
      ],
    );
  });
});

describe('findSownSeason', () => {
  const cases = [
    ['an autumn sowing starts the next harvest year', {}, 'Winter wheat', '2026-10-12', 'a_2027_1'],
    [
      'a sowing replaces the planned crop',
      { '2027_1': 'Sunflower' },
      'Maize',
      '2027-04-20',
      'a_2027_1',
    ],
    [
      'a sowing after the harvest is a second crop',
      { '2027_1': 'Winter barley' },
      'Maize',
      '2027-07-02',
      'a_2027_2',
    ],
    [
      'a cover crop leaves the main crop alone',
      { '2027_1': 'Maize' },
      'Phacelia',
      '2026-08-20',
      undefined,
    ],
    [
      'an unlisted second crop leaves the main crop alone',
      { '2027_1': 'Winter barley' },
      'Green manure mix',
      '2027-07-20',
      'a_2027_2',
    ],
  ];
  for (const [name, cropsBySeason, crop, dayKey, expectedId] of cases) {
    it(name, () => {
      const treatment = { jobType: 'sowing', crop, product: 'Variety' };
      const entry = { category: 'other', occurredAt: Date.parse(`${dayKey}T08:00Z`), treatment };
      const season = findSownSeason(createField('a', 10, cropsBySeason), entry);
      assert.equal(season?.base.id, expectedId);
      if (expectedId)
        assert.deepEqual(season.content, { crop, variety: 'Variety', sownOn: dayKey });
    });
  }
});
