import { PALETTES, createLayer } from '../layers/index.js';
import { getDisplayConversion } from '../units/index.js';
import { getUnitDimension } from '../units/normalizeUnit.js';

function choosePalette({ role, unit }) {
  if (role === 'rainfall' || role === 'soilMoisture') return PALETTES.water;
  return getUnitDimension(unit) === 'temperature' ? PALETTES.temperature : PALETTES.viridis;
}

/** The layer of one statistic of a summary's `cells`, in display units. */
export function createReadingsLayer({ metric, cells, statistic, unitSystem, label }) {
  const { unit, convert } = getDisplayConversion(metric.unit, unitSystem);
  // In a total, the offset of a temperature scale applies once per reading.
  const offset = convert(0);
  const convertTotal = (total, cellIndex) =>
    convert(total) + offset * (cells.counts[cellIndex] - 1);
  const values =
    unit === metric.unit
      ? cells[statistic]
      : cells[statistic].map(statistic === 'total' ? convertTotal : convert);
  return createLayer({ label, unit, values, palette: choosePalette(metric) });
}
