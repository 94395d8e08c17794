import { getQuantity, matchQuantities } from '@barazda/core';
import { splitDateTime } from '../parsing/cells/times.js';
import { hasMeaning } from '../parsing/table/columnNames.js';

const SAMPLE_QUANTITY_IDS = ['sampleId', 'fieldName', 'sampleDepth'];
const LOGGER_QUANTITY_IDS = ['soilTemperature', 'airTemperature', 'rainfall', 'battery'];
/** More depths are readings, such as those of a soil scanner's coulter. */
const MAX_DEPTH_COUNT = 12;

const hasClockTimes = ({ type, sampleCells }) =>
  ['date', 'time'].includes(type) &&
  new Set(sampleCells.map((cell) => splitDateTime(String(cell)).timeOfDayMs || 0)).size > 1;

/**
 * A pH probe logs the time of day, on one field and without a name for each row. `labels` are
 * `[column, quantityId]` pairs.
 */
export function isProbeLog(columns, labels) {
  function namesSamples([{ type, sampleCells }, quantityId]) {
    const nameCount = new Set(sampleCells).size;
    if (quantityId === 'fieldName') return nameCount > 1;
    return quantityId === 'sampleId' && type === 'text' && nameCount === sampleCells.length;
  }
  return columns.some(hasClockTimes) && !labels.some(namesSamples);
}

/**
 * Maps those of a lab table's `columns` that give a sample's id, field or depth to that quantity.
 * They are labels even where they hold numbers. Any other table gives an empty map.
 */
export function proposeSampleColumns(columns) {
  const nameColumn = columns.find(({ name }) => hasMeaning(name, 'metricName'));
  const longMetrics = Array.from(new Set(nameColumn?.sampleCells), (name) => ({
    name: String(name),
    unit: '',
  }));
  const metrics = matchQuantities([...columns, ...longMetrics]);
  const result = metrics.find(({ quantityId }) => getQuantity(quantityId)?.group === 'laboratory');
  const isLogger = metrics.some(({ quantityId }) => LOGGER_QUANTITY_IDS.includes(quantityId));
  if (!result || isLogger) return new Map();
  const matches = matchQuantities([
    ...columns.map(({ name }) => ({ name, unit: '', categories: [] })),
    result,
  ]);
  const labels = columns
    .map((column, index) => [column, matches[index].quantityId])
    .filter(([, quantityId]) => SAMPLE_QUANTITY_IDS.includes(quantityId))
    // "Field (ha)" is an area.
    .filter(([{ unit, type, sampleCells }, quantityId]) =>
      quantityId === 'sampleDepth'
        ? type !== 'number' || new Set(sampleCells).size <= MAX_DEPTH_COUNT
        : !unit,
    );
  return new Map(isProbeLog(columns, labels) ? [] : labels);
}
