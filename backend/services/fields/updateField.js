import { isDeepStrictEqual } from 'node:util';
import { DomainError } from '@barazda/core';
import { requireFieldRole } from '../../middleware/requireFieldRole.js';
import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import { buildCropChanges } from '../seasons/editSeason.js';
import { buildFieldDocuments } from './buildFieldDocuments.js';

/** `boundaryKey` is the `idempotencyKey` that last wrote the boundary, whose retry is not stale. */
function assertBoundaryUnchanged(field, { boundary, baseBoundary, idempotencyKey }) {
  const { boundaryKey = field.idempotencyKey, areaHa } = field;
  if (!baseBoundary || (idempotencyKey && idempotencyKey === boundaryKey)) return;
  const isStored = ({ coordinates }) => isDeepStrictEqual(coordinates, field.boundary.coordinates);
  if (isStored(baseBoundary) || isStored(boundary)) return;
  throw new DomainError('boundaryChanged', 'baseBoundary is not the stored boundary.', { areaHa });
}

/** Changes the keys that `request` has, and the grid with them, in one transaction. */
export function updateField(caller, { fieldId, ...request }) {
  return getDatabase().runTransaction(async (transaction) => {
    const field = await requireFieldRole(caller, fieldId, 'owner', transaction);
    const { fieldData, gridData } = await buildFieldDocuments({ ...field, ...request });
    if (request.boundary) {
      assertBoundaryUnchanged(field, request);
      fieldData.boundaryKey = request.idempotencyKey ?? null;
    }
    transaction
      .update(collections.fields().doc(fieldId), {
        ...fieldData,
        ...buildCropChanges(field, request.crop),
      })
      .set(collections.gridCells().doc(fieldId), { ...gridData, fieldId });
    return { fieldId, areaHa: fieldData.areaHa, cellCount: fieldData.cellCount };
  });
}
