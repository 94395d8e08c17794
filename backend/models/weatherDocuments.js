import { HOUR_MS, DOCUMENT_FORMAT, buildWeatherEvent, getDayRange } from '@barazda/core';
import { Timestamp } from 'firebase-admin/firestore';

import { collections } from './collections.js';
import { writeUnlessFieldDeleted } from './writeUnlessFieldDeleted.js';

/** Returns the field's weather cache with `fetchedAt` in epoch milliseconds, or null. */
export async function readWeatherCache(fieldId) {
  const cache = (await collections.weatherCache().doc(fieldId).get()).data();
  return cache ? { days: [], ...cache, fetchedAt: cache.fetchedAt.toMillis() } : null;
}

/** Stores `cache` and one Event per day of `eventDays` atomically. Repeating it adds no Event. */
export function writeWeather({ field, cache, eventDays }) {
  return writeUnlessFieldDeleted(field.id, (transaction) => {
    transaction.set(collections.weatherCache().doc(field.id), {
      ...cache,
      fieldId: field.id,
      fetchedAt: Timestamp.fromMillis(cache.fetchedAt),
      schemaVersion: DOCUMENT_FORMAT.version,
    });
    for (const day of eventDays) {
      const { id, ...event } = buildWeatherEvent(field.id, day, cache);
      // Noon keeps the event on its day if the field's time zone changes.
      const noonMs = getDayRange(day.dayKey, field.timeZone).startMs + 12 * HOUR_MS;
      transaction.set(collections.events().doc(id), {
        ...event,
        occurredAt: Timestamp.fromMillis(Math.min(noonMs, cache.fetchedAt)),
        updatedAt: Timestamp.fromMillis(cache.fetchedAt),
        schemaVersion: DOCUMENT_FORMAT.version,
      });
    }
  });
}
