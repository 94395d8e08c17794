import {
  DomainError,
  findTileZoom,
  getTileKey,
  isSameTileSource,
  isTileInArea,
  listAreaTiles,
  listTiles,
} from '@barazda/core';
import { Image } from 'react-native';
import { createMutex } from '../../utils/createMutex';
import { createStore } from '../../utils/createStore';
import { createCache } from '../cache/createCache';
import { getFieldDirectory } from '../cache/storageKeys';
import {
  createFileBackedStore,
  readVersionedFile,
  writeVersionedFile,
} from './createFileBackedStore';
import { createTileLoader } from './createTileLoader';
import { downloadTiles } from './downloadTiles';

const MAX_CHECKED_TILE_COUNT = 16;

const isDecodableImage = (uri) =>
  new Promise((resolve) =>
    Image.getSize(
      uri,
      () => resolve(true),
      () => resolve(false),
    ),
  );

/**
 * The tiles that a user saved around fields. The state is the list of saved areas, null until it is
 * read. An area's manifest and tiles are in its field's directory and are purged with the field.
 */
export function createOfflineTiles(session) {
  const { fileStore, network } = session.services;
  const cache = session.getService(createCache);
  const fieldIndex = createFileBackedStore(session, 'offline-maps.json', []);
  const store = createStore(null);
  const runExclusive = createMutex();

  const getDirectory = (fieldId) => `${getFieldDirectory(session, fieldId)}/tiles`;
  const getManifestPath = (fieldId) => `${getDirectory(fieldId)}/manifest.json`;
  const getSlotDirectory = ({ fieldId, slot }) => `${getDirectory(fieldId)}/${slot}`;
  const getTilePath = (area, tile) => `${getSlotDirectory(area)}/${getTileKey(tile)}.tile`;
  const getOtherAreas = (fieldId) => store.getState().filter((area) => area.fieldId !== fieldId);

  const loaded = runExclusive(async () => {
    await fieldIndex.loaded;
    const manifests = await Promise.all(
      fieldIndex.getState().value.map((id) => readVersionedFile(fileStore, getManifestPath(id))),
    );
    store.setState(manifests.filter(Boolean));
  });

  async function findSavedUri(area, tile) {
    const uri = isTileInArea(tile, area) && (await fileStore.getUri(getTilePath(area, tile)));
    return uri && (await isDecodableImage(uri)) ? uri : null;
  }

  /** Whether a map of `fieldBounds` gets an image everywhere from the files of `area` alone. */
  async function canShowField(area, fieldBounds) {
    const { minZoom, maxZoom } = area;
    const loader = createTileLoader({
      minZoom,
      loadTile: async (tile) =>
        (await findSavedUri(area, tile)) ?? Promise.reject(new Error('The tile is not saved')),
    });
    const z = findTileZoom(fieldBounds, { maxZoom, maxTileCount: MAX_CHECKED_TILE_COUNT });
    const tiles = listTiles(fieldBounds, z);
    await loader.requestTiles(tiles);
    return !tiles.some(loader.hasFailed);
  }

  // Two slots alternate, so the previous download stays usable until the new one is complete.
  async function saveArea({ fieldId, fieldBounds, plan, urlTemplate, signal }) {
    const previousArea = store.getState().find((area) => area.fieldId === fieldId);
    const area = { ...plan, fieldId, urlTemplate, slot: previousArea?.slot === 0 ? 1 : 0 };
    const getAreas = () => [...getOtherAreas(fieldId), area];
    async function writeTile(tile, bytes) {
      if (await cache.writeFile(getTilePath(area, tile), bytes)) return;
      throw new Error(`tile ${getTileKey(tile)} was not stored`);
    }
    try {
      await fileStore.removeDirectory(getSlotDirectory(area));
      const tiles = listAreaTiles(plan);
      const result = await downloadTiles({ tiles, urlTemplate, writeTile, signal });
      if (!(await canShowField(area, fieldBounds))) {
        throw new DomainError(
          'tilesMissing',
          `${result.tileCount} tiles give no image of the field`,
        );
      }
      Object.assign(area, result, { savedAtMs: Date.now() });
      await fieldIndex.setValue(getAreas().map((savedArea) => savedArea.fieldId));
      await writeVersionedFile(fileStore, getManifestPath(fieldId), area);
    } catch (error) {
      await fileStore.removeDirectory(getSlotDirectory(area));
      if (error.reason === 'tileServerFailed' && !network.isOnline()) {
        throw new DomainError('offline', 'Saving tiles needs a connection');
      }
      if (error instanceof DomainError) throw error;
      throw new DomainError('deviceFull', `Writing tiles failed: ${error.message}`);
    }
    store.setState(getAreas());
    if (previousArea) await fileStore.removeDirectory(getSlotDirectory(previousArea));
  }

  function forgetArea(fieldId) {
    const otherAreas = getOtherAreas(fieldId);
    if (otherAreas.length < store.getState().length) store.setState(otherAreas);
  }

  cache.addRemovalListener((fieldId) => {
    // Not awaited: a running `saveArea` waits for the cache.
    runExclusive(() => forgetArea(fieldId));
  });

  return {
    getAreas: store.getState,
    subscribe: store.subscribe,
    saveArea: (request) => runExclusive(() => saveArea(request)),

    /** Resolves to the URI of a saved tile, or null. */
    async findTileUri(urlTemplate, tile) {
      await loaded;
      for (const area of store.getState()) {
        if (!isSameTileSource(area.urlTemplate, urlTemplate)) continue;
        const uri = await findSavedUri(area, tile);
        if (uri) return uri;
      }
      return null;
    },
  };
}
