import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'd3-array';
import { createRectangleGrid } from '../../../test/support/rectangleGrid.js';
import { createStripContext } from '../../../test/support/stripField.js';
import {
  areYieldsOfDifferentCrops,
  compareLayers,
  computeLayerStatistics,
  createDifferenceLayer,
  createLayer,
  createRelativeLayer,
  getSeasonId,
  findSpots,
  resolveLayer,
  suggestComparison,
} from '../index.js';

const createTestLayer = (values, unit = 't/ha') =>
  createLayer({ unit, values: Float64Array.from(values) });
const compareValues = (first, second) =>
  compareLayers(createTestLayer(first), createTestLayer(second));

/** Cells of a north-up grid differ from 0.25 ha in the sixth decimal. */
const roundNumbers = (result) =>
  JSON.parse(JSON.stringify(result), (key, value) =>
    typeof value === 'number' ? Number(value.toPrecision(4)) : value,
  );

function assertFiniteNumbers(result) {
  JSON.stringify(result, (key, value) => {
    assert.ok(typeof value !== 'number' || Number.isFinite(value), `${key} is ${value}`);
    return value;
  });
}

test('layer statistics leave out cells without data', () => {
  const { classAreasHa, ...statistics } = computeLayerStatistics(
    createTestLayer([2, 4, 6, NaN]),
    createRectangleGrid(2, 2),
  );
  assert.deepEqual(roundNumbers(statistics), {
    cellCount: 3,
    coverage: 0.75,
    mean: 4,
    minimum: 2,
    maximum: 6,
    standardDeviation: 2,
  });
  assert.equal(roundNumbers(sum(classAreasHa)), 0.75);
});

test("the correlation of Anscombe's first data set is 0.816", () => {
  const { correlation, outcome, cellIndexes } = compareValues(
    [10, 8, 13, 9, 11, 14, 6, 4, 12, 7, 5, NaN, 1],
    [8.04, 6.95, 7.58, 8.81, 8.33, 9.96, 7.24, 4.26, 10.84, 4.82, 5.68, 1, NaN],
  );
  assert.deepEqual([correlation.toFixed(3), outcome, cellIndexes.length], ['0.816', 'strong', 11]);
});

test('a comparison names the reason when it has no correlation', () => {
  const cases = [
    [[1, NaN], [NaN, 1], 'noOverlap'],
    [[1, 2], [3, 4], 'tooFewCells'],
    [[1, 2, 3], [0.3, 0.1 + 0.2, 0.3], 'noVariation'],
  ];
  for (const [first, second, expected] of cases) {
    const { outcome, correlation } = compareValues(first, second);
    assert.deepEqual([outcome, correlation], [expected, null]);
  }
  assert.equal(compareValues([1, 2, 3], [6, 4, 2]).outcome, 'uncertain');
});

test('a difference needs matching units and has a scale centred on zero', () => {
  const yieldLayer = createTestLayer([8, 5, NaN]);
  const { values, scale } = createDifferenceLayer(
    yieldLayer,
    createTestLayer([6000, 5500, 1], 'kg/ha'),
  );
  assert.deepEqual([...values], [2, -0.5, NaN]);
  assert.deepEqual(scale.breaks, [-1.5, -1, -0.5, 0, 0.5, 1, 1.5]);
  assert.equal(createDifferenceLayer(yieldLayer, createTestLayer([1, 2, 3], '%')), null);
});

test('one cell, equal values and no data give no NaN', () => {
  for (const values of [[7], [0.3, 0.1 + 0.2, 0.3], [NaN, NaN], [0, 0, 0, 0, 0, 9]]) {
    const grid = createRectangleGrid(values.length, 1);
    const layer = createTestLayer(values);
    assertFiniteNumbers([
      computeLayerStatistics(layer, grid),
      compareLayers(layer, layer),
      createDifferenceLayer(layer, layer).scale,
      findSpots(layer, grid, { direction: 'high' }),
    ]);
  }
});

test('yields are compared relative to their means unless they are of one crop', () => {
  const seasonRecords = Object.entries({
    2023: 'Winter wheat',
    2024: 'Maize',
    2025: 'Őszi búza',
  }).map(([year, crop]) => ({
    id: getSeasonId('field', Number(year), 1),
    crop,
    deleted: false,
  }));
  const areDifferent = (...dayKeys) =>
    areYieldsOfDifferentCrops(
      { id: 'field', seasonRecords },
      dayKeys.map((firstDayKey) => ({ quantity: { id: 'yield' }, period: { firstDayKey } })),
    );
  assert.equal(areDifferent('2023-07-10', '2024-10-01'), true);
  assert.equal(areDifferent('2023-07-10', '2025-07-10'), false);
  assert.equal(areDifferent('2020-07-10', '2021-07-10'), true);

  const layers = [
    [4, 6],
    [9, 11],
  ].map((values) => createRelativeLayer(createRectangleGrid(2, 1), createTestLayer(values)));
  assert.deepEqual([...createDifferenceLayer(...layers).values].map(Math.round), [-10, 10]);
});

test('a layer is never compared with itself', () => {
  const context = createStripContext([
    { kind: 'machine', name: 'Yield', unit: 't/ha', rows: '07-01T12:00 7 5, 07-01T12:01 8 15' },
  ]);
  const choice = resolveLayer(context, {});
  assert.equal(suggestComparison(context, choice), undefined);
  assert.equal(suggestComparison(context, choice, { source: 'machine' }).statistic, 'minimum');
});
