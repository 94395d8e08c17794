import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FILE_CALL_OPTIONS } from '../../services/imports/uploads';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

/** The record says 'done' just before the response arrives, which has the table too. */
const RESPONSE_DELAY_MS = 1500;

/** Imports, resumes and undoes a `batch` from `useBatchTable`. */
export function useBatchActions(batch, { onUndone }) {
  const { t } = useTranslation();
  const { confirm, showToast } = useDialog();
  const session = useSession();
  const { record, request, query } = batch;
  const importing = useMutation({
    mutationFn: ({ jobKeys }) =>
      session.callFunction('importBatch', { ...request, jobKeys }, FILE_CALL_OPTIONS),
    onSuccess: batch.replaceTable,
  });
  const undoing = useMutation({
    mutationFn: () =>
      session.callFunction('undoBatch', { uploadId: request.uploadId }, FILE_CALL_OPTIONS),
    onSuccess: ({ keptFieldCount: count }) =>
      showToast(count > 0 ? t('batches.undo.doneWithKept', { count }) : t('batches.undo.done')),
  });

  // After a reload or a lost response, only the record tells that the batch has finished.
  const isOutdated = batch.isOutdated && !importing.isSuccess;
  const { refetch } = query;
  useEffect(() => {
    const timer = isOutdated && setTimeout(refetch, RESPONSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOutdated, refetch]);

  async function confirmAndUndo() {
    const isConfirmed = await confirm({
      title: t('batches.undo.title'),
      message: t('batches.undo.message'),
      confirmLabel: t('batches.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) undoing.mutate(undefined, { onSuccess: () => onUndone() });
  }

  const isRecordCurrent = importing.isIdle || record?.updatedAt !== importing.variables.updatedAt;
  const isFinished = importing.isSuccess || (isRecordCurrent && record?.status === 'done');
  const isWaiting = (importing.isPending && !isFinished) || (isOutdated && !query.error);
  const counts = isRecordCurrent
    ? record
    : { doneCount: 0, jobCount: importing.variables.jobKeys.length };
  return {
    progress: isWaiting || (!isFinished && record?.status === 'running') ? counts : null,
    isWaiting,
    isResumable: !isFinished && Boolean(record) && record.status !== 'done',
    isUndoing: undoing.isPending || undoing.isSuccess,
    error: undoing.error ?? (isFinished ? null : importing.error),
    importJobs: (jobs) =>
      importing.mutate({ jobKeys: jobs.map(({ key }) => key), updatedAt: record?.updatedAt }),
    confirmAndUndo,
  };
}
