import { listRecordTypes } from '@barazda/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import pMap from 'p-map';
import { string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { fieldIdsSchema, loadReadableFields } from '../middleware/loadReadableFields.js';
import { recordEditSchema } from '../middleware/recordEditSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../middleware/runAccountTransaction.js';
import { refreshFieldDigest, trackDigestEvent } from '../services/records/refreshFieldDigest.js';
import { findRecordFieldId, updateRecord } from '../services/records/updateRecord.js';
import { trackHarvestEvent } from '../services/results/harvestSummaries.js';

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

export const updateLastEventAt = onDocumentWritten(
  { document: 'events/{eventId}', retry: true },
  ({ data }) => {
    const versions = [data.before.data(), data.after.data()];
    return Promise.all([trackDigestEvent(...versions), trackHarvestEvent(...versions)]);
  },
);

export const updatePlannedJobs = onDocumentWritten(
  { document: 'plans/{planId}', retry: true },
  ({ data }) => refreshFieldDigest((data.after.data() ?? data.before.data()).fieldId),
);

/** For what no trigger reports: a field that has no digest yet, or an event whose time has come. */
export const refreshFieldDigests = createCallable(
  { schema: fieldIdsSchema, timeoutSeconds: 300 },
  async ({ data, caller }) => {
    await runAccountTransaction(caller, (transaction, chargeQuota) =>
      chargeQuota({ layerComputations: data.fieldIds.length }),
    );
    const fields = await loadReadableFields(caller, data.fieldIds);
    await pMap(fields, (field) => refreshFieldDigest(field.id), { concurrency: 10 });
  },
);
