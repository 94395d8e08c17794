import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Returns { locale, unitSystem, isLoaded }. */
export function usePreferences() {
  const { preferences } = useServices();
  return useSyncExternalStore(preferences.subscribe, preferences.getValues);
}
