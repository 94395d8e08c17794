import { RECORDED_EVENT_SOURCES, RECORD_TYPES } from '@barazda/core';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

/** A field's or user's records with their tombstones: a deleted marker still names its entries. */
export const createCollectionQuery = (firestore, collectionName, parentId) =>
  query(
    collection(firestore, collectionName),
    where(RECORD_TYPES[collectionName].parentKey, '==', parentId),
  );

/**
 * The query for a filter of `matchesEventFilter`, with an optional `pageSize`. `isRecorded` leaves
 * out the weather's days, which a calendar also derives from the field's weather.
 */
export function createEventQuery(firestore, fieldId, filter) {
  const { source, category, startMs, endMs, isLocated, isRecorded, after, pageSize } = filter;
  const createQuery = (constraints) =>
    query(
      createCollectionQuery(firestore, 'events', fieldId),
      where('deleted', '==', false),
      ...constraints.filter(Boolean),
    );
  // Ordering by a key selects the documents that have it. `isLocated` takes no other filter.
  if (isLocated) return createQuery([orderBy('position')]);

  return createQuery([
    source && where('source', '==', source),
    isRecorded && where('source', 'in', RECORDED_EVENT_SOURCES),
    category && where('category', '==', category),
    Number.isFinite(startMs) && where('occurredAt', '>=', new Date(startMs)),
    Number.isFinite(endMs) && where('occurredAt', '<', new Date(endMs)),
    orderBy('occurredAt', 'desc'),
    orderBy(documentId(), 'desc'),
    after && startAfter(new Date(after.occurredAt), after.id),
    pageSize && limit(pageSize),
  ]);
}
