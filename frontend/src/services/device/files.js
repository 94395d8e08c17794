import { File } from 'expo-file-system';
import { createOutputFile } from './createOutputFile';
import { pickFiles } from './pickFiles';
import { shareFile } from './shareFile';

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
  pickFiles: async () =>
    (await pickFiles()).map((file) => ({ ...file, size: new File(file.uri).size })),
  readBytes,
  createOutputFile,
  shareFile,
};
