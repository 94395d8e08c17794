import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalFrame, formatBoundariesAsGeoJson } from '@barazda/core';
import { TEST_CENTER, createRectangle } from '../../test/support/fields.js';
import { formatHarvestCsv } from '../../test/support/harvestFiles.js';
import { inspectFarm } from './inspectFarm.js';

const createFile = (fileName, text) => ({ fileName, bytes: Buffer.from(text) });

const FILES = [
  { dayKey: '2026-07-01', westM: -200, yieldTonnesPerHa: 6, rowCount: 6000 },
  { dayKey: '2026-07-02', westM: 0, yieldTonnesPerHa: 10 },
].map((options) => createFile('harvest.csv', formatHarvestCsv(options)));

test("without boundaries, two combines' files give one outlined field with one yield layer", async () => {
  const { fields, unmatchedRowCount } = await inspectFarm({ files: FILES });
  assert.deepEqual([fields.length, Math.round(fields[0].areaHa), unmatchedRowCount], [1, 12, 0]);
  const yieldLayers = fields[0].layers.filter(({ quantity }) => quantity === 'yield');
  assert.deepEqual(
    yieldLayers.map(({ mean, unit }) => `${mean.toFixed(0)} ${unit}`),
    ['8 t/ha'],
  );
});

test('with boundaries, only the fields that receive rows are listed', async () => {
  const parcels = [
    ['West', -120],
    ['Far', 2000],
  ].map(([name, eastM]) => {
    const center = createLocalFrame(TEST_CENTER).toPosition([eastM, 0]);
    return { name, areaHa: 7.2, boundary: createRectangle({ center, widthM: 240, heightM: 300 }) };
  });
  const boundaryFile = createFile('farm.geojson', formatBoundariesAsGeoJson(parcels));
  const { fields, unmatchedRowCount } = await inspectFarm({
    files: FILES,
    boundaryFile,
    cellSizeM: 50,
  });
  const [{ name, areaHa, cells, layers }] = fields;
  assert.deepEqual([fields.length, name, cells.length, unmatchedRowCount], [1, 'West', 30, 2000]);
  assert.equal(cells.reduce((total, cell) => total + cell.areaHa, 0).toFixed(6), areaHa.toFixed(6));
  assert.deepEqual(
    layers[0].values.map((value) => value && Math.round(value)),
    Array(6).fill([null, 6, 6, 6, 6]).flat(),
  );
});
