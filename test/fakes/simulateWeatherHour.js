const HOUR_MS = 3_600_000;
const HOURS_PER_YEAR = 365.2425 * 24;
/** Hours from 1 January to the coldest day of the northern year. */
const COLDEST_HOUR = 17 * 24;

/** Pseudo-random value in [0, 1) for an integer. */
function hashInteger(integer, seed) {
  let hash = Math.imul(integer ^ Math.imul(seed, 0x9e3779b1), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Value noise in [0, 1) with one random value per unit of `coordinate`. */
function sampleNoise(coordinate, seed) {
  const index = Math.floor(coordinate);
  const weight = (1 - Math.cos((coordinate - index) * Math.PI)) / 2;
  return hashInteger(index, seed) * (1 - weight) + hashInteger(index + 1, seed) * weight;
}

function roundToTenth(value) {
  return Math.round(value * 10) / 10 + 0;
}

function selectWeatherCode({ precipMm, tempC, cloudiness }) {
  if (precipMm > 0) return tempC < 0.5 ? 71 : 61;
  if (cloudiness > 0.62) return 3;
  return cloudiness > 0.38 ? 2 : 0;
}

/** One hour of a continental climate: a pure function of the time and the location. */
export function simulateWeatherHour({ timeMs, latitude, longitude }) {
  const hourIndex = timeMs / HOUR_MS;
  const hemisphereSign = latitude < 0 ? -1 : 1;
  const season =
    -hemisphereSign * Math.cos((2 * Math.PI * (hourIndex - COLDEST_HOUR)) / HOURS_PER_YEAR);
  const solarHour = (hourIndex + longitude / 15 + 24) % 24;
  const dailyCycle = Math.cos((2 * Math.PI * (solarHour - 15)) / 24);
  const cloudiness = 0.7 * sampleNoise(hourIndex / 31, 1) + 0.3 * sampleNoise(hourIndex / 5, 2);

  const dailyAmplitudeC = (6.5 + 2 * season) * (1 - 0.6 * cloudiness);
  const anomalyC = 9 * (sampleNoise(hourIndex / 90, 3) - 0.5);
  const tempC = roundToTenth(11.5 + 11 * season + anomalyC + dailyAmplitudeC * dailyCycle);
  const precipMm = roundToTenth(Math.max(0, cloudiness - 0.76) * (11 + 4 * season));
  const windMs = 0.9 + 5.5 * sampleNoise(hourIndex / 17, 4) ** 2 + 0.6 * dailyCycle;

  return {
    time: new Date(timeMs).toISOString(),
    tempC,
    precipMm,
    windMs: roundToTenth(windMs),
    windGustMs: roundToTenth(windMs * 1.6 + 0.5),
    humidityPct: Math.min(100, Math.round(56 - 10 * season + 30 * cloudiness - 14 * dailyCycle)),
    weatherCode: selectWeatherCode({ precipMm, tempC, cloudiness }),
    isDay: Math.abs(solarHour - 12) < 6 + 1.8 * season,
  };
}
