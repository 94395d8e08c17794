import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import {
  buildMetricCatalog,
  createLocalFrame,
  createMemoryImports,
  getTileKey,
  isTileInRuns,
  listDatasets,
  listTiles,
  padBounds,
  projectToWorld,
  selectLatestOrthophotos,
} from '@barazda/core';
import { cross, extent, range } from 'd3-array';
import sharp from 'sharp';
import { TEST_CENTER, createRectangle } from '../../../../../test/support/fields.js';
import { createOrthophoto } from '../../../../../test/support/orthophotoFiles.js';
import { openDataFile } from '../openDataFile.js';

const FIXTURES_URL = new URL('../../../../../test/fixtures/rasters/orthophotos/', import.meta.url);
const BOUNDARY = createRectangle({ widthM: 400, heightM: 300 });
const TIME_ZONE = 'Europe/Budapest';
/** Lossy coding blurs an edge, where the colours differ by 200. */
const COLOR_TOLERANCE = 40;
/** By `[eastM, northM]`: beside the centre, in the hole, and within and beyond the field's margin. */
const EXPECTED_COLORS = [
  [
    [-7, 7],
    [200, 200, 100],
  ],
  [
    [7, 7],
    [0, 200, 100],
  ],
  [
    [-7, -7],
    [200, 0, 100],
  ],
  [
    [7, -7],
    [0, 0, 100],
  ],
  [[100, -100], null],
  [
    [-222, 50],
    [200, 200, 100],
  ],
  [[-238, 50], null],
];

async function readDataset(bytes, fileName = 'flight_2026-06-02.tif') {
  const file = await openDataFile({ bytes, fileName, timeZone: TIME_ZONE });
  return (await file.readDatasets(BOUNDARY)).datasets[0];
}

async function readColor(tiles, z, point) {
  const [x, y] = projectToWorld(createLocalFrame(TEST_CENTER).toPosition(point)).map(
    (value) => value * 2 ** z,
  );
  const key = getTileKey({ z, x: Math.floor(x), y: Math.floor(y) });
  const tile = tiles.find((item) => getTileKey(item) === key);
  if (!tile) return null;
  const [left, top] = [x, y].map((value) => Math.floor(512 * (value % 1)));
  const pixel = sharp(tile.bytes).extract({ left, top, width: 1, height: 1 });
  const [red, green, blue, alpha] = await pixel.raw().toBuffer();
  return alpha === 0 ? null : [red, green, blue];
}

const files = readdirSync(FIXTURES_URL).map((name) => [
  name,
  readFileSync(new URL(name, FIXTURES_URL)),
]);
for (const [name, bytes] of [...files, ['a picture with a no-data value', createOrthophoto()]]) {
  test(`the tiles of ${name} have its colours in place, near the field only`, async () => {
    const tiles = await (await readDataset(bytes)).renderTiles(BOUNDARY);
    assert.deepEqual(
      extent(tiles, ({ z }) => z),
      [10, 15],
    );
    for (const [z, [point, expected]] of cross([14, 15], EXPECTED_COLORS)) {
      const color = await readColor(tiles, z, point);
      const isMatch = expected
        ? color?.every((value, index) => Math.abs(value - expected[index]) < COLOR_TOLERANCE)
        : color === null;
      assert.ok(isMatch, `Level ${z} has ${color} at ${point}; expected ${expected}`);
    }
  });
}

test('a manifest lists exactly the stored tiles, and no metric', async () => {
  const dataset = await readDataset(createOrthophoto());
  const tiles = await dataset.renderTiles(BOUNDARY);
  const { imports } = createMemoryImports(
    [{ id: 'a', datasets: [{ ...dataset, tiles }] }],
    TIME_ZONE,
  );
  const [{ tileRuns, bounds }] = listDatasets(imports);
  const listedTiles = range(9, 17)
    .flatMap((z) => listTiles(padBounds(bounds, 2000), z))
    .filter((tile) => isTileInRuns(tile, tileRuns));
  assert.deepEqual(new Set(listedTiles.map(getTileKey)), new Set(tiles.map(getTileKey)));
  assert.deepEqual(buildMetricCatalog(imports, TIME_ZONE), []);
});

test('every file of the latest flight is selected, whatever the order of the uploads', async () => {
  const readFile = async (id) => ({ id, datasets: [await readDataset(files[0][1], `${id}.tif`)] });
  const ids = ['west_2026-06-02', 'east_2026-06-02', 'all_2026-05-01'];
  const { imports } = createMemoryImports(await Promise.all(ids.map(readFile)), TIME_ZONE);
  assert.deepEqual(
    selectLatestOrthophotos(listDatasets(imports)).map(({ importId }) => importId),
    ['east_2026-06-02', 'west_2026-06-02'],
  );
});
