import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { FILE_CALL_OPTIONS } from '../../services/imports/uploads';
import { useSession } from '../useSession';

const NO_CHOICES = { mapping: {}, deviceId: null };
/** Bridges the moment in which one screen of the preview replaces another. */
const SHARED_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 200 };

/** A file that another mapping could rescue resolves to its mapping draft and a `refusal`. */
async function loadPreview(session, request) {
  try {
    return await session.callFunction('previewImport', request, FILE_CALL_OPTIONS);
  } catch (error) {
    if (!error.details?.draft) throw error;
    return { ...error.details.draft, refusal: error };
  }
}

/**
 * The preview of an upload, or of an import's stored file. The screens that show it share
 * `mapping`, which holds only the user's choices. The last preview stays while the next one loads.
 */
export function useImportPreview({ fieldId, uploadId, importId }) {
  const session = useSession();
  const queryClient = useQueryClient();
  const choicesKey = ['importChoices', uploadId ?? importId];
  const { data: choices = NO_CHOICES } = useQuery({
    queryKey: choicesKey,
    queryFn: skipToken,
    ...SHARED_QUERY_OPTIONS,
  });
  const request = { fieldId, uploadId, importId, ...choices };
  const query = useQuery({
    queryKey: ['importPreview', request],
    queryFn: () => loadPreview(session, request),
    placeholderData: keepPreviousData,
    ...SHARED_QUERY_OPTIONS,
  });
  const updateChoices = (getChanges) =>
    queryClient.setQueryData(choicesKey, (current = NO_CHOICES) => ({
      ...current,
      ...getChanges(current),
    }));

  return {
    query,
    mapping: choices.mapping,
    /** Another sheet has other columns, and another encoding other column names. */
    changeMapping: (changes) =>
      updateChoices(({ mapping: { columns, ...settings } }) => ({
        mapping: changes.tableName
          ? changes
          : { ...settings, ...(columns && !changes.encoding && { columns }), ...changes },
      })),
    importFile: (details) =>
      session.callFunction(
        'importCsv',
        { fieldId, uploadId, importId, ...details },
        FILE_CALL_OPTIONS,
      ),
    /** Reads the file with the settings of that device's last file. */
    selectDevice: (deviceId) => updateChoices(() => ({ deviceId })),
  };
}
