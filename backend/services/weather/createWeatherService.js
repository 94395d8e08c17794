import {
  computeCentroid,
  findWeatherHour,
  getWeatherAreaKey,
  isWeatherForPosition,
  summarizeAreaWeather,
} from '@barazda/core';
import pMap from 'p-map';

import { readWeatherCache, writeWeather } from '../../models/weatherDocuments.js';
import { limitProviderCalls } from './limitProviderCalls.js';
import { mergeFieldWeather } from './mergeWeather.js';
import { isWeatherFresh, refreshAreaWeather } from './refreshAreaWeather.js';

const AREA_CONCURRENCY = 4;
/** A farm's refresh sends no further request after this many failures or this much time. */
const MAX_FARM_FAILURE_COUNT = 3;
const MAX_FARM_DURATION_MS = 20_000;

/** `weatherProvider` is null when the operator has configured none. */
export function createWeatherService({ weatherProvider }) {
  const provider = limitProviderCalls(weatherProvider);
  const pendingRefreshes = new Map();

  async function loadFieldWeather(field) {
    const storedCache = await readWeatherCache(field.id);
    const isUsable =
      storedCache && isWeatherForPosition(storedCache, computeCentroid(field.boundary));
    const previousCache = isUsable ? storedCache : null;
    if (isWeatherFresh(previousCache)) return { cache: previousCache, failureReason: null };

    const fetchId = previousCache?.fetchId;
    const { weather, failureReason } = await refreshAreaWeather(provider, field, fetchId);
    if (!weather || weather.fetchId === fetchId || weather.fetchedAt < previousCache?.fetchedAt) {
      return { cache: previousCache, failureReason };
    }
    const update = mergeFieldWeather(previousCache, weather);
    await writeWeather({ field, ...update });
    return { cache: update.cache, failureReason };
  }

  return {
    /** Resolves to `{ cache, failureReason }`; after a failure `cache` is an older one or null. */
    refreshFieldWeather(field) {
      if (!pendingRefreshes.has(field.id)) {
        const refresh = loadFieldWeather(field).finally(() => pendingRefreshes.delete(field.id));
        pendingRefreshes.set(field.id, refresh);
      }
      return pendingRefreshes.get(field.id);
    },

    /**
     * Resolves to the summaries of the areas of `fields` by area key, and a `failureReason` if any
     * is old or absent. It writes no field's cache or Events.
     */
    async refreshFarmWeather(fields) {
      const deadlineMs = Date.now() + MAX_FARM_DURATION_MS;
      const failureReasons = [];
      const areas = {};

      async function addArea([areaKey, field]) {
        const canRequest =
          failureReasons.length < MAX_FARM_FAILURE_COUNT && Date.now() < deadlineMs;
        const { weather, failureReason } = await refreshAreaWeather(
          canRequest ? provider : null,
          field,
        );
        if (failureReason) failureReasons.push(canRequest ? failureReason : 'weatherDeferred');
        if (weather) areas[areaKey] = summarizeAreaWeather(weather, field.timeZone);
      }

      const fieldsByAreaKey = new Map(fields.map((field) => [getWeatherAreaKey(field), field]));
      await pMap(fieldsByAreaKey, addArea, { concurrency: AREA_CONCURRENCY });
      return {
        areas,
        failureReason: failureReasons[0] ?? null,
        attribution: provider?.attribution ?? null,
        attributionUrl: provider?.attributionUrl ?? null,
      };
    },

    /**
     * Resolves to the field's hour at `timeMs`, or to null without a provider or outside its
     * history. Rejects if the provider fails, so that the caller can try again.
     */
    async loadWeatherHour(field, timeMs) {
      const { weather, failureReason } = await refreshAreaWeather(provider, field);
      // A forecast that could not be renewed is no record of the hour.
      const isRecorded = !failureReason || timeMs <= weather?.fetchedAt;
      if (isRecorded) return findWeatherHour(weather.hours, timeMs) ?? null;
      if (!provider) return null;
      throw new Error(`No weather for field ${field.id} at ${timeMs}: ${failureReason}`);
    },
  };
}
