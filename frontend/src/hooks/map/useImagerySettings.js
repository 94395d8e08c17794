import { useSyncExternalStore } from 'react';
import { createImagerySettingsStore } from '../../services/map/userStores';
import { useServices } from '../useServices';
import { useSessionService } from '../useSession';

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
