import { useMemo, useState, useSyncExternalStore } from 'react';
import { createWalkDrafts } from '../../services/boundaries/createWalkDrafts';
import { useSessionService } from '../useSession';

/** The drafts that have a track. `isStored` is false while this caller's last write has failed. */
export function useWalkDrafts() {
  const store = useSessionService(createWalkDrafts);
  const { drafts, isLoaded } = useSyncExternalStore(store.subscribe, store.getState);
  const [isStored, setIsStored] = useState(true);
  const actions = useMemo(() => {
    const observeWrite = (writing) =>
      writing.then(
        () => setIsStored(true),
        () => setIsStored(false),
      );
    return {
      updateDraft: (id, changes) => observeWrite(store.updateDraft(id, changes)),
      removeDraft: (id) => observeWrite(store.removeDraft(id)),
    };
  }, [store]);
  return {
    drafts: drafts.filter(({ positions }) => positions.length > 0),
    isLoaded,
    isStored,
    ...actions,
  };
}
