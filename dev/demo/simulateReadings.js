import { addDaysToKey, buildGrid, computeCentroid, HOUR_MS } from '@barazda/core';
import { range, sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { formatRowsCsv } from '../../test/fakes/simulateHarvest.js';
import { simulateWeatherHour } from '../../test/fakes/simulateWeatherHour.js';
import { formatReadingsCsv } from './formatReadingsCsv.js';
import {
  convertToPosition,
  getGroundProperties,
  HOLLOW_POINT,
  LOAM_POINT,
  SAND_RIDGE_POINT,
} from './landscape.js';
import { getFarmTimeMs } from './schedule.js';
import { mapCellCentroids } from './simulateMachines.js';

const LOGGED_DAY_COUNT = 30;
const SOIL_RESPONSE_HOURS = 96;
const NITRATE_DETECTION_LIMIT = 3;
const PROBE_POINTS = {
  'Hollow probe': HOLLOW_POINT,
  'Ridge probe': SAND_RIDGE_POINT,
  'Loam probe': LOAM_POINT,
};

const createErrorSource = () => randomNormal.source(randomLcg(0.7))();

const listLoggedTimes = (todayKey, stepHours) =>
  range(
    getFarmTimeMs(addDaysToKey(todayKey, -LOGGED_DAY_COUNT), 0),
    getFarmTimeMs(todayKey, 0),
    stepHours * HOUR_MS,
  );

/** The simulated weather, so that the sensors agree with the Weather layer. */
const getWeatherHour = ([longitude, latitude], timeMs) =>
  simulateWeatherHour({ timeMs, latitude, longitude });

/** Hourly readings without coordinates, which apply to the whole field. */
export function formatRainGaugeLog({ boundary }, todayKey) {
  const position = computeCentroid(boundary);
  return formatReadingsCsv(
    listLoggedTimes(todayKey, 1).map((timeMs) => ({
      timeMs,
      metric: 'Rainfall',
      value: getWeatherHour(position, timeMs).precipMm,
      unit: 'mm',
    })),
  );
}

export function formatProbeLog(todayKey) {
  const rows = listLoggedTimes(todayKey, 6).flatMap((timeMs) => {
    const hours = range(3 * SOIL_RESPONSE_HOURS).map((ageHours) =>
      getWeatherHour(convertToPosition(LOAM_POINT), timeMs - ageHours * HOUR_MS),
    );
    const sumDecayed = (key) =>
      sum(hours, (hour, ageHours) => hour[key] * Math.exp(-ageHours / SOIL_RESPONSE_HOURS));
    const meanMoisturePct = 22 + 1.6 * Math.sqrt(sumDecayed('precipMm'));
    return Object.entries(PROBE_POINTS).map(([name, point]) => {
      const [longitude, latitude] = convertToPosition(point);
      const { wetness } = getGroundProperties([longitude, latitude]);
      return {
        timeMs,
        longitude,
        latitude,
        Probe: name,
        'Soil moisture (%)': meanMoisturePct * (1 + 0.4 * wetness),
        'Soil temperature (°C)': 2 + sumDecayed('tempC') / SOIL_RESPONSE_HOURS - 0.6 * wetness,
      };
    });
  });
  return formatRowsCsv(rows);
}

export function formatConductivitySurvey({ boundary, cellSizeM }, dayKey) {
  const getError = createErrorSource();
  const startMs = getFarmTimeMs(dayKey, 9);
  return formatReadingsCsv(
    mapCellCentroids(buildGrid(boundary, cellSizeM), ([lon, lat], cellIndex) => ({
      timeMs: startMs + 9000 * cellIndex,
      metric: 'Soil EC',
      value: (38 + 20 * getGroundProperties([lon, lat]).wetness + 0.7 * getError()).toFixed(1),
      unit: 'mS/m',
      lon,
      lat,
    })),
  );
}

/** The results for a sampling plan's `markers`. Without coordinates, they join by their names. */
export function formatLabTable(markers, dayKey, { hasCoordinates }) {
  const getError = createErrorSource();
  const rows = markers.map(({ name, geometry: { coordinates } }) => {
    const { sand, hollow, fertility } = getGroundProperties(coordinates);
    const nitrate = 12 + 3 * fertility - 14 * sand + getError();
    return {
      'Sample ID': name,
      Date: dayKey,
      ...(hasCoordinates && {
        Longitude: coordinates[0].toFixed(6),
        Latitude: coordinates[1].toFixed(6),
      }),
      pH: (6.8 + 0.15 * fertility - 1.6 * sand + 0.05 * getError()).toFixed(1),
      'Humus (%)': (2.8 + 0.3 * fertility + 0.7 * hollow - 1.6 * sand).toFixed(2),
      'P2O5 (mg/kg)': Math.round(190 + 45 * fertility - 90 * sand + 6 * getError()),
      'Nitrate (mg/kg)':
        nitrate < NITRATE_DETECTION_LIMIT ? `<${NITRATE_DETECTION_LIMIT}` : nitrate.toFixed(1),
    };
  });
  return [Object.keys(rows[0]), ...rows.map(Object.values), ''].join('\n');
}
