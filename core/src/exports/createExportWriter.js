import { strToU8 } from 'fflate';

import { createZipEncoder, encodeContent } from './contentStreams.js';

const BUFFER_BYTE_COUNT = 2 ** 20;

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', compressionLevel: 1 },
  geojson: { mimeType: 'application/geo+json', compressionLevel: 1 },
  json: { mimeType: 'application/json', compressionLevel: 1 },
  jpg: { mimeType: 'image/jpeg', compressionLevel: 0 },
  pdf: { mimeType: 'application/pdf', compressionLevel: 0 },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    compressionLevel: 0,
  },
  zip: { mimeType: 'application/zip', compressionLevel: 0 },
};

const getExtension = (path) => path.split('.').at(-1);

/**
 * Streams the files of one export to `writeBytes`: a single file as it is, several as a ZIP archive.
 * `yieldControl` is awaited after every small piece of work, and stops the export by rejecting.
 */
export function createExportWriter({ writeBytes, yieldControl }) {
  const buffer = new Uint8Array(BUFFER_BYTE_COUNT);
  let bufferedByteCount = 0;
  // Its content waits, unread, until it is known whether a second file follows.
  let firstFile = null;
  let zip = null;

  function flushBuffer() {
    const bytes = buffer.slice(0, bufferedByteCount);
    bufferedByteCount = 0;
    return writeBytes(bytes);
  }

  async function writeContent(content) {
    for (const piece of encodeContent(content)) {
      if (bufferedByteCount + piece.length > BUFFER_BYTE_COUNT) await flushBuffer();
      buffer.set(piece, bufferedByteCount);
      bufferedByteCount += piece.length;
      await yieldControl();
    }
  }

  const writeEntry = ({ path, content }) =>
    writeContent(
      zip.encodeEntry(path, content, FILE_TYPES[getExtension(path)]?.compressionLevel ?? 1),
    );

  async function addFile(path, content) {
    if (!firstFile) {
      firstFile = { path, content };
      return;
    }
    if (!zip) {
      zip = createZipEncoder();
      await writeEntry(firstFile);
    }
    await writeEntry({ path, content });
  }

  return {
    yieldControl,
    addFile,
    addBase64File: (path, contentBase64) => addFile(path, strToU8(atob(contentBase64), true)),
    /** Writes what remains. Resolves to `{ extension, mimeType }`, or null if no file was added. */
    async finishExport() {
      if (!firstFile) return null;
      await writeContent(zip ? zip.encodeEnd() : firstFile.content);
      await flushBuffer();
      const extension = zip ? 'zip' : getExtension(firstFile.path);
      return { extension, mimeType: FILE_TYPES[extension].mimeType };
    },
  };
}
