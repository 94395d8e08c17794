import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';

import { createFakeWeatherProvider } from '../../../test/fakes/createFakeWeatherProvider.js';
import { fetchAreaWeather } from './fetchAreaWeather.js';
import { mergeFieldWeather } from './mergeWeather.js';

async function fetchWeatherAt(time, previous, weatherProvider = createFakeWeatherProvider()) {
  const { fetchId, ...weather } = await fetchAreaWeather({
    position: [20.2, 47.1],
    timeZone: 'Europe/Budapest',
    previous,
    weatherProvider,
    nowMs: Date.parse(time),
  });
  return mergeFieldWeather(previous, weather);
}

const EMPTY_VALUES = {
  tempC: null,
  precipMm: null,
  windMs: null,
  windGustMs: null,
  humidityPct: null,
  weatherCode: null,
};

/** A provider whose hours pass through `transformHours`. */
function createFaultyProvider(transformHours) {
  const provider = createFakeWeatherProvider();
  return {
    ...provider,
    fetchHourlyWeather: async (request) =>
      transformHours(await provider.fetchHourlyWeather(request)),
  };
}

const overrideHours =
  (values, matchesTime = () => true) =>
  (hours) =>
    hours.map((hour) => (matchesTime(hour.time) ? { ...hour, ...values } : hour));

describe('fetchAreaWeather', () => {
  it("rewrites today's summary until the day ends", async () => {
    const morning = await fetchWeatherAt('2026-05-10T06:30:00Z', null);
    const nextDay = await fetchWeatherAt('2026-05-10T22:30:00Z', morning.cache);
    const describeDay = ({ dayKey, hourCount, isComplete }) => [dayKey, hourCount, isComplete];

    assert.deepEqual(describeDay(morning.eventDays.at(-1)), ['2026-05-10', 9, false]);
    assert.deepEqual(nextDay.eventDays.map(describeDay), [
      ['2026-05-10', 24, true],
      ['2026-05-11', 1, false],
    ]);
  });

  it("stays within the provider's history after a long gap and keeps older days", async () => {
    const spring = await fetchWeatherAt('2026-03-01T12:00:00Z', null);
    const weatherProvider = createFakeWeatherProvider();
    const { mock: requests } = mock.method(weatherProvider, 'fetchHourlyWeather');
    const autumn = await fetchWeatherAt('2026-10-01T12:00:00Z', spring.cache, weatherProvider);

    // 1 July is 92 days before 1 October.
    assert.equal(requests.calls[0].arguments[0].startTime, '2026-07-01T22:00:00.000Z');
    assert.equal(autumn.eventDays.length, 92);
    assert.deepEqual(autumn.cache.days, [...spring.cache.days, ...autumn.eventDays]);
  });

  it('writes an Event for every day of a new field, and later only for changed days', async () => {
    const first = await fetchWeatherAt('2026-05-10T06:30:00Z', null);
    const second = await fetchWeatherAt('2026-05-10T08:30:00Z', first.cache);
    assert.equal(first.eventDays.length, 92);
    assert.deepEqual(
      second.eventDays.map((day) => day.dayKey),
      ['2026-05-10'],
    );
  });

  it('completes the partial day and the Events of a cache without hasEventPerDay', async () => {
    const { cache } = await fetchWeatherAt('2026-12-13T23:30:00Z', null);
    delete cache.hasEventPerDay;
    const { eventDays } = await fetchWeatherAt('2027-01-08T10:00:00Z', cache);

    assert.equal(cache.days.at(-1).hourCount, 1);
    assert.equal(eventDays.length, 92 + 25);
    assert.deepEqual(
      eventDays.filter((day) => !day.isComplete).map((day) => day.dayKey),
      ['2027-01-08'],
    );
  });

  it('records no old forecast for a day that a response lacks, and requests the day again', async () => {
    const { cache } = await fetchWeatherAt('2026-05-10T06:30:00Z', null);
    const provider = createFaultyProvider(
      overrideHours(EMPTY_VALUES, (time) => time < '2026-05-20'),
    );
    const faulty = await fetchWeatherAt('2026-05-30T06:30:00Z', cache, provider);
    const repaired = await fetchWeatherAt('2026-05-31T06:30:00Z', faulty.cache);
    const findDay = (days, dayKey) => days.find((day) => day.dayKey === dayKey);

    assert.deepEqual(findDay(faulty.cache.days, '2026-05-10'), cache.days.at(-1));
    assert.equal(findDay(faulty.cache.days, '2026-05-12'), undefined);
    assert.equal(findDay(repaired.eventDays, '2026-05-10').isComplete, true);
    assert.equal(findDay(repaired.eventDays, '2026-05-12').isComplete, true);
  });
});

describe('fetchAreaWeather with a faulty response', () => {
  const STORED_TIME = '2026-05-10T06:10:00Z';
  const NOW_TIME = '2026-05-10T07:20:00Z';
  const truncateHours = (endTime) => (hours) => hours.filter(({ time }) => time < endTime);

  for (const [name, transformHours] of Object.entries({
    'no hours': () => [],
    'only nulls': overrideHours(EMPTY_VALUES),
    'a null forecast': overrideHours(EMPTY_VALUES, (time) => time > NOW_TIME),
    'null wind': overrideHours({ windMs: null }),
    'null precipitation': overrideHours({ precipMm: null }),
    'only past hours': truncateHours(NOW_TIME),
    'half a day of forecast': truncateHours('2026-05-10T20'),
  })) {
    it(`rejects ${name}`, async () => {
      const { cache } = await fetchWeatherAt(STORED_TIME, null);
      await assert.rejects(
        fetchWeatherAt(NOW_TIME, cache, createFaultyProvider(transformHours)),
        /forecast values/,
      );
    });
  }

  for (const [name, transformHours] of Object.entries({
    'a null hour': overrideHours(EMPTY_VALUES, (time) => time.startsWith('2026-05-11T03')),
    'null past hours': overrideHours(EMPTY_VALUES, (time) => time < NOW_TIME),
    'null later days': overrideHours(EMPTY_VALUES, (time) => time > '2026-05-13'),
    'missing later days': truncateHours('2026-05-13'),
  })) {
    it(`fills ${name} from the cache`, async () => {
      const { cache } = await fetchWeatherAt(STORED_TIME, null);
      assert.deepEqual(
        await fetchWeatherAt(NOW_TIME, cache, createFaultyProvider(transformHours)),
        await fetchWeatherAt(NOW_TIME, cache),
      );
    });
  }

  it('takes new values from a provider that never reports gusts', async () => {
    const createProvider = (tempC) =>
      createFaultyProvider(overrideHours({ tempC, windGustMs: null }));
    const first = await fetchWeatherAt(STORED_TIME, null, createProvider(5));
    const { cache } = await fetchWeatherAt(NOW_TIME, first.cache, createProvider(0));
    assert.deepEqual([cache.hours.at(-1).tempC, cache.days.at(-2).maxTempC], [0, 0]);
  });

  it('keeps the summaries of days older than the stored hours', async () => {
    const { cache } = await fetchWeatherAt(STORED_TIME, null);
    // The absent first day makes the next request cover the whole history.
    const days = cache.days.slice(2);
    const provider = createFaultyProvider((hours) =>
      overrideHours(
        { windMs: null },
        (time) => time < '2026-04-01T22',
      )(hours).filter(({ time }) => !time.startsWith('2026-03-05T1')),
    );
    const next = await fetchWeatherAt('2026-05-11T07:20:00Z', { ...cache, days }, provider);
    assert.deepEqual(next.cache.days.slice(1, 60), days.slice(0, 59));
  });
});
