import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Shown in place of a zone map that `useZoneMaps`, with its `status` and `error`, does not list. */
export default function MissingZoneMap({ fieldId, status, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  if (status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon="shapes-outline"
      tone="warning"
      title={t('zones.missing.title')}
      hint={error ? getErrorMessage(error) : t('zones.missing.hint')}
      actionLabel={t('zones.list.title')}
      onAction={() => navigation.popTo('Zones', { fieldId })}
    />
  );
}
