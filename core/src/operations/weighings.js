import { group, least } from 'd3-array';
import { findSeason, matchCrop } from '../seasons/index.js';
import { DAY_MS, getDayKey } from '../time/index.js';
import { MAX_GRAIN_MOISTURE_PCT } from './figures.js';
import { MAX_GAP_DAYS, listOperations } from './listOperations.js';

/** Grain can wait in a store until it is weighed. A second crop takes longer than this to ripen. */
const MAX_STORAGE_DAYS = 60;

const countDaysFrom = ({ firstDayKey, lastDayKey }, dayKey) =>
  Math.max(
    0,
    Date.parse(firstDayKey) - Date.parse(dayKey),
    Date.parse(dayKey) - Date.parse(lastDayKey),
  ) / DAY_MS;

/** A grain crop is harvested once, so a later weighing in its season is no second cut. */
function isStoredGrain(field, period, dayKey) {
  if (dayKey < period.lastDayKey || countDaysFrom(period, dayKey) > MAX_STORAGE_DAYS) return false;
  const [season, weighingSeason] = [period.lastDayKey, dayKey].map(
    (key) => findSeason(field, { dayKey: key, operationType: 'harvest' }).season,
  );
  const isGrain = matchCrop(season?.crop)?.standardMoisturePct < MAX_GRAIN_MOISTURE_PCT;
  return isGrain && season.id === weighingSeason?.id;
}

/**
 * Gives each harvest entry that has a mass to the nearest of the logged harvests `periods`, within
 * the days that one harvest can pause or its grain be stored. The others form harvests of their
 * own. Returns all harvests as periods with `entries` and `isLogged`.
 */
export function assignWeighings(periods, harvestEntries, field) {
  const getEntryDay = ({ occurredAt }) => getDayKey(occurredAt, field.timeZone);
  const findPeriod = (entry) => {
    const dayKey = getEntryDay(entry);
    const countDays = (period) => countDaysFrom(period, dayKey);
    return least(
      periods.filter(
        (period) => countDays(period) <= MAX_GAP_DAYS || isStoredGrain(field, period, dayKey),
      ),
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
