import { createCallable } from '../middleware/createCallable.js';
import { fileRequestSchema } from '../middleware/dataFileRequestSchema.js';
import { parseBoundaryFile as parseFile } from '../services/boundaries/parseBoundaryFile.js';
import { FILE_FUNCTION_OPTIONS } from '../services/imports/storage/index.js';
import { loadRequestFile } from '../services/uploads/index.js';

export const parseBoundaryFile = createCallable(
  { schema: fileRequestSchema, ...FILE_FUNCTION_OPTIONS },
  async ({ data, caller }) => parseFile(await loadRequestFile(caller.uid, data)),
);
