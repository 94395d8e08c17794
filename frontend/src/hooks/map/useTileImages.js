import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useIsOnline } from '../useIsOnline';

const EMPTY_LOADER = { subscribe: () => () => {}, getRevision: () => 0 };

/** Loads `tiles`, a memoised list. `hasFailed` means that none of them can be shown. */
export function useTileImages(loader, tiles) {
  const isOnline = useIsOnline();
  const { subscribe, getRevision } = loader ?? EMPTY_LOADER;
  const revision = useSyncExternalStore(subscribe, getRevision);

  useEffect(() => {
    if (isOnline) loader?.clearFailures();
  }, [loader, isOnline]);

  useEffect(() => {
    loader?.requestTiles(tiles);
  }, [loader, tiles, isOnline]);

  return useMemo(() => {
    const images = loader?.getImages(tiles) ?? [];
    const hasFailed = images.length === 0 && tiles.length > 0 && tiles.every(loader.hasFailed);
    return { images, hasFailed, revision };
  }, [loader, tiles, revision]);
}
