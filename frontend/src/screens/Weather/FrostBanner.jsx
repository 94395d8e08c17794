import { FROST_LIMITS_C, listFrostNights } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import { TONES } from '../../constants/theme';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';

/** The nearest night with frost in full, and a line for each later one. */
export default function FrostBanner({
  field,
  weatherState: { weather, nowMs, todayKey, isExpired },
}) {
  const { t } = useTranslation();
  const { formatTemperature, formatRelativeTime } = useWeatherFormatters();
  // No banner would read as no frost.
  if (isExpired) return <Banner tone="neutral" icon="snow" message={t('weather.frost.expired')} />;

  const [firstNight, ...laterNights] = listFrostNights(weather.hours, nowMs, field.timeZone);
  if (!firstNight) return null;

  const { color } = TONES.warning;
  const formatNight = (key, { level, firstTimeMs, minTempC, minTimeMs, isOpenEnded }) =>
    t(key, {
      limit: formatTemperature(FROST_LIMITS_C[level]),
      firstTime: formatRelativeTime(firstTimeMs, field.timeZone, todayKey),
      minTemperature: isOpenEnded
        ? t('weather.frost.orBelow', { temperature: formatTemperature(minTempC) })
        : formatTemperature(minTempC),
      minTime: formatRelativeTime(minTimeMs, field.timeZone, todayKey),
    });

  return (
    <Banner
      tone="warning"
      icon="snow"
      title={formatNight(`weather.frost.${firstNight.level}`, firstNight)}
      message={formatNight('weather.frost.details', firstNight)}
    >
      {laterNights.length > 0 ? (
        <>
          <AppText variant="strong" color={color}>
            {t('weather.frost.later.title')}
          </AppText>
          <AppText variant="secondary" color={color}>
            {laterNights
              .map((night) => formatNight(`weather.frost.later.${night.level}`, night))
              .join('\n')}
          </AppText>
        </>
      ) : null}
    </Banner>
  );
}
