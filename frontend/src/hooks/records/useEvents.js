import { compareEvents, matchesEventFilter } from '@barazda/core';
import { useCallback } from 'react';
import { getEventsSource } from '../../services/records/recordSources';
import { useSession } from '../useSession';
import { useEventRecords } from './useRecords';

/** The events that match `filter`, newest first. `filter` must be memoised; null reads nothing. */
export function useEvents(fieldId, filter) {
  const session = useSession();
  const selectRecords = useCallback(
    (events) =>
      events.filter((event) => filter && matchesEventFilter(event, filter)).sort(compareEvents),
    [filter],
  );
  return useEventRecords({
    fieldId,
    filter,
    serverSource: filter && getEventsSource(session, fieldId, filter),
    selectRecords,
  });
}
