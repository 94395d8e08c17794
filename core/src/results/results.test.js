import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sum } from 'd3-array';
import { convertRowsToDataset } from '../../../test/fakes/simulateHarvest.js';
import { assertClose, createPassRows, createRectangle } from '../../../test/support/passRows.js';
import { measureCells } from '../grid/index.js';
import {
  createMemoryLayerContext,
  listLayerMetrics,
  loadHarvests,
  loadLayer,
} from '../layers/index.js';
import {
  areHarvestLogsCurrent,
  computeFarmResults,
  computeHarvestSummary,
  findCurrency,
  findLatestHarvestYear,
  getMarginSelection,
  indexPrices,
  isHarvestSummaryCurrent,
  sortResults,
} from './index.js';

const localization = { translate: (key) => key, language: 'en', unitSystem: 'metric' };

const createField = (seasons = [{ crop: 'Winter wheat' }], id = 'north') => ({
  id,
  name: id,
  role: 'owner',
  boundary: createRectangle(0, 200),
  areaHa: 4,
  cellSizeM: 25,
  timeZone: 'Europe/Budapest',
  updatedAt: 1,
  seasonRecords: seasons.map((season, index) => ({ id: `${id}_2026_${index + 1}`, ...season })),
});

/** 20 passes of 0.2 ha. `getYield(pass)` is in t/ha, and undefined for a pass that is not cut. */
function createLog(dayKey, getYield, moisturePct = 13) {
  const rows = createPassRows(
    ({ pass }) => ({
      'Yield (t/ha)': getYield(pass),
      'Width (m)': 10,
      'Moisture (%)': moisturePct,
    }),
    { dayKey },
  );
  const cutRows = rows.filter((row) => row['Yield (t/ha)'] !== undefined);
  return { kind: 'machine', datasets: [convertRowsToDataset(cutRows)] };
}

const createWeighing = (dayKey, massTonnes, moisturePct) => ({
  id: `${dayKey} ${massTonnes}`,
  category: 'harvest',
  occurredAt: Date.parse(`${dayKey}T12:00Z`),
  harvest: { massTonnes, moisturePct },
});

/** The field as the server stores it, and the context that its own screens use. */
async function summarizeField({ field = createField(), files = [], harvestEntries = [], ...rest }) {
  const context = createMemoryLayerContext({ field, files, harvestEntries, ...rest });
  return { field: { ...field, harvestSummary: await computeHarvestSummary(context) }, context };
}

const computeResults = (fields, inputs) =>
  computeFarmResults(fields, { harvestYear: 2026, prices: new Map(), localization, ...inputs });

const prices = indexPrices(
  ['TRZAW', 'MEDSA', 'ZEAMX', 'HORVW', 'GLXMA'].map((cropKey) => ({
    id: `2026::${cropKey}`,
    pricePerTonne: 200,
    costPerHa: 1000,
  })),
);

describe('a season’s result equals its harvest cards and its margin map', () => {
  const alfalfaField = createField([{ crop: 'Alfalfa' }]);
  const maizeField = createField([{ crop: 'Maize' }]);
  const cases = {
    'a log': [{ files: [createLog('2026-07-14', () => 8)] }, [[32, 4]]],
    'an edited standard moisture': [
      {
        field: createField([{ crop: 'Winter wheat', standardMoisturePct: 10 }]),
        files: [createLog('2026-07-14', () => 8, 19)],
      },
      [[28.8, 4]],
    ],
    'weighings of a log': [
      {
        files: [createLog('2026-07-14', () => 8)],
        harvestEntries: [createWeighing('2026-07-14', 20), createWeighing('2026-08-30', 17.3, 20)],
      },
      [[36, 4]],
    ],
    'an entry alone': [{ harvestEntries: [createWeighing('2026-07-14', 26)] }, [[26, 4]]],
    'half of the field': [
      { files: [createLog('2026-07-14', (pass) => (pass < 10 ? 8 : undefined))] },
      [[16, 2]],
    ],
    'halves harvested months apart, one after New Year': [
      {
        field: maizeField,
        files: [
          createLog('2026-10-10', (pass) => (pass < 10 ? 10 : undefined)),
          createLog('2027-01-05', (pass) => (pass < 10 ? undefined : 8)),
        ],
      },
      [[36, 4]],
    ],
    'two cuts of the same half': [
      {
        field: alfalfaField,
        files: ['2026-05-20', '2026-07-01'].map((dayKey) =>
          createLog(dayKey, (pass) => (pass < 10 ? 3 : undefined)),
        ),
      },
      [[12, 2]],
    ],
    'a logged and a weighed cut': [
      {
        field: alfalfaField,
        files: [createLog('2026-05-20', () => 4)],
        harvestEntries: [createWeighing('2026-07-01', 12)],
      },
      [[28, 4]],
    ],
    'two crops in a year': [
      {
        field: createField([{ crop: 'Winter barley' }, { crop: 'Soybean' }]),
        files: [createLog('2026-06-20', () => 7), createLog('2026-10-10', () => 2)],
      },
      [
        [28, 4],
        [8, 4],
      ],
    ],
  };

  for (const [name, [inputs, expectedRows]] of Object.entries(cases)) {
    it(`for ${name}`, async () => {
      const { field, context } = await summarizeField({ ...inputs, prices });
      const { results } = computeResults([field], { prices });
      assertClose(
        results.flatMap(({ massTonnes, areaHa, margin }) => [massTonnes, areaHa, margin]),
        expectedRows.flatMap(([mass, area]) => [mass, area, 200 * mass - 1000 * area]),
      );
      assert.equal(results.length, expectedRows.length);
      const cards = await loadHarvests(context);
      assertClose(
        [sum(results, (row) => row.massTonnes)],
        [sum(cards, (card) => card.amount)],
        1e-12,
      );
      assert.equal(findLatestHarvestYear([field]), 2026);
      for (const result of results.filter(getMarginSelection)) {
        const { values } = await loadLayer(context, getMarginSelection(result));
        assertClose([measureCells(context.grid, values).mean], [result.marginPerHa], 1e-9);
      }
    });
  }
});

