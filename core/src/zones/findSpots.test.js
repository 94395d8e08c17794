import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { createRectangleGrid, mapCells } from '../../../test/support/rectangleGrid.js';
import {
  computeDistanceM,
  containsPosition,
  createLayer,
  findSpots,
  getGridPosition,
  getQuantity,
} from '../index.js';

const grid = createRectangleGrid(40, 30, 25);

const findTestSpots = (quantityId, getValue, options) =>
  findSpots(
    createLayer({ values: mapCells(grid, getValue), quantity: getQuantity(quantityId) }),
    grid,
    options,
  );
const isInSquare = ({ row, column }, start, size) =>
  [row, column].every((index) => index >= start && index < start + size);

test('sharp patches keep their area and are ranked by shortfall', () => {
  const spots = findTestSpots(
    'yield',
    (cell) => 8 - 6 * isInSquare(cell, 3, 2) - 3 * isInSquare(cell, 10, 4),
  );
  assert.deepEqual(
    spots.map(({ letter, kind, areaHa, mean }) =>
      [letter, kind, areaHa.toFixed(2), mean.toFixed(1)].join(' '),
    ),
    ['A weak 1.00 5.0', 'B weak 0.25 2.0'],
  );
  for (const { markerGeometry, position } of spots)
    assert.ok(containsPosition(markerGeometry, position));
});

test('a hollow and a ridge that weak ground connects are two compact spots', () => {
  const getNoise = randomNormal.source(randomLcg(1))(0, 0.2);
  const centers = [
    [15, 8],
    [15, 30],
  ];
  const getDepth = ({ row, column }, center) =>
    Math.exp(-((row - center[0]) ** 2 + (column - center[1]) ** 2) / 30);
  const spots = findTestSpots(
    'yield',
    (cell) =>
      8 -
      3 * getDepth(cell, centers[0]) -
      2 * getDepth(cell, centers[1]) -
      1.5 * (Math.abs(cell.row - 15) < 3) +
      getNoise(),
    { count: 2 },
  );
  centers.forEach((center, index) => {
    const { position, areaHa } = spots[index];
    assert.ok(computeDistanceM(position, getGridPosition(grid, ...center)) < 60);
    assert.ok(areaHa > 1 && areaHa < 3.2, `${areaHa} ha`);
  });
});

test('a uniform field has no spot, with or without noise', () => {
  for (const seed of range(20)) {
    assert.deepEqual(findTestSpots('yield', randomNormal.source(randomLcg(seed))(8, 0.8)), []);
  }
  assert.deepEqual(
    findTestSpots('yield', ({ column }) => 8 + column / 100),
    [],
  );
  assert.deepEqual(
    findTestSpots('ph', ({ column }) => (column < 5 ? 0.3 : 0.1 + 0.2)),
    [],
  );
  assert.deepEqual(
    findTestSpots('yield', () => NaN),
    [],
  );
});

test('a spot is weak only where a low value is bad', () => {
  const getKind = (quantityId, value, direction) =>
    findTestSpots(quantityId, (cell) => (isInSquare(cell, 10, 4) ? value : 7.4), { direction })[0]
      .kind;
  assert.equal(getKind('ph', 6.7), 'low');
  assert.equal(getKind('ph', 5.2), 'weak');
  assert.equal(getKind('elevation', 5.2), 'low');
  assert.equal(getKind('yield', 9, 'high'), 'strong');
  assert.equal(getKind('elevation', 9, 'high'), 'high');
});
