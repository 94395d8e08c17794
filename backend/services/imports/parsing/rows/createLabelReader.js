import { MAX_CATEGORY_COUNT, MAX_LABEL_LENGTH } from '@barazda/core';
import { isStandardMissingValue } from '../cells/missingValues.js';
import { getCellText, isEmptyCell, truncateText } from '../cells/text.js';
import { memoizeLast } from './memoizeLast.js';

/** The cell as the name of a category or device, or null. */
export function getLabel(cell) {
  if (isEmptyCell(cell) || (typeof cell === 'string' && isStandardMissingValue(cell, NaN)))
    return null;
  return truncateText(getCellText(cell), MAX_LABEL_LENGTH) || null;
}

/**
 * Returns a function from a cell to its index in `categories`, which it extends, or to NaN. It
 * stops one category past the limit.
 */
export function createLabelReader(categories) {
  const indexesByCell = new Map();
  function findIndex(cell) {
    let index = indexesByCell.get(cell);
    if (index !== undefined || categories.length > MAX_CATEGORY_COUNT) return index ?? NaN;
    const label = getLabel(cell);
    index = label === null ? NaN : categories.indexOf(label);
    if (index < 0) index = categories.push(label) - 1;
    indexesByCell.set(cell, index);
    return index;
  }
  return memoizeLast(findIndex);
}
