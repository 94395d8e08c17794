import { mappingSchema } from '@barazda/core';
import { createCallable } from '../middleware/createCallable.js';
import { fileRequestSchema } from '../middleware/dataFileRequestSchema.js';
import { parseBoundaryFile as parseFile } from '../services/boundaries/parseBoundaryFile.js';
import { FILE_FUNCTION_OPTIONS } from '../services/imports/storage/index.js';
import { loadRequestFile } from '../services/uploads/index.js';

const schema = fileRequestSchema.shape({
  coordinateSystem: mappingSchema.fields.coordinateSystem,
  referencePosition: mappingSchema.fields.fixedPosition,
});

export const parseBoundaryFile = createCallable(
  { schema, ...FILE_FUNCTION_OPTIONS },
  async ({ data: { coordinateSystem, referencePosition, ...request }, caller }) =>
    parseFile({
      ...(await loadRequestFile(caller.uid, request)),
      coordinateSystem,
      referencePosition,
    }),
);
