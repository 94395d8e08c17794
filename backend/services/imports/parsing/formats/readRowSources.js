import { readTimeLogs } from './isoxml/readTimeLogs.js';
import { readDelimitedText } from './readDelimitedText.js';
import { readGeoJsonRows, readGeoPackageRows, readKmlRows } from './readFeatureRows.js';
import { createNoValuesError, readShapefileRows } from './readShapefileRows.js';
import { readWktRows } from './readWktRows.js';
import { readWorkbook } from './readWorkbook.js';

const READERS = {
  isoxml: readTimeLogs,
  shapefile: readShapefileRows,
  geojson: readGeoJsonRows,
  geopackage: readGeoPackageRows,
  kml: readKmlRows,
  workbook: readWorkbook,
  text: (unit, encoding) => readWktRows(unit, readDelimitedText(unit, encoding)),
};

/**
 * Reads one of `listFileUnits` as row sources: a sheet, layer or file with its `name`, `rowCount`
 * and text `encoding`.
 *
 * - A free-form table has `visitRows(startIndex, endIndex, visitRow)`, which passes each row's
 *   cells and index. Row 0 is line 1.
 * - A machine format declares its `headings`, and has `readSample(ranges)` and `parts`, one per
 *   task. A part's `forEachRow(visitRow, columnIndexes)` decodes into one reused array of cells.
 *   A zone map's part also has `readShapes(coordinateSystem)`, which gives one shape per line.
 */
export async function readRowSources(unit, encoding) {
  if (unit.error) throw unit.error;
  if (!READERS[unit.format]) throw createNoValuesError();
  return [await READERS[unit.format](unit, encoding)].flat();
}
