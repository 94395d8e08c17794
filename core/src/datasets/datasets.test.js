import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { range } from 'd3-array';
import fc from 'fast-check';
import { HOUR_MS } from '../time/index.js';
import {
  addImportEvents,
  buildMetricCatalog,
  createDataset,
  createMemoryImports,
  decodeChunk,
  encodeChunk,
  findMetric,
  getMetricLabel,
  loadDeviceValues,
  loadMetricReadings,
  loadRows,
  packDatasets,
  parseImportRecord,
} from './index.js';

const timeZone = 'Europe/Budapest';
const START_MS = Date.UTC(2026, 4, 1);

/** A file of one dataset with a row at each of `hours`. A column is `[name, unit, values, more]`. */
function createFile({ hours, columns, kind = 'sensor', deviceId, ...properties }, index) {
  const track = kind === 'machine' && {
    longitudes: Float64Array.from(hours, (hour) => 20 + hour / 100),
    latitudes: Float64Array.from(hours, () => 47),
  };
  const dataset = createDataset({
    ...properties,
    ...track,
    times: Float64Array.from(hours, (hour) => START_MS + hour * HOUR_MS),
    columns: columns.map(([name, unit, values, more]) => ({
      name,
      unit,
      values: Float64Array.from(values),
      ...more,
    })),
  });
  return { id: `file${index}`, deviceId: deviceId ?? `device${index}`, kind, datasets: [dataset] };
}

function importFiles(files, deviceRecords) {
  const { imports, loadChunk } = createMemoryImports(files.map(createFile), timeZone);
  const catalog = buildMetricCatalog(imports, timeZone, deviceRecords);
  return { imports, catalog, metric: catalog[0], loadChunk };
}

async function loadValuesByHour(...files) {
  const { times, values } = await loadMetricReadings(importFiles(files));
  return Array.from(
    times,
    (timeMs, index) => `${(timeMs - START_MS) / HOUR_MS}:${values[index]}`,
  ).sort();
}

const createGaugeFile = (hours, value) => ({
  deviceId: 'gauge',
  hours,
  columns: [['Rain', 'mm', hours.map(() => value)]],
});

