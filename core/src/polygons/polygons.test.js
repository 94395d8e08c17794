import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, sum } from 'd3-array';
import fc from 'fast-check';
import polygonClipping from 'polygon-clipping';
import { computeAreaHa, createLocalFrame, createPolygon } from '../geometry/index.js';
import { buildGrid, getCell, getCellGround, outlineRegions } from '../grid/index.js';
import {
  clipShapes,
  computeShapeBounds,
  createOverlapVisitor,
  createShape,
  decodeShapes,
  encodeShapes,
  listShapesOnField,
  measureShape,
  rasterizeShapes,
} from './index.js';

const frame = createLocalFrame([20.2, 47.1]);
const createLocalPolygon = (...rings) =>
  createPolygon(rings.map((ring) => ring.map(frame.toPosition)));
const createBox = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
const createBoxShape = (...bounds) => createShape(createLocalPolygon(createBox(...bounds)));
const assertClose = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected}`);

const boundary = createLocalPolygon(
  [
    [0, 0],
    [203, 11],
    [190, 160],
    [110, 70],
    [8, 171],
  ],
  [
    [40, 30],
    [75, 38],
    [52, 77],
  ],
);

function measureOverlapsHa(grid, shapes) {
  const visitOverlaps = createOverlapVisitor(grid);
  const areasHa = new Float64Array(grid.cellCount);
  for (const shape of shapes)
    visitOverlaps(shape, (cell, area) => (areasHa[cell] += (area * grid.cellSizeM ** 2) / 10_000));
  return areasHa;
}

test('a concave shape with a hole overlaps each cell as an independent clipper says', () => {
  const grid = buildGrid(boundary, 25);
  const grounds = range(grid.cellCount).map((cellIndex) =>
    outlineRegions(grid, [{ cells: [{ ...getCell(grid, cellIndex), cellIndex }] }]),
  );
  const radii = fc.array(fc.integer({ min: 30, max: 160 }), { minLength: 5, maxLength: 12 });
  const property = fc.property(radii, (radiiM) => {
    const star = radiiM.map((radiusM, index) => {
      const angle = (2 * Math.PI * index) / radiiM.length;
      return [95 + radiusM * Math.sin(angle), 60 + radiusM * Math.cos(angle)];
    });
    const polygon = createLocalPolygon(star, createBox(85, 50, 105, 70));
    measureOverlapsHa(grid, [createShape(polygon)]).forEach((areaHa, cellIndex) => {
      const parts = polygonClipping.intersection(
        polygon.coordinates,
        grounds[cellIndex].map(({ coordinates }) => coordinates),
      );
      assertClose(
        areaHa,
        sum(parts, (coordinates) => computeAreaHa({ coordinates })),
        1e-5,
      );
    });
  });
  fc.assert(property, { seed: 17, numRuns: 15 });
});

test('small tiles add up to the ground of every cell', () => {
  const grid = buildGrid(boundary, 10);
  const steps = range(-6, 210, 3);
  const tiles = steps.flatMap((x) => steps.map((y) => createBoxShape(x, y, x + 3, y + 3)));
  const { areasHa } = getCellGround(grid);
  measureOverlapsHa(grid, tiles).forEach((areaHa, cell) =>
    assertClose(areaHa, areasHa[cell], 2e-6),
  );
});

test('a multipart shape has the area and centroid of its parts less their holes', () => {
  const parts = [
    createLocalPolygon(createBox(0, 0, 100, 100).reverse(), createBox(25, 25, 75, 75)),
    createLocalPolygon(createBox(225, 25, 275, 75)),
  ];
  const { areaHa, centroid } = measureShape(
    createShape({ type: 'MultiPolygon', coordinates: parts.map(({ coordinates }) => coordinates) }),
  );
  assertClose(areaHa, 1, 1e-4);
  frame.toLocal(centroid).forEach((meters, axis) => assertClose(meters, [100, 50][axis], 0.01));
});

test('a map goes to the fields that it covers, and not to one that it grazes', () => {
  const field = createLocalPolygon(createBox(0, 0, 300, 300));
  const listRows = (...shapes) =>
    listShapesOnField({ shapes, bounds: computeShapeBounds(shapes) }, field);
  assert.deepEqual(listRows(createBoxShape(296, 0, 600, 300)), []);
  assert.deepEqual(
    listRows(createBoxShape(400, 0, 600, 300), createBoxShape(250, 0, 400, 300)),
    [1],
  );
  assert.deepEqual(listRows(createBoxShape(-9000, -9000, 20_000, 9000)), [0]);
  assert.deepEqual(listRows(createBoxShape(10, 10, 15, 15)), [0]);
});

test('clipping and encoding leave the overlaps as they were', () => {
  const grid = buildGrid(boundary, 25);
  const shapes = [
    createShape(
      createLocalPolygon(
        [
          [-5000, -4000],
          [5000, 4100],
          [-900, 7000],
        ],
        createBox(10, 90, 30, 120),
      ),
    ),
    createBoxShape(150, 20, 170, 50),
  ];
  const stored = decodeShapes(encodeShapes(clipShapes(shapes, boundary)));
  assert.ok(measureShape(stored[0]).areaHa < 5);
  const expected = measureOverlapsHa(grid, shapes);
  measureOverlapsHa(grid, stored).forEach((areaHa, cell) =>
    assertClose(areaHa, expected[cell], 1e-4),
  );
});

test('rasterizing unites overlapping and adjacent shapes, and keeps holes', () => {
  const shapes = [
    [createBox(0, 0, 5, 3), createBox(1, 1, 2, 2)],
    [createBox(4, 0, 7, 1)],
    [createBox(5, 2, 6, 3)],
  ];
  const mask = rasterizeShapes(shapes.map(createPolygon).map(createShape), [-1, -1], [1, 1]);
  assert.deepEqual(Object.fromEntries(mask), {
    1: [[1, 8]],
    2: [
      [1, 2],
      [3, 6],
    ],
    3: [[1, 7]],
  });
});
