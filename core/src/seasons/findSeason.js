import { sort } from 'd3-array';
import { memoizeByObject } from '../memoizeByObject.js';
import { DAY_MS, getDayKey } from '../time/index.js';
import { matchCrop } from './crops.js';
import { UNLISTED_CROP, getHarvestYear } from './getHarvestYear.js';
import { listSeasons } from './seasonRecords.js';

/** A second crop follows an early harvest, whatever its usual months as a main crop. */
const SECOND_CROP = { sowingMonths: [7, 7], harvestMonths: [9, 11] };
/** How far from its usual or entered dates a job is still on time. */
const TOLERANCE_MS = 30 * DAY_MS;
/** Maize that is due by November can stand until the end of February. */
const MAX_HARVEST_DELAY_MS = 91 * DAY_MS;
const LATE_HARVEST_MONTH = 11;

const getPeriod = (year, [firstMonth, lastMonth]) => [
  Date.UTC(year, firstMonth - 1, 1),
  Date.UTC(year, lastMonth, 0),
];
const getDistanceMs = ([startMs, endMs], dayMs) => Math.max(startMs - dayMs, dayMs - endMs, 0);
/** An EPPO code starts with the genus, so "Wheat" fits winter, spring and durum wheat. */
const getGenus = (cropName) => matchCrop(cropName)?.eppoCode.slice(0, 3);

/** The periods of a season's `sowing` and `harvest`, each as `[firstDayMs, lastDayMs]`. */
function createSchedule(season) {
  const { harvestYear, sequence, crop, sownOn } = season;
  const { sowingMonths, harvestMonths } =
    sequence > 1 ? SECOND_CROP : (matchCrop(crop) ?? UNLISTED_CROP);
  const sowingYear = sowingMonths[0] > harvestMonths[1] ? harvestYear - 1 : harvestYear;
  // A perennial's sowing date is years before this season begins.
  const hasSowingDay = sownOn >= `${harvestYear - 1}-07-01`;
  return {
    season,
    sowing: hasSowingDay ? [sownOn, sownOn].map(Date.parse) : getPeriod(sowingYear, sowingMonths),
    harvest: getPeriod(harvestYear, harvestMonths),
    isLate: harvestMonths[1] >= LATE_HARVEST_MONTH,
  };
}

const getSchedule = memoizeByObject(createSchedule);

const getMiddleMs = ([startMs, endMs]) => (startMs + endMs) / 2;

/** The day key in the middle of the usual sowing time of `{ harvestYear, sequence, crop }`. */
export const estimateSowingDay = (season) =>
  getDayKey(getMiddleMs(createSchedule(season).sowing), 'UTC');

/** A sowing or harvest belongs to the season of its crop, or else to the one nearest in time. */
function findJobSeason(schedules, { dayKey, operationType, cropName }) {
  const dayMs = Date.parse(dayKey);
  const harvestYear = getHarvestYear({ dayKey, operationType });
  const genus = getGenus(cropName);
  const getOffsetMs = (schedule) => getDistanceMs(schedule[operationType], dayMs);
  const isOtherCrop = ({ season }) => Boolean(genus) && genus !== (getGenus(season.crop) ?? genus);

  function isCandidate(schedule) {
    const { season, isLate } = schedule;
    const isHarvest = operationType === 'harvest';
    if (isHarvest && season.sownOn > dayKey) return false;
    if (getOffsetMs(schedule) <= TOLERANCE_MS) return true;
    if (isOtherCrop(schedule)) return false;
    const isDelayed = isHarvest && isLate && getOffsetMs(schedule) <= MAX_HARVEST_DELAY_MS;
    return isDelayed || season.harvestYear === harvestYear;
  }

  const season = sort(schedules.filter(isCandidate), isOtherCrop, getOffsetMs)[0]?.season ?? null;
  return { harvestYear: season?.harvestYear ?? harvestYear, season };
}

/** Anything else belongs to the crop in the ground, and on stubble to the one that follows. */
function findGrowingSeason(schedules, { dayKey, cropName }) {
  const dayMs = Date.parse(dayKey);
  const isSown = ({ sowing }) => getMiddleMs(sowing) <= dayMs;
  const latest = schedules.filter(isSown).pop();
  if (latest && dayMs <= latest.harvest[1]) {
    return { harvestYear: latest.season.harvestYear, season: latest.season };
  }
  const year = Number(dayKey.slice(0, 4));
  const isStubble = latest?.season.harvestYear === year;
  const getYear = (name) => (isStubble ? year + 1 : getHarvestYear({ dayKey, cropName: name }));
  const next = schedules.find((schedule) => !isSown(schedule))?.season;
  return next && next.harvestYear <= getYear(cropName ?? next.crop)
    ? { harvestYear: next.harvestYear, season: next }
    : { harvestYear: getYear(cropName), season: null };
}

/**
 * The season to which something done on `field` belongs.
 *
 * @param {{ dayKey: string, operationType?: string, cropName?: string }} activity
 *   `cropName` is what a machine's file calls the crop. A terminal often keeps an old setting, so
 *   it rules out a season only when the date does not fit that season either.
 * @returns {{ harvestYear: number, season: ?object }} `season` is null if it has not been entered
 */
export function findSeason(field, activity) {
  const schedules = listSeasons(field).map(getSchedule);
  const isJob = ['sowing', 'harvest'].includes(activity.operationType);
  return (isJob ? findJobSeason : findGrowingSeason)(schedules, activity);
}

/**
 * The season that is "the field's crop" at `timeMs`, or null. A harvested crop stays so until the
 * next is entered or the year ends.
 */
export function findCurrentSeason(field, timeMs) {
  const seasons = listSeasons(field);
  if (seasons.length === 0) return null;
  const dayKey = getDayKey(timeMs, field.timeZone);
  const { season } = findGrowingSeason(seasons.map(getSchedule), { dayKey });
  const year = Number(dayKey.slice(0, 4));
  return season ?? seasons.filter(({ harvestYear }) => harvestYear === year).pop() ?? null;
}
