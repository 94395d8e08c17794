import { getMetricLabel } from '../../datasets/index.js';
import { memoizeByObject } from '../../memoizeByObject.js';
import { getUnitDimension } from '../../units/normalizeUnit.js';
import { listAllTimePeriods } from '../selection.js';
import { hashSummaryInputs } from '../summaries/storedSummaries.js';

/** A column of no known quantity can be added up if its unit measures one of these. */
const AMOUNT_DIMENSIONS = ['mass', 'volume', 'area'];

/** The default comes first. */
function listStatistics({ isCategorical, isSummable, quantityId, unit }) {
  if (isCategorical) return ['majority'];
  const statistics = ['mean', 'minimum', 'maximum'];
  if (isSummable) return ['total', ...statistics];
  const isAmount = !quantityId && AMOUNT_DIMENSIONS.includes(getUnitDimension(unit));
  return isAmount ? [...statistics, 'total'] : statistics;
}

export function createReadingProvider(source, listPeriods) {
  // Every open screen has a context of its own, and a new one after each change to any input.
  const describeMetrics = memoizeByObject(
    (catalog, { field, localization: { translate, language } }) =>
      catalog
        .filter((metric) => metric.source === source && metric.dayKeys.length > 0)
        .map((metric) => ({
          ...metric,
          label: getMetricLabel(metric, language),
          statistics: listStatistics(metric).map((value) => ({
            value,
            label: translate(`readings.statistics.${value}`),
          })),
          periods: listPeriods(metric, translate, field),
        })),
    ({ field, localization }) => `${localization.language} ${field.areaHa}`,
  );

  return {
    inputName: 'catalog',

    listMetrics: (context) => describeMetrics(context.catalog, context),

    getVersion: hashSummaryInputs,

    async loadValues(context, choice) {
      const { statistic } = choice.selection;
      const {
        devices = [],
        categories,
        isOutdated,
        ...summary
      } = await context.loadSummary(context, choice);
      return {
        label: context.localization.translate(`readings.layerLabels.${statistic}`, {
          metric: choice.metric.label,
        }),
        values: summary.cells[statistic],
        categories,
        overlay: { points: devices, unit: choice.metric.unit },
        isOutdated,
        summary,
      };
    },
  };
}

export const sensorProvider = createReadingProvider('sensor', ({ dayKeys }, translate) =>
  listAllTimePeriods(dayKeys, { label: translate('readings.wholePeriod.sensor') }),
);
