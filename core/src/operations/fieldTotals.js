import { groups, maxIndex, merge, sum } from 'd3-array';
import { getBoundaryTest } from '../grid/index.js';
import { getMarginTest } from '../grid/marginTest.js';
import { createFlags, listRuns, sumValues } from './arrays.js';
import { measureRows } from './measureRows.js';
import { LABEL_QUANTITY_IDS, getColumnUnit, listRateColumns } from './operationColumns.js';

/** A task with this much of its flow at one field belongs to that field alone. */
const WHOLE_TASK_SHARE = 0.98;
const WHOLE_SHARE = { amount: 1, area: 1 };
/** A task's moisture that is further from the mean of its rows is its last reading, not its mean. */
const MAX_MOISTURE_OFFSET_PCT = 1.5;

/** By the unit of a rate: the unit of its amount, and the machine's total with its factor. */
export const AMOUNTS_BY_RATE_UNIT = {
  't/ha': { unit: 't', totalId: 'mass', factor: 0.001 },
  'kg/ha': { unit: 'kg', totalId: 'mass', factor: 1 },
  'l/ha': { unit: 'l', totalId: 'volume', factor: 1 },
  'seeds/ha': { unit: 'seeds', totalId: 'seedCount', factor: 1 },
};

/** What `computeFigures` needs to know about an amount that was summed from `column`. */
export const getAmountBasis = (column) => ({
  isAtStandardMoisture: column?.moistureBasis === 'standard',
  bushelWeightLb: column?.bushelWeightLb,
});

const flagRows = ({ longitudes, latitudes }, isIncluded) =>
  createFlags(longitudes.length, (row) => isIncluded(longitudes[row], latitudes[row]));

function computeShare({ amounts, areasHa }, rowFlags) {
  const [amount, area] = [amounts, areasHa].map(
    (values) => sumValues(values, rowFlags) / sumValues(values),
  );
  return { amount: amount >= 0 ? amount : area || 0, area: area || 0 };
}

/**
 * Shares a task's `totals` among its `pieces` of `{ boundary, rowIndexes }`, one for each field that
 * has rows of it. Returns the pieces with their `totalsShare`, the fractions `{ amount, area }`, or
 * one piece with all of their rows if the task belongs to one field.
 */
export function divideTotals(dataset, pieces) {
  const [rateColumn] = listRateColumns(dataset);
  const isDivided = pieces.some(({ rowIndexes }) => rowIndexes.length < dataset.rowCount);
  if (!isDivided || !dataset.totals || !rateColumn || !dataset.bounds) return pieces;

  const measures = measureRows(dataset, rateColumn);
  const shares = pieces.map(({ rowIndexes }) => {
    const rowFlags = new Uint8Array(dataset.rowCount);
    for (const row of rowIndexes) rowFlags[row] = 1;
    return computeShare(measures, rowFlags);
  });
  const mainPiece = pieces[maxIndex(shares, ({ amount }) => amount)];
  if (
    computeShare(measures, flagRows(dataset, getMarginTest(mainPiece.boundary))).amount <
    WHOLE_TASK_SHARE
  ) {
    return pieces.map((piece, index) => ({ ...piece, totalsShare: shares[index] }));
  }
  const rowIndexes = Int32Array.from(merge(pieces.map((piece) => piece.rowIndexes))).sort();
  return [{ ...mainPiece, rowIndexes }];
}

/** A number for each row that identifies its combination of labels. */
function computeLabelKeys(labelColumns, rowCount) {
  const keys = new Float64Array(rowCount);
  for (const { values, categories } of labelColumns) {
    const base = categories.length + 1;
    for (let row = 0; row < rowCount; row++) keys[row] = keys[row] * base + (values[row] + 1 || 0);
  }
  return keys;
}

function addRows(sums, { amounts, areasHa, moistures }, [startRow, endRow]) {
  for (let row = startRow; row < endRow; row++) {
    sums.amount += amounts[row];
    sums.areaHa += areasHa[row];
    // A moisture sensor without a sample logs 0.
    if (moistures && moistures[row] > 0 && moistures[row] < 100) {
      sums.water += amounts[row] * moistures[row];
      sums.testedAmount += amounts[row];
    }
  }
}

function sumByLabels(measures, countedFlags) {
  const { columns } = measures;
  const roles = LABEL_QUANTITY_IDS.filter((role) => columns[role]);
  const keys = computeLabelKeys(
    roles.map((role) => columns[role]),
    countedFlags.length,
  );
  const runs = listRuns(keys, (row) => countedFlags[row]);
  return groups(runs, ([row]) => keys[row]).map(([, labelRuns]) => {
    const [[row]] = labelRuns;
    const labels = Object.fromEntries(
      roles.map((role) => [role, columns[role].categories[columns[role].values[row]]]),
    );
    const sums = { labels, amount: 0, areaHa: 0, water: 0, testedAmount: 0 };
    for (const run of labelRuns) addRows(sums, measures, run);
    return sums;
  });
}

