import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { readSheetRecords } from '../../../test/support/readSheetRecords.js';
import { createSprayDiary } from '../exports/index.js';
import {
  CROPS,
  attachSeasons,
  findCurrentSeason,
  findEppoCode,
  findFarmYear,
  findSeason,
  getSeasonId,
  groupFieldsByCrop,
  listSeasons,
  matchCrop,
} from './index.js';

const FIELD = { id: 'north_2', timeZone: 'Europe/Budapest', areaHa: 10 };

/** Each of `seasons` is `[harvestYear, crop, { sequence, ...details }]`. */
const createField = (...seasons) => ({
  ...FIELD,
  seasonRecords: seasons.map(([harvestYear, crop, { sequence, ...details } = {}]) => ({
    id: getSeasonId(FIELD.id, harvestYear, sequence),
    crop,
    ...details,
  })),
});

/** Each of `cases` is `[dayKey, operationType, expected, cropName]`. */
function assertSeasons(field, cases) {
  for (const [dayKey, operationType, expected, cropName] of cases) {
    const { harvestYear, season } = findSeason(field, { dayKey, operationType, cropName });
    assert.equal(
      `${season?.crop ?? 'none'} ${harvestYear}`,
      expected,
      `${operationType} ${dayKey}`,
    );
  }
}

describe('crop catalogue', () => {
  it('gives the code of every listed name, and guesses no other', () => {
    for (const { eppoCode, names } of CROPS) {
      assert.match(eppoCode, /^[A-Z]{5}$/);
      assert.deepEqual([names.en, ` ${names.hu.toUpperCase()}`].map(findEppoCode), [
        eppoCode,
        eppoCode,
      ]);
    }
    assert.equal(findEppoCode('Wheat'), undefined);
  });

  it('matches the labels of machine files by meaning', () => {
    const labelsByCode = {
      TRZAW: ['WHEAT_HRD_RD_WTR', 'Winterweizen', 'buza', 'Blé tendre'],
      TRZAS: ['Wheat (Hard Red Spring)', 'Sommerweizen'],
      TRZDU: ['WHEAT_DURUM'],
      HORVW: ['Gerste', 'árpa'],
      ZEAMX: ['CORN_WET', 'Silomais', 'Maïs', 'szemes kukorica'],
      ZEAMS: ['SWEET_CORN'],
      FAGES: ['Buchweizen'],
      GLXMA: ['SOYBEANS', 'szójabab', 'Soja'],
      BRSNW: ['Winterraps', 'repce', 'Oilseed rape'],
      none: ['', '174', 'Ryegrass', 'Grapes', 'Facélia'],
    };
    for (const [expected, labels] of Object.entries(labelsByCode)) {
      for (const label of labels)
        assert.equal(matchCrop(label)?.eppoCode ?? 'none', expected, label);
    }
  });

  it('supplies the moisture and bushel weight that a season does not override', () => {
    const field = createField([2026, 'Búza', { standardMoisturePct: 14.5 }], [2025, 'Kukorica']);
    const values = listSeasons(field).map((season) => [
      season.standardMoisturePct,
      season.bushelWeightLb,
    ]);
    assert.deepEqual(values, [
      [15.5, 56],
      [14.5, 60],
    ]);
  });
});

