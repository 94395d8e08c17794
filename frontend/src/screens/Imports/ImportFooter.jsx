import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import StallBanner from '../../components/StallBanner';
import { useFormatters } from '../../hooks/useFormatters';

export default function ImportFooter({
  rowCount,
  isMap,
  openQuestionCount,
  isRefused,
  isUpdating,
  isImporting,
  importError,
  previewError,
  onUpdate,
  onImport,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  let status = null;
  if (isImporting)
    status = t(isMap ? 'rasters.importing' : 'mapping.importing', {
      count: rowCount,
      number: formatNumber(rowCount),
    });
  else if (isUpdating) status = t('mapping.updating');
  else if (openQuestionCount > 0) status = t('mapping.openQuestions', { count: openQuestionCount });

  return (
    <>
      <ErrorBanner error={previewError ?? importError} onRetry={previewError && onUpdate} />
      <StallBanner
        isWaiting={isImporting || isUpdating}
        onRetry={isImporting ? onImport : onUpdate}
      />
      {status ? (
        <AppText variant="secondary" role="status" style={styles.status}>
          {status}
        </AppText>
      ) : null}
      <Button
        label={t('mapping.import')}
        icon="cloud-upload-outline"
        isLoading={isImporting || isUpdating}
        isDisabled={isRefused || openQuestionCount > 0}
        onPress={onImport}
      />
    </>
  );
}

const styles = StyleSheet.create({ status: { textAlign: 'center' } });
