import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { createRecordStore } from '../records/createRecordStore';
import { parseRecord } from '../records/parseRecord';

/** A digest holds only the open plans, so it says nothing of the others. */
const SCOPE = { isCovered: () => false };

/**
 * Copies the plans of `digests` into the record store, so that a job seen only on Today can be
 * marked done offline. Returns a function that stops it.
 */
export function storeDigestPlans(session, digests) {
  const recordStore = session.getService(createRecordStore);
  let isStopped = false;

  async function storePlans() {
    for (const { fieldId, plans } of digests.filter((digest) => digest.plans.length > 0)) {
      await yieldToEventLoop();
      if (isStopped) return;
      await recordStore.applyQueryResult('plans', fieldId, plans.map(parseRecord), SCOPE);
    }
  }

  storePlans();
  return () => {
    isStopped = true;
  };
}
