import { getQuantity, matchQuantities } from '@barazda/core';
import { splitDateTime } from '../parsing/cells/times.js';
import { hasMeaning } from '../parsing/table/columnNames.js';

const SAMPLE_QUANTITY_IDS = ['sampleId', 'fieldName', 'sampleDepth'];
const LOGGER_QUANTITY_IDS = ['soilTemperature', 'airTemperature', 'rainfall', 'battery'];

/** A pH probe logs the time of day, and a laboratory reports dates. */
export const hasClockTimes = (columns) =>
  columns.some(
    ({ type, sampleCells }) =>
      ['date', 'time'].includes(type) &&
      new Set(sampleCells.map((cell) => splitDateTime(String(cell)).timeOfDayMs || 0)).size > 1,
  );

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
  if (!result || isLogger || hasClockTimes(columns)) return new Map();
  const labels = matchQuantities([
    ...columns.map(({ name }) => ({ name, unit: '', categories: [] })),
    result,
  ]);
  return new Map(
    columns
      .map((column, index) => [column, labels[index].quantityId])
      .filter(([, quantityId]) => SAMPLE_QUANTITY_IDS.includes(quantityId))
      // "Field (ha)" is an area.
      .filter(([{ unit }, quantityId]) => !unit || quantityId === 'sampleDepth'),
  );
}
