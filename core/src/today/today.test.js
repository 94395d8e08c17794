import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { range } from 'd3-array';
import fc from 'fast-check';

import {
  DAY_MS,
  HOUR_MS,
  buildFieldDigest,
  canHaveEventsIn,
  computeCentroid,
  createPolygon,
  getWeatherAreaKey,
  isLastEventOutdated,
  isWeatherForPosition,
  listColleagueEvents,
  listFarmFrostNights,
  listFarmSprayWindows,
  listFieldRain,
  listPlannedJobs,
  listRunningIntervals,
  summarizeAreaWeather,
} from '../index.js';

const timeZone = 'Europe/Budapest';
const START_MS = Date.parse('2026-05-10T08:00:00Z');
const NOW_MS = START_MS + HOUR_MS / 2;
const getHourMs = (offset) => START_MS + offset * HOUR_MS;

/** An area of one field whose hours suit spraying, except for `getOverrides(hourOffset)`. */
function createArea(name, getOverrides = () => ({})) {
  const hours = range(-200, 150).map((offset) => ({
    time: new Date(getHourMs(offset)).toISOString(),
    ...{ tempC: 15, precipMm: 0, windMs: 1, windGustMs: 2, humidityPct: 70 },
    ...getOverrides(offset),
  }));
  const weather = summarizeAreaWeather({ hours, fetchedAt: NOW_MS }, timeZone);
  return { fields: [{ name, timeZone }], weather };
}

const joinNames = ({ fields }) => fields.map((field) => field.name).join();

