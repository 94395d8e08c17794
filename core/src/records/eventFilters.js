import { getDayKey, getDayRange } from '../time/index.js';

/** Newest first, then by descending id: the order of Firestore's `orderBy('occurredAt', 'desc')`. */
export function compareEvents(first, second) {
  if (first.occurredAt !== second.occurredAt) return second.occurredAt - first.occurredAt;
  return Number(first.id < second.id) - Number(first.id > second.id);
}

/**
 * Whether `event` belongs to the result of the query that `filter` describes. Every key is
 * optional; `after` is an exclusive cursor `{ occurredAt, id }` and the time range is half-open.
 */
export function matchesEventFilter(event, { source, category, startMs, endMs, isLocated, after }) {
  return (
    (!source || event.source === source) &&
    (!category || event.category === category) &&
    event.occurredAt >= (startMs ?? -Infinity) &&
    event.occurredAt < (endMs ?? Infinity) &&
    (!isLocated || Boolean(event.position)) &&
    (!after || compareEvents(after, event) < 0)
  );
}

/** The source under which an event or plan is listed. A map's Event is stored as a sensor's or a machine's. */
export const getDisplayedSource = ({ source = 'user', importSummary }) =>
  importSummary?.source ?? source;

/** Whether `event` is listed under `source`, which is undefined for all. */
export const isListedUnder = (event, source) => !source || getDisplayedSource(event) === source;

export function addMonthsToKey(monthKey, monthCount) {
  const [year, month] = monthKey.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthCount)).toISOString().slice(0, 7);
}

/** The half-open interval of the month `monthKey` (YYYY-MM) in `timeZone`. */
export function getMonthRange(monthKey, timeZone) {
  return {
    startMs: getDayRange(`${monthKey}-01`, timeZone).startMs,
    endMs: getDayRange(`${addMonthsToKey(monthKey, 1)}-01`, timeZone).startMs,
  };
}

/** A Map from dayKey to that day's events, in their given order. */
export function groupEventsByDay(events, timeZone) {
  const eventsByDay = new Map();
  for (const event of events) {
    const dayKey = getDayKey(event.occurredAt, timeZone);
    if (!eventsByDay.has(dayKey)) eventsByDay.set(dayKey, []);
    eventsByDay.get(dayKey).push(event);
  }
  return eventsByDay;
}
