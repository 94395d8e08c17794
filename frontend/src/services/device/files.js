import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickFile } from './pickFile';

async function shareFile({ name, mimeType, content }) {
  // The receiving app may read after the share sheet closes, so the file stays in the cache.
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function readBytes({ uri }, offset, byteCount) {
  const handle = new File(uri).open();
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const files = {
  // Some Android document providers report no size.
  pickFile: () => pickFile().then((file) => file && { ...file, size: new File(file.uri).size }),
  readBytes,
  readBase64: ({ uri }) => new File(uri).base64(),
  shareFile,
};
