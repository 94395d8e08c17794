import { constants, inflateRawSync } from 'node:zlib';
import { BYTES_PER_MEGABYTE, DomainError, MAX_UNPACKED_BYTES } from '@barazda/core';
import AdmZip from 'adm-zip';
import { sum } from 'd3-array';
import { zipSync } from 'fflate';
import { InflateRaw } from 'minizlib';

const DIRECTORY_OR_METADATA_PATTERN =
  /\/$|(^|\/)(\._|\.DS_Store$|(__MACOSX|System Volume Information|\$RECYCLE\.BIN|\.Trash[^/]*)\/)/i;
const [STORED_METHOD, DEFLATE_METHOD] = [0, 8];
const MAX_ENTRY_COUNT = 30_000;
/** What may be unpacked at once, beside the datasets, in the function's 1 GiB. */
const MAX_RESIDENT_BYTES = 250 * BYTES_PER_MEGABYTE;
/** Unpacked entries are kept up to this total, and a larger entry is read in blocks. */
const MAX_CACHED_BYTES = 64 * BYTES_PER_MEGABYTE;
/** Deflate expands at most a thousandfold, which bounds the output of one step. */
const COMPRESSED_BLOCK_BYTES = 32 * 1024;
const INFLATED_BLOCK_BYTES = 256 * 1024;
const HEAD_BYTES = 4096;

function runArchiveStep(readData) {
  try {
    return readData();
  } catch (error) {
    throw new DomainError('invalidArchive', `The ZIP archive is unreadable: ${error.message}.`);
  }
}

export function assertUnpackedSize(byteCount, maxByteCount) {
  if (byteCount <= maxByteCount) return;
  const sizeMb = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  const limitMb = maxByteCount / BYTES_PER_MEGABYTE;
  throw new DomainError(
    'archiveTooLarge',
    `The archive unpacks to ${sizeMb} MB; the limit is ${limitMb} MB.`,
    { sizeMb, limitMb },
  );
}

const convertToBuffer = (array) => Buffer.from(array.buffer, array.byteOffset, array.length);

function* inflateBlocks(compressed, size) {
  const blocks = [];
  let byteCount = 0;
  const stream = new InflateRaw({ chunkSize: INFLATED_BLOCK_BYTES });
  stream.on('data', (block) => {
    if ((byteCount += block.length) > size) throw new Error('an entry exceeds its declared size');
    blocks.push(block);
  });
  stream.on('error', (error) => {
    throw error;
  });
  try {
    for (let offset = 0; offset < compressed.length; offset += COMPRESSED_BLOCK_BYTES) {
      const input = compressed.subarray(offset, offset + COMPRESSED_BLOCK_BYTES);
      const isLast = offset + input.length === compressed.length;
      runArchiveStep(() => (isLast ? stream.end(input) : stream.write(input)));
      yield* blocks.splice(0);
    }
  } finally {
    stream.close();
  }
}

function createEntry(zipEntry, cache) {
  const { size, method, encrypted } = zipEntry.header;
  const readCompressed = () => {
    if (encrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(method)) {
      throw new Error(`an entry is encrypted or has the unsupported method ${method}`);
    }
    return zipEntry.getCompressedData();
  };
  const readBytes = () => {
    assertUnpackedSize(size, MAX_RESIDENT_BYTES);
    return runArchiveStep(() =>
      method === STORED_METHOD || size === 0
        ? readCompressed().subarray(0, size)
        : // One chunk that holds the whole entry saves zlib from concatenating many.
          inflateRawSync(readCompressed(), { maxOutputLength: size, chunkSize: size + 64 }),
    );
  };
  const getBytes = () => {
    if (!cache.bytesByEntry.has(zipEntry)) {
      if ((cache.byteCount += size) > MAX_CACHED_BYTES) {
        cache.bytesByEntry.clear();
        cache.byteCount = size;
      }
      cache.bytesByEntry.set(zipEntry, readBytes());
    }
    return cache.bytesByEntry.get(zipEntry);
  };
  const readHead = () => {
    const head = readCompressed().subarray(0, HEAD_BYTES);
    if (method === STORED_METHOD) return head;
    return inflateRawSync(head, { finishFlush: constants.Z_SYNC_FLUSH }).subarray(0, HEAD_BYTES);
  };
  return {
    path: zipEntry.entryName.replaceAll('\\', '/'),
    size,
    get bytes() {
      return getBytes();
    },
    readHead: () => runArchiveStep(readHead),
    readBlocks: () =>
      size > MAX_CACHED_BYTES && method === DEFLATE_METHOD
        ? inflateBlocks(runArchiveStep(readCompressed), size)
        : [getBytes()],
  };
}

/** An entry for a file that is in no archive. */
export function createMemoryEntry(path, bytes) {
  const readHead = () => bytes.subarray(0, HEAD_BYTES);
  return { path, size: bytes.length, bytes, readHead, readBlocks: () => [bytes] };
}

/**
 * Returns `unpackArchive(bytes)`, which lists `[{ path, size, bytes, readHead(), readBlocks() }]`.
 * An entry is inflated only when it is read, and never beyond the size that it declares. The limits
 * and the cache are shared by all calls, so nested archives cannot multiply them.
 */
export function createArchiveReader() {
  const cache = { bytesByEntry: new Map(), byteCount: 0 };
  let entryCount = 0;
  let byteCount = 0;
  return function unpackArchive(bytes) {
    const zipEntries = runArchiveStep(() => {
      const archive = new AdmZip(convertToBuffer(bytes), { noSort: true });
      if (entryCount + archive.getEntryCount() > MAX_ENTRY_COUNT)
        throw new Error(`it has over ${MAX_ENTRY_COUNT} entries`);
      return archive.getEntries();
    });
    entryCount += zipEntries.length;
    const archiveByteCount = sum(zipEntries, ({ header }) => header.size);
    assertUnpackedSize(byteCount + archiveByteCount, MAX_UNPACKED_BYTES);
    byteCount += archiveByteCount;
    return zipEntries
      .map((zipEntry) => createEntry(zipEntry, cache))
      .filter(({ path }) => !DIRECTORY_OR_METADATA_PATTERN.test(path));
  };
}

/**
 * Builds an uncompressed archive. Libraries that only accept a ZIP get this one, because they
 * would inflate the uploaded one without a size limit.
 */
export function packArchive(entries) {
  const files = Object.fromEntries(entries.map(({ path, bytes }) => [path, bytes]));
  return convertToBuffer(zipSync(files, { level: 0 }));
}
