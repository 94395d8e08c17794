import { buildParcelName, chooseCellSize, classifyParcels, findFieldOverlap } from '@barazda/core';
import { useMemo, useState } from 'react';
import { useFields } from '../fields/useFields';
import { useSession } from '../useSession';

/** The `saveField` request that gives the user's field of the same shape the ids that it lacks. */
function findMissingIds(parcel, fields, uid) {
  const keys = ['blockId', 'parcelId'].filter((key) => parcel[key]);
  const field = keys.length > 0 && findFieldOverlap(parcel.boundary, fields)?.field;
  const missingKeys = field?.ownerId === uid ? keys.filter((key) => !field[key]) : [];
  if (missingKeys.length === 0) return null;
  return { fieldId: field.id, ...Object.fromEntries(missingKeys.map((key) => [key, parcel[key]])) };
}

/** Per parcel: its status, the `overlappedField` if any, and whether it `canUpdate` that field. */
function matchParcels(parcels, fields, uid) {
  const updatedFields = new Set();
  return classifyParcels(parcels, fields).map((status, index) => {
    if (status === 'existing')
      return { status, canUpdate: false, missingIds: findMissingIds(parcels[index], fields, uid) };
    const overlap = status === 'new' && findFieldOverlap(parcels[index].boundary, fields);
    if (!overlap) return { status, canUpdate: false };
    const { field, isMutual } = overlap;
    const canUpdate = field.ownerId === uid;
    // A part of a field, or a merger of several, replaces a boundary only if the user says so.
    const isSuccessor = canUpdate && isMutual && !updatedFields.has(field);
    if (isSuccessor) updatedFields.add(field);
    return { status, overlappedField: field, canUpdate, isSuccessor };
  });
}

/**
 * The parcels of a boundary `summary` as rows under the user's options. A row with `isUpdate`
 * replaces the boundary of its `overlappedField`, and one with `missingIds` only completes an existing
 * field; any other becomes a new field.
 */
export function useParcelSelection(summary) {
  const { fields } = useFields();
  const { uid } = useSession().user;
  const { fields: parcels, nameAttribute, cropAttribute } = summary;
  const [options, setOptions] = useState({ nameAttribute, cropAttribute, cellSizeM: null });
  const [choices, setChoices] = useState(() => parcels.map(() => ({})));
  const matches = useMemo(() => matchParcels(parcels, fields, uid), [parcels, fields, uid]);

  const rows = useMemo(
    () =>
      parcels.map((parcel, index) => {
        const { status, overlappedField, missingIds, isSuccessor = false } = matches[index];
        const isSelectable = status === 'new' || Boolean(missingIds);
        const { isUpdate = isSuccessor, isSelected = isSuccessor || !overlappedField } =
          choices[index];
        const preferredSizeM =
          options.cellSizeM ?? ((isUpdate && overlappedField) || parcel).cellSizeM;
        return {
          ...parcel,
          ...matches[index],
          index,
          isSelectable,
          isSelected: isSelectable && isSelected,
          isUpdate: matches[index].canUpdate && isUpdate,
          name: buildParcelName(parcel, options.nameAttribute),
          crop: parcel.attributes[options.cropAttribute] ?? null,
          cellSizeM: parcel.error ? null : chooseCellSize(parcel, preferredSizeM),
        };
      }),
    [parcels, matches, choices, options],
  );

  /** `getChanges(row)` returns the `isSelected` or `isUpdate` to set on a row, or a falsy value. */
  const updateChoices = (getChanges) =>
    setChoices(choices.map((choice, index) => ({ ...choice, ...getChanges(rows[index]) })));

  return {
    rows,
    selectedRows: rows.filter((row) => row.isSelected),
    countRows: (status) => rows.filter((row) => row.status === status).length,
    options,
    setOption: (key, value) => setOptions((current) => ({ ...current, [key]: value })),
    selectRow: ({ index }, isSelected) =>
      updateChoices((row) => row.index === index && { isSelected }),
    selectAll: (isSelected) => updateChoices(() => ({ isSelected })),
    // A field takes its boundary from one parcel only.
    setRowUpdate: ({ index, overlappedField }, isUpdate) =>
      updateChoices((row) =>
        row.index === index
          ? { isUpdate }
          : isUpdate && row.overlappedField === overlappedField && { isUpdate: false },
      ),
  };
}
