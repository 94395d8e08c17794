import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  computeCentroid,
  computeDistanceM,
  computeInteriorPoint,
  containsPosition,
  createLocalFrame,
  createPolygon,
  findNearestEdgePosition,
} from './index.js';

const { toPosition } = createLocalFrame([20.2, 47.1]);

/** Each ring is a list of `east,north` pairs in metres. */
const parsePolygon = (...rings) =>
  createPolygon(
    rings.map((ring) => ring.split(' ').map((pair) => toPosition(pair.split(',').map(Number)))),
  );

test('a point is its own interior point, and a convex shape has its centroid', () => {
  assert.deepEqual(computeInteriorPoint({ type: 'Point', coordinates: [20, 47] }), [20, 47]);
  for (const ring of ['0,0 380,0 380,10 0,10', '0,0 900,0 0,12', '0,0 900,900 900,906 0,6']) {
    const polygon = parsePolygon(ring);
    assert.deepEqual(computeInteriorPoint(polygon), computeCentroid(polygon));
  }
});

for (const [name, minClearanceM, ...rings] of [
  ['an L', 10, '0,0 300,0 300,20 20,20 20,300 0,300'],
  ['an L whose centroid is just inside', 22, '0,0 100,0 100,42 42,42 42,100 0,100'],
  ['a U', 15, '0,0 200,0 200,300 170,300 170,30 30,30 30,300 0,300'],
  ['a ring', 20, '0,0 400,0 400,400 0,400', '40,40 360,40 360,360 40,360'],
  ['a bent ditch', 0.4, '0,0 800,0 800,600 799,600 799,1 0,1'],
]) {
  test(`the interior point of ${name} is at least ${minClearanceM} m inside`, () => {
    const polygon = parsePolygon(...rings);
    const position = computeInteriorPoint(polygon);
    assert.ok(containsPosition(polygon, position));
    const clearanceM = computeDistanceM(position, findNearestEdgePosition(polygon, position));
    assert.ok(clearanceM >= minClearanceM, `clearanceM is ${clearanceM}`);
  });
}

test('the interior point of any star-shaped polygon lies inside it', () => {
  const radii = fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 3, maxLength: 30 });
  const property = fc.property(radii, (radiiM) => {
    const ring = radiiM.map((radiusM, index) => {
      const angle = (2 * Math.PI * index) / radiiM.length;
      return toPosition([radiusM * Math.cos(angle), radiusM * Math.sin(angle)]);
    });
    const polygon = createPolygon([ring]);
    return containsPosition(polygon, computeInteriorPoint(polygon));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a polygon without area yields its first vertex', () => {
  assert.deepEqual(computeInteriorPoint(parsePolygon('5,5 5,5 5,5')), toPosition([5, 5]));
});
