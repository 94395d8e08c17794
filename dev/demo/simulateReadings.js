import { buildGrid, computeCentroid, getCell, HOUR_MS } from '@barazda/core';
import { range, sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { formatRowsCsv, simulateHarvest } from '../../test/fakes/simulateHarvest.js';
import { simulateWeatherHour } from '../../test/fakes/simulateWeatherHour.js';
import { getDemoTimeMs } from './demoTime.js';
import { convertToPoint, getGroundProperties } from './landscape.js';

const SOIL_DRYING_HOURS = 96;

const createErrorSource = () => randomNormal.source(randomLcg(0.7))();

function createReading(timeMs, metric, value, unit, [lon, lat] = []) {
  return { timeMs, metric, value: Number(value.toFixed(2)), unit, lon, lat };
}

/** The CSV of a harvest that starts at noon and goes on the next day, `daysAgo` days ago. */
export function formatDemoHarvest(
  { boundary, crop },
  { daysAgo, meanYieldTPerHa, meanMoisturePct, varieties, ...options },
) {
  const getGround = (position) => getGroundProperties(convertToPoint(position));
  const { rows } = simulateHarvest({
    boundary,
    startMs: getDemoTimeMs(daysAgo + 1, 12),
    intervalS: 3,
    partWidthShare: 0.06,
    getYield: (position) => meanYieldTPerHa * getGround(position).productivity,
    getMoisturePct: (position) => meanMoisturePct * (1 + 0.12 * getGround(position).wetness),
    ...options,
  });
  const [middleX] = convertToPoint(computeCentroid(boundary));
  return formatRowsCsv(
    rows.map((row, index) => {
      const position = [row.longitude, row.latitude];
      return {
        ...row,
        timeMs: row.timeMs + (index < rows.length / 2 ? 0 : 20 * HOUR_MS),
        'Elevation (m)': getGround(position).elevationM,
        Crop: crop,
        Variety: varieties.at(convertToPoint(position)[0] < middleX ? 0 : -1),
      };
    }),
  );
}

/** The rain of the simulated weather, so that the sensors agree with the Weather layer. */
function getHourlyRainMm(boundary, timeMs) {
  const [longitude, latitude] = computeCentroid(boundary);
  return simulateWeatherHour({ timeMs, latitude, longitude }).precipMm;
}

export function simulateSoilScans({ boundary, cellSizeM }, { scanDaysAgo }) {
  const getError = createErrorSource();
  const grid = buildGrid(boundary, cellSizeM);
  return scanDaysAgo.flatMap((daysAgo) => {
    const startMs = getDemoTimeMs(daysAgo, 8);
    const retainedRainMm = sum(
      range(3 * SOIL_DRYING_HOURS),
      (ageHours) =>
        getHourlyRainMm(boundary, startMs - ageHours * HOUR_MS) *
        Math.exp(-ageHours / SOIL_DRYING_HOURS),
    );
    const meanMoisturePct = 21 + 0.08 * daysAgo + 1.6 * Math.sqrt(retainedRainMm);
    return range(grid.cellCount).map((cellIndex) => {
      const { centroid } = getCell(grid, cellIndex);
      const { wetness } = getGroundProperties(convertToPoint(centroid));
      const moisturePct = meanMoisturePct * (1 + 0.3 * wetness) + 0.4 * getError();
      return createReading(startMs + cellIndex * 8000, 'Soil moisture', moisturePct, '%', centroid);
    });
  });
}

/** Hourly readings without coordinates, which apply to the whole field. */
export function simulateRainGauge({ boundary }, { dayCount }) {
  return range(getDemoTimeMs(dayCount, 0), getDemoTimeMs(0, 0), HOUR_MS).map((timeMs) =>
    createReading(timeMs, 'Rainfall', getHourlyRainMm(boundary, timeMs), 'mm'),
  );
}
