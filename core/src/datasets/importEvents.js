import { isListedUnder } from '../records/eventFilters.js';
import { DOCUMENT_FORMAT } from '../schemas/formats.js';
import { getEstimateKey } from '../soil/getEstimateKey.js';
import { addDaysToKey } from '../time/index.js';
import { convertDayNumbersToKeys, listDatasets, listDayNumbers } from './listDatasets.js';
import { buildMetricCatalog } from './metricCatalog.js';

/** The days on which a finished import has rows, ascending. */
function listImportDayKeys(record, timeZone) {
  return convertDayNumbersToKeys(
    listDatasets([record]).flatMap((dataset) => listDayNumbers(dataset, dataset.dayRuns, timeZone)),
  );
}

function joinDayKeys(dayKeys) {
  const periods = [];
  for (const dayKey of dayKeys) {
    const period = periods.at(-1);
    if (period && addDaysToKey(period.lastDayKey, 1) === dayKey) period.lastDayKey = dayKey;
    else periods.push({ firstDayKey: dayKey, lastDayKey: dayKey });
  }
  return periods;
}

/** Its results open as an estimated map. */
const isLabTable = ({ manifest }) =>
  manifest.datasets.every(
    ({ operationType, geometryType, isStationary }) =>
      operationType === 'soilSampling' && geometryType === 'points' && !isStationary,
  );

/** The one Event of a finished import, whose id it shares. `periods` are the days of its data. */
export function createImportEvent(record, timeZone) {
  const { id: importId, fieldId, kind, fileName, rowsOk, rowsRejected, completedAt } = record;
  const metrics = buildMetricCatalog([record], timeZone);
  const metric = metrics.find(({ isCategorical }) => !isCategorical) ?? metrics[0];
  const importDayKeys = listImportDayKeys(record, timeZone);
  // An orthophoto has no metric.
  const {
    source = 'maps',
    key = '',
    dayKeys = importDayKeys,
  } = metric && isLabTable(record)
    ? { key: getEstimateKey(metric), dayKeys: metric.dayKeys }
    : (metric ?? {});
  return DOCUMENT_FORMAT.addVersion({
    fieldId,
    source: kind,
    category: 'import',
    importSummary: {
      importId,
      fileName,
      rowsOk,
      rowsRejected,
      ...(source !== kind && { source }),
      metricKey: key,
      dayKey: dayKeys.at(-1),
      periods: joinDayKeys(importDayKeys),
    },
    createdBy: record.createdBy,
    createdByName: record.createdByName,
    deleted: false,
    occurredAt: completedAt,
    createdAt: completedAt,
    updatedAt: completedAt,
  });
}

/**
 * `eventsByDay` of the month `monthKey`, with each import's Event also on the days of its data.
 * With a `source`, only the imports listed under it are added. The days come from the manifests,
 * because an Event of version 1 does not list them.
 */
export function addImportEvents(eventsByDay, { imports, monthKey, timeZone, source }) {
  const result = new Map(eventsByDay);
  for (const record of imports) {
    const dayKeys = listImportDayKeys(record, timeZone).filter((dayKey) =>
      dayKey.startsWith(monthKey),
    );
    const event = dayKeys.length > 0 && { ...createImportEvent(record, timeZone), id: record.id };
    if (!event || !isListedUnder(event, source)) continue;
    for (const dayKey of dayKeys) {
      const events = result.get(dayKey) ?? [];
      if (!events.some(({ id }) => id === record.id)) result.set(dayKey, [...events, event]);
    }
  }
  return result;
}
