import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeBounds, createLocalFrame, createPolygon } from '../geometry/index.js';
import { findCurrentField } from './findCurrentField.js';

const { toPosition } = createLocalFrame([20.2, 47.1]);

function createField(name, areaHa, ringText) {
  const points = ringText.split(', ').map((point) => point.split(' ').map(Number));
  const boundary = createPolygon([points.map(toPosition)]);
  return { name, areaHa, boundary, bounds: computeBounds(boundary) };
}

const FIELDS = [
  createField('L-shaped', 36, '0 0, 1000 0, 1000 200, 200 200, 200 1000, 0 1000'),
  createField('Corner', 4, '220 220, 420 220, 420 420, 220 420'),
  createField('Trial plot', 1, '50 50, 150 50, 150 150, 50 150'),
];

for (const [description, point, accuracyM, expected] of [
  ["inside a field that is within another's bounds", [230, 230], 5, ['Corner', 0]],
  ['inside two fields', [100, 100], 5, ['Trial plot', 0]],
  ['on the track between two fields', [300, 205], 5, ['L-shaped', 5]],
  ['outside every bounding box, but on site', [500, -90], 5, ['L-shaped', 90]],
  ["within a field's bounds, but far from it", [800, 800], 5, null],
  ['with an inaccurate fix', [500, 100], 45, null],
]) {
  test(`findCurrentField ${description}`, () => {
    const match = findCurrentField(FIELDS, { position: toPosition(point), accuracyM });
    assert.deepEqual(match && [match.field.name, Math.round(match.distanceM)], expected);
  });
}
