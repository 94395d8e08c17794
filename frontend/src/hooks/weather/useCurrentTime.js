import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/** Epoch milliseconds, updated every minute and when the app returns to the foreground. */
export function useCurrentTime(isEnabled) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const updateTime = () => setNowMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isEnabled]);
  return nowMs;
}
