import { DomainError } from '@barazda/core';
import { createCache } from '../cache/createCache';
import { getFarmCacheKey, getFieldCacheKey } from '../cache/storageKeys';
import { getLiveDocument } from '../firestore/liveSources';

const getWeatherKey = (fieldId) => getFieldCacheKey(fieldId, 'weather');

export function getWeatherSource(session, fieldId) {
  return getLiveDocument(session, {
    cacheKey: getWeatherKey(fieldId),
    path: `weatherCache/${fieldId}`,
  });
}

/** Resolves to the weather cache, with a `failureReason` when the server could not renew it. */
export async function refreshWeather(session, fieldId) {
  const response = await session.callFunction('refreshWeather', { fieldId });
  return { ...response, fetchedAt: Date.parse(response.fetchedAt) };
}

/** Renews the field's weather and makes it the stored copy of `getWeatherSource`, without a read. */
export async function storeCurrentWeather(session, fieldId) {
  const { isStale, failureReason, ...weather } = await refreshWeather(session, fieldId);
  await session
    .getService(createCache)
    .write(getWeatherKey(fieldId), [{ ...weather, id: fieldId }]);
  if (isStale) throw new DomainError(failureReason, `The weather of field ${fieldId} is old`);
}

const FARM_WEATHER_KEY = getFarmCacheKey('weather');

/** Resolves to the last result of `refreshFarmWeather` on this device, or null. */
export const loadFarmWeather = (session) => session.getService(createCache).read(FARM_WEATHER_KEY);

/** Resolves to the weather of the areas of `fieldIds`, as `areas` by area key. */
export async function refreshFarmWeather(session, fieldIds) {
  const response = await session.callFunction('refreshFarmWeather', { fieldIds });
  await session.getService(createCache).write(FARM_WEATHER_KEY, response);
  return response;
}

const getSettingsKey = (fieldId) => `weatherTotals/${fieldId}`;

/** Resolves to the `{ startDayKey?, baseTempC? }` chosen for the field on this device, or null. */
export function loadTotalsSettings(session, fieldId) {
  return session.getService(createCache).read(getSettingsKey(fieldId));
}

export function saveTotalsSettings(session, fieldId, settings) {
  return session.getService(createCache).write(getSettingsKey(fieldId), settings);
}
