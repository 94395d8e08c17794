import { setTimeout as delay } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

import { collections } from './collections.js';
import { getDatabase } from './database.js';

/** Longer than a provider request and the write that follows it. */
const LEASE_DURATION_MS = 25_000;
const POLL_INTERVAL_MS = 250;

async function waitForRelease(lease) {
  for (;;) {
    await delay(POLL_INTERVAL_MS);
    const { exists, createTime } = await lease.get();
    if (!exists) return;
    // Its instance was stopped.
    if (Date.now() - createTime.toMillis() > LEASE_DURATION_MS) await lease.delete();
  }
}

/**
 * Runs `task` under the lease `leaseId` and resolves to true. If another caller holds the lease,
 * resolves to false once it is released.
 */
export async function runUnlessLeased(leaseId, task) {
  const lease = collections.weatherRequests().doc(leaseId);
  try {
    await lease.create({});
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    await waitForRelease(lease);
    return false;
  }
  await task().finally(() => lease.delete());
  return true;
}

/**
 * Adds `callCount` to the deployment's count in each of `windows` ({ durationMs, maxCallCount }),
 * which follow the UTC clock. Resolves to false, and adds nothing, if that would exceed one.
 */
export function reserveProviderCalls(windows, callCount) {
  const reference = collections.weatherRequests().doc('callCounts');
  return getDatabase().runTransaction(async (transaction) => {
    const storedCounts = (await transaction.get(reference)).data();
    const counts = {};
    for (const { durationMs, maxCallCount } of windows) {
      const key = `${durationMs}_${Math.floor(Date.now() / durationMs)}`;
      counts[key] = (storedCounts?.[key] ?? 0) + callCount;
      if (counts[key] > maxCallCount) return false;
    }
    transaction.set(reference, counts);
    return true;
  });
}