describe('farm weather', () => {
  it('puts fields into one area only within 5 km of each other', () => {
    const createField = ([lon, lat]) => ({
      boundary: createPolygon([
        [
          [lon, lat],
          [lon + 0.001, lat],
          [lon, lat + 0.001],
        ],
      ]),
    });
    const degrees = (limit) =>
      fc.integer({ min: -1e6, max: 1e6 }).map((step) => (limit * step) / 1e6);
    fc.assert(
      fc.property(
        degrees(179),
        degrees(75),
        degrees(0.06),
        degrees(0.04),
        (lon, lat, east, north) => {
          const fields = [createField([lon, lat]), createField([lon + east, lat + north])];
          fc.pre(getWeatherAreaKey(fields[0]) === getWeatherAreaKey(fields[1]));
          const [position, otherPosition] = fields.map((field) => computeCentroid(field.boundary));
          assert.ok(isWeatherForPosition({ position }, otherPosition));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it('gives distant fields their own spray window, and joins equal ones', () => {
    const areas = [
      createArea('windy', () => ({ windMs: 9 })),
      createArea('late', (offset) => ({ windMs: offset < 10 || offset > 14 ? 9 : 1 })),
      createArea('calm'),
      createArea('also calm'),
      { fields: [{ name: 'unfetched', timeZone }] },
    ];
    const describeRows = (nowMs) =>
      listFarmSprayWindows(areas, nowMs).map((row) => [
        joinNames(row),
        row.status,
        row.startMs ?? row.hourCount,
        row.endMs,
      ]);

    assert.deepEqual(describeRows(NOW_MS), [
      ['calm,also calm', 'suitable', NOW_MS, getHourMs(48)],
      ['late', 'suitable', getHourMs(10), getHourMs(14)],
      ['windy', 'unsuitable', 48, undefined],
      ['unfetched', 'unknown', undefined, undefined],
    ]);
    assert.deepEqual(describeRows(getHourMs(40))[1], ['windy,late', 'unsuitable', 8, undefined]);
    assert.deepEqual(
      describeRows(getHourMs(48)).map(([, status]) => status),
      ['unknown'],
    );
  });

  it('warns of frost only for the fields that have it, until the night ends', () => {
    const createColdArea = (name, tempC) =>
      createArea(name, (offset) => offset === 19 && { tempC });
    const areas = [
      createArea('warm'),
      createColdArea('hill', 2),
      createColdArea('plain', -1),
      createColdArea('valley', -3),
    ];
    assert.deepEqual(
      listFarmFrostNights(areas, NOW_MS).map((row) => [joinNames(row), row.level, row.minTempC]),
      [
        ['valley,plain', 'airFrost', -3],
        ['hill', 'groundFrost', 2],
      ],
    );
    assert.deepEqual(listFarmFrostNights(areas, getHourMs(21)), []);
  });

  it('sums the rain of the elapsed 24 and 168 hours, and marks gaps', () => {
    const areas = [
      createArea('gap', (offset) => ({ precipMm: offset === -30 ? null : 0.1 })),
      createArea('wet', () => ({ precipMm: 0.5 })),
    ];
    assert.deepEqual(
      listFieldRain({ fields: areas.flatMap((area) => area.fields), areas }, 'week').map(
        ({ rain }) => rain,
      ),
      [
        { day: { precipMm: 12, isComplete: true }, week: { precipMm: 84, isComplete: true } },
        { day: { precipMm: 2.4, isComplete: true }, week: { precipMm: 16.7, isComplete: false } },
      ],
    );
  });
});

describe('farm records', () => {
  const createRecord = (jobId, fieldId, dayOffset, values) => ({
    id: `${jobId}-${fieldId}-${dayOffset}`,
    jobId,
    fieldId,
    occurredAt: NOW_MS + dayOffset * DAY_MS,
    ...values,
  });
  const describeJobs = (rows) => rows.map((row) => `${row.jobId}: ${row.fieldIds}`);

  it("lists a planned job once, and the user's first", () => {
    const plans = [
      createRecord('later', 'a', 3),
      createRecord('mine', 'a', 5, { assigneeId: 'me' }),
      createRecord('overdue', 'a', -1),
      createRecord('mine', 'b', 5, { assigneeId: 'me' }),
    ];
    assert.deepEqual(describeJobs(listPlannedJobs(plans, 'me')), [
      'mine: a,b',
      'overdue: a',
      'later: a',
    ]);
  });

  it('shows each field under the interval that ends last', () => {
    const createSpraying = (jobId, fieldId, dayOffset, preHarvestDays) =>
      createRecord(jobId, fieldId, dayOffset, { treatment: { preHarvestDays } });
    const events = [
      createSpraying('short', 'a', -1, 3),
      createSpraying('short', 'b', -1, 3),
      createSpraying('long', 'b', -10, 35),
      createSpraying('ended', 'c', -7, 7),
    ];
    const fieldsById = new Map(['a', 'b', 'c'].map((id) => [id, { timeZone }]));
    const rows = listRunningIntervals(events, fieldsById, NOW_MS);
    assert.deepEqual(describeJobs(rows), ['short: a', 'long: b']);
    assert.deepEqual(
      rows.map((row) => row.harvestDayKey),
      ['2026-05-12', '2026-06-04'],
    );
  });

  it("keeps a colleague's entry behind the user's newer ones", () => {
    const latestEvents = range(10).map((index) =>
      createRecord(undefined, 'a', -index, { createdBy: index < 9 ? 'me' : 'colleague' }),
    );
    const { events } = buildFieldDigest({
      latestEvents,
      treatments: [],
      plans: [],
      jobEntries: [],
    });
    assert.equal(events.length, 4);
    assert.deepEqual(
      listColleagueEvents(events, 'me', NOW_MS).map((row) => row.id),
      [latestEvents[9].id],
    );
  });

  it('finds the fields whose last event needs recomputing', () => {
    const fields = [
      { lastEventAt: null, nextEventAt: null },
      { lastEventAt: NOW_MS + 1000, nextEventAt: NOW_MS + DAY_MS },
      { lastEventAt: NOW_MS + DAY_MS },
      { lastEventAt: null, nextEventAt: NOW_MS },
    ];
    assert.deepEqual(
      fields.map((field) => isLastEventOutdated(field, NOW_MS)),
      [false, false, true, true],
    );
  });
});

describe('canHaveEventsIn', () => {
  it('rules out a field whose events all precede the month', () => {
    // May begins at 22:00 UTC in Budapest.
    const startMs = Date.UTC(2026, 3, 30, 22);
    const eventTimes = [
      { lastEventAt: null },
      { lastEventAt: startMs - 1 },
      { lastEventAt: startMs },
      { lastEventAt: Date.UTC(2026, 8) },
      { lastEventAt: null, nextEventAt: startMs - 1 },
    ];
    assert.deepEqual(
      eventTimes.map((times) =>
        canHaveEventsIn({ ...times, timeZone: 'Europe/Budapest' }, '2026-05'),
      ),
      [false, false, true, true, true],
    );
  });
});