test('a chunk returns its parts unchanged', () => {
  const createRuns = (item) =>
    fc.array(fc.tuple(fc.option(item, { nil: NaN }), fc.integer({ min: 1, max: 4 })), {
      minLength: 30,
    });
  const property = fc.property(
    fc.record({
      times: createRuns(fc.integer().map((seconds) => seconds * 1001)),
      longitudes: createRuns(
        fc.bigInt(-(18n * 10n ** 9n), 18n * 10n ** 9n).map((steps) => Number(steps) / 1e8),
      ),
      3: createRuns(fc.double({ noDefaultInfinity: true }).map((value) => value + 0)),
    }),
    (runsByPart) => {
      const expandRuns = (runs) =>
        Float64Array.from(runs.flatMap(([value, count]) => Array(count).fill(value)).slice(0, 30));
      for (const [name, runs] of Object.entries(runsByPart)) {
        const values = expandRuns(runs);
        assert.deepEqual([...decodeChunk(encodeChunk({ [name]: values }))[name]], [...values]);
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

test('chunks of the longest numbers fit a document and keep their rows together', async () => {
  const createArray = (getValue) => Float64Array.from(range(14_000), getValue);
  const getValue = (index) => -1.2345678901234567e-6 * (1 + (index % 7) / 3);
  const dataset = createDataset({
    times: createArray((index) => START_MS - index * 86_400_001 - (index % 2)),
    longitudes: createArray((index) => (index % 2 ? 170 : -170)),
    latitudes: createArray((index) => (index % 2 ? 80 : -80)),
    columns: ['a', 'b', 'c', 'd'].map((name) => ({
      name,
      unit: '',
      values: createArray(getValue),
    })),
  });
  const { manifest, chunks } = packDatasets([dataset], 'UTC');
  const payloads = chunks.map((chunk) => encodeChunk(chunk.readParts()));
  assert.ok(payloads.every((payload) => payload.length < 1_040_000));
  const { columns } = await loadRows({
    metrics: buildMetricCatalog([{ id: 'file', kind: 'machine', manifest }], 'UTC'),
    loadChunk: async ({ chunkIndex }) => decodeChunk(payloads[chunkIndex]),
  });
  for (const { values } of columns) assert.deepEqual(values, createArray(getValue).reverse());
});

test('every brand’s yield is one metric in t/ha, with the labels of its rows', async () => {
  const varieties = (values, categories) => ['Variety', '', values, { categories }];
  const { catalog, loadChunk } = importFiles([
    {
      kind: 'machine',
      hours: [1, 2],
      columns: [['Ertrag', 'dt/ha', [70, 80]], varieties([0, 1], ['A', 'B'])],
    },
    {
      kind: 'machine',
      hours: [3],
      columns: [['VRYIELDVOL', 'bu/ac', [100], { bushelWeightLb: 60 }], varieties([0], ['B'])],
    },
    { kind: 'machine', hours: [4], columns: [['Yld Mass(Dry)', 'tonne/ha', [9]]] },
  ]);
  assert.deepEqual(
    catalog.map((metric) => [getMetricLabel(metric, 'hu'), metric.unit]),
    [
      ['Hozam', 't/ha'],
      ['Fajta', ''],
    ],
  );
  const [yields, labels] = (await loadRows({ metrics: catalog, loadChunk })).columns;
  assert.deepEqual(
    Array.from(
      yields.values,
      (value, index) => `${value.toFixed(3)} ${labels.categories[labels.values[index]]}`,
    ),
    ['9.000 undefined', '6.725 B', '7.000 A', '8.000 B'],
  );
});

test('unknown headers merge across letter case, and their units only when they convert', () => {
  const files = [
    ['tank_level', 'cm'],
    ['Tank level', '%'],
    ['Tank Level', 'm'],
  ].map(([name, unit]) => ({ hours: [1], columns: [[name, unit, [1]]] }));
  assert.deepEqual(
    importFiles(files).catalog.map(({ label }) => label),
    ['Tank Level (m)', 'Tank level (%)'],
  );
});

test('a device’s newer import masks runs of time, but not its gaps, other metrics or other devices', async () => {
  const older = createGaugeFile([0.5, 1.5, 5, 7.5], 1);
  const newer = createGaugeFile([1, 2, 3, 7, 8], 2);
  assert.deepEqual(await loadValuesByHour(older, newer), [
    '0.5:1',
    '1:2',
    '2:2',
    '3:2',
    '5:1',
    '7:2',
    '8:2',
  ]);
  assert.equal((await loadValuesByHour(older, { ...newer, deviceId: 'other' })).length, 9);
  const wind = { deviceId: 'gauge', hours: [0, 8], columns: [['Wind', 'm/s', [3, 4]]] };
  assert.equal((await loadValuesByHour(older, wind)).length, 4);
  assert.deepEqual(await loadValuesByHour(older, createGaugeFile([0, 2], NaN)), ['5:1', '7.5:1']);
});

test('a continued task masks its earlier part, in whichever order they are imported', async () => {
  const createPart = (hours, taskKey = 'job') => ({
    kind: 'machine',
    taskKey,
    hours,
    columns: [['Yield', 't/ha', hours]],
  });
  const [part, whole] = [createPart([1, 2]), createPart([1, 2, 3])];
  assert.deepEqual(await loadValuesByHour(part, whole), ['1:1', '2:2', '3:3']);
  assert.deepEqual(await loadValuesByHour(whole, part), ['1:1', '2:2', '3:3']);
  assert.equal((await loadValuesByHour(whole, createPart([1, 2], 'second combine'))).length, 5);
});

test('a moving source that the user calls the same loses only its repeated rows', async () => {
  const createLog = (hours, value) => ({ ...createGaugeFile(hours, value), kind: 'machine' });
  assert.deepEqual(await loadValuesByHour(createLog([1, 2], 1), createLog([1, 3], 2)), [
    '1:2',
    '2:1',
    '3:2',
  ]);
});

test('metrics share cached rows only if they have the same period and miss no value', async () => {
  const { catalog, loadChunk } = importFiles([
    {
      hours: [0, 1, 2],
      columns: [
        ['First', '', [1, 2, 3]],
        ['Second', '', [4, 5, 6]],
        ['Sparse', '', [7, NaN, 9]],
      ],
    },
    { hours: [5], columns: [['Other', '', [10]]] },
  ]);
  const rowCache = {};
  const loadMetric = (name, period) =>
    loadMetricReadings({
      metric: catalog.find((metric) => metric.name === name),
      period,
      loadChunk,
      rowCache,
    });
  const listRows = ({ times, values }) =>
    Array.from(times, (timeMs, row) => `${(timeMs - START_MS) / HOUR_MS}:${values[row]}`).join();

  const [first, second] = [await loadMetric('First'), await loadMetric('Second')];
  assert.equal(second.times, first.times);
  assert.deepEqual([first, second].map(listRows), ['0:1,1:2,2:3', '0:4,1:5,2:6']);
  assert.equal(listRows(await loadMetric('Sparse')), '0:7,2:9');
  assert.equal(listRows(await loadMetric('Other')), '5:10');
  assert.equal(listRows(await loadMetric('First')), '0:1,1:2,2:3');
  const laterPeriod = { startMs: START_MS + HOUR_MS, endMs: Infinity };
  assert.equal(listRows(await loadMetric('Second', laterPeriod)), '1:5,2:6');
});

test('a device’s record places its rows and names its latest value', async () => {
  const record = { deviceId: 'gauge', name: 'Gate', position: [20.2, 47.1] };
  const field = importFiles([createGaugeFile([1, 2], 3), createGaugeFile([30], NaN)], [record]);
  const { longitudes, deviceFlags } = await loadMetricReadings(field);
  assert.deepEqual([...longitudes, ...deviceFlags], [20.2, 20.2, 1, 1]);
  assert.deepEqual(await loadDeviceValues(field), [
    { id: 'gauge', name: 'Gate', position: [20.2, 47.1], value: 3, timeMs: START_MS + 2 * HOUR_MS },
  ]);
});

test('an import shows once on each day of its data', () => {
  const { imports } = importFiles([createGaugeFile([-10, 1, 30, 100], 1)]);
  const uploadDay = new Map([['2026-05-05', [{ id: 'file0' }]]]);
  const eventsByDay = addImportEvents(uploadDay, { imports, monthKey: '2026-05', timeZone });
  assert.deepEqual(
    Array.from(eventsByDay, ([dayKey, events]) => `${dayKey} ${events.length}`).sort(),
    ['2026-05-01 1', '2026-05-02 1', '2026-05-05 1'],
  );
  assert.deepEqual(eventsByDay.get('2026-05-01')[0].importSummary.periods, [
    { firstDayKey: '2026-04-30', lastDayKey: '2026-05-02' },
    { firstDayKey: '2026-05-05', lastDayKey: '2026-05-05' },
  ]);
});

function openStoredFixture(fileName) {
  const { firestore } = JSON.parse(
    readFileSync(new URL(`../../../test/fixtures/stored/${fileName}`, import.meta.url)),
  );
  const imports = Object.entries(firestore)
    .filter(([path]) => path.startsWith('imports/'))
    .map(([path, document]) =>
      parseImportRecord({ ...document, id: path.split('/')[1], completedAt: 1 }),
    );
  const loadChunk = async ({ importId, chunkIndex }) =>
    decodeChunk(firestore[`readings/${importId}_${chunkIndex}`].payload);
  return { imports, catalog: buildMetricCatalog(imports, timeZone), loadChunk };
}

test('a version 1 import opens with its values, its event’s metric and its days', async () => {
  const { imports, catalog, loadChunk } = openStoredFixture('version1.json');
  const metric = findMetric(catalog, 'machine', 'yield|massPerArea');
  const { values, times, longitudes } = await loadMetricReadings({ metric, loadChunk });
  assert.deepEqual([...values], range(5, 11, 0.5));
  assert.deepEqual([times[1], longitudes[1]], [1782900660000, 20.19983534]);
  assert.deepEqual(
    [...addImportEvents(new Map(), { imports, monthKey: '2026-07', timeZone }).keys()],
    ['2026-07-01'],
  );
});

test('a version 2 import opens with its shared rows and totals', async () => {
  const { catalog, loadChunk } = openStoredFixture('datasetsVersion2.json');
  const { columns, datasets, times } = await loadRows({ metrics: catalog, loadChunk });
  assert.deepEqual(
    columns.map(({ values }) => [...values]),
    [
      [7, NaN, 8.5, 9],
      [0, 0, 1, 1],
      [9, 9, 9, 9],
    ],
  );
  assert.deepEqual(
    [columns[1].categories, datasets[0].totals, times[3]],
    [['Kolo', 'Nádor'], { mass: 900 }, START_MS + 3000],
  );
});
