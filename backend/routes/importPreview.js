import { createCallable } from '../middleware/createCallable.js';
import { dataFileRequestSchema } from '../middleware/dataFileRequestSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { decodeUpload } from '../services/files/index.js';
import { createImportPreview } from '../services/imports/preview/createImportPreview.js';

export const previewImport = createCallable(
  {
    schema: dataFileRequestSchema,
    memory: '1GiB',
    // A file at the limits takes most of the instance's memory.
    concurrency: 1,
  },
  async ({ data: { fieldId, fileName, contentBase64, mapping }, caller }) => {
    const field = await requireFieldRole(caller, fieldId, 'member');
    return createImportPreview({
      caller,
      field,
      fileName,
      mapping,
      bytes: decodeUpload(contentBase64),
    });
  },
);
