import { computeCentroid } from '@barazda/core';
import { useQuery } from '@tanstack/react-query';
import { FILE_CALL_OPTIONS } from '../../services/imports/uploads';
import { useFields } from '../fields/useFields';
import { useFileUpload } from '../imports/useFileUpload';
import { useSession } from '../useSession';

/** The `upload` of a boundary file, and the query `parsing` of the server's summary of `uploadId`. */
export function useBoundaryFile({ uploadId, coordinateSystem }, onUploaded) {
  const session = useSession();
  const upload = useFileUpload(onUploaded);
  const { fields, status } = useFields();
  const parsing = useQuery({
    queryKey: ['boundaryFile', uploadId, coordinateSystem],
    queryFn: () => {
      const referencePosition = fields.length > 0 ? computeCentroid(fields[0].boundary) : null;
      const request = { uploadId, coordinateSystem, referencePosition };
      return session.callFunction('parseBoundaryFile', request, FILE_CALL_OPTIONS);
    },
    enabled: Boolean(uploadId) && !upload.isUploading && status !== 'loading',
    staleTime: Infinity,
    gcTime: 0,
  });
  return { upload, parsing };
}
