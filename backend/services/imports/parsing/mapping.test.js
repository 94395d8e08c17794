import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDistanceM } from '@barazda/core';
import {
  getTimestamps,
  getValuesByMetric,
  parseContent,
  readDataFixture,
} from '../../../../test/fixtures/data/index.js';

const getFirstPosition = ({ series: [{ longitudes, latitudes }] }) => [longitudes[0], latitudes[0]];
const listCandidates = ({ ambiguities }) =>
  ambiguities.flatMap(({ candidates }) => candidates.map(Object.values));

// Each is 13:30 on 21 May 2026 in Budapest.
const TIMESTAMP_SPELLINGS = {
  Time: [
    '2026-05-21 13:30',
    '2026-05-21T11:30:00.000000Z',
    '2026-05-21 12:30:00 +0100',
    '2026. 05. 21. 13:30',
    '2026. május 21. 13:30',
    '2026.05.21. du. 1:30:00',
    '21.05.2026 13.30.00',
    '21/05/2026, 13:30',
    '5/21/2026 1:30 PM',
    'May 21st, 2026 1:30 p.m.',
    '21-May-26 13:30 CEST',
    'Thu, 21 May 2026 11:30:00 GMT',
    '202605211330',
    '20260521T113000Z',
    '1779363000',
    '1779363000000',
    '46163.5625',
  ],
  'Time (UTC)': ['2026-05-21 11:30'],
  'Date Time, GMT-05:00': ['2026-05-21 06:30'],
  'Dátum;Idő': ['2026.05.21;13:30', '20260521;1330', '20260521;133000', '46163;0,5625'],
  'Év;Hónap;Nap;Óra;Perc': ['2026;5;21;13;30'],
  'Year;DOY;Hour': ['2026;141;1330', '2026;141;13.5'],
  'Timestamp;UTC Offset': ['2026-05-21 04:30;UTC-07:00'],
};

for (const [header, spellings] of Object.entries(TIMESTAMP_SPELLINGS)) {
  for (const spelling of spellings) {
    test(`reads "${spelling}" under "${header}"`, async () => {
      const result = await parseContent([`${header};Rain`, `${spelling};4`]);
      assert.deepEqual(getTimestamps(result), ['2026-05-21T11:30:00Z']);
      assert.deepEqual([getValuesByMetric(result), result.ambiguities], [{ Rain: [4] }, []]);
    });
  }
}

test('day and month order is asked unless a row anywhere in the file settles it', async () => {
  const lines = ['Date,Rain', ...Array(2000).fill('01/02/2026,1')];
  assert.deepEqual(listCandidates(await parseContent(lines)), [
    ['dayFirst', '2026-02-01'],
    ['monthFirst', '2026-01-02'],
  ]);
  for (const result of [
    await parseContent(lines, { mapping: { dateOrder: 'monthFirst' } }),
    await parseContent([...lines, '01/13/2026,1']),
  ]) {
    assert.deepEqual([getTimestamps(result)[0], result.ambiguities], ['2026-01-01T23:00:00Z', []]);
  }
});

test('the decimal mark is asked unless a row or the unit settles it', async () => {
  const lines = ['Date;Level', ...Array(2000).fill('2026-05-01;1,234')];
  assert.deepEqual(listCandidates(await parseContent(lines)), [
    [',', 1.234],
    ['.', 1234],
  ]);
  const expectedValues = [
    [lines, { decimalMark: '.' }, 1234],
    [[...lines, '2026-05-01;0,5'], {}, 1.234],
    [[...lines, '2026-05-01;1,234.5'], {}, 1234],
    [['Date;RH (%)', '2026-05-01;100,000'], {}, 100],
  ];
  for (const [content, mapping, expected] of expectedValues) {
    const { series, ambiguities } = await parseContent(content, { mapping });
    assert.deepEqual([series[0].values[0], ambiguities], [expected, []]);
  }
});

test('another column’s decimal point does not turn "7,870" into thousands unasked', async () => {
  const result = await parseContent(['Date;Level;Battery', '2026-05-01;7,870;3.6']);
  assert.deepEqual(listCandidates(result), [
    ['.', 7870],
    [',', 7.87],
  ]);
});

test('unquoted decimal commas between comma separators are refused by name', () =>
  assert.rejects(
    parseContent(['Time,Temp,RH', '2026-05-01 10:00,17,9,53,2', '2026-05-01 11:00,18,4,51,7']),
    { reason: 'splitDecimalCommas' },
  ));

