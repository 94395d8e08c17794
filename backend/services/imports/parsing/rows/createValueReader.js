import { MAX_METRIC_NAME_LENGTH, MAX_UNIT_LENGTH, normalizeUnit } from '@barazda/core';
import { createMissingValueMatcher } from '../cells/missingValues.js';
import { parseNumber } from '../cells/numbers.js';
import { getCellText } from '../cells/text.js';
import { findRoleIndex, findRoleIndexes } from '../mapping/columnValues.js';
import { findColumnDecimalMark } from '../mapping/detectDecimalMark.js';

/** A CSV export puts an apostrophe before text that a spreadsheet would run as a formula. */
const getUnguardedText = (cell) => getCellText(cell).replace(/^'(?=[=+@-])/, '');

/** Returns a function from a long file's row to `{ series }` or `{ rejection }`. */
function createSeriesLookup(columns, collector) {
  const valueColumn = columns[findRoleIndex(columns, 'value')];
  const nameIndexes = findRoleIndexes(columns, 'metricName');
  const unitIndex = findRoleIndex(columns, 'unit');
  const resultsByName = new Map();

  function findSeries(nameCell, unitCell) {
    const metric = getUnguardedText(nameCell);
    const unit = normalizeUnit(getUnguardedText(unitCell));
    if (!metric) return { rejection: { reason: 'missingMetric' } };
    if (metric.length > MAX_METRIC_NAME_LENGTH) {
      return { rejection: { reason: 'metricNameTooLong', value: metric } };
    }
    // An unquoted decimal comma moves the value's decimals into the unit column.
    if (unit.length > MAX_UNIT_LENGTH || (/^\d+$/.test(unit) && unit !== '1')) {
      return { rejection: { reason: 'invalidUnit', value: unit } };
    }
    return { series: collector.getSeries(metric, unit) };
  }

  function getNameCell(cells) {
    if (nameIndexes.length === 1) return cells[nameIndexes[0]];
    return nameIndexes.length
      ? nameIndexes.map((index) => cells[index]).join(' ')
      : valueColumn.name;
  }

  return (cells) => {
    const nameCell = getNameCell(cells);
    const unitCell = unitIndex < 0 ? valueColumn.unit : cells[unitIndex];
    let result = resultsByName.get(nameCell);
    if (!result || result.unitCell !== unitCell) {
      result = { unitCell, series: null, rejection: null, ...findSeries(nameCell, unitCell) };
      resultsByName.set(nameCell, result);
    }
    return result;
  };
}

/**
 * Returns `readValues(cells, row)`, which adds a row's readings to `collector` and returns null, or
 * returns a rejection. `counts` tallies the cells that did not become readings.
 */
export function createValueReader(
  table,
  { columns, decimalMark, missingCodes },
  collector,
  counts,
) {
  const isMissingValue = createMissingValueMatcher(missingCodes);
  const lookUpSeries = createSeriesLookup(columns, collector);
  const valueColumns = findRoleIndexes(columns, 'value', 'measurement').map((index) => {
    const { role, name, unit } = columns[index];
    const series =
      role === 'value'
        ? null
        : collector.getSeries(getCellText(name), normalizeUnit(getCellText(unit)));
    const columnMark = findColumnDecimalMark(table.columns[index], unit) ?? decimalMark;
    return { index, series, decimalMark: columnMark, rejection: null };
  });

  return function readValues(cells, row) {
    let readingCount = 0;
    let invalidCount = 0;
    let rejection = null;
    for (const column of valueColumns) {
      const cell = cells[column.index];
      const value = parseNumber(cell, column.decimalMark);
      if (isMissingValue(cell, value)) {
        counts.missingValueCount++;
        if (!column.series) rejection = { reason: 'missingValue', value: cell };
        continue;
      }
      const target = column.series ? column : lookUpSeries(cells);
      if (Number.isNaN(value) || target.rejection) {
        invalidCount++;
        rejection ??= Number.isNaN(value)
          ? { reason: 'invalidValue', value: cell }
          : target.rejection;
      } else {
        collector.addReading(target.series, row, value);
        readingCount++;
      }
    }
    if (readingCount === 0) return rejection;
    counts.invalidValueCount += invalidCount;
    if (invalidCount > 0) counts.firstInvalidValue ??= { line: row.line, ...rejection };
    return null;
  };
}
