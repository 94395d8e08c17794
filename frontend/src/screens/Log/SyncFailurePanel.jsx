import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { SPACING } from '../../constants/theme';
import { useRecordQueue } from '../../hooks/log/useRecordQueue';
import { useDialog } from '../../hooks/useDialog';

/** Why the server refused a record, with retry and discard. Renders nothing for other records. */
export default function SyncFailurePanel({ recordId }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { items, retryRecord, discardRecord } = useRecordQueue();
  const action = useMutation({ mutationFn: (runAction) => runAction(recordId) });
  const item = items.find(({ record }) => record.id === recordId);
  if (item?.status !== 'failed') return null;

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('log.unsynced.discardTitle'),
      message: t('log.unsynced.discardMessage'),
      confirmLabel: t('log.unsynced.discard'),
      isDestructive: true,
    });
    if (isConfirmed) action.mutate(discardRecord);
  }

  return (
    <>
      <Banner
        tone="error"
        message={t(
          item.failureReason === 'forbidden' ? 'log.unsynced.forbidden' : 'errors.recordInvalid',
        )}
      />
      <ErrorBanner error={action.error} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('log.unsynced.retry')}
          onPress={() => action.mutate(retryRecord)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="danger"
          icon="trash-outline"
          label={t('log.unsynced.discard')}
          onPress={confirmDiscard}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.small },
  action: { flex: 1 },
});
