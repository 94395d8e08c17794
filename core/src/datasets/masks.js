import { bisectLeft, bisectRight } from 'd3-array';
import { getPositionKey } from '../readings/columns.js';

const isSameTask = (newer, older) => Boolean(newer.taskKey) && newer.taskKey === older.taskKey;

/** Whether the dataset `newer` can hold rows that repeat those of `older`. */
export function canMaskDataset(newer, older) {
  return (
    newer.importId !== older.importId &&
    (newer.deviceId === older.deviceId || isSameTask(newer, older)) &&
    newer.firstMs <= older.lastMs &&
    newer.lastMs >= older.firstMs
  );
}

/** The intervals in which `newer` replaces every row of `older`, or null if it replaces single rows. */
function findMaskedRuns(newer, older) {
  if (isSameTask(newer, older)) return [[newer.firstMs, newer.lastMs]];
  return (newer.device && older.device && newer.timeRuns) || null;
}

/** Sets the `maskFlags` of the rows of `slice` whose time and position are in `newerSlices`. */
export function maskRepeatedRows(slice, newerSlices, maskFlags) {
  const positionKeysByTime = new Map();
  for (const { times, longitudes, latitudes } of newerSlices) {
    const endIndex = bisectRight(times, slice.times[slice.times.length - 1]);
    for (let index = bisectLeft(times, slice.times[0]); index < endIndex; index++) {
      if (!positionKeysByTime.has(times[index])) positionKeysByTime.set(times[index], new Set());
      positionKeysByTime.get(times[index]).add(getPositionKey(longitudes[index], latitudes[index]));
    }
  }
  slice.times.forEach((timeMs, index) => {
    const positionKey = getPositionKey(slice.longitudes[index], slice.latitudes[index]);
    if (positionKeysByTime.get(timeMs)?.has(positionKey)) maskFlags[index] = 1;
  });
}

/**
 * Flags the rows of a slice of `dataset` that newer imports replace. A sensor device or a
 * continued task replaces runs of time. Any other source that the user calls the same, and any
 * version 1 import, replaces rows with the same time and position.
 *
 * @param newerSources `[{ dataset, slices }]` for which `canMaskDataset` holds.
 */
export function computeMaskFlags(dataset, slice, newerSources) {
  const maskFlags = new Uint8Array(slice.times.length);
  for (const newer of newerSources) {
    const runs = findMaskedRuns(newer.dataset, dataset);
    if (!runs) maskRepeatedRows(slice, newer.slices, maskFlags);
    for (const [firstMs, lastMs] of runs ?? []) {
      maskFlags.fill(1, bisectLeft(slice.times, firstMs), bisectRight(slice.times, lastMs));
    }
  }
  return maskFlags;
}
