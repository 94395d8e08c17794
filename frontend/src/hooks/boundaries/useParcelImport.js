import { getParcelKey } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importFields } from '../../services/boundaries/boundaryFiles';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

function buildRequest(row) {
  const { name, boundary, cellSizeM, crop, blockId, parcelId, overlappedField: field } = row;
  if (row.missingIds) return row.missingIds;
  const values = {
    boundary,
    cellSizeM,
    ...(blockId && { blockId }),
    ...(parcelId && { parcelId }),
  };
  if (row.isUpdate) return { ...values, fieldId: field.id, baseBoundary: field.boundary };
  return { ...values, name, crop, idempotencyKey: getParcelKey(row) };
}

/** Saves a field per row of `useParcelSelection`. `progress` is null unless that is under way. */
export function useParcelImport({ onSuccess }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useDialog();
  const [savedCount, setSavedCount] = useState(0);
  const mutation = useMutation({
    mutationFn: (rows) => importFields(session, rows.map(buildRequest), setSavedCount),
    onSuccess: (result, rows) => showToast(t('fields.import.done', { count: rows.length })),
  });
  return {
    importRows: (rows) => mutation.mutate(rows, { onSuccess }),
    progress: mutation.isPending ? { savedCount, totalCount: mutation.variables.length } : null,
    error: mutation.error,
  };
}
