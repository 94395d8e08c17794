import { DomainError, computeRecordChanges } from '@barazda/core';
import { collection, query, where } from 'firebase/firestore';
import { getLiveQuery } from '../firestore/liveSources';
import { waitForSourceData } from '../firestore/waitForSourceData';
import { createRecordQueue } from '../sync/createRecordQueue';

/** The live source of the user's own price lists, one per harvest year. */
export function getPriceListSource(session) {
  return getLiveQuery(session, {
    cacheKey: 'priceLists',
    createQuery: (firestore) =>
      query(collection(firestore, 'priceLists'), where('ownerId', '==', session.user.uid)),
  });
}

/** Resolves once the device's copy of the price lists has `record`, or a later version of it. */
export async function waitUntilPriceListed(session, record) {
  const isCurrent = ({ id, updatedAt }) => id === record.id && updatedAt >= record.updatedAt;
  const hasRecord = (priceLists) => priceLists.some(({ records }) => records.some(isCurrent));
  if (!(await waitForSourceData(getPriceListSource(session), hasRecord))) {
    throw new DomainError('offline', `The price lists have not received price ${record.id}`);
  }
}

/**
 * Queues the edit that gives the price record `base` this `content`. It is always an edit, since
 * another device may have created the record. Resolves to the queue item, or null without a change.
 */
export async function savePrice(session, { base, content, name, timeZone }) {
  const changes = computeRecordChanges('prices', base, content);
  if (Object.keys(changes).length === 0) return null;
  const { syncStatus, ...record } = base;
  return session
    .getService(createRecordQueue)
    .enqueueRecord({ collectionName: 'prices', field: { name, timeZone }, record, changes });
}
