import { setTimeout } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { collections } from '../models/collections.js';
import { getDatabase } from '../models/database.js';
import { addUsage } from '../services/account/quotas.js';
import { createHttpsError } from './createHttpsError.js';

const PRECONDITION_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];
const MAX_ATTEMPT_COUNT = 30;
const MAX_RETRY_DELAY_MS = 2000;

/**
 * A transaction on behalf of `caller` that commits only while the account is not deleted and within
 * its quotas. `applyChanges(transaction, chargeQuota)` may run more than once. It calls, for
 * example, `chargeQuota({ fields: 2 })` where it creates something, so the charge commits with the
 * data and a repeated request that creates nothing is free.
 */
export async function runAccountTransaction({ uid }, applyChanges) {
  const usageReference = collections.quotas().doc(uid);
  let usageSnapshot;

  async function runAttempt(transaction) {
    usageSnapshot = null;
    if ((await transaction.get(collections.deletedAccounts().doc(uid))).exists) {
      throw createHttpsError('unauthenticated', 'accountDeleted', `Account ${uid} is deleted.`);
    }
    const amounts = {};
    const result = await applyChanges(transaction, (charges) => {
      for (const [name, amount] of Object.entries(charges)) {
        if (amount > 0) amounts[name] = (amounts[name] ?? 0) + amount;
      }
    });
    if (Object.keys(amounts).length === 0) return result;

    // A precondition instead of a read lock: parallel requests of one account would all hold that
    // lock, and deadlock for seconds when they upgrade it.
    usageSnapshot = await usageReference.get();
    const { exists, updateTime } = usageSnapshot;
    const usage = await addUsage(uid, usageSnapshot.data(), amounts);
    if (exists) transaction.update(usageReference, usage, { lastUpdateTime: updateTime });
    else transaction.create(usageReference, usage);
    return result;
  }

  const isUsageConflict = async (error) =>
    usageSnapshot &&
    PRECONDITION_CODES.includes(error.code) &&
    !usageSnapshot.isEqual(await usageReference.get());

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    try {
      return await getDatabase().runTransaction(runAttempt);
    } catch (error) {
      if (!(await isUsageConflict(error))) throw error;
    }
    await setTimeout(Math.random() * Math.min(20 * 2 ** attemptIndex, MAX_RETRY_DELAY_MS));
  }
  throw createHttpsError(
    'resource-exhausted',
    'tooManyRequests',
    `Parallel requests of account ${uid} conflicted ${MAX_ATTEMPT_COUNT} times.`,
  );
}
