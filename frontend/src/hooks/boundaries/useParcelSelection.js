import { buildParcelName, chooseCellSize, classifyParcels } from '@barazda/core';
import { useCallback, useMemo, useState } from 'react';
import { useFields } from '../fields/useFields';

/**
 * The parcels of a boundary `summary` as rows under the user's options. Every parcel that can
 * become a new field starts out selected.
 */
export function useParcelSelection(summary) {
  const { fields } = useFields();
  const { fields: parcels, nameAttribute, cropAttribute } = summary;
  const [options, setOptions] = useState({ nameAttribute, cropAttribute, cellSizeM: null });
  const [deselectedIndexes, setDeselectedIndexes] = useState(() => new Set());
  const statuses = useMemo(() => classifyParcels(parcels, fields), [parcels, fields]);

  const rows = useMemo(
    () =>
      parcels.map((parcel, index) => ({
        ...parcel,
        index,
        status: statuses[index],
        isSelected: statuses[index] === 'new' && !deselectedIndexes.has(index),
        name: buildParcelName(parcel, options.nameAttribute),
        crop: parcel.attributes[options.cropAttribute] ?? null,
        cellSizeM: parcel.error
          ? null
          : chooseCellSize(parcel, options.cellSizeM ?? parcel.cellSizeM),
      })),
    [parcels, statuses, deselectedIndexes, options],
  );

  const toggleRow = useCallback((index) => {
    setDeselectedIndexes((indexes) => {
      const nextIndexes = new Set(indexes);
      if (!nextIndexes.delete(index)) nextIndexes.add(index);
      return nextIndexes;
    });
  }, []);

  return {
    rows,
    selectedRows: rows.filter((row) => row.isSelected),
    countRows: (status) => statuses.filter((other) => other === status).length,
    options,
    setOption: (key, value) => setOptions((current) => ({ ...current, [key]: value })),
    toggleRow,
    selectAll: (isSelected) => setDeselectedIndexes(new Set(isSelected ? [] : parcels.keys())),
  };
}
