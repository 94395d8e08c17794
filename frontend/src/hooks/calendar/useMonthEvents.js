import { addImportEvents, getMonthRange, groupEventsByDay, isListedUnder } from '@barazda/core';
import { useMemo } from 'react';
import { useImports } from '../imports/useImports';
import { useCalendarEvents } from './useCalendarEvents';

/** One month's events by dayKey. `source` filters on the device, so changing it reads nothing. */
export function useMonthEvents(field, monthKey, source) {
  const { timeZone } = field;
  const filter = useMemo(() => getMonthRange(monthKey, timeZone), [monthKey, timeZone]);
  const { events, ...state } = useCalendarEvents(field, filter);
  const { imports } = useImports(field.id);
  const eventsByDay = useMemo(() => {
    const matchingEvents = events.filter((event) => isListedUnder(event, source));
    return addImportEvents(groupEventsByDay(matchingEvents, timeZone), {
      imports,
      source,
      monthKey,
      timeZone,
    });
  }, [events, imports, monthKey, source, timeZone]);
  return { ...state, eventsByDay };
}
