import { quat } from 'gl-matrix';
import { RADIANS_PER_DEGREE } from '../geometry/index.js';
import { convertQuaternionToRotation, convertRotationToQuaternion } from './deviceRotation.js';

const RESTING_TIME_CONSTANT_MS = 300;
const MOVING_TIME_CONSTANT_MS = 25;
const FAST_AVERAGE_TIME_CONSTANT_MS = 50;
const SLOW_AVERAGE_TIME_CONSTANT_MS = 120;
const NOISE_WEIGHT = 0.03;
const INITIAL_NOISE_DEGREES = 3;
const MIN_NOISE_DEGREES = 0.3;
// Keeps a sudden turn from being counted as noise.
const MAX_NOISE_DEGREES = 5;
const SETTLED_DEGREES = 0.01;

function computeAngleDegrees(first, second) {
  return (2 * Math.acos(Math.min(1, Math.abs(quat.dot(first, second))))) / RADIANS_PER_DEGREE;
}

function moveTowards(current, target, elapsedMs, timeConstantMs) {
  quat.slerp(current, current, target, 1 - Math.exp(-elapsedMs / timeConstantMs));
  quat.normalize(current, current);
}

/**
 * An adaptive low-pass filter on quaternions. The gap between a fast and a slow average measures
 * real movement; the larger it is against the sensor's measured noise, the less is smoothed.
 */
export function createOrientationFilter() {
  let state = null;

  function advanceTo(timeMs) {
    const elapsedMs = timeMs - state.timeMs;
    if (elapsedMs <= 0) return;
    const { sample, fastAverage, slowAverage, output } = state;
    moveTowards(fastAverage, sample, elapsedMs, FAST_AVERAGE_TIME_CONSTANT_MS);
    moveTowards(slowAverage, sample, elapsedMs, SLOW_AVERAGE_TIME_CONSTANT_MS);
    const movementRatio =
      computeAngleDegrees(fastAverage, slowAverage) /
      Math.max(state.noiseDegrees, MIN_NOISE_DEGREES);
    const timeConstantMs =
      MOVING_TIME_CONSTANT_MS + RESTING_TIME_CONSTANT_MS / (1 + 2 * movementRatio ** 2);
    moveTowards(output, sample, elapsedMs, timeConstantMs);
    state.timeMs = timeMs;
  }

  // A steady turn is predicted from the last two samples. The residual is √6 times the noise.
  function updateNoise(nextSample) {
    const { sample, previousSample } = state;
    const prediction = quat.multiply([], sample, quat.conjugate([], previousSample));
    quat.multiply(prediction, prediction, sample);
    const noiseDegrees = computeAngleDegrees(prediction, nextSample) / Math.sqrt(6);
    state.noiseDegrees +=
      NOISE_WEIGHT * (Math.min(noiseDegrees, MAX_NOISE_DEGREES) - state.noiseDegrees);
  }

  return {
    /** Ignores a rotation with NaN, which Android can report with the phone exactly upright. */
    addSample(rotation, timeMs) {
      if (!rotation.every(Number.isFinite)) return;
      const sample = convertRotationToQuaternion(rotation);
      state ??= {
        timeMs,
        sample,
        previousSample: sample,
        fastAverage: [...sample],
        slowAverage: [...sample],
        output: [...sample],
        noiseDegrees: INITIAL_NOISE_DEGREES,
      };
      advanceTo(timeMs);
      updateNoise(sample);
      state.previousSample = state.sample;
      state.sample = sample;
    },

    /**
     * Returns `{ rotation, isSettled }`, or null before the first sample. The output converges
     * between samples too, since a browser reports nothing while the device is still.
     */
    getOutput(timeMs) {
      if (!state) return null;
      advanceTo(timeMs);
      return {
        rotation: convertQuaternionToRotation(state.output),
        isSettled: computeAngleDegrees(state.output, state.sample) < SETTLED_DEGREES,
      };
    },

    /** Jumps to the latest sample. */
    resetSmoothing() {
      if (!state) return;
      [state.fastAverage, state.slowAverage, state.output].forEach((average) =>
        quat.copy(average, state.sample),
      );
    },
  };
}
