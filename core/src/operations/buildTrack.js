import { clampValue } from '../clampValue.js';
import { estimatePositiveMedian } from './arrays.js';
import { FLAGS } from './cleaning/reasons.js';
import { MAX_GRAIN_MOISTURE_PCT } from './figures.js';
import { SQUARE_METERS_PER_HECTARE } from './measureRows.js';

/** Stands in for the clock of a file that has dates only. */
const TYPICAL_SPEED_M_PER_S = 1.6;
/** A reading further than this from its file's median is the sensor's fault. */
const MAX_MOISTURE_DEVIATION_PCT = 8;

/** Each row's factor that brings wet grain to `referencePct`: water is not yield. */
function computeMoistureFactors({ rates, moistures, columns }, referencePct) {
  const factors = new Float64Array(rates.length).fill(1);
  const usualPct =
    moistures && columns.rate.moistureBasis === 'wet' ? estimatePositiveMedian(moistures) : NaN;
  if (!(usualPct < MAX_GRAIN_MOISTURE_PCT && referencePct)) return factors;
  const low = usualPct - MAX_MOISTURE_DEVIATION_PCT;
  const high = usualPct + MAX_MOISTURE_DEVIATION_PCT;
  for (let row = 0; row < factors.length; row++)
    factors[row] = (100 - clampValue(moistures[row] || usualPct, low, high)) / (100 - referencePct);
  return factors;
}

/** Each point's label in `column`, as an index in `names`, which it extends. */
function indexLabels({ points, pointIndexes }, column, names, defaultName) {
  const addName = (name = defaultName) =>
    names.includes(name) ? names.indexOf(name) : names.push(name) - 1;
  const labels = new Uint16Array(points.xs.length);
  if (!column) return labels.fill(addName());
  const { values, categories } = column;
  const indexes = [];
  for (let row = 0; row < values.length; row++) {
    const slot = (values[row] + 1) | 0;
    labels[pointIndexes[row]] = indexes[slot] ??= addName(categories[slot - 1]);
  }
  return labels;
}

/** Adds up, or averages by width, the rows of each point. */
function mergeRows(measures, insideFlags, moistureFactors) {
  const { pointIndexes, workFlags, rates, amounts, widths, distances, durations } = measures;
  const { isDerived } = measures.columns.rate;
  const count = measures.points.xs.length;
  const weights = new Float32Array(count);
  const merged = {
    rates: new Float32Array(count),
    flows: new Float32Array(count),
    widths: new Float32Array(count),
    distances: new Float32Array(count),
    durations: new Float32Array(count),
    flags: new Uint8Array(count).fill(FLAGS.outside | FLAGS.notWorking),
  };
  for (let row = 0; row < pointIndexes.length; row++) {
    const point = pointIndexes[row];
    const weight = widths[row] || 1e-6;
    const rate = Math.max(0, rates[row]) * moistureFactors[row];
    // A derived yield is 0 at a standstill, when its flow goes on.
    merged.flows[point] += isDerived
      ? amounts[row] * moistureFactors[row] * SQUARE_METERS_PER_HECTARE
      : rate * distances[row] * widths[row];
    weights[point] += weight;
    merged.rates[point] += ((rate - merged.rates[point]) * weight) / weights[point];
    merged.distances[point] +=
      ((distances[row] - merged.distances[point]) * weight) / weights[point];
    merged.durations[point] = durations[row];
    if (insideFlags[row]) merged.flags[point] &= ~FLAGS.outside;
    if (!workFlags[row]) continue;
    merged.flags[point] &= ~FLAGS.notWorking;
    merged.widths[point] += widths[row];
  }
  return merged;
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
  const { points, columns } = measures;
  const count = points.xs.length;
  const merged = mergeRows(measures, insideFlags, computeMoistureFactors(measures, moisturePct));
  const { flows, distances, durations } = merged;
  const speeds = new Float32Array(count);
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
    speeds,
    ...points,
    ...merged,
    machines: indexLabels(measures, columns.machine, machineNames, importId),
    varieties: indexLabels(measures, columns.variety, varietyNames, ''),
    workStateFlags: new Uint8Array(count).fill(measures.hasWorkState),
    loggedSpeedFlags: new Uint8Array(count).fill(
      measures.hasSpeed || Boolean(columns.rate.isDerived),
    ),
  };
}
