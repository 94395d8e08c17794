import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { HOUR_MS } from '../time/index.js';
import {
  accumulateWeather,
  assessSprayHours,
  getDayCondition,
  getHourCondition,
  hasForecast,
  listFrostNights,
  listWeatherDays,
  listWeatherEvents,
  mergeSprayPeriods,
  summarizeWeatherDays,
} from './index.js';

const TIME_ZONE = 'Europe/Budapest';
const START_TIME = '2026-05-09T22:00:00Z'; // Midnight of 10 May in Budapest.
const START_MS = Date.parse(START_TIME);
const MILD_HOUR = { tempC: 15, precipMm: 0, windMs: 2, windGustMs: 4, humidityPct: 70 };

function createHours(startTime, hourCount, getOverrides = () => ({})) {
  return Array.from({ length: hourCount }, (_, index) => ({
    time: new Date(Date.parse(startTime) + index * HOUR_MS).toISOString(),
    ...MILD_HOUR,
    ...getOverrides(index),
  }));
}

describe('summarizeWeatherDays', () => {
  it('gives precipitation and gusts stamped at midnight to the day that ends then', () => {
    const overrides = {
      0: { precipMm: 9 },
      5: { tempC: 3 },
      24: { precipMm: 2, windGustMs: 20, tempC: 30 },
    };
    const hours = createHours(START_TIME, 49, (index) => overrides[index]);
    const [firstDay, secondDay] = summarizeWeatherDays(hours, TIME_ZONE);

    assert.deepEqual(firstDay, {
      dayKey: '2026-05-10',
      minTempC: 3,
      maxTempC: 15,
      meanTempC: 14.5,
      precipMm: 2,
      meanWindMs: 2,
      maxGustMs: 20,
      meanHumidityPct: 70,
      hourCount: 24,
      isComplete: true,
    });
    assert.deepEqual([secondDay.precipMm, secondDay.maxGustMs, secondDay.maxTempC], [0, 4, 30]);
  });

  it('reports a missing value as null, never as zero', () => {
    const hours = createHours(START_TIME, 25, (index) => ({
      precipMm: null,
      tempC: index < 12 ? null : 20,
    }));
    const [day] = summarizeWeatherDays(hours, TIME_ZONE);
    assert.deepEqual(
      [day.precipMm, day.minTempC, day.meanTempC, day.hourCount, day.isComplete],
      [null, 20, 20, 12, false],
    );
  });

  it('leaves out a day without values', () => {
    const hours = createHours(START_TIME, 24, () => ({ precipMm: null, tempC: null }));
    assert.deepEqual(summarizeWeatherDays(hours, TIME_ZONE), []);
  });

  it('counts 24 hours in a zone with a half-hour offset', () => {
    const hours = createHours('2026-07-15T00:00:00Z', 72, () => ({ precipMm: 1 }));
    const day = summarizeWeatherDays(hours, 'Australia/Adelaide')[1];
    assert.deepEqual([day.dayKey, day.precipMm, day.isComplete], ['2026-07-16', 24, true]);
  });
});

describe('listWeatherDays', () => {
  it('labels days relative to the fetch and ends after seven days of forecast', () => {
    const hours = createHours(START_TIME, 10 * 24);
    const days = summarizeWeatherDays(hours.slice(0, 31), TIME_ZONE);
    const listedDays = listWeatherDays(
      { days, hours, fetchedAt: START_MS + 30 * HOUR_MS },
      TIME_ZONE,
    );
    assert.deepEqual(
      listedDays.map((day) => day.period),
      ['past', 'partlyForecast', ...Array(6).fill('forecast')],
    );
    assert.equal(listedDays[1].hourCount, 24);
  });
});

describe('listWeatherEvents', () => {
  const hours = createHours(START_TIME, 10 * 24, (index) => ({
    tempC: index % 24 === 14 ? 16 : 6,
    precipMm: index % 24 === 18 ? 2 : 0,
  }));
  // Fetched at 00:30 on 11 May, so that day's stored summary has one hour.
  const cache = {
    hours,
    days: summarizeWeatherDays(hours.slice(0, 25), TIME_ZONE),
    fetchedAt: START_MS + 24.5 * HOUR_MS,
  };
  const listEvents = (todayKey) =>
    listWeatherEvents(cache, { id: 'north', timeZone: TIME_ZONE }, todayKey);

  it('gives whole days up to today, and labels those that rest on the forecast', () => {
    assert.deepEqual(
      listEvents('2026-05-12').map(({ id, weatherSummary: day }) => [
        id,
        day.minTempC,
        day.maxTempC,
        day.precipMm,
        day.period,
      ]),
      [
        ['weather_north_2026-05-10', 6, 16, 2, 'past'],
        ['weather_north_2026-05-11', 6, 16, 2, 'partlyForecast'],
        ['weather_north_2026-05-12', 6, 16, 2, 'forecast'],
      ],
    );
  });

  it('ends with the forecast when that has expired', () => {
    assert.equal(listEvents('2026-06-20').at(-1).id, 'weather_north_2026-05-17');
  });
});

describe('hasForecast', () => {
  it('is false from the last hour that has a value', () => {
    const hours = createHours(START_TIME, 20, (index) => (index > 9 ? { tempC: null } : {}));
    assert.equal(hasForecast(hours, START_MS + 8.5 * HOUR_MS), true);
    assert.equal(hasForecast(hours, START_MS + 9 * HOUR_MS), false);
  });
});

