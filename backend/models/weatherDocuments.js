import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

import {
  HOUR_MS,
  DOCUMENT_FORMAT,
  buildWeatherEvent,
  getDayRange,
  getWeatherAreaKey,
} from '@barazda/core';
import { Timestamp } from 'firebase-admin/firestore';

import { collections } from './collections.js';
import { writeUnlessFieldDeleted } from './writeUnlessFieldDeleted.js';

export const getAreaId = (field) =>
  createHash('sha256').update(getWeatherAreaKey(field)).digest('hex');

/** Returns the weather that `field` shares with its neighbours, or null. */
export async function readAreaWeather(field) {
  const area = await collections.weatherAreas().doc(getAreaId(field)).get();
  return area.exists ? JSON.parse(gunzipSync(area.get('payload'))) : null;
}

export function writeAreaWeather(field, weather) {
  const area = { ownerId: field.ownerId, payload: gzipSync(JSON.stringify(weather)) };
  return writeUnlessFieldDeleted(field.id, (transaction) => {
    transaction.set(
      collections.weatherAreas().doc(getAreaId(field)),
      DOCUMENT_FORMAT.addVersion(area),
    );
  });
}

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
