import { useTranslation } from 'react-i18next';
import { useDialog } from '../useDialog';
import { useErrorMessage } from '../useErrorMessage';

/**
 * Returns a function that asks, then calls `deleteItem(item)`. It resolves to whether the item was
 * deleted, and offers a retry after a failure. `keyPrefix` has the texts `title`, `message`, `done` unless
 * `deleteItem` reports its outcome, and `confirm` if the button is not "Delete".
 */
export function useConfirmedDeletion(keyPrefix, deleteItem) {
  const { t, i18n } = useTranslation();
  const { confirm, showToast, showToastUntil } = useDialog();
  const getErrorMessage = useErrorMessage();

  async function deleteWithRetry(item) {
    try {
      await showToastUntil(t('common.waiting'), Promise.resolve(deleteItem(item)));
    } catch (error) {
      const isRetried = await confirm({
        title: t('common.unconfirmed'),
        message: getErrorMessage(error),
        confirmLabel: t('common.retry'),
        cancelLabel: t('common.close'),
      });
      return isRetried && deleteWithRetry(item);
    }
    if (i18n.exists(`${keyPrefix}.done`)) showToast(t(`${keyPrefix}.done`));
    return true;
  }

  return async function confirmAndDeleteItem(item) {
    const isConfirmed = await confirm({
      title: t(`${keyPrefix}.title`, { name: item.name }),
      message: t(`${keyPrefix}.message`),
      confirmLabel: t([`${keyPrefix}.confirm`, 'common.delete']),
      isDestructive: true,
    });
    return isConfirmed && deleteWithRetry(item);
  };
}
