import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getTimestamps,
  getValuesByMetric,
  parseContent,
  readDataFixture,
} from '../../../../test/fixtures/data/index.js';

/** The first timestamp, the values and the ambiguities of each fixture. */
const EXPECTED_RESULTS = {
  'annotated-database-export.csv': [
    '2026-05-13T10:00:00Z',
    { moisture: [31.5, 30.5], temperature: [14.2] },
  ],
  'commented-header-and-hour.txt': [
    '2026-05-01T23:00:00Z',
    { DD: [200, 220], 'T [0.1 degrees Celsius]': [120, 110, 100] },
  ],
  'eov-coordinates.csv': [
    '2026-04-19T22:00:00Z',
    { 'Humusz [%]': [2.5, 3.5], pH: [6.5, 7.5] },
    'coordinateSystem',
  ],
  'export-details-above.csv': [
    '2026-05-19T22:00:00Z',
    { 'Barometer [mmHg]': [760, 762], 'Temp [°C]': [12.5, 13.5], 'Rain [mm]': [0.4] },
  ],
  'harvest-points.zip': [
    '2026-09-01T10:00:00.250Z',
    { 'VRYIELDVOL [bu/ac]': [80.5, 79.5] },
    'bushelWeightLb',
  ],
  'headerless-yield-monitor.txt': [
    '2026-09-01T10:00:00Z',
    {
      '#3': [10.5, 12.5, 13],
      '#5': [3, 1, 2],
      '#6': [15, 15.5, 16],
      '#7': Array(3).fill(2000000001),
    },
    'headerlessColumns',
  ],
  'hungarian-excel.csv': [
    '2026-05-01T10:00:00Z',
    { 'Hőmérséklet [°C]': [17.2, 18.4], 'Csapadék [mm]': [0, 1.5] },
  ],
  'logger-four-header-rows.dat': [
    '2026-05-01T22:00:00Z',
    { 'Rain_Tot [mm]': [4.5, 0, 1.5], 'AirT_Max [°C]': [21, 24] },
  ],
  'long-with-other-names.csv': [
    '2026-05-01T12:00:00Z',
    { 'Moisture 10 [%]': [20, 22], 'Moisture 30 [%]': [30] },
  ],
  'merged-group-cells.csv': [
    '2026-05-01T10:00:00Z',
    {
      'Air temperature avg [°C]': [17.5, 18.5],
      'Air temperature max [°C]': [18, 20],
      'Air temperature min [°C]': [17, 18],
      'Precipitation sum [mm]': [0.2, 0.4],
      'Leaf wetness time [min]': [10, 0],
      'Daily ET0 [mm]': [3.1],
    },
  ],
  'metadata-table-above.csv': [
    '2026-05-01T00:00:00Z',
    { 'temperature_2m [°C]': [9.5, 8.5], 'precipitation [mm]': [0, 0.4] },
  ],
  'names-split-over-two-rows.txt': [
    '2026-05-20T09:30:00Z',
    {
      'Temp Out': [17, 19],
      'Hi Temp': [18, 20],
      'Low Temp': [16, 18],
      'Out Hum': [60],
      'Wind Speed': [1.6, 3.2],
      Bar: [1012, 1014],
      Rain: [0.2, 0],
      'Rain Rate': [0, 0],
    },
  ],
  'padded-compact-timestamps.txt': [
    '2026-04-30T22:00:00Z',
    { TT_TU: [8.5, 7.5], RF_TU: [90, 92, 94] },
  ],
  'ports-above-repeated-names.csv': [
    '2026-05-20T17:00:00Z',
    {
      'Port 1 Water Content [m³/m³]': [0.25, 0.26],
      'Port 1 Soil Temperature [°C]': [18, 17],
      'Port 2 Water Content [m³/m³]': [0.31],
      'Port 2 Soil Temperature [°C]': [15, 15.5],
      'Port 7 Battery Percent [%]': [100, 100],
    },
  ],
  'probe-depths.csv': [
    '2026-05-01T10:00:00Z',
    {
      'A1(5)': [21.50001, 21.50003],
      'A2(15)': [30.25001, 30.25003],
      'Moisture (30 cm)': [31, 33],
      'Moisture [%]': [32, 34],
      'Moisture (2) [%]': [40, 42],
    },
  ],
  'survey-2026-04-20.dat': [
    '2026-04-19T22:00:00Z',
    { 'EC Shallow [mS/m]': [20.5, 21.5], 'EC Deep [mS/m]': [40, 44] },
    'missingDate',
  ],
  'three-sheets.xlsx': ['2026-05-01T10:30:00Z', { 'Rain [mm]': [1.234, 2.766] }, 'severalTables'],
  'title-row-and-offset.csv': [
    '2026-05-13T21:30:00Z',
    { 'Temp soil [°C]': [17.125, 16.875], 'RH [%]': [80, 82] },
  ],
  'year-and-day-of-year.csv': [
    '2024-12-29T23:00:00Z',
    { 'T2M [°C]': [1.5, -0.5], 'PRECTOTCORR [mm/day]': [0, 3, 6] },
  ],
};

