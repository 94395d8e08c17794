import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { createLocalFrame, createMemoryLayerContext, getCell, loadLayer } from '@barazda/core';
import { TEST_CENTER, createRectangle } from '../../../../../test/support/fields.js';
import { createBandFile, createGeoTiff } from '../../../../../test/support/geoTiffFiles.js';
import { zipFiles } from '../../../../../test/support/stickFiles.js';
import { openDataFile } from '../openDataFile.js';

const FIXTURES_URL = new URL('../../../../../test/fixtures/rasters/', import.meta.url);
const FRAME = createLocalFrame(TEST_CENTER);
const FIELD = {
  boundary: createRectangle({ widthM: 400, heightM: 300 }),
  cellSizeM: 25,
  timeZone: 'Europe/Budapest',
};

async function importRaster(bytes, fileName = 'map_2026-05-12.tif', mapping) {
  const file = await openDataFile({ bytes, fileName, mapping, timeZone: FIELD.timeZone });
  const files = [await file.readDatasets(FIELD.boundary)];
  const context = createMemoryLayerContext({ field: FIELD, files });
  const layer = await loadLayer(context, { source: 'maps' });
  return {
    ...layer,
    grid: context.grid,
    mean: Number(layer.summary.field?.mean.toFixed(3)),
    reasons: file.ambiguities.map(({ reason }) => reason),
  };
}

/** `getExpected(eastM, northM)` takes a cell's centroid from the field's centre. */
function assertCells({ grid, values }, getExpected, tolerance) {
  values.forEach((value, cellIndex) => {
    const expected = getExpected(...FRAME.toLocal(getCell(grid, cellIndex).centroid));
    const isMatch = Object.is(value, expected) || Math.abs(value - expected) <= tolerance;
    assert.ok(expected === null || isMatch, `Cell ${cellIndex} is ${value}; expected ${expected}`);
  });
}

for (const name of readdirSync(FIXTURES_URL).filter((fileName) => fileName.endsWith('.tif'))) {
  test(`GDAL's ${name} puts its values and its gap in the right cells`, async () => {
    const getExpected = (eastM, northM) => {
      if (eastM < -125 && northM > 75) return NaN;
      return eastM < -75 && northM > 25 ? null : 250 + eastM + 2 * (250 - northM);
    };
    assertCells(await importRaster(readFileSync(new URL(name, FIXTURES_URL))), getExpected, 3);
  });
}

test('cells take the area-weighted mean of pixels of any size', async () => {
  const getStep = (eastM) => (eastM < 540 ? 10 : 20);
  // The step lies 10 m east of the centre, so two fifths of its cells are west of it.
  const getExpected = (eastM) => (eastM < 0 ? 10 : Math.min(20, 16 + 4 * Math.floor(eastM / 25)));
  for (const pixelM of [0.5, 10, 270]) {
    const center = FRAME.toPosition([10, 0]);
    assertCells(
      await importRaster(createBandFile(getStep, { center, sizeM: 1080, pixelM })),
      getExpected,
      0.01,
    );
  }
});

test('a transform matrix can turn and mirror the image', async () => {
  const [west, south] = FRAME.toPosition([-500, -500]);
  const [lonStep, latStep] = [10 / FRAME.metersPerDegreeLon, 10 / FRAME.metersPerDegreeLat];
  const matrix = Float64Array.of(0, lonStep, 0, west, latStep, 0, 0, south, 0, 0, 0, 0, 0, 0, 0, 1);
  const bytes = createBandFile((columnM) => columnM, { tags: { 34264: matrix } });
  assertCells(await importRaster(bytes), (_, northM) => northM + 500, 0.6);
});

test('the name and metadata propose the quantity, unit and date', async () => {
  for (const [fileName, value, metadata, expected] of [
    ['Nagy-tábla_NDVI_2026.05.12.tif', 0.6, {}, 'ndvi 0.6 2026-05-12'],
    ['S2_20260512T094031_ndvi.tif', 6000, {}, 'ndvi 0.6 2026-05-12'],
    [
      'export.tif',
      0.3,
      { DESCRIPTION: 'NDRE', ACQUISITION_DATE: '2025-06-01' },
      'ndre 0.3 2025-06-01',
    ],
    ['ndvi_8bit_20260512.tif', 180, {}, 'ndvi|unit: 180 2026-05-12'],
    ['odm_dtm_20260301.tif', 92, {}, 'elevation 92 2026-03-01'],
    ['hozam_kg_ha_2025.tif', 7400, {}, 'yield 7.4 2025-07-01 missingDate'],
    ['beet_yield_2025-10-20.tif', 64, {}, 'yield 64 2025-10-20 unknownUnit'],
    ['vigour_2026-05-12.tif', 3, {}, 'vigour|unit: 3 2026-05-12'],
  ]) {
    const { selection, mean, reasons } = await importRaster(
      createBandFile(value, { metadata }),
      fileName,
    );
    assert.equal([selection.metricKey, mean, selection.dayKey, ...reasons].join(' '), expected);
  }
});

