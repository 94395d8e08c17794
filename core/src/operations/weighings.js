import { least, sort } from 'd3-array';
import { findSeason, matchCrop } from '../seasons/index.js';
import { DAY_MS, getDayKey } from '../time/index.js';
import { MAX_GRAIN_MOISTURE_PCT } from './figures.js';
import { MAX_GAP_DAYS } from './listOperations.js';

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

function findHarvest(field, harvests, dayKey) {
  const countDays = (harvest) => countDaysFrom(harvest, dayKey);
  const isNear = (harvest) =>
    countDays(harvest) <= MAX_GAP_DAYS || isStoredGrain(field, harvest, dayKey);
  return least(harvests.filter(isNear), countDays);
}

/**
 * Gives each harvest entry that has a mass to the nearest of the logged harvests `periods`, within
 * the days that one harvest can pause or its grain be stored. The others form harvests of their
 * own by the same rule. Returns all harvests as periods with `entries` and `isLogged`.
 */
export function assignWeighings(periods, harvestEntries, field) {
  const loggedHarvests = periods.map((period) => ({ ...period, isLogged: true, entries: [] }));
  const weighedHarvests = [];
  const weighings = harvestEntries.filter(({ harvest }) => harvest?.massTonnes > 0);
  for (const entry of sort(weighings, ({ occurredAt }) => occurredAt)) {
    const dayKey = getDayKey(entry.occurredAt, field.timeZone);
    let harvest =
      findHarvest(field, loggedHarvests, dayKey) ?? findHarvest(field, weighedHarvests, dayKey);
    if (!harvest) {
      harvest = {
        id: `harvest_${dayKey}`,
        operationType: 'harvest',
        firstDayKey: dayKey,
        isLogged: false,
        entries: [],
      };
      weighedHarvests.push(harvest);
    }
    if (!harvest.isLogged) harvest.lastDayKey = dayKey;
    harvest.entries.push(entry);
  }
  return [...loggedHarvests, ...weighedHarvests];
}
