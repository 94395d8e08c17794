import { DAY_MS } from '@barazda/core';
import { listChildren } from '../../../../files/index.js';
import { getChannel, isAvailable, scaleValue } from './channels.js';
import { createOffsetFinder, readTimeMs } from './gpsClock.js';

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
  return { positionFields, prefixByteCount, hasGpsTime: position.H === '' && position.I === '' };
}

const UNREADABLE_LOG = {
  recordCount: 0,
  isTruncated: true,
  positionFields: [],
  loggedChannels: [],
};

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The GPS time is the last item before a record's values. All bits set mean unavailable. */
function readGpsTimeMs(view, valuesOffset) {
  const offset = valuesOffset - TIME_BYTE_COUNT;
  return view.getUint32(offset, true) < DAY_MS ? readTimeMs(view, offset) : NaN;
}

/** Also updates `nonZeroCounts`, the raw `maxima` and the least values above zero, by DLV index. */
function scanRecords(bytes, { prefixByteCount, hasGpsTime }, { nonZeroCounts, minima, maxima }) {
  const view = createView(bytes);
  const clock = createOffsetFinder();
  let recordCount = 0;
  let offset = 0;
  for (; offset + prefixByteCount < bytes.length; recordCount++) {
    let valueOffset = offset + prefixByteCount + 1;
    const endOffset = valueOffset + bytes[valueOffset - 1] * VALUE_BYTE_COUNT;
    if (endOffset > bytes.length) break;
    for (
      ;
      valueOffset < endOffset && bytes[valueOffset] < maxima.length;
      valueOffset += VALUE_BYTE_COUNT
    ) {
      const index = bytes[valueOffset];
      const value = view.getInt32(valueOffset + 1, true);
      if (!isAvailable(value)) continue;
      if (value !== 0) nonZeroCounts[index]++;
      if (value > 0 && value < minima[index]) minima[index] = value;
      if (value > maxima[index]) maxima[index] = value;
    }
    if (valueOffset < endOffset) break;
    if (hasGpsTime && !clock.isSettled) {
      clock.addRecord(readTimeMs(view, offset), readGpsTimeMs(view, offset + prefixByteCount));
    }
    offset = endOffset;
  }
  return { recordCount, clockOffsetMs: clock.offsetMs, isTruncated: offset < bytes.length };
}

/**
 * Counts a time log's records without allocating any row. `loggedChannels` has, by DLV index,
 * `{ channel, constant, nonZeroCount, minimum, maximum }`, or null where no record has a value.
 * `isTruncated` says that bytes remain after the last whole record.
 */
export function scanTimeLog({ header, entry }, elementsById) {
  if (!header) return UNREADABLE_LOG;
  const layout = readPositionLayout(header);
  const logValues = listChildren(header, 'DLV');
  const constants = logValues.map(({ B: value }) => (value ? Number(value) : null));
  const nonZeroCounts = Uint32Array.from(constants, Boolean);
  const maxima = Float64Array.from(constants, (value) => value ?? -Infinity);
  const minima = Float64Array.from(constants, (value) => value || Infinity);
  const scan = scanRecords(entry.bytes, layout, { nonZeroCounts, minima, maxima });
  const loggedChannels = logValues.map((logValue, index) => {
    if (maxima[index] === -Infinity) return null;
    const channel = getChannel(logValue, elementsById);
    const [minimum, maximum] = [minima, maxima].map((values) => scaleValue(values[index], channel));
    return {
      channel,
      constant: constants[index],
      nonZeroCount: nonZeroCounts[index],
      minimum,
      maximum,
    };
  });
  return { ...layout, entry, ...scan, loggedChannels };
}

/** One object shape keeps the record loop monomorphic. */
const selectScale = ({ offset, multiplier, divisor }) => ({ offset, multiplier, divisor });

/** Writes a log's constants to `values`, and returns the position from which `readValues` reads. */
function createCursor({ entry: { bytes }, loggedChannels }, graph, values) {
  const momentarySlots = [];
  for (const { channel, constant } of loggedChannels.filter(Boolean)) {
    const slot = graph.getChannelSlot(channel);
    if (constant !== null) values[slot] = scaleValue(constant, channel);
    else if (!channel.isHeld && !graph.isOperand(slot)) momentarySlots.push(slot);
  }
  return {
    bytes,
    view: createView(bytes),
    offset: 0,
    slots: loggedChannels.map((item) => (item ? graph.getChannelSlot(item.channel) : -1)),
    scales: loggedChannels.map((item) => item && selectScale(item.channel)),
    momentarySlots,
  };
}

/** Writes the channels of the record at `cursor` to `values`, and returns the mask of their slots. */
function readValues(cursor, prefixByteCount, slotMasks, values) {
  const { bytes, view, slots, scales } = cursor;
  let offset = cursor.offset + prefixByteCount + 1;
  let changedMask = 0;
  for (let count = bytes[offset - 1]; count > 0; count--, offset += VALUE_BYTE_COUNT) {
    const index = bytes[offset];
    if (slots[index] < 0) continue;
    values[slots[index]] = scaleValue(view.getInt32(offset + 1, true), scales[index]);
    changedMask |= slotMasks[slots[index]];
  }
  cursor.offset = offset;
  return changedMask;
}

/**
 * Writes each record's time and position to `cells` and its channels to the graph's `values`, and
 * calls `visitRecord()`; returns false if that did. A value lasts for its record, unless it is
 * logged on change or is folded with others, which may come in other records.
 *
 * @param log An item of `joinParallelLogs`.
 */
export function decodeTimeLog(log, { cells, graph, values, correctClock }, visitRecord) {
  if (log.recordCount === 0) return true;
  const { positionFields, prefixByteCount, hasGpsTime } = log;
  const cursors = log.parts.map((part) => createCursor(part, graph, values));
  const momentarySlots = cursors.flatMap((cursor) => cursor.momentarySlots);
  for (const { cellIndex } of Object.values(POSITION_CELLS)) cells[cellIndex] = NaN;
  const positionScales = positionFields.map(selectScale);

  const [{ view }] = cursors;
  for (let recordIndex = 0; recordIndex < log.recordCount; recordIndex++) {
    const { offset } = cursors[0];
    cells[0] = readTimeMs(view, offset);
    if (correctClock) {
      cells[0] = correctClock(
        cells[0],
        hasGpsTime ? readGpsTimeMs(view, offset + prefixByteCount) : NaN,
      );
    }
    for (let index = 0; index < positionFields.length; index++) {
      const field = positionFields[index];
      cells[field.cellIndex] =
        field.byteOffset < 0
          ? field.constant
          : scaleValue(view.getInt32(offset + field.byteOffset, true), positionScales[index]);
    }
    // An unavailable coordinate means no fix, which is logged as zeros too.
    if (positionFields.length > 0 && Number.isNaN(cells[1] + cells[2])) cells.fill(0, 1, 3);
    let changedMask = 0;
    for (let index = 0; index < cursors.length; index++)
      changedMask |= readValues(cursors[index], prefixByteCount, graph.slotMasks, values);
    if (recordIndex === 0) graph.runSteps(values);
    else if (changedMask !== 0) graph.runSteps(values, changedMask);
    if (visitRecord() === false) return false;
    for (let index = 0; index < momentarySlots.length; index++) values[momentarySlots[index]] = NaN;
  }
  return true;
}
