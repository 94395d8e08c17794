import { pickFolder, subscribeToDrops } from './browserFolders';
import { createOutputFile } from './createOutputFile';
import { pickFiles } from './pickFiles';
import { shareFile } from './shareFile';

async function readBytes({ blob }, offset, byteCount) {
  return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
}

export const files = {
  pickFiles,
  pickFolder,
  subscribeToDrops,
  readBytes,
  createOutputFile,
  shareFile,
};
