import { clampValue } from '../clampValue.js';
import { createLocalFrame } from '../geometry/index.js';
import { createFlags, estimatePositiveMedian, sumValues } from './arrays.js';
import { findOperationColumns } from './operationColumns.js';
import { readSeries } from './readSeries.js';
import { measureStep, traceRows } from './traceRows.js';

export const SQUARE_METERS_PER_HECTARE = 10_000;

/** Grain keeps arriving for this long after the header is lifted. */
const MAX_RUN_OUT_MS = 30_000;
/** Moisture explains a smaller difference between two sums of one harvest; a wrong unit does not. */
const MAX_SUM_RATIO = 1.5;
/** Wider than a header or a boom, so that adjacent passes leave no square empty. */
const SQUARE_SIZES_M = { harvest: 15, sowing: 20, application: 40 };

function measureTravel({ duration, distance, speed }, { points, pointIndexes }) {
  const durations = new Float32Array(pointIndexes.length);
  const distances = new Float32Array(pointIndexes.length);
  for (let row = 0; row < pointIndexes.length; row++) {
    const metersPerSecond = speed && speed[row] >= 0 ? speed[row] / 3.6 : NaN;
    const seconds =
      duration && duration[row] > 0 ? duration[row] : points.durations[pointIndexes[row]];
    const meters = distance && distance[row] >= 0 ? distance[row] : metersPerSecond * seconds;
    distances[row] = meters >= 0 ? meters : points.distances[pointIndexes[row]];
    durations[row] = seconds || (metersPerSecond > 0 ? distances[row] / metersPerSecond : NaN);
  }
  return { durations, distances };
}

/** Some exports repeat the whole implement's width on the row of each of its sections. */
function computeSectionWidths(widths, trace) {
  const { order, pointIndexes, points } = trace;
  if (!widths || points.xs.length === order.length) return widths;
  const spacings = new Float32Array(order.length);
  let maxSectionCount = 1;
  for (let index = 1, count = 1; index < order.length; index++) {
    count = pointIndexes[order[index]] === pointIndexes[order[index - 1]] ? count + 1 : 1;
    if (count > 1) spacings[index] = measureStep(trace, order[index - 1], order[index]);
    maxSectionCount = Math.max(maxSectionCount, count);
  }
  const sectionCount = Math.round(
    estimatePositiveMedian(widths) / estimatePositiveMedian(spacings),
  );
  return sectionCount > 1 && sectionCount <= maxSectionCount
    ? widths.map((widthM) => widthM / sectionCount)
    : widths;
}

/** A swath polygon's area is exact, so its length follows from that and the width. */
function measureSwaths(areasHa, loggedWidths, travelledDistances, maxWidthM) {
  const areasM2 = multiplyColumns(SQUARE_METERS_PER_HECTARE, areasHa);
  const meanWidthM = Math.min(maxWidthM, sumValues(areasM2) / sumValues(travelledDistances));
  const width = areasM2.map((_, row) => loggedWidths?.[row] || meanWidthM);
  return { width, distances: areasM2.map((areaM2, row) => areaM2 / width[row]) };
}

/** The ground that the passes cover, divided by their length. */
function estimatePassSpacing({ xs, ys }, areaFlags, lengthM, squareSizeM) {
  const squares = new Set();
  for (let row = 0; row < xs.length; row++) {
    if (areaFlags[row])
      squares.add(Math.floor(xs[row] / squareSizeM) * 32768 + Math.floor(ys[row] / squareSizeM));
  }
  return clampValue((squares.size * squareSizeM ** 2) / lengthM || 1, 0.5, squareSizeM);
}

/** 1 for a row whose yield is grain: a working row, or a new value just after one. */
function flagGrainRows(times, rates, workFlags, order) {
  const flags = workFlags.slice();
  for (let index = 1, lastWorkMs = -Infinity; index < order.length; index++) {
    const row = order[index];
    if (workFlags[row]) lastWorkMs = times[row];
    else if (
      Math.abs(times[row] - lastWorkMs) <= MAX_RUN_OUT_MS &&
      rates[row] !== rates[order[index - 1]]
    )
      flags[row] = 1;
  }
  return flags;
}

/** `scale` × `values` × `factors` in each row; 0 where one is missing or negative, or `flags` is 0. */
function multiplyColumns(scale, values, factors, flags) {
  const products = new Float32Array(values.length);
  const roundedScale = Math.fround(scale);
  for (let row = 0; row < values.length; row++) {
    const factor = factors ? factors[row] : 1;
    if (values[row] > 0 && factor > 0 && (!flags || flags[row]))
      products[row] = Math.fround(roundedScale * values[row]) * factor;
  }
  return products;
}

/** `widths`, with `defaultM` for a missing or negative one. */
function fillWidths(count, widths, defaultM) {
  const filled = new Float32Array(count).fill(defaultM);
  for (let row = 0; widths && row < count; row++) if (widths[row] >= 0) filled[row] = widths[row];
  return filled;
}

