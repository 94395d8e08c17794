import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findPinAt, layoutPins } from './pins.js';

const VIEWPORT = { width: 360, height: 300, project: (position) => position };

const createMarkers = (pixels) =>
  pixels.map((coordinates, index) => ({
    id: index,
    name: `Stone ${index}`,
    geometry: { type: 'Point', coordinates },
  }));

test('a tap on a pin, its tip or its label finds it, and a tap beside it does not', () => {
  const pins = layoutPins(createMarkers([[100, 100]]), VIEWPORT);
  const findMarkerIds = (x, y) => findPinAt(pins, { x, y })?.markerIds;
  assert.deepEqual(findMarkerIds(100, 100), [0]);
  assert.deepEqual(findMarkerIds(120, 88), [0]);
  assert.deepEqual(findMarkerIds(124, 66), [0]);
  assert.equal(findMarkerIds(100, 115), undefined);
});

test('crowded markers share a pin until zooming separates them', () => {
  const markers = createMarkers([10, 10, 20].map((x) => [x, 10]));
  const listTexts = (scale) =>
    layoutPins(markers, { ...VIEWPORT, project: ([x, y]) => [x * scale, y * scale] }).map(
      ({ text }) => text,
    );
  assert.deepEqual(listTexts(1), ['Stone 0 +2']);
  assert.deepEqual(listTexts(10), ['Stone 0 +1', 'Stone 2']);
  assert.deepEqual(listTexts(100), []);
});

test('every marker in view is reached by tapping exactly one pin', () => {
  const pixels = fc.array(fc.tuple(fc.nat(360), fc.nat(300)), { maxLength: 150, size: 'max' });
  const property = fc.property(pixels, (positions) => {
    const pins = layoutPins(createMarkers(positions), VIEWPORT);
    const reachedIds = pins.flatMap(({ x, y }) => findPinAt(pins, { x, y: y - 15 }).markerIds);
    assert.deepEqual(
      reachedIds.sort((first, second) => first - second),
      [...positions.keys()],
    );
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
