import { addDaysToKey, getDayKey } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import { usePreferences } from '../usePreferences';

/** Weather values in the user's units. A missing value is formatted as a dash. */
export function useWeatherFormatters() {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const { formatQuantity, formatShortDay, formatWeekday, formatTime } = useFormatters();
  const formatTemperature = (tempC, fractionDigits = 1) =>
    formatQuantity(tempC, '°C', fractionDigits);

  function formatRelativeDay(dayKey, todayKey) {
    if (dayKey === todayKey) return t('weather.today');
    if (dayKey === addDaysToKey(todayKey, 1)) return t('weather.tomorrow');
    return t('weather.weekdayAndDay', {
      weekday: formatWeekday(dayKey),
      day: formatShortDay(dayKey),
    });
  }

  const formatRelativeTime = (timeMs, timeZone, todayKey) =>
    `${formatRelativeDay(getDayKey(timeMs, timeZone), todayKey)} ${formatTime(timeMs, timeZone)}`;

  return {
    formatTemperature,
    formatTemperatureRange: ({ minTempC, maxTempC }, fractionDigits) =>
      Number.isFinite(minTempC)
        ? t('weather.temperatureRange', {
            min: formatTemperature(minTempC, fractionDigits),
            max: formatTemperature(maxTempC, fractionDigits),
          })
        : formatTemperature(null),
    formatPrecipitation: (precipMm) =>
      formatQuantity(precipMm, 'mm', unitSystem === 'imperial' ? 3 : 1),
    formatWind: (speedMs) => formatQuantity(speedMs, 'm/s', 1),
    formatHumidity: (humidityPct) => formatQuantity(humidityPct, '%', 0),
    formatRelativeDay,
    formatRelativeTime,
    formatTimeRange({ startMs, endMs }, timeZone, todayKey) {
      const isWithinDay = getDayKey(startMs, timeZone) === getDayKey(endMs, timeZone);
      const formatEnd = isWithinDay ? formatTime : formatRelativeTime;
      return `${formatRelativeTime(startMs, timeZone, todayKey)} – ${formatEnd(endMs, timeZone, todayKey)}`;
    },
  };
}
