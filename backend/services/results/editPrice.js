import {
  DOCUMENT_FORMAT,
  DomainError,
  getPriceRecord,
  indexPrices,
  parsePriceId,
} from '@barazda/core';
import { requireFieldRole } from '../../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import { applyRecordChanges } from '../records/applyRecordChanges.js';

/** Below Firestore's 1 MiB per document: about 3,000 records. */
const MAX_PRICE_LIST_BYTES = 950_000;

/** Merges one edit into the caller's own price list. Resolves to the result of `applyRecordChanges`. */
export function editPrice(caller, { recordId, ...edit }) {
  const { harvestYear, fieldId } = parsePriceId(recordId);
  if ('deleted' in edit.changes) {
    throw new DomainError('recordInvalid', 'A price is removed with null, not changes.deleted.');
  }
  const reference = collections.priceLists().doc(`${caller.uid}_${harvestYear}`);
  return runAccountTransaction(caller, async (transaction) => {
    if (fieldId) await requireFieldRole(caller, fieldId, 'owner', transaction);
    const prices = indexPrices((await transaction.get(reference)).get('records') ?? []);
    const stored = getPriceRecord(prices, recordId);
    const result = applyRecordChanges('prices', stored, { ...edit, nowMs: Date.now() });
    if (result.record === stored) return result;

    const { createdByName, ...record } = result.record;
    const records = [...prices.set(recordId, record).values()];
    if (Buffer.byteLength(JSON.stringify(records)) > MAX_PRICE_LIST_BYTES) {
      const message = `The prices of ${harvestYear} would exceed ${MAX_PRICE_LIST_BYTES} bytes.`;
      throw new DomainError('recordInvalid', message);
    }
    transaction.set(
      reference,
      DOCUMENT_FORMAT.addVersion({ ownerId: caller.uid, harvestYear, records }),
    );
    return result;
  });
}
