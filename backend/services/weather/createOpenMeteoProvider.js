import { DAY_MS, HOUR_MS } from '@barazda/core';

import { HOURLY_VARIABLES, parseOpenMeteoResponse } from './parseOpenMeteoResponse.js';

const DEFAULT_TIMEOUT_MS = 10_000;

/** The limits of the free plan. A request counts as one call for each two weeks that it spans. */
const FREE_CALL_LIMITS = {
  dayCountPerCall: 14,
  windows: [
    { durationMs: 60_000, maxCallCount: 600 },
    { durationMs: HOUR_MS, maxCallCount: 5_000 },
    { durationMs: DAY_MS, maxCallCount: 10_000 },
  ],
};

function formatUtcDate(time) {
  return new Date(time).toISOString().slice(0, 10);
}

/** `apiUrl` is the forecast endpoint, or a server's origin or `/v1` path. */
function resolveEndpoint(apiUrl) {
  const url = URL.canParse(apiUrl) ? new URL(apiUrl) : null;
  // The value is left out of the message because it may hold a key.
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    throw new Error('WEATHER_API_URL must be an http or https URL without a user name or password');
  }
  if (/^\/(v1\/?)?$/.test(url.pathname)) url.pathname = '/v1/forecast';
  return url;
}

async function fetchJson(url, timeoutMs) {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (response.ok) return response.json();
  const errorBody = await response.json().catch(() => null);
  throw new Error(`HTTP ${response.status} (${errorBody?.reason ?? response.statusText})`);
}

function describeFailure(error, timeoutMs) {
  if (error.name === 'TimeoutError') return `timeout after ${timeoutMs} ms`;
  if (error.name === 'SyntaxError') return 'the response is not JSON';
  return error.cause?.code ?? error.message;
}

/** A weather provider that speaks the Open-Meteo forecast protocol to `apiUrl`. */
export function createOpenMeteoProvider({ apiUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return {
    attribution: 'Weather data by Open-Meteo.com',
    attributionUrl: 'https://open-meteo.com/',
    maxPastDayCount: 92,
    callLimits: apiKey ? null : FREE_CALL_LIMITS,

    /** Resolves to the hours of every UTC day from `startTime` to `endTime` (ISO 8601). */
    async fetchHourlyWeather({ latitude, longitude, startTime, endTime }) {
      // Resolved per request, so that a wrong setting disables weather and no other function.
      const url = resolveEndpoint(apiUrl);
      const parameters = {
        latitude: latitude.toFixed(4),
        longitude: longitude.toFixed(4),
        hourly: HOURLY_VARIABLES.join(','),
        wind_speed_unit: 'ms',
        // Local times would carry one UTC offset across daylight saving changes.
        timeformat: 'unixtime',
        start_date: formatUtcDate(startTime),
        end_date: formatUtcDate(endTime),
        ...(apiKey && { apikey: apiKey }),
      };
      for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);

      const body = await fetchJson(url, timeoutMs).catch((error) => {
        // The message is logged, and a server's error text may repeat the key.
        const message = `Weather request to ${url.host} failed: ${describeFailure(error, timeoutMs)}`;
        throw new Error(apiKey ? message.replaceAll(apiKey, '[redacted]') : message);
      });
      return parseOpenMeteoResponse(body);
    },
  };
}
