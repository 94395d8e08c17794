import { useEffect, useState } from 'react';

/** True once `isActive` has held for `delayMs`. A change of `resetKey` restarts the delay. */
export function useHasElapsed(isActive, delayMs, resetKey) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive, delayMs, resetKey]);
  return isActive && hasElapsed;
}
