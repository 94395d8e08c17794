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
