import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryLayerContext, loadLayer } from '@barazda/core';
import { openDataFile } from '../../backend/services/imports/parsing/openDataFile.js';
import { createRectangle } from '../../test/support/fields.js';
import { createBandFile, createGeoTiff } from '../../test/support/geoTiffFiles.js';
import { zipFiles } from '../../test/support/stickFiles.js';
import { inspectFarm } from './inspectFarm.js';

const FIELD = {
  boundary: createRectangle({ widthM: 400, heightM: 300 }),
  cellSizeM: 25,
  timeZone: 'Europe/Budapest',
};

/** `bands` are `[value, metadata]` pairs. */
const createStack = (bands) =>
  createGeoTiff({ bands: bands.map(([value, metadata]) => ({ getValue: () => value, metadata })) });

/** Each layer's quantity and mean. A number among `contentsByName` stands for a band of that value. */
async function describeLayers(contentsByName) {
  const { fields } = await inspectFarm({
    files: Object.entries(contentsByName).map(([fileName, content]) => ({
      fileName,
      bytes: typeof content === 'number' ? createBandFile(content) : content,
    })),
    boundaryFile: { fileName: 'field.geojson', bytes: Buffer.from(JSON.stringify(FIELD.boundary)) },
  });
  return fields[0].layers.map(
    ({ quantity, mean, unit }) => `${quantity} ${mean.toFixed(2)}${unit}`,
  );
}

test("each provider's scene gives NDVI, and no layer of its other bands or masks", async () => {
  // The reflectances are 0.05 and 0.45.
  for (const [template, valuesByBand] of [
    [
      'LC09_L2SP_187027_20260612_02_T1_*.TIF',
      { SR_B2: 8400, SR_B4: 9091, SR_B5: 23_636, QA_PIXEL: 21_824 },
    ],
    ['LC08_L1TP_187027_20260612_02_T1_*.TIF', { B4: 7500, B5: 27_500, B8: 9000 }],
    ['LE07_L1TP_187027_20180612_01_T1_sr_*.tif', { band3: 500, band4: 4500, band5: 2000 }],
    ['HLS.L30.T34TDT.2026163T092712.v2.0.*.tif', { B04: 500, B05: 4500, Fmask: 64 }],
    ['T34TDT_20260612T094031_*_20m.tif', { B03: 1800, B04: 1500, B8A: 5500, SCL: 4 }],
    ['B12_result*.tif', { Green: 0.1, Red: 0.05, RedEdge: 0.3, Nir: 0.45 }],
  ]) {
    const files = Object.entries(valuesByBand).map(([band, value]) => [
      template.replace('*', band),
      value,
    ]);
    assert.deepEqual(await describeLayers(Object.fromEntries(files)), ['ndvi 0.80'], template);
  }
});

test('bands that are zipped one by one still form a pair', async () => {
  const zipBand = (name, value) => zipFiles({ [`${name}.tif`]: createBandFile(value) });
  const bytes = zipFiles({ 'red.zip': zipBand('red', 0.05), 'nir.zip': zipBand('nir', 0.45) });
  assert.deepEqual(await describeLayers({ 'scene.zip': bytes }), ['ndvi 0.80']);
});

test("Landsat's band names and wavelengths identify red and near-infrared", async () => {
  for (const bands of [
    [10_182, 9091, 23_636].map((value, index) => [value, { DESCRIPTION: `SR_B${index + 3}` }]),
    [
      [0.08, 560],
      [0.05, 650],
      [0.3, 730],
      [0.45, 860],
    ].map(([value, wavelength]) => [value, { wavelength }]),
  ]) {
    assert.deepEqual(await describeLayers({ 'export.tif': createStack(bands) }), ['ndvi 0.80']);
  }
});

test('heights in feet are converted, a slope is no elevation, and an index has no unit', async () => {
  const verticalFeetKeys = Uint16Array.of(
    1,
    1,
    0,
    3,
    1024,
    0,
    1,
    2,
    2048,
    0,
    1,
    4326,
    4099,
    0,
    1,
    9002,
  );
  for (const [files, expected] of [
    [
      { 'DEM5m.tif': createBandFile(328.084, { tags: { 34735: verticalFeetKeys } }) },
      'elevation 100.00m',
    ],
    [
      { 'terrain.tif': createStack([[328.084, { UNITTYPE: 'US survey foot' }]]) },
      'elevation 100.00m',
    ],
    [{ 'dem_slope.tif': 3 }, 'null 3.00'],
    [{ 'ndvi.tif': createStack([[0.6, { UNITTYPE: 'unitless' }]]) }, 'ndvi 0.60'],
  ]) {
    assert.deepEqual(await describeLayers(files), [expected]);
  }
});

test('a date in any order is read from the name, and an ambiguous one is a question', async () => {
  for (const [fileName, expected] of [
    ['ndvi_25.06.2026.tif', ['2026-06-25']],
    ['ndvi_06-25-2026.tif', ['2026-06-25']],
    ['ndvi_doy2026176.tif', ['2026-06-25']],
    ['ndvi_12.06.2026.tif', ['2026-06-12', 'missingDate']],
    ['ndvi2025.tif', ['2025-07-01', 'missingDate']],
  ]) {
    const { mapping, ambiguities } = await openDataFile({
      bytes: createBandFile(0.5),
      fileName,
      timeZone: 'UTC',
    });
    assert.deepEqual([mapping.fixedDayKey, ...ambiguities.map(({ reason }) => reason)], expected);
  }
});

test('a stack of dated bands is one NDVI with a map for each day that has values', async () => {
  for (const valuesByName of [
    { '2026-04-01': 0.5, '2026-05-01': NaN, '2026-06-01': 0.8 },
    { '20260401_B4': 0.1, '20260401_B8': 0.3, '20260601_B4': 0.05, '20260601_B8': 0.45 },
  ]) {
    const bytes = createStack(
      Object.entries(valuesByName).map(([DESCRIPTION, value]) => [value, { DESCRIPTION }]),
    );
    const file = await openDataFile({ bytes, fileName: 'ndvi.tif', timeZone: FIELD.timeZone });
    const context = createMemoryLayerContext({
      field: FIELD,
      files: [await file.readDatasets(FIELD.boundary)],
    });
    assert.deepEqual(file.questions, []);
    assert.deepEqual(
      context.catalog.map(({ key, dayKeys }) => [key, ...dayKeys]),
      [['ndvi', '2026-04-01', '2026-06-01']],
    );
    for (const [dayKey, expected] of [
      ['2026-04-01', '0.50'],
      ['2026-06-01', '0.80'],
    ]) {
      const { summary } = await loadLayer(context, { source: 'maps', dayKey });
      assert.equal(summary.field.mean.toFixed(2), expected);
    }
  }
});
