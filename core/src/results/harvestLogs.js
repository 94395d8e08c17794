import { groups, sum } from 'd3-array';
import { measureCells } from '../grid/index.js';
import { getHarvestSelection } from '../layers/harvestPeriods.js';
import { computeMeanMoisture } from '../operations/figures.js';
import { DAY_MS } from '../time/index.js';

/** From an early first cut to a harvest that stood over the winter. */
const MAX_SEASON_MS = 330 * DAY_MS;

/** The sum of `layers` in each cell, and NaN where none of them has a value. */
export function sumLayerValues([firstLayer, ...otherLayers]) {
  return otherLayers.reduce(
    (totals, { values }) =>
      totals.map((total, index) =>
        Number.isNaN(total) ? values[index] : total + (values[index] || 0),
      ),
    firstLayer.values,
  );
}

/** Shrinkage is linear within a tenth of a percent of moisture, so merging changes no total. */
function mergeParts(parts) {
  const getLabels = ({ amount, loggedAmount, areaHa, moisturePct, fileName, machine, ...labels }) =>
    labels;
  const getKey = (part) => JSON.stringify([getLabels(part), Math.floor(part.moisturePct * 10)]);
  return groups(parts, getKey).map(([, equalParts]) => ({
    ...getLabels(equalParts[0]),
    amount: sum(equalParts, ({ amount }) => amount),
    areaHa: sum(equalParts, ({ areaHa }) => areaHa),
    moisturePct: computeMeanMoisture(equalParts),
  }));
}

/** The log of the last of `layers`. */
function createLog(grid, layers) {
  const { period, summary } = layers.at(-1);
  const { id, operationType, firstDayKey, lastDayKey } = period;
  const joinedAreasHa = {};
  layers.slice(0, -1).forEach((earlierLayer, index) => {
    if (period.startMs - earlierLayer.period.startMs > MAX_SEASON_MS) return;
    const values = sumLayerValues(layers.slice(index));
    joinedAreasHa[earlierLayer.period.id] = measureCells(grid, values).areaHa;
  });
  const { parts, coveredAreaHa } = summary.operation ?? {};
  const measured = parts && { parts: mergeParts(parts), coveredAreaHa };
  return { id, operationType, firstDayKey, lastDayKey, measured, joinedAreasHa };
}

/**
 * The yield `layers` of the harvests in `periods`, and their `logs`: what the totals need of the
 * rows. `joinedAreasHa` has, by an earlier log's id, the ground harvested from that log to this one.
 */
export async function loadHarvestLogs(context, periods) {
  const layers = [];
  // One at a time, since reducing a harvest can take a third of the server's memory.
  for (const period of periods) layers.push(await context.loadInput(getHarvestSelection(period)));
  const logs = layers.map((_, index) => createLog(context.grid, layers.slice(0, index + 1)));
  return { layers, logs };
}
