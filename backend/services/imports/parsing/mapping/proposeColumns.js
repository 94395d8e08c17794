import { MAX_METRIC_NAME_LENGTH, MAX_UNIT_LENGTH, normalizeUnit } from '@barazda/core';
import { proposeSampleColumns } from '../../soil/proposeSampleColumns.js';
import { getCellType } from '../cells/cellTypes.js';
import { truncateText } from '../cells/text.js';
import { hasMeaning } from '../table/columnNames.js';
import { isUnitText } from '../table/headingUnits.js';
import { TIME_ROLES, getSampleNumbers } from './columnValues.js';
import { findNumericTimestampFormat } from '../cells/numericTimestamps.js';
import { findProbeColumn, proposeLabelColumns } from './proposeLabelColumns.js';
import { proposePositionColumns } from './proposePositionColumns.js';
import { proposeTimeColumns } from './proposeTimeColumns.js';
import { findStandardRoles } from './standardFormat.js';

const POSITION_MEANINGS = ['latitude', 'longitude', 'x', 'y'];
const TIME_MEANINGS = ['year', 'month', 'day', 'dayOfYear', 'hour', 'clockTime', 'utcOffset'];
const COMPASS_POINT_PATTERN = /^\s*[NSEW]\s*$/;

function isCounter(column) {
  const values = getSampleNumbers(column).slice(0, 50);
  return values.length > 2 && values.every((value, index) => value === values[0] + index);
}

/** A sensor that is mostly out of order fills its column with one or two error codes. */
function hasNumericContents(column) {
  if (column.type !== 'text') return column.type === 'number';
  const texts = new Set(column.sampleCells.filter((cell) => getCellType(cell) !== 'number'));
  return getSampleNumbers(column).length > 0 && (texts.size <= 2 || isUnitText(column.unit));
}

function isMeasurement(column, hasPosition) {
  const { name, unit, type } = column;
  if (hasPosition && POSITION_MEANINGS.some((meaning) => hasMeaning(name, meaning))) return false;
  // A named column that is empty in this file stays selected for the next export.
  if (type === 'missing' ? !name : !hasNumericContents(column)) return false;
  if (isUnitText(unit)) return true;
  if (hasMeaning(name, 'identifier')) return false;
  if (hasMeaning(name, 'device') && getSampleNumbers(column).every(Number.isInteger)) return false;
  // Beside a full date, "DD" is a wind direction and "mm" is rain.
  if (name.length > 2 && TIME_MEANINGS.some((meaning) => hasMeaning(name, meaning))) return false;
  if (hasMeaning(name, 'timestamp') && findNumericTimestampFormat(getSampleNumbers(column))) {
    return false;
  }
  return !((!name || column.index === 0) && isCounter(column));
}

/** Returns `[role, column]` pairs for a file with one value per row, or null for a wide file. */
function proposeLongLayout(columns) {
  const findColumn = (meaning) => columns.find(({ name }) => hasMeaning(name, meaning));
  const textColumns = columns.filter(({ type }) => type === 'text');
  const hasUnitContents = ({ sampleCells }) =>
    sampleCells.filter(
      (cell) => isUnitText(String(cell).trim()) && !COMPASS_POINT_PATTERN.test(cell),
    ).length >
    sampleCells.length / 2;
  const unit = findColumn('unit') ?? textColumns.find(hasUnitContents);
  const numberColumns = columns.filter(
    (column) => column.type === 'number' && isMeasurement(column, true),
  );
  // In an InfluxDB export, "_measurement" is a group of metrics and "_field" names each.
  const namedMetric =
    columns.find(({ label }) => label === '_field') ??
    columns.find(({ name, type }) => type !== 'number' && hasMeaning(name, 'metricName'));
  const value =
    columns.find(({ name, type }) => type === 'number' && hasMeaning(name, 'value')) ??
    findColumn('value') ??
    ((unit || namedMetric) && numberColumns.length === 1 ? numberColumns[0] : null);
  if (!value || (!unit && !namedMetric && numberColumns.length > 1)) return null;

  const isDeviceOnly = ({ name }) => hasMeaning(name, 'device') && !hasMeaning(name, 'sensorName');
  const nameColumns = textColumns.filter(
    (column) => column !== unit && column !== value && !isDeviceOnly(column),
  );
  const metricName =
    namedMetric ??
    columns.find((column) => column !== value && hasMeaning(column.name, 'metricName')) ??
    nameColumns.find(({ name }) => hasMeaning(name, 'sensorName')) ??
    nameColumns.find(
      ({ name, sampleCells }) =>
        !hasMeaning(name, 'note') && (unit || new Set(sampleCells).size > 1),
    );
  if (!metricName && !unit) return null;
  return [
    ['value', value],
    ['unit', unit],
    ['metricName', metricName],
    ['metricName', metricName && findColumn('depth')],
  ];
}

/** Repeated names stay separate metrics: they are usually the depths of one probe. */
function makeNamesUnique(columnMappings) {
  const usedNames = new Set();
  for (const column of columnMappings.filter(({ role }) => role === 'measurement')) {
    const baseName = column.name;
    for (let number = 2; usedNames.has(column.name.toLowerCase()); number++) {
      column.name = `${baseName} (${number})`;
    }
    usedNames.add(column.name.toLowerCase());
  }
  return columnMappings;
}

/** Returns a `{ role, name, unit, quantityId? }` for each of the table's `columns`. */
export function proposeColumns(columns, referencePosition) {
  const roles = new Map();
  const assignRoles = (pairs) =>
    pairs.forEach(([role, column]) => column && roles.set(column, role));
  const getUnassignedColumns = () => columns.filter((column) => !roles.has(column));
  const listColumns = (...names) => columns.filter((column) => names.includes(roles.get(column)));

  const standardRoles = findStandardRoles(columns);
  assignRoles(columns.filter(({ role }) => role).map((column) => [column.role, column]));
  assignRoles(standardRoles ?? Object.entries(proposeTimeColumns(getUnassignedColumns())));
  if (!listColumns('latitude').length) {
    assignRoles(
      Object.entries(proposePositionColumns(getUnassignedColumns(), referencePosition) ?? {}),
    );
  }
  const hasPosition = listColumns('latitude', 'longitude').length > 0;
  const sampleQuantityIds = standardRoles ? new Map() : proposeSampleColumns(columns);
  assignRoles(
    getUnassignedColumns()
      .filter((column) => sampleQuantityIds.has(column))
      .map((column) => ['category', column]),
  );
  assignRoles(
    standardRoles ??
      proposeLongLayout(getUnassignedColumns()) ??
      getUnassignedColumns()
        .filter((column) => isMeasurement(column, hasPosition))
        .map((column) => ['measurement', column]),
  );
  assignRoles(proposeLabelColumns(getUnassignedColumns(), listColumns('measurement'), hasPosition));
  if (listColumns('device').length === 0) {
    const keyColumns = listColumns(...TIME_ROLES, 'metricName');
    assignRoles([
      [
        'device',
        findProbeColumn(getUnassignedColumns(), keyColumns, listColumns('latitude', 'longitude')),
      ],
    ]);
  }

  return makeNamesUnique(
    columns.map((column) => ({
      role: roles.get(column) ?? 'ignore',
      name: truncateText(column.name, MAX_METRIC_NAME_LENGTH - 6) || `#${column.index + 1}`,
      unit: truncateText(normalizeUnit(column.unit), MAX_UNIT_LENGTH),
      ...(roles.get(column) === 'category' && { quantityId: sampleQuantityIds.get(column) }),
      ...(column.quantityId && { quantityId: column.quantityId }),
    })),
  );
}
