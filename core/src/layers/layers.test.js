import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createLocalFrame, createPolygon } from '../geometry/index.js';
import { buildGrid } from '../grid/index.js';
import { NO_DATA_CLASS, buildClassPaths, buildGridLinePath, createLayer } from './index.js';

const createTestLayer = (values) => createLayer({ values: Float64Array.from(values) });

test('an outlier falls into the open end class without flattening the scale', () => {
  const layer = createTestLayer([...Array.from({ length: 39 }, (_, index) => 60.5 + index), 1666]);
  assert.deepEqual(layer.scale.breaks, [65, 70, 75, 80, 85, 90, 95]);
  assert.equal(layer.classIndexes[39], 7);
});

test('equal values, with or without floating-point residue, form one class', () => {
  const layer = createTestLayer([0.3, 0.1 + 0.2, NaN]);
  assert.deepEqual(layer.scale.breaks, []);
  assert.deepEqual([...layer.classIndexes], [0, 0, NO_DATA_CLASS]);
});

test('counts get whole-number breaks', () => {
  assert.deepEqual(createTestLayer([1, 1, 2, 3]).scale.breaks, [2, 3]);
});

test('any distinct values get two to eight ordered classes', () => {
  const samples = fc.uniqueArray(fc.integer({ min: -1e6, max: 1e6 }), {
    minLength: 2,
    maxLength: 80,
  });
  const property = fc.property(samples, fc.integer({ min: -8, max: 4 }), (integers, exponent) => {
    const values = integers.map((value) => value * 10 ** exponent).sort((a, b) => a - b);
    const { scale, classIndexes } = createTestLayer(values);
    assert.ok(scale.colors.length >= 2 && scale.colors.length <= 8);
    assert.equal(new Set(scale.colors).size, scale.breaks.length + 1);
    assert.deepEqual(classIndexes, classIndexes.toSorted());
    assert.ok(classIndexes[0] < classIndexes.at(-1));
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('paths merge equal neighbours, and edge ground is drawn as part of its cell', () => {
  const corners = [
    [0, 0],
    [34, 0],
    [34, 9],
    [0, 9],
  ];
  const grid = buildGrid(createPolygon([corners.map(createLocalFrame([20, 47]).toPosition)]), 10);
  assert.deepEqual(buildClassPaths(grid, Uint8Array.of(1, 1, NO_DATA_CLASS)), [
    { classIndex: 1, path: 'M0 0h2v1h-2z' },
    { classIndex: NO_DATA_CLASS, path: 'M2 0h1v1h-1zM3 0L4 0L4 1L3 1z' },
  ]);
  assert.equal(buildGridLinePath(grid), 'M1 0v1M2 0v1');
});
