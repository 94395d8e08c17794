import { ascending, descending, group, index, max, min, sum } from 'd3-array';
import {
  QUANTITIES,
  createColumnConverter,
  findQuantityUnit,
  getQuantity,
} from '../quantities/index.js';
import { isOrthophoto } from '../rasters/orthophotos.js';
import { getUnitDimension, normalizeUnit } from '../units/normalizeUnit.js';
import {
  convertDayNumbersToKeys,
  isSensorDeviceDataset,
  listDatasets,
  listDayNumbers,
  listSensorDevices,
} from './listDatasets.js';

/** What a farmer opens a layer for comes first, whatever its group. */
const LEADING_QUANTITY_IDS = ['yield', 'appliedRate', 'soilMoisture', 'rainfall'];
const UNKNOWN_QUANTITY_RANK = QUANTITIES.findIndex(({ id }) => id === 'elevation') - 0.5;

const normalizeName = (name) =>
  name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .trim();

/** Identifies a header regardless of letter case, word separators and convertible units. */
function getHeaderKey({ name, unit, categories }) {
  const dimension = getUnitDimension(unit) ?? `unit:${normalizeUnit(unit)}`;
  return `${normalizeName(name)}|${categories ? 'category' : dimension}`;
}

/** Columns with the same key are one metric: by quantity if they stand for it, else by header. */
export function getMetricKey(column) {
  if (!column.isPrimary) return getHeaderKey(column);
  const quantity = getQuantity(column.quantityId);
  const unit = findQuantityUnit(quantity, column);
  return unit === quantity.unit ? quantity.id : `${quantity.id}:${getUnitDimension(unit)}`;
}

function createMetric(entries, timeZone) {
  const [{ key, dataset, column }] = entries;
  const quantity = getQuantity(column.quantityId);
  const unit = column.isPrimary ? findQuantityUnit(quantity, column) : normalizeUnit(column.unit);
  const dayNumbers = entries.flatMap((entry) =>
    listDayNumbers(entry.dataset, entry.column.dayRuns ?? entry.dataset.dayRuns, timeZone),
  );
  return {
    id: `${dataset.source}|${key}`,
    key,
    source: dataset.source,
    name: column.name,
    unit,
    quantityId: column.quantityId,
    isPrimary: column.isPrimary,
    isSummable: quantity?.isSummable ?? false,
    isTelemetry: (quantity?.isTelemetry ?? Boolean(dataset.taskKey)) || Boolean(column.isPartial),
    isCategorical: Boolean(column.categories),
    palette:
      quantity?.palette ?? (getUnitDimension(unit) === 'temperature' ? 'temperature' : 'viridis'),
    hasPositions: entries.some((entry) => entry.dataset.hasPositions),
    dayKeys: convertDayNumbersToKeys(dayNumbers),
    columns: entries.map((entry) => ({ dataset: entry.dataset, columnIndex: entry.columnIndex })),
  };
}

/** The quantity's name or else the header, with the unit where only that separates two metrics. */
export function getMetricLabel({ isPrimary, quantityId, name, unit, hasNamesake }, language) {
  const names = isPrimary ? getQuantity(quantityId).names : { en: name };
  const label = names[language] ?? names.en;
  return hasNamesake && unit ? `${label} (${unit})` : label;
}

function labelMetrics(metrics) {
  const getName = (metric) => `${metric.source}|${normalizeName(getMetricLabel(metric, 'en'))}`;
  return [...group(metrics, getName).values()].flatMap((namesakes) =>
    namesakes
      .map((metric) => ({ ...metric, hasNamesake: namesakes.length > 1 }))
      .map((metric) => ({ ...metric, label: getMetricLabel(metric, 'en') })),
  );
}

function getQuantityRank({ quantityId }) {
  const leadingIndex = LEADING_QUANTITY_IDS.indexOf(quantityId);
  if (leadingIndex >= 0) return leadingIndex - LEADING_QUANTITY_IDS.length;
  return quantityId ? QUANTITIES.indexOf(getQuantity(quantityId)) : UNKNOWN_QUANTITY_RANK;
}

function compareMetrics(first, second) {
  return (
    ascending(first.isTelemetry, second.isTelemetry) ||
    getQuantityRank(first) - getQuantityRank(second) ||
    descending(first.isPrimary, second.isPrimary) ||
    descending(first.hasPositions, second.hasPositions) ||
    descending(first.dayKeys.at(-1), second.dayKeys.at(-1)) ||
    ascending(first.key, second.key)
  );
}

/**
 * Merges the manifests of a field's imports into metrics, most useful first. A metric takes its
 * name from its newest import, and lists its `columns` from the newest import to the oldest.
 */
export function buildMetricCatalog(imports, timeZone, sensorDeviceRecords = []) {
  const devicesById = index(listSensorDevices(imports, sensorDeviceRecords), ({ id }) => id);
  const entries = listDatasets(imports).flatMap((stored) => {
    if (isOrthophoto(stored)) return [];
    const device = isSensorDeviceDataset(stored) ? devicesById.get(stored.deviceId) : null;
    const dataset = {
      ...stored,
      device,
      hasPositions: stored.hasPositions || Boolean(device?.position),
      dayKeys: convertDayNumbersToKeys(listDayNumbers(stored, stored.dayRuns, timeZone)),
    };
    return dataset.columns.map((column, columnIndex) => ({
      key: getMetricKey(column),
      dataset,
      column,
      columnIndex,
    }));
  });
  const groups = group(entries, ({ dataset, key }) => `${dataset.source}|${key}`);
  const metrics = Array.from(groups.values(), (metricEntries) =>
    createMetric(metricEntries, timeZone),
  );
  return labelMetrics(metrics.filter(({ dayKeys }) => dayKeys.length > 0)).sort(compareMetrics);
}

/** Also finds a metric by the key of one of its headers, which is what version 1 events hold. */
export function findMetric(catalog, source, key) {
  const metrics = catalog.filter((metric) => metric.source === source);
  const hasHeaderKey = ({ dataset, columnIndex }) =>
    getHeaderKey(dataset.columns[columnIndex]) === key;
  return (
    metrics.find((metric) => metric.key === key) ??
    (key ? metrics.find(({ columns }) => columns.some(hasHeaderKey)) : undefined)
  );
}

/** The count, mean and range of all that a numeric metric's files hold, masked or not. */
export function summarizeMetric({ columns, unit }) {
  const summaries = columns
    .map(({ dataset, columnIndex }) => dataset.columns[columnIndex])
    .filter(({ valueCount }) => valueCount > 0)
    .map((column) => ({ ...column, convertValue: createColumnConverter(column, unit) ?? Number }));
  const valueCount = sum(summaries, (summary) => summary.valueCount);
  return {
    valueCount,
    mean:
      sum(summaries, (summary) => summary.convertValue(summary.mean) * summary.valueCount) /
      valueCount,
    minimum: min(summaries, ({ minimum, convertValue }) => convertValue(minimum)),
    maximum: max(summaries, ({ maximum, convertValue }) => convertValue(maximum)),
  };
}
