// The farm's history is fixed by the calendar. `todayKey` only chooses how much of it has happened.
import { addDaysToKey, getDayRange, HOUR_MS } from '@barazda/core';
import { groups, range, sort } from 'd3-array';
import { ROTATION } from './cropCalendar.js';
import { TIME_ZONE } from './demoFields.js';

const HARVESTED_SEASON_COUNT = 4;
const PLAN_COUNT = 3;

export const getFarmTimeMs = (dayKey, hour) =>
  getDayRange(dayKey, TIME_ZONE).startMs + hour * HOUR_MS;

/** The last day key before `todayKey` that ends in `day`, which is 'MM-DD'. */
export function findLatestDayKey(day, todayKey) {
  const year = Number(todayKey.slice(0, 4));
  return `${day < todayKey.slice(5) ? year : year - 1}-${day}`;
}

/** The field's row of ROTATION with its dates. A harvest can take two days. */
export function getSeason({ name, rotationOffset }, harvestYear) {
  const { jobs, varieties, ...calendar } =
    ROTATION[(harvestYear + rotationOffset) % ROTATION.length];
  const { harvestDay, sowingDay, seedsPerHa } = calendar;
  const getDayKey = (day) => `${day > harvestDay ? harvestYear - 1 : harvestYear}-${day}`;
  const variety = varieties[name.length % varieties.length];
  const sowing = { day: sowingDay, treatment: { jobType: 'sowing', product: variety, seedsPerHa } };
  return {
    ...calendar,
    harvestYear,
    variety,
    sownOn: getDayKey(sowingDay),
    firstHarvestDayKey: getDayKey(harvestDay),
    lastHarvestDayKey: addDaysToKey(getDayKey(harvestDay), 1),
    jobs: [sowing, ...jobs].map(({ day, ...job }) => ({ ...job, dayKey: getDayKey(day) })),
  };
}

/** The field's harvested seasons, oldest first, and last the one that is growing or comes next. */
export function listFieldSeasons(field, todayKey) {
  const year = Number(todayKey.slice(0, 4));
  const openYear = getSeason(field, year).lastHarvestDayKey < todayKey ? year + 1 : year;
  return range(openYear - HARVESTED_SEASON_COUNT, openYear + 1).map((harvestYear) =>
    getSeason(field, harvestYear),
  );
}

/** The jobs of the last year and the next few, each with its `season` and the `fields` of that crop. */
export function listFarmJobs(fields, todayKey) {
  const fieldJobs = fields.flatMap((field) =>
    listFieldSeasons(field, todayKey).flatMap((season) =>
      season.jobs.map((job) => ({ ...job, season, field })),
    ),
  );
  const jobs = groups(
    sort(fieldJobs, ({ dayKey }) => dayKey),
    ({ dayKey, season }) => dayKey + season.crop,
  ).map(([, items]) => ({
    ...items[0],
    fields: items.map(({ field }) => field),
    isPlan: items[0].dayKey >= todayKey,
  }));
  return [
    ...jobs.filter(({ isPlan, dayKey }) => !isPlan && dayKey >= addDaysToKey(todayKey, -365)),
    ...jobs.filter(({ isPlan }) => isPlan).slice(0, PLAN_COUNT),
  ];
}
