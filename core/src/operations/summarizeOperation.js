import { max, range, sum } from 'd3-array';
import { createLocalFrame } from '../geometry/index.js';
import { getCellGround, measureCells } from '../grid/index.js';
import { concatenateColumns, createFlags, listFlaggedIndexes } from './arrays.js';
import { buildTrack } from './buildTrack.js';
import { cleanHarvest } from './cleaning/cleanHarvest.js';
import { FLAGS, OFF_CROP_FLAGS, REMOVAL_REASONS } from './cleaning/reasons.js';
import { computeFieldParts, getAmountBasis } from './fieldTotals.js';
import { computeMeanMoisture } from './figures.js';
import { findRepeatedLogs } from './findRepeatedLogs.js';
import { mapSwaths } from './mapSwaths.js';
import { measureRows } from './measureRows.js';
import { listRateColumns } from './operationColumns.js';

/** Enough to show where each reason applies, in about 15 kB. */
const MAX_LISTED_POINT_COUNT = 3000;
/** A log that holds less of its task's total does not show all of the ground that was worked. */
const MIN_LOGGED_SHARE = 0.5;

function measureDatasets(datasets, grid, frame) {
  const logs = datasets
    .map((dataset) => {
      const measures = measureRows(
        dataset,
        dataset.rateColumn ?? listRateColumns(dataset)[0],
        frame,
      );
      const { parts, ...share } = computeFieldParts(dataset, measures, grid.boundary);
      const { importId, fileName, times, totals } = dataset;
      return {
        importId,
        fileName,
        times,
        hasTotals: Boolean(totals),
        measures,
        ...share,
        parts: parts.map((part) => ({ ...part, fileName })),
      };
    })
    .filter(({ parts }) => parts.length > 0);
  // The task of a neighbouring field turns on this one.
  const ownLogs = logs.filter(({ isPassingThrough }) => !isPassingThrough);
  return ownLogs.length > 0 ? ownLogs : logs;
}

/** The points of all `logs` as one `track`, and their `rows` with `pointIndexes` into it. */
function joinLogs(logs, labels) {
  let offset = 0;
  const tables = logs.map((log) => {
    const track = buildTrack(log, labels);
    const { xs, ys, widths, distances, rates, workFlags, pointIndexes } = log.measures;
    const addOffset = (indexes) => (offset ? indexes.map((index) => index + offset) : indexes);
    const { insideFlags } = log;
    const flags = createFlags(
      workFlags.length,
      (row) => (workFlags[row] ? 0 : FLAGS.notWorking) | (insideFlags[row] ? 0 : FLAGS.outside),
    );
    const rows = {
      xs,
      ys,
      widths,
      distances,
      rates,
      flags,
      pointIndexes: addOffset(pointIndexes),
    };
    track.segments = addOffset(track.segments);
    offset += track.xs.length;
    return { rows, track };
  });
  return {
    track: concatenateColumns(tables.map(({ track }) => track)),
    rows: concatenateColumns(tables.map(({ rows }) => rows)),
  };
}

/** Gives each row its point's direction, flags and, if there are any, cleaned `pointValues`. */
function applyTrack({ pointIndexes, flags, rates }, track, pointValues, disabledFlags) {
  const { flags: pointFlags, directions: pointDirections } = track;
  const [directions, values] = range(2).map(() => new Float32Array(flags.length).fill(NaN));
  const [removalFlags, workedFlags] = range(2).map(() => new Uint8Array(flags.length));
  for (let row = 0; row < flags.length; row++) {
    const point = pointIndexes[row];
    const rowFlags = flags[row] | pointFlags[point];
    removalFlags[row] = rowFlags & ~disabledFlags;
    workedFlags[row] = rowFlags & OFF_CROP_FLAGS ? 0 : 1;
    directions[row] = pointDirections[point];
    if (!removalFlags[row]) values[row] = pointValues ? pointValues[point] : rates[row];
  }
  return { directions, values, removalFlags, workedFlags };
}

