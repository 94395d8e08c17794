import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';

export default function LastUpdatedText({ timeMs, timeZone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!timeMs) return null;
  return (
    <AppText variant="caption">
      {t('weather.lastUpdated', { time: formatDateTime(timeMs, timeZone) })}
    </AppText>
  );
}
