import { Directory, File, Paths } from 'expo-file-system';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const MAX_BLOCKING_MS = 8;

// The document directory, because the system may empty the cache directory at any time.
const getFile = (path) => new File(Paths.document, path);

/** Writes to a temporary file and renames it, so that a crash leaves no truncated file. */
async function writeFile(path, content) {
  const temporaryFile = getFile(`${path}.tmp`);
  temporaryFile.create({ intermediates: true, overwrite: true });
  try {
    temporaryFile.write(content);
  } catch (error) {
    temporaryFile.delete();
    throw error;
  }
  temporaryFile.moveSync(getFile(path), { overwrite: true });
}

async function readFile(path, readContent) {
  const file = getFile(path);
  return file.exists ? readContent(file) : null;
}

async function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

const listEntries = (directory) => (directory.exists ? directory.list() : []);

async function listDirectory(path) {
  return listEntries(new Directory(Paths.document, path)).map((entry) => ({
    name: entry.name,
    isDirectory: entry instanceof Directory,
  }));
}

/** A size is read synchronously, so a directory is measured child by child, with pauses. */
async function measureEntries(path) {
  const entries = [];
  let pauseAtMs = Date.now() + MAX_BLOCKING_MS;
  for (const entry of listEntries(new Directory(Paths.document, path))) {
    let byteCount = 0;
    for (const part of entry instanceof Directory ? listEntries(entry) : [entry]) {
      if (Date.now() > pauseAtMs) {
        await yieldToEventLoop();
        pauseAtMs = Date.now() + MAX_BLOCKING_MS;
      }
      if (part.exists) byteCount += part.size ?? 0;
    }
    entries.push({ name: entry.name, byteCount });
  }
  return entries;
}

/** Exports, picked files and photos, each in a directory. The cache's top-level files are assets. */
async function removeTemporaryFiles() {
  const directories = listEntries(Paths.cache).filter((entry) => entry instanceof Directory);
  await Promise.allSettled(directories.map(deleteIfExists));
}

/** Persistent files by relative path. Reading a missing file resolves to null. */
export function createFileStore() {
  return {
    readText: (path) => readFile(path, (file) => file.text()),
    readBytes: (path) => readFile(path, (file) => file.bytes()),
    getUri: (path) => readFile(path, (file) => file.uri),
    writeText: writeFile,
    writeBytes: writeFile,
    remove: (path) => deleteIfExists(getFile(path)),
    removeDirectory: (path) => deleteIfExists(new Directory(Paths.document, path)),
    listDirectory,
    measureEntries,
    removeTemporaryFiles,
  };
}
