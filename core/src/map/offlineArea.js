import { range, sum } from 'd3-array';
import { padBounds } from './mapViewport.js';
import { countTiles, isTileInBounds, listTiles } from './tiles.js';

export const MAX_OFFLINE_AREA_BYTES = 50 * 1000 * 1000;
const MAX_OFFLINE_TILE_COUNT = 1000;
/** Bounds the requests to a provider, and the files that a browser must list. */
const MAX_FARM_TILE_COUNT = 20_000;
const OFFLINE_AREA_MARGIN_M = 250;

const MIN_OFFLINE_ZOOM = 11;
const MAX_OFFLINE_ZOOM = 18;

const listZoomLevels = ({ minZoom, maxZoom }) => range(minZoom, maxZoom + 1);

export function countAreaTiles(area) {
  return sum(listZoomLevels(area), (z) => countTiles(area.bounds, z));
}

/** Returns `{ bounds, minZoom, maxZoom }` around a field, as sharp as the tile limits allow. */
export function planOfflineArea(fieldBounds, farmFieldCount = 1) {
  const maxTileCount = Math.min(MAX_OFFLINE_TILE_COUNT, MAX_FARM_TILE_COUNT / farmFieldCount);
  const area = {
    bounds: padBounds(fieldBounds, OFFLINE_AREA_MARGIN_M),
    minZoom: MIN_OFFLINE_ZOOM,
    maxZoom: MAX_OFFLINE_ZOOM,
  };
  while (countAreaTiles(area) > maxTileCount) area.maxZoom -= 1;
  return area;
}

/** Lists the area's tiles, coarsest level first. */
export function listAreaTiles(area) {
  return listZoomLevels(area).flatMap((z) => listTiles(area.bounds, z));
}

export function isTileInArea(tile, { bounds, minZoom, maxZoom }) {
  return tile.z >= minZoom && tile.z <= maxZoom && isTileInBounds(tile, bounds);
}
