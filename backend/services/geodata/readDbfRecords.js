import { isUtf8 } from 'node:buffer';
import { parseDbf } from 'shpjs';
import { assertTableSize } from '../files/index.js';

const LANGUAGE_DRIVER_OFFSET = 29;
const DESCRIPTOR_BYTES = 32;
const DELETED_RECORD_FLAG = 0x2a;
const CODE_PAGES_BY_LANGUAGE_DRIVER = { 0x03: '1252', 0xc8: '1250', 0xc9: '1251' };

/** A table that declares nothing is in its author's ANSI code page: 1250 in Central Europe. */
const DEFAULT_CODE_PAGE = '1250';

function getEncoding(dbf, recordBytes, cpgText) {
  if (isUtf8(recordBytes) && !cpgText) return 'utf-8';
  const codePage =
    cpgText || (CODE_PAGES_BY_LANGUAGE_DRIVER[dbf[LANGUAGE_DRIVER_OFFSET]] ?? DEFAULT_CODE_PAGE);
  // ESRI writes ISO 8859-2 as "88592".
  return codePage.replace(/^8859-?/, 'iso-8859-');
}

/** Returns one attribute object per record, or null for a record that is flagged as deleted. */
export function readDbfRecords(dbf, cpgText) {
  const recordCount = dbf.readUInt32LE(4);
  const headerLength = dbf.readUInt16LE(8);
  const recordLength = dbf.readUInt16LE(10);
  const byteCount = headerLength + recordCount * recordLength;
  if (recordLength === 0 || byteCount > dbf.length) {
    throw new Error(`the .dbf file is shorter than its ${recordCount} records`);
  }
  assertTableSize(recordCount, Math.floor(headerLength / DESCRIPTOR_BYTES) - 1);
  const encoding = getEncoding(dbf, dbf.subarray(headerLength, byteCount), cpgText);
  return parseDbf(dbf, encoding).map((record, index) =>
    dbf[headerLength + index * recordLength] === DELETED_RECORD_FLAG ? null : record,
  );
}
