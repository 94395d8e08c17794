import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useIsOnline } from '../../hooks/useIsOnline';

/** After a start, stored data shows for this long before the missing server counts as offline. */
const CONNECTION_TIMEOUT_MS = 10_000;

function ExportProgress({ exporting: { progressStore, cancel } }) {
  const { t } = useTranslation();
  const progress = useSyncExternalStore(progressStore.subscribe, progressStore.getState);
  return (
    <>
      <ProgressBar
        label={t('exports.progress', { percent: Math.round(progress * 100) })}
        progress={progress}
      />
      <AppText variant="caption">{t('exports.progressHint')}</AppText>
      <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
    </>
  );
}

function ExportResult({ exporting: { isSuccess, error, data: fileName, variables } }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error?.reason === 'exportCancelled') return <Banner message={getErrorMessage(error)} />;
  if (error)
    return <Banner tone="error" title={t('exports.failed')} message={getErrorMessage(error)} />;
  if (!isSuccess) return null;
  return fileName ? (
    <Banner tone="success" title={t('exports.done')} message={fileName} />
  ) : (
    <Banner message={t(`exports.types.${variables.exportType}.empty`)} />
  );
}

export default function ExportFooter({ exporting, request, isConnected }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasTimedOut = useHasElapsed(!isConnected, CONNECTION_TIMEOUT_MS);
  const isConnecting = !isConnected && isOnline && !hasTimedOut;
  if (exporting.isPending) return <ExportProgress exporting={exporting} />;
  return (
    <>
      {isConnected || isConnecting ? (
        <ExportResult exporting={exporting} />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('errors.offline')}
          message={t('exports.offlineHint')}
        />
      )}
      <Button
        label={t('exports.action')}
        icon="download-outline"
        isLoading={isConnecting}
        isDisabled={!isConnected || !request}
        onPress={() => exporting.mutate(request)}
      />
    </>
  );
}
