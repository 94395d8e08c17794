import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

function createFieldQuery(firestore, collectionName, fieldId, constraints = []) {
  return query(
    collection(firestore, collectionName),
    where('fieldId', '==', fieldId),
    where('deleted', '==', false),
    ...constraints.filter(Boolean),
  );
}

export const createMarkerQuery = (firestore, fieldId) =>
  createFieldQuery(firestore, 'markers', fieldId);

/** The query for a filter of `matchesEventFilter`, with an optional `pageSize`. */
export function createEventQuery(firestore, fieldId, filter) {
  const { source, category, startMs, endMs, isLocated, after, pageSize } = filter;
  // Ordering by a key selects the documents that have it. `isLocated` takes no other filter.
  if (isLocated) return createFieldQuery(firestore, 'events', fieldId, [orderBy('position')]);

  return createFieldQuery(firestore, 'events', fieldId, [
    source && where('source', '==', source),
    category && where('category', '==', category),
    Number.isFinite(startMs) && where('occurredAt', '>=', new Date(startMs)),
    Number.isFinite(endMs) && where('occurredAt', '<', new Date(endMs)),
    orderBy('occurredAt', 'desc'),
    orderBy(documentId(), 'desc'),
    after && startAfter(new Date(after.occurredAt), after.id),
    pageSize && limit(pageSize),
  ]);
}
