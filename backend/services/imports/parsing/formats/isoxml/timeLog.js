import { DAY_MS } from '@barazda/core';
import { listChildren } from '../../../../files/index.js';
import { getChannel, scaleValue } from './channels.js';

const EPOCH_MS = Date.UTC(1980, 0, 1);
const TIME_BYTE_COUNT = 6;
const VALUE_BYTE_COUNT = 5;
/** A PTN's attributes in record order: north, east, up, status, PDOP, HDOP, satellites, UTC. */
const POSITION_BYTE_COUNTS = { A: 4, B: 4, C: 4, D: 1, E: 2, F: 2, G: 1, H: 4, I: 2 };
/** A header states degrees as they are, and a record in steps of 1e-7. */
const POSITION_CELLS = {
  A: { cellIndex: 1, divisor: 1e7, headerDivisor: 1 },
  B: { cellIndex: 2, divisor: 1e7, headerDivisor: 1 },
  C: { cellIndex: 3, divisor: 1000, headerDivisor: 1000 },
};

/** An attribute that is empty in the header is in every record; one with a value is constant. */
function readPositionLayout(header) {
  const [position = {}] = listChildren(header, 'PTN');
  const positionFields = [];
  let prefixByteCount = TIME_BYTE_COUNT;
  for (const [name, byteCount] of Object.entries(POSITION_BYTE_COUNTS)) {
    if (position[name] === undefined) continue;
    const isLogged = position[name] === '';
    if (name in POSITION_CELLS) {
      const { cellIndex, divisor, headerDivisor } = POSITION_CELLS[name];
      const constant = position[name] / headerDivisor;
      const byteOffset = isLogged ? prefixByteCount : -1;
      positionFields.push({ cellIndex, byteOffset, constant, offset: 0, multiplier: 1, divisor });
    }
    if (isLogged) prefixByteCount += byteCount;
  }
  return { positionFields, prefixByteCount };
}

/** Also sets the flags, by DLV index, of the values that the records hold. */
function countRecords(bytes, prefixByteCount, loggedFlags, nonZeroFlags) {
  let recordCount = 0;
  let offset = 0;
  for (; offset + prefixByteCount < bytes.length; recordCount++) {
    let valueOffset = offset + prefixByteCount + 1;
    const endOffset = valueOffset + bytes[valueOffset - 1] * VALUE_BYTE_COUNT;
    if (endOffset > bytes.length) break;
    for (
      ;
      valueOffset < endOffset && bytes[valueOffset] < loggedFlags.length;
      valueOffset += VALUE_BYTE_COUNT
    ) {
      const index = bytes[valueOffset];
      loggedFlags[index] = 1;
      if (!nonZeroFlags[index] && bytes.readInt32LE(valueOffset + 1) !== 0) nonZeroFlags[index] = 1;
    }
    if (valueOffset < endOffset) break;
    offset = endOffset;
  }
  return { recordCount, isTruncated: offset < bytes.length };
}

/**
 * Counts a time log's records and finds the channels that have values, without allocating any
 * row. `isTruncated` says that bytes remain after the last whole record.
 */
export function scanTimeLog({ header, entry }, elementsById) {
  const layout = readPositionLayout(header);
  const logValues = listChildren(header, 'DLV');
  const loggedFlags = new Uint8Array(logValues.length);
  const nonZeroFlags = Uint8Array.from(logValues, ({ B: value }) => Boolean(Number(value)));
  const counts = countRecords(entry.bytes, layout.prefixByteCount, loggedFlags, nonZeroFlags);
  const channels = logValues.map((value, index) =>
    loggedFlags[index] || value.B ? getChannel(value, elementsById) : null,
  );
  return {
    ...layout,
    entry,
    ...counts,
    constants: logValues.map(({ B: value }) => (value ? Number(value) : null)),
    channels,
    nonZeroChannels: channels.filter((_, index) => nonZeroFlags[index]),
  };
}

const selectScale = ({ offset, multiplier, divisor }) => ({ offset, multiplier, divisor });

/**
 * Writes each record to `cells` and calls `visitRecord()`; returns false if that did. A value that
 * is logged on change stays in its cell until the next one, and any other lasts for its record.
 */
export function decodeTimeLog(log, cells, cellIndexesByChannel, visitRecord) {
  const { positionFields, prefixByteCount, channels, constants } = log;
  const cellIndexes = channels.map((channel) => cellIndexesByChannel.get(channel));
  const momentaryIndexes = cellIndexes.filter(
    (_, index) => channels[index]?.isHeld === false && constants[index] === null,
  );
  constants.forEach((value, index) => {
    if (value !== null) cells[cellIndexes[index]] = scaleValue(value, channels[index]);
  });
  for (const { cellIndex } of Object.values(POSITION_CELLS)) cells[cellIndex] = NaN;

  // One object shape keeps the loop below monomorphic.
  const scales = channels.map((channel) => channel && selectScale(channel));
  const positionScales = positionFields.map(selectScale);

  const { bytes } = log.entry;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let recordIndex = 0, offset = 0; recordIndex < log.recordCount; recordIndex++) {
    cells[0] = EPOCH_MS + view.getUint16(offset + 4, true) * DAY_MS + view.getUint32(offset, true);
    for (let index = 0; index < positionFields.length; index++) {
      const field = positionFields[index];
      cells[field.cellIndex] =
        field.byteOffset < 0
          ? field.constant
          : scaleValue(view.getInt32(offset + field.byteOffset, true), positionScales[index]);
    }
    // An unavailable coordinate means no fix, which is logged as zeros too.
    if (positionFields.length > 0 && Number.isNaN(cells[1] + cells[2])) cells.fill(0, 1, 3);
    for (let index = 0; index < momentaryIndexes.length; index++)
      cells[momentaryIndexes[index]] = NaN;
    offset += prefixByteCount + 1;
    for (let count = bytes[offset - 1]; count > 0; count--, offset += VALUE_BYTE_COUNT) {
      const index = bytes[offset];
      cells[cellIndexes[index]] = scaleValue(view.getInt32(offset + 1, true), scales[index]);
    }
    if (visitRecord() === false) return false;
  }
  return true;
}
