import { formatTileUrl } from '@barazda/core';
import { Image } from 'react-native';
import { createOfflineTiles } from './createOfflineTiles';
import { createTileLoader } from './createTileLoader';

const MAX_XYZ_ZOOM = 19;

/** Loads a tile into the platform's image cache, which needs no CORS, and resolves to its URL. */
async function prefetchTile(urlTemplate, tile) {
  const url = formatTileUrl(urlTemplate, tile);
  await Image.prefetch(url);
  return url;
}

/** Shares one tile loader, and so one cache, among all of a user's maps. */
export function createTileLoaders(session) {
  const { network } = session.services;
  const offlineTiles = session.getService(createOfflineTiles);
  let current = null;

  function createXyzSource({ urlTemplate, attribution }) {
    async function loadTile(tile) {
      const savedUri = await offlineTiles.findTileUri(urlTemplate, tile);
      if (savedUri) return savedUri;
      if (!network.isOnline()) throw new Error('The tile is not saved and the device is offline');
      return prefetchTile(urlTemplate, tile);
    }
    return { attribution, minZoom: 0, maxZoom: MAX_XYZ_ZOOM, loadTile };
  }

  return {
    /** `source` is a tile source or `{ urlTemplate, attribution }`. */
    getLoader(source) {
      // Cached URIs can name saved files, so a change of the saved areas needs a new loader.
      const inputs = [source.urlTemplate ?? source, source.attribution, offlineTiles.getAreas()];
      if (!current?.inputs.every((input, index) => input === inputs[index])) {
        const loader = createTileLoader(source.urlTemplate ? createXyzSource(source) : source);
        current = { inputs, loader };
      }
      return current.loader;
    },
  };
}
