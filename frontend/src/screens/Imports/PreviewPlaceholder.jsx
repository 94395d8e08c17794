import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import StallBanner from '../../components/StallBanner';
import { READABLE_STYLE } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Stands in for a preview `query` that has no data: it is loading, refused or not reachable. */
export default function PreviewPlaceholder({ query: { error, isFetching, refetch }, onBack }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (isFetching || !error)
    return (
      <LoadingState label={t('mapping.readingFile')}>
        <StallBanner isWaiting onRetry={refetch} style={READABLE_STYLE} />
      </LoadingState>
    );
  const isFileRefused = error.code === 'functions/invalid-argument';
  return (
    <EmptyState
      icon={isFileRefused ? 'document-outline' : 'cloud-offline-outline'}
      tone={isFileRefused ? 'error' : 'warning'}
      title={t(isFileRefused ? 'mapping.refused' : 'mapping.notSent')}
      hint={getErrorMessage(error)}
      actionLabel={t(isFileRefused ? 'mapping.chooseAnotherFile' : 'common.retry')}
      onAction={isFileRefused ? onBack : refetch}
    />
  );
}
