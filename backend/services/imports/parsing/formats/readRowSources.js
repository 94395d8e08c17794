import { DomainError } from '@barazda/core';
import { readTimeLogs } from './isoxml/readTimeLogs.js';
import { readDelimitedText } from './readDelimitedText.js';
import { readGeoJsonPoints } from './readGeoJsonPoints.js';
import { readPointShapefile } from './readPointShapefile.js';
import { readWorkbook } from './readWorkbook.js';

const READERS = {
  isoxml: readTimeLogs,
  shapefile: readPointShapefile,
  geojson: readGeoJsonPoints,
  workbook: readWorkbook,
  text: readDelimitedText,
};

/**
 * Reads one of `listFileUnits` as row sources: a sheet, layer or file with its `name`, `rowCount`
 * and text `encoding`.
 *
 * - A free-form table has `readRows(startIndex, endIndex)`, whose row 0 is line 1.
 * - A machine format declares its `headings`, and has `readSample(ranges)` and `parts`, one per
 *   task. A part's `forEachRow(visitRow, columnIndexes)` decodes into one reused array of cells.
 */
export async function readRowSources(unit, encoding) {
  if (unit.error) throw unit.error;
  if (!READERS[unit.format]) {
    throw new DomainError(
      'noPointLayer',
      `A file of format "${unit.format}" is read for boundaries only.`,
    );
  }
  return [await READERS[unit.format](unit, encoding)].flat();
}
