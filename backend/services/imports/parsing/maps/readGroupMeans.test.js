import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readGroupMeans } from './readGroupMeans.js';

// prettier-ignore
const PIXELS = Float32Array.of(
  NaN, 2, NaN, NaN, 5,
  3, 7, NaN, NaN, 6,
  0.1, 0.2, 8, NaN, 9,
);
const PLAN = { window: [0, 0, 5, 3], factor: 2, width: 3, height: 2, readValues: () => PIXELS };

test('a group is the rounded mean of the pixels that it has, also at the edge of the window', async () => {
  assert.deepEqual([...(await readGroupMeans(PLAN))], [4, NaN, 5.5, 0.15, 8, 9]);
});

test('a group of classes takes its first pixel with a value', async () => {
  const classes = await readGroupMeans({ ...PLAN, isCategorical: true });
  assert.deepEqual([...classes], [2, NaN, 5, 0.1, 8, 9]);
});
