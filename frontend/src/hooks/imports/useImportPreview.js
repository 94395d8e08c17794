import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { FILE_CALL_OPTIONS } from '../../services/imports/uploads';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';
import { SHARED_QUERY_OPTIONS, usePreviewQuery } from './usePreviewQuery';

const NO_CHOICES = { mapping: {}, deviceId: null };

/** Another sheet has other columns, and another encoding other column names. */
export const mergeMappingChoices = ({ columns, ...settings }, changes) =>
  changes.tableName
    ? changes
    : { ...settings, ...(columns && !changes.encoding && { columns }), ...changes };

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
export function useImportPreview({ fieldId, uploadId, filePath, importId }) {
  const { locale } = usePreferences();
  const session = useSession();
  const queryClient = useQueryClient();
  const choicesKey = ['importChoices', uploadId ?? importId];
  const { data: choices = NO_CHOICES } = useQuery({
    queryKey: choicesKey,
    queryFn: skipToken,
    ...SHARED_QUERY_OPTIONS,
  });
  const request = { fieldId, uploadId, filePath, importId, ...choices };
  const query = usePreviewQuery(['importPreview', request], () => loadPreview(session, request));
  const updateChoices = (getChanges) =>
    queryClient.setQueryData(choicesKey, (current = NO_CHOICES) => ({
      ...current,
      ...getChanges(current),
    }));

  return {
    query,
    mapping: choices.mapping,
    changeMapping: (changes) =>
      updateChoices(({ mapping }) => ({ mapping: mergeMappingChoices(mapping, changes) })),
    async importFile(details) {
      const result = await session.callFunction(
        'importCsv',
        { fieldId, uploadId, filePath, importId, locale, ...details },
        FILE_CALL_OPTIONS,
      );
      queryClient.invalidateQueries({ queryKey: ['batchTable', uploadId] });
      return result;
    },
    /** Reads the file with the settings of that device's last file. */
    selectDevice: (deviceId) => updateChoices(() => ({ deviceId })),
  };
}