test('a seconds column gives the time only if it agrees with the written date', async () => {
  const readFirstTime = async (seconds) => {
    const lines = [
      'Datestamp,Clock,Time,Yield',
      `21/05/2026,13:30:00,${seconds},7.5`,
      `21/05/2026,13:30:03,${seconds + 3},7.7`,
    ];
    return (await parseContent(lines, { timeZone: 'UTC' })).series[0].times[0];
  };
  const unixMs = Date.UTC(2026, 4, 21, 11, 30);
  assert.equal(await readFirstTime(unixMs / 1000), unixMs);
  const gpsSeconds = (unixMs - Date.UTC(1980, 0, 6)) / 1000;
  assert.equal(await readFirstTime(gpsSeconds), Date.UTC(2026, 4, 21, 13, 30));
});

test('accounting negatives are read as negative numbers', async () => {
  const result = await parseContent([
    'Date;Balance',
    '2026-05-01;(1,5)',
    '2026-05-02;2,5-',
    '2026-05-03;4',
  ]);
  assert.deepEqual([...result.series[0].values], [-1.5, -2.5, 4]);
});

test('a missing or bad value in a wide file is counted and keeps its row', async () => {
  const lines = [
    'Date,Rain,Wind',
    '2026-05-01,1,-200',
    '2026-05-02,2,oops',
    '2026-05-03,off,3',
    '2026-05-04,4,5',
  ];
  const result = await parseContent(lines, { mapping: { missingCodes: ['-200,0', 'OFF'] } });
  assert.deepEqual(getValuesByMetric(result), { Rain: [1, 2, 4], Wind: [3, 5] });
  assert.deepEqual([result.rowsOk, result.missingValueCount, result.invalidValueCount], [4, 2, 1]);
  assert.deepEqual(result.firstInvalidValue, { line: 3, reason: 'invalidValue', value: 'oops' });
});

test('projected coordinates are converted with their datum shift', async () => {
  const eovResult = await parseContent(readDataFixture('eov-coordinates.csv'));
  assert.ok(computeDistanceM(getFirstPosition(eovResult), [18.3250355, 47.4849518]) < 1);

  const utmResult = await parseContent(
    ['Date,Easting,Northing,pH', '2026-05-01,500000,5205164.11,7'],
    { referencePosition: [21.001, 47.001] },
  );
  assert.deepEqual(
    listCandidates(utmResult).map((candidate) => candidate.slice(0, 2)),
    [
      ['EPSG:32634', 'UTM 34'],
      ['none', null],
    ],
  );
  assert.ok(computeDistanceM(getFirstPosition(utmResult), [21, 47]) < 1);
});

test('reads hemispheres, minutes and seconds', async () => {
  const result = await parseContent(['Date,Lat,Long,pH', `2026-05-01,33°30'00"S,70.25 W,7`]);
  assert.deepEqual(getFirstPosition(result), [-70.25, -33.5]);
});

test('the field’s position decides the order of unnamed coordinates', async () => {
  const bytes = readDataFixture('headerless-yield-monitor.txt');
  for (const referencePosition of [
    [20.2, 47.1],
    [47.1, 20.2],
  ]) {
    const result = await parseContent(bytes, { referencePosition });
    assert.ok(computeDistanceM(getFirstPosition(result), referencePosition) < 5);
  }
});

test('midnight totals can be counted in the day that they end', async () => {
  const result = await parseContent(readDataFixture('logger-four-header-rows.dat'), {
    mapping: { isMidnightEndOfDay: true },
  });
  assert.equal(getTimestamps(result)[0], '2026-05-01T21:59:59Z');
});

test('a saved mapping answers the next export’s questions, but its own evidence wins', async () => {
  const columns = [{ role: 'timestamp' }, { role: 'measurement', name: 'Rain', unit: 'mm' }];
  const first = await parseContent('01/02/2026,4', {
    mapping: { columns, dateOrder: 'monthFirst', timeZone: 'UTC', fixedPosition: [20.2, 47.1] },
  });
  const findSavedMapping = ({ headerHash }) =>
    headerHash === first.headerHash ? first.mapping : null;

  const next = await parseContent('03/04/2026,5', { findSavedMapping });
  assert.deepEqual(
    [getValuesByMetric(next), getTimestamps(next), getFirstPosition(next), next.ambiguities],
    [{ 'Rain [mm]': [5] }, ['2026-03-04T00:00:00Z'], [NaN, NaN], []],
  );
  assert.deepEqual(getTimestamps(await parseContent('23/04/2026,5', { findSavedMapping })), [
    '2026-04-23T00:00:00Z',
  ]);
});

test('a chosen date is not remembered', async () => {
  const bytes = readDataFixture('survey-2026-04-20.dat');
  const { mapping } = await parseContent(bytes, { mapping: { fixedDayKey: '2026-04-01' } });
  const survey = await parseContent(bytes, { findSavedMapping: () => mapping });
  assert.equal(survey.ambiguities[0].reason, 'missingDate');
});
