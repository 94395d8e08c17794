import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeCentroid, createLocalFrame, createPolygon } from '../geometry/index.js';
import { assessOnSite, createOnSiteDetector } from './onSite.js';
import { computeWalkGuidance } from './walkGuidance.js';

const { toLocal, toPosition } = createLocalFrame([20.2, 47.1]);
const createArea = (points) => createPolygon([points.map(toPosition)]);
const boundary = createArea([
  [-400, -150],
  [0, -150],
  [0, 150],
  [-400, 150],
]);

/** A fix `eastM` beyond the field's east side. */
const createFix = (eastM, accuracyM = 5, timeMs = 0) => ({
  position: toPosition([eastM, 0]),
  accuracyM,
  timeMs,
});
const getReason = (fix, permission = 'granted') =>
  assessOnSite({ boundary, permission, fix }).reason;

function createDetector() {
  const detectOnSite = createOnSiteDetector();
  return (fix, overrides) =>
    detectOnSite({ boundary, permission: 'granted', isArActive: true, fix, ...overrides }).isOnSite;
}

test('on site means within 100 m of the boundary with an accuracy of at most 20 m', () => {
  assert.equal(getReason(createFix(-200, 20)), null);
  assert.equal(getReason(createFix(99.9)), null);
  assert.equal(getReason(createFix(100.1)), 'distance');
  assert.equal(getReason(createFix(-200, 20.1)), 'accuracy');
});

test('the reason names what the user can change', () => {
  assert.equal(getReason(createFix(5000, 60)), 'distance');
  assert.equal(getReason(createFix(130, 60)), 'accuracy');
  assert.equal(getReason(null), 'noFix');
  assert.equal(getReason(createFix(0, 2000), 'approximate'), 'permissionApproximate');
  assert.equal(getReason(null, 'denied'), 'permissionDenied');
  assert.equal(getReason(null, 'undetermined'), 'permissionUndetermined');
});

test('running AR survives one poor fix and a gap, but not ten seconds of poor fixes', () => {
  const isOnSite = createDetector();
  assert.equal(isOnSite(createFix(0)), true);
  assert.equal(isOnSite(createFix(900, 80, 1000)), true);
  assert.equal(isOnSite(null), true);
  assert.equal(isOnSite(createFix(0, 5, 2000)), true);
  for (let timeMs = 3000; timeMs < 13_000; timeMs += 1000)
    assert.equal(isOnSite(createFix(0, 45, timeMs)), true);
  assert.equal(isOnSite(createFix(0, 45, 13_000)), false);
});

test('there is no grace outside AR, before a good fix, or without permission', () => {
  assert.equal(createDetector()(createFix(0, 45)), false);
  for (const overrides of [{ isArActive: false }, { permission: 'denied' }]) {
    const isOnSite = createDetector();
    isOnSite(createFix(0));
    assert.equal(isOnSite(createFix(0, 45, 1000), overrides), false);
  }
});

test('guidance to a point gives distance and bearing, and arrival within the GPS accuracy', () => {
  const target = { position: toPosition([0, 0]) };
  const { distanceM, bearingDegrees } = computeWalkGuidance(createFix(120), target);
  assert.deepEqual([Math.round(distanceM), Math.round(bearingDegrees)], [120, 270]);
  const hasArrived = (eastM, accuracyM) =>
    computeWalkGuidance(createFix(eastM, accuracyM), target).hasArrived;
  assert.equal(hasArrived(5, 6), true);
  assert.equal(hasArrived(7, 6), false);
  assert.equal(hasArrived(15, 20), false);
  assert.equal(hasArrived(0, 65), false);
});

test('an area is reached at its edge, even when its centroid lies outside it', () => {
  const geometry = createArea([
    [20, -10],
    [30, -10],
    [30, 200],
    [-100, 200],
    [-100, 190],
    [20, 190],
  ]);
  const target = { geometry, position: computeCentroid(geometry) };
  const { distanceM, bearingDegrees, hasArrived } = computeWalkGuidance(createFix(0), target);
  assert.deepEqual(
    [Math.round(distanceM), Math.round(bearingDegrees), hasArrived],
    [20, 90, false],
  );
  assert.equal(computeWalkGuidance(createFix(25), target).hasArrived, true);
});

test('distance, bearing and destination all refer to the nearest edge, also of a hole', () => {
  const createRectangle = (west, south, east, north) =>
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ].map(toPosition);
  const strip = createPolygon([createRectangle(10, 10, 390, 20)]);
  const ring = createPolygon([createRectangle(0, 0, 400, 400), createRectangle(50, 50, 350, 350)]);
  for (const [geometry, start, expected] of [
    [strip, [15, -10], [20, 0, 15, 10]],
    [strip, [420, 60], [50, 217, 390, 20]],
    [ring, [80, 200], [30, 270, 50, 200]],
  ]) {
    const { distanceM, bearingDegrees, destination } = computeWalkGuidance(
      { position: toPosition(start), accuracyM: 5 },
      { geometry, position: computeCentroid(geometry) },
    );
    const actual = [distanceM, Math.round(bearingDegrees) % 360, ...toLocal(destination)];
    assert.deepEqual(actual.map(Math.round), expected);
  }
});
