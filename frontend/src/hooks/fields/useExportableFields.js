import { useMemo } from 'react';
import { useDeletedFields } from './useDeletedFields';
import { useFields } from './useFields';

/**
 * `useFields` for the Export screen's route parameters: `scope: 'account'` adds the deleted fields,
 * and `deletedFieldId` selects one of them alone.
 */
export function useExportableFields({ scope, deletedFieldId } = {}) {
  const isEnabled = scope === 'account' || Boolean(deletedFieldId);
  const active = useFields();
  const deleted = useDeletedFields({ isEnabled });
  const fields = useMemo(
    () =>
      [...active.fields, ...deleted.fields].filter(
        ({ id }) => !deletedFieldId || id === deletedFieldId,
      ),
    [active.fields, deleted.fields, deletedFieldId],
  );
  if (!isEnabled || active.status !== 'ready') return active;
  return { ...deleted, fields, isFromCache: active.isFromCache || deleted.isFromCache };
}
