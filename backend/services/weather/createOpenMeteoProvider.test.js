import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, it } from 'node:test';

import { summarizeWeatherDays } from '@barazda/core';

import { createOpenMeteoProvider } from './createOpenMeteoProvider.js';
import { createWeatherProviderFromEnvironment } from './createWeatherProviderFromEnvironment.js';

const REQUEST = {
  latitude: 47.123456,
  longitude: 20.2,
  startTime: '2026-05-09T22:00:00.000Z',
  endTime: '2026-05-16T22:00:00.000Z',
};
const NOON_SECONDS = Date.parse('2026-05-10T12:00:00Z') / 1000;

async function startServer(context, handleRequest) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    requestUrls.push(new URL(request.url, 'http://localhost'));
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  return { apiUrl: `http://127.0.0.1:${server.address().port}`, requestUrls };
}

const respondWith =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));

async function fetchHours(context, handleRequest, options) {
  const { apiUrl } = await startServer(context, handleRequest);
  return createOpenMeteoProvider({ apiUrl, ...options }).fetchHourlyWeather(REQUEST);
}

describe('createWeatherProviderFromEnvironment', () => {
  it('has no default address', () => {
    assert.equal(createWeatherProviderFromEnvironment({}), null);
    assert.equal(createWeatherProviderFromEnvironment({ WEATHER_API_URL: ' ' }), null);
  });

  for (const path of ['', '/v1/', '/v1/forecast']) {
    it(`requests epoch times and m/s from the forecast endpoint for the path "${path}"`, async (context) => {
      const { apiUrl, requestUrls } = await startServer(
        context,
        respondWith({ hourly: { time: [] } }),
      );
      const environment = { WEATHER_API_URL: apiUrl + path, WEATHER_API_KEY: 'test-key' };
      await createWeatherProviderFromEnvironment(environment).fetchHourlyWeather(REQUEST);

      assert.equal(requestUrls[0].pathname, '/v1/forecast');
      assert.deepEqual(Object.fromEntries(requestUrls[0].searchParams), {
        latitude: '47.1235',
        longitude: '20.2000',
        hourly:
          'temperature_2m,precipitation,wind_speed_10m,wind_gusts_10m,relative_humidity_2m,weather_code,is_day',
        wind_speed_unit: 'ms',
        timeformat: 'unixtime',
        start_date: '2026-05-09',
        end_date: '2026-05-16',
        apikey: 'test-key',
      });
    });
  }

  it('names the setting when the address is not a URL', async () => {
    const provider = createWeatherProviderFromEnvironment({ WEATHER_API_URL: 'not a URL' });
    await assert.rejects(provider.fetchHourlyWeather(REQUEST), /WEATHER_API_URL must be/);
  });
});

describe('createOpenMeteoProvider', () => {
  it('converts the reported units and keeps missing values as null', async (context) => {
    const hours = await fetchHours(
      context,
      respondWith({
        utc_offset_seconds: 7200,
        hourly_units: { temperature_2m: '°F', precipitation: 'inch', wind_speed_10m: 'km/h' },
        hourly: {
          time: [NOON_SECONDS, NOON_SECONDS + 3600],
          temperature_2m: [68, null],
          precipitation: [0.5, null],
          wind_speed_10m: [18, null],
          relative_humidity_2m: [62, null],
          weather_code: [61, null],
          is_day: [1, null],
        },
      }),
    );
    assert.deepEqual(hours, [
      {
        time: '2026-05-10T12:00:00.000Z',
        tempC: 20,
        precipMm: 12.7,
        windMs: 5,
        windGustMs: null,
        humidityPct: 62,
        weatherCode: 61,
        isDay: true,
      },
      {
        time: '2026-05-10T13:00:00.000Z',
        tempC: null,
        precipMm: null,
        windMs: null,
        windGustMs: null,
        humidityPct: null,
        weatherCode: null,
        isDay: null,
      },
    ]);
  });

  it('converts local ISO 8601 times with the offset of the response', async (context) => {
    const body = { utc_offset_seconds: 34200, hourly: { time: ['2026-07-16T00:00'] } };
    const [hour] = await fetchHours(context, respondWith(body));
    assert.equal(hour.time, '2026-07-15T14:30:00.000Z');
  });

  for (const [dayKey, expectedHourCount] of [
    ['2026-03-29', 23],
    ['2026-10-25', 25],
  ]) {
    it(`sums ${expectedHourCount} hours on ${dayKey} in Budapest`, async (context) => {
      const firstSeconds = Date.parse(dayKey) / 1000 - 48 * 3600;
      const time = Array.from({ length: 120 }, (_, index) => firstSeconds + index * 3600);
      const hourly = { time, precipitation: time.map(() => 1), temperature_2m: time.map(() => 9) };
      const hours = await fetchHours(context, respondWith({ hourly }));

      const days = summarizeWeatherDays(hours, 'Europe/Budapest').slice(1, 4);
      assert.equal(days[1].dayKey, dayKey);
      assert.deepEqual(
        days.map((day) => [day.precipMm, day.hourCount, day.isComplete]),
        [24, expectedHourCount, 24].map((hourCount) => [hourCount, hourCount, true]),
      );
    });
  }

  const unknownUnitBody = {
    hourly_units: { wind_speed_10m: 'bft' },
    hourly: { time: [NOON_SECONDS], wind_speed_10m: [3] },
  };
  for (const [title, handleRequest, expectedMessage] of [
    [
      'HTTP 400',
      respondWith({ error: true, reason: 'Bad latitude' }, 400),
      /HTTP 400 \(Bad latitude\)/,
    ],
    [
      'HTTP 429',
      respondWith({ error: true, reason: 'Limit exceeded' }, 429),
      /HTTP 429 \(Limit exceeded\)/,
    ],
    ['HTTP 500', respondWith('', 500), /HTTP 500/],
    ['HTTP 503 with an HTML body', respondWith('<html></html>', 503), /HTTP 503/],
    ['a body that is not JSON', respondWith('<html></html>'), /not JSON/],
    ['a body without hours', respondWith({}), /no hourly\.time/],
    ['an invalid time', respondWith({ hourly: { time: [null] } }), /invalid time/],
    ['an unknown unit', respondWith(unknownUnitBody), /unknown unit "bft"/],
    ['a dropped connection', (response) => response.destroy(), /Weather request to .* failed/],
  ]) {
    it(`rejects ${title}`, (context) =>
      assert.rejects(fetchHours(context, handleRequest), expectedMessage));
  }

  for (const [title, handleRequest] of [
    ['sends no headers', () => {}],
    ['does not finish the body', (response) => response.writeHead(200).write('{')],
  ]) {
    it(`times out when the server ${title}`, (context) =>
      assert.rejects(
        fetchHours(context, handleRequest, { timeoutMs: 100 }),
        /timeout after 100 ms/,
      ));
  }

  it('keeps the key out of error messages', async (context) => {
    const handleRequest = respondWith({ error: true, reason: 'Key test-key is invalid' }, 400);
    await assert.rejects(
      fetchHours(context, handleRequest, { apiKey: 'test-key' }),
      /Key \[redacted\] is invalid/,
    );
  });
});
