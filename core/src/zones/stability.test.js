import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRectangleGrid } from '../../../test/support/rectangleGrid.js';
import { createStripContext } from '../../../test/support/stripField.js';
import {
  STABILITY_SELECTION,
  createZones,
  listLayerMetrics,
  loadLayer,
  resolveLayer,
  resolveSavedInput,
} from '../index.js';
import { STABILITY_CLASSES, computeStability } from './stability.js';

/** `valuesByDay` has the cell values of each harvest, whose year is its season. */
function describeStability(valuesByDay) {
  const harvests = Object.entries(valuesByDay).map(([dayKey, values]) => ({
    seasonKey: dayKey.slice(0, 4),
    dayKey,
    unit: 't/ha',
    values: Float64Array.from(values),
  }));
  const grid = createRectangleGrid(harvests[0].values.length, 1);
  const { relativeYields, classIndexes, seasonCount } = computeStability(grid, harvests);
  return {
    seasonCount,
    yields: [...relativeYields].map(Math.round),
    classes: [...classIndexes].map((classIndex) => STABILITY_CLASSES[classIndex]?.key),
  };
}

test('each season counts relative to its own mean, whatever the crop yields', () => {
  assert.deepEqual(
    describeStability({
      '2024-07-10': [4, 5, 6, 3.5, 6.5],
      '2025-10-10': [8, 10, 12, 13, 7],
      '2026-09-01': [2.4, 3, 3.6, 3, 3],
    }),
    {
      seasonCount: 3,
      yields: [80, 100, 120, 100, 100],
      classes: ['low', 'average', 'high', 'unstable', 'unstable'],
    },
  );
});

test('ground that is always low is consistent, and one season gives no class', () => {
  const { classes } = describeStability({ '2024-07-10': [2, 18, 10], '2025-07-10': [8, 12, NaN] });
  assert.deepEqual(classes, ['low', 'high', undefined]);
});

test('the cuts of a season are added up and count once', () => {
  const { yields, seasonCount } = describeStability({
    '2024-05-10': [6, 10],
    '2024-06-20': [2, 2],
    '2025-05-10': [5, 5],
  });
  assert.deepEqual([yields, seasonCount], [[90, 110], 2]);
});

test('the parts of an interrupted harvest share one mean, but two crops on a field do not', () => {
  const listYields = (secondDayKey) =>
    describeStability({ '2024-07-01': [4, 4, NaN, NaN], [secondDayKey]: [NaN, NaN, 6, 6] }).yields;
  assert.deepEqual(listYields('2024-07-25'), [80, 80, 120, 120]);
  assert.deepEqual(listYields('2024-10-15'), [100, 100, 100, 100]);
});

test('a season that was logged on the best ground only does not make it average', () => {
  const { yields, classes } = describeStability({
    '2024-07-10': [7, 7, 13, 13],
    '2025-07-10': [NaN, NaN, 5, 5],
  });
  assert.deepEqual(
    [yields, classes.slice(2)],
    [
      [70, 70, 130, 130],
      ['high', 'high'],
    ],
  );
});

test('harvests without a cell value give no class', () => {
  assert.deepEqual(describeStability({ '2024-07-10': [NaN], '2025-07-10': [0] }).classes, [
    undefined,
  ]);
});

const createHarvestFile = (year, yields) => ({
  kind: 'machine',
  name: 'Yield',
  unit: 't/ha',
  rows: yields.map((value, index) => `07-01T12:00 ${value} ${5 + 10 * index}`).join(', '),
  times: new Float64Array(yields.length).fill(Date.UTC(year, 6, 1, 12)),
});
const HARVEST_FILES = [createHarvestFile(2025, [4, 6, 5]), createHarvestFile(2026, [9, 11, 10])];

test('two mapped seasons give the stability layers, and zones ranked by class', async () => {
  const context = createStripContext(HARVEST_FILES);
  const relativeLayer = await loadLayer(context, { source: 'maps', metricKey: 'relativeYield' });
  assert.deepEqual([...relativeLayer.values].map(Math.round), [85, 115, 100]);
  const layer = await loadLayer(context, STABILITY_SELECTION);
  const zoneMap = await createZones(context.grid, [layer], { minAreaHa: 0 }, context.localization);
  assert.deepEqual(
    [...zoneMap.zoneIndexes].map((index) => zoneMap.zones[index].level),
    [-1, 1, 0],
  );
  assert.ok(zoneMap.isHigherStronger);
});

test('deleting a harvest removes stability, and no other harvest stands in for it', () => {
  const context = createStripContext(HARVEST_FILES);
  const { selection } = resolveLayer(context, { source: 'machine' });
  const laterContext = createStripContext(HARVEST_FILES.slice(0, 1));
  assert.ok(
    listLayerMetrics(laterContext, 'maps').every(({ providerId }) => providerId !== 'stability'),
  );
  assert.ok(resolveSavedInput(context, { selection }));
  assert.equal(resolveSavedInput(laterContext, { selection }), null);
});
