import { group, least } from 'd3-array';
import { DAY_MS, getDayKey } from '../time/index.js';
import { MAX_GAP_DAYS, listOperations } from './listOperations.js';

const countDaysFrom = ({ firstDayKey, lastDayKey }, dayKey) =>
  Math.max(
    0,
    Date.parse(firstDayKey) - Date.parse(dayKey),
    Date.parse(dayKey) - Date.parse(lastDayKey),
  ) / DAY_MS;

/**
 * Gives each harvest entry that has a mass to the nearest of the logged harvests `periods`, within
 * the days that one harvest can pause. The others form harvests of their own. Returns all harvests
 * as periods with `entries` and `isLogged`.
 */
export function assignWeighings(periods, harvestEntries, timeZone) {
  const getEntryDay = ({ occurredAt }) => getDayKey(occurredAt, timeZone);
  const findPeriod = (entry) => {
    const countDays = (period) => countDaysFrom(period, getEntryDay(entry));
    return least(
      periods.filter((period) => countDays(period) <= MAX_GAP_DAYS),
      countDays,
    );
  };
  const entriesByPeriod = group(
    harvestEntries.filter(({ harvest }) => harvest?.massTonnes > 0),
    findPeriod,
  );
  const otherEntries = entriesByPeriod.get(undefined) ?? [];
  const weighedPeriods = listOperations(
    otherEntries.map((entry) => ({
      id: entry.id,
      operationType: 'harvest',
      dayKeys: [getEntryDay(entry)],
    })),
  );
  return [
    ...periods.map((period) => ({
      ...period,
      isLogged: true,
      entries: entriesByPeriod.get(period) ?? [],
    })),
    ...weighedPeriods.map(({ datasetIds: entryIds, ...period }) => ({
      ...period,
      isLogged: false,
      entries: otherEntries.filter(({ id }) => entryIds.includes(id)),
    })),
  ];
}
