import { listRecordTypes, listSeasons } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { listFieldsWithRole, requireFieldRole } from '../../../middleware/requireFieldRole.js';
import { collections } from '../../../models/collections.js';
import { getDatabase } from '../../../models/database.js';
import { removeStaleCellValues } from '../../layers/storedCellValues.js';
import { removeUnusedUpload } from '../../uploads/index.js';
import { removeUploadSeasons } from '../fileSeasons.js';
import { assertLeaseExpired, deleteStoredImport } from '../storage/index.js';
import { isCreatedByBatch } from './batchKeys.js';

const CONCURRENCY = { concurrency: 4 };

/** Whether a user put anything on the field besides the imports of `uploadId`, or shared it. */
async function hasOtherData(transaction, fieldId, uploadId) {
  const listDocuments = async (collectionName, ...keys) => {
    const query = collections[collectionName]()
      .where('fieldId', '==', fieldId)
      .select(...keys);
    return (await transaction.get(query)).docs.map((document) => document.data());
  };
  const hasRecords = async ({ collectionName, identity = {} }) =>
    (await listDocuments(collectionName, 'deleted', 'uploadId', ...Object.keys(identity))).some(
      (record) =>
        !record.deleted &&
        record.uploadId !== uploadId &&
        Object.entries(identity).every(([key, value]) => record[key] === value),
    );
  const findings = await Promise.all([
    listDocuments('memberships', 'role', 'isAutomatic').then((memberships) =>
      memberships.some(({ role, isAutomatic }) => role !== 'owner' && !isAutomatic),
    ),
    ...listRecordTypes(({ parent, hasAuthor }) => parent === 'field' && hasAuthor).map(hasRecords),
  ]);
  return findings.includes(true);
}

/** Removes the upload's seasons from a field, or the field if the upload is all that it has. */
function revertField(caller, fieldId, uploadId) {
  return getDatabase().runTransaction(async (transaction) => {
    const field = await requireFieldRole(caller, fieldId, 'member', transaction);
    const changes = removeUploadSeasons(field, uploadId);
    const isCreated = field.ownerId === caller.uid && isCreatedByBatch(field, uploadId);
    const isDeleted =
      isCreated &&
      listSeasons({ ...field, ...changes }).length === 0 &&
      !(await hasOtherData(transaction, fieldId, uploadId));
    if (isDeleted)
      Object.assign(changes, { deleted: true, updatedAt: FieldValue.serverTimestamp() });
    if (Object.keys(changes).length > 0)
      transaction.update(collections.fields().doc(fieldId), changes);
    return { field, isDeleted, isKept: isCreated && !isDeleted };
  });
}

/**
 * Undoes everything that the caller imported from an upload. The batch's record goes after the last
 * import, so an interrupted undo can be repeated from the list of batches.
 */
export async function removeBatch(caller, uploadId) {
  const [batch, { docs }, fields] = await Promise.all([
    collections.importBatches().doc(uploadId).get(),
    collections.imports().where('uploadId', '==', uploadId).select('fieldId', 'createdBy').get(),
    listFieldsWithRole(caller, 'member'),
  ]);
  const isOwnBatch = batch.get('createdBy') === caller.uid;
  if (isOwnBatch) assertLeaseExpired(uploadId, batch.data());
  const imports = docs.filter(
    (document) =>
      document.get('createdBy') === caller.uid &&
      fields.some(({ id }) => id === document.get('fieldId')),
  );
  const affectedFields = fields.filter(
    (field) =>
      (field.ownerId === caller.uid && isCreatedByBatch(field, uploadId)) ||
      imports.some((document) => document.get('fieldId') === field.id),
  );

  const results = await pMap(
    affectedFields,
    ({ id }) => revertField(caller, id, uploadId),
    CONCURRENCY,
  );
  await pMap(imports, ({ id }) => deleteStoredImport(id, { keepsUpload: true }), CONCURRENCY);
  if (isOwnBatch) await batch.ref.delete();
  await removeUnusedUpload(uploadId, caller.uid);
  await pMap(results, ({ field }) => removeStaleCellValues(field), CONCURRENCY);
  return {
    importCount: imports.length,
    deletedFieldCount: results.filter(({ isDeleted }) => isDeleted).length,
    keptFieldCount: results.filter(({ isKept }) => isKept).length,
  };
}
