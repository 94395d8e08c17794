import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';

/** Stands in for a `job` of `useJob` that has no records, or none yet. */
export function MissingJob({ job: { isLoading, isFromCache } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isLoading) return <LoadingState />;
  return (
    <EmptyState
      icon={isFromCache ? 'cloud-offline-outline' : 'trash-outline'}
      tone="warning"
      title={t(isFromCache ? 'jobs.offlineTitle' : 'jobs.missingTitle')}
      hint={t(isFromCache ? 'records.event.offlineHint' : 'jobs.missingHint')}
      actionLabel={t('common.close')}
      onAction={navigation.goBack}
    />
  );
}

export function JobOfflineBanner({ job }) {
  const { t } = useTranslation();
  return job.isFromCache ? (
    <Banner tone="warning" icon="cloud-offline" message={t('jobs.offlineNotice')} />
  ) : null;
}
