import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createLocalFrame, createPolygon } from '../geometry/index.js';
import {
  chooseCellSize,
  listValidCellSizes,
  validateBoundary,
  validatePolygonShape,
} from './index.js';

const frame = createLocalFrame([20.2, 47.1]);

/** Each ring is a flat list of east and north coordinates in metres. */
function createShape(...rings) {
  const toPositions = (ring) =>
    Array.from({ length: ring.length / 2 }, (_, index) =>
      frame.toPosition(ring.slice(2 * index, 2 * index + 2)),
    );
  return createPolygon(rings.map(toPositions));
}

const createBox = (x, y, width, height = width) => [
  x,
  y,
  x + width,
  y,
  x + width,
  y + height,
  x,
  y + height,
];

function createCircle(vertexCount) {
  return Array.from(
    { length: vertexCount },
    (_, index) => (2 * Math.PI * index) / vertexCount,
  ).flatMap((angle) => [500 * Math.cos(angle), 500 * Math.sin(angle)]);
}

const OUTER = createBox(0, 0, 400, 300);

describe('validateBoundary', () => {
  it('measures a field without its hole', () => {
    const result = validateBoundary(createShape(OUTER, createBox(100, 100, 100)), 25);
    assert.equal(result.error, null);
    assert.equal(result.areaHa.toFixed(2), '11.00');
    assert.equal(result.cellCount, 176);
  });

  const acceptedShapes = {
    'a clockwise ring': createShape([0, 0, 0, 300, 400, 300]),
    'repeated vertices': createShape([0, 0, 400, 0, 400, 0, 400, 300, 0, 0]),
    'a hole at a vertex of the outer ring': createShape(OUTER, [0, 0, 100, 50, 50, 100]),
    'a hole 1 cm across an outer edge': createShape(OUTER, [200, -0.01, 250, 50, 150, 50]),
    'holes that touch': createShape(OUTER, createBox(50, 50, 50), createBox(100, 100, 50)),
    'a ring that touches itself': createShape([...OUTER, 0, 150, 99, 200, 99, 100, 0, 150]),
    '10,000 vertices': createShape(createCircle(10_000)),
  };
  for (const [description, boundary] of Object.entries(acceptedShapes)) {
    it(`accepts ${description}`, () => assert.equal(validateBoundary(boundary, 25).error, null));
  }

  const refusals = [
    ['null', null, 'polygonMalformed'],
    ['a NaN coordinate', createShape([0, 0, 400, 0, NaN, 300]), 'polygonMalformed'],
    ['a latitude over 90°', createShape([0, 0, 400, 0, 0, 9e6]), 'polygonOutOfRange'],
    ['two distinct vertices', createShape([0, 0, 400, 0, 400, 0]), 'tooFewVertices'],
    [
      'an open ring',
      { type: 'Polygon', coordinates: [createShape(OUTER).coordinates[0].slice(1)] },
      'polygonNotClosed',
    ],
    ['10,001 vertices', createShape(createCircle(10_001)), 'tooManyVertices'],
    [
      'a crossing with equal lobes',
      createShape([0, 0, 400, 300, 400, 0, 0, 300]),
      'polygonSelfIntersects',
    ],
    [
      'a crossing at a vertex',
      createShape([0, 0, 50, 50, 99, 99, 99, 0, 50, 50, 0, 99]),
      'polygonSelfIntersects',
    ],
    ['a ring traced twice', createShape([...OUTER, ...OUTER]), 'polygonSelfIntersects'],
    ['collinear vertices', createShape([0, 0, 100, 0, 200, 0]), 'polygonHasNoArea'],
    ['a hole outside', createShape(OUTER, createBox(500, 0, 50)), 'holeOutsidePolygon'],
    [
      'a hole across the outer ring',
      createShape(OUTER, createBox(380, 50, 50)),
      'holeOutsidePolygon',
    ],
    [
      'nested holes',
      createShape(OUTER, createBox(50, 50, 99), createBox(60, 60, 9)),
      'holesOverlap',
    ],
    ['0.099 ha', createShape(createBox(0, 0, 33, 30)), 'areaTooSmall'],
    ['5,041 ha', createShape(createBox(0, 0, 7100)), 'areaTooLarge'],
    ['a strip of 150 km', createShape(createBox(0, 0, 30, 150_000)), 'boundaryTooLong'],
    ['25,600 cells', createShape(createBox(0, 0, 4000)), 'tooManyCells'],
    ['a strip narrower than half a cell', createShape(createBox(0, 0, 9, 400)), 'noCells'],
    ['a strip without 10 m cells', createShape(createBox(0, 0, 4, 400)), 'boundaryTooNarrow', 10],
    ['a cell size of 20 m', createShape(OUTER), 'cellSizeInvalid', 20],
  ];
  for (const [description, boundary, reason, cellSizeM = 25] of refusals) {
    it(`refuses ${description} as ${reason}`, () => {
      assert.equal(validateBoundary(boundary, cellSizeM).error?.reason, reason);
    });
  }

  it('accepts exactly 20,000 cells', () => {
    const { cellCount, error } = validateBoundary(createShape(createBox(0, 0, 2000, 1000)), 10);
    assert.deepEqual({ cellCount, error }, { cellCount: 20_000, error: null });
  });
});

describe('validatePolygonShape', () => {
  it('accepts a polygon below the minimum field area', () => {
    assert.equal(validatePolygonShape(createShape(createBox(0, 0, 2))), null);
  });

  it('agrees with a pairwise segment test on random rings', () => {
    const getSide = (a, b, c) =>
      Math.sign((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]));
    const doesSeparate = ([a, b], [c, d]) => getSide(a, b, c) * getSide(a, b, d) < 0;
    const hasCollinearPoints = (points) =>
      points.some((a, i) =>
        points.some((b, j) => points.some((c, k) => i < j && j < k && !getSide(a, b, c))),
      );
    const coordinate = fc.integer({ min: 0, max: 20 }).map((value) => value * 200);

    const property = fc.property(
      fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 7 }),
      (points) => {
        fc.pre(!hasCollinearPoints(points));
        const edges = points.map((point, index) => [points.at(index - 1), point]);
        const hasCrossing = edges.some((first) =>
          edges.some((second) => doesSeparate(first, second) && doesSeparate(second, first)),
        );
        const error = validatePolygonShape(createShape(points.flat()));
        assert.equal(error?.reason, hasCrossing ? 'polygonSelfIntersects' : undefined);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 2000 });
  });
});

describe('chooseCellSize', () => {
  function chooseForBox(widthM, heightM, preferredSizeM) {
    const validCellSizesM = listValidCellSizes(createShape(createBox(0, 0, widthM, heightM)));
    return chooseCellSize({ areaHa: (widthM * heightM) / 10_000, validCellSizesM }, preferredSizeM);
  }

  it('takes 25 m, except for small, narrow and very large fields', () => {
    assert.equal(chooseForBox(400, 300), 25);
    assert.equal(chooseForBox(60, 60), 10);
    assert.equal(chooseForBox(9, 2000), 10);
    assert.equal(chooseForBox(4000, 4000), 50);
  });

  it('takes the valid size nearest to the preferred one', () => {
    assert.equal(chooseForBox(400, 300, 10), 10);
    assert.equal(chooseForBox(2000, 2000, 10), 25);
  });
});
