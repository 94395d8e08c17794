import { sum } from 'd3-array';

import { computeCentroid } from '../geometry/index.js';
import { memoizeByObject } from '../memoizeByObject.js';
import { HOUR_MS } from '../time/index.js';
import { listFrostNights } from './listFrostNights.js';
import { assessSprayHours, mergeSprayPeriods } from './sprayWindows.js';

/** 3.5 km, which keeps an area's diagonal within the 5 km of `isWeatherForPosition`. */
const AREA_HEIGHT_DEGREES = 0.0313;

// Today asks for every field's area whenever one field changes.
const getCentroid = memoizeByObject(computeCentroid);

/** Fields share their weather if they have one owner and time zone, and centroids in one square. */
export function getWeatherAreaKey({ ownerId, timeZone, boundary }) {
  const [longitude, latitude] = getCentroid(boundary);
  const row = Math.round(latitude / AREA_HEIGHT_DEGREES);
  const widthDegrees = AREA_HEIGHT_DEGREES / Math.cos((row * AREA_HEIGHT_DEGREES * Math.PI) / 180);
  return [ownerId, timeZone, row, Math.round(longitude / widthDegrees)].join(' ');
}

/** `precipMm` is null without any value, and a lower bound unless `isComplete`. */
function sumRain({ hours, fetchedAt }, hourCount) {
  const values = hours
    .filter(({ time }) => {
      const ageMs = fetchedAt - Date.parse(time);
      return ageMs >= 0 && ageMs < hourCount * HOUR_MS;
    })
    .map((hour) => hour.precipMm)
    .filter(Number.isFinite);
  return {
    precipMm: values.length > 0 ? Number(sum(values).toFixed(2)) : null,
    isComplete: values.length === hourCount,
  };
}

/**
 * What Today needs of an area's weather, as of its fetch. `assessedUntilMs` is the start of the
 * first hour that cannot be assessed for spraying.
 */
export function summarizeAreaWeather(weather, timeZone) {
  const { hours, fetchedAt } = weather;
  const periods = mergeSprayPeriods(assessSprayHours(hours, fetchedAt));
  const firstGap = periods.find(({ reasons }) => reasons.includes('noData'));
  return {
    fetchedAt,
    sprayWindows: periods
      .filter(({ reasons }) => reasons.length === 0)
      .map(({ startMs, endMs }) => ({ startMs, endMs })),
    assessedUntilMs: firstGap?.startMs ?? periods.at(-1).endMs,
    frostNights: listFrostNights(hours, fetchedAt, timeZone),
    rain: {
      day: sumRain(weather, 24),
      week: sumRain(weather, 7 * 24),
    },
  };
}
