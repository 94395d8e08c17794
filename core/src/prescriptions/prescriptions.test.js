import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { cross, range, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import {
  buildGrid,
  computeAreaHa,
  computePrescriptionTotals,
  containsPosition,
  createLayerContext,
  createLocalFrame,
  createPolygon,
  findFieldCellIndex,
  getPrescriptionFileName,
  loadLayer,
  measureCells,
  measureTreatedGround,
  parsePrescription,
  serializePrescription,
  spreadRate,
} from '../index.js';
import { buildRateFeatures } from './buildRateFeatures.js';
import { buildRateGrid } from './buildRateGrid.js';
import { validateRate } from './rates.js';

const frame = createLocalFrame([20.2, 47.1]);
const createLocalPolygon = (...rings) =>
  createPolygon(rings.map((ring) => ring.map(frame.toPosition)));
const createRectangle = (widthM, heightM) =>
  createLocalPolygon([
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
  ]);
const assertRatio = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual / expected - 1) <= tolerance, `${actual} is not ${expected}`);

/** On 400 × 300 m: 100 kg/ha in the west half, 200 in the east, and 1 ha of the east untreated. */
const STORED_RECORD = JSON.parse(
  readFileSync(new URL('../../../test/fixtures/stored/prescriptionVersion1.json', import.meta.url)),
);
const rectangleGrid = buildGrid(createRectangle(400, 300), 25);

