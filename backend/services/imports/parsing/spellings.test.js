import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getTimestamps,
  getValuesByMetric,
  parseContent,
} from '../../../../test/fixtures/data/index.js';
import { createArchive, listShapefileFiles } from '../../../../test/fixtures/data/machineFiles.js';
import { createWorkbook } from '../../../../test/fixtures/data/createWorkbook.js';

const parseLines = (lines, options) => parseContent(lines, { timeZone: 'UTC', ...options });
const getFirstPosition = ({ series: [{ longitudes, latitudes }] }) => [longitudes[0], latitudes[0]];

for (const [header, ...cells] of [
  ['Date;Time', '2026-10-21;7.05', '2026-10-21;19.40'],
  ['Date;Time', '2026-10-21;7,05', '2026-10-21;19,4'],
  ['Date;Time', '21.10.2026;07.05.00', '21.10.2026;19.40.00'],
  ['Date;Time', '21.10.2026;7.05 ap.', '21.10.2026;7.40 ip.'],
  ['Date;Time', '21.10.2026;07:05:00 dop.', '21.10.2026;07:40:00 odp.'],
  ['Time', '2026. 10. 21. 7.05', '2026. 10. 21. 19.40'],
  ['Time', '21/10/2026 7:05 a. m.', '21/10/2026 7:40 p. m.'],
  ['Time', '2026/10/21 上午 7:05', '2026/10/21 下午 7:40'],
  ['Time', '2026. X. 21. 7:05', '21.X.2026 19:40'],
  ['Time', '21. října 2026 7:05', '21 paź 2026 19:40'],
]) {
  test(`reads the time "${cells[1]}"`, async () => {
    const result = await parseLines([`${header};Level`, ...cells.map((cell) => `${cell};1,5`)]);
    assert.deepEqual(getTimestamps(result), ['2026-10-21T07:05:00Z', '2026-10-21T19:40:00Z']);
  });
}

test('halves and fractions from 0.6 up are decimal hours', async () => {
  const readTimes = async (...hours) =>
    getTimestamps(
      await parseLines(['Date,Hour,Level', ...hours.map((hour) => `2026-10-21,${hour},3.5`)]),
    ).map((text) => text.slice(11, 16));
  assert.deepEqual(await readTimes('7.00', '7.50'), ['07:00', '07:30']);
  assert.deepEqual(await readTimes('7.10', '7.80'), ['07:06', '07:48']);
});

for (const [header, row, expected] of [
  ['Lat,NS,Lon,EW', '33.5125,S,70.2575,W', [-70.2575, -33.5125]],
  ['Lat,Lon,NS,EW', '33.5125,70.2575,S,E', [70.2575, -33.5125]],
  ['A,B,C,D', 'N,33.5125,W,70.2575', [-70.2575, 33.5125]],
  ['A,B,C,D', '3330.7500,S,07015.4500,W', [-70.2575, -33.5125]],
  ['Latitude,Longitude', '3330.7500S,00015.4500E', [0.2575, -33.5125]],
  ['Latitude,Longitude', '3330.75,-7015.45', [-70.2575, 33.5125]],
  ['Lat,Lon,Aspect,Wind', '33.5125,70.2575,S,W', [70.2575, 33.5125]],
]) {
  test(`reads the position "${row}" under "${header}"`, async () => {
    const result = await parseLines([`Date,${header},pH`, `2026-10-21,${row},6.5`]);
    assert.deepEqual(
      [getFirstPosition(result), getValuesByMetric(result)],
      [expected, { pH: [6.5] }],
    );
  });
}

test('numbered columns of degrees are the position', async () => {
  const result = await parseLines(['V1,V2,V3', '19.500000,46.250000,4', '19.500210,46.250000,9']);
  assert.deepEqual(
    [getFirstPosition(result), getValuesByMetric(result)],
    [[19.5, 46.25], { V3: [4, 9] }],
  );
});

test('names and empty cells of a fixed-width table stay in their columns', async () => {
  const result = await parseLines([
    'Orchard mast 2',
    '',
    '                      Soil            Wind',
    '    Date     Time     Temp   Leaf wet  Run',
    '                      (°C)            (km)',
    '==========================================',
    '21/10/26   9:00 a     11.5          3  1.2',
    '21/10/26   1:00 p                   0  2.4',
    '21/10/26  11:00 p     12.5         12',
  ]);
  assert.deepEqual(getValuesByMetric(result), {
    'Soil Temp [°C]': [11.5, 12.5],
    'Leaf wet': [3, 0, 12],
    'Wind Run [km]': [1.2, 2.4],
  });
  assert.deepEqual(getTimestamps(result), ['2026-10-21T09:00:00Z', '2026-10-21T23:00:00Z']);
});

