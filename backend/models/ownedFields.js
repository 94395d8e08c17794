import { range } from 'd3-array';
import { collections } from './collections.js';

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

export const splitIntoBatches = (items, batchSize = MAX_FILTER_VALUE_COUNT) =>
  range(0, items.length, batchSize).map((start) => items.slice(start, start + batchSize));

/** The `{ id, deleted }` of every field of `ownerId`. */
export async function listOwnedFields(ownerId) {
  const { docs } = await collections
    .fields()
    .where('ownerId', '==', ownerId)
    .select('deleted')
    .get();
  return docs.map((field) => ({ id: field.id, deleted: field.get('deleted') }));
}
