import {
  DomainError,
  MAX_UNPACKED_BYTES,
  MAX_UPLOAD_BYTES,
  BYTES_PER_MEGABYTE,
  UPLOAD_PART_BYTES,
  encodeContent,
} from '@barazda/core';
import { sort, sum } from 'd3-array';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/** What else lives on a stick, and would use up the upload's size. */
const SKIPPED_PATH_PATTERN =
  /(^|\/)(\.|\$RECYCLE\.BIN\/|System Volume Information\/)|\.(jpe?g|png|bmp|gif|heic|mp[34]|mov|avi|mkv|pdf|docx?|pptx?|exe|msi|dll|iso)$/i;
const COMPRESSED_PATH_PATTERN = /\.(zip|xlsx|kmz)$/i;
/** With one time for every entry, the same files give the same archive, and so resume its upload. */
const ENTRY_TIME = new Date(2020, 0, 1);

function assertSize(byteCount, maxByteCount) {
  if (byteCount <= maxByteCount) return;
  throw new DomainError('selectionTooLarge', `The files exceed ${maxByteCount} bytes.`, {
    limitMb: MAX_UPLOAD_BYTES / BYTES_PER_MEGABYTE,
  });
}

function getArchiveName([{ path, name }, ...others]) {
  const [directoryName] = path.split('/');
  const isOneDirectory = others.every((file) => file.path.startsWith(`${directoryName}/`));
  const baseName = isOneDirectory
    ? directoryName
    : `${name.replace(/\.\w+$/, '')} +${others.length}`;
  return `${baseName.slice(-200)}.zip`;
}

/**
 * Zips picked files into one source for `uploadFiles`, so that a shapefile stays with its sidecars
 * and a TASKDATA.XML with its logs.
 */
export async function packFiles({ readBytes }, pickedFiles, { signal, onProgress }) {
  const files = sort(
    pickedFiles.filter(({ path, size }) => size > 0 && !SKIPPED_PATH_PATTERN.test(path)),
    ({ path }) => path,
  );
  if (files.length === 0) throw new DomainError('noDataInSelection', 'No file can hold data.');
  const totalByteCount = sum(files, ({ size }) => size);
  assertSize(totalByteCount, MAX_UNPACKED_BYTES);

  const parts = [];
  let [size, readByteCount, checksum] = [0, 0, 0];
  const chunks = [];
  const archive = new Zip((error, chunk) => chunks.push(error ?? chunk));
  function flushChunks() {
    for (const chunk of chunks.splice(0)) {
      if (chunk instanceof Error) throw chunk;
      for (let offset = 0; offset < chunk.length;) {
        const partOffset = size % UPLOAD_PART_BYTES;
        if (partOffset === 0) parts.push(new Uint8Array(UPLOAD_PART_BYTES));
        const slice = chunk.subarray(offset, offset + UPLOAD_PART_BYTES - partOffset);
        parts.at(-1).set(slice, partOffset);
        offset += slice.length;
        size += slice.length;
      }
    }
    assertSize(size, MAX_UPLOAD_BYTES);
  }

  for (const file of files) {
    const entry = COMPRESSED_PATH_PATTERN.test(file.path)
      ? new ZipPassThrough(file.path)
      : new ZipDeflate(file.path, { level: 3 });
    archive.add(Object.assign(entry, { mtime: ENTRY_TIME }));
    for (let offset = 0; offset < file.size; offset += UPLOAD_PART_BYTES) {
      if (signal.aborted) throw new Error('Packing was aborted.');
      const byteCount = Math.min(UPLOAD_PART_BYTES, file.size - offset);
      for (const piece of encodeContent(await readBytes(file, offset, byteCount))) {
        entry.push(piece);
        await yieldToEventLoop();
      }
      flushChunks();
      onProgress((readByteCount += byteCount) / totalByteCount);
    }
    entry.push(new Uint8Array(0), true);
    checksum = (Math.imul(checksum, 31) + entry.crc) | 0;
  }
  archive.end();
  flushChunks();
  return {
    name: getArchiveName(files),
    size,
    version: String(checksum),
    readPart: (offset, byteCount) => parts[offset / UPLOAD_PART_BYTES].subarray(0, byteCount),
  };
}