test('red and near-infrared files give NDVI, and only an unstated offset is a question', async () => {
  const createScene = (red, nearInfrared, metadata, otherFiles) =>
    zipFiles({
      'R10m/T34TDT_20260512_B04_10m.tif': createBandFile(red, { metadata }),
      'R10m/T34TDT_20260512_B08_10m.tif': createBandFile(nearInfrared, { metadata }),
      ...otherFiles,
    });
  const offsetXml = '<BOA_ADD_OFFSET band_id="3">-1000</BOA_ADD_OFFSET>';
  for (const [bytes, expected, mapping] of [
    [createScene(2000, 5000), '0.6 reflectanceOffset'],
    [createScene(2000, 5000), '0.429', { reflectanceOffset: 0 }],
    [createScene(2000, 5000, {}, { 'MTD_MSIL2A.xml': offsetXml }), '0.6'],
    [createScene(2000, 5000, {}, { 'MTD_MSIL2A.xml': '<Product/>' }), '0.429'],
    [createScene(2000, 5000, { SCALE: 0.0001, OFFSET: -0.1 }), '0.6'],
    [createScene(500, 2000), '0.6'],
    [createScene(0.1, 0.4), '0.6'],
  ]) {
    const { mean, reasons } = await importRaster(bytes, 'scene.zip', mapping);
    assert.equal([mean, ...reasons].join(' '), expected);
  }
});

test('named bands give NDVI, and unnamed ones take the usual order as a question', async () => {
  const importBands = async (values, names = []) => {
    const bands = values.map((value, index) => ({
      getValue: () => value,
      metadata: names[index] && { DESCRIPTION: names[index] },
    }));
    const { mean, reasons } = await importRaster(createGeoTiff({ bands }));
    return [mean, ...reasons];
  };
  assert.deepEqual(
    await importBands([0.2, 0.4, 0.1], ['Red edge', 'Near Infra-red', 'Red']),
    [0.6],
  );
  assert.deepEqual(await importBands([0.05, 0.2, 0.1, 0.4]), [0.6, 'unnamedBands']);
});

test('a band of classes gives each cell its largest class', async () => {
  const bytes = createBandFile((eastM) => (eastM < 510 ? 7 : 3));
  const layer = await importRaster(bytes, undefined, {
    columns: [{ role: 'category', name: 'Zone' }],
  });
  assertCells(layer, (eastM) => layer.categories.indexOf(eastM < 0 ? '7' : '3'), 0);
});

test('an unusable image is refused with its reason', async () => {
  const whole = createBandFile((eastM) => eastM);
  for (const [reason, bytes] of [
    ['noGeoreference', createBandFile(1, { tags: { 33550: Float64Array.of(0, 0, 0) } })],
    ['noGeoreference', Buffer.from('89504e470d0a1a0a', 'hex')],
    ['mapOutsideField', createBandFile(1, { center: [21, 47] })],
    ['mapOutsideField', createBandFile(1, { center: FRAME.toPosition([690, 0]) })],
    ['mapOutsideField', createBandFile(-9999)],
    ['tooManyPixels', createBandFile(1, { tags: { 256: Uint32Array.of(3_000_000) } })],
    ['invalidRaster', createBandFile(1, { tags: { 322: Uint32Array.of(3_000_000) } })],
    ['invalidRaster', whole.subarray(0, whole.length / 2)],
    ['invalidRaster', Buffer.from(whole).fill(7, 20, 200)],
    ['unequalBands', zipFiles({ 'red.tif': whole, 'nir.tif': createBandFile(1, { pixelM: 20 }) })],
  ]) {
    await assert.rejects(importRaster(bytes), { reason });
  }
});
