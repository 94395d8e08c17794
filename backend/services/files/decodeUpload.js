import { assertUploadSize } from '@barazda/core';

export function decodeUpload(contentBase64) {
  const bytes = Buffer.from(contentBase64, 'base64');
  assertUploadSize(bytes.length);
  return bytes;
}
