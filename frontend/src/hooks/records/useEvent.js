import { useCallback } from 'react';
import { getEventSource } from '../../services/records/recordSources';
import { useSession } from '../useSession';
import { useRecordQueue } from '../sync/useRecordQueue';
import { useRecords } from './useRecords';

/** One event, kept current. It is undefined while loading and once it has been deleted. */
export function useEvent(fieldId, eventId) {
  const session = useSession();
  // The rules refuse a listener on a document that the server does not have yet.
  const isQueued = useRecordQueue().items.some(({ record }) => record.id === eventId);
  const { records, status } = useRecords({
    collectionName: 'events',
    fieldId,
    serverSource: eventId && !isQueued ? getEventSource(session, fieldId, eventId) : null,
    selectRecords: useCallback((events) => events.filter(({ id }) => id === eventId), [eventId]),
  });
  return { event: records[0], isLoading: Boolean(eventId) && !isQueued && status === 'loading' };
}
