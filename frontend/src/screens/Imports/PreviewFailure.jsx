import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export default function PreviewFailure({ fileName, error, onRetry, onBack }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isFileRefused = error.code === 'functions/invalid-argument';
  return (
    <EmptyState
      icon={isFileRefused ? 'document-outline' : 'cloud-offline-outline'}
      tone={isFileRefused ? 'error' : 'warning'}
      title={t(isFileRefused ? 'mapping.refused' : 'mapping.notSent', { fileName })}
      hint={getErrorMessage(error)}
      actionLabel={t(isFileRefused ? 'mapping.chooseAnotherFile' : 'common.retry')}
      onAction={isFileRefused ? onBack : onRetry}
    />
  );
}
