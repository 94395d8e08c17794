import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isGeographicPosition } from '../boundaries/index.js';
import { countAreaTiles, planOfflineArea } from './offlineArea.js';
import { parseCoordinateText } from './parseCoordinateText.js';
import { formatTileUrl, isSameTileSource, listTiles } from './tiles.js';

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

test('a tile source is the same with another key, but not with another layer', () => {
  const path = 'https://tiles.example.com/{z}/{x}/{y}.jpg';
  for (const name of ['key', 'apiKey', 'access_token', 'subscription-key']) {
    assert.ok(isSameTileSource(`${path}?${name}=a&year=2024`, `${path}?year=2024&${name}=b`));
  }
  assert.ok(isSameTileSource(path, `${path}?key=a`));
  assert.ok(!isSameTileSource(`${path}?key=a&year=2024`, `${path}?key=a&year=2025`));
  assert.ok(!isSameTileSource(path, path.replace('{z}', 'roads/{z}')));
});