/**
 * What each row of a dataset contributes to its operation: `areasHa`, which is 0 while the machine
 * is not working, and `amounts`, in the unit of `rateColumn` times hectares. A harvest's amounts
 * are wet tonnes unless `amountColumn` says otherwise. `isEstimate` says that they rest on a width
 * guessed from the spacing of the passes. Without `rateColumn`, only a flow or mass gives amounts.
 */
export function measureRows(dataset, rateColumn, frame = createLocalFrame(dataset.bounds)) {
  const { operationType, totals, totalsShare } = dataset;
  const count = dataset.times.length;
  const isHarvest = operationType === 'harvest';
  const columns = findOperationColumns(dataset, rateColumn);
  const trace = traceRows(dataset, columns.machine, frame);
  const series = readSeries(dataset, columns, trace.order);
  const { rate: rates, workState, area } = series;
  const loggedWidths = computeSectionWidths(series.width, trace);
  const { durations, distances: travelledDistances } = measureTravel(series, trace);
  const { width, distances } =
    dataset.hasSwathAreas && area
      ? measureSwaths(area, loggedWidths, travelledDistances, SQUARE_SIZES_M[operationType])
      : { width: loggedWidths, distances: travelledDistances };
  const sensorMasses = [
    series.massFlow && multiplyColumns(1 / 3600, series.massFlow, durations),
    series.mass && multiplyColumns(1 / 1000, series.mass),
  ].filter((masses) => masses && sumValues(masses) > 0);

  // A yield of zero can be a crop failure, which only cleaning can tell from driving empty.
  const workFlags = createFlags(
    count,
    (row) => workState?.[row] !== 0 && width?.[row] !== 0 && (isHarvest || rates[row] > 0),
  );
  const areaFlags =
    workState || width
      ? workFlags
      : createFlags(count, (row) => (rates ?? sensorMasses[0])?.[row] > 0);
  const amountsPerMeter = rates
    ? multiplyColumns(
        1 / SQUARE_METERS_PER_HECTARE,
        series.wetYield ?? rates,
        distances,
        isHarvest ? flagGrainRows(dataset.times, rates, workFlags, trace.order) : workFlags,
      )
    : new Float32Array(count);

  const lengthM = sumValues(distances, areaFlags);
  const computeMeanWidth = (areaHa) => (areaHa * SQUARE_METERS_PER_HECTARE) / lengthM;
  const knownWidthM = width
    ? estimatePositiveMedian(width)
    : [
        area && computeMeanWidth(sumValues(area)),
        computeMeanWidth(totals?.area * (totalsShare?.area ?? 1)),
        sensorMasses[0] && sumValues(sensorMasses[0]) / sumValues(amountsPerMeter),
      ].find((widthM) => widthM > 0 && widthM <= 2 * SQUARE_SIZES_M[operationType]);
  const widths = fillWidths(
    count,
    width,
    knownWidthM ?? estimatePassSpacing(trace, areaFlags, lengthM, SQUARE_SIZES_M[operationType]),
  );

  const rateAmounts = multiplyColumns(1, amountsPerMeter, widths);
  const rateTotal = sumValues(rateAmounts);
  const masses = sensorMasses.find(
    (values) =>
      rateTotal === 0 ||
      Math.abs(Math.log(sumValues(values) / rateTotal)) < Math.log(MAX_SUM_RATIO),
  );
  return {
    columns,
    ...trace,
    rates,
    moistures: series.grainMoisture ?? series.dryMatter?.map((share) => share && 100 - share),
    hasWorkState: Boolean(workState),
    hasSpeed: Boolean(series.distance ?? series.speed),
    workFlags,
    durations,
    distances,
    widths,
    areasHa: multiplyColumns(1 / SQUARE_METERS_PER_HECTARE, distances, widths, areaFlags),
    amounts: masses ?? rateAmounts,
    amountColumn: masses ? null : (series.wetYield && columns.wetYield) || rateColumn,
    isEstimate: !masses && !knownWidthM,
  };
}

/** Adds a yield from flow, distance and width to a harvest that has a flow but no yield. */
export function addDerivedYield(dataset) {
  const { operationType, columns, bounds, isStandardFormat } = dataset;
  const hasYield = columns.some(({ quantityId }) => quantityId === 'yield');
  if (operationType !== 'harvest' || hasYield || isStandardFormat || !bounds) return dataset;
  const { amounts, distances, widths } = measureRows(dataset);
  if (sumValues(amounts) === 0) return dataset;
  const computeYield = (amount, row) => {
    const areaM2 = distances[row] * widths[row];
    return areaM2 > 0 ? Math.round((1000 * amount * SQUARE_METERS_PER_HECTARE) / areaM2) / 1000 : 0;
  };
  const column = {
    name: 'Yield',
    unit: 't/ha',
    quantityId: 'yield',
    moistureBasis: 'wet',
    isPrimary: true,
    isDerived: true,
    values: Float64Array.from(amounts, computeYield),
  };
  return { ...dataset, columns: [...columns, column] };
}
