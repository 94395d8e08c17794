import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { useExportableFields } from '../../hooks/fields/useExportableFields';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import ExportForm from './ExportForm';

export default function ExportScreen({ route }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { fields, status, error, isFromCache } = useExportableFields(route.params);
  const sortedFields = useMemo(
    () => [...fields].sort((first, second) => first.name.localeCompare(second.name)),
    [fields],
  );

  if (status === 'loading') return <LoadingState />;
  if (error)
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={getErrorMessage(error)}
        hint={t('exports.offlineHint')}
      />
    );
  if (fields.length === 0)
    return (
      <EmptyState
        icon="download-outline"
        title={t('exports.noFields')}
        hint={t('exports.noFieldsHint')}
      />
    );

  // A field list that the server has not confirmed can lack a field, and so would the export.
  return <ExportForm fields={sortedFields} params={route.params} isConnected={!isFromCache} />;
}
