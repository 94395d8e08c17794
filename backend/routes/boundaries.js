import { object, string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { parseBoundaryFile as parseFile } from '../services/boundaries/parseBoundaryFile.js';
import { decodeUpload } from '../services/files/index.js';

export const parseBoundaryFile = createCallable(
  {
    schema: object({
      fileName: string().strict().required().max(255),
      contentBase64: string().strict().defined(),
    }),
    memory: '1GiB',
  },
  ({ data }) => parseFile({ bytes: decodeUpload(data.contentBase64), fileName: data.fileName }),
);
