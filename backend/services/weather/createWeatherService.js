import { WEATHER_MAX_AGE_MS, computeCentroid, isWeatherForPosition } from '@barazda/core';
import { logger } from 'firebase-functions';

import { readWeatherCache, writeWeather } from '../../models/weatherDocuments.js';
import { fetchFieldWeather } from './fetchFieldWeather.js';

/** `weatherProvider` is null when the operator has configured none. */
export function createWeatherService({ weatherProvider }) {
  const pendingRefreshes = new Map();

  async function loadWeather(field) {
    const nowMs = Date.now();
    const position = computeCentroid(field.boundary);
    const storedCache = await readWeatherCache(field.id);
    const previousCache =
      storedCache && isWeatherForPosition(storedCache, position) ? storedCache : null;
    if (previousCache && nowMs - previousCache.fetchedAt <= WEATHER_MAX_AGE_MS) {
      return { cache: previousCache, failureReason: null };
    }
    if (!weatherProvider) return { cache: previousCache, failureReason: 'weatherNotConfigured' };

    let update;
    try {
      update = await fetchFieldWeather({ field, position, previousCache, weatherProvider, nowMs });
    } catch (error) {
      logger.warn('Weather refresh failed', { fieldId: field.id, cause: error.message });
      return { cache: previousCache, failureReason: 'weatherUnavailable' };
    }
    await writeWeather({ field, ...update });
    return { cache: update.cache, failureReason: null };
  }

  return {
    /**
     * Resolves to `{ cache, failureReason }`; after a failure `cache` is the stored one or null.
     * Concurrent calls for a field on this instance share one provider request.
     */
    refreshFieldWeather(field) {
      if (!pendingRefreshes.has(field.id)) {
        const refresh = loadWeather(field).finally(() => pendingRefreshes.delete(field.id));
        pendingRefreshes.set(field.id, refresh);
      }
      return pendingRefreshes.get(field.id);
    },
  };
}
