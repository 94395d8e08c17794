import { useTranslation } from 'react-i18next';
import MissingRecord from '../../components/MissingRecord';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** The first of `loadStates` that is loading or has failed, if any. */
export const findPendingState = (...loadStates) =>
  loadStates.find(({ status }) => ['loading', 'error'].includes(status));

/** Stands in for a record that is not in its list, whose load state is `status` and `error`. */
export default function MissingState({ status, error }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <MissingRecord
      isLoading={status === 'loading'}
      icon="color-fill-outline"
      title={status === 'error' ? getErrorMessage(error) : t('prescriptions.missing')}
    />
  );
}
