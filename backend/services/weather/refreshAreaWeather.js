import { WEATHER_MAX_AGE_MS, computeCentroid } from '@barazda/core';
import { logger } from 'firebase-functions';

import { getAreaId, readAreaWeather, writeAreaWeather } from '../../models/weatherDocuments.js';
import { runUnlessLeased } from '../../models/weatherRequests.js';
import { fetchAreaWeather } from './fetchAreaWeather.js';

export const isWeatherFresh = (weather) => Date.now() - weather?.fetchedAt <= WEATHER_MAX_AGE_MS;

/**
 * Resolves to `{ weather, failureReason }` for the area of `field`; after a failure `weather` is the
 * stored one or null. All instances together send one request per area and hour.
 * `expiredFetchId` names a fetch that the caller already holds and needs to replace.
 */
export async function refreshAreaWeather(weatherProvider, field, expiredFetchId) {
  const isCurrent = (weather) => isWeatherFresh(weather) && weather.fetchId !== expiredFetchId;
  let weather = await readAreaWeather(field);
  let failureReason = weatherProvider ? 'weatherUnavailable' : 'weatherNotConfigured';

  async function renewWeather() {
    // Another instance may have finished since the first read.
    weather = await readAreaWeather(field);
    if (isCurrent(weather)) return;
    try {
      weather = await fetchAreaWeather({
        // A fixed position keeps past days from changing with the field that asks.
        position: weather?.position ?? computeCentroid(field.boundary),
        timeZone: field.timeZone,
        previous: weather,
        weatherProvider,
        nowMs: Date.now(),
      });
    } catch (error) {
      logger.warn('Weather refresh failed', { fieldId: field.id, cause: error.message });
      if (error.reason === 'weatherDeferred') failureReason = error.reason;
      return;
    }
    await writeAreaWeather(field, weather);
  }

  if (weatherProvider && !isCurrent(weather)) {
    const hasRun = await runUnlessLeased(getAreaId(field), renewWeather);
    if (!hasRun) weather = await readAreaWeather(field);
  }
  return { weather, failureReason: isCurrent(weather) ? null : failureReason };
}
