import { EVENT_SOURCES } from '@barazda/core';
import { collections } from '../../models/collections.js';

const COUNTED_SOURCES = EVENT_SOURCES.filter((source) => source !== 'weather');

const getTimeMs = (timestamp) => timestamp?.toMillis() ?? -Infinity;

function getCountedTimeMs(event) {
  const isCounted = event && !event.deleted && COUNTED_SOURCES.includes(event.source);
  return getTimeMs(isCounted ? event.occurredAt : null);
}

async function findLastEventAt(fieldId) {
  const { docs } = await collections
    .events()
    .where('fieldId', '==', fieldId)
    .where('deleted', '==', false)
    .where('source', 'in', COUNTED_SOURCES)
    .orderBy('occurredAt', 'desc')
    .select('occurredAt')
    .limit(1)
    .get();
  return docs[0]?.get('occurredAt') ?? null;
}

/**
 * Brings the field's `lastEventAt` up to date after an event changed from `before` to `after`
 * (undefined where it did not exist). Weather events and text edits cost no read.
 */
export async function refreshLastEventAt(before, after) {
  const beforeMs = getCountedTimeMs(before);
  const afterMs = getCountedTimeMs(after);
  if (beforeMs === afterMs) return;

  const { fieldId } = after ?? before;
  const field = await collections.fields().doc(fieldId).get();
  if (!field.exists || field.get('deleted')) return;
  let storedMs = getTimeMs(field.get('lastEventAt'));
  if (beforeMs < storedMs && afterMs <= storedMs) return;

  // Triggers run concurrently and out of order. Querying again after every write makes the last
  // writer correct, without a transaction that would lock the field that all rules read.
  for (;;) {
    const lastEventAt = await findLastEventAt(fieldId);
    if (getTimeMs(lastEventAt) === storedMs) return;
    await field.ref.update({ lastEventAt });
    storedMs = getTimeMs(lastEventAt);
  }
}
