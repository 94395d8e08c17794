import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { createTranslator } from '../../../test/e2e/support/translations.js';
import { createRectangleGrid } from '../../../test/support/rectangleGrid.js';
import {
  computeReadingSummary,
  createDataset,
  createLayerContext,
  createMemoryLayerContext,
  explainCell,
  findCellIndexById,
  formatFinding,
  getCell,
  indexPrices,
  listProfileChoices,
  loadLayerProfile,
} from '../index.js';

const grid = createRectangleGrid(20, 20, 20);
const field = { id: 'a', boundary: grid.boundary, areaHa: 16, cellSizeM: 20, timeZone: 'UTC' };
const CELLS = range(grid.cellCount).map((cellIndex) => getCell(grid, cellIndex));

/** A row for each of `cells`. `columns` are `[name, unit, getValue]`. */
function createFile(kind, dayKey, columns, cells = CELLS) {
  const mapRows = (getValue) => Float64Array.from(cells, getValue);
  const dataset = createDataset({
    times: mapRows(() => Date.parse(`${dayKey}T10:00Z`)),
    longitudes: mapRows(({ centroid }) => centroid[0]),
    latitudes: mapRows(({ centroid }) => centroid[1]),
    columns: columns.map(([name, unit, getValue]) => ({ name, unit, values: mapRows(getValue) })),
  });
  return { kind, datasets: [dataset] };
}

/** The west quarter yields `westShare` of the mean, and the east quarter makes up for it. */
const createHarvest = (year, meanYield, westShare) =>
  createFile('machine', `${year}-07-01`, [
    [
      'Yield',
      't/ha',
      ({ column }) => meanYield * [westShare, 1, 1, 2 - westShare][Math.floor(column / 5)],
    ],
    ['Engine speed', 'rpm', ({ column }) => (column < 5 ? 900 : 2000)],
    ['Satellites', '', ({ column }) => (column < 5 ? 4 : 12)],
  ]);

const isInHollow = ({ row, column }) => Math.abs(row - 10) <= 1 && Math.abs(column - 3) <= 1;
const FILES = [
  createHarvest(2023, 5, 0.8),
  createHarvest(2024, 10, 0.76),
  createHarvest(2025, 3, 1),
  createHarvest(2026, 8, 0.78),
  createFile('machine', '2026-03-01', [['Elevation', 'm', (cell) => 100 - 0.4 * isInHollow(cell)]]),
  createFile(
    'sensor',
    '2026-09-10',
    [['pH', '', ({ row }) => 5.5 + row / 10]],
    CELLS.filter(({ row, column }) => row % 3 === 1 && column % 3 === 1),
  ),
];

/** Like the app's, its `loadSummary` has a machine's cell values without reading their rows. */
function createContext(files, properties) {
  const serverContext = createMemoryLayerContext({ field, files, ...properties });
  return createLayerContext({
    ...serverContext,
    loadSummary: (_, choice) => computeReadingSummary(serverContext, choice),
  });
}

async function listSentences(cellId, { files = FILES, language = 'en', ...properties } = {}) {
  const translate = createTranslator(language);
  const context = createContext(files, {
    localization: { translate, language, unitSystem: 'metric' },
    ...properties,
  });
  const profiles = await Promise.all(
    listProfileChoices(context).map((choice) => loadLayerProfile(context, choice)),
  );
  const formatters = {
    formatDay: (dayKey) => dayKey,
    formatQuantity: (value, unit, digitCount) =>
      `${Number(value?.toFixed(digitCount))} ${unit}`.replace(/ (?=%|$)/, ''),
  };
  return explainCell(profiles.filter(Boolean), findCellIndexById(grid, cellId)).map((finding) =>
    formatFinding(translate, formatters, finding).replaceAll('&#x2F;', '/'),
  );
}

test('a cell is explained by its harvests, relief and soil, most unusual first', async () => {
  assert.deepEqual(await listSentences('10_3'), [
    'Lies 0.4 m deep in a hollow.',
    '22% below the field in 3 of 4 harvests.',
    'pH (2026-09-10) is estimated to be typical.',
    'Slope is typical.',
  ]);
});

test('an estimate is called one, in both languages', async () => {
  assert.equal(
    (await listSentences('1_10'))[0],
    'pH (2026-09-10) is lower here: an estimated 5.6 against the field’s 6.5.',
  );
  assert.equal(
    (await listSentences('1_10', { language: 'hu' }))[0],
    'pH (2026-09-10): becslés szerint 5.6, a táblaátlag (6.5) alatt.',
  );
});

test('one harvest gives its values, and contrary harvests are both stated', async () => {
  const files = [createHarvest(2025, 10, 0.7), createHarvest(2026, 5, 1.1)];
  assert.deepEqual(await listSentences('10_2', { files: files.slice(0, 1) }), [
    'Yield (2025-07-01) is lower here: 7 t/ha against the field’s 10 t/ha.',
  ]);
  assert.deepEqual(await listSentences('10_2', { files }), [
    '30% below the field in 1 of 2 harvests.',
    '10% above the field in 1 of 2 harvests.',
  ]);
  assert.deepEqual(await listSentences('10_10', { files }), [
    'Yield was typical in each of 2 harvests.',
  ]);
});

test('money appears only with the owner’s prices', async () => {
  const options = {
    files: [createHarvest(2026, 10, 0.7)],
    field: {
      ...field,
      crop: 'Winter wheat',
      seasonRecords: [{ id: 'a_2026_1', crop: 'Winter wheat' }],
    },
  };
  const prices = indexPrices([{ id: '2026::TRZAW', pricePerTonne: 200, costPerHa: 1000 }]);
  assert.match(
    (await listSentences('10_2', { ...options, prices })).join(),
    /400 €\/ha.*1000 €\/ha/,
  );
  assert.doesNotMatch((await listSentences('10_2', options)).join(), /€/);
});

test('a machine layer whose cell values are not stored fails without reading a row', async (t) => {
  const loadChunk = t.mock.fn();
  const context = createMemoryLayerContext({ field, files: FILES.slice(0, 5), loadChunk });
  for (const choice of listProfileChoices(context))
    await assert.rejects(loadLayerProfile(context, choice), { reason: 'serverUnavailable' });
  assert.equal(loadChunk.mock.callCount(), 0);
});