describe('the margin layer', () => {
  const files = [createLog('2026-07-14', (pass) => (pass < 10 ? 4.5 : 6.5))];
  const selection = { source: 'maps', metricKey: 'margin' };
  const createContext = (inputs) =>
    createMemoryLayerContext({ field: createField(), files, ...inputs });

  it('diverges at zero, and measures the ground that lost money', async () => {
    const { values, scale, lossAreaHa, unit } = await loadLayer(
      createContext({ prices }),
      selection,
    );
    assertClose([-Math.min(...values), Math.max(...values), lossAreaHa], [100, 300, 2]);
    assert.deepEqual([unit, scale.breaks[3]], ['€/ha', 0]);
  });

  it('is per acre in imperial units', async () => {
    const context = createContext({
      prices,
      localization: { ...localization, unitSystem: 'imperial' },
    });
    const { values, unit } = await loadLayer(context, selection);
    assertClose([measureCells(context.grid, values).mean], [40.4686]);
    assert.equal(unit, '$/ac');
  });

  it('has no values while the cost is missing, and does not exist without the owner’s prices', async () => {
    const context = createContext({
      prices: indexPrices([{ id: '2026::TRZAW', pricePerTonne: 1 }]),
    });
    const { values, result } = await loadLayer(context, selection);
    assert.deepEqual([values.some(Number.isFinite), result.price], [false, null]);
    assert.ok(listLayerMetrics(createContext(), 'maps').every(({ key }) => key !== 'margin'));
  });
});

describe('the farm’s results', async () => {
  async function createWeighedField(id, areaHa, massTonnes, role = 'owner') {
    const field = { ...createField(undefined, id), areaHa, role };
    const harvestEntries = [createWeighing('2026-07-14', massTonnes)];
    return (await summarizeField({ field, harvestEntries })).field;
  }
  const fields = [
    await createWeighedField('T2', 10, 100),
    await createWeighedField('T10', 30, 120),
    await createWeighedField('T3', 10, 30, 'member'),
  ];

  it('weight the average by area, apply a field’s override, and price own fields only', () => {
    const override = { id: '2026:T10:TRZAW', costPerHa: 0 };
    const { results, cropTotals } = computeResults(fields, {
      prices: indexPrices([...prices.values(), override]),
    });
    assert.deepEqual(
      results.map(({ relativeYieldPct, margin }) => [relativeYieldPct, margin]),
      [
        [200, 10_000],
        [80, 24_000],
        [60, undefined],
      ],
    );
    assert.deepEqual([cropTotals[0].yieldTonnesPerHa, cropTotals[0].marginPerHa], [5, 850]);
  });

  it('sort missing values last in both directions', () => {
    const { results } = computeResults(fields, { prices });
    const listIds = (key, isDescending) =>
      sortResults(results, { key, isDescending }, 'hu')
        .map(({ fieldId }) => fieldId)
        .join();
    assert.deepEqual(
      [listIds('fieldName'), listIds('margin'), listIds('margin', true)],
      ['T2,T3,T10', 'T10,T2,T3', 'T2,T10,T3'],
    );
  });

  it('include unsynced weighings and deletions', () => {
    const createItem = (massTonnes, edits) => ({
      collectionName: 'events',
      status: 'pending',
      record: { ...createWeighing('2026-07-14', massTonnes), fieldId: 'T2', updatedAt: 5 },
      edits,
    });
    const queueItems = [
      createItem(7, []),
      createItem(100, [{ editedAt: 6, changes: { deleted: true } }]),
    ];
    assert.equal(computeResults(fields, { queueItems }).results[0].massTonnes, 7);
  });
});

describe('a harvest summary', async () => {
  const files = [createLog('2026-07-14', () => 8)];
  const { field } = await summarizeField({ files });

  it('is stale after any change to its sources, and if a field with events has none', () => {
    const changeSummary = (changes) => ({
      harvestSummary: JSON.stringify({ ...JSON.parse(field.harvestSummary), ...changes }),
    });
    assert.ok(isHarvestSummaryCurrent({ ...field, seasonRecords: [] }));
    assert.ok(isHarvestSummaryCurrent(createField()));
    for (const changes of [
      { updatedAt: 2 },
      { harvestRevision: 1 },
      { harvestSummary: undefined, lastEventAt: 1 },
      changeSummary({ algorithmVersion: 1 }),
      changeSummary({ schemaVersion: 99 }),
    ]) {
      assert.equal(isHarvestSummaryCurrent({ ...field, ...changes }), false);
    }
  });

  it('keeps its logs while the imports and the grid are the same', () => {
    const checkLogs = (inputs) =>
      areHarvestLogsCurrent(createMemoryLayerContext({ field, files, ...inputs }));
    assert.deepEqual(
      [checkLogs(), checkLogs({ files: [] }), checkLogs({ field: { ...field, cellSizeM: 10 } })],
      [true, false, false],
    );
  });
});

it('a year without a currency takes the latest one', () => {
  const currencies = indexPrices([
    { id: '2025', currency: 'RON' },
    { id: '2024', currency: 'HUF' },
    ...prices.values(),
  ]);
  assert.deepEqual(
    [2024, 2026].map((year) => findCurrency(currencies, year, localization)),
    ['HUF', 'RON'],
  );
});
