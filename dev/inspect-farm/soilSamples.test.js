import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalFrame } from '@barazda/core';
import { cross, range } from 'd3-array';
import { TEST_CENTER, createRectangle } from '../../test/support/fields.js';
import { inspectFarm } from './inspectFarm.js';

const { toPosition } = createLocalFrame(TEST_CENTER);
const [WEST, CENTER, EAST] = [-30, 0, 30].map((eastM) => toPosition([eastM, 10]));
const createFile = (fileName, text) => ({ fileName, bytes: Buffer.from(text) });
const boundaryFile = createFile(
  'field.geojson',
  JSON.stringify(createRectangle({ widthM: 100, heightM: 100 })),
);

/** The pH of the north-west and the north-east cell. */
async function readPhValues(lines, fileName = 'samples.csv') {
  const { fields } = await inspectFarm({
    files: [createFile(fileName, lines.join('\n'))],
    boundaryFile,
    cellSizeM: 50,
    dayKey: '2026-09-01',
  });
  return fields[0].layers.find(({ quantity }) => quantity === 'ph').values.slice(0, 2);
}

const TABLES = {
  'one analyte per row': [
    'sample,lon,lat,analyte,result,unit',
    `A,${WEST},pH,6,`,
    `A,${WEST},Potassium,150,ppm`,
    `B,${EAST},pH,7,`,
    `B,${EAST},Potassium,170,ppm`,
  ],
  'analytes at different depths': [
    'sample,lon,lat,sample depth,analyte,result',
    `A,${WEST},0-30,Potassium,150`,
    `B,${EAST},0-30,Potassium,170`,
    `A,${WEST},0-30,pH,6`,
    `A,${WEST},30-60,pH,8.2`,
    `B,${EAST},0-30,pH,7`,
  ],
  'beginning and end depths': [
    'Sample ID,lon,lat,B Depth,E Depth,1:1 Soil pH',
    `A,${WEST},0,8,6`,
    `A,${WEST},8,24,8.2`,
    `B,${EAST},0,8,7`,
  ],
  'a pH of 0 for a missing result': ['lon,lat,pH', `${WEST},6`, `${CENTER},0`, `${EAST},7`],
};

for (const [name, lines] of Object.entries(TABLES)) {
  test(`a lab table with ${name} gives the topsoil's pH`, async () => {
    assert.deepEqual(await readPhValues(lines), [6.5, 6.5]);
  });
}

test("a soil scanner's depth readings do not divide its map", async () => {
  const rows = cross(range(-49, 50, 2), range(-49, 50, 4), (eastM, northM) =>
    [toPosition([eastM, northM]), (1 + northM / 100).toFixed(2), eastM < 0 ? 6 : 7].join(),
  );
  assert.deepEqual(await readPhValues(['lon,lat,Depth,pH', ...rows]), [6, 7]);
});

test('KML points with results are soil samples', async () => {
  const placemarks = [WEST, EAST].map(
    (position, index) =>
      `<Placemark><ExtendedData><Data name="pH"><value>${6 + index}</value></Data></ExtendedData>
      <Point><coordinates>${position}</coordinates></Point></Placemark>`,
  );
  assert.deepEqual(
    await readPhValues(['<kml>', ...placemarks, '</kml>'], 'samples.kml'),
    [6.5, 6.5],
  );
});
