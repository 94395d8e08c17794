import { greatest, groups, rollups, sort } from 'd3-array';

import { getEarliestHarvestDayKey } from '../jobs/index.js';
import { compareEvents } from '../records/index.js';
import { EVENT_CLOCK_TOLERANCE_MS, isIntervalRunning } from './fieldDigest.js';

/**
 * The first of each job's `records`, with the `fieldIds` of them all. Records without a job stay
 * apart, and so do those of one job that differ in `getPart`.
 */
export function groupByJob(records, getPart) {
  const getKey = (record) => `${record.jobId ?? record.id} ${getPart?.(record)}`;
  return groups(records, getKey).map(([, jobRecords]) => ({
    ...jobRecords[0],
    fieldIds: [...new Set(jobRecords.map((record) => record.fieldId))],
  }));
}

/** The jobs of `openPlans`: those assigned to `userId` first, then by their planned time. */
export function listPlannedJobs(openPlans, userId) {
  return groupByJob(
    sort(
      openPlans,
      (plan) => plan.assigneeId !== userId,
      (plan) => plan.occurredAt,
    ),
  );
}

/** The jobs that set each field's earliest `harvestDayKey`, the first to end first. */
export function listRunningIntervals(events, fieldsById, nowMs) {
  const intervals = events
    .filter((event) => event.treatment?.preHarvestDays)
    .flatMap((entry) => {
      const { timeZone } = fieldsById.get(entry.fieldId);
      const harvestDayKey = getEarliestHarvestDayKey(entry, timeZone);
      return isIntervalRunning(entry, timeZone, nowMs) ? { ...entry, harvestDayKey } : [];
    });
  const lastIntervals = rollups(
    intervals,
    (fieldIntervals) => greatest(fieldIntervals, (interval) => interval.harvestDayKey),
    (interval) => interval.fieldId,
  ).map(([, interval]) => interval);
  return groupByJob(
    sort(lastIntervals, (interval) => interval.harvestDayKey),
    (interval) => interval.harvestDayKey,
  );
}

/** The entries, jobs and uploads of everyone but `userId`, newest first. */
export function listColleagueEvents(events, userId, nowMs) {
  const endMs = nowMs + EVENT_CLOCK_TOLERANCE_MS;
  return groupByJob(
    events
      .filter((event) => event.createdBy !== userId && event.occurredAt <= endMs)
      .sort(compareEvents),
    (event) => event.createdBy,
  );
}
