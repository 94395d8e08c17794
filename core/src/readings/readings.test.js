import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  buildGrid,
  buildMetricCatalog,
  containsPosition,
  createLocalFrame,
  createDataset,
  createMemoryImports,
  createPolygon,
  createReadingsLayer,
  indexCellHistories,
  locateReadings,
  loadMetricReadings,
  resolveReadingSelection,
  selectHistoryPeriod,
  summarizeReadings,
} from '../index.js';

const timeZone = 'Europe/Budapest';
const frame = createLocalFrame([20.2, 47.1]);
const createBoundary = (...rings) => createPolygon(rings.map((ring) => ring.map(frame.toPosition)));
// One row of three 10 m cells, and a 4 m strip in the east that has no cell.
const boundary = createBoundary([
  [0, 0],
  [34, 0],
  [34, 10],
  [0, 10],
]);
const grid = buildGrid(boundary, 10);

/** A row is `[UTC time in 2026, value, metres east]`; without the last it is field-wide. */
function createSeries(rows, { metric = 'Moisture', unit = '%' } = {}) {
  const getPosition = ([, , eastM]) => (eastM ? frame.toPosition([eastM, 5]) : [NaN, NaN]);
  return createDataset({
    times: Float64Array.from(rows, ([time]) => Date.parse(`2026-${time}Z`)),
    columns: [{ name: metric, unit, values: Float64Array.from(rows, ([, value]) => value) }],
    longitudes: Float64Array.from(rows, (row) => getPosition(row)[0]),
    latitudes: Float64Array.from(rows, (row) => getPosition(row)[1]),
  });
}

/** Takes `files`, oldest first, through storage and back to the values of `selection`. */
async function loadFiles(files, selection = {}) {
  const { imports, loadChunk } = createMemoryImports(
    files.map(({ rows, kind = 'sensor', ...names }, index) => ({
      id: index,
      kind,
      datasets: [createSeries(rows, names)],
    })),
    timeZone,
  );
  const catalog = buildMetricCatalog(imports, timeZone);
  const resolved = resolveReadingSelection(catalog, { source: 'sensor', ...selection }, timeZone);
  const { metric, period } = resolved;
  const readings = locateReadings(
    await loadMetricReadings({ metric, period, loadChunk }),
    boundary,
    grid,
  );
  const summary = summarizeReadings(readings, { role: metric.role, cellCount: 3, timeZone });
  return { ...resolved, ...summary, imports, catalog, readings };
}

const RAIN = { metric: 'Rain', unit: 'mm' };
const NOON = '05-01T12:00';

test('a cell combines its own readings with the field-wide ones', async () => {
  const { cells } = await loadFiles([
    {
      rows: [
        [NOON, 10, 5],
        [NOON, 20, 6],
        [NOON, 60],
        [NOON, 80, 15],
      ],
    },
  ]);
  assert.deepEqual([...cells.mean], [30, 70, 60]);
  assert.deepEqual([...cells.total], [90, 140, 60]);
  assert.deepEqual([...cells.minimum], [10, 60, 60]);
  assert.deepEqual([...cells.maximum], [60, 80, 60]);
});

test('field statistics include readings inside the boundary that have no cell', async () => {
  const { cells, field } = await loadFiles([
    {
      rows: [
        [NOON, 10, 5],
        [NOON, 30, 32],
        [NOON, 99, 50],
      ],
    },
  ]);
  assert.deepEqual([...cells.mean], [10, NaN, NaN]);
  assert.equal(cells.outsideCount, 2);
  assert.deepEqual(field, { readingCount: 2, mean: 20, minimum: 10, maximum: 30 });
});

