import { useQuery } from '@tanstack/react-query';
import { FILE_CALL_OPTIONS } from '../../services/imports/uploads';
import { useFileUpload } from '../imports/useFileUpload';
import { useSession } from '../useSession';

/** The `upload` of a boundary file, and the query `parsing` of the server's summary of `uploadId`. */
export function useBoundaryFile(uploadId, onUploaded) {
  const session = useSession();
  const upload = useFileUpload(onUploaded);
  const parsing = useQuery({
    queryKey: ['boundaryFile', uploadId],
    queryFn: () => session.callFunction('parseBoundaryFile', { uploadId }, FILE_CALL_OPTIONS),
    enabled: Boolean(uploadId) && !upload.isUploading,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { upload, parsing };
}
