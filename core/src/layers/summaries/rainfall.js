import { group, mean, range, rollup, sum } from 'd3-array';
import { computeDistanceM } from '../../geometry/index.js';
import { getPositionKey } from '../../readings/columns.js';
import { getDayNumber } from '../../readings/dayNumbers.js';
import { WHOLE_FIELD } from './locateReadings.js';

/** A station that logs its GPS position with every reading drifts by up to this distance. */
const MAX_GAUGE_DRIFT_M = 10;
/** A file with more gauges is a raster, such as radar rainfall, whose positions do not drift. */
const MAX_DRIFTING_GAUGE_COUNT = 50;

/** Sums the readings at `indexes`, all from one device, per gauge. */
function sumGauges(readings, indexes) {
  const { times, values, longitudes, latitudes, cellIndexes, fieldFlags } = readings;
  const gauges = [];
  const gaugesByPosition = new Map();
  const resolveGauge = (index) => {
    const position = [longitudes[index], latitudes[index]];
    const isSameGauge = (gauge) =>
      gauge.lastMs !== times[index] &&
      computeDistanceM(gauge.position, position) <= MAX_GAUGE_DRIFT_M;
    const driftedGauge = gauges.length <= MAX_DRIFTING_GAUGE_COUNT && gauges.find(isSameGauge);
    if (driftedGauge) return driftedGauge;
    const cellIndex = cellIndexes[index];
    gauges.push({ position, cellIndex, isOnField: fieldFlags[index] || cellIndex >= 0, total: 0 });
    return gauges.at(-1);
  };
  for (const index of indexes) {
    const positionKey = getPositionKey(longitudes[index], latitudes[index]);
    if (!gaugesByPosition.has(positionKey)) gaugesByPosition.set(positionKey, resolveGauge(index));
    const gauge = gaugesByPosition.get(positionKey);
    gauge.total += values[index];
    gauge.lastMs = times[index];
  }
  return gauges;
}

function addDailyCellTotals(cellTotals, gauges) {
  const gaugesByCell = group(gauges, (gauge) => gauge.cellIndex);
  const fieldWideGauges = gaugesByCell.get(WHOLE_FIELD) ?? [];
  const fieldWideSum = sum(fieldWideGauges, (gauge) => gauge.total);
  const cellIndexes = fieldWideGauges.length > 0 ? cellTotals.keys() : gaugesByCell.keys();
  for (const cellIndex of cellIndexes) {
    if (cellIndex < 0) continue;
    const cellGauges = gaugesByCell.get(cellIndex);
    const cellSum = cellGauges ? sum(cellGauges, (gauge) => gauge.total) : 0;
    const gaugeCount = fieldWideGauges.length + (cellGauges?.length ?? 0);
    cellTotals[cellIndex] = (cellTotals[cellIndex] || 0) + (cellSum + fieldWideSum) / gaugeCount;
  }
}

/** Maps each day number to the `{ cellIndex, total }` of every gauge on the field that reported. */
export function sumGaugesByDay(readings, timeZone) {
  return rollup(
    range(readings.times.length),
    (dayIndexes) =>
      [...group(dayIndexes, (index) => readings.deviceIndexes[index]).values()]
        .flatMap((indexes) => sumGauges(readings, indexes))
        .filter((gauge) => gauge.isOnField),
    (index) => getDayNumber(readings.times[index], timeZone),
  );
}

/**
 * Rainfall of located readings. Each day is summed per gauge and averaged over the gauges, so a
 * second gauge does not double the rain; the days are then added. Without a gauge, `fieldTotal` is
 * null and a cell's total is NaN.
 */
export function computeRainfallTotals(readings, cellCount, timeZone) {
  const cellTotals = new Float64Array(cellCount).fill(NaN);
  let fieldTotal = null;
  let gaugeCount = 0;
  for (const gauges of sumGaugesByDay(readings, timeZone).values()) {
    if (gauges.length === 0) continue;
    addDailyCellTotals(cellTotals, gauges);
    fieldTotal = (fieldTotal ?? 0) + mean(gauges, (gauge) => gauge.total);
    gaugeCount = Math.max(gaugeCount, gauges.length);
  }
  return { cellTotals, fieldTotal, gaugeCount };
}
