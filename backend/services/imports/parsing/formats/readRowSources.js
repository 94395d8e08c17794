import {
  assertUploadSize,
  BYTES_PER_MEGABYTE,
  DomainError,
  MAX_UNPACKED_BYTES,
  MAX_UPLOAD_BYTES,
} from '@barazda/core';
import {
  assertUnpackedSize,
  isIsoxmlArchive,
  isZipArchive,
  unpackArchive,
} from '../../../files/index.js';
import { readTimeLogs } from './isoxml/readTimeLogs.js';
import { readDelimitedText } from './readDelimitedText.js';
import { hasShapefile, readPointShapefiles } from './readPointShapefiles.js';
import { isWorkbook, readWorkbook } from './readWorkbook.js';

const SPACE_CODE = 0x20;
const MAX_ZIPPED_TEXT_BYTES = 200 * BYTES_PER_MEGABYTE;
const REFUSALS_BY_SIGNATURE = {
  d0cf11e0: ['legacyWorkbook', 'The file is a binary XLS or encrypted workbook; save it as XLSX.'],
  '0000270a': ['unzippedShapefile', 'The file is a binary .shp; zip it with its .dbf and .prj.'],
};

function readZippedTextFiles(entries, encoding) {
  const namedEntries = entries.filter(({ path }) => /\.(csv|tsv|txt|dat)$/i.test(path));
  for (const { size } of namedEntries) if (size > 0) assertUploadSize(size);
  // Every table's text is held until one is selected.
  assertUnpackedSize(
    namedEntries.reduce((total, { size }) => total + size, 0),
    MAX_ZIPPED_TEXT_BYTES,
  );
  const textEntries = namedEntries.filter(({ bytes }) => bytes.some((byte) => byte > SPACE_CODE));
  if (textEntries.length === 0) {
    throw new DomainError(
      'noDataInArchive',
      'The ZIP has no table, shapefile or ISOXML task data.',
    );
  }
  return textEntries.map(({ path, bytes }) => readDelimitedText(bytes, encoding, path));
}

/**
 * Chooses the format reader by content, since vendors use file extensions freely. Each returns row
 * sources: a sheet, layer or archive member with its `name`, `rowCount` and text `encoding`.
 *
 * - A free-form table has `readRows(startIndex, endIndex)`, whose row 0 is line 1.
 * - A machine format declares its `headings`, and has `readSample(ranges)` and `parts`, one per
 *   task. A part's `forEachRow(visitRow, columnIndexes)` decodes into one reused array of cells.
 */
export async function readRowSources(bytes, encoding) {
  assertUploadSize(bytes.length, MAX_UPLOAD_BYTES);
  const refusal = REFUSALS_BY_SIGNATURE[bytes.toString('hex', 0, 4)];
  if (refusal) throw new DomainError(...refusal);
  if (!isZipArchive(bytes)) return [readDelimitedText(bytes, encoding)];

  const entries = unpackArchive(bytes, MAX_UNPACKED_BYTES);
  if (isWorkbook(entries)) {
    assertUploadSize(bytes.length);
    return readWorkbook(entries);
  }
  if (isIsoxmlArchive(entries)) return [readTimeLogs(entries)];
  if (hasShapefile(entries)) return readPointShapefiles(entries, encoding);
  return readZippedTextFiles(entries, encoding);
}
