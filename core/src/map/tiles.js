import { projectToWorld, unprojectFromWorld } from './mercator.js';

// A tile is `{ z, x, y }` in the XYZ scheme, where row 0 is the northernmost.

export function getTileRange([west, south, east, north], z) {
  const tileCount = 2 ** z;
  const getIndex = (value) => Math.max(0, Math.min(tileCount - 1, Math.floor(value * tileCount)));
  const [minX, minY] = projectToWorld([west, north]).map(getIndex);
  const [maxX, maxY] = projectToWorld([east, south]).map(getIndex);
  return { minX, minY, maxX, maxY };
}

export function countTiles(bounds, z) {
  const { minX, minY, maxX, maxY } = getTileRange(bounds, z);
  return (maxX - minX + 1) * (maxY - minY + 1);
}

/** Lists the tiles of level `z` that intersect `bounds`, in row order. */
export function listTiles(bounds, z) {
  const { minX, minY, maxX, maxY } = getTileRange(bounds, z);
  const tiles = [];
  for (let y = minY; y <= maxY; y += 1) {
    for (let x = minX; x <= maxX; x += 1) tiles.push({ z, x, y });
  }
  return tiles;
}

export function isTileInBounds({ z, x, y }, bounds) {
  const { minX, minY, maxX, maxY } = getTileRange(bounds, z);
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

/** Returns the highest level up to `maxZoom` that covers `bounds` with `maxTileCount` tiles. */
export function findTileZoom(bounds, { maxZoom, maxTileCount }) {
  let z = maxZoom;
  while (z > 0 && countTiles(bounds, z) > maxTileCount) z -= 1;
  return z;
}

export function getTileBounds({ z, x, y }) {
  const tileCount = 2 ** z;
  return [
    ...unprojectFromWorld([x / tileCount, (y + 1) / tileCount]),
    ...unprojectFromWorld([(x + 1) / tileCount, y / tileCount]),
  ];
}

export function getTileKey({ z, x, y }) {
  return `${z}-${x}-${y}`;
}

export function getParentTile({ z, x, y }) {
  return { z: z - 1, x: x >> 1, y: y >> 1 };
}

/** Fills an XYZ URL template. `{-y}` is the TMS row, counted from the south. */
export function formatTileUrl(urlTemplate, { z, x, y }) {
  const values = { z, x, y, '-y': 2 ** z - 1 - y, s: 'abc'[(x + y) % 3], r: '' };
  return urlTemplate.replace(/\{(z|x|-?y|s|r)\}/gi, (_, name) => values[name.toLowerCase()]);
}

const CREDENTIAL_PARAMETER_PATTERN =
  /^([^=]*(key|token|signature|secret|session|auth)[^=]*|api|sig|tk|app_?(id|code))=/i;

function removeCredentials(urlTemplate) {
  const [path, ...parameters] = urlTemplate.split(/[?&]/);
  return [
    path,
    ...parameters.filter((text) => !CREDENTIAL_PARAMETER_PATTERN.test(text)).sort(),
  ].join('&');
}

/** Whether two URL templates differ at most in the query parameters that hold a credential. */
export function isSameTileSource(firstTemplate, secondTemplate) {
  return removeCredentials(firstTemplate) === removeCredentials(secondTemplate);
}
