import { collections } from '../../models/collections.js';
import { deleteMatches, updateMatches } from './bulkWrites.js';

/** Firestore's limit on the values of an `in` filter. */
const FIELDS_PER_QUERY = 30;
const CHILD_COLLECTIONS = ['events', 'imports', 'markers', 'memberships', 'photos', 'readings'];

async function eraseFields(fieldIds) {
  await Promise.all([
    ...CHILD_COLLECTIONS.map((name) =>
      deleteMatches(collections[name]().where('fieldId', 'in', fieldIds)),
    ),
    ...fieldIds.map((fieldId) => collections.gridCells().doc(fieldId).delete()),
    ...fieldIds.map((fieldId) => collections.weatherCache().doc(fieldId).delete()),
  ]);
  // The field goes last, so that a retry after a failure still finds what is left of its data.
  await Promise.all(fieldIds.map((fieldId) => collections.fields().doc(fieldId).delete()));
}

/** Permanently deletes every field of `uid`, soft-deleted ones too, with all their data. */
export async function eraseOwnedFields(uid) {
  const ownedFields = collections.fields().where('ownerId', '==', uid);
  // From here on, the rules and callables refuse members' writes.
  await updateMatches(ownedFields, { deleted: true });

  const fieldIds = (await ownedFields.select().get()).docs.map(({ id }) => id);
  for (let start = 0; start < fieldIds.length; start += FIELDS_PER_QUERY) {
    await eraseFields(fieldIds.slice(start, start + FIELDS_PER_QUERY));
  }
}
