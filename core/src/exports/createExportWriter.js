import { strToU8, zipSync } from 'fflate';

/** An archive is built in memory, which on a phone cannot hold years of photos at once. */
const DEFAULT_MAX_ARCHIVE_BYTES = 80_000_000;

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', compressionLevel: 1 },
  geojson: { mimeType: 'application/geo+json', compressionLevel: 1 },
  json: { mimeType: 'application/json', compressionLevel: 1 },
  jpg: { mimeType: 'image/jpeg', compressionLevel: 0 },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    compressionLevel: 0,
  },
};

const getExtension = (path) => path.split('.').at(-1);

/**
 * Collects the files of one export and passes `{ name, mimeType, content }` to `emitFile`: a single
 * file as it is, several as a ZIP archive, and numbered archives beyond `maxArchiveBytes`.
 */
export function createExportWriter({
  baseName,
  emitFile,
  maxArchiveBytes = DEFAULT_MAX_ARCHIVE_BYTES,
}) {
  const emittedNames = [];
  let entries = [];
  let byteCount = 0;

  async function emitNamedFile(name, mimeType, content) {
    await emitFile({ name, mimeType, content });
    emittedNames.push(name);
  }

  function emitArchive({ isNumbered }) {
    const content = zipSync(
      Object.fromEntries(
        entries.map(({ path, bytes }) => [
          path,
          [bytes, { level: FILE_TYPES[getExtension(path)].compressionLevel }],
        ]),
      ),
    );
    entries = [];
    byteCount = 0;
    const suffix = isNumbered ? `_${emittedNames.length + 1}` : '';
    return emitNamedFile(`${baseName}${suffix}.zip`, 'application/zip', content);
  }

  async function addFile(path, content) {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    if (entries.length > 0 && byteCount + bytes.length > maxArchiveBytes)
      await emitArchive({ isNumbered: true });
    entries.push({ path, bytes });
    byteCount += bytes.length;
  }

  return {
    addFile,
    addBase64File: (path, contentBase64) => addFile(path, strToU8(atob(contentBase64), true)),
    /** Emits the remaining files and resolves to the names of all that were emitted. */
    async finishExport() {
      if (entries.length === 1 && emittedNames.length === 0) {
        const extension = getExtension(entries[0].path);
        await emitNamedFile(
          `${baseName}.${extension}`,
          FILE_TYPES[extension].mimeType,
          entries[0].bytes,
        );
      } else if (entries.length > 0) {
        await emitArchive({ isNumbered: emittedNames.length > 0 });
      }
      return emittedNames;
    },
  };
}
