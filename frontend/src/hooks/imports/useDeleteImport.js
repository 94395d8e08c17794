import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

export function useDeleteImport({ record, isOwner, onDeleted }) {
  const { t } = useTranslation();
  const { confirm, showToast } = useDialog();
  const { callFunction, user } = useSession();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (importId) => callFunction('deleteImport', { importId }),
    onSuccess: () => showToast(t('imports.detail.deleted')),
  });

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('imports.detail.deleteTitle'),
      message: t('imports.detail.deleteMessage', { fileName: record.fileName }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(record.id, { onSuccess: () => onDeleted() });
  }

  return {
    canDelete: record?.status !== 'parsing' && (isOwner || record?.createdBy === user.uid),
    confirmAndDelete,
    isDeleting: isPending || isSuccess,
    error,
  };
}
