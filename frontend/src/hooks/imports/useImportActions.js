import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shareOriginalFile } from '../../services/imports/uploads';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

export function useImportActions({ field, record, isOwner, onDeleted }) {
  const { t } = useTranslation();
  const { confirm, showToast } = useDialog();
  const session = useSession();
  const isUploader = record?.createdBy === session.user.uid;
  const download = useMutation({ mutationFn: () => shareOriginalFile(session, record) });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (importId) => session.callFunction('deleteImport', { importId }),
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
    canEdit: field.canEdit && record?.status !== 'parsing' && (isOwner || isUploader),
    canDownload: isUploader && Boolean(record.uploadId),
    downloadOriginal: () => download.mutate(),
    isDownloading: download.isPending,
    confirmAndDelete,
    isDeleting: isPending || isSuccess,
    error: error ?? download.error,
  };
}
