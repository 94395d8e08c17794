import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { uploadFile } from '../../services/imports/uploads';
import { getErrorReason } from '../../utils/errorReason';
import { useSession } from '../useSession';

const RESUMABLE_REASONS = [
  'offline',
  'timeout',
  'serverUnavailable',
  'tooManyRequests',
  'uploadExpired',
];

/** Picks and uploads a file, for `FileUploadButton`, then calls `onUploaded(uploadId, fileName)`. */
export function useFileUpload(onUploaded) {
  const session = useSession();
  const [progress, setProgress] = useState(0);
  const uploading = useMutation({
    mutationFn: ({ file, controller }) =>
      uploadFile(session, file, { signal: controller.signal, onProgress: setProgress }),
  });
  const startUpload = (file) =>
    uploading.mutate(
      { file, controller: new AbortController() },
      { onSuccess: (uploadId) => onUploaded(uploadId, file.name) },
    );
  const picking = useMutation({
    mutationFn: () => session.services.files.pickFile(),
    onSuccess(file) {
      if (!file) return;
      setProgress(0);
      startUpload(file);
    },
  });

  const { file, controller } = uploading.variables ?? {};
  return {
    fileName: file?.name,
    progress,
    isUploading: uploading.isPending,
    isInterrupted: uploading.isError && RESUMABLE_REASONS.includes(getErrorReason(uploading.error)),
    error: picking.error ?? uploading.error,
    pickFile: () => picking.mutate(),
    resumeUpload: () => startUpload(file),
    cancelUpload() {
      controller.abort();
      uploading.reset();
    },
  };
}
