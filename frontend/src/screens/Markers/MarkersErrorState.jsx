import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export default function MarkersErrorState({ error, ...actionProps }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return error.reason === 'recordsNotOnDevice' ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('markers.unavailable.title')}
      hint={t('markers.unavailable.hint')}
      {...actionProps}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('markers.loadFailed')}
      hint={getErrorMessage(error)}
    />
  );
}
