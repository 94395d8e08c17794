import { useTranslation } from 'react-i18next';
import { useDialog } from '../useDialog';
import { useErrorMessage } from '../useErrorMessage';

/**
 * Returns a function that asks, then calls `deleteItem(item)`. It resolves to whether the item was
 * deleted, and reports a failure itself. `keyPrefix` has the texts `title`, `message`, `done` unless
 * `deleteItem` reports its outcome, and `confirm` if the button is not "Delete".
 */
export function useConfirmedDeletion(keyPrefix, deleteItem) {
  const { t, i18n } = useTranslation();
  const { confirm, showToast } = useDialog();
  const getErrorMessage = useErrorMessage();

  return async function confirmAndDeleteItem(item) {
    const isConfirmed = await confirm({
      title: t(`${keyPrefix}.title`, { name: item.name }),
      message: t(`${keyPrefix}.message`),
      confirmLabel: t([`${keyPrefix}.confirm`, 'common.delete']),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await deleteItem(item);
      if (i18n.exists(`${keyPrefix}.done`)) showToast(t(`${keyPrefix}.done`));
      return true;
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
  };
}
