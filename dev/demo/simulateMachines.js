import { buildGrid, getCell, HOUR_MS, measureCells } from '@barazda/core';
import { range } from 'd3-array';
import { formatRowsCsv, simulateHarvest } from '../../test/fakes/simulateHarvest.js';
import { convertToPoint, getGroundProperties, getProductivity } from './landscape.js';
import { getFarmTimeMs } from './schedule.js';

const COMBINES = [
  { name: 'Combine 1', gain: 1.08, delayS: 12 },
  { name: 'Combine 2', gain: 0.99, delayS: 9 },
];
const HECTARES_PER_COMBINE = 30;

const createYieldFunction = (season) => (position) =>
  season.yieldTonnesPerHa * getProductivity(position, season.harvestYear);

export const mapCellCentroids = (grid, getValue) =>
  range(grid.cellCount).map((cellIndex) => getValue(getCell(grid, cellIndex).centroid, cellIndex));

/** What the weighbridge says: the true mass, without the monitors' errors. */
export function simulateWeighing({ boundary, cellSizeM, areaHa }, season) {
  const grid = buildGrid(boundary, cellSizeM);
  const { mean } = measureCells(grid, mapCellCentroids(grid, createYieldFunction(season)));
  return { massTonnes: Number((mean * areaHa).toFixed(1)), moisturePct: season.moisturePct };
}

/** `simulateHarvest` of a field's season; `options` override its settings. */
export function simulateSeasonHarvest({ boundary, areaHa }, season, options) {
  return simulateHarvest({
    boundary,
    seed: season.harvestYear,
    startMs: getFarmTimeMs(season.firstHarvestDayKey, 12),
    intervalS: 3,
    partWidthShare: 0.06,
    combines: COMBINES.slice(0, Math.ceil(areaHa / HECTARES_PER_COMBINE)),
    getYield: createYieldFunction(season),
    getMoisturePct: (position) =>
      season.moisturePct * (1 + 0.12 * getGroundProperties(position).wetness),
    ...options,
  });
}

/** A harvest that starts at noon and goes on the next day. */
export function formatHarvestLog(field, season) {
  const { rows } = simulateSeasonHarvest(field, season);
  return formatRowsCsv(
    rows.map((row, index) => ({
      ...row,
      timeMs: row.timeMs + (index < rows.length / 2 ? 0 : 20 * HOUR_MS),
      'Elevation (m)': getGroundProperties([row.longitude, row.latitude]).elevationM,
      Crop: season.crop,
    })),
  );
}

/** A spreader that follows `getRate(position)` in kg/ha, until its hopper runs low on two passes. */
export function formatSpreaderLog({ boundary }, { dayKey, treatment }, getRate) {
  const isHopperLow = ([x, y]) => x > 215 && x < 265 && y > 280;
  const { rows } = simulateHarvest({
    boundary,
    startMs: getFarmTimeMs(dayKey, 8),
    widthM: 18,
    speedMps: 3.2,
    intervalS: 2,
    combines: [{ name: 'Spreader', gain: 1.01, delayS: 0 }],
    partWidthShare: 0,
    spikeShare: 0,
    getYield: (position) => getRate(position) * (isHopperLow(convertToPoint(position)) ? 0.6 : 1),
  });
  return formatRowsCsv(
    rows.map((row) => ({
      ...row,
      'Applied rate (kg/ha)': row['Yield (t/ha)'],
      'Work state': row['Header status'],
      Product: treatment.product,
    })),
    ['Applied rate (kg/ha)', 'Distance (m)', 'Width (m)', 'Work state', 'Product'],
  );
}
