import { groups, sort } from 'd3-array';

import { getEarliestHarvestDayKey, listOpenPlans } from '../jobs/index.js';
import { EVENT_SOURCES, getMonthRange } from '../records/index.js';
import { getDayKey } from '../time/index.js';

/** The sources of what people enter or upload. */
export const RECORDED_EVENT_SOURCES = EVENT_SOURCES.filter((source) => source !== 'weather');

/** An entry at most this far ahead comes from a fast clock, and counts as having happened. */
export const EVENT_CLOCK_TOLERANCE_MS = 5 * 60_000;

const MAX_EVENT_COUNT_PER_AUTHOR = 3;
const MAX_PLAN_COUNT = 100;
const MAX_CLOSED_PLAN_COUNT = 10;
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
      source: importSummary.source,
    },
  };
}

export const isIntervalRunning = (entry, timeZone, nowMs) =>
  (getEarliestHarvestDayKey(entry, timeZone) ?? '') > getDayKey(nowMs, timeZone);

/**
 * What Today shows of one field: its `events` and open `plans`, with the latest `closedPlanIds`.
 * `latestEvents` are newest first, and `jobEntries` are the entries of the jobs of `plans`.
 */
export function buildFieldDigest({ latestEvents, treatments, plans, jobEntries, timeZone, nowMs }) {
  const sortedPlans = sort(plans, (plan) => plan.occurredAt);
  const openPlans = listOpenPlans(sortedPlans, jobEntries);
  const closedPlans = sortedPlans.filter((plan) => !openPlans.includes(plan));
  const events = [
    ...groups(latestEvents, (event) => event.createdBy).flatMap(([, authorEvents]) =>
      authorEvents.slice(0, MAX_EVENT_COUNT_PER_AUTHOR),
    ),
    ...treatments.filter((entry) => isIntervalRunning(entry, timeZone, nowMs)),
  ];
  return {
    events: [...new Map(events.map((event) => [event.id, shortenEvent(event)])).values()],
    plans: openPlans.slice(0, MAX_PLAN_COUNT),
    closedPlanIds: closedPlans.slice(-MAX_CLOSED_PLAN_COUNT).map((plan) => plan.id),
  };
}

/** True if the field's last event lies in the future, or one that did has since happened. */
export const isLastEventOutdated = ({ lastEventAt, nextEventAt }, nowMs) =>
  lastEventAt > nowMs + EVENT_CLOCK_TOLERANCE_MS || (nextEventAt ?? Infinity) <= nowMs;

/** False if the field's event times rule out an entry or upload in the month. */
export const canHaveEventsIn = ({ lastEventAt, nextEventAt, timeZone }, monthKey) =>
  Boolean(nextEventAt) || (lastEventAt ?? -Infinity) >= getMonthRange(monthKey, timeZone).startMs;
