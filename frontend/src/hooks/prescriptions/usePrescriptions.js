import { parsePrescription } from '@barazda/core';
import { sort } from 'd3-array';
import { useCallback } from 'react';
import { getFieldGrid } from '../../services/fields/fieldList';
import { useRecords } from '../records/useRecords';

/** The field's prescriptions on its current grid, latest season first, queued ones included. */
export function usePrescriptions(field, isEnabled = true) {
  const grid = isEnabled ? getFieldGrid(field) : null;
  const selectRecords = useCallback(
    (records) =>
      sort(
        grid ? records.flatMap((record) => parsePrescription(record, grid) ?? []) : [],
        ({ seasonId }) => seasonId,
        ({ createdAt }) => createdAt,
      ).reverse(),
    [grid],
  );
  const { records, status, error } = useRecords({
    collectionName: 'prescriptions',
    fieldId: field.id,
    selectRecords,
    serverSource: isEnabled ? undefined : null,
  });
  return { prescriptions: records, status, error };
}
