import { hasFieldRole } from '@barazda/core';
import { collections } from '../models/collections.js';
import { createHttpsError } from './createHttpsError.js';

const convertField = (id, field) => ({ ...field, id, boundary: JSON.parse(field.boundary) });

/** Every field on which `caller` has `role`, as `requireFieldRole` returns it. */
export async function listFieldsWithRole(caller, role) {
  const { docs } = await collections
    .fields()
    .where('memberIds', 'array-contains', caller.uid)
    .where('deleted', '==', false)
    .get();
  return docs
    .map((document) => convertField(document.id, document.data()))
    .filter((field) => hasFieldRole(field, caller.uid, role));
}

/**
 * Returns the field, with its boundary parsed, if `caller` has at least `role` ('viewer', 'member'
 * or 'owner') on it. A deleted or unknown field is refused like someone else's.
 * With `transaction`, the role holds until that transaction commits.
 */
export async function requireFieldRole(caller, fieldId, role, transaction) {
  const reference = collections.fields().doc(fieldId);
  const field = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!field || field.deleted || !hasFieldRole(field, caller.uid, role)) {
    throw createHttpsError(
      'permission-denied',
      'forbidden',
      `The caller does not have the role "${role}" on field ${fieldId}.`,
    );
  }
  return convertField(fieldId, field);
}
