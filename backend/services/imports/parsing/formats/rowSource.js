/**
 * Every format reader returns row sources:
 *
 * - `name`: the sheet or archive member, or null.
 * - `rowCount` and `readRows(startIndex, endIndex)`: rows of cells. Row 0 is line 1.
 * - `headings`: `[{ name, unit }]`, when the format declares its columns.
 * - `delimiter` and `unclosedQuoteLines`: for delimited text.
 */
export function createRowSource({ name, headings, records, getCells }) {
  return {
    name,
    headings,
    rowCount: records.length,
    readRows: (startIndex, endIndex) => records.slice(startIndex, endIndex).map(getCells),
  };
}
