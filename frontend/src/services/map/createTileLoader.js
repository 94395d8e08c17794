import { getParentTile, getTileBounds, getTileKey } from '@barazda/core';
import { createStore } from '../../utils/createStore';

const MAX_CACHED_TILE_COUNT = 300;
// An ancestor further up would be magnified over 8 times, which is a blur.
const MAX_FALLBACK_LEVELS = 3;
const SLOW_TILE_DELAY_MS = 1500;
const RETRY_DELAY_MS = 20_000;
// Tiles that arrive within this time cause one redraw.
const NOTIFICATION_DELAY_MS = 30;

/**
 * Loads and caches the images of one tile source: `{ attribution, minZoom, maxZoom, loadTile }`,
 * where `loadTile(tile)` resolves to an image URI or rejects. A tile that is slow or missing is
 * replaced by its nearest loaded ancestor.
 */
export function createTileLoader({ loadTile, ...source }) {
  const entries = new Map();
  const revision = createStore(0);
  let isNotificationScheduled = false;

  function getLineage(tile) {
    const lineage = [tile];
    while (lineage.length <= MAX_FALLBACK_LEVELS && lineage.at(-1).z > source.minZoom) {
      lineage.push(getParentTile(lineage.at(-1)));
    }
    return lineage;
  }

  const getEntry = (tile) => entries.get(getTileKey(tile));

  function scheduleNotification() {
    if (isNotificationScheduled) return;
    isNotificationScheduled = true;
    setTimeout(() => {
      isNotificationScheduled = false;
      revision.setState(revision.getState() + 1);
    }, NOTIFICATION_DELAY_MS);
  }

  function createEntry(tile) {
    const entry = { image: null, failedAtMs: null };
    entry.settled = loadTile(tile)
      .then(
        (uri) => {
          entry.image = { key: getTileKey(tile), z: tile.z, bounds: getTileBounds(tile), uri };
        },
        () => {
          entry.failedAtMs = Date.now();
        },
      )
      .then(scheduleNotification);
    return entry;
  }

  async function requestLineage([tile, ...ancestors]) {
    if (!tile) return;
    const key = getTileKey(tile);
    let entry = entries.get(key);
    if (!entry || (entry.failedAtMs !== null && Date.now() - entry.failedAtMs > RETRY_DELAY_MS)) {
      entry = createEntry(tile);
    }
    // Reinsertion keeps the map in least-recently-used order.
    entries.delete(key);
    entries.set(key, entry);
    if (entries.size > MAX_CACHED_TILE_COUNT) entries.delete(entries.keys().next().value);
    if (entry.image) return;

    const timeout = setTimeout(() => requestLineage(ancestors), SLOW_TILE_DELAY_MS);
    await entry.settled;
    clearTimeout(timeout);
    if (!entry.image) await requestLineage(ancestors);
  }

  function findImages(tile) {
    const image = getLineage(tile)
      .map(getEntry)
      .find((entry) => entry?.image)?.image;
    if (image) return [image];
    // After zooming out, the previous level fills in until this one loads.
    return [0, 1, 2, 3]
      .map((index) => ({
        z: tile.z + 1,
        x: 2 * tile.x + (index % 2),
        y: 2 * tile.y + (index >> 1),
      }))
      .flatMap((child) => getEntry(child)?.image ?? []);
  }

  return {
    ...source,

    requestTiles: (tiles) => Promise.all(tiles.map(getLineage).map(requestLineage)),

    /** Returns the loaded images that cover `tiles`, coarsest first. */
    getImages: (tiles) => [...new Set(tiles.flatMap(findImages))].sort((a, b) => a.z - b.z),

    hasFailed: (tile) => getLineage(tile).every((ancestor) => getEntry(ancestor)?.failedAtMs),

    clearFailures() {
      entries.forEach((entry, key) => entry.failedAtMs !== null && entries.delete(key));
    },

    getRevision: revision.getState,
    subscribe: revision.subscribe,
  };
}
