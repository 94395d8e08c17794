import { createOutputFile } from './createOutputFile';
import { pickFile } from './pickFile';
import { shareFile } from './shareFile';

async function readBase64({ uri }) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(';base64,')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function readBytes({ blob }, offset, byteCount) {
  return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
}

export const files = { pickFile, readBytes, readBase64, createOutputFile, shareFile };
