import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';

export default function MissingEvent({ error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = error?.reason === 'recordsNotOnDevice';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'trash-outline'}
      tone="neutral"
      title={t(isOffline ? 'records.event.offlineTitle' : 'records.event.missingTitle')}
      hint={t(isOffline ? 'records.event.offlineHint' : 'records.event.missingHint')}
      actionLabel={t('common.back')}
      onAction={navigation.goBack}
    />
  );
}
