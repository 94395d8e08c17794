import assert from 'node:assert/strict';
import { createLocalFrame, createPolygon } from '@barazda/core';
import { cross, range } from 'd3-array';

const frame = createLocalFrame([20.2, 47.1]);
const ROWS_PER_PASS = 100;

/** A field of 200 m from south to north, between `westM` and `eastM`. */
export function createRectangle(westM, eastM) {
  const corners = [
    [westM, 0],
    [eastM, 0],
    [eastM, 200],
    [westM, 200],
  ];
  return createPolygon([corners.map(frame.toPosition)]);
}

/**
 * The rows of a machine that works `createRectangle` from the west at 2 m/s, with a row each second
 * and an unlogged minute for each turn. `getValues({ pass, index })` gives a row's other columns.
 */
export function createPassRows(
  getValues,
  { passCount = 20, spacingM = 10, sectionCount = 1, dayKey = '2026-07-14' } = {},
) {
  return cross(
    range(passCount),
    range(ROWS_PER_PASS),
    range(sectionCount),
    (pass, step, section) => {
      const [longitude, latitude] = frame.toPosition([
        spacingM * (pass + (section + 0.5) / sectionCount),
        pass % 2 === 0 ? 1 + 2 * step : 199 - 2 * step,
      ]);
      const index = pass * ROWS_PER_PASS + step;
      const timeMs = Date.parse(`${dayKey}T08:00Z`) + 1000 * (index + 60 * pass);
      return { timeMs, longitude, latitude, ...getValues({ pass, index }) };
    },
  );
}

export function assertClose(actualValues, expectedValues, relativeTolerance = 0.002) {
  const isClose = (expected, index) =>
    Math.abs(actualValues[index] - expected) <= relativeTolerance * Math.abs(expected);
  assert.ok(
    expectedValues.every(isClose),
    `actual [${actualValues}], expected [${expectedValues}]`,
  );
}
