import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import {
  getTimestamps,
  getValuesByMetric,
  parseContent,
} from '../../../../test/fixtures/data/index.js';
import {
  createArchive,
  createTimeLog,
  listShapefileFiles,
  listTaskDataFiles,
} from '../../../../test/fixtures/data/machineFiles.js';

// The display scales are wrong on purpose, except that of the proprietary DDI.
const CODING_XML = `<DVC A="DVC1" B="Combine" E="0042">
  <DET A="DET1" B="1" F="0"><DOR A="11"/><DOR A="12"/><DOR A="13"/></DET>
  <DET A="DET2" B="2" D="Left" F="1"><DOR A="12"/></DET>
  <DPD A="11" B="0054" D="1" E="Ertrag" F="21"/><DPD A="12" B="0043" D="8" E="Breite" F="21"/>
  <DPD A="13" B="E001" D="1" E="Drum" F="22"/>
  <DVP A="21" B="0" C="0.0001" E="bu/ac"/><DVP A="22" B="10" C="0.5" E="rpm"/></DVC>
  <CTP A="CTP1" B="Őszi búza"><CVT A="CVT1" B="Mv &amp; Co"/></CTP>
  <PFD A="PFD1" C="North" G="CTP1" H="CVT1"/>`;

const createTask = (channels, rows, xml) => ({
  channels,
  log: createTimeLog(rows.length, (index) => rows[index]),
  xml,
});
const parseTasks = (...tasks) => parseContent(createArchive(listTaskDataFiles(tasks, CODING_XML)));
const getLabels = ({ columns }) =>
  Object.fromEntries(
    columns
      .filter((column) => column.categories)
      .map((column) => [column.quantityId, column.categories]),
  );

test('ISOXML values are in their DDI’s unit, and those logged on change are held', async () => {
  const rows = [
    [812_000, 9000, 4500, 1990],
    [null, null, null, null],
    [790_000, 6000, 0, 2 ** 31 - 1],
  ];
  const result = await parseTasks(
    createTask(['0054 DET1', '0043 DET1', '0043 DET2', 'E001 DET1'], rows),
  );
  assert.deepEqual(getValuesByMetric(result), {
    'Elevation [m]': [88.5, 88.5, 88.5],
    'Ertrag [t/ha]': [8.12, 7.9],
    'Breite [m]': [9, 9, 6],
    'Drum [rpm]': [1000],
  });
  assert.equal(getTimestamps(result)[0], '2026-07-10T10:00:00Z');
  const [{ longitudes, latitudes }] = result.datasets;
  assert.deepEqual([longitudes[0], latitudes[0]], [20.2, 47.1]);
});

test('each task is a dataset with its field, labels and final totals', async () => {
  const formatTotals = (hour, kilograms) =>
    `<TIM A="2026-07-10T${hour}:00:00" D="4"><DLV A="005A" B="${kilograms}" C="DET1"/><DLV A="0074" B="25000" C="DET1"/></TIM>`;
  const { datasets, kind } = await parseTasks(
    createTask(
      ['0054 DET1'],
      [[800_000]],
      formatTotals(14, 9000) + formatTotals(12, 20_000) + formatTotals(15, 0),
    ),
    createTask(['000C DET1'], [[7500]]),
  );
  const [harvest, sowing] = datasets;
  assert.deepEqual(
    [kind, harvest.operationType, sowing.operationType],
    ['machine', 'harvest', 'sowing'],
  );
  assert.deepEqual([harvest.totals, sowing.totals], [{ area: 2.5, mass: 20_000 }, null]);
  assert.deepEqual(harvest.fieldReference, { id: 'PFD1', name: 'North' });
  assert.deepEqual(getLabels(harvest), {
    crop: ['Őszi búza'],
    variety: ['Mv & Co'],
    machine: ['Combine 0042'],
  });
  assert.deepEqual([sowing.columns[1].unit, ...sowing.columns[1].values], ['seeds/ha', 75_000]);
});

