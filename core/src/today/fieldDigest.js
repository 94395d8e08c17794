import { groups, sort } from 'd3-array';

import { getEarliestHarvestDayKey } from '../jobs/index.js';
import { EVENT_SOURCES } from '../records/index.js';
import { getDayKey } from '../time/index.js';

/** The sources of what people enter or upload. */
export const RECORDED_EVENT_SOURCES = EVENT_SOURCES.filter((source) => source !== 'weather');

/** An entry at most this far ahead comes from a fast clock, and counts as having happened. */
export const EVENT_CLOCK_TOLERANCE_MS = 5 * 60_000;

const MAX_EVENT_COUNT_PER_AUTHOR = 3;
const MAX_PLAN_COUNT = 100;
const MAX_TEXT_LENGTH = 200;
const EVENT_KEYS = [
  'id',
  'fieldId',
  'jobId',
  'source',
  'category',
  'occurredAt',
  'updatedAt',
  'createdBy',
  'createdByName',
  'photoUrl',
  'treatment',
  'harvest',
];

function shortenEvent({ text, importSummary, ...event }) {
  return {
    ...Object.fromEntries(EVENT_KEYS.map((key) => [key, event[key]])),
    text: text && [...text].slice(0, MAX_TEXT_LENGTH).join(''),
    importSummary: importSummary && {
      fileName: importSummary.fileName,
      rowsOk: importSummary.rowsOk,
    },
  };
}

export const isIntervalRunning = (entry, timeZone, nowMs) =>
  (getEarliestHarvestDayKey(entry, timeZone) ?? '') > getDayKey(nowMs, timeZone);

/** What Today shows of one field, as `{ events, plans }`. `latestEvents` are newest first. */
export function buildFieldDigest({ latestEvents, treatments, openPlans, timeZone, nowMs }) {
  const events = [
    ...groups(latestEvents, (event) => event.createdBy).flatMap(([, authorEvents]) =>
      authorEvents.slice(0, MAX_EVENT_COUNT_PER_AUTHOR),
    ),
    ...treatments.filter((entry) => isIntervalRunning(entry, timeZone, nowMs)),
  ];
  return {
    events: [...new Map(events.map((event) => [event.id, shortenEvent(event)])).values()],
    plans: sort(openPlans, (plan) => plan.occurredAt).slice(0, MAX_PLAN_COUNT),
  };
}

/** True if the field's last event lies in the future, or one that did has since happened. */
export const isLastEventOutdated = ({ lastEventAt, nextEventAt }, nowMs) =>
  lastEventAt > nowMs + EVENT_CLOCK_TOLERANCE_MS || (nextEventAt ?? Infinity) <= nowMs;
