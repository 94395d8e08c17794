import {
  addDaysToKey,
  buildGrid,
  createPlanMarkers,
  getDayKey,
  placeSamplePoints,
} from '@barazda/core';
import { zipFiles } from '../../test/support/stickFiles.js';
import { createPrescription } from './createPrescription.js';
import { MAIN_FIELD, TIME_ZONE } from './demoFields.js';
import { findLatestDayKey, listFieldSeasons } from './schedule.js';
import { formatHarvestLog } from './simulateMachines.js';
import { createElevationModel, createNdviScene } from './simulateMaps.js';
import { formatConductivitySurvey, formatLabTable, formatProbeLog } from './simulateReadings.js';

const NDVI_DAYS = ['04-24', '06-12', '07-27'];

/** The day of the sampling plan that the lab table in dev/samples/ answers. */
export const OPEN_SAMPLING_DAY_KEY = '2026-08-04';

/** The markers of a sampling plan with a point per hectare. */
export function createSamplingPlan(field, dayKey) {
  const grid = buildGrid(field.boundary, field.cellSizeM);
  const positions = placeSamplePoints(grid, Math.round(field.areaHa));
  return createPlanMarkers({ field, fields: [], markers: [], dayKey, positions });
}

function createFarmFiles(fields, todayKey) {
  const harvestLogs = fields.flatMap((field) =>
    listFieldSeasons(field, todayKey)
      .slice(-1 - field.logCount, -1)
      .map((season) => [
        `${field.name}/combine-${season.harvestYear}.csv`,
        formatHarvestLog(field, season),
      ]),
  );
  const ndviScenes = NDVI_DAYS.map((day) => findLatestDayKey(day, todayKey)).map((dayKey) => [
    `ndvi-${dayKey}.tif`,
    createNdviScene(fields, dayKey),
  ]);
  const stubbleDayKey = addDaysToKey(
    listFieldSeasons(MAIN_FIELD, todayKey).at(-3).lastHarvestDayKey,
    7,
  );
  const samples = createSamplingPlan(MAIN_FIELD, stubbleDayKey);
  return {
    ...Object.fromEntries([...harvestLogs, ...ndviScenes]),
    [`elevation-${stubbleDayKey}.tif`]: createElevationModel(MAIN_FIELD),
    'lab-results.csv': formatLabTable(samples, stubbleDayKey, { hasCoordinates: true }),
    'soil-conductivity.csv': formatConductivitySurvey(MAIN_FIELD, stubbleDayKey),
    'soil-probes.csv': formatProbeLog(todayKey),
  };
}

/**
 * The `archive` of the files that `fields` have collected; they must include MAIN_FIELD. Call it
 * before any request, since it blocks for longer than an idle connection stays open.
 */
export async function simulateFarm(fields, todayKey = getDayKey(Date.now(), TIME_ZONE)) {
  const { spreaderLog, ...prescription } = await createPrescription(MAIN_FIELD, todayKey);
  const archive = zipFiles({ ...createFarmFiles(fields, todayKey), 'spreader.csv': spreaderLog });
  return { fields, todayKey, prescription, archive };
}
