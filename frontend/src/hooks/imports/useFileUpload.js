import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { uploadFiles } from '../../services/imports/uploads';
import { getErrorReason } from '../../utils/errorReason';
import { useSession } from '../useSession';

const RESUMABLE_REASONS = [
  'offline',
  'timeout',
  'serverUnavailable',
  'tooManyRequests',
  'uploadExpired',
];

/**
 * Uploads picked files, or those dropped on the focused screen, as one file, and then calls
 * `onUploaded(uploadId, fileName)`. `fileName` is null while several files are being packed.
 */
export function useFileUpload(onUploaded) {
  const session = useSession();
  const { pickFiles, pickFolder, subscribeToDrops } = session.services.files;
  const [status, setStatus] = useState({ fileName: null, progress: 0 });
  const [isDragging, setIsDragging] = useState(false);
  const uploading = useMutation({
    mutationFn: ({ files, controller }) =>
      uploadFiles(session, files, { signal: controller.signal, onProgress: setStatus }),
  });
  const startUpload = (files) =>
    uploading.mutate(
      { files, controller: new AbortController() },
      { onSuccess: ({ uploadId, fileName }) => onUploaded(uploadId, fileName) },
    );
  const {
    mutate: selectFiles,
    error: selectionError,
    reset: resetSelection,
  } = useMutation({
    mutationFn: (getFiles) => getFiles(),
    onSuccess(files) {
      if (files.length === 0) return;
      setStatus({ fileName: files.length === 1 ? files[0].name : null, progress: 0 });
      startUpload(files);
    },
  });
  const isUploading = uploading.isPending;
  useFocusEffect(
    useCallback(
      () =>
        subscribeToDrops?.({
          onDragChange: setIsDragging,
          onDrop: (filesPromise) => isUploading || selectFiles(() => filesPromise),
        }),
      [subscribeToDrops, selectFiles, isUploading],
    ),
  );

  const { files, controller } = uploading.variables ?? {};
  return {
    ...status,
    isUploading,
    isDragging: isDragging && !isUploading,
    isInterrupted: uploading.isError && RESUMABLE_REASONS.includes(getErrorReason(uploading.error)),
    error: selectionError ?? uploading.error,
    pickFile: () => selectFiles(pickFiles),
    pickFolder: pickFolder && (() => selectFiles(pickFolder)),
    resumeUpload: () => startUpload(files),
    cancelUpload() {
      if (!uploading.isSuccess) controller?.abort();
      uploading.reset();
      resetSelection();
    },
  };
}
