import { assertUploadSize, DomainError } from '@barazda/core';
import { isIsoxmlArchive, isZipArchive, unpackArchive } from '../../../files/index.js';
import { readDelimitedText } from './readDelimitedText.js';
import { hasShapefile, readPointShapefiles } from './readPointShapefiles.js';
import { readTimeLogs } from './readTimeLogs.js';
import { isWorkbook, readWorkbook } from './readWorkbook.js';

const SPACE_CODE = 0x20;
const REFUSALS_BY_SIGNATURE = {
  d0cf11e0: ['legacyWorkbook', 'The file is a binary XLS or encrypted workbook; save it as XLSX.'],
  '0000270a': ['unzippedShapefile', 'The file is a binary .shp; zip it with its .dbf and .prj.'],
};

function readZippedTextFiles(entries) {
  const textEntries = entries.filter(
    ({ path, bytes }) =>
      /\.(csv|tsv|txt|dat)$/i.test(path) && bytes.some((byte) => byte > SPACE_CODE),
  );
  if (textEntries.length === 0) {
    throw new DomainError(
      'noDataInArchive',
      'The ZIP has no table, shapefile or ISOXML task data.',
    );
  }
  return textEntries.map(({ path, bytes }) => {
    assertUploadSize(bytes.length);
    return readDelimitedText(bytes, path);
  });
}

/** Chooses the format reader by content, since vendors use file extensions freely. */
export async function readRowSources(bytes) {
  assertUploadSize(bytes.length);
  const refusal = REFUSALS_BY_SIGNATURE[bytes.toString('hex', 0, 4)];
  if (refusal) throw new DomainError(...refusal);
  if (!isZipArchive(bytes)) return [readDelimitedText(bytes)];

  const entries = unpackArchive(bytes);
  if (isWorkbook(entries)) return readWorkbook(entries);
  if (isIsoxmlArchive(entries)) return readTimeLogs(entries);
  if (hasShapefile(entries)) return readPointShapefiles(entries);
  return readZippedTextFiles(entries);
}
