// Writes the files in dev/samples/ that follow from the demo farm's ground.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { getZoneOffsetMs } from '@barazda/core';
import { listIsoxmlFiles, zipFiles } from '../../test/support/stickFiles.js';
import {
  CONTRACTED_FIELD,
  defineField,
  DEMO_FIELDS,
  SAMPLED_FIELD,
  TIME_ZONE,
} from './demoFields.js';
import { getFarmTimeMs, getSeason } from './schedule.js';
import { createSamplingPlan, OPEN_SAMPLING_DAY_KEY } from './simulateFarm.js';
import { simulateSeasonHarvest } from './simulateMachines.js';
import { createNdviScene } from './simulateMaps.js';
import { formatConductivitySurvey, formatLabTable } from './simulateReadings.js';

const NEW_FIELD = defineField(
  'Új bérlet',
  CONTRACTED_FIELD.rotationOffset,
  '1370,850 1600,850 1590,1090 1450,1120 1385,1010',
);

function createContractorJob(field, index) {
  const season = getSeason(field, 2026);
  const startMs = getFarmTimeMs(season.lastHarvestDayKey, 11 + 3 * index);
  const { rows, massTonnes } = simulateSeasonHarvest(field, season, {
    startMs,
    widthM: 10,
    speedMps: 2,
    intervalS: 1,
  });
  return {
    ...field,
    massTonnes,
    rowCount: rows.length,
    getRow: (rowIndex) => ({
      wallTimeMs: rows[rowIndex].timeMs + getZoneOffsetMs(startMs, TIME_ZONE),
      position: [rows[rowIndex].longitude, rows[rowIndex].latitude],
      yieldTonnesPerHa: rows[rowIndex]['Yield (t/ha)'],
    }),
  };
}

const samples = createSamplingPlan(SAMPLED_FIELD, OPEN_SAMPLING_DAY_KEY);
const contentsByName = {
  'contractor-stick.zip': zipFiles(
    listIsoxmlFiles([CONTRACTED_FIELD, NEW_FIELD].map(createContractorJob)),
  ),
  'ndvi-2026-05-20.tif': createNdviScene(DEMO_FIELDS, '2026-05-20'),
  'lab-results.csv': formatLabTable(samples, OPEN_SAMPLING_DAY_KEY, { hasCoordinates: false }),
  'soil-conductivity.csv': formatConductivitySurvey(SAMPLED_FIELD, OPEN_SAMPLING_DAY_KEY),
};
for (const [name, content] of Object.entries(contentsByName)) {
  writeFileSync(path.join(import.meta.dirname, '../samples', name), content);
}
