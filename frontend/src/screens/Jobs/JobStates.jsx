import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import MissingRecord from '../../components/MissingRecord';

/** Stands in for a `job` of `useJob` that has no records, or none yet. */
export function MissingJob({ job: { isLoading, isFromCache } }) {
  const { t } = useTranslation();
  return (
    <MissingRecord
      isLoading={isLoading}
      icon={isFromCache ? 'cloud-offline-outline' : 'trash-outline'}
      title={t(isFromCache ? 'jobs.offlineTitle' : 'jobs.missingTitle')}
      hint={t(isFromCache ? 'records.event.offlineHint' : 'jobs.missingHint')}
      actionLabel={t('common.close')}
    />
  );
}

export function JobOfflineBanner({ job }) {
  const { t } = useTranslation();
  return job.isFromCache ? (
    <Banner tone="warning" icon="cloud-offline" message={t('jobs.offlineNotice')} />
  ) : null;
}
