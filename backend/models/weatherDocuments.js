import { HOUR_MS, DOCUMENT_FORMAT, getDayRange } from '@barazda/core';
import { Timestamp } from 'firebase-admin/firestore';

import { collections } from './collections.js';
import { getDatabase } from './database.js';

function buildWeatherEvent(field, day, { fetchedAt, attribution }) {
  // Noon keeps the event on its day if the field's time zone changes.
  const noonMs = getDayRange(day.dayKey, field.timeZone).startMs + 12 * HOUR_MS;
  return {
    fieldId: field.id,
    source: 'weather',
    category: 'weather',
    occurredAt: Timestamp.fromMillis(Math.min(noonMs, fetchedAt)),
    weatherSummary: { ...day, attribution },
    createdBy: 'system',
    createdByName: '',
    updatedAt: Timestamp.fromMillis(fetchedAt),
    deleted: false,
    schemaVersion: DOCUMENT_FORMAT.version,
  };
}

/** Returns the field's weather cache with `fetchedAt` in epoch milliseconds, or null. */
export async function readWeatherCache(fieldId) {
  const cache = (await collections.weatherCache().doc(fieldId).get()).data();
  return cache ? { days: [], ...cache, fetchedAt: cache.fetchedAt.toMillis() } : null;
}

/** Stores `cache` and one Event per day of `eventDays` atomically. Repeating it adds no Event. */
export async function writeWeather({ field, cache, eventDays }) {
  const batch = getDatabase().batch();
  batch.set(collections.weatherCache().doc(field.id), {
    ...cache,
    fieldId: field.id,
    fetchedAt: Timestamp.fromMillis(cache.fetchedAt),
    schemaVersion: DOCUMENT_FORMAT.version,
  });
  for (const day of eventDays) {
    const reference = collections.events().doc(`weather_${field.id}_${day.dayKey}`);
    batch.set(reference, buildWeatherEvent(field, day, cache));
  }
  await batch.commit();
}
