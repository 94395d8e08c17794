import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { previewDataFile } from '../../services/imports/dataFiles';
import { useSession } from '../useSession';

/** `mapping` holds only the user's choices. The last preview stays while the next one loads. */
export function useImportPreview({ fieldId, file, mapping }) {
  const session = useSession();
  return useQuery({
    queryKey: ['importPreview', fieldId, file, mapping],
    queryFn: () => previewDataFile(session, { fieldId, file, mapping }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
