import { Timestamp } from 'firebase-admin/firestore';

/** A marker or event snapshot as a record: with `id`, and times in epoch milliseconds. */
export function convertRecordSnapshot(snapshot) {
  const entries = Object.entries(snapshot.data()).map(([key, value]) => [
    key,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id };
}