/**
 * What a dataset's `measures` add to the field with `boundary`: `parts`, one for each machine,
 * variety, crop and product, and the rows' `insideFlags`. A part's `origin` is 'totals' (the
 * machine's own), 'sharedTotals', 'rows' or 'estimate'; `loggedAmount` is the sum of its rows.
 */
export function computeFieldParts(dataset, measures, boundary) {
  const { totals, totalsShare } = dataset;
  const { columns, amountColumn, isEstimate } = measures;
  const insideFlags = flagRows(dataset, getBoundaryTest(boundary));
  const nearFlags = insideFlags.includes(0)
    ? flagRows(dataset, getMarginTest(boundary))
    : insideFlags;
  const isWhole = computeShare(measures, nearFlags).amount >= WHOLE_TASK_SHARE;
  // The margin of a task that goes on beyond it is a neighbour's ground.
  const share = isWhole ? WHOLE_SHARE : computeShare(measures, insideFlags);
  const sums = sumByLabels(measures, isWhole ? nearFlags : insideFlags);

  const { totalId, factor } = AMOUNTS_BY_RATE_UNIT[getColumnUnit(columns.rate)];
  const amountShare = share.amount * (totalsShare?.amount ?? 1);
  const areaShare = share.area * (totalsShare?.area ?? 1);
  const hasTotal = totals?.[totalId] > 0;
  const amountScale = hasTotal
    ? (totals[totalId] * factor * amountShare) / sum(sums, ({ amount }) => amount)
    : 1;
  const areaScale =
    totals?.area > 0 ? (totals.area * areaShare) / sum(sums, ({ areaHa }) => areaHa) : 1;
  const totalsOrigin = amountShare === 1 ? 'totals' : 'sharedTotals';
  const rowsOrigin = isEstimate || columns.rate.quantityId === 'targetRate' ? 'estimate' : 'rows';

  const offsetPct =
    totals?.grainMoisture -
    sum(sums, ({ water }) => water) / sum(sums, ({ testedAmount }) => testedAmount);
  const moistureOffsetPct =
    amountShare === 1 && Math.abs(offsetPct) <= MAX_MOISTURE_OFFSET_PCT ? offsetPct : 0;

  const parts = sums.map(({ labels, amount, areaHa, water, testedAmount }) => ({
    ...labels,
    origin: hasTotal ? totalsOrigin : rowsOrigin,
    amount: amount * amountScale || 0,
    loggedAmount: amount,
    areaHa: areaHa * areaScale || 0,
    moisturePct: water / testedAmount + moistureOffsetPct || totals?.grainMoisture || null,
    ...(!hasTotal && getAmountBasis(amountColumn)),
  }));
  return {
    insideFlags,
    isPassingThrough: hasTotal && share.amount < 1 - WHOLE_TASK_SHARE,
    parts: parts.filter(({ amount, areaHa }) => amount > 0 || areaHa > 0),
  };
}

export const canComputeTotals = (dataset) =>
  Boolean(dataset.bounds) && listRateColumns(dataset).length > 0;

/** The hectares that a dataset's machine worked, or undefined if it has no rate or no positions. */
export function computeWorkedAreaHa(dataset) {
  if (!canComputeTotals(dataset)) return undefined;
  const { totals, totalsShare } = dataset;
  const [rateColumn] = listRateColumns(dataset);
  return totals?.area > 0
    ? totals.area * (totalsShare?.area ?? 1)
    : sumValues(measureRows(dataset, rateColumn).areasHa);
}

/**
 * The `{ amount, amountUnit, areaHa, isEstimate }` of a dataset on the field with `boundary`, wet
 * and without cleaning, or null if it is no harvest, sowing or application.
 */
export function computeDatasetTotals(dataset, boundary) {
  if (!canComputeTotals(dataset)) return null;
  const [rateColumn] = listRateColumns(dataset);
  const { parts } = computeFieldParts(dataset, measureRows(dataset, rateColumn), boundary);
  return {
    amount: sum(parts, ({ amount }) => amount),
    amountUnit: AMOUNTS_BY_RATE_UNIT[getColumnUnit(rateColumn)].unit,
    areaHa: sum(parts, ({ areaHa }) => areaHa),
    isEstimate: parts.some(({ origin }) => origin === 'estimate'),
  };
}
