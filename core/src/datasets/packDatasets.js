import { range } from 'd3-array';
import { getTileKey } from '../map/tiles.js';
import { isAscending } from '../operations/arrays.js';
import { computeWorkedAreaHa } from '../operations/fieldTotals.js';
import { encodeShapes } from '../polygons/index.js';
import { listTileRuns } from '../rasters/orthophotos.js';
import { computeDayRuns } from '../readings/dayNumbers.js';
import { HOUR_MS } from '../time/index.js';
import { isMapDataset, selectValues, summarizeValues } from './createDataset.js';
import { MANIFEST_FORMAT } from './parseImportRecord.js';
import { computeTimeRuns } from './timeRuns.js';

/** A number takes at most 26 bytes of JSON, and a Firestore document holds 1 MiB. */
const MAX_CHUNK_VALUE_COUNT = 39000;
/** A row's time and position take no more room than this many values. */
const ROW_SLOT_COUNT = 2;
const MAX_BLOCK_ROW_COUNT = MAX_CHUNK_VALUE_COUNT / (ROW_SLOT_COUNT + 1);
/** Every zone's days start on a quarter hour of UTC. */
const DAY_BOUNDARY_STEP_MS = HOUR_MS / 4;

/** A block's first chunk holds its times and positions; columns fill it and the next in order. */
export function getColumnChunkIndex({ chunkIndex, rowCount }, columnIndex) {
  const slotCount = Math.max(ROW_SLOT_COUNT + 1, Math.floor(MAX_CHUNK_VALUE_COUNT / rowCount));
  return chunkIndex + Math.floor((ROW_SLOT_COUNT + columnIndex) / slotCount);
}

/** Returns `readSlice(values, startIndex, endIndex)`, which reads a column in order of time. */
function createSliceReader(times) {
  if (isAscending(times)) {
    return (values, startIndex, endIndex) => values.subarray(startIndex, endIndex);
  }
  const indexes = range(times.length).sort((a, b) => times[a] - times[b] || a - b);
  return (values, startIndex, endIndex) =>
    selectValues(values, indexes.slice(startIndex, endIndex));
}

export function computeValueDayRuns(times, values, timeZone) {
  const stepTimes = [];
  for (let index = 0, lastStep = NaN; index < times.length; index++) {
    const step = Math.floor(Math.round(times[index]) / DAY_BOUNDARY_STEP_MS);
    if (step === lastStep || Number.isNaN(values[index])) continue;
    stepTimes.push(times[index]);
    lastStep = step;
  }
  return computeDayRuns(stepTimes, timeZone);
}

/** A column without `dayRuns` has values on all of its dataset's days. */
function describeColumn({ values, ...column }, times, timeZone) {
  const { count, ...statistics } = summarizeValues(values);
  return {
    ...column,
    valueCount: count,
    ...(count > 0 && !column.categories && statistics),
    ...(count < times.length && { dayRuns: computeValueDayRuns(times, values, timeZone) }),
  };
}

function findFirstIndex(times, longitudes) {
  let first = -1;
  for (let row = 0; row < times.length; row++) {
    if ((first < 0 || times[row] < times[first]) && !Number.isNaN(longitudes[row])) first = row;
  }
  return first;
}

/** The earliest row that has a position, by which another export of the same job is recognised. */
export function findFirstRow({ times, longitudes, latitudes }) {
  const first = findFirstIndex(times, longitudes);
  return first < 0
    ? null
    : { timeMs: times[first], position: [longitudes[first], latitudes[first]] };
}

/** Appends the chunks of a dataset's polygons, and returns their indexes. */
function packShapes(shapes, block, chunks) {
  const numbers = encodeShapes(shapes);
  return range(0, numbers.length, MAX_CHUNK_VALUE_COUNT).map((startIndex) => {
    const readParts = () => ({
      shapes: numbers.slice(startIndex, startIndex + MAX_CHUNK_VALUE_COUNT),
    });
    return chunks.push({ ...block, chunkIndex: chunks.length, readParts }) - 1;
  });
}

/** Appends a chunk for each tile of an orthophoto, under the tile's key, and returns their runs. */
function packTiles(tiles, block, chunks) {
  for (const { bytes, ...tile } of tiles)
    chunks.push({ ...block, chunkIndex: getTileKey(tile), rowCount: 0, bytes });
  return listTileRuns(tiles);
}

function packDataset(dataset, timeZone, chunks) {
  const { times, longitudes, latitudes, columns, shapes, tiles, ...properties } = dataset;
  const readSlice = createSliceReader(times);
  const sortedTimes = readSlice(times, 0, times.length);

  const blocks = range(0, times.length, MAX_BLOCK_ROW_COUNT).map((startIndex) => {
    const endIndex = Math.min(startIndex + MAX_BLOCK_ROW_COUNT, times.length);
    const block = {
      chunkIndex: chunks.length,
      rowCount: endIndex - startIndex,
      firstMs: Math.round(sortedTimes[startIndex]),
      lastMs: Math.round(sortedTimes[endIndex - 1]),
    };
    const partLists = [Object.entries({ times, longitudes, latitudes })];
    columns.forEach(({ values }, columnIndex) => {
      const offset = getColumnChunkIndex(block, columnIndex) - block.chunkIndex;
      (partLists[offset] ??= []).push([columnIndex, values]);
    });
    for (const parts of partLists) {
      const readPart = ([name, values]) => [name, readSlice(values, startIndex, endIndex)];
      const readParts = () => Object.fromEntries(parts.map(readPart));
      chunks.push({ ...block, chunkIndex: chunks.length, readParts });
    }
    return block;
  });

  return {
    ...properties,
    firstRow: findFirstRow(dataset),
    ...(dataset.operationType === 'application' &&
      !isMapDataset(dataset) && { workedAreaHa: computeWorkedAreaHa(dataset) }),
    dayRuns: computeValueDayRuns(times, times, timeZone),
    ...(dataset.isStationary && { timeRuns: computeTimeRuns(sortedTimes.map(Math.round)) }),
    columns: columns.map((column) => describeColumn(column, times, timeZone)),
    blocks,
    ...(shapes && { shapeChunkIndexes: packShapes(shapes, blocks[0], chunks) }),
    ...(tiles && { tileRuns: packTiles(tiles, blocks[0], chunks) }),
  };
}

/**
 * Lays datasets out as chunks and a manifest, from which the app lists metrics and days without
 * reading a chunk. A chunk's `readParts()` is the argument of `encodeChunk`, so a writer needs
 * only one payload in memory at a time. An image's chunk has its `bytes` instead.
 */
export function packDatasets(datasets, timeZone) {
  const chunks = [];
  const entries = datasets
    .filter(({ rowCount }) => rowCount > 0)
    .map((dataset) => packDataset(dataset, timeZone, chunks));
  return { manifest: MANIFEST_FORMAT.addVersion({ timeZone, datasets: entries }), chunks };
}

/** Turns `[{ id, kind, datasets }]`, oldest first, into imports and a `loadChunk` without storage. */
export function createMemoryImports(files, timeZone) {
  const chunksByImportId = new Map();
  const imports = files.map(({ datasets, ...record }, index) => {
    const { manifest, chunks } = packDatasets(datasets, timeZone);
    chunksByImportId.set(record.id, chunks);
    return { deviceId: record.id, fileName: '', completedAt: index, ...record, manifest };
  });
  const loadChunk = async ({ importId, chunkIndex }) =>
    chunksByImportId.get(importId)[chunkIndex].readParts();
  return { imports, loadChunk };
}
