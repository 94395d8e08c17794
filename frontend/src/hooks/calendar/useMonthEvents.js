import { getMonthRange, groupEventsByDay, matchesEventFilter } from '@barazda/core';
import { useMemo } from 'react';
import { useEvents } from '../records/useEvents';

/** One month's events by dayKey. `source` filters on the device, so changing it reads nothing. */
export function useMonthEvents({ id: fieldId, timeZone }, monthKey, source) {
  const filter = useMemo(() => getMonthRange(monthKey, timeZone), [monthKey, timeZone]);
  const { events, ...state } = useEvents(fieldId, filter);
  const eventsByDay = useMemo(() => {
    const matchingEvents = events.filter((event) => matchesEventFilter(event, { source }));
    return groupEventsByDay(matchingEvents, timeZone);
  }, [events, source, timeZone]);
  return { ...state, eventsByDay };
}
