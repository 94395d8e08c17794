import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import { useErrorMessage } from '../../hooks/useErrorMessage';

function ExportStatus({ exporting: { isPending, progress, error, data: fileNames, variables } }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (isPending && progress > 0)
    return <ProgressBar label={t('exports.preparing')} progress={progress} />;
  if (error)
    return <Banner tone="error" title={t('exports.failed')} message={getErrorMessage(error)} />;
  if (!fileNames) return null;
  return fileNames.length > 0 ? (
    <Banner tone="success" title={t('exports.done')} message={fileNames.join('\n')} />
  ) : (
    <Banner message={t(`exports.types.${variables.exportType}.empty`)} />
  );
}

export default function ExportFooter({ exporting, request, isConnected }) {
  const { t } = useTranslation();
  return (
    <>
      {isConnected ? (
        <ExportStatus exporting={exporting} />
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
        isLoading={exporting.isPending}
        isDisabled={!isConnected || !request}
        onPress={() => exporting.mutate(request)}
      />
    </>
  );
}
