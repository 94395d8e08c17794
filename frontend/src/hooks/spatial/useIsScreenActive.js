import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS is 'inactive' behind a permission prompt, which must not stop the sensors.
const isInForeground = () => AppState.currentState !== 'background';

/** False while another screen covers this one or the app is in the background. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isInForeground) && isFocused;
}
