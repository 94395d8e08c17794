import { useSyncExternalStore } from 'react';
import { createTrackStore } from '../../services/map/userStores';
import { useSessionService } from '../useSession';

/** Whether an unfinished boundary walk is stored, without rendering on each recorded position. */
export function useStoredTrack() {
  const store = useSessionService(createTrackStore);
  const hasTrack = useSyncExternalStore(store.subscribe, () => store.getState().value.length > 0);

  /** Forgets the track once a boundary that was made from it has been saved. */
  function clearTrackUsedBy(boundary) {
    const trackKeys = new Set(store.getState().value.map(String));
    if (!boundary.coordinates[0].some((position) => trackKeys.has(String(position)))) return;
    // If the write fails, the track reappears after a restart and can be discarded then.
    store.setValue([]).catch(() => {});
  }

  return { hasTrack, clearTrackUsedBy };
}
