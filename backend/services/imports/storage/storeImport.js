import { DOCUMENT_FORMAT, DomainError, createImportEvent, packDatasets } from '@barazda/core';
import { sum } from 'd3-array';
import { FieldValue } from 'firebase-admin/firestore';
import { requireFieldRole } from '../../../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../../../middleware/runAccountTransaction.js';
import { collections } from '../../../models/collections.js';
import { getDatabase } from '../../../models/database.js';
import { writeChunks } from './chunkDocuments.js';
import {
  deleteImportIf,
  readImportDocuments,
  removeImportData,
  writeTombstones,
} from './deleteStoredImport.js';
import { assertLeaseExpired, createLeaseExpiry } from './importLease.js';

const MAX_MANIFEST_BYTES = 700_000;
/** The quota is charged before the chunks are encoded. */
const ESTIMATED_VALUE_BYTES = 5;
const ACCESS_ERROR_CODES = ['permission-denied', 'unauthenticated'];

const isImported = (record) => record?.status === 'done' && !record.deleted;

/** A transaction on the import that commits only while the caller may still write to the field. */
function runImportTransaction({ caller, importId, properties }, applyUpdate) {
  const reference = collections.imports().doc(importId);
  return runAccountTransaction(caller, async (transaction, chargeQuota) => {
    const [snapshot, field] = await Promise.all([
      transaction.get(reference),
      requireFieldRole(caller, properties.fieldId, 'member', transaction),
    ]);
    return applyUpdate({
      transaction,
      chargeQuota,
      reference,
      field,
      record: snapshot.data(),
      now: FieldValue.serverTimestamp(),
    });
  });
}

/**
 * Returns false if the import is already complete. A `parsing` claim is taken over without waiting
 * for its lease: both requests write identical chunks, and only the first to finish completes it.
 */
function claimImport(job, chunks) {
  const valueCount = sum(job.datasets, ({ rowCount, columns }) => rowCount * (columns.length + 3));
  const storedBytes =
    valueCount * ESTIMATED_VALUE_BYTES + sum(chunks, ({ bytes }) => bytes?.length);
  return runImportTransaction(job, ({ transaction, chargeQuota, reference, record, now }) => {
    if (isImported(record)) return false;
    if (record?.deleted) assertLeaseExpired(job.importId, record);
    chargeQuota({ imports: 1, bytes: storedBytes });
    transaction.set(reference, {
      ...DOCUMENT_FORMAT.addVersion(job.properties),
      storedBytes,
      status: 'parsing',
      leaseExpiresAt: createLeaseExpiry(),
      deleted: false,
      createdAt: now,
      updatedAt: now,
    });
    return true;
  });
}

/** Returns the snapshots of the imports that it replaced. */
function completeImport(job, manifest, storedBytes) {
  const { importId, properties, replacedImportIds, addWrites } = job;
  return runImportTransaction(job, async ({ transaction, reference, field, record, now }) => {
    if (isImported(record)) return [];
    if (!record || record.deleted) {
      throw new DomainError('importBusy', `Import ${importId} was deleted before it completed.`);
    }
    const documentPairs = await Promise.all(
      replacedImportIds.map((id) => readImportDocuments(transaction, id)),
    );
    const replacedPairs = documentPairs.filter(([document]) => isImported(document.data()));
    if (properties.editedImportId && replacedPairs.length === 0) {
      throw new DomainError(
        'importReplaced',
        `Import ${properties.editedImportId} was deleted or replaced meanwhile.`,
      );
    }
    for (const documents of replacedPairs) writeTombstones(transaction, documents);
    const completion = {
      status: 'done',
      storedBytes,
      leaseExpiresAt: null,
      completedAt: now,
      updatedAt: now,
    };
    transaction.update(reference, { ...completion, manifest: JSON.stringify(manifest) });
    const event = createImportEvent(
      { ...record, ...completion, id: importId, manifest },
      manifest.timeZone,
    );
    transaction.set(collections.events().doc(importId), event);
    addWrites(transaction, field);
    return replacedPairs.map(([document]) => document);
  });
}

/** After a refusal nothing may stay. Any other failure keeps its lease, for a retry or the clean-up. */
async function abandonImport(importId, error) {
  if (error instanceof DomainError || ACCESS_ERROR_CODES.includes(error.code)) {
    await deleteImportIf(importId, (record) => !isImported(record));
    return;
  }
  const reference = collections.imports().doc(importId);
  await getDatabase().runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('status') !== 'parsing') return;
    transaction.update(reference, { status: 'failed', updatedAt: FieldValue.serverTimestamp() });
  });
}

/**
 * Stores `job.datasets` under `job.importId`: a claim, the chunks, then one commit with the
 * manifest, the event, the tombstones of `job.replacedImportIds` and `job.addWrites`.
 * Readers follow only manifests, so they never see part of an import.
 */
export async function storeImport(job) {
  const { importId, properties, datasets, timeZone } = job;
  const { manifest, chunks } = packDatasets(datasets, timeZone);
  const manifestBytes = Buffer.byteLength(JSON.stringify(manifest));
  if (manifestBytes > MAX_MANIFEST_BYTES) {
    throw new DomainError(
      'tooManySeparateDays',
      `The manifest has ${manifestBytes} bytes; the limit is ${MAX_MANIFEST_BYTES}.`,
    );
  }
  if (!(await claimImport(job, chunks))) return { isDuplicate: true };
  let replacedImports;
  try {
    const storedBytes = await writeChunks({ importId, ...properties }, chunks);
    replacedImports = await completeImport(job, manifest, storedBytes);
  } catch (error) {
    // If this fails too, the lease expires and the clean-up takes over.
    await abandonImport(importId, error).catch(() => {});
    throw error;
  }
  for (const document of replacedImports)
    await removeImportData(document.id, document.get('uploadId'));
  return { isDuplicate: false };
}
