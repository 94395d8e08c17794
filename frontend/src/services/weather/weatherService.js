import { createCache } from '../cache/createCache';
import { getFieldCacheKey } from '../cache/storageKeys';
import { getLiveDocument } from '../firestore/liveSources';

export function getWeatherSource(session, fieldId) {
  return getLiveDocument(session, {
    cacheKey: getFieldCacheKey(fieldId, 'weather'),
    path: `weatherCache/${fieldId}`,
  });
}

/** Resolves to the weather cache, with a `failureReason` when the server could not renew it. */
export async function refreshWeather(session, fieldId) {
  const response = await session.callFunction('refreshWeather', { fieldId });
  return { ...response, fetchedAt: Date.parse(response.fetchedAt) };
}

const getSettingsKey = (fieldId) => `weatherTotals/${fieldId}`;

/** Resolves to the `{ startDayKey?, baseTempC? }` chosen for the field on this device, or null. */
export function loadTotalsSettings(session, fieldId) {
  return session.getService(createCache).read(getSettingsKey(fieldId));
}

export function saveTotalsSettings(session, fieldId, settings) {
  return session.getService(createCache).write(getSettingsKey(fieldId), settings);
}
