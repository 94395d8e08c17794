import { REPEATABLE_COLUMN_ROLES } from '@barazda/core';

/** Gives the column at `columnIndex` the `role`, taking it from another if only one may have it. */
export function assignColumnRole(columns, columnIndex, role) {
  return columns.map((column, index) => {
    if (index === columnIndex) return { ...column, role };
    const losesRole = column.role === role && !REPEATABLE_COLUMN_ROLES.includes(role);
    return losesRole ? { ...column, role: 'ignore' } : column;
  });
}

export function replaceColumnRoles(columns, newRolesByRole) {
  return columns.map((column) => ({ ...column, role: newRolesByRole[column.role] ?? column.role }));
}

/** The preview's columns without the units that it only assumed, so an edit does not confirm them. */
export function getConfirmedColumns({ mapping, ambiguities }) {
  const isUnitOpen = (index) => ambiguities.some(({ columnIndex }) => columnIndex === index);
  return mapping.columns.map((column, index) =>
    isUnitOpen(index) ? { ...column, unit: '' } : column,
  );
}

export const swapCoordinateRoles = (preview) =>
  replaceColumnRoles(getConfirmedColumns(preview), {
    latitude: 'longitude',
    longitude: 'latitude',
  });

/** Lets the server recognise each edited column anew, unless the user chose its quantity. */
export function clearStaleQuantities(columns, initialColumns) {
  return columns.map(({ quantityId, moistureBasis, ...column }, index) => {
    const initial = initialColumns[index];
    const isEdited = ['role', 'name', 'unit'].some((key) => column[key] !== initial[key]);
    const isStale =
      column.role !== initial.role
        ? quantityId === initial.quantityId
        : isEdited && !quantityId && !initial.quantityId;
    return isStale || quantityId === undefined ? column : { ...column, quantityId, moistureBasis };
  });
}
