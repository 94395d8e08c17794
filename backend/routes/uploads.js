import { assertUploadSize, getUploadLimitBytes } from '@barazda/core';
import { number, object, string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { createUpload, removeUnusedUpload, storeUploadPart } from '../services/uploads/index.js';

const countSchema = number().strict().required().integer().min(0);
const contentSchema = string().strict().defined();

export const startUpload = createCallable(
  {
    schema: object({
      fileName: string().strict().required().max(255),
      byteCount: countSchema,
      fileVersion: string().strict().required().max(100),
      contentBase64: contentSchema,
    }),
    memory: '512MiB',
  },
  ({ data: { fileName, byteCount, fileVersion, contentBase64 }, caller }) => {
    assertUploadSize(byteCount, getUploadLimitBytes(fileName));
    return createUpload({
      caller,
      fileName,
      byteCount,
      fileVersion,
      content: Buffer.from(contentBase64, 'base64'),
    });
  },
);

export const uploadPart = createCallable(
  {
    schema: object({
      uploadId: documentIdSchema,
      partIndex: countSchema,
      contentBase64: contentSchema,
    }),
    memory: '512MiB',
  },
  ({ data: { uploadId, partIndex, contentBase64 }, caller }) =>
    storeUploadPart({ caller, uploadId, partIndex, content: Buffer.from(contentBase64, 'base64') }),
);

export const cancelUpload = createCallable(
  { schema: object({ uploadId: documentIdSchema }) },
  ({ data, caller }) => removeUnusedUpload(data.uploadId, caller.uid),
);
