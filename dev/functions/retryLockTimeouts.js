// After a lock timeout on a read, production reports an expired transaction, which the SDK retries.
// The emulator's message differs, so without this a contended callable fails with INTERNAL.
import { Firestore, GrpcStatus } from 'firebase-admin/firestore';

const { runTransaction } = Firestore.prototype;

Firestore.prototype.runTransaction = function (applyChanges, options) {
  async function runAttempt(transaction) {
    try {
      return await applyChanges(transaction);
    } catch (error) {
      if (error.details === 'Transaction is invalid or closed.') error.code = GrpcStatus.ABORTED;
      throw error;
    }
  }
  return runTransaction.call(this, runAttempt, options);
};
