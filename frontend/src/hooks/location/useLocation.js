import { useSyncExternalStore } from 'react';
import { createLocationTracker } from '../../services/location/createLocationTracker';
import { useSessionService } from '../useSession';

const skipSubscription = () => () => {};

/**
 * Follows the device's position while `isEnabled` and permitted. It never prompts by itself.
 * `permission` is 'undetermined', 'denied', 'approximate' or 'granted'; `fix` is null unless current.
 */
export function useLocation({ isEnabled = true } = {}) {
  const tracker = useSessionService(createLocationTracker);
  const { fix, permission, hasFailed } = useSyncExternalStore(
    isEnabled ? tracker.subscribe : skipSubscription,
    tracker.getState,
  );
  return {
    fix: isEnabled ? fix : null,
    permission,
    hasFailed,
    requestPermission: tracker.requestPermission,
    requestFix: tracker.requestFix,
  };
}