const DAY_LINES = ['Day;Rain (mm)', '1;0,5', '2;4', '30;1', 'Total;5,5'];
for (const title of ['Report for SEP. 2025', '2025. szeptember havi csapadék', 'Gauge 09/2025']) {
  test(`days take their month from the title "${title}"`, async () => {
    const result = await parseLines([title, ...DAY_LINES]);
    assert.deepEqual(
      [getTimestamps(result).map((text) => text.slice(0, 10)), result.ambiguities],
      [['2025-09-01', '2025-09-02', '2025-09-30'], []],
    );
  });
}

test('days without a month are a question, which the date of the export does not answer', async () => {
  const lines = ['Printed 3 October 2025', ...DAY_LINES];
  assert.equal((await parseLines(lines)).ambiguities[0].reason, 'missingDate');
  const result = await parseLines(lines, { mapping: { fixedDayKey: '2025-09-15' } });
  assert.equal(getTimestamps(result)[2], '2025-09-30T00:00:00Z');
});

test('a quoted line break in every row keeps every row', async () => {
  const rows = [1, 2, 3].map((day) => `2026-10-0${day},"checked,\n\nclean",${day}.5,,`);
  const result = await parseLines(['Date,Note,Level,Lat,Lon', ...rows]);
  assert.deepEqual(
    [getValuesByMetric(result), result.rowsRejected],
    [{ Level: [1.5, 2.5, 3.5] }, 0],
  );
});

for (const remark of ['COMMENT,dried at 40 C,,', '# see the method sheet', 'Extracted twice,,,']) {
  test(`the names are found above ten rows of "${remark}"`, async () => {
    const lines = [
      'Lab,pH,Mg,Date',
      'Units,,mg/kg,',
      ...Array(10).fill(remark),
      'North,6.5,210,2026-10-21',
      'North,7.1,180,2026-10-21',
    ];
    assert.deepEqual(getValuesByMetric(await parseLines(lines)), {
      pH: [6.5, 7.1],
      'Mg [mg/kg]': [210, 180],
    });
  });
}

test('a cell in percent format has the value that the sheet shows', async () => {
  const formatText = (column, text) =>
    `<c r="${column}1" t="inlineStr"><is><t>${text}</t></is></c>`;
  const sheet = `<row r="1">${['Date', 'Built in', 'Custom', 'Label only'].map((text, index) => formatText('ABCD'[index], text)).join('')}</row>
    <row r="2"><c r="A2" s="1"><v>46300</v></c><c r="B2" s="2"><v>0.07</v></c>
    <c r="C2" s="3"><f>B2*2</f><v>0.14125</v></c><c r="D2" s="4"><v>31</v></c></row>`;
  const styles = `<numFmts><numFmt numFmtId="164" formatCode="0.000\\ %"/><numFmt numFmtId="165" formatCode="0&quot;%&quot;"/></numFmts>
    <cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>
    <cellXfs>${[0, 14, 9, 164, 165].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>`;
  assert.deepEqual(getValuesByMetric(await parseContent(createWorkbook([sheet], styles))), {
    'Built in [%]': [7],
    'Custom [%]': [14.125],
    'Label only': [31],
  });
});

test('a dry yield is recognised in a name that the .dbf cut short', async () => {
  const fields = ['Yld_Mass_W', 'Yld_Mass_D', 'Moisture__'].map((name) => [
    name,
    'N',
    8,
    () => 9.5,
  ]);
  const { datasets } = await parseContent(createArchive(listShapefileFiles(2, fields)));
  assert.deepEqual(
    datasets[0].columns.map(({ quantityId, moistureBasis }) => moistureBasis ?? quantityId),
    ['wet', 'standard', 'grainMoisture'],
  );
});

test('the mapping’s encoding reads a Western header that is too short to detect', async () => {
  const bytes = Buffer.from('Date,Water content (m³/m³)\n2026-10-21,0.25', 'latin1');
  const result = await parseContent(bytes, { mapping: { encoding: 'windows-1252' } });
  assert.deepEqual(getValuesByMetric(result), { 'Water content [m³/m³]': [0.25] });
});

test('a unit at the end of a snake-case name needs no question', async () => {
  for (const unit of ['kg/ha', 't/ha', 'dt/ha']) {
    const header = `Date,yield_${unit.replace('/', '_')}`;
    const { series, ambiguities } = await parseLines([header, '2026-10-21,12']);
    assert.deepEqual([series[0].unit, ambiguities], [unit, []]);
  }
});
