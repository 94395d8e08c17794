import { createHash, randomUUID } from 'node:crypto';
import { DomainError, MAX_BATCH_VERTEX_COUNT, countPolygonVertices } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import { buildMembership, getOwnerMembershipReference } from '../../models/membership.js';
import { queryTeamGrants, writeGrantedInvitations } from '../members/teamGrants.js';
import { buildCropChanges } from '../seasons/editSeason.js';
import { buildFieldDocuments } from './buildFieldDocuments.js';

/**
 * Reads the document that each of `idempotencyKeys` maps to. A deleted field releases its key: the
 * key then maps to the id of the next `generation`.
 */
async function readTargets(transaction, ownerId, idempotencyKeys, generation = 0) {
  if (idempotencyKeys.length === 0) return [];
  const references = idempotencyKeys.map((key) => {
    const hash = createHash('sha256').update(JSON.stringify([ownerId, key, generation]));
    return collections.fields().doc(hash.digest('hex').slice(0, 24));
  });
  const snapshots = await transaction.getAll(...references, {
    fieldMask: ['deleted', 'areaHa', 'cellCount'],
  });
  const releasedKeys = idempotencyKeys.filter((key, index) => snapshots[index].get('deleted'));
  const successors = await readTargets(transaction, ownerId, releasedKeys, generation + 1);
  return snapshots.map((snapshot) => (snapshot.get('deleted') ? successors.shift() : snapshot));
}

function writeField(transaction, caller, fieldId, { fieldData, gridData, idempotencyKey, crop }) {
  transaction.create(collections.fields().doc(fieldId), {
    crop: null,
    ...fieldData,
    ...buildCropChanges({ id: fieldId, timeZone: fieldData.timeZone }, crop),
    idempotencyKey,
    ownerId: caller.uid,
    memberIds: [caller.uid],
    lastEventAt: null,
    createdAt: FieldValue.serverTimestamp(),
    deleted: false,
  });
  transaction.set(collections.gridCells().doc(fieldId), { ...gridData, fieldId });
  transaction.set(
    getOwnerMembershipReference(fieldId),
    buildMembership({ fieldId, role: 'owner', email: caller.email, user: caller }),
  );
}

async function buildDrafts(requests) {
  const draftsByKey = new Map();
  let vertexCount = 0;
  for (const request of requests) {
    const { idempotencyKey, crop } = request;
    const documents = await buildFieldDocuments(request);
    if (!draftsByKey.has(idempotencyKey)) {
      draftsByKey.set(idempotencyKey, { ...documents, idempotencyKey, crop });
    }
    vertexCount += countPolygonVertices(request.boundary);
    if (vertexCount > MAX_BATCH_VERTEX_COUNT) {
      throw new DomainError(
        'invalidRequest',
        `fields has over ${MAX_BATCH_VERTEX_COUNT} vertices.`,
      );
    }
  }
  return draftsByKey;
}

/**
 * Creates fields with their grids and owner memberships in one commit. A request whose
 * `idempotencyKey` already created a field changes nothing and returns it with `isExisting`.
 */
export async function createFields(caller, requests) {
  const keyedRequests = requests.map((request) => ({
    ...request,
    idempotencyKey: request.idempotencyKey ?? randomUUID(),
  }));
  const draftsByKey = await buildDrafts(keyedRequests);
  const keys = [...draftsByKey.keys()];

  return runAccountTransaction(caller, async (transaction, chargeQuota) => {
    const targets = await readTargets(transaction, caller.uid, keys);
    const grants = (await transaction.get(queryTeamGrants(caller.uid))).docs;
    const newFieldCount = targets.filter((target) => !target.exists).length;
    chargeQuota({ fields: newFieldCount, invitations: newFieldCount * grants.length });
    const results = targets.map((target, index) => {
      const draft = draftsByKey.get(keys[index]);
      if (!target.exists) {
        writeField(transaction, caller, target.id, draft);
        writeGrantedInvitations(transaction, grants, target.id);
      }
      const { areaHa, cellCount } = target.data() ?? draft.fieldData;
      return { fieldId: target.id, areaHa, cellCount, isExisting: target.exists };
    });
    return keyedRequests.map(({ idempotencyKey }) => results[keys.indexOf(idempotencyKey)]);
  });
}
