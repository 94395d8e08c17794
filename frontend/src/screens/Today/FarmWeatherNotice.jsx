import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** Reconnecting and the provider's next minute retry by themselves; the operator sets a provider. */
const UNRETRYABLE_REASONS = ['offline', 'weatherDeferred', 'weatherNotConfigured'];

/** Says why the farm's weather is absent or old. */
export default function FarmWeatherNotice({
  farmWeather: { fetchedAt, failureReason, isRefreshing, retry },
}) {
  const { t } = useTranslation();
  if (isRefreshing) return <Banner tone="neutral" icon="sync" message={t('weather.loading')} />;
  if (!failureReason || (failureReason === 'offline' && fetchedAt)) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={t(failureReason === 'offline' ? 'today.noStoredWeather' : `errors.${failureReason}`)}
      actionLabel={t('common.retry')}
      onAction={UNRETRYABLE_REASONS.includes(failureReason) ? undefined : retry}
    />
  );
}
