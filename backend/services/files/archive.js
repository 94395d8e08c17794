import { BYTES_PER_MEGABYTE, DomainError, MAX_UNPACKED_BYTES } from '@barazda/core';
import { unzipSync, zipSync } from 'fflate';

const DIRECTORY_OR_METADATA_PATTERN = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

export function isZipArchive(bytes) {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

function unzip(bytes, filter) {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new DomainError('invalidArchive', `The ZIP archive is unreadable: ${error.message}.`);
  }
}

export function assertUnpackedSize(byteCount, maxByteCount = MAX_UNPACKED_BYTES) {
  if (byteCount <= maxByteCount) return;
  const sizeMb = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  const limitMb = maxByteCount / BYTES_PER_MEGABYTE;
  throw new DomainError(
    'archiveTooLarge',
    `The archive unpacks to ${sizeMb} MB; the limit is ${limitMb} MB.`,
    { sizeMb, limitMb },
  );
}

function countUnpackedBytes(bytes) {
  let byteCount = 0;
  unzip(bytes, ({ size, originalSize }) => {
    byteCount += Math.max(size, originalSize);
    return false;
  });
  return byteCount;
}

/** Returns `[{ path, bytes }]`. No entry is inflated beyond the size that it declares. */
export function unpackArchive(bytes) {
  assertUnpackedSize(countUnpackedBytes(bytes));
  const files = unzip(bytes, ({ name }) => !DIRECTORY_OR_METADATA_PATTERN.test(name));
  return Object.entries(files).map(([path, content]) => ({
    path: path.replaceAll('\\', '/'),
    bytes: Buffer.from(content.buffer, content.byteOffset, content.length),
  }));
}

/**
 * Builds an uncompressed archive. Libraries that only accept a ZIP get this one, because they
 * would inflate the uploaded one without a size limit.
 */
export function packArchive(entries) {
  const files = Object.fromEntries(entries.map(({ path, bytes }) => [path, bytes]));
  const archive = zipSync(files, { level: 0 });
  return Buffer.from(archive.buffer, archive.byteOffset, archive.length);
}
