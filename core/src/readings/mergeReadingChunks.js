import { bisectLeft, bisectRight, group, sum } from 'd3-array';
import { createUnitConverter } from '../units/convertUnit.js';
import { createReadingColumns, getPositionKey } from './columns.js';

/** Position keys by time of the readings that newer imports hold within the span of `chunk`. */
function indexNewerReadings(chunk, newerChunks) {
  const positionKeysByTime = new Map();
  const firstMs = chunk.readings.times[chunk.startIndex];
  const lastMs = chunk.readings.times[chunk.endIndex - 1];
  for (const { importId, readings } of newerChunks) {
    if (importId === chunk.importId) continue;
    const { times, longitudes, latitudes } = readings;
    const endIndex = bisectRight(times, lastMs);
    for (let index = bisectLeft(times, firstMs); index < endIndex; index++) {
      if (!positionKeysByTime.has(times[index])) positionKeysByTime.set(times[index], new Set());
      positionKeysByTime.get(times[index]).add(getPositionKey(longitudes[index], latitudes[index]));
    }
  }
  return positionKeysByTime;
}

/**
 * Concatenates the readings in [startMs, endMs), converted to `unit`, and adds the column
 * `deviceIndexes`. Within one device, a newer import replaces an older import's readings with the
 * same time and position.
 *
 * @param chunks Catalogue chunks, newest import first, each with its decoded `readings`.
 */
export function mergeReadingChunks(chunks, { startMs, endMs }, unit) {
  const slices = chunks
    .map((chunk) => ({
      ...chunk,
      startIndex: bisectLeft(chunk.readings.times, startMs),
      endIndex: bisectLeft(chunk.readings.times, endMs),
    }))
    .filter((slice) => slice.endIndex > slice.startIndex);
  const capacity = sum(slices, (slice) => slice.endIndex - slice.startIndex);
  const merged = { ...createReadingColumns(capacity), deviceIndexes: new Uint32Array(capacity) };
  let readingCount = 0;

  const appendSlice = (slice, newerReadings, deviceIndex) => {
    const { times, values, longitudes, latitudes } = slice.readings;
    const convertValue = createUnitConverter(slice.unit, unit);
    const hasOverlap = newerReadings.size > 0;
    for (let index = slice.startIndex; index < slice.endIndex; index++) {
      const positionKeys = hasOverlap ? newerReadings.get(times[index]) : undefined;
      if (positionKeys?.has(getPositionKey(longitudes[index], latitudes[index]))) continue;
      merged.times[readingCount] = times[index];
      merged.values[readingCount] = convertValue(values[index]);
      merged.longitudes[readingCount] = longitudes[index];
      merged.latitudes[readingCount] = latitudes[index];
      merged.deviceIndexes[readingCount++] = deviceIndex;
    }
  };
  [...group(slices, (slice) => slice.deviceId).values()].forEach((deviceSlices, deviceIndex) => {
    deviceSlices.forEach((slice, sliceIndex) => {
      appendSlice(slice, indexNewerReadings(slice, deviceSlices.slice(0, sliceIndex)), deviceIndex);
    });
  });

  return Object.fromEntries(
    Object.entries(merged).map(([name, column]) => [name, column.subarray(0, readingCount)]),
  );
}
