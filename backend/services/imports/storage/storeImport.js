import {
  DomainError,
  DOCUMENT_FORMAT,
  buildMetricCatalog,
  createDataset,
  describeColumns,
  encodeChunk,
  packDatasets,
} from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { collections } from '../../../models/collections.js';
import { getDatabase } from '../../../models/database.js';
import { writeChunks } from './chunkDocuments.js';
import { assertLeaseExpired, createLeaseExpiry } from './importLease.js';

const isImported = (record) => record?.status === 'done' && !record.deleted;

function updateImport(importId, applyUpdate) {
  const reference = collections.imports().doc(importId);
  return getDatabase().runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    return applyUpdate({ transaction, reference, record, now: FieldValue.serverTimestamp() });
  });
}

/**
 * Returns false if the import is already complete. A `parsing` claim is taken over without waiting
 * for its lease: both requests write identical chunks, and only the first to finish completes it.
 */
function claimImport(importId, properties) {
  return updateImport(importId, ({ transaction, reference, record, now }) => {
    if (isImported(record)) return false;
    if (record?.deleted) assertLeaseExpired(importId, record);
    transaction.set(reference, {
      ...properties,
      schemaVersion: DOCUMENT_FORMAT.version,
      status: 'parsing',
      leaseExpiresAt: createLeaseExpiry(),
      deleted: false,
      createdAt: now,
      updatedAt: now,
    });
    return true;
  });
}

function createSummaryEvent(importId, record, manifest, now) {
  const { fieldId, kind, fileName, rowsOk, rowsRejected, createdBy, createdByName } = record;
  const [metric] = buildMetricCatalog([{ id: importId, kind, manifest }], manifest.timeZone);
  const dayKey = metric.dayKeys.at(-1);
  return {
    schemaVersion: DOCUMENT_FORMAT.version,
    fieldId,
    source: kind,
    category: 'import',
    importSummary: { importId, fileName, rowsOk, rowsRejected, metricKey: metric.key, dayKey },
    createdBy,
    createdByName,
    deleted: false,
    occurredAt: now,
    createdAt: now,
    updatedAt: now,
  };
}

function completeImport(importId, manifest) {
  return updateImport(importId, ({ transaction, reference, record, now }) => {
    if (isImported(record)) return;
    if (!record || record.deleted) {
      throw new DomainError('importBusy', `Import ${importId} was deleted before it completed.`);
    }
    transaction.update(reference, {
      status: 'done',
      manifest: JSON.stringify(manifest),
      leaseExpiresAt: null,
      completedAt: now,
      updatedAt: now,
    });
    const event = createSummaryEvent(importId, record, manifest, now);
    transaction.set(collections.events().doc(importId), event);
  });
}

function markImportFailed(importId) {
  return updateImport(importId, ({ transaction, reference, record, now }) => {
    if (record?.status !== 'parsing' || record.deleted) return;
    transaction.update(reference, { status: 'failed', leaseExpiresAt: null, updatedAt: now });
  });
}

const MAX_MANIFEST_BYTES = 500000;

/**
 * Stores `series` under `importId`: a claim, the chunks, then one commit with the manifest and the
 * summary event. Readers follow only manifests, so they never see part of an import.
 */
export async function storeImport({ importId, properties, series, timeZone }) {
  const columns = describeColumns(
    series.map(({ metric, unit, values }) => ({ name: metric, unit, values })),
  );
  const datasets = series.map(({ times, longitudes, latitudes }, index) =>
    createDataset({ times, longitudes, latitudes, columns: [columns[index]] }),
  );
  const { manifest, ...packed } = packDatasets(datasets, timeZone);
  const chunks = packed.chunks.map(({ readParts, ...chunk }) => ({
    ...chunk,
    payload: encodeChunk(readParts()),
  }));
  const manifestBytes = Buffer.byteLength(JSON.stringify(manifest));
  if (manifestBytes > MAX_MANIFEST_BYTES) {
    throw new DomainError(
      'tooManySeparateDays',
      `The manifest has ${manifestBytes} bytes; the limit is ${MAX_MANIFEST_BYTES}.`,
    );
  }
  if (!(await claimImport(importId, properties))) return { isDuplicate: true };
  try {
    await writeChunks({ importId, ...properties }, chunks);
    await completeImport(importId, manifest);
  } catch (error) {
    // If this write fails too, the lease expires and the import shows as failed then.
    await markImportFailed(importId).catch(() => {});
    throw error;
  }
  return { isDuplicate: false };
}
