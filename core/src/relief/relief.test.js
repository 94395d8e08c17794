import assert from 'node:assert/strict';
import { test } from 'node:test';
import { max, maxIndex, range } from 'd3-array';
import { createDataset } from '../datasets/index.js';
import { createLocalFrame, createPolygon } from '../geometry/index.js';
import { buildGrid, getCell, measureCells } from '../grid/index.js';
import { createMemoryLayerContext, listLayerMetrics, loadLayer } from '../layers/index.js';
import { createRasterDataset } from '../rasters/index.js';
import { computeHollowDepths } from './computeHollowDepths.js';
import { computeSlopes, createSurface } from './createSurface.js';

const START_MS = Date.UTC(2026, 6, 10, 8);
const DAY_MS = 86_400_000;
const frame = createLocalFrame([20.2, 47.1]);
const boundary = createPolygon([
  [
    [0, 0],
    [450, 20],
    [440, 400],
    [10, 380],
  ].map(frame.toPosition),
]);

const assertClose = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected}`);
const computeBowlDepth = (x, y, centerX = 220) =>
  0.8 * Math.exp(-((x - centerX) ** 2 + (y - 200) ** 2) / (2 * 50 ** 2));

function createNormalGenerator(seed) {
  let state = seed;
  const getUniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

function sampleSurface(cellSizeM, getHeight) {
  const grid = buildGrid(boundary, cellSizeM);
  const heightsM = Float64Array.from(range(grid.cellCount), (cellIndex) =>
    getHeight(...frame.toLocal(getCell(grid, cellIndex).centroid)),
  );
  return createSurface(grid, heightsM);
}

/** North-south passes 9 m apart. `getHeight` also receives the pass number. */
function createLog(getHeight, { passes = range(50), getDay = () => 0 } = {}) {
  const rows = passes.flatMap((pass) => range(1, 400, 2).map((y) => [4.5 + 9 * pass, y, pass]));
  const createColumn = (getValue) => Float64Array.from(rows, getValue);
  return createDataset({
    operationType: 'harvest',
    times: createColumn(([, , pass], row) => START_MS + getDay(pass) * DAY_MS + 1000 * row),
    longitudes: createColumn((row) => frame.toPosition(row)[0]),
    latitudes: createColumn((row) => frame.toPosition(row)[1]),
    columns: [{ name: 'Elevation', unit: 'm', values: createColumn((row) => getHeight(...row)) }],
  });
}

const createContext = (datasets, cellSizeM = 10) =>
  createMemoryLayerContext({
    field: { id: 'field', boundary, cellSizeM, timeZone: 'Europe/Budapest' },
    files: datasets.map((dataset) => ({ kind: 'machine', datasets: [dataset] })),
  });
const loadValues = async (context, metricKey) =>
  (await loadLayer(context, { source: 'maps', metricKey })).values;

test('a plane has its slope in every cell, up to the edge and across a gap, and no hollow', () => {
  const surface = sampleSurface(10, (x, y) =>
    x > 200 && x < 240 ? NaN : 90 + 0.03 * x - 0.04 * y,
  );
  const slopes = computeSlopes(surface);
  assert.ok(slopes.filter(Number.isNaN).length < 0.01 * slopes.length);
  for (const slope of slopes.filter(Number.isFinite)) assertClose(slope, 5, 0.01);
  assert.equal(max(computeHollowDepths(surface)), 0);
});

test('a bowl fills to its rim, and one that the boundary cuts through drains', () => {
  const closed = sampleSurface(10, (x, y) => 90 - computeBowlDepth(x, y));
  assertClose(max(computeHollowDepths(closed)), 0.8, 0.02);
  const open = sampleSurface(10, (x, y) => 90 - computeBowlDepth(x, y, 0));
  assert.equal(max(computeHollowDepths(open)), 0);
});

for (const cellSizeM of [5, 10, 25]) {
  test(`a receiver's noise makes no hollow in ${cellSizeM} m cells, and hides no real one`, async () => {
    for (const seed of [11_111, 222_222, 3_333_333]) {
      const getNormal = createNormalGenerator(seed);
      const passErrorsM = range(50).map(() => 0.08 * getNormal());
      const getFlatHeight = (x, y, pass) => 90 + passErrorsM[pass] + 0.2 * getNormal();
      const flat = createContext([createLog(getFlatHeight)], cellSizeM);
      assert.equal(max(await loadValues(flat, 'hollowDepth')), 0);
      assert.ok(measureCells(flat.grid, await loadValues(flat, 'slope')).mean < 0.3);

      const log = createLog((x, y, pass) => getFlatHeight(x, y, pass) - computeBowlDepth(x, y));
      const depthsCm = await loadValues(createContext([log], cellSizeM), 'hollowDepth');
      assertClose(max(depthsCm), 70, 20);
      const [x, y] = frame.toLocal(getCell(flat.grid, maxIndex(depthsCm)).centroid);
      assert.ok(Math.hypot(x - 220, y - 200) < 30);
    }
  });
}

test('offsets between days and between combines, and bad fixes, leave no step or hollow', async () => {
  const getDay = (pass) => Math.floor(pass / 17);
  const getHeight = (x, y, pass) => {
    if (pass === 8 && [101, 301].includes(y)) return y === 101 ? 0 : 40;
    return 90 + 0.01 * x + [0, -2.5, 1.2][getDay(pass)];
  };
  const logLists = [
    [createLog(getHeight, { getDay })],
    [0, 1].map((start) =>
      createLog((x) => 90 + 0.01 * x + 3 * start, { passes: range(start, 50, 2) }),
    ),
  ];
  for (const context of logLists.map((logs) => createContext(logs))) {
    const slopes = await loadValues(context, 'slope');
    assertClose(measureCells(context.grid, slopes).mean, 1, 0.05);
    assert.ok(max(slopes) < 1.5);
    assert.equal(max(await loadValues(context, 'hollowDepth')), 0);
  }
});

test('an elevation model is preferred to a later log, and a full log to a later patch', async () => {
  const model = createRasterDataset({
    width: 90,
    height: 80,
    origin: frame.origin,
    pixelSteps: [
      [5 / frame.metersPerDegreeLon, 0],
      [0, 5 / frame.metersPerDegreeLat],
    ],
    timeMs: START_MS - 400 * DAY_MS,
    operationType: 'survey',
    columns: [
      {
        name: 'Elevation',
        unit: 'm',
        values: Float64Array.from(range(7200), (index) => 0.2 * (index % 90)),
      },
    ],
  });
  const log = createLog((x) => 90 + 0.02 * x);
  const patch = createLog(() => 95, { passes: range(5), getDay: () => 60 });
  for (const [datasets, expected] of [
    [[model, log], 4],
    [[log, patch], 2],
  ]) {
    const context = createContext(datasets);
    assertClose(measureCells(context.grid, await loadValues(context, 'slope')).mean, expected, 0.1);
  }
  assert.deepEqual(listLayerMetrics(createContext([]), 'maps'), []);
});
