import { inflateRawSync } from 'node:zlib';
import { BYTES_PER_MEGABYTE, DomainError } from '@barazda/core';
import AdmZip from 'adm-zip';
import { Inflate, zipSync } from 'fflate';

const DIRECTORY_OR_METADATA_PATTERN = /[/\\]$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;
const [STORED_METHOD, DEFLATE_METHOD] = [0, 8];
const MAX_ENTRY_COUNT = 30_000;
/** What may be unpacked at once, beside the datasets, in the function's 1 GiB. */
const MAX_RESIDENT_BYTES = 250 * BYTES_PER_MEGABYTE;
/** A larger archive keeps only its last unpacked entry, and a larger entry is read in blocks. */
const MAX_CACHED_BYTES = 64 * BYTES_PER_MEGABYTE;
/** Deflate expands at most a thousandfold, which bounds a block. */
const COMPRESSED_BLOCK_BYTES = 32 * 1024;

export function isZipArchive(bytes) {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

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
  const stream = new Inflate((block) => {
    if ((byteCount += block.length) > size) throw new Error('an entry exceeds its declared size');
    if (block.length > 0) blocks.push(convertToBuffer(block));
  });
  for (let offset = 0; offset < compressed.length; offset += COMPRESSED_BLOCK_BYTES) {
    const endOffset = offset + COMPRESSED_BLOCK_BYTES;
    runArchiveStep(() =>
      stream.push(compressed.subarray(offset, endOffset), endOffset >= compressed.length),
    );
    yield* blocks.splice(0);
  }
}

function createEntry(zipEntry, cache, isSmallArchive) {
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
    if (!cache.has(zipEntry)) {
      if (!isSmallArchive) cache.clear();
      cache.set(zipEntry, readBytes());
    }
    return cache.get(zipEntry);
  };
  return {
    path: zipEntry.entryName.replaceAll('\\', '/'),
    size,
    get bytes() {
      return getBytes();
    },
    readBlocks: () =>
      size > MAX_CACHED_BYTES && method === DEFLATE_METHOD
        ? inflateBlocks(runArchiveStep(readCompressed), size)
        : [getBytes()],
  };
}

/**
 * Returns `[{ path, size, bytes, readBlocks() }]`. An entry is inflated only when its `bytes` or
 * blocks are read, and never beyond the size that it declares.
 */
export function unpackArchive(bytes, maxByteCount = MAX_RESIDENT_BYTES) {
  const zipEntries = runArchiveStep(() => {
    const archive = new AdmZip(convertToBuffer(bytes), { noSort: true });
    if (archive.getEntryCount() > MAX_ENTRY_COUNT)
      throw new Error(`it has over ${MAX_ENTRY_COUNT} entries`);
    return archive.getEntries();
  });
  const byteCount = zipEntries.reduce((total, { header }) => total + header.size, 0);
  assertUnpackedSize(byteCount, maxByteCount);
  const cache = new Map();
  return zipEntries
    .filter(({ entryName }) => !DIRECTORY_OR_METADATA_PATTERN.test(entryName))
    .map((zipEntry) => createEntry(zipEntry, cache, byteCount <= MAX_CACHED_BYTES));
}

/** Terminals and Windows programs vary the letter case of file names. */
export function findEntry(entries, path) {
  const lowerCasePath = path.toLowerCase();
  return entries.find((entry) => entry.path.toLowerCase() === lowerCasePath);
}

/**
 * Builds an uncompressed archive. Libraries that only accept a ZIP get this one, because they
 * would inflate the uploaded one without a size limit.
 */
export function packArchive(entries) {
  const files = Object.fromEntries(entries.map(({ path, bytes }) => [path, bytes]));
  return convertToBuffer(zipSync(files, { level: 0 }));
}
