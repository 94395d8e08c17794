import { computeBounds } from '@barazda/core';
import { collection, query, where } from 'firebase/firestore';
import { getLiveQuery } from '../firestore/liveSources';

function parseField(document) {
  const boundary = JSON.parse(document.boundary);
  return { ...document, boundary, bounds: computeBounds(boundary) };
}

/**
 * The live source of the fields that the user has deleted; `updatedAt` is the time of deletion.
 * Their records stay readable to the owner, through the same loaders as any field's.
 */
export function getDeletedFieldsSource(session) {
  return getLiveQuery(session, {
    cacheKey: 'deletedFields',
    createQuery: (firestore) =>
      query(
        collection(firestore, 'fields'),
        where('ownerId', '==', session.user.uid),
        where('deleted', '==', true),
      ),
    parse: parseField,
    isPersisted: false,
  });
}
