import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';

import { createFakeWeatherProvider } from '../../../test/fakes/createFakeWeatherProvider.js';
import { fetchFieldWeather } from './fetchFieldWeather.js';

function fetchWeatherAt(time, previousCache, weatherProvider = createFakeWeatherProvider()) {
  return fetchFieldWeather({
    field: { timeZone: 'Europe/Budapest' },
    position: [20.2, 47.1],
    previousCache,
    weatherProvider,
    nowMs: Date.parse(time),
  });
}

describe('fetchFieldWeather', () => {
  it("rewrites today's summary until the day ends", async () => {
    const morning = await fetchWeatherAt('2026-05-10T06:30:00Z', null);
    const nextDay = await fetchWeatherAt('2026-05-10T22:30:00Z', morning.cache);
    const describeDay = ({ dayKey, hourCount, isComplete }) => [dayKey, hourCount, isComplete];

    assert.deepEqual(describeDay(morning.eventDays.at(-1)), ['2026-05-10', 9, false]);
    assert.deepEqual(nextDay.eventDays.map(describeDay), [
      ['2026-05-09', 24, true],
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

  it('rejects a response without values, which would replace a usable cache', async () => {
    const weatherProvider = {
      ...createFakeWeatherProvider(),
      fetchHourlyWeather: async () => [
        { time: '2026-05-10T06:00:00Z', tempC: null, precipMm: null },
      ],
    };
    await assert.rejects(
      fetchWeatherAt('2026-05-10T06:30:00Z', null, weatherProvider),
      /without any value/,
    );
  });
});