/** A star with a hole and random zones. Its markers overlap each other, the hole and the boundary. */
function createIrregularCase(seed) {
  const random = randomLcg(seed);
  const createStar = (minRadiusM, maxRadiusM, centerX = 0) =>
    range(0, 2 * Math.PI - 0.1, Math.PI / 5).map((angle) => {
      const radiusM = minRadiusM + random() * (maxRadiusM - minRadiusM);
      return [centerX + radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
    });
  const grid = buildGrid(
    createLocalPolygon(createStar(120, 250), createStar(20, 60)),
    [10, 25, 50][seed % 3],
  );
  const prescription = {
    rateUnit: 'kg/ha',
    rates: [100, 200, 300],
    zoneMap: {
      zones: [{}, {}, {}],
      zoneIndexes: Uint8Array.from({ length: grid.cellCount }, () => 3 * random()),
    },
    untreatedMarkers: [80, 170].map((x) => ({
      geometry: createLocalPolygon(createStar(50, 90, x)),
    })),
  };
  const getExpectedRate = (position) =>
    prescription.untreatedMarkers.some(({ geometry }) => containsPosition(geometry, position))
      ? 0
      : (prescription.rates[
          prescription.zoneMap.zoneIndexes[findFieldCellIndex(grid, ...position)]
        ] ?? 0);
  const { zoneAreasHa } = measureTreatedGround(grid, prescription);
  const { amount } = computePrescriptionTotals(prescription, zoneAreasHa);
  return { grid, prescription, amount, random, getExpectedRate };
}

test('the polygons equal the boundary, hold the total, and give every point its own rate', async () => {
  for (const { grid, prescription, amount, random, getExpectedRate } of range(9).map(
    createIrregularCase,
  )) {
    const features = await buildRateFeatures(grid, prescription);
    assertRatio(
      sum(features, ({ geometry }) => computeAreaHa(geometry)),
      computeAreaHa(grid.boundary),
      1e-5,
    );
    assertRatio(
      sum(features, ({ geometry, properties }) => properties.RATE * computeAreaHa(geometry)),
      amount,
      1e-4,
    );
    for (let count = 0; count < 100; count++) {
      const position = frame.toPosition([500 * random() - 250, 500 * random() - 250]);
      assert.deepEqual(
        features
          .filter(({ geometry }) => containsPosition(geometry, position))
          .map(({ properties }) => properties.RATE),
        containsPosition(grid.boundary, position) ? [getExpectedRate(position)] : [],
      );
    }
  }
});

test('an ISOBUS grid has a rate only wholly on treated ground, and holds the total within 1%', async () => {
  for (const { grid, prescription, amount, getExpectedRate } of range(3).map(createIrregularCase)) {
    const { origin, steps, columnCount, values } = await buildRateGrid(grid, prescription);
    const pixelAreaM2 = steps[0] * frame.metersPerDegreeLon * steps[1] * frame.metersPerDegreeLat;
    assertRatio((sum(values) * pixelAreaM2) / 1e6, amount, 0.01);
    values.forEach((value, index) => {
      if (!value || [-1, 1, -columnCount, columnCount].every((offset) => values[index + offset]))
        return;
      const pixel = [index % columnCount, Math.floor(index / columnCount)];
      const getRateAt = (offsets) =>
        getExpectedRate(
          offsets.map((offset, axis) => origin[axis] + (pixel[axis] + offset) * steps[axis]),
        );
      const cornerRates = cross([0.01, 0.99], [0.01, 0.99]).map(getRateAt);
      assert.ok(cornerRates.includes(value / 100) && !cornerRates.includes(0));
    });
  }
});

test('the ISOBUS grid of the largest field stays within a million cells', async () => {
  const grid = buildGrid(createRectangle(7000, 7000), 50);
  const { values } = await buildRateGrid(grid, parsePrescription(STORED_RECORD, grid));
  assert.ok(values.length <= 1e6);
});

test('a rate that ISOBUS would overflow or round away is refused', async () => {
  assert.equal(validateRate(215_000, 'l/ha'), 'rateTooLarge');
  assert.equal(validateRate(4_500_000, 'seeds/ha'), undefined);
  assert.deepEqual(
    [undefined, NaN, -1, 0.0001].map((rate) => validateRate(rate, 'kg/ha')),
    ['rateRequired', 'invalidRate', 'invalidRate', 'invalidRate'],
  );
  const prescription = parsePrescription({ ...STORED_RECORD, rates: [0.015, 1] }, rectangleGrid);
  await assert.rejects(buildRateGrid(rectangleGrid, prescription), {
    reason: 'rateTooSmallForIsobus',
  });
});

test('a stored prescription opens whole, and its layer and totals leave out untreated ground', async () => {
  const prescription = parsePrescription(STORED_RECORD, rectangleGrid);
  assert.deepEqual(serializePrescription(prescription), STORED_RECORD);
  const { zoneAreasHa, untreatedAreaHa } = measureTreatedGround(rectangleGrid, prescription);
  const totals = computePrescriptionTotals(prescription, zoneAreasHa);
  assertRatio(untreatedAreaHa, 1, 1e-4);
  assertRatio(totals.amount, 6 * 100 + 5 * 200, 1e-4);
  assertRatio(totals.excessAmount, 1600 - 11 * 200, 1e-4);
  assertRatio(
    computePrescriptionTotals({ ...prescription, flatRate: 100 }, zoneAreasHa).excessAmount,
    500,
    1e-4,
  );
  assertRatio(
    computePrescriptionTotals({ ...prescription, rateUnit: 'lb/ac' }, zoneAreasHa).amount,
    3953.7,
    1e-4,
  );

  const context = createLayerContext({
    field: { timeZone: 'UTC' },
    grid: rectangleGrid,
    prescriptions: [prescription],
  });
  const { values } = await loadLayer(context, { source: 'maps' });
  assertRatio(measureCells(rectangleGrid, values).mean * 12, 1600, 1e-4);
});

test('a prescription follows an edited boundary and cell size', () => {
  const grid = buildGrid(createRectangle(250, 100), 10);
  const { zoneAreasHa } = measureTreatedGround(grid, parsePrescription(STORED_RECORD, grid));
  assert.deepEqual(
    zoneAreasHa.map((areaHa) => areaHa.toFixed(3)),
    ['2.000', '0.500'],
  );
});

test('a record that cannot be read whole is not a prescription', () => {
  for (const changes of [
    { rates: [100] },
    { rates: [100, 'x'] },
    { untreatedAreas: '{' },
    { zoneCells: '{}' },
  ]) {
    assert.equal(parsePrescription({ ...STORED_RECORD, ...changes }, rectangleGrid), null);
  }
});

test('a spread rate keeps its mean over unequal zones, in either direction', () => {
  const options = {
    zones: [-1, 0, 1].map((level) => ({ level })),
    zoneAreasHa: [1, 3, 6],
    meanRate: 200,
  };
  assert.deepEqual(spreadRate({ ...options, variationPct: 20 }), [140, 180, 220]);
  assert.deepEqual(spreadRate({ ...options, variationPct: -20 }), [260, 220, 180]);
});

test('file names are short, ASCII and distinct', () => {
  const names = [
    ['Öreg-dűlő északi tábla 11', 'Pétisó 27%'],
    ['Öreg-dűlő északi tábla 12', 'Pétisó 27%'],
    ['Öreg-dűlő északi tábla 12', 'Pétisó 27%'],
    ['Поле', '../'],
  ].map(([name, product], id) => getPrescriptionFileName({ name }, { id, product }));
  assert.equal(new Set(names).size, 4);
  assert.match(names[0], /^OregDulo11_Peti27_/);
  for (const name of names) assert.match(name, /^\w{6,24}$/);
});
