import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { useFields } from '../../hooks/fields/useFields';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Renders `children(fields)` once the user's fields have loaded. */
export default function FarmLoader({ children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { fields, status, error } = useFields();
  if (status === 'loading') return <LoadingState />;
  if (status === 'ready') return children(fields);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('fields.loadFailed')}
      hint={getErrorMessage(error)}
    />
  );
}
