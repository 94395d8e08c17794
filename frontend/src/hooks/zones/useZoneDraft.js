import { useCallback, useSyncExternalStore } from 'react';
import { createFileBackedStore } from '../../services/map/createFileBackedStore';
import { useSessionService } from '../useSession';

const createZoneDraftStore = (session) => createFileBackedStore(session, 'drafts/zones.json', {});

/**
 * The unsaved painting of a zone map, or of a new one, for when the app ends before the editor
 * closes. A draft has the form's `values` and the zone map's `record`; `setDraft()` removes it.
 */
export function useZoneDraft(fieldId, zoneMapId = 'new') {
  const store = useSessionService(createZoneDraftStore);
  const isLoaded = useSyncExternalStore(store.subscribe, () => store.getState().isLoaded);
  const key = `${fieldId}_${zoneMapId}`;
  const setDraft = useCallback(
    (draft) => {
      const { value: drafts } = store.getState();
      // On a full device the editor itself still holds the painting.
      if (draft !== drafts[key]) store.setValue({ ...drafts, [key]: draft }).catch(() => {});
    },
    [key, store],
  );
  return { isLoaded, getDraft: () => store.getState().value[key], setDraft };
}
