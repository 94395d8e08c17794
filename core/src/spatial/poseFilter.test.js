import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mean } from 'd3-array';
import { randomLcg } from 'd3-random';
import { FIELD_FRAME } from '../../../test/support/projection.js';
import { computeDistanceM, RADIANS_PER_DEGREE } from '../geometry/index.js';
import {
  computeDeclinationDegrees,
  computeDeviceRotation,
  computeHeadingDegrees,
} from './deviceRotation.js';
import { createPoseFilter } from './poseFilter.js';

const FIX = { position: FIELD_FRAME.origin, accuracyM: 5, timeMs: Date.UTC(2027, 0, 1) };
const declinationDegrees = computeDeclinationDegrees(FIX.position, FIX.timeMs);

const createSample = (alpha, getNoise = () => 0) => ({
  platform: 'web',
  alpha: alpha + getNoise(),
  beta: 75 + getNoise(),
  gamma: getNoise(),
});
const createFix = (northM, accuracyM = 5) => ({
  ...FIX,
  position: FIELD_FRAME.toPosition([0, northM]),
  accuracyM,
});

function computeErrorDegrees(rotation, alpha) {
  const expected = computeDeviceRotation({ ...createSample(alpha), declinationDegrees });
  const trace = rotation.reduce((total, value, index) => total + value * expected[index], 0);
  return Math.acos(Math.min(1, (trace - 1) / 2)) / RADIANS_PER_DEGREE;
}

function createStartedFilter() {
  const filter = createPoseFilter();
  filter.addFix(FIX, 0);
  filter.addOrientationSample(createSample(0), 0);
  return filter;
}

/** Returns the input's and the output's error against `getAlpha(timeMs)` at every sample. */
function simulateSensor({ getAlpha, rateHz, noiseDegrees, durationMs }) {
  const random = randomLcg(5);
  const filter = createStartedFilter();
  return Array.from({ length: (durationMs * rateHz) / 1000 }, (_, index) => {
    const timeMs = (index * 1000) / rateHz;
    const alpha = getAlpha(timeMs);
    const sample = createSample(alpha, () => (2 * random() - 1) * noiseDegrees);
    // Browsers wrap alpha into [0, 360), so noise about north jumps between the ends.
    filter.addOrientationSample({ ...sample, alpha: (sample.alpha + 360) % 360 }, timeMs);
    return {
      timeMs,
      input: computeErrorDegrees(computeDeviceRotation({ ...sample, declinationDegrees }), alpha),
      output: computeErrorDegrees(filter.getPose(timeMs).rotation, alpha),
    };
  });
}

for (const rateHz of [30, 60]) {
  test(`at ${rateHz} Hz, ±3° of noise leaves at most a third of the jitter`, (context) => {
    const errors = simulateSensor({
      getAlpha: () => 0,
      rateHz,
      noiseDegrees: 3,
      durationMs: 20_000,
    });
    const computeRms = (key) => Math.sqrt(mean(errors, (error) => error[key] ** 2));
    const ratio = computeRms('output') / computeRms('input');
    context.diagnostic(`jitter ratio: ${ratio.toFixed(2)}`);
    assert.ok(ratio <= 1 / 3);
  });

  for (const [noiseDegrees, toleranceDegrees] of [
    [0, 0.5],
    [3, 2],
  ]) {
    for (const turnMs of [1, 500]) {
      test(`at ${rateHz} Hz with ±${noiseDegrees}° of noise, a 90° turn of ${turnMs} ms settles within 300 ms`, (context) => {
        const getAlpha = (timeMs) => 90 * Math.min(1, Math.max(0, (timeMs - 1990) / turnMs));
        const errors = simulateSensor({ getAlpha, rateHz, noiseDegrees, durationMs: 3500 });
        const settledIndex = errors.findLastIndex(({ output }) => output > toleranceDegrees) + 1;
        const settlingMs = errors[settledIndex].timeMs - 1990 - turnMs;
        context.diagnostic(`within ${toleranceDegrees}° after ${Math.round(settlingMs)} ms`);
        assert.ok(settlingMs <= 300);
      });
    }
  }
}

test('the pose reaches a single new sample, and ignores one with NaN', () => {
  const filter = createStartedFilter();
  filter.addOrientationSample(createSample(90), 5000);
  filter.addOrientationSample(createSample(NaN), 5001);
  assert.equal(filter.getPose(5016).isSettled, false);
  for (let timeMs = 5016; timeMs < 6000; timeMs += 16) filter.getPose(timeMs);
  assert.ok(computeErrorDegrees(filter.getPose(6000).rotation, 90) < 0.02);
});

test('the heading is true, takes a manual correction, and loses it on recenter', () => {
  const filter = createStartedFilter();
  const readHeading = () => Math.round(computeHeadingDegrees(filter.getPose(0).rotation));
  assert.equal(readHeading(), 6);
  filter.correctHeading(10);
  assert.equal(readHeading(), 16);
  filter.addOrientationSample(createSample(-2), 0);
  filter.recenter();
  assert.equal(readHeading(), 8);
});

test('the position glides to a new fix, ignores a poor one, and jumps on recenter', () => {
  const filter = createStartedFilter();
  const readDistanceM = (timeMs) => computeDistanceM(FIX.position, filter.getPose(timeMs).position);
  filter.addFix(createFix(4), 1000);
  assert.ok(readDistanceM(1100) > 0.3 && readDistanceM(1100) < 1.5);
  filter.addFix(createFix(90, 65), 2000);
  assert.ok(Math.abs(readDistanceM(5000) - 4) < 0.01);
  filter.addFix(createFix(10), 5000);
  filter.recenter();
  assert.ok(Math.abs(readDistanceM(5000) - 10) < 0.01);
});