describe('weather conditions', () => {
  it('is unknown without a weather code', () => {
    assert.equal(getHourCondition({ weatherCode: null }), 'unknown');
    assert.equal(getDayCondition([], '2026-05-10', TIME_ZONE), 'unknown');
  });

  it('prefers precipitation, then the daylight sky', () => {
    const hours = createHours(START_TIME, 25, (index) => {
      const isDay = index > 8 && index < 16;
      return { isDay, weatherCode: isDay ? 0 : 3 };
    });
    assert.equal(getDayCondition(hours, '2026-05-10', TIME_ZONE), 'clear');
    hours[22].weatherCode = 95;
    assert.equal(getDayCondition(hours, '2026-05-10', TIME_ZONE), 'thunderstorm');
  });
});

describe('spray windows', () => {
  const findSprayWindows = (sprayHours) =>
    mergeSprayPeriods(sprayHours).filter(({ reasons }) => reasons.length === 0);
  const assessHours = (getOverrides) =>
    assessSprayHours(createHours(START_TIME, 60, getOverrides), START_MS + HOUR_MS / 2);

  it('accepts values that equal the limits', () => {
    const sprayHours = assessHours((index) => ({
      windMs: 4,
      windGustMs: 7,
      humidityPct: 45,
      tempC: index % 2 ? 8 : 25,
    }));
    assert.deepEqual(findSprayWindows(sprayHours), [
      { startMs: START_MS, endMs: START_MS + 48 * HOUR_MS, hourCount: 48, reasons: [] },
    ]);
  });

  for (const [overrides, expectedReasons] of [
    [{ windMs: 4.1 }, ['wind']],
    [{ windGustMs: 7.1 }, ['gusts']],
    [{ tempC: 7.9 }, ['cold']],
    [{ tempC: 25.1, humidityPct: 44 }, ['heat', 'dryAir']],
    [{ tempC: null }, ['noData']],
    [{ precipMm: null }, ['noData']],
    [{ windGustMs: undefined }, ['noData']],
  ]) {
    it(`gives ${expectedReasons} for ${Object.entries(overrides).join(' ')}`, () => {
      assert.deepEqual(assessHours(() => overrides)[0].reasons, expectedReasons);
    });
  }

  it('rules out the hour before a rain timestamp and the three hours before that', () => {
    const sprayHours = assessHours((index) => ({ precipMm: index === 10 ? 0.1 : 0 }));
    assert.deepEqual(
      sprayHours.slice(5, 11).map((hour) => hour.reasons),
      [[], ['rainAfter'], ['rainAfter'], ['rainAfter'], ['rain'], []],
    );
    assert.deepEqual(
      findSprayWindows(sprayHours).map((window) => window.hourCount),
      [6, 38],
    );
  });

  it('finds no window in an expired forecast', () => {
    const sprayHours = assessSprayHours(createHours(START_TIME, 60), START_MS + 100 * HOUR_MS);
    assert.deepEqual(findSprayWindows(sprayHours), []);
  });
});

describe('listFrostNights', () => {
  const listNights = (temperatures) =>
    listFrostNights(
      createHours(
        START_TIME,
        7 * 24,
        (index) => index in temperatures && { tempC: temperatures[index] },
      ),
      START_MS + 1.5 * HOUR_MS,
      TIME_ZONE,
    );

  it('ignores past hours and missing values', () => {
    assert.deepEqual(listNights([-5, 4, null, 3.1]), []);
  });

  it('reports a night across midnight once, with its most severe level, onset and minimum', () => {
    assert.deepEqual(listNights({ 22: 2, 23: 0, 29: -2, 30: 1 }), [
      {
        level: 'airFrost',
        dayKey: '2026-05-10',
        firstTimeMs: START_MS + 23 * HOUR_MS,
        lastTimeMs: START_MS + 30 * HOUR_MS,
        minTempC: -2,
        minTimeMs: START_MS + 29 * HOUR_MS,
        isOpenEnded: false,
      },
    ]);
  });

  it('marks a minimum at the end of the forecast as open-ended', () => {
    assert.equal(listNights({ 166: 2, 167: 1 })[0].isOpenEnded, true);
  });

  it("lists tonight's ground frost before colder nights", () => {
    assert.deepEqual(
      listNights({ 5: 3, 53: -0.5, 149: -6 }).map(({ level, minTempC }) => [level, minTempC]),
      [
        ['groundFrost', 3],
        ['airFrost', -0.5],
        ['airFrost', -6],
      ],
    );
  });
});

describe('accumulateWeather', () => {
  const days = [
    { dayKey: '2026-04-28', minTempC: 10, maxTempC: 30, precipMm: 50, isComplete: true },
    { dayKey: '2026-04-29', minTempC: 8, maxTempC: 22, precipMm: 4, isComplete: true },
    { dayKey: '2026-05-02', minTempC: 2, maxTempC: 12, precipMm: 0, isComplete: true },
    { dayKey: '2026-05-03', minTempC: 20, maxTempC: 30, precipMm: 1, isComplete: false },
    { dayKey: '2026-05-04', minTempC: 20, maxTempC: 30, precipMm: 2, isComplete: false },
  ];

  it('sums from the start day and lists absent and incomplete days', () => {
    assert.deepEqual(
      accumulateWeather(days, { startDayKey: '2026-04-29', todayKey: '2026-05-04', baseTempC: 10 }),
      {
        precipMm: 7,
        degreeDaysC: 5,
        missingDayCount: 3,
        missingRanges: [
          { firstDayKey: '2026-04-30', lastDayKey: '2026-05-01' },
          { firstDayKey: '2026-05-03', lastDayKey: '2026-05-03' },
        ],
      },
    );
  });

  it('has no totals when every day is missing', () => {
    const totals = accumulateWeather(days, {
      startDayKey: '2026-06-01',
      todayKey: '2026-06-03',
      baseTempC: 0,
    });
    assert.deepEqual(
      [totals.precipMm, totals.degreeDaysC, totals.missingDayCount],
      [null, null, 2],
    );
  });
});
