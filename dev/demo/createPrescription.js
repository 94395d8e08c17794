import {
  buildGrid,
  createLayer,
  createZones,
  findNearestCellIndex,
  serializeZoneMap,
} from '@barazda/core';
import { mean } from 'd3-array';
import { getProductivity } from './landscape.js';
import { listFieldSeasons } from './schedule.js';
import { formatSpreaderLog, mapCellCentroids } from './simulateMachines.js';

/** Shares of the flat rate, from the weakest zone to the strongest. */
const RATE_FACTORS = [0.6, 0.9, 1.1];
const ZONE_SETTINGS = { method: 'naturalBreaks', zoneCount: RATE_FACTORS.length, minAreaHa: 1 };
const ZONE_INPUT = {
  selection: { source: 'maps', metricKey: 'relativeYield' },
  label: 'Multi-year relative yield',
};

/** Yield zones, a prescription for the field's latest fertilising, and the spreader's log of it. */
export async function createPrescription(field, todayKey) {
  const grid = buildGrid(field.boundary, field.cellSizeM);
  const seasons = listFieldSeasons(field, todayKey);
  const values = mapCellCentroids(grid, (position) =>
    mean(seasons.slice(0, -1), ({ harvestYear }) => getProductivity(position, harvestYear)),
  );
  const layer = createLayer({ metric: { isPerformance: true }, values: Float32Array.from(values) });
  const zones = await createZones(grid, [layer], ZONE_SETTINGS, { translate: String });

  const isDoneFertilising = ({ treatment, dayKey }) =>
    treatment.jobType === 'fertilising' && dayKey < todayKey;
  const { harvestYear, jobs } = seasons.findLast((season) => season.jobs.some(isDoneFertilising));
  const job = jobs.find(isDoneFertilising);
  const { product, dose: flatRate, doseUnit: rateUnit } = job.treatment;
  const rates = RATE_FACTORS.map((factor) => 10 * Math.round((factor * flatRate) / 10));
  const getRate = (position) => rates[zones.zoneIndexes[findNearestCellIndex(grid, position)]];
  return {
    harvestYear,
    zoneMap: serializeZoneMap({ ...zones, name: 'Yield zones', inputs: [ZONE_INPUT] }),
    content: { product, rateUnit, rates, flatRate },
    spreaderLog: formatSpreaderLog(field, job, getRate),
  };
}
