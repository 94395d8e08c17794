import { useSyncExternalStore } from 'react';
import { createOfflineTiles } from '../../services/map/createOfflineTiles';
import { createTileLoaders } from '../../services/map/createTileLoaders';
import { useSessionService } from '../useSession';
import { useImagerySettings } from './useImagerySettings';

/**
 * Returns the loader of the configured imagery, else of `defaultTileSource`, else null. It is
 * undefined while the settings are being read.
 */
export function useTileLoader(defaultTileSource) {
  const { imagery, isLoaded } = useImagerySettings();
  const loaders = useSessionService(createTileLoaders);
  const offlineTiles = useSessionService(createOfflineTiles);
  const savedAreas = useSyncExternalStore(offlineTiles.subscribe, offlineTiles.getAreas);
  if (!isLoaded || !savedAreas) return undefined;
  const source = imagery ?? defaultTileSource;
  return source ? loaders.getLoader(source) : null;
}
