import { getMonthRange, groupEventsByDay, matchesEventFilter } from '@barazda/core';
import { useMemo } from 'react';
import { useCalendarEvents } from './useCalendarEvents';

/** One month's events by dayKey. `source` filters on the device, so changing it reads nothing. */
export function useMonthEvents(field, monthKey, source) {
  const { timeZone } = field;
  const filter = useMemo(() => getMonthRange(monthKey, timeZone), [monthKey, timeZone]);
  const { events, ...state } = useCalendarEvents(field, filter);
  const eventsByDay = useMemo(() => {
    const matchingEvents = events.filter((event) => matchesEventFilter(event, { source }));
    return groupEventsByDay(matchingEvents, timeZone);
  }, [events, source, timeZone]);
  return { ...state, eventsByDay };
}
