import { File } from 'expo-file-system';
import { createOutputFile } from './createOutputFile';
import { pickFile } from './pickFile';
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
  pickFile: () => pickFile().then((file) => file && { ...file, size: new File(file.uri).size }),
  readBytes,
  createOutputFile,
  shareFile,
};
