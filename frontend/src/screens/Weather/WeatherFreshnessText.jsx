import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** One line on the age of the values, shown only when they are old or cannot be renewed. */
export default function WeatherFreshnessText({ weatherState, timeZone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { weather, isOutdated, failureReason } = weatherState;
  if (!isOutdated && !failureReason) return null;

  const lastUpdated = t('weather.lastUpdated', {
    time: formatDateTime(weather.fetchedAt, timeZone),
  });
  return (
    <AppText variant="caption" role="status" color={COLORS.warning}>
      {failureReason === 'offline' ? `${t('errors.offline')} · ${lastUpdated}` : lastUpdated}
    </AppText>
  );
}
