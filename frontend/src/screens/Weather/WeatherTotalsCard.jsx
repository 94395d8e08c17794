import { getDisplayConversion } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import DateTimeField from '../../components/DateTimeField';
import StatisticRow from '../../components/StatisticRow';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import { useWeatherTotals } from '../../hooks/weather/useWeatherTotals';

const BASE_TEMPERATURES_C = { cereals: 0, rapeseed: 5, sunflower: 6, maize: 10 };

export default function WeatherTotalsCard({ field, weatherState: { weather, todayKey } }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const { formatDay, formatNumber } = useFormatters();
  const { formatTemperature, formatPrecipitation } = useWeatherFormatters();
  const { totals, startDayKey, baseTempC, changeSettings } = useWeatherTotals({
    fieldId: field.id,
    weather,
    todayKey,
  });

  // Degree days are temperature differences, which take no offset.
  const { unit, convert } = getDisplayConversion('°C', unitSystem);
  const degreeDays = convert(totals.degreeDaysC ?? NaN) - convert(0);
  const formatDayRange = ({ firstDayKey, lastDayKey }) =>
    [...new Set([firstDayKey, lastDayKey])].map(formatDay).join(' – ');

  return (
    <Card title={t('weather.totals.title')}>
      <StatisticRow
        items={[
          { label: t('weather.totals.precipitation'), value: formatPrecipitation(totals.precipMm) },
          { label: t('weather.totals.degreeDays', { unit }), value: formatNumber(degreeDays, 0) },
        ]}
      />
      <DateTimeField
        mode="date"
        label={t('weather.totals.since')}
        hint={t('weather.totals.sinceHint')}
        error={startDayKey > todayKey ? t('weather.totals.futureStart') : undefined}
        value={startDayKey}
        onChange={(dayKey) => changeSettings({ startDayKey: dayKey })}
      />
      {totals.missingDayCount > 0 ? (
        <Banner
          tone="warning"
          message={t('weather.totals.missingDays', {
            count: totals.missingDayCount,
            ranges: totals.missingRanges.map(formatDayRange).join('; '),
          })}
        />
      ) : null}
      <ChoicePicker
        label={t('weather.totals.base')}
        options={Object.entries(BASE_TEMPERATURES_C).map(([crop, value]) => ({
          value,
          label: `${t(`weather.totals.crops.${crop}`)} ${formatTemperature(value)}`,
        }))}
        value={baseTempC}
        onChange={(value) => changeSettings({ baseTempC: value })}
      />
      <AppText variant="caption">{t('weather.totals.method')}</AppText>
    </Card>
  );
}
