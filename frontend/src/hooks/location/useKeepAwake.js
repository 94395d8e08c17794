import { useEffect } from 'react';
import { useServices } from '../useServices';

export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices();
  useEffect(() => (isEnabled ? keepAwake.acquireLock() : undefined), [isEnabled, keepAwake]);
}
