import { groups, least, sort } from 'd3-array';

import { HOUR_MS } from '../time/index.js';

/*
 * An area is `{ fields, weather }`, where `weather` is the result of `summarizeAreaWeather` or
 * undefined. Each row names the `fields` that it holds for, so that no answer is passed off as the
 * whole farm's.
 */

function findSprayOutlook({ fields, weather }, nowMs) {
  const sprayWindow = weather?.sprayWindows.find(({ endMs }) => endMs > nowMs);
  if (sprayWindow) {
    const startMs = Math.max(sprayWindow.startMs, nowMs);
    return { fields, status: 'suitable', startMs, endMs: sprayWindow.endMs };
  }
  const hourCount = Math.ceil((weather?.assessedUntilMs - nowMs) / HOUR_MS);
  return hourCount > 0
    ? { fields, status: 'unsuitable', hourCount }
    : { fields, status: 'unknown' };
}

/** Joins the rows with one key and time zone into the row with the least value. */
function joinRows(rows, getKey, getValue) {
  return groups(rows, (row) => `${getKey(row)} ${row.fields[0].timeZone}`).map(([id, group]) => ({
    ...least(group, getValue),
    id,
    fields: sort(group, getValue).flatMap((row) => row.fields),
  }));
}

/**
 * Each different next spray window, earliest first. `status` is 'suitable' from `startMs` to
 * `endMs`, 'unsuitable' for the next `hourCount` hours, or 'unknown' without a current forecast.
 */
export function listFarmSprayWindows(areas, nowMs) {
  const rows = joinRows(
    areas.map((area) => findSprayOutlook(area, nowMs)),
    ({ status, startMs, endMs }) => [status, startMs, endMs].join(),
    (row) => row.hourCount ?? 0,
  );
  return sort(
    rows,
    (row) => row.startMs ?? Infinity,
    (row) => -row.fields.length,
  );
}

/** The nights of `listFrostNights` that have not ended, per level, with the coldest field first. */
export function listFarmFrostNights(areas, nowMs) {
  const nights = areas
    .flatMap(
      ({ fields, weather }) => weather?.frostNights.map((night) => ({ ...night, fields })) ?? [],
    )
    .filter((night) => night.lastTimeMs > nowMs - HOUR_MS);
  const rows = joinRows(
    nights,
    (night) => `${night.dayKey} ${night.level}`,
    (night) => night.minTempC,
  );
  return sort(
    rows,
    (row) => row.dayKey,
    (row) => row.minTempC,
  );
}

/** `{ field, rain }` for each of `fields`, the wettest over `period` ('day' or 'week') first. */
export function listFieldRain({ fields, areas }, period) {
  const rainByField = new Map(
    areas.flatMap((area) => area.fields.map((field) => [field, area.weather?.rain])),
  );
  return sort(
    fields.map((field) => ({ field, rain: rainByField.get(field) })),
    ({ rain }) => -(rain?.[period].precipMm ?? -1),
  );
}
