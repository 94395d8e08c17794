import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, sum } from 'd3-array';
import fc from 'fast-check';
import readShapefile from 'shpjs';
import {
  buildGrid,
  buildPrescription,
  classifyZones,
  compareLayers,
  computeAreaHa,
  computeLayerStatistics,
  computeProductTotal,
  containsPosition,
  createDifferenceLayer,
  createLayer,
  createLocalFrame,
  createPolygon,
  findWeakestAreas,
  getCell,
  listPrescriptionZones,
  validateRate,
  writeShapefileArchive,
} from '../index.js';

/** A rectangle of 50 m cells, 0.25 ha each. */
function createGrid(columnCount, rowCount) {
  const [widthM, heightM] = [columnCount * 50, rowCount * 50];
  const corners = [
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
  ];
  return buildGrid(createPolygon([corners.map(createLocalFrame([20.2, 47.1]).toPosition)]), 50);
}

const createTestLayer = (values, unit = 't/ha') =>
  createLayer({ unit, values: Float64Array.from(values) });
const compareValues = (first, second) =>
  compareLayers(createTestLayer(first), createTestLayer(second));
const APPLICATION = {
  rates: { 0: 90, 1: 150.125, 2: 120, 3: 0, 4: 80000, 5: 1 },
  rateUnit: 'kg/ha',
};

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
    createGrid(2, 2),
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
  for (const [values, expectedZoneCount] of [
    [[7], 1],
    [[0.3, 0.1 + 0.2, 0.3], 1],
    [[NaN, NaN], 0],
    [[0, 0, 0, 0, 0, 9], 2],
  ]) {
    const grid = createGrid(values.length, 1);
    const layer = createTestLayer(values);
    const zoning = classifyZones(layer, grid, 5);
    assert.equal(zoning.zones.length, expectedZoneCount);
    assertFiniteNumbers([
      computeLayerStatistics(layer, grid),
      compareLayers(layer, layer),
      createDifferenceLayer(layer, layer).scale,
      zoning.zones,
      findWeakestAreas(layer, grid, zoning),
      computeProductTotal(zoning, APPLICATION),
      buildPrescription(grid, zoning, APPLICATION),
    ]);
  }
});

test('zones have equal areas, and the product total includes the default rate', () => {
  const zoning = classifyZones(
    createTestLayer([1, 2, 3, 4, 5, 600, NaN, NaN]),
    createGrid(4, 2),
    3,
  );
  assert.deepEqual(
    roundNumbers(zoning.zones).map(({ areaHa, mean }) => `${areaHa} ha: ${mean}`),
    ['0.5 ha: 1.5', '0.5 ha: 3.5', '0.5 ha: 302.5'],
  );
  const rates = { 0: 10, 1: 100, 2: 200, 3: 300 };
  assert.deepEqual(roundNumbers(computeProductTotal(zoning, { rates, rateUnit: 'l/ha' })), {
    amount: 305,
    unit: 'l',
  });
  assert.equal(
    computeProductTotal(zoning, { rates, rateUnit: 'lb/ac' }).amount.toFixed(1),
    '753.7',
  );
  assert.throws(
    () => buildPrescription(createGrid(4, 2), zoning, { rates: { 1: 1, 2: 2, 3: 3 } }),
    /zone 0/,
  );
});

test('the weakest areas are contiguous and ranked by shortfall', () => {
  const grid = createGrid(4, 3);
  const layer = createTestLayer(
    [
      [1, 8, 2, 2],
      [8, 9, 9, 2],
      [8, 8, 9, 9],
    ].flat(),
  );
  const areas = findWeakestAreas(layer, grid, classifyZones(layer, grid, 3));
  assert.deepEqual(
    roundNumbers(areas).map(({ areaHa, mean }) => `${areaHa} ha: ${mean}`),
    ['0.75 ha: 2', '0.25 ha: 1'],
  );
  for (const { markerGeometry, position } of areas)
    assert.ok(containsPosition(markerGeometry, position));
});

const randomGrid = createGrid(8, 7);
const randomValues = fc.array(fc.constantFrom(1, 1, 1, 1, 1, 2, 3, NaN), {
  minLength: 56,
  maxLength: 56,
});

test("a prescription covers each cell exactly once with its zone's rate", () => {
  const property = fc.property(randomValues, (values) => {
    const zoning = classifyZones(createTestLayer(values), randomGrid, 3);
    const { features } = buildPrescription(randomGrid, zoning, APPLICATION);
    assert.equal(roundNumbers(sum(listPrescriptionZones(zoning), (zone) => zone.areaHa)), 14);
    assert.ok(Math.abs(sum(features, ({ geometry }) => computeAreaHa(geometry)) - 14) < 0.001);
    for (const ring of features.flatMap(({ geometry }) => geometry.coordinates)) {
      assert.equal(new Set(ring.map(String)).size, ring.length - 1, 'A ring touches itself');
    }
    for (const cellIndex of range(56)) {
      const { centroid } = getCell(randomGrid, cellIndex);
      const rates = features
        .filter(({ geometry }) => containsPosition(geometry, centroid))
        .map(({ properties }) => properties.RATE);
      assert.deepEqual(rates, [APPLICATION.rates[zoning.zoneLayer.values[cellIndex] || 0]]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('another shapefile reader gets the same polygons and rates back', async () => {
  const property = fc.asyncProperty(randomValues, async (values) => {
    const prescription = buildPrescription(
      randomGrid,
      classifyZones(createTestLayer(values), randomGrid, 3),
      APPLICATION,
    );
    const parsed = await readShapefile(writeShapefileArchive(prescription, 'prescription'));
    // shpjs keeps the shapefile's winding, which is the reverse of GeoJSON's.
    for (const ring of parsed.features.flatMap(({ geometry }) => geometry.coordinates))
      ring.reverse();
    // shpjs passes every position through proj4, which can change the last bit.
    const formatRing = (ring) => ring.flat().map((degrees) => degrees.toFixed(10));
    const listContents = ({ features }) =>
      features.map(({ properties, geometry }) => [
        properties,
        geometry.coordinates.map(formatRing),
      ]);
    assert.deepEqual(listContents(parsed), listContents(prescription));
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

test('a rate is a non-negative number with at most three decimals', () => {
  assert.equal(validateRate(undefined), 'rateRequired');
  for (const rate of [-1, NaN, 0.0001, 1e9]) assert.equal(validateRate(rate), 'invalidRate');
  for (const rate of [0, 1.5, 0.125, 80000]) assert.equal(validateRate(rate), undefined);
});
