import { aggregateCells, aggregateField } from './aggregateReadings.js';
import { computeRainfallTotals } from './rainfall.js';

/**
 * Everything shown for one metric and period: `cells` (one array per statistic), `field` (null
 * without readings inside the boundary) and `rainfall` (null for other metrics).
 */
export function summarizeReadings(locatedReadings, { role, cellCount, timeZone }) {
  const cells = aggregateCells(locatedReadings, cellCount);
  const field = aggregateField(locatedReadings);
  if (role !== 'rainfall') return { cells, field, rainfall: null };
  const { cellTotals, ...rainfall } = computeRainfallTotals(locatedReadings, cellCount, timeZone);
  return { cells: { ...cells, total: cellTotals }, field, rainfall };
}
