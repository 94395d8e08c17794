import { createOutputFile } from './createOutputFile';

/** Shares or downloads a small file whose `content`, a string or bytes, is already in memory. */
export async function shareFile({ content, ...properties }) {
  const file = createOutputFile();
  try {
    await file.append(typeof content === 'string' ? new TextEncoder().encode(content) : content);
    await file.share(properties);
  } finally {
    file.dispose();
  }
}
