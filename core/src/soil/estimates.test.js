import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cross, extent, mean, range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { createRectangleGrid, mapCells } from '../../../test/support/rectangleGrid.js';
import { addImportEvents, createDataset, createMemoryImports } from '../datasets/index.js';
import { computeInteriorPoint, createLocalFrame, createPolygon } from '../geometry/index.js';
import { findCellIndex } from '../grid/index.js';
import { createMemoryLayerContext, listLayerMetrics, loadLayer } from '../layers/index.js';
import { estimateCells } from './estimateCells.js';
import { interpolateSamples } from './interpolateSamples.js';
import { createInverseDistanceModel } from './inverseDistance.js';
import { createKrigingModel } from './kriging.js';

const GRID = createRectangleGrid(32, 20, 25);
const FIELD = { boundary: GRID.boundary, cellSizeM: 25, timeZone: 'Europe/Budapest' };
const { toPosition, toLocal } = createLocalFrame([20.2, 47.1]);

const computeTruePh = ([x, y]) => 6.5 + Math.sin(x / 150) * Math.cos(y / 200);
const roundValues = (values, digitCount = 4) =>
  Array.from(values, (value) => Number(value.toFixed(digitCount)));
const listDistinctValues = (values) => [...new Set(roundValues(values))];

function generateSamples(count, getValue = computeTruePh) {
  const random = randomLcg(7);
  return range(count).map(() => {
    const point = [800 * random(), 500 * random()];
    return { position: toPosition(point), value: getValue(point, random) };
  });
}

function computeTrueError(values) {
  const expected = mapCells(GRID, ({ centroid }) => computeTruePh(toLocal(centroid)));
  return Math.sqrt(mean(values, (value, index) => (value - expected[index]) ** 2));
}

function createSampleDataset(samples, { name = 'pH', depths, ...properties } = {}) {
  const readColumn = (getValue) => Float64Array.from(samples, getValue);
  return createDataset({
    times: readColumn(({ dayKey = '2026-09-10' }) => Date.parse(`${dayKey}T10:00Z`)),
    longitudes: readColumn(({ position }) => position[0]),
    latitudes: readColumn(({ position }) => position[1]),
    columns: [
      { name, unit: '', values: readColumn(({ value }) => value) },
      ...(depths
        ? [
            {
              name: 'Depth',
              unit: '',
              categories: depths,
              values: readColumn(({ depthIndex }) => depthIndex),
            },
          ]
        : []),
    ],
    ...properties,
  });
}

const createContext = (...datasetArguments) =>
  createMemoryLayerContext({
    field: FIELD,
    files: [{ kind: 'sensor', datasets: [createSampleDataset(...datasetArguments)] }],
  });

const POINTS = [
  [10, 20, 5.2],
  [90, 15, 6.1],
  [40, 60, 5.9],
  [130, 70, 7.0],
  [70, 95, 6.6],
].map(([x, y, value]) => ({ x, y, value }));

test('estimates and leave-one-out residuals equal those of R’s gstat', () => {
  const predictValues = (model) =>
    cross([25, 75], [25, 75, 125], (y, x) => model.predictValue(x, y));
  // krige() and krige.cv() with vgm(0.4, "Sph", 100, 0.05), and idw() with power 2.
  const kriging = createKrigingModel(POINTS, { nugget: 0.05, partialSill: 0.4, rangeM: 100 });
  assert.deepEqual(
    roundValues(predictValues(kriging)),
    [5.4837, 6.0432, 6.381, 5.9994, 6.4779, 6.8554],
  );
  assert.deepEqual(roundValues(kriging.residuals), [-1.0361, -0.1347, -0.0993, 0.9274, 0.3619]);
  const inverseDistance = createInverseDistanceModel(POINTS);
  assert.deepEqual(
    roundValues(predictValues(inverseDistance)),
    [5.4005, 6.0967, 6.3627, 5.9628, 6.4208, 6.9729],
  );
  assert.deepEqual(
    roundValues(inverseDistance.residuals),
    [-0.938, -0.1133, -0.1877, 0.8358, 0.4778],
  );
});

