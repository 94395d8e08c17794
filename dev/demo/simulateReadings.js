import { buildGrid, computeCentroid, containsPosition, getCell, HOUR_MS } from '@barazda/core';
import { extent, range, sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { simulateWeatherHour } from '../../test/fakes/simulateWeatherHour.js';
import { getDemoTimeMs } from './demoTime.js';
import { convertToPoint, convertToPosition, getGroundProperties } from './landscape.js';

const SWATH_WIDTH_M = 9;
const LOG_DISTANCE_M = 8;
const LOG_INTERVAL_MS = 6000;
const LOG_POINTS_PER_DAY = (9 * HOUR_MS) / LOG_INTERVAL_MS;
const SOIL_DRYING_HOURS = 96;

const createErrorSource = () => randomNormal.source(randomLcg(0.7))();

function createReading(timeMs, metric, value, unit, [lon, lat] = []) {
  return { timeMs, metric, value: Number(value.toFixed(2)), unit, lon, lat };
}

/** The farm points that a combine logs while driving up and down the field. */
function createHarvestPath(boundary) {
  const vertices = boundary.coordinates[0].map(convertToPoint);
  const [minX, maxX] = extent(vertices, ([x]) => x);
  const [minY, maxY] = extent(vertices, ([, y]) => y);
  return range(minX + 2, maxX, SWATH_WIDTH_M)
    .flatMap((x, passIndex) => {
      const pass = range(minY + 1, maxY, LOG_DISTANCE_M).map((y) => [x, y]);
      return passIndex % 2 === 0 ? pass : pass.reverse();
    })
    .filter((point) => containsPosition(boundary, convertToPosition(point)));
}

/** The harvest ends in the evening `daysAgo` days ago, and starts as early as the area requires. */
export function simulateHarvest({ boundary }, { daysAgo, meanYieldTPerHa, meanMoisturePct }) {
  const getError = createErrorSource();
  return createHarvestPath(boundary).flatMap((point, index, points) => {
    const remainingCount = points.length - 1 - index;
    const dayEndMs = getDemoTimeMs(daysAgo + Math.floor(remainingCount / LOG_POINTS_PER_DAY), 18);
    const timeMs = dayEndMs - (remainingCount % LOG_POINTS_PER_DAY) * LOG_INTERVAL_MS;
    const { elevationM, wetness, productivity } = getGroundProperties(point);
    const position = convertToPosition(point);
    return [
      ['Yield', meanYieldTPerHa * (productivity + 0.025 * getError()), 't/ha'],
      ['Grain moisture', meanMoisturePct * (1 + 0.12 * wetness + 0.012 * getError()), '%'],
      ['Elevation', elevationM + 0.02 * getError(), 'm'],
    ].map(([metric, value, unit]) => createReading(timeMs, metric, value, unit, position));
  });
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
