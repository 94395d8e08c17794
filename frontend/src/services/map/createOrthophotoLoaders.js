import { getParentTile, getTileKey, isTileInRuns } from '@barazda/core';
import { max, min } from 'd3-array';
import { createCache } from '../cache/createCache';
import { createChunkStore } from '../readings/createChunkStore';
import { createTileLoader } from './createTileLoader';

/** The tiles that `loader` has for `tiles`. Beyond its finest level, that level is magnified. */
function listStoredTiles({ maxZoom, tileRuns }, tiles) {
  const limitZoom = (tile) => (tile.z > maxZoom ? limitZoom(getParentTile(tile)) : tile);
  return tiles.map(limitZoom).filter((tile) => isTileInRuns(tile, tileRuns));
}

/** One tile loader that draws `loaders` over each other. */
function stackLoaders(loaders) {
  const callLoaders = (methodName) => (tiles) =>
    loaders.flatMap((loader) => loader[methodName](listStoredTiles(loader, tiles)));
  return {
    minZoom: min(loaders, ({ minZoom }) => minZoom),
    maxZoom: max(loaders, ({ maxZoom }) => maxZoom),
    requestTiles: callLoaders('requestTiles'),
    getImages: (tiles) =>
      callLoaders('getImages')(tiles).map((image) => ({ ...image, key: image.uri })),
    hasFailed: (tile) =>
      loaders.every((loader) => listStoredTiles(loader, [tile]).every(loader.hasFailed)),
    clearFailures: () => loaders.forEach((loader) => loader.clearFailures()),
    getRevision: () => loaders.map((loader) => loader.getRevision()).join(),
    subscribe(listener) {
      const unsubscribes = loaders.map((loader) => loader.subscribe(listener));
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Shares the tile loader of each orthophoto among all of a user's maps. */
export function createOrthophotoLoaders(session) {
  const chunkStore = session.getService(createChunkStore);
  const loadersByKey = new Map();
  // A loader holds the URIs of saved files.
  session.getService(createCache).addRemovalListener(() => loadersByKey.clear());

  function getDatasetLoader(fieldId, { importId, completedAt, tileRuns }) {
    const key = `${importId} ${completedAt}`;
    if (!loadersByKey.has(key)) {
      const loadTile = (tile) =>
        chunkStore.loadImageUri(fieldId, { importId, completedAt, chunkIndex: getTileKey(tile) });
      const [[minZoom], [maxZoom]] = [tileRuns[0], tileRuns.at(-1)];
      loadersByKey.set(key, createTileLoader({ minZoom, maxZoom, tileRuns, loadTile }));
    }
    return loadersByKey.get(key);
  }

  return {
    /** The last of `datasets` is drawn on top. */
    getLoader: (fieldId, datasets) =>
      stackLoaders(datasets.map((dataset) => getDatasetLoader(fieldId, dataset))),
  };
}
