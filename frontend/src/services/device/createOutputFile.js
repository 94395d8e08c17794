import { DAY_MS } from '@barazda/core';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const PARTIAL_FILE_NAME = 'export.part';

/**
 * A file for the user, written in pieces: `append` each, then `share`. `dispose` deletes it unless
 * it was shared. It is in a directory of the cache, which signing out removes.
 */
export function createOutputFile() {
  const directory = new Directory(Paths.cache, 'exports');
  // `moveSync` changes the path of the object that it is called on.
  const getPartialFile = () => new File(directory, PARTIAL_FILE_NAME);
  let handle = null;

  function openHandle() {
    directory.create({ idempotent: true });
    // The receiving app may read after the share sheet closes, so a shared file stays for a day.
    for (const file of directory.list()) {
      if (file.lastModified < Date.now() - DAY_MS) file.delete();
    }
    const file = getPartialFile();
    // This also replaces what remains of an export during which the app was killed.
    file.create({ overwrite: true });
    return file.open(FileMode.Append);
  }

  function closeHandle() {
    const openedHandle = handle;
    handle = null;
    openedHandle?.close();
  }

  return {
    async append(bytes) {
      handle ??= openHandle();
      handle.writeBytes(bytes);
    },
    async share({ name, mimeType }) {
      closeHandle();
      const file = new File(directory, name);
      getPartialFile().moveSync(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    dispose() {
      closeHandle();
      const file = getPartialFile();
      if (file.exists) file.delete();
    },
  };
}
