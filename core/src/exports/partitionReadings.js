import { group, range, sum } from 'd3-array';

import { getDayNumber } from '../readings/dayNumbers.js';
import { MAX_IMPORT_METRICS, MAX_IMPORT_ROWS, MAX_UPLOAD_BYTES } from '../schemas/index.js';

const HEADER_BYTE_ALLOWANCE = 100;

/**
 * The indexes of `series` per day, as `{ indexes, streamIndex }`. An imported file is one device,
 * and rainfall is totalled per device, so a day's rain gauges go to separate streams of files.
 */
function listDayBlocks({ times, quantityId, deviceIndexes }, timeZone) {
  const sortedIndexes = range(times.length).sort((first, second) => times[first] - times[second]);
  const days = group(sortedIndexes, (index) => getDayNumber(times[index], timeZone));
  return [...days.values()].flatMap((dayIndexes) => {
    const blocks =
      quantityId === 'rainfall'
        ? group(dayIndexes, (index) => deviceIndexes[index]).values()
        : [dayIndexes];
    return Array.from(blocks, (indexes, streamIndex) => ({ indexes, streamIndex }));
  });
}

/** Returns the last of `parts` if the addition keeps it within the import limits, else a new one. */
function reservePart(parts, series, rowCount, byteCount) {
  const part = parts[parts.length - 1];
  const hasCapacity =
    part?.rows.length + rowCount <= MAX_IMPORT_ROWS &&
    part.byteCount + byteCount <= MAX_UPLOAD_BYTES &&
    (part.seriesSet.has(series) || part.seriesSet.size < MAX_IMPORT_METRICS);
  if (hasCapacity || part?.rows.length === 0) return part;
  parts.push({ rows: [], byteCount: HEADER_BYTE_ALLOWANCE, seriesSet: new Set() });
  return parts[parts.length - 1];
}

/**
 * Splits readings into lists of rows that can each be imported. A day of one metric is divided
 * only if it exceeds the limits by itself.
 *
 * @param createRowFormat `(series) => { formatRow(index), measureRow(row) }`, the latter in bytes
 */
export function partitionReadings(seriesList, timeZone, createRowFormat) {
  const streams = [];
  for (const series of seriesList) {
    const { formatRow, measureRow } = createRowFormat(series);
    for (const { indexes, streamIndex } of listDayBlocks(series, timeZone)) {
      const parts = (streams[streamIndex] ??= []);
      const rows = indexes.map(formatRow);
      reservePart(parts, series, rows.length, sum(rows, measureRow));
      for (const row of rows) {
        const byteCount = measureRow(row);
        const part = reservePart(parts, series, 1, byteCount);
        part.rows.push(row);
        part.byteCount += byteCount;
        part.seriesSet.add(series);
      }
    }
  }
  return streams.flat().map((part) => part.rows);
}
