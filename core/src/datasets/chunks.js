import { COORDINATE_SCALE } from '../readings/columns.js';
import { defineFormat } from '../schemas/formats.js';

/** These parts are stored as differences between multiples of 1 / scale. The others are columns. */
const DELTA_SCALES = { times: 1, longitudes: COORDINATE_SCALE, latitudes: COORDINATE_SCALE };

export const CHUNK_FORMAT = defineFormat('chunk', [
  ({ times, longitudes, latitudes, values }) => ({
    rowCount: values.length,
    parts: {
      times: { items: times },
      longitudes: { items: longitudes },
      latitudes: { items: latitudes },
      0: { items: values },
    },
  }),
]);

/** JSON writes the NaN in `items` as null. */
function encodePart(values, scale) {
  const items = [];
  const runLengths = [];
  let total = 0;
  for (let index = 0; index < values.length; index++) {
    const item = scale ? Math.round(values[index] * scale) - total : values[index];
    if (scale && !Number.isNaN(item)) total += item;
    if (index > 0 && Object.is(item, items[index - 1])) runLengths[runLengths.length - 1]++;
    else runLengths.push(1);
    items.push(item);
  }
  if (2 * runLengths.length > items.length) return { items };
  let endIndex = 0;
  return { items: runLengths.map((length) => items[(endIndex += length) - 1]), runLengths };
}

function decodePart({ items, runLengths }, rowCount, scale) {
  const values = new Float64Array(rowCount).fill(NaN);
  let total = 0;
  let rowIndex = 0;
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    const endIndex = rowIndex + (runLengths ? runLengths[index] : 1);
    if (item === null) rowIndex = endIndex;
    while (rowIndex < endIndex) values[rowIndex++] = scale ? (total += item) / scale : item;
  }
  return values;
}

function mapParts(parts, convertPart) {
  return Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, convertPart(part, DELTA_SCALES[name])]),
  );
}

/**
 * `parts` holds equal-length typed arrays under 'times', 'longitudes', 'latitudes' or a column's
 * index. The payload is JSON because Hermes parses that natively, and is ASCII.
 */
export function encodeChunk(parts) {
  const rowCount = Object.values(parts)[0].length;
  return JSON.stringify(CHUNK_FORMAT.addVersion({ rowCount, parts: mapParts(parts, encodePart) }));
}

/** Reverses `encodeChunk`. A payload of version 1 does not state its version. */
export function decodeChunk(payload) {
  const { rowCount, parts } = CHUNK_FORMAT.migrateValue({
    schemaVersion: 1,
    ...JSON.parse(payload),
  });
  return mapParts(parts, (part, scale) => decodePart(part, rowCount, scale));
}

export function getReadingChunkId(importId, chunkIndex) {
  return `${importId}_${chunkIndex}`;
}
