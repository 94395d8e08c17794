import { useTranslation } from 'react-i18next';
import { deleteField, saveField } from '../../services/fields/fieldActions';
import { useDialog } from '../useDialog';
import { useErrorMessage } from '../useErrorMessage';
import { useSession } from '../useSession';

export function useFieldActions() {
  const { t } = useTranslation();
  const session = useSession();
  const { confirm, showToast } = useDialog();
  const getErrorMessage = useErrorMessage();

  /** Resolves to whether the field was deleted. It reports a failure itself and never rejects. */
  async function confirmAndDeleteField(field) {
    const isConfirmed = await confirm({
      title: t('fields.delete.title', { name: field.name }),
      message: t('fields.delete.message'),
      confirmLabel: t('fields.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await deleteField(session, field.id);
      showToast(t('fields.delete.done'));
      return true;
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
  }

  return { saveField: (request) => saveField(session, request), confirmAndDeleteField };
}
