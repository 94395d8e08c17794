import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeGeometry, encodeGeometry } from '../records/markerGeometry.js';
import { createLocalFrame, createPolygon } from './index.js';

const { toPosition } = createLocalFrame([20.2, 47.1]);

test('an outline of 500 cell corners fits into a URL and is decoded unchanged', () => {
  const steps = Array.from({ length: 499 }, (_, index) => [(index + 1) >> 1, index >> 1]);
  const polygon = createPolygon([
    [...steps, [0, 249]].map(([column, row]) => toPosition([column * 25, row * 25])),
  ]);
  const text = encodeGeometry(polygon);
  assert.ok(encodeURIComponent(text).length < 8000);
  assert.deepEqual(decodeGeometry(text), polygon);
});

test('an absent, truncated or non-geographic geometry is decoded as null', () => {
  const encodePoint = (coordinates) => encodeGeometry({ type: 'Point', coordinates });
  for (const text of [undefined, '%', encodePoint([20, 47]).slice(0, 20), encodePoint([20, 95])]) {
    assert.equal(decodeGeometry(text), null);
  }
});