test('the boundary test agrees with containsPosition on a concave field with a hole', () => {
  const polygon = createBoundary(
    [
      [0, 0],
      [100, 0],
      [90, 95],
      [50, 40],
      [5, 80],
    ],
    [
      [20, 10],
      [70, 12],
      [40, 30],
    ],
  );
  const offsetM = fc.integer({ min: -10, max: 110 });
  const property = fc.property(offsetM, offsetM, (eastM, northM) => {
    const position = frame.toPosition([eastM + 0.123, northM + 0.457]);
    const readings = { longitudes: [position[0]], latitudes: [position[1]] };
    const [flag] = locateReadings(readings, polygon, grid).fieldFlags;
    assert.equal(flag === 1, containsPosition(polygon, position));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("a day follows the field's zone, also when it has 25 hours", async () => {
  const rows = [
    ['10-24T21:59', 1],
    ['10-24T22:00', 2],
    ['10-25T22:59', 4],
    ['10-25T23:00', 8],
  ];
  const { metric, cells } = await loadFiles([{ rows }], { dayKey: '2026-10-25' });
  assert.deepEqual(metric.dayKeys, ['2026-10-24', '2026-10-25', '2026-10-26']);
  assert.equal(cells.total[0], 6);
  assert.equal((await loadFiles([{ rows }])).selection.dayKey, '2026-10-26');
});

test('stored days follow a field that an edit moved to another zone', async () => {
  const { imports } = await loadFiles([{ rows: [['05-01T21:30', 1]] }]);
  assert.deepEqual(buildMetricCatalog(imports, 'Europe/Bucharest')[0].dayKeys, ['2026-05-02']);
});

test('rainfall is summed per gauge and then averaged', async () => {
  const { rainfall, cells } = await loadFiles([
    {
      ...RAIN,
      rows: [
        [NOON, 4],
        ['05-01T13:00', 6],
      ],
    },
    {
      ...RAIN,
      rows: [
        [NOON, 20, 5],
        [NOON, 30, 8],
        [NOON, 99, 500],
      ],
    },
  ]);
  assert.deepEqual(rainfall, { fieldTotal: 20, gaugeCount: 3 });
  assert.deepEqual([...cells.total], [20, 10, 10]);
});

test('a gauge whose GPS position drifts stays one gauge', async () => {
  const rows = [
    [NOON, 1, 9],
    ['05-01T13:00', 2, 11],
    ['05-01T14:00', 4, 8],
  ];
  assert.deepEqual((await loadFiles([{ ...RAIN, rows }])).rainfall, {
    fieldTotal: 7,
    gaugeCount: 1,
  });
});

test('the rainfall of a period adds days that came in separate files', async () => {
  const files = [
    { ...RAIN, rows: [[NOON, 4]] },
    { ...RAIN, rows: [['06-01T12:00', 6]] },
  ];
  assert.equal((await loadFiles(files, { isWholePeriod: true })).rainfall.fieldTotal, 10);
});

test('a whole operation joins the days of one harvest but not of the next', async () => {
  const rows = [
    ['07-01T12:00', 1, 5],
    ['07-03T12:00', 2, 15],
    ['10-01T12:00', 3, 25],
  ];
  const selection = { source: 'machine', dayKey: '2026-07-01', isWholePeriod: true };
  assert.deepEqual(
    [...(await loadFiles([{ kind: 'machine', rows }], selection)).cells.mean],
    [1, 2, NaN],
  );
  assert.equal(
    (await loadFiles([{ kind: 'machine', rows }], { source: 'machine' })).hasWholePeriod,
    false,
  );
});

test('a total in Fahrenheit is the sum of the converted readings', async () => {
  const summary = await loadFiles([
    {
      unit: '°C',
      rows: [
        [NOON, 0, 5],
        [NOON, 100, 5],
      ],
    },
  ]);
  const layer = createReadingsLayer({ ...summary, statistic: 'total', unitSystem: 'imperial' });
  assert.deepEqual([...layer.values].map(Math.round), [32 + 212, NaN, NaN]);
});

test("a cell's history has daily means, or totals for rainfall, beside the field's", async () => {
  const rows = [
    [NOON, 2, 5],
    ['05-01T13:00', 4, 5],
    [NOON, 12, 25],
    ['05-03T12:00', 7, 25],
  ];
  const { readings } = await loadFiles([{ rows }], { isWholePeriod: true });
  const getHistory = (role) =>
    indexCellHistories(readings, { role, timeZone })(0).map(Object.values);
  assert.deepEqual(getHistory('other'), [
    ['2026-05-01', 3, 6],
    ['2026-05-03', null, 7],
  ]);
  assert.deepEqual(getHistory('rainfall'), [
    ['2026-05-01', 6, 9],
    ['2026-05-03', null, 7],
  ]);
});

test('the history period always contains the selected day', async () => {
  const rows = Array.from({ length: 150 }, (_, day) => [
    new Date(Date.UTC(2026, 0, day + 1, 12)).toISOString().slice(5, 16),
    1,
  ]);
  const { metric } = await loadFiles([{ rows }]);
  for (const dayKey of metric.dayKeys) {
    const { firstDayKey, lastDayKey } = selectHistoryPeriod(metric, dayKey, timeZone);
    assert.ok(firstDayKey <= dayKey && dayKey <= lastDayKey, dayKey);
    assert.equal(metric.dayKeys.indexOf(lastDayKey) - metric.dayKeys.indexOf(firstDayKey), 63);
  }
});
