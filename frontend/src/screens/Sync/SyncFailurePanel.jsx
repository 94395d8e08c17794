import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { SPACING } from '../../constants/theme';
import { useRecordQueue } from '../../hooks/sync/useRecordQueue';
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
      title: t('sync.unsynced.discardTitle'),
      message: t('sync.unsynced.discardMessage'),
      confirmLabel: t('sync.unsynced.discard'),
      isDestructive: true,
    });
    if (isConfirmed) action.mutate(discardRecord);
  }

  return (
    <>
      <Banner
        tone="error"
        message={t(
          item.failureReason === 'forbidden' ? 'sync.unsynced.forbidden' : 'errors.recordInvalid',
        )}
      />
      <ErrorBanner error={action.error} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('sync.unsynced.retry')}
          onPress={() => action.mutate(retryRecord)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="danger"
          icon="trash-outline"
          label={t('sync.unsynced.discard')}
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
