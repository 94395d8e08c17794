import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** The first of `loadStates` that is loading or has failed, if any. */
export const findPendingState = (...loadStates) =>
  loadStates.find(({ status }) => ['loading', 'error'].includes(status));

/** Stands in for a record that is not in its list, whose load state is `status` and `error`. */
export default function MissingState({ status, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  if (status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon="color-fill-outline"
      tone="warning"
      title={status === 'error' ? getErrorMessage(error) : t('prescriptions.missing')}
      actionLabel={t('common.back')}
      onAction={navigation.goBack}
    />
  );
}
