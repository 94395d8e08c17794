import {
  DomainError,
  MAX_SENSOR_DEVICES,
  fitsQuantityUnit,
  getQuantity,
  matchQuantities,
} from '@barazda/core';
import { findRoleIndex } from './columnValues.js';
import { proposeColumns } from './proposeColumns.js';

/** A column that names more devices than a file may have holds labels of another kind. */
function proposeTableColumns(table, referencePosition) {
  const columns = proposeColumns(table.columns, referencePosition);
  const index = findRoleIndex(columns, 'device');
  if (index < 0) return columns;
  const names = new Set();
  table.forEachRow((cells) => names.add(cells[index]).size <= MAX_SENSOR_DEVICES, [index]);
  return names.size > MAX_SENSOR_DEVICES
    ? columns.with(index, { ...columns[index], role: 'category' })
    : columns;
}

/**
 * A version 1 mapping, which has no `metrics`, had to ignore label and device columns. No saved
 * mapping hides the columns that say which field a sample is from.
 */
function selectColumns(table, { requested, saved, referencePosition }) {
  if (requested.columns) return requested.columns;
  const proposedColumns = proposeTableColumns(table, referencePosition);
  const hasNewRole = ({ role }, proposed) =>
    ['category', 'device'].includes(proposed.role) &&
    (proposed.quantityId || (!saved.metrics && role === 'ignore'));
  return (
    saved?.columns.map((column, index) =>
      hasNewRole(column, proposedColumns[index]) ? proposedColumns[index] : column,
    ) ?? proposedColumns
  );
}

/** Undefined lets the header decide again, for example after rain's unit was changed to mm/h. */
function keepFittingQuantity(quantityId, unit) {
  return !quantityId || fitsQuantityUnit(getQuantity(quantityId), unit) ? quantityId : undefined;
}

/** The requested, saved or proposed columns, with a `quantityId` on each that stores values. */
export function resolveColumns(table, sources) {
  const columns = selectColumns(table, sources);
  if (columns.length !== table.columns.length) {
    throw new DomainError(
      'invalidMapping',
      `mapping.columns has ${columns.length} items; the file has ${table.columns.length} columns.`,
    );
  }
  const matches = matchQuantities(
    columns.map(({ role, name, unit, quantityId, moistureBasis }, index) => ({
      name: name ?? '',
      unit: role === 'category' ? '' : (unit ?? ''),
      quantityId: ['measurement', 'category'].includes(role)
        ? keepFittingQuantity(quantityId, unit)
        : null,
      moistureBasis,
      ddi: table.columns[index].ddi,
      categories: role === 'category' ? [] : undefined,
    })),
  );
  return columns.map(({ role, name, unit }, index) => {
    const { quantityId, moistureBasis } = matches[index];
    return {
      role,
      name: name ?? '',
      unit: unit ?? '',
      ...(['measurement', 'category'].includes(role) && { quantityId }),
      ...(moistureBasis && { moistureBasis }),
    };
  });
}
