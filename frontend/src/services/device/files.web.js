import { pickFile } from './pickFile';

const DOWNLOAD_URL_LIFETIME_MS = 60000;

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

async function shareFile({ name, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const files = { pickFile, readBytes, readBase64, shareFile };
