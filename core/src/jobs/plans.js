import { addDaysToKey, getDayKey } from '../time/index.js';

const getWorkKey = ({ jobId, fieldId }) => `${jobId} ${fieldId}`;

/** The `plans` that are not done. Only its author writes a plan, so an entry of its job closes it. */
export function listOpenPlans(plans, entries) {
  const doneKeys = new Set(entries.filter(({ deleted }) => !deleted).map(getWorkKey));
  return plans.filter((plan) => !plan.deleted && !doneKeys.has(getWorkKey(plan)));
}

/** The day on which the entry's pre-harvest interval has passed, or null if it has none. */
export function getEarliestHarvestDayKey({ occurredAt, treatment }, timeZone) {
  const dayCount = treatment?.preHarvestDays;
  return dayCount === undefined ? null : addDaysToKey(getDayKey(occurredAt, timeZone), dayCount);
}
