import { MAX_METRIC_NAME_LENGTH, MAX_UNIT_LENGTH, getQuantity, normalizeUnit } from '@barazda/core';
import { createMissingValueMatcher, listMissingNumbers } from '../cells/missingValues.js';
import { parseCensoredNumber, parseNumber } from '../cells/numbers.js';
import { getCellText, isEmptyCell } from '../cells/text.js';
import { findRoleIndex, findRoleIndexes } from '../mapping/columnValues.js';
import { findColumnDecimalMark } from '../mapping/detectDecimalMark.js';
import { createLabelReader } from './createLabelReader.js';

/** A CSV export puts an apostrophe before text that a spreadsheet would run as a formula. */
const getUnguardedText = (cell) => getCellText(cell).replace(/^'(?=[=+@-])/, '');

/** Returns a function from a long file's row to `{ columns }` or `{ rejection }`. */
function createMetricLookup({ columns, metrics = [] }, sharedColumns) {
  const valueColumn = columns[findRoleIndex(columns, 'value')];
  const nameIndexes = findRoleIndexes(columns, 'metricName');
  const unitIndex = findRoleIndex(columns, 'unit');
  const resultsByName = new Map();
  const columnsByMetric = new Map();

  function findColumns(nameCell, unitCell) {
    const name = getUnguardedText(nameCell);
    const unit = normalizeUnit(getUnguardedText(unitCell));
    if (!name) return { rejection: { reason: 'missingMetric' } };
    if (name.length > MAX_METRIC_NAME_LENGTH) {
      return { rejection: { reason: 'metricNameTooLong', value: name } };
    }
    // An unquoted decimal comma moves the value's decimals into the unit column.
    if (unit.length > MAX_UNIT_LENGTH || (/^\d+$/.test(unit) && unit !== '1')) {
      return { rejection: { reason: 'invalidUnit', value: unit } };
    }
    const key = `${name}\n${unit}`;
    if (!columnsByMetric.has(key)) {
      const { quantityId, moistureBasis } = metrics.find((metric) => metric.name === name) ?? {};
      columnsByMetric.set(key, [{ name, unit, quantityId, moistureBasis }, ...sharedColumns]);
    }
    return { columns: columnsByMetric.get(key) };
  }

  function getNameCell(cells) {
    if (nameIndexes.length === 1) return cells[nameIndexes[0]];
    return nameIndexes.length
      ? nameIndexes.map((index) => cells[index]).join(' ')
      : valueColumn.name;
  }

  let result;
  return (cells) => {
    const nameCell = getNameCell(cells);
    const unitCell = unitIndex < 0 ? valueColumn.unit : cells[unitIndex];
    if (result?.nameCell !== nameCell) result = resultsByName.get(nameCell);
    if (!result || result.unitCell !== unitCell) {
      result = {
        nameCell,
        unitCell,
        columns: null,
        rejection: null,
        ...findColumns(nameCell, unitCell),
      };
      resultsByName.set(nameCell, result);
    }
    return result;
  };
}

function createDatasetColumn({ role, name, unit, quantityId, moistureBasis }, { ddi, isPartial }) {
  const isCategorical = role === 'category';
  const column = {
    name: getCellText(name),
    unit: isCategorical ? '' : normalizeUnit(getCellText(unit)),
    quantityId: getQuantity(quantityId)?.isCategorical === isCategorical ? quantityId : null,
  };
  return isCategorical
    ? { ...column, categories: [] }
    : { ...column, moistureBasis, ddi, isPartial };
}

/**
 * Returns `readValues(cells)`, which sets `row.columns` and their `row.values` and returns null, or
 * returns a rejection. `counts` tallies the cells that did not become values.
 */
export function createValueReader(table, mapping, row, counts) {
  const isMissingValue = createMissingValueMatcher(mapping.missingCodes);
  const maxMissingNumber = Math.max(...listMissingNumbers(mapping.missingCodes));
  const createReaders = (role) =>
    findRoleIndexes(mapping.columns, role).map((index) => {
      const column = createDatasetColumn(mapping.columns[index], table.columns[index]);
      const decimalMark =
        findColumnDecimalMark(table.columns[index], column.unit) ?? mapping.decimalMark;
      const readLabel = column.categories ? createLabelReader(column.categories) : null;
      return { index, column, decimalMark, readLabel };
    });
  const [longReaders, wideReaders, labelReaders] = ['value', 'measurement', 'category'].map(
    createReaders,
  );
  const numberReaders = [...longReaders, ...wideReaders];
  const sharedColumns = [...wideReaders, ...labelReaders].map(({ column }) => column);
  const lookUpMetric = longReaders.length > 0 && createMetricLookup(mapping, sharedColumns);
  const values = new Float64Array(numberReaders.length + labelReaders.length);
  Object.assign(row, { columns: sharedColumns, values });

  return function readValues(cells) {
    let valueCount = 0;
    let invalidCount = 0;
    let rejection = null;
    for (let position = 0; position < numberReaders.length; position++) {
      const { index, column, decimalMark } = numberReaders[position];
      const cell = cells[index];
      // Most cells of a machine file are plain numbers.
      if (typeof cell === 'number' && cell > maxMissingNumber && cell < Infinity) {
        values[position] = cell;
        valueCount++;
        continue;
      }
      // The others are mostly channels that the record does not log.
      if (Number.isNaN(cell) && !lookUpMetric) {
        values[position] = NaN;
        counts.missingValueCount++;
        continue;
      }
      const value = parseNumber(cell, decimalMark);
      values[position] = value;
      if (isMissingValue(cell, value)) {
        values[position] = NaN;
        counts.missingValueCount++;
        if (lookUpMetric && position === 0) rejection = { reason: 'missingValue', value: cell };
        else if (!isEmptyCell(cell)) column.hasMissingCodes = true;
        continue;
      }
      if (Number.isNaN(value)) {
        values[position] = parseCensoredNumber(cell, decimalMark);
        if (Number.isNaN(values[position])) {
          invalidCount++;
          rejection ??= { reason: 'invalidValue', value: cell };
          continue;
        }
        counts.censoredValueCount++;
      }
      valueCount++;
    }
    for (let position = 0; position < labelReaders.length; position++) {
      const { index, readLabel } = labelReaders[position];
      values[numberReaders.length + position] = readLabel(cells[index]);
    }
    if (lookUpMetric) {
      const metric = lookUpMetric(cells);
      row.columns = metric.columns;
      if (metric.rejection) return rejection ?? metric.rejection;
      if (!isEmptyCell(rejection?.value)) row.columns[0].hasMissingCodes = true;
    }
    if (valueCount === 0) return rejection;
    counts.invalidValueCount += invalidCount;
    if (invalidCount > 0) counts.firstInvalidValue ??= { line: row.line, ...rejection };
    return null;
  };
}
