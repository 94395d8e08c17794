import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  HOUR_MS,
  addDaysToKey,
  convertWallTimeToUtc,
  getDayKey,
  getDayRange,
  isValidTimeZone,
} from './index.js';

test('days last 23, 24 or 25 hours and contain exactly their own instants', () => {
  for (const [timeZone, dayKey, expectedHourCount] of [
    ['Europe/Budapest', '2026-03-29', 23],
    ['Europe/Budapest', '2026-07-01', 24],
    ['Europe/Budapest', '2026-10-25', 25],
    ['Australia/Adelaide', '2026-10-04', 23],
    ['America/Santiago', '2026-09-06', 23],
  ]) {
    const { startMs, endMs } = getDayRange(dayKey, timeZone);
    assert.equal((endMs - startMs) / HOUR_MS, expectedHourCount);
    assert.deepEqual(
      [startMs - 1, startMs, endMs - 1, endMs].map((timeMs) => getDayKey(timeMs, timeZone)),
      [addDaysToKey(dayKey, -1), dayKey, dayKey, addDaysToKey(dayKey, 1)],
    );
  }
});

test('wall times convert to UTC around transitions and with fixed offsets', () => {
  for (const [wallTime, timeZone, expected] of [
    ['2026-03-29T01:59', 'Europe/Budapest', '2026-03-29T00:59'],
    ['2026-03-29T02:30', 'Europe/Budapest', '2026-03-29T01:30'],
    ['2026-03-29T03:00', 'Europe/Budapest', '2026-03-29T01:00'],
    ['2026-10-25T02:30', 'Europe/Budapest', '2026-10-25T00:30'],
    ['2026-10-25T03:00', 'Europe/Budapest', '2026-10-25T02:00'],
    ['2026-05-01T12:00', '-03:30', '2026-05-01T15:30'],
  ]) {
    assert.equal(
      convertWallTimeToUtc(Date.parse(`${wallTime}Z`), timeZone),
      Date.parse(`${expected}Z`),
    );
  }
});

test('only zone names and fixed offsets are valid', () => {
  assert.ok(['UTC', 'Europe/Budapest', '+02:00'].every(isValidTimeZone));
  assert.ok(!['', 'Budapest', '+25:00', undefined].some(isValidTimeZone));
});
