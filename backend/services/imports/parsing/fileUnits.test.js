import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDistanceM } from '@barazda/core';
import { createWorkbook } from '../../../../test/fixtures/data/createWorkbook.js';
import {
  getValuesByMetric,
  parseContent,
  readDataFixture,
} from '../../../../test/fixtures/data/index.js';
import {
  createArchive,
  createTimeLog,
  listShapefileFiles,
  listTaskDataFiles,
} from '../../../../test/fixtures/data/machineFiles.js';
import { listFileUnits } from '../../files/index.js';

const RAIN_CSV = 'Date,Rain\n2026-05-01,4';

const listTaskFiles = (rowCount) =>
  listTaskDataFiles([{ channels: ['0054 DET1'], log: createTimeLog(rowCount, () => [800_000]) }]);

const STICK = createArchive({
  ...listTaskFiles(2),
  'old/june.ZIP': createArchive(listTaskFiles(3)),
  'old/cut.zip': createArchive({ 'rain.csv': RAIN_CSV }).subarray(0, 40),
  ...listShapefileFiles(4, [['NDVI', 'N', 4, () => 0.5]]),
  'gauge.csv': RAIN_CSV,
  'damaged.csv': Buffer.alloc(200, 1),
  'office/rain.xlsx': readDataFixture('three-sheets.xlsx'),
  'JD-Data/log/a.jdl': 'x',
  'JD-Data/log/b.jdl': 'x',
  'System Volume Information/WPSettings.dat': '1 2',
  'settings.json': '{"language":"hu"}',
  'readme.txt': RAIN_CSV,
  'photo.jpg': 'x',
});

test('each export on a stick is a unit that is read, or fails, alone', async () => {
  const outcomes = {};
  for (const unit of listFileUnits({ bytes: STICK })) {
    outcomes[unit.path] = await parseContent('', { unit }).then(
      ({ rowsOk }) => rowsOk,
      ({ reason }) => reason,
    );
  }
  assert.deepEqual(outcomes, {
    'TASKDATA/TASKDATA.XML': 2,
    'old/june.ZIP/TASKDATA/TASKDATA.XML': 3,
    'old/cut.zip': 'invalidArchive',
    'job.shp': 4,
    'gauge.csv': 1,
    'damaged.csv': 'binaryFile',
    'office/rain.xlsx': 2,
    'JD-Data/log/a.jdl': 'proprietaryFormat',
  });
});

test('a stored tableName finds its unit and sheet in the whole upload', async () => {
  const result = await parseContent(STICK, { mapping: { tableName: 'office/rain.xlsx/South' } });
  assert.deepEqual(getValuesByMetric(result), { 'Rain [mm]': [7] });
});

test('nested archives share one limit of unpacked bytes', () => {
  const archive = createArchive({ 'rain.csv': RAIN_CSV });
  archive.writeUInt32LE(600 * 2 ** 20, archive.indexOf('PK\u0001\u0002') + 24);
  const units = listFileUnits({ bytes: createArchive({ 'a.zip': archive, 'b.zip': archive }) });
  assert.deepEqual(
    units.map(({ format, error }) => error?.reason ?? format),
    ['text', 'archiveTooLarge'],
  );
});

const formatPoints = (coordinatesList, members) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: coordinatesList.map((coordinates, index) => ({
      type: 'Feature',
      geometry: coordinates && { type: 'Point', coordinates },
      properties: {
        time: '2026-05-01T10:00:00Z',
        note: 'a "b", [c',
        pH: 6.5 + index,
        ...(index > 0 && { Mg: '210' }),
      },
    })),
    ...members,
  });

test('GeoJSON points are rows, with every property that any of them has', async () => {
  const result = await parseContent(formatPoints([[20.2, 47.1], [20.21, 47.1, 88], null]));
  assert.deepEqual(
    [getValuesByMetric(result), result.datasets[0].bounds, result.rejectionCounts],
    [{ pH: [6.5, 7.5], Mg: [210] }, [20.2, 47.1, 20.21, 47.1], { noGpsFix: 1 }],
  );
});

test('projected GeoJSON points follow their crs, or else are a question', async () => {
  const points = [
    [500_000, 5_205_164.11],
    [500_100, 5_205_164.11],
  ];
  for (const [name, reasons] of [
    ['EPSG:32634', []],
    ['Farm grid', ['coordinateSystem']],
  ]) {
    const { datasets, ambiguities } = await parseContent(
      formatPoints(points, { crs: { properties: { name } } }),
      { referencePosition: [21, 47] },
    );
    assert.ok(computeDistanceM(datasets[0].bounds, [21, 47]) < 1);
    assert.deepEqual(
      ambiguities.map(({ reason }) => reason),
      reasons,
    );
  }
});

const nestArchive = (depth) =>
  createArchive(depth === 0 ? { 'rain.csv': RAIN_CSV } : { 'inner.zip': nestArchive(depth - 1) });
const BINARY_RECORD =
  '\u0002\u0000\u0011\u0000\u0000\u0005$GPGGA,101500,4706.0,N,02012.0,E,1,08\r\n';

for (const [description, reason, createContent] of [
  [
    'binary records after pages of text',
    'binaryFile',
    () => 'Gain,12,0.5\n'.repeat(1000) + BINARY_RECORD.repeat(2000),
  ],
  ['archives nested four deep', 'fileTooComplex', () => nestArchive(4)],
  [
    'deeply nested GeoJSON',
    'fileTooComplex',
    () => `{"coordinates":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
  ],
  ['deeply nested task data', 'fileTooComplex', () => `<ISO11783_TaskData>${'<TSK>'.repeat(1e5)}`],
  [
    'a stray cell far down in each of many sheets',
    'tableTooLarge',
    () => createWorkbook(Array(24).fill('<row r="100000"><c r="AX100000"><v>1</v></c></row>')),
  ],
]) {
  test(`refuses ${description} with ${reason}`, () =>
    assert.rejects(parseContent(createContent()), { reason }));
}
