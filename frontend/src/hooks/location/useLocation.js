import { useSyncExternalStore } from 'react';
import { createLocationTracker } from '../../services/location/createLocationTracker';
import { useSessionService } from '../useSession';

const skipSubscription = () => () => {};

/** Follows the device's position while `isEnabled` and permitted. It never prompts by itself. */
export function useLocation({ isEnabled = true } = {}) {
  const tracker = useSessionService(createLocationTracker);
  const { fix, permission } = useSyncExternalStore(
    isEnabled ? tracker.subscribe : skipSubscription,
    tracker.getState,
  );
  return {
    fix: isEnabled ? fix : null,
    permission,
    requestPermission: tracker.requestPermission,
    requestFix: tracker.requestFix,
  };
}
