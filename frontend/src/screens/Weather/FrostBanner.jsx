import { FROST_LIMITS_C, findFrostWarning } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';

export default function FrostBanner({ field, weatherState: { weather, nowMs, todayKey } }) {
  const { t } = useTranslation();
  const { formatTemperature, formatRelativeTime } = useWeatherFormatters();
  const warning = findFrostWarning(weather.hours, nowMs);
  if (!warning) return null;

  return (
    <Banner
      tone="warning"
      icon="snow"
      title={t(`weather.frost.${warning.level}`, {
        limit: formatTemperature(FROST_LIMITS_C[warning.level]),
      })}
      message={t('weather.frost.details', {
        firstTime: formatRelativeTime(warning.firstTimeMs, field.timeZone, todayKey),
        minTemperature: formatTemperature(warning.minTempC),
        minTime: formatRelativeTime(warning.minTimeMs, field.timeZone, todayKey),
      })}
    />
  );
}
