import { createOutputFile } from './createOutputFile';
import { pickFile } from './pickFile';
import { shareFile } from './shareFile';

async function readBytes({ blob }, offset, byteCount) {
  return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
}

export const files = { pickFile, readBytes, createOutputFile, shareFile };