/** By reason: its `count` of rows, and a sample of them as `steps` east and north in whole metres. */
function listRemovals({ xs, ys, removalFlags }) {
  const removals = REMOVAL_REASONS.map((reason) => ({ reason, count: 0, steps: [], x: 0, y: 0 }));
  const removedRows = listFlaggedIndexes(removalFlags);
  const stride = Math.ceil(removedRows.length / MAX_LISTED_POINT_COUNT);
  for (const row of removedRows) {
    const removal = removals[Math.log2(removalFlags[row] & -removalFlags[row])];
    if (removal.count++ % stride > 0 || removal.reason === 'outside') continue;
    const [x, y] = [Math.round(xs[row]), Math.round(ys[row])];
    removal.steps.push(x - removal.x, y - removal.y);
    Object.assign(removal, { x, y });
  }
  return removals.map(({ reason, count, steps }) => ({ reason, count, steps }));
}

/** The `[lon, lat]` of each listed row of one item of an operation's `removals`. */
export function listRemovedPositions(grid, { steps }) {
  const frame = createLocalFrame(grid.origin);
  const positions = [];
  for (let index = 0, x = 0, y = 0; index < steps.length; index += 2) {
    positions.push(frame.toPosition([(x += steps[index]), (y += steps[index + 1])]));
  }
  return positions;
}

/**
 * Without any measured width, the map is the better measure: its mean times its area. The parts
 * then have the moisture basis of the mapped column, even if a wet yield was summed.
 */
function scaleEstimates(logs, { areaHa, mean }) {
  const parts = logs.flatMap((log) =>
    log.parts.map((part) => ({ ...part, ...getAmountBasis(log.measures.columns.rate) })),
  );
  const amountScale = (mean * areaHa) / sum(parts, (part) => part.amount) || 0;
  const areaScale = areaHa / sum(parts, (part) => part.areaHa) || 0;
  return parts.map((part) => ({
    ...part,
    amount: part.amount * amountScale,
    areaHa: part.areaHa * areaScale,
  }));
}

/**
 * Reduces the `datasets` of one operation to the cleaned `values` of
 * the cells and an `operation` for `computeFigures`. Neither depends on the crop or on weighings,
 * so those can change without the rows. `operation` is null if nothing was done on the field.
 */
export function summarizeOperation({ grid, datasets, disabledRules = [] }) {
  const frame = createLocalFrame(grid.origin);
  const allLogs = measureDatasets(datasets, grid, frame);
  if (allLogs.length === 0)
    return { values: new Float64Array(grid.cellCount).fill(NaN), operation: null };

  const [{ operationType }] = datasets;
  const isHarvest = operationType === 'harvest';
  const repeatedLogs = findRepeatedLogs(allLogs, operationType);
  const logs = allLogs.filter((log) => !repeatedLogs.includes(log));
  const parts = logs.flatMap((log) => log.parts);
  const machineNames = [];
  const { track, rows } = joinLogs(logs, {
    machineNames,
    varietyNames: [],
    moisturePct: computeMeanMoisture(parts),
  });
  const machines = machineNames.map((name) => {
    const unnamedLog = logs.find(({ importId }) => importId === name);
    return { name: unnamedLog?.fileName ?? name, isNamed: !unnamedLog };
  });
  const cleaning = isHarvest ? cleanHarvest(track, machines, disabledRules) : null;

  const disabledFlags = sum(new Set(disabledRules), (rule) => FLAGS[rule]);
  Object.assign(rows, applyTrack(rows, track, cleaning?.values, disabledFlags));
  const values = mapSwaths(grid, frame, rows);

  const map = measureCells(grid, values);
  const loggedShare = sum(parts, (part) => part.loggedAmount) / sum(parts, (part) => part.amount);
  const fieldAreaHa = sum(getCellGround(grid).areasHa);
  const operation = {
    parts: logs.every(
      ({ measures, parts: [part] }) => measures.isEstimate && part.origin === 'estimate',
    )
      ? scaleEstimates(logs, map)
      : parts,
    coveredAreaHa: loggedShare < MIN_LOGGED_SHARE ? fieldAreaHa : map.areaHa,
    rowCount: rows.xs.length,
    hasVersion1Data: datasets.some(({ isVersion1 }) => isVersion1),
    repeatedFileNames: [...new Set(repeatedLogs.map(({ fileName }) => fileName))],
    removals: listRemovals(rows),
    corrections: (cleaning ? machines : []).map(({ name }, index) => ({
      machine: name,
      delayS: cleaning.delaysS[index],
      factor: cleaning.factors[index],
    })),
  };
  return { values, operation: max(values) >= 0 ? operation : null };
}
