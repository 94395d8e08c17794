import { useTranslation } from 'react-i18next';
import MissingRecord from '../../components/MissingRecord';

export default function MissingEvent({ isLoading, error }) {
  const { t } = useTranslation();
  const isOffline = error?.reason === 'recordsNotOnDevice';
  return (
    <MissingRecord
      isLoading={isLoading}
      icon={isOffline ? 'cloud-offline-outline' : 'trash-outline'}
      title={t(isOffline ? 'records.event.offlineTitle' : 'records.event.missingTitle')}
      hint={t(isOffline ? 'records.event.offlineHint' : 'records.event.missingHint')}
    />
  );
}
