import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import ProgressBar from '../../components/ProgressBar';
import ScreenFooter from '../../components/ScreenFooter';
import StallBanner from '../../components/StallBanner';
import { SPACING } from '../../constants/theme';

/** The batch's progress and main button. `children` go beside that button. */
export default function BatchFooter({ batch: { query }, actions, jobs, onDone, children }) {
  const { t } = useTranslation();
  const { progress, isWaiting, isResumable } = actions;
  const count = jobs.filter(({ isSelected }) => isSelected).length;
  // The jobs that are stored already stay part of the batch, and count towards its progress.
  const batchJobs = jobs.filter(({ isSelected, status }) => isSelected || status === 'imported');
  const canImport = count > 0 || (isResumable && batchJobs.length > 0);
  const importLabel = isResumable ? t('batches.resume') : t('batches.import', { count });
  return (
    <ScreenFooter>
      <ErrorBanner error={query.error ?? actions.error} onRetry={query.error && query.refetch} />
      <StallBanner
        isWaiting={isWaiting || query.isFetching}
        progress={progress?.doneCount}
        onRetry={query.isFetching ? query.refetch : () => actions.importJobs(batchJobs)}
      />
      {progress ? (
        <ProgressBar
          label={t('batches.progress', {
            doneCount: progress.doneCount,
            jobCount: progress.jobCount,
          })}
          progress={progress.doneCount / progress.jobCount}
        />
      ) : null}
      {isWaiting ? null : (
        <View style={styles.buttons}>
          {children}
          <Button
            label={canImport ? importLabel : t('common.done')}
            isLoading={query.isFetching}
            isDisabled={actions.isUndoing || (canImport && query.isError)}
            onPress={() => (canImport ? actions.importJobs(batchJobs) : onDone())}
            style={styles.mainButton}
          />
        </View>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.small },
  mainButton: { flex: 1 },
});
