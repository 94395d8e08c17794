import { compareEvents, isListedUnder } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { getEventsSource, loadEventPage } from '../../services/records/recordSources';
import { useSession } from '../useSession';
import { useCalendarEvents } from './useCalendarEvents';

const PAGE_SIZE = 50;

/** No query tells a map's Event from other imports, so these are filtered on the device. */
const IMPORT_SOURCES = ['sensor', 'machine', 'maps'];

const createPageFilter = (source) => ({
  ...(IMPORT_SOURCES.includes(source) ? { category: 'import' } : { source }),
  pageSize: PAGE_SIZE,
});

/** Keeps the field's newest events on the device, so that its calendar works offline. */
export function useRecentEventsPrefetch(fieldId) {
  const session = useSession();
  useEffect(() => {
    // Daily weather fills the first page within 50 days.
    const unsubscribers = [createPageFilter(), createPageFilter('user')].map((filter) =>
      getEventsSource(session, fieldId, filter).subscribe(() => {}),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [session, fieldId]);
}

/**
 * The field's whole event list, newest first: a live first page, then older pages on demand.
 * Without a connection it is every event on the device. Remount it when `source` changes.
 */
export function useEventHistory(field, source) {
  const session = useSession();
  const filter = useMemo(() => createPageFilter(source), [source]);
  const {
    events: knownEvents,
    serverRecords: firstPage,
    ...state
  } = useCalendarEvents(field, filter);
  const [oldestPage, setOldestPage] = useState(null);
  const nextPage = useMutation({
    mutationFn: (after) => loadEventPage(session, field.id, { ...filter, after }),
    onSuccess: setOldestPage,
  });

  // Stored events beyond the cursor are hidden, because there may be unread ones between them.
  const cursor = state.isFromCache ? undefined : (oldestPage ?? firstPage)?.[PAGE_SIZE - 1];
  const events = useMemo(
    () =>
      knownEvents.filter(
        (event) => isListedUnder(event, source) && (!cursor || compareEvents(event, cursor) <= 0),
      ),
    [knownEvents, cursor, source],
  );

  return {
    ...state,
    events,
    hasNextPage: Boolean(cursor),
    nextPageError: nextPage.error,
    loadNextPage() {
      if (cursor && !nextPage.isPending) nextPage.mutate(cursor);
    },
  };
}
