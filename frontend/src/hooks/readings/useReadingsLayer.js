import { READING_STATISTICS, createReadingsLayer, resolveReadingSelection } from '@barazda/core';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { prefetchAdjacentDays } from '../../services/readings/loadReadings';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';
import { useMetricCatalog } from './useMetricCatalog';
import { useReadingSummary } from './useReadingSummary';

const NO_DAY_KEYS = [];

function getLayerStatus({ error, isLoading, metric }) {
  if (error) return 'error';
  if (isLoading) return 'loading';
  return metric ? 'ready' : 'empty';
}

/**
 * The Sensor or Machine layer for `selection`. While another day loads, `layer` and `summary` (its
 * statistics, metric and period) stay those of the previous one.
 */
export function useReadingsLayer({ field, grid, selection, isEnabled = true }) {
  const { t } = useTranslation();
  const session = useSession();
  const { unitSystem } = usePreferences();
  const { catalog, ...catalogState } = useMetricCatalog(field, { isEnabled });
  const { source, metricKey, statistic, dayKey, isWholePeriod } = selection;

  const resolved = useMemo(() => {
    const requested = { source, metricKey, statistic, dayKey, isWholePeriod };
    return resolveReadingSelection(catalog, requested, field.timeZone) ?? { selection: requested };
  }, [catalog, field.timeZone, source, metricKey, statistic, dayKey, isWholePeriod]);
  const { metric, period } = resolved;
  const { statistic: resolvedStatistic, dayKey: resolvedDayKey } = resolved.selection;

  const query = useReadingSummary({ field, grid, metric, period }, { isLayerQuery: true });
  const summary = query.data ?? null;
  const error = catalogState.error ?? query.error;
  const isLoading = catalogState.status === 'loading' || query.isLoading;
  const status = getLayerStatus({ error, isLoading, metric });

  useEffect(() => {
    if (status === 'ready')
      prefetchAdjacentDays(session, { field, metric, dayKey: resolvedDayKey });
  }, [status, session, field, metric, resolvedDayKey]);

  const layer = useMemo(() => {
    if (!summary) return null;
    const label = t(`readings.layerLabels.${resolvedStatistic}`, { metric: summary.metric.name });
    return createReadingsLayer({ ...summary, statistic: resolvedStatistic, unitSystem, label });
  }, [summary, resolvedStatistic, unitSystem, t]);

  const pickerOptions = useMemo(() => {
    const metrics = catalog
      .filter((entry) => entry.source === source)
      .map(({ key, label }) => ({ value: key, label }));
    const statistics = (metrics.length > 0 ? READING_STATISTICS : []).map((value) => ({
      value,
      label: t(`readings.statistics.${value}`),
    }));
    return { metrics, statistics };
  }, [catalog, source, t]);

  return {
    ...pickerOptions,
    status,
    error,
    // The list of imports is live and recovers by itself.
    retry: query.error ? query.refetch : undefined,
    dayKeys: metric?.dayKeys ?? NO_DAY_KEYS,
    wholePeriodLabel: resolved.hasWholePeriod ? t(`readings.wholePeriod.${source}`) : null,
    selection: resolved.selection,
    metric,
    period,
    layer,
    summary,
  };
}
