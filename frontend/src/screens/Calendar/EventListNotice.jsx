import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import ErrorBanner from '../../components/ErrorBanner';

/** Says why an event list is missing or may be incomplete. */
export default function EventListNotice({ status, error, isFromCache }) {
  const { t } = useTranslation();
  if (status === 'error') return <ErrorBanner error={error} />;
  if (!isFromCache) return null;
  return <Banner tone="warning" icon="cloud-offline" message={t('calendar.storedOnly')} />;
}
