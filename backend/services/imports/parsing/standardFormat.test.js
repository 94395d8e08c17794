import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TEXT_FILE_BYTES } from '@barazda/core';
import {
  getTimestamps,
  getValuesByMetric,
  parseContent,
  STANDARD_HEADER,
} from '../../../../test/fixtures/data/index.js';

const VALID_ROW = '2026-05-01T12:00:00Z,rain,1.234,mm,47.1,20.2';
const createItems = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

test('reads offsets, local times, positions and units without a question', async () => {
  const result = await parseContent([
    STANDARD_HEADER,
    VALID_ROW,
    '2026-05-01T12:00:00.250+05:30,rain,2.500,mm,,',
    '2026-01-01T12:00,rain,3,mm',
    '2026-05-01,rain,0.5,inches,,',
  ]);
  assert.deepEqual(getValuesByMetric(result), { 'rain [mm]': [1.234, 2.5, 3], 'rain [in]': [0.5] });
  assert.deepEqual(getTimestamps(result), [
    '2026-05-01T12:00:00Z',
    '2026-05-01T06:30:00.250Z',
    '2026-01-01T11:00:00Z',
  ]);
  assert.deepEqual([...result.series[0].longitudes], [20.2, NaN, NaN]);
  assert.deepEqual([...result.series[0].latitudes], [47.1, NaN, NaN]);
  assert.deepEqual(result.ambiguities, []);
});

const REASONS_BY_ROW = {
  '2026-02-30T12:00:00Z,rain,1,mm,47.1,20.2': 'invalidTimestamp',
  '2026-05-01T25:00:00Z,rain,1,mm,,': 'invalidTimestamp',
  'sensor 1,rain,1,mm,,': 'invalidTimestamp',
  '12,rain,1,mm,,': 'invalidTimestamp',
  '01/02/2026,rain,1,mm,,': 'invalidTimestamp',
  ',rain,1,mm,,': 'invalidTimestamp',
  'yesterday,wind,strong,kt,,': 'invalidTimestamp',
  'logger restarted': 'invalidTimestamp',
  '2026-05-01T12:00:00Z,rain,abc,mm,,': 'invalidValue',
  '2026-05-01T12:00:00Z,rain,0x10,mm,,': 'invalidValue',
  '2026-05-01T12:00:00Z,rain,1e999,mm,,': 'invalidValue',
  '2026-05-01T12:00:00Z,rain,,mm,,': 'missingValue',
  '2026-05-01T12:00:00Z,rain,NAN,mm,,': 'missingValue',
  '2026-05-01T12:00:00Z,rain,inf,mm,,': 'missingValue',
  '2026-05-01T12:00:00Z,rain,-9999.0,mm,,': 'missingValue',
  '2026-05-01T12:00:00Z,,1,mm,,': 'missingMetric',
  '2026-05-01T12:00:00Z,rain,1,mm,47.1,': 'invalidCoordinates',
  '2026-05-01T12:00:00Z,rain,1,mm,95,20': 'invalidCoordinates',
  '2026-05-01T12:00:00Z,rain,1,mm,0,0': 'noGpsFix',
  '2026-05-01T12:00:00Z,rain,17,2,mm,47.1,20.2': 'extraCells',
  '2026-05-01T12:00:00Z,"rain,1,mm,47.1,20.2': 'unclosedQuote',
};

for (const [row, reason] of Object.entries(REASONS_BY_ROW)) {
  test(`rejects only the row "${row}", wherever it is`, async () => {
    for (const rowIndex of [0, 1, 3]) {
      const rows = [VALID_ROW, VALID_ROW, VALID_ROW].toSpliced(rowIndex, 0, row);
      const result = await parseContent([STANDARD_HEADER, '', ...rows]);
      assert.deepEqual(
        [result.rowsOk, result.rejectionCounts, result.ambiguities],
        [3, { [reason]: 1 }, []],
      );
      assert.equal(result.rejectedRows[0].line, rowIndex + 3);
    }
  });
}

test('two stray quotes do not swallow the rows between them', async () => {
  const result = await parseContent([
    STANDARD_HEADER,
    VALID_ROW.replace('rain', '"rain'),
    VALID_ROW,
    VALID_ROW.replace('rain', 'rain"'),
  ]);
  assert.deepEqual(
    [result.rowsOk, result.rejectedRows],
    [2, [{ line: 2, reason: 'unclosedQuote' }]],
  );
});

