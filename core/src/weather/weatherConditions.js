import { mode } from 'd3-array';

import { getDayRange } from '../time/index.js';

/** The WMO 4677 codes that the Open-Meteo protocol uses. */
const WEATHER_CODES = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  rain: [51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

const PRECIPITATION_CONDITIONS = ['thunderstorm', 'snow', 'rain'];

export function getHourCondition(hour) {
  const hasCode = (condition) => WEATHER_CODES[condition].includes(hour?.weatherCode);
  return Object.keys(WEATHER_CODES).find(hasCode) ?? 'unknown';
}

/** The most severe precipitation of the day, or else the most frequent sky of its daylight hours. */
export function getDayCondition(hours, dayKey, timeZone) {
  const { startMs, endMs } = getDayRange(dayKey, timeZone);
  const dayHours = hours.filter(
    ({ time }) => Date.parse(time) > startMs && Date.parse(time) <= endMs,
  );
  const conditions = dayHours.map(getHourCondition);
  return (
    PRECIPITATION_CONDITIONS.find((condition) => conditions.includes(condition)) ??
    mode(conditions.filter((_, index) => dayHours[index].isDay)) ??
    mode(conditions) ??
    'unknown'
  );
}
