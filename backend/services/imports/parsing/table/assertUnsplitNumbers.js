import { DomainError } from '@barazda/core';

const hasDecimalPoint = (cell) => /\d\.\d/.test(cell);

/**
 * Some loggers write unquoted decimal commas between comma separators. Every such number becomes
 * two cells, so rows outgrow the header and values land under the wrong names.
 */
export function assertUnsplitNumbers({ delimiter, columns, namedColumnCount }) {
  if (delimiter !== ',' || namedColumnCount === 0) return;
  const numberColumns = columns.filter(({ type }) => type === 'number');
  const hasSurplusNumbers = numberColumns.some(({ index }) => index >= namedColumnCount);
  if (
    hasSurplusNumbers &&
    numberColumns.every(({ sampleCells }) => !sampleCells.some(hasDecimalPoint))
  ) {
    throw new DomainError(
      'splitDecimalCommas',
      `Rows have ${columns.length} cells under ${namedColumnCount} headings: ` +
        'the comma seems to be both the separator and the decimal mark.',
    );
  }
}
