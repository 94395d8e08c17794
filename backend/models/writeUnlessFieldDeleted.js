import { collections } from './collections.js';
import { getDatabase } from './database.js';

/**
 * Commits the writes of `addWrites(transaction)` only while the field exists. It can be erased while
 * its data is being computed or fetched, and nothing of it may come back.
 */
export function writeUnlessFieldDeleted(fieldId, addWrites) {
  return getDatabase().runTransaction(async (transaction) => {
    const [field] = await transaction.getAll(collections.fields().doc(fieldId), {
      fieldMask: ['deleted'],
    });
    if (field.get('deleted') === false) addWrites(transaction);
  });
}
