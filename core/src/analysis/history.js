import { bisectLeft, range, rollup, sort, sum } from 'd3-array';
import { convertDayNumberToKey, getDayNumber } from '../readings/dayNumbers.js';
import { findMetricChunks } from '../datasets/index.js';
import { WHOLE_FIELD } from '../layers/summaries/locateReadings.js';
import { sumGaugesByDay } from '../layers/summaries/rainfall.js';
import { loadLocatedReadings } from '../layers/summaries/summarizeReadings.js';
import { containsDay, createDayPeriod } from '../time/index.js';

const MAX_HISTORY_DAY_COUNT = 64;
/** Each map is one read, and one call when it is first opened. */
const MAX_HISTORY_MAP_COUNT = 16;
const MAX_HISTORY_READING_COUNT = 300000;

/** A chart needs several days or operations, whose rows must be few enough to download. */
export function hasCellHistory({ source, dayKeys, periods, isCategorical, columns }) {
  const isOneOperation = periods.length === 1 && periods[0].isOperation;
  const dailyRowCount = sum(columns, ({ dataset }) => dataset.rowCount) / dayKeys.length;
  return (
    dayKeys.length > 1 &&
    !isCategorical &&
    !isOneOperation &&
    (source === 'maps' || 2 * dailyRowCount <= MAX_HISTORY_READING_COUNT)
  );
}

/**
 * The days of a cell's chart: the block of data days that contains `dayKey`. Blocks are counted
 * from the latest day, so neighbouring days share one, and are halved until their readings fit.
 */
export function selectHistoryPeriod(metric, dayKey, timeZone) {
  const { dayKeys } = metric;
  const isMap = metric.source === 'maps';
  const laterDayCount = Math.max(0, dayKeys.length - 1 - bisectLeft(dayKeys, dayKey));
  for (let dayCount = isMap ? MAX_HISTORY_MAP_COUNT : MAX_HISTORY_DAY_COUNT; ; dayCount /= 2) {
    const blockEnd = dayKeys.length - Math.floor(laterDayCount / dayCount) * dayCount;
    const startIndex = Math.max(0, blockEnd - dayCount);
    const block = dayKeys.slice(startIndex, startIndex + dayCount);
    const period = createDayPeriod(block[0], block.at(-1), timeZone);
    const readingCount = sum(findMetricChunks(metric, period), (chunk) => chunk.readingCount);
    if (isMap || readingCount <= MAX_HISTORY_READING_COUNT || dayCount === 2) return period;
  }
}

function createDailySums() {
  const sumsByCell = new Map();
  const fieldSum = { total: 0, count: 0 };
  const addValue = (value, cellIndex, isInField) => {
    if (!sumsByCell.has(cellIndex)) sumsByCell.set(cellIndex, { total: 0, count: 0 });
    const cellSum = sumsByCell.get(cellIndex);
    cellSum.total += value;
    cellSum.count++;
    if (!isInField) return;
    fieldSum.total += value;
    fieldSum.count++;
  };
  return { sumsByCell, fieldSum, addValue };
}

function sumReadingsByDay({ times, values, cellIndexes, fieldFlags }, timeZone) {
  const sumDay = (indexes) => {
    const sums = createDailySums();
    indexes.forEach((index) => sums.addValue(values[index], cellIndexes[index], fieldFlags[index]));
    return sums;
  };
  return rollup(range(times.length), sumDay, (index) => getDayNumber(times[index], timeZone));
}

function sumRainfallByDay(readings, timeZone) {
  return Array.from(sumGaugesByDay(readings, timeZone), ([dayNumber, gauges]) => {
    const sums = createDailySums();
    gauges.forEach((gauge) => sums.addValue(gauge.total, gauge.cellIndex, true));
    return [dayNumber, sums];
  });
}

function averageSums(sums) {
  const count = sum(sums, (entry) => entry?.count);
  return count > 0 ? sum(sums, (entry) => entry?.total) / count : null;
}

async function loadMapHistories({ loadInput }, { metric, period }) {
  const loadDay = async (dayKey) => {
    const { summary } = await loadInput({ source: metric.source, metricKey: metric.key, dayKey });
    return { dayKey, means: summary.cells.mean, fieldValue: summary.field?.mean ?? null };
  };
  const days = await Promise.all(
    metric.dayKeys.filter((dayKey) => containsDay(period, dayKey)).map(loadDay),
  );
  const getCellHistory = (cellIndex) =>
    days.map(({ means, ...day }) => ({
      ...day,
      cellValue: Number.isNaN(means[cellIndex]) ? null : means[cellIndex],
    }));
  return { getCellHistory };
}

/**
 * Resolves to `getCellHistory(cellIndex)`, which lists `[{ dayKey, cellValue, fieldValue }]`:
 * daily means, or daily totals for rainfall, with null where there is no reading.
 */
export async function loadCellHistories(context, choice) {
  if (choice.metric.source === 'maps') return loadMapHistories(context, choice);
  const locatedReadings = await loadLocatedReadings(context, choice);
  const sumByDay = choice.metric.quantityId === 'rainfall' ? sumRainfallByDay : sumReadingsByDay;
  const days = sort(sumByDay(locatedReadings, context.field.timeZone), ([dayNumber]) => dayNumber);
  const getCellHistory = (cellIndex) =>
    days.map(([dayNumber, { sumsByCell, fieldSum }]) => ({
      dayKey: convertDayNumberToKey(dayNumber),
      cellValue: averageSums([sumsByCell.get(cellIndex), sumsByCell.get(WHOLE_FIELD)]),
      fieldValue: averageSums([fieldSum]),
    }));
  return { getCellHistory };
}
