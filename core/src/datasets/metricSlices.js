import { bisectLeft } from 'd3-array';
import { decodeShapes } from '../polygons/index.js';
import { getColumnChunkIndex } from './packDatasets.js';

export const ALL_TIME = { startMs: -Infinity, endMs: Infinity };

export const overlapsPeriod = ({ firstMs, lastMs }, { startMs, endMs }) =>
  lastMs >= startMs && firstMs < endMs;

const getChunkAddress = ({ importId, completedAt }, chunkIndex) => ({
  importId,
  completedAt,
  chunkIndex,
});

/**
 * The arguments of `loadChunk` for the rows of `metric` in [startMs, endMs). `readingCount` is the
 * number of rows whose values the chunk holds.
 */
export function findMetricChunks(metric, period = ALL_TIME) {
  return metric.columns.flatMap(({ dataset, columnIndex }) =>
    dataset.blocks
      .filter((block) => overlapsPeriod(block, period))
      .flatMap((block) => {
        const valueChunkIndex = getColumnChunkIndex(block, columnIndex);
        return Array.from(new Set([block.chunkIndex, valueChunkIndex]), (chunkIndex) => ({
          ...getChunkAddress(dataset, chunkIndex),
          readingCount: chunkIndex === valueChunkIndex ? block.rowCount : 0,
        }));
      }),
  );
}

/** A text that changes whenever the rows of `metric` in `period` do. */
export function getMetricVersion(metric, period = ALL_TIME) {
  const columnVersions = metric.columns
    .filter(({ dataset }) => overlapsPeriod(dataset, period))
    .map(({ dataset: { id, completedAt, device }, columnIndex }) =>
      [id, Math.floor(completedAt), columnIndex, device?.isPlaced, device?.position].join(),
    );
  return [metric.id, metric.unit, ...columnVersions].join(';');
}

/** Resolves to the polygon of each row of a stored `dataset`, or to undefined if it has none. */
export async function loadShapes(dataset, loadChunk) {
  if (!dataset.shapeChunkIndexes) return undefined;
  const chunks = await Promise.all(
    dataset.shapeChunkIndexes.map((chunkIndex) => loadChunk(getChunkAddress(dataset, chunkIndex))),
  );
  return decodeShapes(chunks.flatMap(({ shapes }) => Array.from(shapes)));
}

/**
 * One slice per block of `dataset`: its `times`, `longitudes`, `latitudes` and `columns` within
 * `period`. `columns` follows `columnIndexes`, with null for an undefined index.
 */
export function loadSlices({ dataset, columnIndexes, period, loadChunk }) {
  const loadSlice = async (block) => {
    const chunkPromises = new Map();
    const loadParts = (chunkIndex) => {
      if (!chunkPromises.has(chunkIndex)) {
        chunkPromises.set(chunkIndex, loadChunk(getChunkAddress(dataset, chunkIndex)));
      }
      return chunkPromises.get(chunkIndex);
    };
    const loadColumn = async (index) =>
      index === undefined ? null : (await loadParts(getColumnChunkIndex(block, index)))[index];
    const [{ times, longitudes, latitudes }, ...columns] = await Promise.all([
      loadParts(block.chunkIndex),
      ...columnIndexes.map(loadColumn),
    ]);
    const range = [bisectLeft(times, period.startMs), bisectLeft(times, period.endMs)];
    return {
      times: times.subarray(...range),
      longitudes: longitudes.subarray(...range),
      latitudes: latitudes.subarray(...range),
      columns: columns.map((values) => values && values.subarray(...range)),
    };
  };
  return Promise.all(
    dataset.blocks.filter((block) => overlapsPeriod(block, period)).map(loadSlice),
  );
}
