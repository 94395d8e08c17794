import { ascending, least, rollup } from 'd3-array';
import { addDaysToKey, getDayKey } from '../time/index.js';

const getWorkKey = ({ jobId, fieldId }) => `${jobId} ${fieldId}`;

/** The `plans` that are not done. Only its author writes a plan, so an entry of its job closes it. */
export function listOpenPlans(plans, entries) {
  const doneKeys = new Set(entries.filter(({ deleted }) => !deleted).map(getWorkKey));
  return plans.filter((plan) => !plan.deleted && !doneKeys.has(getWorkKey(plan)));
}

/**
 * `entries` with each job once per field. People who mark a field done without seeing each other's
 * entry record the same work, and the earliest time is the nearest to it.
 */
export function removeDuplicateEntries(entries) {
  const compareEntries = (first, second) =>
    first.occurredAt - second.occurredAt || ascending(first.id, second.id);
  const firstEntries = rollup(entries, (group) => least(group, compareEntries), getWorkKey);
  return entries.filter((entry) => !entry.jobId || firstEntries.get(getWorkKey(entry)) === entry);
}

/** The day on which the entry's pre-harvest interval has passed, or null if it has none. */
export function getEarliestHarvestDayKey({ occurredAt, treatment }, timeZone) {
  const dayCount = treatment?.preHarvestDays;
  return dayCount === undefined ? null : addDaysToKey(getDayKey(occurredAt, timeZone), dayCount);
}
