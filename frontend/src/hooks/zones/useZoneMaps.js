import { parseZoneMap } from '@barazda/core';
import { useCallback } from 'react';
import { useField } from '../fields/useField';
import { useRecords } from '../records/useRecords';

/** The field's zone maps on its current grid, newest first, queued ones included. */
export function useZoneMaps(fieldId, isEnabled = true) {
  const { grid } = useField(fieldId);
  const selectRecords = useCallback(
    (records) =>
      grid && isEnabled
        ? records
            .flatMap((record) => parseZoneMap(record, grid) ?? [])
            .sort((first, second) => second.createdAt - first.createdAt)
        : [],
    [grid, isEnabled],
  );
  const { records, status, error } = useRecords({
    collectionName: 'zoneMaps',
    fieldId,
    selectRecords,
    serverSource: isEnabled ? undefined : null,
  });
  return { zoneMaps: records, status, error };
}