test('lab results open as a continuous map, while Sensor keeps the measured cells', async () => {
  const context = createContext(generateSamples(60));
  const layer = await loadLayer(context, {});
  assert.equal(layer.selection.source, 'maps');
  assert.equal(layer.estimate.method, 'kriging');
  assert.equal(layer.overlay.points.length, 60);
  assert.ok(layer.values.every(Number.isFinite));
  const trueError = computeTrueError(layer.values);
  assert.ok(trueError < 0.2, `RMSE ${trueError}`);
  assert.ok(Math.abs(Math.log2(layer.estimate.typicalError / trueError)) < 1);
  const measured = await loadLayer(context, { source: 'sensor' });
  assert.ok(measured.values.filter(Number.isFinite).length <= 60);
});

test('the calendar lists lab results under Maps, and opens their estimated map', async () => {
  const samples = generateSamples(30);
  const { timeZone } = FIELD;
  const file = { id: 'lab', kind: 'sensor', datasets: [createSampleDataset(samples)] };
  const { imports } = createMemoryImports([file], timeZone);
  const listEvents = (source) =>
    [
      ...addImportEvents(new Map(), { imports, monthKey: '2026-09', timeZone, source }).values(),
    ].flat();
  assert.deepEqual(
    [undefined, 'maps', 'sensor'].map((source) => listEvents(source).length),
    [1, 1, 0],
  );
  const [{ importSummary }] = listEvents('maps');
  const { selection, estimate } = await loadLayer(createContext(samples), importSummary);
  assert.deepEqual([selection.metricKey, estimate.samples.length], [importSummary.metricKey, 30]);
});

test('noise, constant values and up to five points give the mean', () => {
  const cases = [
    [generateSamples(30, (_, random) => 100 + 200 * random()), 'noPattern'],
    [generateSamples(30, () => 0.05), 'noPattern'],
    ...range(1, 6).map((count) => [generateSamples(count), 'tooFewPoints']),
    [range(12).map((value) => ({ position: toPosition([50, 50]), value })), 'tooFewPoints'],
    [[{ value: 6.2 }, { value: 6.4 }], 'wholeField'],
  ];
  for (const [samples, basis] of cases) {
    const estimate = estimateCells(GRID, samples);
    assert.equal(estimate.basis, basis);
    assert.deepEqual(
      listDistinctValues(estimate.values),
      roundValues([mean(samples, ({ value }) => value)]),
    );
  }
});

test('repeated positions do not flatter the cross-validation', () => {
  const samples = generateSamples(30);
  const [once, twice] = [samples, [...samples, ...samples]].map((list) =>
    interpolateSamples(GRID, list),
  );
  assert.deepEqual(twice, once);
});

test('a hot spot causes no negative concentration beside it', () => {
  const samples = generateSamples(80, ([x, y]) =>
    Math.max(0, 900 - 5 * Math.hypot(x - 400, y - 250)),
  );
  const { method, values } = interpolateSamples(GRID, samples);
  assert.equal(method, 'kriging');
  assert.equal(extent(values)[0], 0);
});

test('thousands of noisy points are averaged, and the stated error includes their noise', () => {
  const samples = generateSamples(5000, (point, random) => computeTruePh(point) + random() - 0.5);
  const { values, points, typicalError } = interpolateSamples(GRID, samples);
  assert.ok(points.length <= 300);
  assert.ok(computeTrueError(values) < 0.1);
  assert.ok(Math.abs(typicalError - Math.sqrt(1 / 12)) < 0.04, `typicalError ${typicalError}`);
});

test('the stated error of averaged points does not understate the error at new samples', () => {
  const grid = createRectangleGrid(80, 50, 10);
  for (const [scaleM, count] of cross([12, 40, 150], [320, 600, 3000])) {
    const allSamples = generateSamples(
      count + 2000,
      ([x, y], random) => Math.sin(x / scaleM) * Math.cos(y / scaleM) + 0.4 * random(),
    );
    const { values, typicalError } = interpolateSamples(grid, allSamples.slice(0, count));
    const squaredErrors = allSamples
      .slice(count)
      .map(({ position, value }) => (values[findCellIndex(grid, ...position)] - value) ** 2);
    const ratio = typicalError / Math.sqrt(mean(squaredErrors));
    assert.ok(ratio > 0.95 && ratio < 1.8, `ratio ${ratio} for ${count} points, scaleM ${scaleM}`);
  }
});

