import { DOCUMENT_FORMAT, listRecordTypes } from '@barazda/core';
import { AggregateField } from 'firebase-admin/firestore';
import { createHttpsError } from '../../middleware/createHttpsError.js';
import { collections } from '../../models/collections.js';

const HOUR_MS = 3_600_000;
const WINDOW_MS = 24 * HOUR_MS;
const GIGABYTE = 1e9;

async function countOwnedFields(uid) {
  const query = collections.fields().where('ownerId', '==', uid).where('deleted', '==', false);
  return (await query.count().get()).data().count;
}

async function sumStoredBytes(uid) {
  const snapshots = await Promise.all(
    listRecordTypes((type) => type.hasStoredBytes).map(({ collectionName }) =>
      collections[collectionName]()
        .where('createdBy', '==', uid)
        .aggregate({ byteCount: AggregateField.sum('storedBytes') })
        .get(),
    ),
  );
  return snapshots.reduce((total, snapshot) => total + snapshot.data().byteCount, 0);
}

/**
 * Per-account limits. `daily` bounds what is added or requested in 24 hours. `stored` bounds what
 * exists, and is measured from the documents themselves, so every kind of deletion frees it. A
 * message states the limit in multiples of `displayUnit`.
 */
export const QUOTAS = {
  fields: {
    daily: { limit: 3_000, reason: 'dailyFieldLimit' },
    stored: { limit: 2_000, reason: 'storedFieldLimit', measureUsage: countOwnedFields },
  },
  invitations: { daily: { limit: 25_000, reason: 'dailyInvitationLimit' } },
  uploads: { daily: { limit: 10_000, reason: 'dailyUploadLimit' } },
  imports: { daily: { limit: 20_000, reason: 'dailyImportLimit' } },
  fileReads: { daily: { limit: 60_000, reason: 'dailyFileReadLimit' } },
  layerComputations: { daily: { limit: 50_000, reason: 'dailyLayerLimit' } },
  weatherRefreshes: { daily: { limit: 25_000, reason: 'dailyWeatherLimit' } },
  bytes: {
    displayUnit: GIGABYTE,
    daily: { limit: 25 * GIGABYTE, reason: 'dailyDataLimit' },
    stored: { limit: 50 * GIGABYTE, reason: 'storedDataLimit', measureUsage: sumStoredBytes },
  },
};

function assertWithinLimit(name, kind, total, details) {
  const { [kind]: quota, displayUnit = 1 } = QUOTAS[name];
  if (total <= quota.limit) return;
  throw createHttpsError(
    'resource-exhausted',
    quota.reason,
    `The request would bring ${kind} ${name} to ${total}; the limit is ${quota.limit}.`,
    { ...details, limit: quota.limit / displayUnit },
  );
}

/**
 * Returns the `quotas` document that follows `storedUsage` once `amounts` (by key of QUOTAS) are
 * added, or throws `resource-exhausted`. The first charge after a window's end opens the next one.
 */
export async function addUsage(uid, storedUsage, amounts) {
  const nowMs = Date.now();
  const { windowEndMs, totals } =
    storedUsage?.windowEndMs > nowMs ? storedUsage : { windowEndMs: nowMs + WINDOW_MS, totals: {} };
  const retryAfterHours = Math.ceil((windowEndMs - nowMs) / HOUR_MS);
  const nextTotals = { ...totals };
  for (const [name, amount] of Object.entries(amounts)) {
    const { stored } = QUOTAS[name];
    if (stored) assertWithinLimit(name, 'stored', (await stored.measureUsage(uid)) + amount);
    nextTotals[name] = (totals[name] ?? 0) + amount;
    assertWithinLimit(name, 'daily', nextTotals[name], { retryAfterHours });
  }
  return DOCUMENT_FORMAT.addVersion({ windowEndMs, totals: nextTotals });
}
