import { useEvents } from './useEvents';

const USER_FILTER = { source: 'user' };

/** All user entries of the field, newest first. */
export function useEntries(fieldId) {
  const { events, status } = useEvents(fieldId, USER_FILTER);
  return { entries: events, status };
}
