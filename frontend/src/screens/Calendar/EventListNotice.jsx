import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import ErrorBanner from '../../components/ErrorBanner';

/** Says why an event list of `source` (undefined for all) is missing or may be incomplete. */
export default function EventListNotice({ source, status, error, isFromCache, weatherState }) {
  const { t } = useTranslation();
  if (status === 'error') return <ErrorBanner error={error} />;
  if (isFromCache) {
    return <Banner tone="warning" icon="cloud-offline" message={t('calendar.storedOnly')} />;
  }

  const { failureReason, isRefreshing, retry } = weatherState ?? {};
  if (failureReason === 'weatherNotConfigured') {
    return source === 'weather' ? <Banner message={t('errors.weatherNotConfigured')} /> : null;
  }
  if (!failureReason || failureReason === 'offline' || (source && source !== 'weather'))
    return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={t('calendar.weatherOutdated')}
      actionLabel={t(isRefreshing ? 'weather.loading' : 'common.retry')}
      onAction={retry}
    />
  );
}
