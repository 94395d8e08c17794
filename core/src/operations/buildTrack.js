import { range } from 'd3-array';
import { clampValue } from '../clampValue.js';
import { estimatePositiveMedian } from './arrays.js';
import { FLAGS } from './cleaning/reasons.js';
import { MAX_GRAIN_MOISTURE_PCT } from './figures.js';
import { SQUARE_METERS_PER_HECTARE } from './measureRows.js';

/** Stands in for the clock of a file that has dates only. */
const TYPICAL_SPEED_M_PER_S = 1.6;
/** A reading further than this from its file's median is the sensor's fault. */
const MAX_MOISTURE_DEVIATION_PCT = 8;

/** Returns `getFactor(row)`, which brings wet grain to `referencePct`: water is not yield. */
function createMoistureCorrection({ moistures, columns }, referencePct) {
  const usualPct =
    moistures && columns.rate.moistureBasis === 'wet' ? estimatePositiveMedian(moistures) : NaN;
  if (!(usualPct < MAX_GRAIN_MOISTURE_PCT && referencePct)) return () => 1;
  const [low, high] = [
    usualPct - MAX_MOISTURE_DEVIATION_PCT,
    usualPct + MAX_MOISTURE_DEVIATION_PCT,
  ];
  return (row) => (100 - clampValue(moistures[row] || usualPct, low, high)) / (100 - referencePct);
}

/** Returns `getIndex(row)`: the index in `names`, which it extends, of the row's label. */
function createLabelIndexer(column, names, defaultName) {
  const indexes = [];
  const addName = (name = defaultName) =>
    names.includes(name) ? names.indexOf(name) : names.push(name) - 1;
  return (row) => {
    const slot = column ? (column.values[row] + 1) | 0 : 0;
    return (indexes[slot] ??= addName(column?.categories[slot - 1]));
  };
}

/**
 * The points of one dataset with what cleaning reads: `rates`, `flows` (rate × m²/s), `widths`,
 * `speeds` (m/s), `flags`, and indexes into `machineNames` and `varietyNames`, which it extends. A
 * file that names no machine counts as one, under its import's id.
 */
export function buildTrack(
  { importId, measures, insideFlags },
  { machineNames, varietyNames, moisturePct },
) {
  const { points, pointIndexes, columns, workFlags } = measures;
  const count = points.xs.length;
  const getMoistureFactor = createMoistureCorrection(measures, moisturePct);
  const getMachine = createLabelIndexer(columns.machine, machineNames, importId);
  const getVariety = createLabelIndexer(columns.variety, varietyNames, '');
  const [rates, weights, flows, speeds, widths, distances, durations] = range(7).map(
    () => new Float32Array(count),
  );
  const [machines, varieties] = range(2).map(() => new Uint16Array(count));
  const flags = new Uint8Array(count).fill(FLAGS.outside | FLAGS.notWorking);

  for (let row = 0; row < pointIndexes.length; row++) {
    const point = pointIndexes[row];
    const weight = measures.widths[row] || 1e-6;
    const rate = Math.max(0, measures.rates[row]) * getMoistureFactor(row);
    // A derived yield is 0 at a standstill, when its flow goes on.
    flows[point] += columns.rate.isDerived
      ? measures.amounts[row] * getMoistureFactor(row) * SQUARE_METERS_PER_HECTARE
      : rate * measures.distances[row] * measures.widths[row];
    weights[point] += weight;
    rates[point] += ((rate - rates[point]) * weight) / weights[point];
    distances[point] += ((measures.distances[row] - distances[point]) * weight) / weights[point];
    durations[point] = measures.durations[row];
    machines[point] = getMachine(row);
    varieties[point] = getVariety(row);
    if (insideFlags[row]) flags[point] &= ~FLAGS.outside;
    if (!workFlags[row]) continue;
    flags[point] &= ~FLAGS.notWorking;
    widths[point] += measures.widths[row];
  }

  const usualDuration =
    estimatePositiveMedian(durations) ||
    estimatePositiveMedian(distances) / TYPICAL_SPEED_M_PER_S ||
    1;
  for (let point = 0; point < count; point++) {
    durations[point] ||= usualDuration;
    flows[point] /= durations[point];
    speeds[point] = distances[point] / durations[point];
  }
  return {
    ...points,
    rates,
    flows,
    speeds,
    durations,
    distances,
    widths,
    machines,
    varieties,
    flags,
    workStateFlags: new Uint8Array(count).fill(measures.hasWorkState),
    loggedSpeedFlags: new Uint8Array(count).fill(
      measures.hasSpeed || Boolean(columns.rate.isDerived),
    ),
  };
}
