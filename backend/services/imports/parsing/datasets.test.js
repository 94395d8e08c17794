import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseContent, STANDARD_HEADER } from '../../../../test/fixtures/data/index.js';
import { summarizeDataFile } from '../preview/summarizeDataFile.js';

const createHarvest = (header, ...rows) => [
  `Time,Lat,Lon,${header}`,
  ...rows.map((row, index) => `2026-07-01 10:0${index},47.1,20.20${index},${row}`),
];
const listReasons = ({ ambiguities }) => ambiguities.map(({ reason }) => reason);

test('columns share their rows, and labels become categories', async () => {
  const { datasets, kind } = await parseContent(
    createHarvest(
      'Hozam (t/ha),Nedvesség (%),Fajta,Notes',
      '7,,Kolo,a',
      '8,14,Nador,b',
      ',15,Kolo,c',
    ),
  );
  const [{ columns, operationType }] = datasets;
  assert.deepEqual([datasets.length, kind, operationType], [1, 'machine', 'harvest']);
  assert.deepEqual(
    columns.map(({ quantityId, values }) => [quantityId, ...values]),
    [
      ['yield', 7, 8, NaN],
      ['grainMoisture', NaN, 14, 15],
      ['variety', 0, 1, 0],
    ],
  );
  assert.deepEqual(columns[2].categories, ['Kolo', 'Nador']);
});

test('a unit that a result depends on is asked, the most plausible first', async () => {
  const lines = createHarvest('Yield,Swath (m)', '7400,9', '8100,9');
  const result = await parseContent(lines);
  assert.deepEqual([listReasons(result), result.series[0].unit], [['unknownUnit'], 'kg/ha']);

  const columns = result.mapping.columns.with(3, { ...result.mapping.columns[3], unit: 'lb/ac' });
  const answered = await parseContent(lines, { mapping: { columns } });
  assert.deepEqual([listReasons(answered), answered.series[0].unit], [[], 'lb/ac']);
  const unknown = await parseContent(lines, { keepsUnknownUnits: true });
  assert.deepEqual([listReasons(unknown), unknown.series[0].unit], [[], '']);
});

test('the crop settles the weight of a bushel, and an earlier file’s does not', async () => {
  const maize = await parseContent(createHarvest('Yield (bu/ac),Crop', '180,CORN'));
  assert.deepEqual([maize.datasets[0].columns[0].bushelWeightLb, listReasons(maize)], [56, []]);
  const coded = await parseContent(createHarvest('Yield (bu/ac),Crop', '60,174'), {
    findSavedMapping: () => maize.mapping,
  });
  assert.deepEqual(listReasons(coded), ['bushelWeightLb']);
});

test('the mapping overrides a match, in a wide file and in a long one', async () => {
  const columns = [
    { role: 'timestamp' },
    { role: 'measurement', name: 'Rain', unit: 'mm', quantityId: null },
    { role: 'measurement', name: 'Bucket', unit: 'mm', quantityId: 'rainfall' },
  ];
  const results = [
    await parseContent(['Date,Rain,Bucket', '2026-05-01,1,2'], { mapping: { columns } }),
    await parseContent([STANDARD_HEADER, '2026-05-01,Rain,1,mm,,', '2026-05-01,Bucket,2,mm,,'], {
      mapping: { metrics: columns.slice(1) },
    }),
  ];
  for (const { datasets } of results) {
    assert.deepEqual(
      datasets[0].columns.map(({ quantityId }) => quantityId),
      [null, 'rainfall'],
    );
  }
});

test('a column that names probes makes a device of each', async () => {
  const files = [
    [
      'Time,Spot,VWC',
      '2026-10-01 06:00,A,20',
      '2026-10-01 06:00,B,30',
      '2026-10-01 07:00,A,22',
      '2026-10-01 07:00,B,30',
    ],
    [
      'Időpont;Szonda;Talajnedvesség (%)',
      '2026.10.01 6:00;A;20',
      '2026.10.01 6:00;B;30',
      '2026.10.01 7:00;A;22',
    ],
    ['Time,Device ID,Parameter,Value', '2026-10-01 06:00,A,VWC,21', '2026-10-01 06:00,B,VWC,30'],
    [
      'timestamp,metric,value,unit,lat,lon,station',
      '2026-10-01T06:00,m,20,%,47.1,20.2,A',
      '2026-10-01T06:00,m,30,%,47.2,20.2,B',
      '2026-10-01T07:00,m,22,%,47.1,20.2,A',
    ],
  ];
  for (const lines of files) {
    const { sensorDevices } = summarizeDataFile(await parseContent(lines), 'probes.csv');
    assert.deepEqual(
      sensorDevices.map(({ name, metrics }) => [name, metrics[0].mean]),
      [
        ['A', 21],
        ['B', 30],
      ],
      lines[0],
    );
  }
});

test('a file of several spots, or one without times, is no fixed device', async () => {
  const files = [
    [STANDARD_HEADER, '2026-05-01,Moisture,20,%,47.1,20.2', '2026-05-01,Rain,2,mm,,'],
    [
      STANDARD_HEADER,
      '2026-05-01,Moisture,20,%,47.1,20.2',
      '2026-05-01,Moisture,30,%,47.10002,20.2',
    ],
    ['Sample,pH', 'S1,6.5', 'S2,7'],
  ];
  for (const lines of files) {
    assert.deepEqual(summarizeDataFile(await parseContent(lines), 'data.csv').sensorDevices, []);
  }
});

test('a saved mapping of version 1 keeps its names but no longer pools probes', async () => {
  const columns = [
    { role: 'timestamp' },
    { role: 'ignore' },
    { role: 'measurement', name: 'Topsoil', unit: '%' },
  ];
  const { series } = await parseContent(
    ['Time,Probe,VWC', '2026-10-01 06:00,A,20', '2026-10-01 06:00,B,30'],
    { findSavedMapping: () => ({ columns }) },
  );
  assert.deepEqual(
    series.map(({ deviceName, metric }) => `${deviceName} ${metric}`),
    ['A Topsoil', 'B Topsoil'],
  );
});
