import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@barazda/core';
import { zipSync } from 'fflate';
import {
  getTimestamps,
  getValuesByMetric,
  parseContent,
  readDataFixture,
} from '../../../../test/fixtures/data/index.js';
import { packArchive } from '../../files/index.js';

const DAYS_SINCE_1980 = (Date.UTC(2026, 6, 10) - Date.UTC(1980, 0, 1)) / DAY_MS;
const DEVICE_XML = `<DVC A="DVC1" B="Combine" D="A000000000000000" F="00000000000000" G="FF000000000000">
  <DET A="DET1" B="1" C="1" E="0" F="0"><DOR A="3"/></DET>
  <DVP A="2" B="0" C="0.00001" D="2" E="t/ha"/><DPD A="3" B="0054" C="1" D="1" E="Yield" F="2"/></DVC>`;
const TIME_LOG_XML = '<TIM A="" D="4"><PTN A="" B="" C=""/><DLV A="0054" B="" C="DET1"/></TIM>';

function createArchive(contentsByPath) {
  return packArchive(
    Object.entries(contentsByPath).map(([path, content]) => ({
      path,
      bytes: Buffer.from(content),
    })),
  );
}

/** A time log record at noon, with a yield unless `rawYield` is undefined. */
function createRecord(rawYield) {
  const record = Buffer.alloc(24);
  record.writeUInt32LE(12 * HOUR_MS, 0);
  record.writeUInt16LE(DAYS_SINCE_1980, 4);
  [471_000_000, 202_000_000, 88_500].forEach((value, index) =>
    record.writeInt32LE(value, 6 + 4 * index),
  );
  if (rawYield === undefined) return record.subarray(0, 19);
  record.writeUInt8(1, 18);
  record.writeInt32LE(rawYield, 20);
  return record;
}

function createTaskData(...recordsByTask) {
  const files = {};
  const tasks = recordsByTask.map((records, index) => {
    const name = `TLG0000${index + 1}`;
    files[`TASKDATA/${name}.xml`] = TIME_LOG_XML;
    files[`TASKDATA/${name}.bin`] = Buffer.concat(records);
    return `<TSK A="TSK${index + 1}" B="Harvest" G="4"><TLG A="${name}" C="1"/></TSK>`;
  });
  files['TASKDATA/TASKDATA.XML'] =
    `<ISO11783_TaskData VersionMajor="4" VersionMinor="2" DataTransferOrigin="2">${DEVICE_XML}${tasks.join('')}</ISO11783_TaskData>`;
  return createArchive(files);
}

test('ISOXML values are scaled, not carried forward, and a truncated record is counted', async () => {
  const result = await parseContent(
    createTaskData(
      [createRecord(812_000), createRecord()],
      [createRecord(790_000), createRecord(1).subarray(0, 10)],
    ),
  );
  assert.deepEqual(getValuesByMetric(result), {
    'Elevation [m]': [88.5, 88.5, 88.5],
    'Yield [t/ha]': [8.12, 7.9],
  });
  assert.equal(getTimestamps(result)[0], '2026-07-10T10:00:00Z');
  assert.deepEqual([result.series[0].longitudes[0], result.series[0].latitudes[0]], [20.2, 47.1]);
  assert.equal(result.rowsRejected, 1);
});

test('ISOXML tasks that exceed the row limit together are offered one by one', async () => {
  const result = await parseContent(
    createTaskData(Array(99_999).fill(createRecord()), [
      createRecord(100_000),
      createRecord(200_000),
    ]),
    { mapping: { tableName: '2. Harvest' } },
  );
  assert.deepEqual(getValuesByMetric(result)['Yield [t/ha]'], [1, 2]);
});

test('ISOXML without time logs is refused', () =>
  assert.rejects(parseContent(createTaskData()), { reason: 'noTimeLogs' }));

test('only the sheets with readings are offered', async () => {
  const bytes = readDataFixture('three-sheets.xlsx');
  const { ambiguities } = await parseContent(bytes);
  assert.deepEqual(ambiguities[0].candidates, [{ value: 'North' }, { value: 'South' }]);
  const result = await parseContent(bytes, { mapping: { tableName: 'South' } });
  assert.deepEqual(
    [getValuesByMetric(result), getTimestamps(result)],
    [{ 'Rain [mm]': [7] }, ['2026-05-01T10:30:00Z']],
  );
});

test('a zipped text file is found among notes and macOS metadata', async () => {
  const result = await parseContent(
    createArchive({
      'readme.txt': 'Station 1\nNorth\nside\n',
      'empty.txt': '\n',
      '__MACOSX/._rain.csv': '\0\0',
      'rain.csv': 'Date,Rain\n2026-05-01,4',
    }),
  );
  assert.deepEqual([getValuesByMetric(result), result.ambiguities], [{ Rain: [4] }, []]);
});

test('an archive that declares over 200 MB is refused with the figure', async () => {
  const archive = createArchive({ 'rain.csv': 'Date,Rain' });
  const declaredSizeOffset = archive.indexOf('PK\u0001\u0002') + 24;
  archive.writeUInt32LE(201 * 1024 * 1024, declaredSizeOffset);
  await assert.rejects(parseContent(archive), {
    reason: 'archiveTooLarge',
    message: /201 MB.*200 MB/,
  });
});

test('a workbook that would exhaust the memory is refused with its size', () => {
  const archive = zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 });
  return assert.rejects(parseContent(Buffer.from(archive)), {
    reason: 'archiveTooLarge',
    details: { sizeMb: 101, limitMb: 100 },
  });
});

test('a stray cell in the last column is refused before every row is padded to it', () => {
  const archive = createArchive({
    'xl/workbook.xml': '',
    'xl/worksheets/sheet1.xml': '<c r="XFD20000"><v>1</v></c><c r="A99999" s="1"/>',
  });
  return assert.rejects(parseContent(archive), {
    reason: 'tableTooLarge',
    details: { rowCount: 20000, columnCount: 16384, limit: 5_000_000 },
  });
});