for (const [fileName, [timestamp, values, ...reasons]] of Object.entries(EXPECTED_RESULTS)) {
  test(`${fileName} is read without a mapping, and identically with the proposed one`, async () => {
    const bytes = readDataFixture(fileName);
    const result = await parseContent(bytes, { fileName });
    assert.deepEqual(getValuesByMetric(result), values);
    assert.equal(getTimestamps(result)[0], timestamp);
    assert.deepEqual(
      result.ambiguities.map(({ reason }) => reason),
      reasons,
    );
    assert.deepEqual(await parseContent(bytes, { mapping: result.mapping }), {
      ...result,
      ambiguities: [],
    });
  });
}

const EXPECTED_VALUES_BY_LAYOUT = {
  'units in the cells': [
    ['Time,Temp,Humidity', '2026-05-01 12:00,61.5 °F,80%', '2026-05-01 13:00,62 °F,--'],
    { 'Temp [°F]': [61.5, 62], 'Humidity [%]': [80] },
  ],
  'space-separated columns': [
    ['Date       Time   Temp', '2026-05-01 12:00   7,5', '2026-05-01 13:00  18,5'],
    { Temp: [7.5, 18.5] },
  ],
  'ragged rows': [
    ['Date,Rain,Wind', '2026-05-01,1,5', '2026-05-02,2', '2026-05-03,3,7,gauge cleaned'],
    { Rain: [1, 2, 3], Wind: [5, 7] },
  ],
  'mostly short rows': [
    ['Date,Rain,Wind', '2026-05-01,1', '2026-05-02,2', '2026-05-03,3,7'],
    { Rain: [1, 2, 3], Wind: [7] },
  ],
  'depths under repeated names': [
    ['Date,VWC,VWC', ',10,30', ',%,%', '2026-05-01,21,31', '2026-05-02,22,32'],
    { '10 VWC [%]': [21, 22], '30 VWC [%]': [31, 32] },
  ],
  'depths as names under a title': [
    ['Probe,North,A', 'Date,10,30', '2026-05-01,21,31', '2026-05-02,22,32'],
    { 10: [21, 22], 30: [31, 32] },
  ],
  'a date as the title': [
    ['2026-05-03', 'Date,Rain', '2026-05-01,1', '2026-05-02,2'],
    { Rain: [1, 2] },
  ],
  'dated export details': [
    ['Exported,2026-05-03', 'No,Date,Rain', '1,2026-05-01,4', '2,2026-05-02,2'],
    { Rain: [4, 2] },
  ],
  'two-cell export details over two columns': [
    ['Station,North', 'Sensor,Gauge', 'Date,Rain', '2026-05-01,1'],
    { Rain: [1] },
  ],
  'an unnamed index column': [
    [',Date,rain_mm', '0,2026-05-01,4', '1,2026-05-02,2', '2,2026-05-03,1'],
    { 'rain_mm [mm]': [4, 2, 1] },
  ],
  'a value column among other metrics': [
    ['Date,Name,Value,Battery (V)', '2026-05-01,North,4,3.6', '2026-05-02,North,2,3.5'],
    { Value: [4, 2], 'Battery [V]': [3.6, 3.5] },
  ],
  'humidity named HR': [['Date;HR', '2026-05-01;55', '2026-05-02;48'], { HR: [55, 48] }],
  'a Hungarian long file': [
    ['Dátum;Paraméter;Érték;Mértékegység', '2026.05.01.;Csapadék;1 234,5;mm'],
    { 'Csapadék [mm]': [1234.5] },
  ],
  'a long file with unfamiliar names': [
    ['when,what,amount,in', '2026-05-01,Rain,4,mm', '2026-05-01,Wind,2,m/s'],
    { 'Rain [mm]': [4], 'Wind [m/s]': [2] },
  ],
  'a column that is mostly a text code': [
    ['Date,Rain,Wind', '2026-05-01,ERR,1', '2026-05-02,ERR,2', '2026-05-03,4,3'],
    { Rain: [4], Wind: [1, 2, 3] },
  ],
};

for (const [layout, [lines, expected]] of Object.entries(EXPECTED_VALUES_BY_LAYOUT)) {
  test(`reads ${layout}`, async () => {
    const result = await parseContent(lines);
    assert.deepEqual(getValuesByMetric(result), expected);
    assert.deepEqual([result.rowsRejected, result.ambiguities], [0, []]);
  });
}
