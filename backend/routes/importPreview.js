import { createCallable } from '../middleware/createCallable.js';
import { dataFileRequestSchema } from '../middleware/dataFileRequestSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { createImportPreview } from '../services/imports/preview/createImportPreview.js';
import { FILE_FUNCTION_OPTIONS } from '../services/imports/storage/index.js';

export const previewImport = createCallable(
  { schema: dataFileRequestSchema, ...FILE_FUNCTION_OPTIONS },
  async ({ data: request, caller }) => {
    const field = await requireFieldRole(caller, request.fieldId, 'member');
    return createImportPreview({ caller, field, request });
  },
);
