import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { FILE_CALL_OPTIONS } from '../../services/imports/uploads';
import { mergeMappingChoices } from '../imports/useImportPreview';
import { SHARED_QUERY_OPTIONS, usePreviewQuery } from '../imports/usePreviewQuery';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';
import { useBatchRecords } from './useBatchRecords';

/**
 * The `table` of an upload, and the batch's `record` once its import has begun. The screens that
 * show it share the answers, which the record restores after a reload.
 */
export function useBatchTable({ uploadId, fieldId, kind }) {
  const session = useSession();
  const queryClient = useQueryClient();
  const { locale } = usePreferences();
  const record = useBatchRecords().records.find(({ id }) => id === uploadId);
  const finishedAt = record?.status === 'done' ? record.updatedAt : null;
  const answersKey = ['batchAnswers', uploadId];
  const { data: answers = record?.request.answers ?? [] } = useQuery({
    queryKey: answersKey,
    queryFn: skipToken,
    ...SHARED_QUERY_OPTIONS,
  });
  const request = { uploadId, fieldId, kind, locale, answers };
  const queryKey = ['batchTable', uploadId, request];
  const query = usePreviewQuery(queryKey, async () => ({
    ...(await session.callFunction('previewBatch', request, FILE_CALL_OPTIONS)),
    finishedAt,
  }));
  // A failed update keeps the last table on screen.
  const [table, setTable] = useState(null);
  if (query.data && query.data !== table) setTable(query.data);

  const getChoices = (path) => answers.find(({ filePath }) => filePath === path)?.mapping ?? {};
  return {
    query,
    table,
    record,
    request,
    isOutdated: Boolean(table && finishedAt) && table.finishedAt !== finishedAt,
    replaceTable: (newTable) => queryClient.setQueryData(queryKey, newTable),
    getChoices,
    changeMapping: (filePath, changes) =>
      queryClient.setQueryData(answersKey, [
        ...answers.filter((answer) => answer.filePath !== filePath),
        { filePath, mapping: mergeMappingChoices(getChoices(filePath), changes) },
      ]),
  };
}
