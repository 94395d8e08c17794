import { measureCells } from '../../grid/index.js';
import {
  describeOperation,
  listCleaningSettings,
  parseDisabledRules,
} from '../../operations/index.js';
import { listOperations } from '../../operations/listOperations.js';
import { listRateColumns } from '../../operations/operationColumns.js';
import { assignWeighings } from '../../operations/weighings.js';
import { listSeasons } from '../../seasons/index.js';
import { hashSummaryInputs, hashValue } from '../summaries/storedSummaries.js';
import { createReadingProvider } from './readingProviders.js';

/** A machine that logs for longer, such as an irrigator, is read day by day like a sensor. */
const MAX_OPERATION_DAY_COUNT = 31;
/** Fewer rows without a width, flow or totals are samples or plots, and not a machine's log. */
const MIN_LOG_ROW_COUNT = 50;
const CLEANED_STATISTICS = ['cleaned', 'mean', 'minimum', 'maximum'];

function isRateColumn({ dataset, columnIndex }) {
  const { hasPositions, isStationary, isVersion1, operationType, columns } = dataset;
  const isMovingMachine =
    hasPositions && !isStationary && (!isVersion1 || operationType === 'harvest');
  const isLog =
    dataset.rowCount >= MIN_LOG_ROW_COUNT ||
    dataset.totals ||
    columns.some(({ quantityId }) => ['width', 'massFlow'].includes(quantityId));
  return isMovingMachine && isLog && listRateColumns(dataset).includes(columns[columnIndex]);
}

/** The operations of a metric. One that `isCleaned` has totals, and its raw values as other statistics. */
function listPeriods({ columns, dayKeys, quantityId }, translate, field) {
  const metricDayKeys = new Set(dayKeys);
  const entries = columns.filter(
    ({ dataset, columnIndex }) => dataset.columns[columnIndex].valueCount > 0,
  );
  const rateDatasetIds = new Set(entries.filter(isRateColumn).map(({ dataset }) => dataset.id));
  const hasRate = (datasetId) => rateDatasetIds.has(datasetId);
  const datasets = entries.map(({ dataset }) => ({
    ...dataset,
    dayKeys: dataset.dayKeys.filter((dayKey) => metricDayKeys.has(dayKey)),
  }));
  return listOperations(datasets, field.areaHa).map((operation) => {
    const { datasetIds } = operation;
    const isOperation = operation.dayKeys.length <= MAX_OPERATION_DAY_COUNT;
    // A target stands in for the applied rate only where no file has that.
    const isCleaned =
      isOperation &&
      (quantityId === 'targetRate' ? datasetIds.every(hasRate) : datasetIds.some(hasRate));
    return {
      ...operation,
      label: translate('readings.wholePeriod.machine'),
      isOperation,
      isDefault: isOperation,
      isCleaned,
      ...(isCleaned && {
        statistics: CLEANED_STATISTICS.map((value) => ({
          value,
          label: translate(`operations.statistics.${value}`),
        })),
      }),
    };
  });
}

function listWeighingEntries({ field, harvestEntries = [] }, { metric, period }) {
  const periods = metric.periods.filter(
    ({ isCleaned, operationType }) => isCleaned && operationType === 'harvest',
  );
  return (
    assignWeighings(periods, harvestEntries, field).find(({ id }) => id === period.id)?.entries ??
    []
  );
}

const readingProvider = createReadingProvider('machine', listPeriods);

/** Adds to a cleaned layer its `operation`, and scales its values to that operation's rate. */
export const machineProvider = {
  ...readingProvider,

  /** A context without `cleaningSettings` takes the request's rules, which may not have synced yet. */
  resolveSettings({ cleaningSettings }, { period }, selection) {
    const settings = cleaningSettings
      ? listCleaningSettings(cleaningSettings, period)[0]
      : selection;
    const disabledRules = parseDisabledRules(settings?.disabledRules).join();
    return period.isCleaned && disabledRules ? { disabledRules } : null;
  },

  getVersion: (context, choice) =>
    hashValue([
      hashSummaryInputs(context, choice),
      listWeighingEntries(context, choice),
      listSeasons(context.field),
    ]),

  async loadValues(context, choice) {
    const { metric, period, selection } = choice;
    const details = await readingProvider.loadValues(context, {
      ...choice,
      version: hashSummaryInputs(context, choice),
    });
    if (!period.isCleaned) return details;
    const { summary } = details;
    const label = context.localization.translate(`operations.layerLabels.${selection.statistic}`, {
      metric: metric.label,
    });
    const isRaw = selection.statistic !== 'cleaned';
    if (!summary.operation)
      return { ...details, ...(isRaw ? { label } : { values: summary.cells.mean }) };

    const entries = listWeighingEntries(context, choice);
    const operation = describeOperation(context, {
      period,
      rateUnit: metric.unit,
      entries,
      measured: summary.operation,
    });
    const { bushelWeightLb } = operation;
    if (isRaw) return { ...details, label, bushelWeightLb };
    const scale = operation.rate / measureCells(context.grid, details.values).mean;
    return {
      ...details,
      label,
      bushelWeightLb,
      values: details.values.map((value) => value && value * scale),
      summary: { ...summary, field: summary.field && { ...summary.field, mean: operation.rate } },
      operation,
    };
  },
};