test('a quoted line break and mixed line endings keep the line numbers', async () => {
  const result = await parseContent(
    `${STANDARD_HEADER}\r\n2026-05-01,"rain,\n""north""",1,mm\r${VALID_ROW}\nx,rain,1,mm`,
  );
  assert.deepEqual(getValuesByMetric(result), { 'rain, "north" [mm]': [1], 'rain [mm]': [1.234] });
  assert.equal(result.rejectedRows[0].line, 5);
});

test('one valid row after 500 bad ones is imported, and 100 rejections are listed', async () => {
  for (const badRow of ['never,rain,1,mm,,', '2026-05-01,rain,x,mm,,', 'never,rain,x,mm,,']) {
    const result = await parseContent([
      STANDARD_HEADER,
      ...createItems(500, () => badRow),
      VALID_ROW,
    ]);
    assert.deepEqual(
      [result.rowsOk, result.rowsRejected, result.rejectedRows.length],
      [1, 500, 100],
    );
  }
});

test('a missing required column is named', async () => {
  for (const [index, column] of STANDARD_HEADER.split(',').entries()) {
    const lines = [STANDARD_HEADER, VALID_ROW].map((line) =>
      line.split(',').toSpliced(index, 1).join(),
    );
    await assert.rejects(parseContent(lines), {
      reason: 'missingColumn',
      message: new RegExp(`"${column}"`),
    });
  }
});

const createWideFile = (rowCount, metricCount) => [
  `date,${createItems(metricCount, (index) => `metric ${index}`)}`,
  ...createItems(rowCount, () => `2026-05-01${',1'.repeat(metricCount)}`),
];

const REFUSALS = [
  ['emptyFile', /empty/, () => ''],
  ['emptyFile', /empty/, () => '\ufeff \r\n'],
  ['noDataRows', /no data rows/, () => [STANDARD_HEADER, ',,,,,']],
  ['binaryFile', /binary/, () => Buffer.from(createItems(2000, (index) => (index * 37) % 256))],
  ['legacyWorkbook', /XLS/, () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['markupFile', /XML/, () => '<?xml version="1.0"?><Report/>'],
  [
    'missingTimeLogs',
    /TASKDATA/,
    () => '<ISO11783_TaskData><TSK><TLG A="TLG00001"/></TSK></ISO11783_TaskData>',
  ],
  ['invalidArchive', /ZIP/, () => 'PK\u0003\u0004 truncated'],
  ['allRowsRejected', /Line 2: invalidValue "x"/, () => [STANDARD_HEADER, '2026-05-01,rain,x,mm']],
  ['allRowsRejected', /Line 2: invalidTimestamp/, () => [STANDARD_HEADER, 'never,rain,x,mm']],
  [
    'allRowsRejected',
    /Line 2: extraCells/,
    () => ['timestamp,metric,value,unit', '2026-05-01,rain,17,1,mm'],
  ],
  ['noReadings', /missing/, () => ['date,rain', '2026-05-01,-999']],
  ['fileTooLarge', /10\.1 MB.*10 MB/, () => Buffer.alloc(MAX_TEXT_FILE_BYTES + 1, 'a')],
  ['tooManyRows', /100,001 rows.*100,000/, () => createWideFile(100_001, 1)],
  ['tooManyMetrics', /101 metrics.*100/, () => createWideFile(2, 101)],
  [
    'tooManyMetrics',
    /150 metrics/,
    () => [STANDARD_HEADER, ...createItems(150, (index) => `2026-05-01,m${index},1,mm`)],
  ],
  ['tooManyColumns', /501 columns.*500/, () => createWideFile(2, 500)],
];

for (const [reason, message, createContent] of REFUSALS) {
  test(`refuses with ${reason}: ${message.source}`, () =>
    assert.rejects(parseContent(createContent()), { reason, message }));
}

test('a file exactly at the row limit is accepted, whatever its empty rows', async () => {
  const { rowsOk, series } = await parseContent([...createWideFile(100_000, 10), ',,', ',,']);
  assert.deepEqual([rowsOk, series.length, series[9].values.length], [100_000, 10, 100_000]);
});
