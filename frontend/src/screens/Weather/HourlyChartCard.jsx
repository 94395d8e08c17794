import { HOUR_MS, WEATHER_METRICS, getDisplayConversion } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TimeSeriesChart from '../../components/charts/TimeSeriesChart';
import SegmentedControl from '../../components/SegmentedControl';
import { COLORS } from '../../constants/theme';
import { WEATHER_COLORS } from '../../constants/weatherColors';
import { usePreferences } from '../../hooks/usePreferences';
import CardHeader from './CardHeader';

const PAST_HOUR_COUNT = 12;
const FORECAST_HOUR_COUNT = 48;
/** Keeps drizzle from filling the chart's height. */
const MIN_PRECIPITATION_AXIS_MM = 2;
const HOUR_KEYS = { temperature: 'tempC', wind: 'windMs', humidity: 'humidityPct' };

export default function HourlyChartCard({ field, weatherState: { weather, nowMs, isExpired } }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const [metricKey, setMetricKey] = useState('temperature');
  const hours = weather.hours
    .map((hour) => ({ ...hour, timeMs: Date.parse(hour.time) }))
    .filter(
      ({ timeMs }) =>
        timeMs >= nowMs - PAST_HOUR_COUNT * HOUR_MS &&
        timeMs <= nowMs + FORECAST_HOUR_COUNT * HOUR_MS,
    );

  const lineConversion = getDisplayConversion(WEATHER_METRICS[metricKey].unit, unitSystem);
  const buildPoints = (hourKey) =>
    hours.map((hour) => ({
      timeMs: hour.timeMs,
      value: lineConversion.convert(hour[hourKey] ?? NaN),
    }));
  const metricLabel = t(`weather.metrics.${metricKey}`);
  const lines = [
    {
      label: metricLabel,
      color: WEATHER_COLORS[metricKey],
      points: buildPoints(HOUR_KEYS[metricKey]),
    },
  ];
  if (metricKey === 'wind') {
    lines.push({
      label: t('weather.gusts'),
      color: COLORS.secondary,
      isDashed: true,
      points: buildPoints('windGustMs'),
    });
  }

  const barConversion = getDisplayConversion('mm', unitSystem);
  const bars = {
    label: t('weather.metrics.precipitation'),
    unit: barConversion.unit,
    minAxisValue: barConversion.convert(MIN_PRECIPITATION_AXIS_MM),
    points: hours.slice(1).map(({ timeMs, precipMm }) => ({
      startMs: timeMs - HOUR_MS,
      endMs: timeMs,
      value: barConversion.convert(precipMm ?? NaN),
    })),
  };
  const missingHourCount = bars.points.filter(({ value }) => Number.isNaN(value)).length;

  return (
    <Card>
      <CardHeader title={t('weather.hourly.title')} badgeLabel={t('weather.periods.forecast')} />
      {isExpired || hours.length === 0 ? (
        <AppText variant="secondary">{t('weather.forecastExpired')}</AppText>
      ) : (
        <>
          <SegmentedControl
            label={t('weather.hourly.title')}
            options={Object.keys(HOUR_KEYS).map((value) => ({
              value,
              label: t(`weather.hourly.tabs.${value}`),
            }))}
            value={metricKey}
            onChange={setMetricKey}
          />
          <TimeSeriesChart
            label={t('weather.hourly.chartLabel', { metric: metricLabel })}
            timeZone={field.timeZone}
            unit={lineConversion.unit}
            lines={lines}
            bars={bars}
            marks={{ label: t('weather.now'), color: COLORS.label, timesMs: [nowMs] }}
          />
        </>
      )}
      {!isExpired && missingHourCount > 0 ? (
        <AppText variant="caption" color={COLORS.warning}>
          {t('weather.hourly.missingPrecipitation', { count: missingHourCount })}
        </AppText>
      ) : null}
    </Card>
  );
}
