import { collections } from './collections.js';

/** The `{ id, deleted }` of every field of `ownerId`. */
export async function listOwnedFields(ownerId) {
  const { docs } = await collections
    .fields()
    .where('ownerId', '==', ownerId)
    .select('deleted')
    .get();
  return docs.map((field) => ({ id: field.id, deleted: field.get('deleted') }));
}
