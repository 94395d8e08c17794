import { useEffect, useState, useSyncExternalStore } from 'react';
import { createPoseTracker } from '../../services/spatial/createPoseTracker';
import { useSession } from '../useSession';

/** Runs the sensors while `isEnabled`. Only components that call `usePose` re-render with them. */
export function usePoseTracker(isEnabled) {
  const session = useSession();
  const [tracker] = useState(() => createPoseTracker(session));
  useEffect(() => (isEnabled ? tracker.startSensors() : undefined), [isEnabled, tracker]);
  return tracker;
}

/** The current pose (null before the first), or the primitive that `selectValue` takes from it. */
export function usePose({ poseStore }, selectValue = (pose) => pose) {
  return useSyncExternalStore(poseStore.subscribe, () => selectValue(poseStore.getState()));
}

export function useCompassState({ compassStore }) {
  return useSyncExternalStore(compassStore.subscribe, compassStore.getState);
}
