import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import geodesic from 'geographiclib-geodesic';
import {
  computeAreaHa,
  computeBearingDegrees,
  computeCentroid,
  computeDistanceM,
  computeDistanceToPolygonM,
  createLocalFrame,
  createPolygon,
  wrapDegrees,
} from './index.js';

const { WGS84 } = geodesic.Geodesic;
const createRange = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const positions = fc.tuple(createRange(-170, 170), createRange(-65, 65));
const frame = createLocalFrame([20.2, 47.1]);
const createSquare = (start, end) =>
  [
    [start, start],
    [end, start],
    [end, end],
    [start, end],
  ].map(frame.toPosition);

function movePosition([lon, lat], azimuth, distanceM) {
  const { lon2, lat2 } = WGS84.Direct(lat, lon, azimuth, distanceM);
  return [lon2, lat2];
}

test('area agrees with the geodesic area within 0.01%', () => {
  const radii = fc.array(createRange(30, 6000), { minLength: 3, maxLength: 12 });
  const property = fc.property(positions, radii, (center, radiiM) => {
    const ring = radiiM.map((radiusM, index) =>
      movePosition(center, (360 * index) / radiiM.length, radiusM),
    );
    const reference = WGS84.Polygon(false);
    ring.forEach(([lon, lat]) => reference.AddPoint(lat, lon));
    const expectedHa = Math.abs(reference.Compute(false, true).area) / 10000;
    const ratio = computeAreaHa(createPolygon([ring])) / expectedHa;
    assert.ok(Math.abs(ratio - 1) < 1e-4, `area ratio is ${ratio}`);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('distance and bearing agree with the geodesic at field scale', () => {
  const property = fc.property(
    positions,
    createRange(0, 359),
    createRange(1, 3000),
    (from, azimuth, distanceM) => {
      const to = movePosition(from, azimuth, distanceM);
      assert.ok(Math.abs(computeDistanceM(from, to) - distanceM) < 0.01);
      assert.ok(Math.abs(wrapDegrees(computeBearingDegrees(from, to) - azimuth)) < 0.05);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test('an intercontinental distance is within 0.6% of the geodesic', () => {
  const distanceM = computeDistanceM(frame.origin, movePosition(frame.origin, 300, 8e6));
  assert.ok(Math.abs(distanceM / 8e6 - 1) < 0.006);
});

test('a hole has no area, shifts the centroid and counts as outside', () => {
  const polygon = createPolygon([createSquare(0, 400), createSquare(50, 150)]);
  assert.equal(computeAreaHa(polygon).toFixed(2), '15.00');
  assert.deepEqual(frame.toLocal(computeCentroid(polygon)).map(Math.round), [207, 207]);
  const measureDistance = (point) =>
    Math.round(computeDistanceToPolygonM(polygon, frame.toPosition(point)));
  assert.deepEqual(
    [
      [300, 300],
      [100, 70],
      [430, 440],
    ].map(measureDistance),
    [0, 20, 50],
  );
});
