import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalFrame } from '@barazda/core';
import { TEST_CENTER } from '../../test/support/fields.js';
import { createJob, formatJobCsv, zipFiles } from '../../test/support/stickFiles.js';
import { inspectFarm } from './inspectFarm.js';

const frame = createLocalFrame(TEST_CENTER);

function formatPolygon(type, [west, south, east, north]) {
  const points = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]
    .map(frame.toPosition)
    .map(([lon, lat]) => `<PNT A="2" C="${lat}" D="${lon}"/>`);
  return `<PLN A="${type}"><LSG A="1">${points.join('')}</LSG></PLN>`;
}

/** Three columns and two rows of 50 m, whose east column reaches 10 m into the field. */
const formatGrid = (attributes) =>
  `<GRD A="${TEST_CENTER[1]}" B="${TEST_CENTER[0]}" C="${50 / frame.metersPerDegreeLat}" D="${50 / frame.metersPerDegreeLon}" E="3" F="2" G="GRD00001" ${attributes}/>`;

/** By unit, the values of the north-west, north-east, south-west and south-east cell. */
async function inspectTask(content, gridBytes = [], fieldBox = [-0.01, -0.01, 110, 100.01]) {
  const bytes = zipFiles({
    'TASKDATA/TASKDATA.XML': `<ISO11783_TaskData VersionMajor="4">
      <PDT A="PDT1" B="Urea"/><PDT A="PDT2" B="Maize"/><VPN A="VPN1" B="0" C="5" E="kg/ha"/>
      <PFD A="PFD1" C="North">${formatPolygon(1, fieldBox)}</PFD>
      <TSK A="TSK1" B="Spring" E="PFD1" G="1" H="1" J="9">${content}</TSK></ISO11783_TaskData>`,
    'TASKDATA/GRD00001.BIN': gridBytes,
  });
  const { fields } = await inspectFarm({
    files: [{ fileName: 'task.zip', bytes }],
    cellSizeM: 50,
    dayKey: '2026-04-01',
  });
  assert.ok(fields[0].layers.every(({ quantity }) => quantity === 'targetRate'));
  const roundValue = (value) => value && Number(Math.round(value).toPrecision(3));
  return Object.fromEntries(
    fields[0].layers.map(({ unit, values }) => [unit, values.map(roundValue)]),
  );
}

const formatZone = (code, rawValue, polygon = '') =>
  `<TZN A="${code}"><PDV A="0006" B="${rawValue}" C="PDT1" E="VPN1"/>${polygon}</TZN>`;

test('a type 2 grid gives each product in its standard unit, from the south, with inner zeros only', async () => {
  const zone =
    '<TZN A="2"><PDV A="0006" B="0" C="PDT1" E="VPN1"/><PDV A="000B" B="0" C="PDT2"/></TZN>';
  const cells = [
    [10_000, 7000],
    [0, 7500],
    [0, 0],
    [30_000, 8000],
    [40_000, 8500],
    [0, 0],
  ];
  assert.deepEqual(
    await inspectTask(zone + formatGrid('I="2" J="2"'), Int32Array.from(cells.flat()).buffer),
    {
      'kg/ha': [300, 400, 100, 0],
      'seeds/ha': [80_000, 85_000, 70_000, 75_000],
    },
  );
});

test('a type 1 grid takes the rates of its zones, and none from the out-of-field zone', async () => {
  const zones =
    formatZone(1, 10_000) + formatZone(2, 0) + formatZone(3, 25_000) + formatZone(9, 99_000);
  assert.deepEqual(await inspectTask(zones + formatGrid('I="1"'), [1, 2, 9, 3, 9, 9]), {
    'kg/ha': [250, null, 100, 0],
  });
});

test('a large cell of rate 0 that lies mostly on the field is a rate', async () => {
  const zones = formatZone(1, 10_000) + formatZone(2, 0);
  assert.deepEqual(
    await inspectTask(zones + formatGrid('I="1"'), [2, 1, 2, 2, 1, 2], [5, 0, 104, 99]),
    {
      'kg/ha': [10, 100, 10, 100],
    },
  );
});

test('treatment zones with polygons leave the rest of the field to the default zone', async () => {
  const zones = formatZone(1, 10_000) + formatZone(2, 30_000, formatPolygon(2, [-5, 25, 50, 105]));
  assert.deepEqual(await inspectTask(zones), { 'kg/ha': [300, 100, 200, 100] });
});

test('a truncated grid is refused', async () => {
  await assert.rejects(inspectTask(formatZone(2, 0) + formatGrid('I="2" J="2"'), [1, 0, 0, 0]), {
    reason: 'invalidIsoxml',
  });
});

test('a field that is outlined from a track holds the whole of its prescription', async () => {
  const bytes = zipFiles({
    'TASKDATA.XML': `<ISO11783_TaskData VersionMajor="4"><TSK A="TSK1" G="1">
      ${formatZone(2, 10_000, formatPolygon(2, [-20, -20, 230, 220]))}</TSK></ISO11783_TaskData>`,
  });
  const { fields } = await inspectFarm({
    files: [
      { fileName: 'plan.zip', bytes },
      { fileName: 'log.csv', bytes: Buffer.from(formatJobCsv([createJob('North')])) },
    ],
  });
  assert.deepEqual(
    fields.map(({ areaHa }) => areaHa.toFixed(1)),
    ['6.0'],
  );
});