test('a fine grid, predicted at a part of its cells, stays close to the truth in each', () => {
  const grid = createRectangleGrid(160, 100, 5);
  const samples = cross(range(0, 801, 40), range(0, 501, 50)).map((point) => ({
    position: toPosition(point),
    value: computeTruePh(point),
  }));
  const { values } = interpolateSamples(grid, samples);
  const expected = mapCells(grid, ({ centroid }) => computeTruePh(toLocal(centroid)));
  assert.ok(values.every((value, index) => Math.abs(value - expected[index]) < 0.03));
});

test('a sampling area takes its own samples’ mean, and unsampled ground stays empty', async () => {
  const createArea = (sizeM) =>
    createPolygon([
      [
        [0, 0],
        [sizeM, 0],
        [sizeM, sizeM],
        [0, sizeM],
      ].map(toPosition),
    ]);
  const [small, large] = [100, 400].map(createArea);
  const samples = [
    [small, 5],
    [large, 6],
    [large, 7],
  ].map(([area, value]) => ({
    position: computeInteriorPoint(area),
    value,
  }));
  const sampleMarkers = [small, large].map((geometry) => ({ geometry }));
  const { values, estimate } = await loadLayer(createContext(samples, { sampleMarkers }), {});
  assert.equal(estimate.basis, 'areas');
  assert.equal(values[findCellIndex(GRID, ...toPosition([10, 10]))], 5);
  assert.equal(values.filter((value) => value === 6.5).length, 16 ** 2 - 4 ** 2);
  assert.equal(values.filter(Number.isNaN).length, GRID.cellCount - 16 ** 2);
});

test('each sampling round and depth has a map of its own', async () => {
  const createRows = (dayKey, depthIndex, value) =>
    generateSamples(3).map(({ position }) => ({ position, dayKey, depthIndex, value }));
  const context = createContext(
    [
      ...createRows('2021-09-01', 1, 5),
      ...createRows('2026-09-01', 1, 6),
      ...createRows('2026-09-03', 2, 7),
      ...createRows('2026-09-03', 0, 8),
      { position: toPosition([5000, 0]), dayKey: '2026-09-03', depthIndex: 1, value: 1 },
    ],
    { depths: ['30-60', '0-30', '0 - 30 cm'] },
  );
  const [{ dayKeys, statistics }] = listLayerMetrics(context, 'maps');
  assert.deepEqual(dayKeys, ['2021-09-01', '2026-09-03']);
  assert.deepEqual(
    statistics.map(({ value }) => value),
    ['estimate', '30–60'],
  );
  const loadValues = async (selection) =>
    listDistinctValues((await loadLayer(context, { source: 'maps', ...selection })).values);
  assert.deepEqual(await loadValues({}), [6.5]);
  assert.deepEqual(await loadValues({ statistic: '30–60' }), [8]);
  assert.deepEqual(await loadValues({ dayKey: '2021-09-01' }), [5]);
});

test('a sparse survey of an unknown column is estimated; a dense one or plain readings are not', () => {
  const countMaps = (sampleCount, properties) =>
    listLayerMetrics(createContext(generateSamples(sampleCount), properties), 'maps').length;
  assert.equal(countMaps(40, { name: 'cadmium' }), 1);
  assert.equal(countMaps(2000, { name: 'cadmium' }), 0);
  assert.equal(countMaps(40, { name: 'soil_moisture', isStandardFormat: true }), 0);
  assert.equal(countMaps(40, { isStandardFormat: true, isVersion1: true }), 1);
});

test('cores of different lengths at different points are all topsoil, and a subsoil sample is not', async () => {
  const samples = generateSamples(3).map(({ position }, depthIndex) => ({
    position,
    depthIndex,
    value: 5 + depthIndex,
  }));
  for (const [depths, expected] of [
    [['20', '25', '30'], 6],
    [['0-20', '0-30', '30-60'], 5.5],
  ]) {
    const { values } = await loadLayer(createContext(samples, { depths }), { source: 'maps' });
    assert.deepEqual(listDistinctValues(values), [expected]);
  }
});
