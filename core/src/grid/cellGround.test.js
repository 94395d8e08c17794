import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, sum } from 'd3-array';
import fc from 'fast-check';
import {
  buildGrid,
  computeAreaHa,
  createLocalFrame,
  createPolygon,
  findFieldCellIndex,
  getCellGround,
  getCellOutline,
  measureCells,
} from '../index.js';

const frame = createLocalFrame([20.2, 47.1]);

const createLocalPolygon = (...rings) =>
  createPolygon(rings.map((ring) => ring.map(frame.toPosition)));
const createRectangle = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
const rotatePoint = ([x, y], angle) => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];
const createStar = (radiiM) =>
  radiiM.map((radiusM, index) =>
    rotatePoint([radiusM, 0], 0.1 + (2 * Math.PI * index) / radiiM.length),
  );
const assertClose = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected}`);

const createRadii = (min, max) =>
  fc.array(fc.integer({ min, max }), { minLength: 6, maxLength: 20 });
const starsWithHole = fc
  .tuple(createRadii(110, 250), createRadii(10, 80))
  .map((rings) => createLocalPolygon(...rings.map(createStar)));
const strips = fc
  .tuple(fc.integer({ min: 6, max: 40 }), fc.integer({ min: 0, max: 180 }))
  .map(([widthM, degrees]) =>
    createLocalPolygon(
      createRectangle(-240, 0, 240, widthM).map((point) =>
        rotatePoint(point, (degrees * Math.PI) / 180),
      ),
    ),
  );
const grids = fc
  .oneof(starsWithHole, strips)
  .map((boundary) => buildGrid(boundary, 25))
  .filter((grid) => grid.cellCount > 0);

test('edge ground joins the nearest cell, and a hole joins none', () => {
  const boundary = createLocalPolygon(createRectangle(0, 0, 60, 45), createRectangle(2, 35, 8, 40));
  const grid = buildGrid(boundary, 25);
  assert.deepEqual(
    Array.from(getCellGround(grid).areasHa, (areaHa) => Math.round(areaHa * 10000)),
    [25 * 25 - 30, 35 * 25, 25 * 20, 35 * 20],
  );
  const points = [
    [58, 40],
    [5, 37],
    [10, -2],
  ];
  assert.deepEqual(
    points.map((point) => findFieldCellIndex(grid, ...frame.toPosition(point))),
    [1, -1, -1],
  );
});

test('a mean is weighted by the true areas', () => {
  const grid = buildGrid(createLocalPolygon(createRectangle(0, 0, 120, 50)), 50);
  assertClose(measureCells(grid, [2, 14]).mean, (2 * 50 + 14 * 70) / 120, 1e-3);
});

test("each cell's outline has its area, and the areas add up to the field's", () => {
  const property = fc.property(grids, (grid) => {
    const { areasHa } = getCellGround(grid);
    const outlineAreasHa = range(grid.cellCount).map((index) =>
      computeAreaHa(getCellOutline(grid, index)),
    );
    outlineAreasHa.forEach((areaHa, index) => assert.ok(areaHa <= areasHa[index] + 1e-4));
    assertClose(sum(areasHa), computeAreaHa(grid.boundary), 1e-9);
    assertClose(sum(outlineAreasHa) / sum(areasHa), 1, 0.01);
  });
  fc.assert(property, { seed: 2, numRuns: 15 });
});
