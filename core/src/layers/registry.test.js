import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { readSheetRecords } from '../../../test/support/readSheetRecords.js';
import {
  STRIP_FIELD,
  createStripContext,
  getStripPosition,
} from '../../../test/support/stripField.js';
import {
  computeReadingSummary,
  createCategoricalScale,
  createCellValuesWorkbook,
  decodeSummary,
  encodeSummary,
  loadLayer,
  resolveLayer,
  suggestComparison,
} from '../index.js';

const HARVEST = {
  kind: 'machine',
  name: 'Yield',
  unit: 't/ha',
  rows: '07-01T12:00 6 15, 07-02T12:00 9 16, 07-02T12:01 4 33',
};
const WEATHER = {
  todayKey: '2026-05-01',
  days: [
    { dayKey: '2026-05-01', period: 'partlyForecast', meanTempC: 10, precipMm: null },
    { dayKey: '2026-05-02', period: 'forecast', meanTempC: 20, precipMm: 25.4 },
  ],
};

test('a source without data has no layer, and an unknown selection falls back to the defaults', async () => {
  const context = createStripContext([HARVEST]);
  for (const source of ['weather', 'sensor', 'entries'])
    assert.equal(await loadLayer(context, { source }), null);
  const unknown = {
    source: 'constructor',
    metricKey: 'x',
    statistic: 'total',
    dayKey: '1999',
    periodId: 'x',
  };
  assert.deepEqual(resolveLayer(context, unknown).selection, {
    source: 'machine',
    metricKey: 'yield',
    statistic: 'mean',
    dayKey: '2026-07-02',
    span: 'whole',
    periodId: 'harvest_2026-07-01',
  });
});

test("the Weather layer opens on today, in the user's units", async () => {
  const localization = { translate: (key) => key, unitSystem: 'imperial' };
  const context = createStripContext([], { weather: WEATHER, localization });
  const loadText = async (selection) => {
    const { values, unit } = await loadLayer(context, { source: 'weather', ...selection });
    return `${values[2].toFixed(0)} ${unit}`;
  };
  assert.equal(await loadText({}), '50 °F');
  assert.equal(await loadText({ metricKey: 'precipitation' }), 'NaN in');
  assert.equal(await loadText({ metricKey: 'precipitation', dayKey: '2026-05-02' }), '1 in');
});

test('the Entries layer counts all time, one day or one category', async () => {
  const entries = [
    ['treatment', 1, 5],
    ['observation', 2, 5],
    ['observation', 2, 33],
  ].map(([category, day, eastM]) => ({
    category,
    occurredAt: Date.UTC(2026, 4, day, 12),
    position: getStripPosition(eastM),
  }));
  const context = createStripContext([], { entries });
  const loadCounts = async (selection) => [
    ...(await loadLayer(context, { source: 'entries', ...selection })).values,
  ];
  assert.deepEqual(await loadCounts({}), [2, NaN, 1]);
  assert.deepEqual(await loadCounts({ span: 'day' }), [1, NaN, 1]);
  assert.deepEqual(await loadCounts({ metricKey: 'treatment' }), [1, NaN, NaN]);
});

test("an operation's version follows its data, grid and period, and nothing else", () => {
  const getVersion = (files, selection = {}, field = STRIP_FIELD) =>
    resolveLayer(createStripContext(files, { field }), { dayKey: '2026-07-02', ...selection })
      .version;
  const version = getVersion([HARVEST]);
  assert.equal(getVersion([HARVEST], { dayKey: '2026-07-01', statistic: 'maximum' }), version);
  assert.equal(getVersion([HARVEST, { ...HARVEST, rows: '10-01T12:00 1 5' }]), version);
  assert.notEqual(getVersion([HARVEST, { ...HARVEST, rows: '07-01T13:00 1 5' }]), version);
  assert.notEqual(getVersion([HARVEST], { span: 'day' }), version);
  assert.notEqual(getVersion([HARVEST], {}, { ...STRIP_FIELD, cellSizeM: 5 }), version);
  assert.notEqual(getVersion([HARVEST], {}, { ...STRIP_FIELD, id: 'other' }), version);
});

test('stored cell values of format 1 decode to the computed summary', async () => {
  const context = createStripContext([HARVEST]);
  const choice = resolveLayer(context, {});
  const {
    cells: { total: _total, ...cells },
    ...summary
  } = await computeReadingSummary(context, choice);
  const payload = encodeSummary({ ...summary, cells }, choice.metric);
  assert.deepEqual(decodeSummary(payload), { ...summary, cells });
  const { summary: _summary, ...content } = JSON.parse(payload);
  assert.deepEqual(content, {
    schemaVersion: 1,
    fieldWideCount: 0,
    outsideCount: 0,
    counts: [0, 2, 1],
    baseTimeMs: Date.parse('2026-07-02T12:00Z'),
    latestSeconds: [null, 0, 60],
    statistics: [
      ['mean', [null, 7.5, 4]],
      ['minimum', [null, 6, 4]],
      ['maximum', [null, 9, 4]],
    ],
  });
});

test('unrounded numbers on the largest grid fit into one document', () => {
  const random = randomLcg(0.5);
  const createColumn = (scale) => Float64Array.from({ length: 20000 }, () => scale * random());
  const names = ['total', 'mean', 'minimum', 'maximum'];
  const cells = {
    ...Object.fromEntries(names.map((name) => [name, createColumn(-100)])),
    counts: new Uint32Array(20000).fill(100),
    latestTimes: createColumn(3e9),
  };
  const payload = encodeSummary({ cells }, { statistics: names.map((value) => ({ value })) });
  assert.ok(payload.length < 1_000_000, `${payload.length} characters`);
  assert.ok(Math.abs(decodeSummary(payload).cells.mean[7] / cells.mean[7] - 1) < 1e-2);
});

test('categories beyond the eight colours share the last class', () => {
  const { labels, breaks } = createCategoricalScale(range(20).map(String), 'Other');
  assert.deepEqual([labels.join(), breaks.at(-1)], ['0,1,2,3,4,5,6,Other', 7]);
});

test('a layer is compared with an earlier operation, or else with another source', () => {
  const suggestFor = (files) => {
    const context = createStripContext(files, { weather: WEATHER });
    return suggestComparison(context, resolveLayer(context, {}));
  };
  assert.equal(
    suggestFor([HARVEST, { ...HARVEST, rows: '05-20T12:00 1 5' }]).periodId,
    'harvest_2026-05-20',
  );
  assert.equal(suggestFor([HARVEST]).source, 'weather');
});

test('the cell values workbook has a row per cell, empty where there is no reading', async () => {
  const localization = { translate: (key) => key.split('.').at(-1), unitSystem: 'metric' };
  const rows = await readSheetRecords(
    await createCellValuesWorkbook(createStripContext([HARVEST], { localization }), {}),
  );
  assert.deepEqual(
    rows.map((row) => [
      row.cell,
      row['mean (t/ha)'],
      row['total (t/ha)'],
      row.readingCount,
      row['area (ha)'],
    ]),
    [
      ['0_0', null, undefined, 0, 0.01],
      ['0_1', 7.5, undefined, 2, 0.01],
      ['0_2', 4, undefined, 1, 0.014],
    ],
  );
});
