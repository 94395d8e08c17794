import iconv from 'iconv-lite';
import { detectEncoding } from '../files/index.js';
import { isFieldEqual, readFieldValue, readText } from './dbfFields.js';

const LANGUAGE_DRIVER_OFFSET = 29;
const DESCRIPTOR_BYTES = 32;
const NAME_BYTES = 11;
const ENCODING_SAMPLE_BYTES = 256 * 1024;
const HEADER_TERMINATOR = 0x0d;
const DELETED_RECORD_FLAG = 0x2a;
const CODE_PAGES_BY_LANGUAGE_DRIVER = { 0x03: '1252', 0x64: '852', 0xc8: '1250', 0xc9: '1251' };

/** ESRI writes "ANSI 1250" for Windows-1250, and "88592" for ISO 8859-2. */
function getDeclaredEncoding(head, cpgText) {
  const encoding = (cpgText || CODE_PAGES_BY_LANGUAGE_DRIVER[head[LANGUAGE_DRIVER_OFFSET]])
    ?.toLowerCase()
    .replace(/^\D*(125\d)$/, 'windows-$1')
    .replace(/^\D*(8\d\d)$/, 'cp$1')
    .replace(/^8859-?/, 'iso-8859-');
  return iconv.encodingExists(encoding) ? encoding : null;
}

function readFieldDescriptors(head, headerLength) {
  const fields = [];
  let recordOffset = 1;
  for (
    let offset = DESCRIPTOR_BYTES;
    offset + DESCRIPTOR_BYTES <= headerLength && head[offset] !== HEADER_TERMINATOR;
    offset += DESCRIPTOR_BYTES
  ) {
    const paddedName = head.subarray(offset, offset + NAME_BYTES);
    const nameBytes = paddedName.subarray(
      0,
      paddedName.includes(0) ? paddedName.indexOf(0) : NAME_BYTES,
    );
    const length = head.readUInt8(offset + 16);
    fields.push({
      nameBytes,
      type: String.fromCharCode(head[offset + NAME_BYTES]),
      recordOffset,
      length,
    });
    recordOffset += length;
  }
  return fields;
}

/** Yields the entry's records in blocks, none of which divides a record. */
function* readRecordBlocks(entry, { headerLength, recordLength, recordCount }) {
  const endOffset = headerLength + recordCount * recordLength;
  let blockOffset = 0;
  let remainder = Buffer.alloc(0);
  for (const block of entry.readBlocks()) {
    let bytes = block.subarray(Math.max(0, headerLength - blockOffset), endOffset - blockOffset);
    const missingByteCount = recordLength - remainder.length;
    remainder = Buffer.concat([remainder, bytes.subarray(0, missingByteCount)]);
    if (remainder.length === recordLength) {
      yield remainder;
      bytes = bytes.subarray(missingByteCount);
      remainder = bytes.subarray(bytes.length - (bytes.length % recordLength));
      yield bytes.subarray(0, bytes.length - remainder.length);
    }
    if ((blockOffset += block.length) >= endOffset) return;
  }
}

/** The records of a machine's sections repeat most values, which are then decoded once. */
function readCells(cursor, bytes, view, offset, previousOffset) {
  const { fields, cellIndexes, values, cells, encoding } = cursor;
  for (let index = 0; index < fields.length; index++) {
    const cellIndex = cellIndexes[index];
    if (previousOffset < 0 || !isFieldEqual(fields[index], view, offset, previousOffset))
      cells[cellIndex] = values[index] = readFieldValue(fields[index], bytes, offset, encoding);
    // A store into a long-lived array costs the garbage collector more than a comparison.
    else if (cells[cellIndex] !== values[index]) cells[cellIndex] = values[index];
  }
}

/** Visits the records in `bytes`, and returns false if `visitRecord` did. */
function visitBlock(cursor, bytes, visitRecord, isSelected) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let previousOffset = -1;
  for (let offset = 0; offset < bytes.length; offset += cursor.recordLength) {
    const recordIndex = cursor.recordIndex++;
    if (isSelected?.(recordIndex) === false || bytes[offset] === DELETED_RECORD_FLAG) continue;
    readCells(cursor, bytes, view, offset, previousOffset);
    previousOffset = offset;
    if (visitRecord(recordIndex) === false) return false;
  }
  return true;
}

/**
 * Opens the .dbf archive entry without reading its records. `forEachRecord(cells, fieldIndexes,
 * visitRecord, isSelected?)` streams the selected, undeleted records: it writes the chosen fields
 * to the last `fields.length` items of `cells` and calls `visitRecord(recordIndex)`, until that
 * returns false.
 */
export function openDbfTable(entry, { cpgText, encoding: chosenEncoding }) {
  const [head = Buffer.alloc(0)] = entry.readBlocks();
  const recordCount = head.readUInt32LE(4);
  const headerLength = head.readUInt16LE(8);
  const recordLength = head.readUInt16LE(10);
  if (recordLength === 0 || headerLength + recordCount * recordLength > entry.size) {
    throw new Error(`the .dbf file is shorter than its ${recordCount} records`);
  }
  const descriptors = readFieldDescriptors(head, headerLength);
  if (descriptors.some(({ recordOffset, length }) => recordOffset + length > recordLength)) {
    throw new Error(`the .dbf fields are longer than its record length of ${recordLength}`);
  }
  const sample = head.subarray(headerLength, headerLength + ENCODING_SAMPLE_BYTES);
  const encoding =
    chosenEncoding ??
    getDeclaredEncoding(head, cpgText) ??
    detectEncoding(
      Buffer.concat([
        ...descriptors.map(({ nameBytes }) => nameBytes),
        sample.subarray(0, recordCount * recordLength),
      ]),
    );
  const fields = descriptors.map(({ nameBytes, type, recordOffset, length }) => ({
    name: readText(nameBytes, 0, nameBytes.length, encoding),
    type,
    recordOffset,
    length,
  }));

  function forEachRecord(cells, fieldIndexes, visitRecord, isSelected) {
    const cursor = {
      fields: fieldIndexes.map((index) => fields[index]),
      cellIndexes: fieldIndexes.map((index) => cells.length - fields.length + index),
      // `visitRecord` may overwrite `cells`, so the previous record's values are kept apart.
      values: fieldIndexes.map(() => null),
      cells,
      encoding,
      recordLength,
      recordIndex: 0,
    };
    for (const bytes of readRecordBlocks(entry, { headerLength, recordLength, recordCount }))
      if (!visitBlock(cursor, bytes, visitRecord, isSelected)) return;
  }

  return { fields, recordCount, encoding, forEachRecord };
}
