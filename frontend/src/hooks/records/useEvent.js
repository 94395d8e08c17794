import { useCallback } from 'react';
import { getEventSource } from '../../services/records/recordSources';
import { useSession } from '../useSession';
import { useEventRecords } from './useRecords';

/** One event, kept current. It is undefined while loading and once it has been deleted. */
export function useEvent(fieldId, eventId) {
  const session = useSession();
  const { events, status, error } = useEventRecords({
    fieldId,
    serverSource: eventId ? getEventSource(session, fieldId, eventId) : null,
    selectRecords: useCallback((events) => events.filter(({ id }) => id === eventId), [eventId]),
  });
  return { event: events[0], error, isLoading: Boolean(eventId) && status === 'loading' };
}
