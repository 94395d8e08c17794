import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RADIANS_PER_DEGREE, wrapDegrees } from '../geometry/index.js';
import {
  computeDeclinationDegrees,
  computeDeviceRotation,
  computeHeadingDegrees,
} from './deviceRotation.js';

const sin = (degrees) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE);

/** Builds the matrix from the camera's axes, without Euler angles. */
function createRotation(heading, pitch, roll = 0) {
  const forward = [sin(heading) * cos(pitch), cos(heading) * cos(pitch), sin(pitch)];
  const right = [cos(heading), -sin(heading), 0];
  const up = [-sin(heading) * sin(pitch), -cos(heading) * sin(pitch), cos(pitch)];
  return [0, 1, 2].flatMap((axis) => [
    right[axis] * cos(roll) + up[axis] * sin(roll),
    up[axis] * cos(roll) - right[axis] * sin(roll),
    -forward[axis],
  ]);
}

const decomposeRotation = (matrix) => ({
  alpha: -Math.atan2(matrix[1], matrix[4]),
  beta: Math.asin(matrix[7]),
  gamma: Math.atan2(-matrix[6], matrix[8]),
});

// What each platform reports for a device-to-East/North/Up matrix. iOS's frame is North/West/Up.
const PLATFORM_MODELS = {
  android: decomposeRotation,
  ios: (matrix) =>
    decomposeRotation([
      ...matrix.slice(3, 6),
      ...matrix.slice(0, 3).map((value) => -value),
      ...matrix.slice(6),
    ]),
  web: (matrix) =>
    Object.fromEntries(
      Object.entries(decomposeRotation(matrix)).map(([name, radians]) => [
        name,
        radians / RADIANS_PER_DEGREE,
      ]),
    ),
};

function assertRotation(actual, expected) {
  assert.equal(actual.length, 9);
  actual.forEach((value, index) =>
    assert.ok(Math.abs(value - expected[index]) < 1e-9, `${actual} differs from ${expected}`),
  );
}

test('an upright phone facing north is reported a quarter turn apart on iOS', () => {
  const expected = [1, 0, 0, 0, 0, -1, 0, 1, 0];
  const quarterTurn = Math.PI / 2;
  assertRotation(
    computeDeviceRotation({ platform: 'web', alpha: 0, beta: 90, gamma: 0 }),
    expected,
  );
  assertRotation(
    computeDeviceRotation({ platform: 'android', alpha: 0, beta: quarterTurn, gamma: 0 }),
    expected,
  );
  assertRotation(
    computeDeviceRotation({ platform: 'ios', alpha: -quarterTurn, beta: quarterTurn, gamma: 0 }),
    expected,
  );
});

for (const [platform, reportAngles] of Object.entries(PLATFORM_MODELS)) {
  test(`recovers any true pose from ${platform}'s magnetic angles`, () => {
    const angle = (limit) => fc.integer({ min: -limit, max: limit });
    fc.assert(
      fc.property(
        angle(180),
        angle(89),
        angle(179),
        angle(25),
        (heading, pitch, roll, declinationDegrees) => {
          // The half degree avoids the exactly upright pose, where the models' atan2 is undefined.
          const angles = reportAngles(
            createRotation(heading - declinationDegrees, pitch + 0.5, roll),
          );
          assertRotation(
            computeDeviceRotation({ platform, ...angles, declinationDegrees }),
            createRotation(heading, pitch + 0.5, roll),
          );
        },
      ),
      { seed: 1 },
    );
  });
}

test('a browser that has rotated to landscape keeps the picture level', () => {
  const angles = PLATFORM_MODELS.web(createRotation(250, -30, 90));
  assertRotation(
    computeDeviceRotation({ platform: 'web', ...angles, screenAngleDegrees: 90 }),
    createRotation(250, -30),
  );
});

test('the heading holds from a flat phone to one pointed above the horizon', () => {
  for (const [pitch, roll] of [
    [-90, 0],
    [-60, 0],
    [-5, 5],
    [0, 30],
    [40, 0],
  ]) {
    assert.ok(
      Math.abs(wrapDegrees(computeHeadingDegrees(createRotation(137, pitch, roll)) - 137)) < 0.01,
    );
  }
});

test('magnetic north is about 6° east of true north in Hungary', () => {
  assert.ok(Math.abs(computeDeclinationDegrees([20.2, 47.1], Date.UTC(2027, 0, 1)) - 5.96) < 0.05);
});

test('an unknown platform is refused', () => {
  assert.throws(
    () => computeDeviceRotation({ platform: 'windows', alpha: 0, beta: 0, gamma: 0 }),
    /got windows/,
  );
});
