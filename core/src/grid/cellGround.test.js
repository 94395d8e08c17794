import assert from 'node:assert/strict';
import { test } from 'node:test';
import { least, range, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { getRingOrientation } from '../boundaries/rings.js';
import {
  buildGrid,
  buildPrescription,
  classifyZones,
  computeAreaHa,
  computeDistanceM,
  computeProductTotal,
  containsPosition,
  createLayer,
  createLocalFrame,
  createPolygon,
  findFieldCellIndex,
  getCell,
  getCellGround,
  getCellOutline,
  listPrescriptionZones,
} from '../index.js';

const frame = createLocalFrame([20.2, 47.1]);
const APPLICATION = { rates: { 0: 50, 1: 100, 2: 200, 3: 300 }, rateUnit: 'kg/ha' };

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

test('zone means and the product total are weighted by the true areas', () => {
  const grid = buildGrid(createLocalPolygon(createRectangle(0, 0, 120, 50)), 50);
  const zoning = classifyZones(createLayer({ values: Float64Array.of(2, 14) }), grid, 1);
  assertClose(zoning.zones[0].mean, (2 * 50 + 14 * 70) / 120, 1e-3);
  assertClose(computeProductTotal(zoning, APPLICATION).amount, 60, 1e-2);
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

test("a prescription equals the boundary, and every point has its nearest cell's rate", () => {
  const random = randomLcg(0.3);
  const property = fc.property(grids, (grid) => {
    const values = Float64Array.from({ length: grid.cellCount }, () =>
      random() < 0.1 ? NaN : random(),
    );
    const zoning = classifyZones(createLayer({ values }), grid, 3);
    const { features } = buildPrescription(grid, zoning, APPLICATION);
    for (const { zoneNumber, areaHa } of listPrescriptionZones(zoning)) {
      const zoneFeatures = features.filter(({ properties }) => properties.ZONE === zoneNumber);
      assertClose(sum(zoneFeatures, ({ geometry }) => computeAreaHa(geometry)) / areaHa, 1, 0.001);
    }
    for (const { geometry } of features)
      assert.equal(getRingOrientation(geometry.coordinates[0]), 1);

    const centroids = range(grid.cellCount).map((index) => getCell(grid, index).centroid);
    for (let count = 0; count < 60; count++) {
      const position = frame.toPosition([500 * random() - 250, 500 * random() - 250]);
      const nearestIndex = least(centroids.keys(), (index) =>
        computeDistanceM(centroids[index], position),
      );
      assert.deepEqual(
        features
          .filter(({ geometry }) => containsPosition(geometry, position))
          .map(({ properties }) => properties.ZONE),
        containsPosition(grid.boundary, position)
          ? [zoning.zoneLayer.values[nearestIndex] || 0]
          : [],
      );
    }
  });
  fc.assert(property, { seed: 2, numRuns: 40 });
});
