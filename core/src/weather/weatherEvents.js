import { getDayRange } from '../time/index.js';
import { listWeatherDays } from './weatherCache.js';

const EVENT_ID_PREFIX = 'weather_';

export const isWeatherEventId = (eventId) => eventId.startsWith(EVENT_ID_PREFIX);

/** The Event for one daily summary of `cache`, without its times. */
export function buildWeatherEvent(fieldId, day, { attribution }) {
  return {
    id: `${EVENT_ID_PREFIX}${fieldId}_${day.dayKey}`,
    fieldId,
    source: 'weather',
    category: 'weather',
    weatherSummary: { ...day, attribution },
    createdBy: 'system',
    createdByName: '',
    deleted: false,
  };
}

/**
 * The days of `listWeatherDays` up to `todayKey` as Events, with the `period` in each summary.
 * They take precedence over stored Events of the same id, which end at the hour of their fetch.
 */
export function listWeatherEvents(cache, { id: fieldId, timeZone }, todayKey) {
  return listWeatherDays(cache, timeZone)
    .filter(({ dayKey }) => dayKey <= todayKey)
    .map((day) => ({
      ...buildWeatherEvent(fieldId, day, cache),
      occurredAt: getDayRange(day.dayKey, timeZone).startMs,
    }));
}
