import { findTileZoom, listTiles } from '@barazda/core';
import { useMemo } from 'react';
import { useServices } from '../useServices';
import { useTileImages } from './useTileImages';
import { useTileLoader } from './useTileLoader';

const MAX_TILE_COUNT = 16;

/** The loaded `{ key, uri, bounds }` of `loader` that cover `bounds`, coarsest first. */
export function useBoundsImages(loader, [west, south, east, north]) {
  const tiles = useMemo(() => {
    if (!loader) return [];
    const bounds = [west, south, east, north];
    const z = findTileZoom(bounds, { maxZoom: loader.maxZoom, maxTileCount: MAX_TILE_COUNT });
    return z < loader.minZoom ? [] : listTiles(bounds, z);
  }, [loader, west, south, east, north]);
  return useTileImages(loader, tiles).images;
}

/** The map's imagery within `bounds`, for views that draw it themselves. */
export function useMapTiles(bounds) {
  const loader = useTileLoader(useServices().MapView.defaultTileSource);
  const tiles = useBoundsImages(loader, bounds);
  return { tiles, attribution: tiles.length > 0 ? loader.attribution : null };
}
