import {
  compareEvents,
  isWeatherEventId,
  listWeatherEvents,
  matchesEventFilter,
} from '@barazda/core';
import { useMemo } from 'react';
import { useEvent } from '../records/useEvent';
import { useEvents } from '../records/useEvents';
import { useWeather } from '../weather/useWeather';

function useWeatherEvents(field, isEnabled) {
  const weatherState = useWeather(field, { isEnabled });
  const { weather, todayKey } = weatherState;
  const weatherEvents = useMemo(
    () => (isEnabled && weather ? listWeatherEvents(weather, field, todayKey) : []),
    [isEnabled, weather, field, todayKey],
  );
  return { weatherEvents, weatherState };
}

/** `useEvents` with the days of the Weather layer, which it renews, in place of their Events. */
export function useCalendarEvents(field, filter) {
  const { events: storedEvents, ...state } = useEvents(field.id, filter);
  const { weatherEvents, weatherState } = useWeatherEvents(field, true);
  const events = useMemo(() => {
    const derivedEvents = weatherEvents.filter((event) => matchesEventFilter(event, filter));
    const eventsById = new Map(
      [...storedEvents, ...derivedEvents].map((event) => [event.id, event]),
    );
    return [...eventsById.values()].sort(compareEvents);
  }, [storedEvents, weatherEvents, filter]);
  return { ...state, events, weatherState };
}

/** `useEvent` for an event of `useCalendarEvents`. */
export function useCalendarEvent(field, eventId) {
  const isWeatherDay = isWeatherEventId(eventId);
  const { weatherEvents, weatherState } = useWeatherEvents(field, isWeatherDay);
  const weatherEvent = weatherEvents.find(({ id }) => id === eventId);
  const isWeatherLoading =
    isWeatherDay && (weatherState.status === 'loading' || weatherState.isRefreshing);
  const stored = useEvent(field.id, weatherEvent || isWeatherLoading ? undefined : eventId);
  return {
    ...stored,
    event: weatherEvent ?? stored.event,
    isLoading: isWeatherLoading || stored.isLoading,
  };
}
