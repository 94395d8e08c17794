import { DomainError, createFixedScale, createLayer, getDisplayConversion } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../usePreferences';
import { useWeather } from './useWeather';
import { WEATHER_METRICS } from './weatherMetrics';

const METRIC_KEYS = Object.keys(WEATHER_METRICS);

const resolveChoice = (choices, choice) => (choices.includes(choice) ? choice : choices[0]);

/** The Weather layer of Field view. It opens on today, and its slider runs on into the forecast. */
export function useWeatherLayer({ field, grid, selection, isEnabled }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const weatherState = useWeather(field, { isEnabled });
  const { status, days, todayKey, failureReason, retry } = weatherState;

  const metricKey = resolveChoice(METRIC_KEYS, selection.metricKey);
  const statistics = Object.keys(WEATHER_METRICS[metricKey].statistics);
  const statistic = resolveChoice(statistics, selection.statistic);
  const dayKeys = useMemo(() => days.map(({ dayKey }) => dayKey), [days]);
  const day =
    days[dayKeys.indexOf(selection.dayKey)] ?? days[dayKeys.indexOf(todayKey)] ?? days.at(-1);

  const layer = useMemo(() => {
    if (!isEnabled || !day) return null;
    const metric = WEATHER_METRICS[metricKey];
    const { unit, convert } = getDisplayConversion(metric.unit, unitSystem);
    return createLayer({
      label: t(`weather.layerLabels.${day.period}`, {
        metric: t(`weather.metrics.${metricKey}`),
        statistic: t(`weather.statistics.${statistic}`).toLowerCase(),
      }),
      unit,
      values: new Float64Array(grid.cellCount).fill(
        convert(day[metric.statistics[statistic]] ?? NaN),
      ),
      scale: createFixedScale(metric.breaks[unitSystem], metric.palette),
    });
  }, [isEnabled, day, metricKey, statistic, unitSystem, grid.cellCount, t]);

  return {
    status,
    error:
      status === 'error'
        ? new DomainError(failureReason, `No weather for field ${field.id}`)
        : null,
    retry,
    metrics: METRIC_KEYS.map((value) => ({ value, label: t(`weather.metrics.${value}`) })),
    statistics:
      statistics.length > 1
        ? statistics.map((value) => ({ value, label: t(`weather.statistics.${value}`) }))
        : [],
    dayKeys,
    wholePeriodLabel: null,
    selection: {
      source: 'weather',
      metricKey,
      statistic,
      dayKey: day?.dayKey,
      isWholePeriod: false,
    },
    layer,
    day,
    weatherState,
  };
}
