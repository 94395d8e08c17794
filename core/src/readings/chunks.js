import { range } from 'd3-array';
import { COORDINATE_SCALE } from './columns.js';

const MAX_CHUNK_READING_COUNT = 16384;
/** Below Firestore's 1 MiB per document. The payload is ASCII, so its length is its size. */
const MAX_CHUNK_BYTES = 900000;

/** Differences between consecutive values of `column * scale`, with null for NaN. */
function encodeDeltas(column, indexes, scale) {
  let previous = 0;
  return indexes.map((index) => {
    if (Number.isNaN(column[index])) return null;
    const delta = Math.round(column[index] * scale) - previous;
    previous += delta;
    return delta;
  });
}

function decodeDeltas(deltas, readingCount, scale) {
  const column = new Float64Array(readingCount).fill(NaN);
  let total = 0;
  for (let index = 0; index < deltas.length; index++) {
    if (deltas[index] === null) continue;
    total += deltas[index];
    column[index] = total / scale;
  }
  return column;
}

function encodePayload({ times, values, longitudes, latitudes }, indexes) {
  const hasPositions = indexes.some((index) => !Number.isNaN(longitudes[index]));
  return JSON.stringify({
    times: encodeDeltas(times, indexes, 1),
    values: indexes.map((index) => values[index]),
    longitudes: hasPositions ? encodeDeltas(longitudes, indexes, COORDINATE_SCALE) : [],
    latitudes: hasPositions ? encodeDeltas(latitudes, indexes, COORDINATE_SCALE) : [],
  });
}

/** Sorts one series by time and splits it into `{ payload, readingCount, firstMs, lastMs }`. */
export function encodeReadingChunks(series) {
  const { times } = series;
  const sortedIndexes = range(times.length).sort((first, second) => times[first] - times[second]);
  const chunks = [];
  for (let offset = 0; offset < sortedIndexes.length;) {
    let indexes = sortedIndexes.slice(offset, offset + MAX_CHUNK_READING_COUNT);
    let payload = encodePayload(series, indexes);
    while (payload.length > MAX_CHUNK_BYTES) {
      indexes = indexes.slice(0, Math.floor((indexes.length * MAX_CHUNK_BYTES) / payload.length));
      payload = encodePayload(series, indexes);
    }
    chunks.push({
      payload,
      readingCount: indexes.length,
      firstMs: Math.round(times[indexes[0]]),
      lastMs: Math.round(times[indexes.at(-1)]),
    });
    offset += indexes.length;
  }
  return chunks;
}

/** Returns the reading columns of a chunk's payload, sorted by time. */
export function decodeReadingChunk(payload) {
  const { times, values, longitudes, latitudes } = JSON.parse(payload);
  return {
    times: decodeDeltas(times, values.length, 1),
    values: new Float64Array(values),
    longitudes: decodeDeltas(longitudes, values.length, COORDINATE_SCALE),
    latitudes: decodeDeltas(latitudes, values.length, COORDINATE_SCALE),
  };
}

export function getReadingChunkId(importId, chunkIndex) {
  return `${importId}_${chunkIndex}`;
}
