import { findTileZoom, listTiles } from '@barazda/core';
import { useMemo } from 'react';
import { useServices } from '../useServices';
import { useTileImages } from './useTileImages';
import { useTileLoader } from './useTileLoader';

/**
 * Returns the map's imagery for views that draw it themselves: `tiles` lists the loaded
 * `{ key, uri, bounds }` that cover `bounds`, coarsest first.
 */
export function useMapTiles([west, south, east, north], { maxTileCount = 16 } = {}) {
  const loader = useTileLoader(useServices().MapView.defaultTileSource);
  const tiles = useMemo(() => {
    if (!loader) return [];
    const bounds = [west, south, east, north];
    const z = findTileZoom(bounds, { maxZoom: loader.maxZoom, maxTileCount });
    return z < loader.minZoom ? [] : listTiles(bounds, z);
  }, [loader, west, south, east, north, maxTileCount]);
  const { images } = useTileImages(loader, tiles);
  return { tiles: images, attribution: images.length > 0 ? loader.attribution : null };
}
