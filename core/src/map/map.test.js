import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import fc from 'fast-check';
import { isGeographicPosition } from '../boundaries/index.js';
import { computeAreaHa, createLocalFrame } from '../geometry/index.js';
import { countAreaTiles, planOfflineArea } from './offlineArea.js';
import { parseCoordinateText } from './parseCoordinateText.js';
import { formatTileUrl, listTiles } from './tiles.js';
import { convertTrackToBoundary } from '../boundaries/track.js';

test('pasted coordinates are read in their common spellings', () => {
  for (const text of [
    '47.5, 20.25',
    '47,5 20,25',
    'É 47.5 K 20.25',
    '47°30\'00"N 20°15\'00"E',
    'geo:47.5,20.25',
    'https://maps.example.com/@47.5,20.25,15z',
  ]) {
    assert.deepEqual(parseCoordinateText(text), [20.25, 47.5], text);
  }
  for (const text of ['Szolnok', '737000 195000', '95.0, 20.0', '']) {
    assert.equal(parseCoordinateText(text), null, text);
  }
});

test('any text gives a position in range, or null', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789 .,-°\'"NSEWÉK') });
  fc.assert(
    fc.property(text, (value) => isGeographicPosition(parseCoordinateText(value) ?? [0, 0])),
    { seed: 1, numRuns: 2000 },
  );
});

test('a position gives its XYZ and TMS tile address', () => {
  // x = 1024 · 200.2 / 360 = 569.5; y = 512 · (1 − asinh(tan 47.1°) / π) = 359.8.
  const [tile] = listTiles([20.2, 47.1, 20.2, 47.1], 10);
  assert.equal(formatTileUrl('{z}/{x}/{y}/{-y}', tile), '10/569/359/664');
});

test('a large field is saved less sharply, to stay within the tile limit', () => {
  assert.equal(planOfflineArea([20.2, 47.1, 20.21, 47.105]).maxZoom, 18);
  const largeArea = planOfflineArea([20.2, 47.1, 20.3, 47.16]);
  assert.equal(largeArea.maxZoom, 16);
  assert.ok(countAreaTiles(largeArea) <= 1000);
});

test('a walk that passes its start becomes the four corners', () => {
  const steps = range(0, 100, 5);
  const points = [
    ...steps.map((step) => [step, 0]),
    ...steps.map((step) => [100, step]),
    ...steps.map((step) => [100 - step, 100]),
    ...steps.map((step) => [0, 100 - step]),
    ...steps.slice(0, 5).map((step) => [step, -1]),
  ];
  const { toPosition } = createLocalFrame([20.2, 47.1]);
  const boundary = convertTrackToBoundary(points.map((point) => toPosition(point)));
  assert.equal(boundary.coordinates[0].length, 5);
  assert.ok(Math.abs(computeAreaHa(boundary) - 1) < 0.001);
});
