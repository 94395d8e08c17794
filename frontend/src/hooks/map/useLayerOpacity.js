import { useSyncExternalStore } from 'react';
import { createFileBackedStore } from '../../services/map/createFileBackedStore';
import { useSessionService } from '../useSession';

const DEFAULT_OPACITY = 0.7;

const createOpacityStore = (session) =>
  createFileBackedStore(session, 'settings/layer-opacity.json', DEFAULT_OPACITY);

/** `[opacity, setOpacity]` of layers over an orthophoto, from 0 to 1, which the device remembers. */
export function useLayerOpacity() {
  const store = useSessionService(createOpacityStore);
  const { value } = useSyncExternalStore(store.subscribe, store.getState);
  // With full storage the value still holds for the session.
  return [value, (opacity) => store.setValue(opacity).catch(() => {})];
}
