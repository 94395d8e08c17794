import iconv from 'iconv-lite';
import { detectEncoding } from '../files/index.js';
import { createFieldReader } from './dbfFields.js';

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
  const fields = descriptors.map(({ nameBytes, ...field }) => ({
    ...field,
    name: createFieldReader({ type: 'C', length: nameBytes.length }, encoding)(nameBytes, 0),
    readValue: createFieldReader(field, encoding),
  }));

  function forEachRecord(cells, fieldIndexes, visitRecord, isSelected) {
    const firstCellIndex = cells.length - fields.length;
    let recordIndex = 0;
    let offset = headerLength;
    let remainder = Buffer.alloc(0);
    for (const block of entry.readBlocks()) {
      const bytes = remainder.length > 0 ? Buffer.concat([remainder, block]) : block;
      for (; offset + recordLength <= bytes.length; offset += recordLength, recordIndex++) {
        if (recordIndex === recordCount) return;
        if (bytes[offset] === DELETED_RECORD_FLAG || isSelected?.(recordIndex) === false) continue;
        for (const fieldIndex of fieldIndexes) {
          const { readValue, recordOffset, length } = fields[fieldIndex];
          const startOffset = offset + recordOffset;
          cells[firstCellIndex + fieldIndex] = readValue(bytes, startOffset, startOffset + length);
        }
        if (visitRecord(recordIndex) === false) return;
      }
      remainder = bytes.subarray(offset);
      offset = Math.max(0, offset - bytes.length);
    }
  }

  return { fields, recordCount, encoding, forEachRecord };
}
