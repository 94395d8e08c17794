import { useEvents } from './useEvents';

const LOCATED_FILTER = { isLocated: true };

/** The entries that are linked to a cell or a marker, newest first. */
export function useLocatedEntries(fieldId, isEnabled = true) {
  const { events, status, error } = useEvents(fieldId, isEnabled ? LOCATED_FILTER : null);
  return { entries: events, status, error };
}
