import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/**
 * Stands in for a screen's record while it loads, and then if it is missing.
 * An `error` replaces the hint. Its action leads back by default.
 */
export default function MissingRecord({ isLoading, error, icon, title, hint, ...actionProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  if (isLoading) return <LoadingState />;
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title}
      hint={error ? getErrorMessage(error) : hint}
      actionLabel={t('common.back')}
      onAction={navigation.goBack}
      {...actionProps}
    />
  );
}
