import { estimatePositiveMedian } from './arrays.js';
import { LABEL_QUANTITY_IDS, readColumnValues } from './operationColumns.js';

/** How long a value holds when the following rows have none. Settings are logged on change. */
const MEASUREMENT_HOLD_MS = 10_000;
const MEASUREMENT_ROLES = ['rate', 'wetYield', 'massFlow', 'speed', 'grainMoisture', 'dryMatter'];
const SETTING_ROLES = ['width', 'workState'];
/** Monitors log these either per row or as running totals. */
const COUNTER_ROLES = ['distance', 'duration', 'area', 'mass'];
/** A larger value in an area column is the field's area. */
const MAX_ROW_AREA_HA = 0.1;

function holdValues(values, times, order, holdMs) {
  if (!values.includes(NaN)) return values;
  const heldValues = values.slice();
  let last = order[0];
  for (let index = 0; index < order.length; index++) {
    const row = order[index];
    if (!Number.isNaN(values[row])) last = row;
    else if (Math.abs(times[row] - times[last]) <= holdMs) heldValues[row] = values[last];
  }
  return heldValues;
}

function convertCounterToSteps(values, order) {
  const steps = new Float32Array(values.length);
  let [riseCount, fallCount, previous] = [0, 0, NaN];
  for (let index = 0; index < order.length; index++) {
    const row = order[index];
    if (values[row] > previous) {
      steps[row] = values[row] - previous;
      riseCount++;
    } else if (values[row] < previous) fallCount++;
    if (!Number.isNaN(values[row])) previous = values[row];
  }
  return riseCount > 20 * (fallCount + 1) ? steps : values;
}

/** The values of each numeric role that has any, with one value for each row. */
export function readSeries({ times, operationType, hasSwathAreas }, columns, order) {
  const series = {};
  for (const [role, column] of Object.entries(columns)) {
    if (LABEL_QUANTITY_IDS.includes(role)) continue;
    const isSetting =
      SETTING_ROLES.includes(role) || (role === 'rate' && operationType !== 'harvest');
    let values = readColumnValues(column, role);
    if (isSetting || MEASUREMENT_ROLES.includes(role)) {
      values = holdValues(values, times, order, isSetting ? Infinity : MEASUREMENT_HOLD_MS);
    } else if (COUNTER_ROLES.includes(role) && !(hasSwathAreas && role === 'area')) {
      values = convertCounterToSteps(values, order);
    }
    if (role === 'rate' || role === 'workState' || values.some((value) => value > 0))
      series[role] = values;
  }
  if (series.area && estimatePositiveMedian(series.area) > MAX_ROW_AREA_HA) delete series.area;
  // A combine that threshes without ever lowering its header has no header switch.
  if (operationType === 'harvest' && !series.workState?.some((state) => state > 0))
    delete series.workState;
  return series;
}
