import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { SPACING } from '../../constants/theme';
import { useRecordQueue } from '../../hooks/sync/useRecordQueue';
import { useDialog } from '../../hooks/useDialog';

const RESEND_KEYS = {
  recordSuperseded: 'reapply',
  recordDeleted: 'restore',
  recordReplaced: 'restore',
};

/** Sends a failed or superseded item again, or discards it. */
export default function QueueItemActions({ item }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { retryItem, reapplyItem, discardItem } = useRecordQueue();
  const action = useMutation({ mutationFn: (runAction) => runAction() });
  const resendItem = () => (item.status === 'superseded' ? reapplyItem(item) : retryItem(item.id));

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('sync.unsynced.discardTitle'),
      message: t('sync.unsynced.discardMessage'),
      confirmLabel: t('sync.unsynced.discard'),
      isDestructive: true,
    });
    if (isConfirmed) action.mutate(() => discardItem(item.id));
  }

  return (
    <>
      <ErrorBanner error={action.error} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t(`sync.unsynced.${RESEND_KEYS[item.failureReason] ?? 'retry'}`)}
          isDisabled={action.isPending || !item.canResend}
          onPress={() => action.mutate(resendItem)}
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
  action: { flexGrow: 1, flexShrink: 1 },
});