describe('findSeason', () => {
  it('follows a rotation of winter and spring crops', () => {
    assertSeasons(createField([2024, 'Sunflower'], [2025, 'Wheat'], [2026, 'Maize']), [
      ['2024-09-05', 'application', 'Sunflower 2024'],
      ['2024-10-02', 'harvest', 'Sunflower 2024'],
      ['2024-10-03', 'sowing', 'Wheat 2025'],
      ['2024-11-10', 'application', 'Wheat 2025'],
      ['2025-07-10', 'harvest', 'Wheat 2025'],
      ['2025-09-15', 'soilSampling', 'Maize 2026'],
      ['2026-04-15', 'sowing', 'Maize 2026'],
      ['2026-10-20', 'sowing', 'none 2027'],
      ['2027-01-20', 'harvest', 'Maize 2026'],
      ['2027-05-01', 'imagery', 'none 2027'],
    ]);
  });

  it('never lends a crop to another year', () => {
    assertSeasons(createField([2026, 'Kukorica'], [2025, 'Wheat', { deleted: true }]), [
      ['2025-07-10', 'harvest', 'none 2025'],
      ['2025-11-20', 'harvest', 'none 2025'],
      ['2025-05-10', 'application', 'none 2025'],
      ['2027-07-10', 'harvest', 'none 2027'],
    ]);
  });

  it('separates two crops of one year', () => {
    const second = [2026, 'Soybean', { sequence: 2, sownOn: '2026-06-28' }];
    assertSeasons(createField([2026, 'Winter barley'], second), [
      ['2026-05-02', 'application', 'Winter barley 2026'],
      ['2026-06-22', 'harvest', 'Winter barley 2026'],
      ['2026-06-28', 'sowing', 'Soybean 2026'],
      ['2026-07-05', 'application', 'Soybean 2026'],
      ['2026-10-15', 'harvest', 'Soybean 2026'],
    ]);
  });

  it('rules out a season only if both the crop and the date of a file disagree', () => {
    assertSeasons(createField([2026, 'Maize']), [
      ['2026-07-05', 'harvest', 'none 2026', 'WHEAT'],
      ['2026-10-05', 'harvest', 'Maize 2026', 'WHEAT'],
    ]);
  });

  it('keeps the years of a perennial apart', () => {
    const details = { sownOn: '2024-03-20' };
    assertSeasons(createField([2025, 'Lucerna', details], [2026, 'Lucerna', details]), [
      ['2025-06-01', 'application', 'Lucerna 2025'],
      ['2026-05-10', 'harvest', 'Lucerna 2026'],
    ]);
  });
});

describe('a crop stored without seasons', () => {
  it('is current on whichever day it was saved', () => {
    for (const crop of [...CROPS.map(({ names }) => names.hu), 'Ugar']) {
      for (let monthIndex = 0; monthIndex < 12; monthIndex++) {
        const updatedAt = Date.UTC(2027, monthIndex, 10);
        assert.equal(findCurrentSeason({ ...FIELD, crop, updatedAt }, updatedAt)?.crop, crop);
      }
    }
  });

  it('stays with its year', () => {
    const field = { ...FIELD, crop: 'Kukorica', updatedAt: Date.UTC(2027, 0, 7) };
    const { seasons, crop } = attachSeasons(field, Date.UTC(2028, 4, 1));
    assert.deepEqual([seasons[0].harvestYear, crop], [2027, null]);
  });
});

describe('farm', () => {
  const timeMs = Date.UTC(2026, 8, 20);
  const fields = [
    createField([2026, 'Winter barley'], [2026, 'Maize', { sequence: 2 }]),
    createField([2026, 'Maize']),
    createField([2026, 'kukorica']),
    createField([2027, 'Winter rapeseed']),
  ].map((field) => attachSeasons(field, timeMs));

  it('counts each field once, under its main crop in either language', () => {
    const areas = groupFieldsByCrop(fields, 2026).map(
      ({ cropKey, areaHa }) => `${cropKey} ${areaHa}`,
    );
    assert.deepEqual(areas, ['ZEAMX 20', 'HORVW 10', 'undefined 10']);
  });

  it('is in the year of most of its fields', () => {
    assert.equal(findFarmYear(fields, timeMs), 2026);
    assert.equal(findFarmYear(fields.slice(3), timeMs), 2027);
  });
});

it('stored seasons give the spray diary the crops that its entries lack', async () => {
  const url = new URL('../../../test/fixtures/stored/seasons.json', import.meta.url);
  const field = { ...JSON.parse(readFileSync(url)), name: 'North' };
  const events = [['2026-05-01'], ['2026-11-01'], ['2027-04-01', { crop: 'Field margin' }]].map(
    ([dayKey, treatment]) => ({
      category: 'treatment',
      occurredAt: Date.parse(dayKey),
      position: [20, 47],
      treatment,
    }),
  );
  const localization = { translate: (key) => key.split('.').pop(), unitSystem: 'metric' };
  const rows = await readSheetRecords(
    createSprayDiary([{ field, events, markers: [] }], localization),
  );
  assert.deepEqual(
    rows.map(({ crop, eppoCode }) => [crop, eppoCode]),
    [
      [null, null],
      ['Őszi búza', 'TRZAW'],
      ['Field margin', null],
    ],
  );
});