test('a continued task keeps its key, and another task has its own', async () => {
  const task = createTask(['0054 DET1'], [[1], [2], [3]]);
  const readKey = async (start, end) =>
    (await parseTasks({ ...task, log: task.log.subarray(24 * start, 24 * end) })).datasets[0]
      .taskKey;
  assert.equal(await readKey(0, 2), await readKey(0, 3));
  assert.notEqual(await readKey(0, 3), await readKey(1, 3));
});

test('a truncated record and one without a fix are rejected rows', async () => {
  const task = createTask(['0054 DET1'], [[1], [2], [3]]);
  task.log.writeInt32LE(2 ** 31 - 1, 6);
  const { rowsOk, rejectionCounts } = await parseTasks({ ...task, log: task.log.subarray(0, -3) });
  assert.deepEqual([rowsOk, rejectionCounts], [1, { noGpsFix: 1, truncatedRecord: 1 }]);
});

test('ISOXML without time logs is refused', () =>
  assert.rejects(parseTasks(), { reason: 'noTimeLogs' }));

test('machine files over the row or value limit are refused with the figure', async () => {
  const channels = Array.from({ length: 99 }, (_, index) =>
    `E0${index + 100} DET1`.replace('E0', 'E'),
  );
  const createLog = (emptyRecordCount) =>
    Buffer.concat([
      createTimeLog(1, () => channels.map(() => 1)),
      Buffer.alloc(19 * emptyRecordCount),
    ]);
  await assert.rejects(parseTasks({ channels, log: createLog(2_000_000) }), {
    reason: 'tooManyRows',
    details: { actual: 2_000_001, limit: 2_000_000 },
  });
  await assert.rejects(parseTasks({ channels, log: createLog(300_000) }), {
    reason: 'tooManyReadings',
    details: { actual: 30_000_100, limit: 30_000_000 },
  });
});

const DATE_FIELD = ['DATE', 'D', 8, () => '20260710'];

test('a .dbf number equals the Number of its text', async () => {
  const pattern = /^-?[1-8]\d{0,5}(\.\d{1,9}0{0,9})?(e[+-]00\d)?$/;
  const texts = [
    ...fc.sample(fc.stringMatching(pattern), { seed: 1, numRuns: 500 }),
    '0.000',
    '100',
    '.05',
  ];
  const cells = [...texts, '', '*****'];
  const files = listShapefileFiles(cells.length, [
    DATE_FIELD,
    ['LEVEL', 'N', 32, (index) => cells[index]],
  ]);
  assert.deepEqual(getValuesByMetric(await parseContent(createArchive(files))), {
    LEVEL: texts.map(Number),
  });
});

test('a .dbf is decoded like any text, and the mapping overrides its encoding', async () => {
  const variety = iconv.encode('Őszi búza, jó minőségű', 'windows-1250').toString('latin1');
  const archive = createArchive(
    listShapefileFiles(2, [
      DATE_FIELD,
      ['NDVI', 'N', 4, () => 0.5],
      ['FAJTA', 'C', 30, () => variety],
    ]),
  );
  const { mapping, datasets } = await parseContent(archive);
  assert.deepEqual(
    [mapping.encoding, getLabels(datasets[0])],
    ['windows-1250', { variety: ['Őszi búza, jó minőségű'] }],
  );
  const western = await parseContent(archive, { mapping: { encoding: 'windows-1252' } });
  assert.deepEqual(getLabels(western.datasets[0]), { variety: ['Õszi búza, jó minõségû'] });
});

test('a .dbf too large to unpack at once is streamed whole', async () => {
  const notes = Array.from({ length: 28 }, (_, index) => [`NOTE${index}`, 'C', 250, () => '']);
  const files = listShapefileFiles(10_000, [
    DATE_FIELD,
    ['LEVEL', 'N', 8, (index) => 2 * index],
    ...notes,
  ]);
  const { series } = await parseContent(zipSync(files, { level: 1 }));
  assert.deepEqual(
    [...series[0].values],
    Array.from({ length: 10_000 }, (_, index) => 2 * index),
  );
});
