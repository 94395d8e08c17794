import { listRecordTypes } from '@barazda/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { recordEditSchema } from '../middleware/recordEditSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { refreshLastEventAt } from '../services/records/refreshLastEventAt.js';
import { findRecordFieldId, updateRecord } from '../services/records/updateRecord.js';

export const updateRecordAsFieldOwner = createCallable(
  {
    schema: recordEditSchema.shape({
      collectionName: string()
        .required()
        .oneOf(listRecordTypes((type) => type.contentKeys).map((type) => type.collectionName)),
      recordId: documentIdSchema,
    }),
  },
  async ({ data, caller }) => {
    const fieldId = await findRecordFieldId(data);
    if (!fieldId) {
      const message = `${data.collectionName}/${data.recordId} is not a user's record.`;
      throw createHttpsError('permission-denied', 'forbidden', message);
    }
    await requireFieldRole(caller, fieldId, 'owner');
    return updateRecord(data);
  },
);

export const updateLastEventAt = onDocumentWritten('events/{eventId}', ({ data }) =>
  refreshLastEventAt(data.before.data(), data.after.data()),
);
