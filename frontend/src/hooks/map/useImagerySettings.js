import { useSyncExternalStore } from 'react';
import { createFileBackedStore } from '../../services/map/createFileBackedStore';
import { useServices } from '../useServices';
import { useSessionService } from '../useSession';

const createImagerySettingsStore = (session) =>
  createFileBackedStore(session, 'imagery.json', null);

/** `imagery` is the `{ urlTemplate, attribution }` in force: the user's, the deployment's or null. */
export function useImagerySettings() {
  const { tileUrlTemplate, tileAttribution } = useServices().settings;
  const store = useSessionService(createImagerySettingsStore);
  const { value: userImagery, isLoaded } = useSyncExternalStore(store.subscribe, store.getState);
  const deploymentImagery = tileUrlTemplate
    ? { urlTemplate: tileUrlTemplate, attribution: tileAttribution }
    : null;
  return {
    imagery: userImagery ?? deploymentImagery,
    userImagery,
    isLoaded,
    setUserImagery: store.setValue,
  };
}
