import { max, sort } from 'd3-array';

// An orthophoto is a coarse raster dataset, by which it is routed, and a pyramid of map tiles.

export const isOrthophoto = ({ operationType }) => operationType === 'orthophoto';

/** Of stored `datasets`, the orthophotos of the latest day. A large flight comes in several files. */
export function selectLatestOrthophotos(datasets) {
  const orthophotos = datasets.filter(isOrthophoto);
  const latestMs = max(orthophotos, ({ firstMs }) => firstMs);
  return orthophotos.filter(({ firstMs }) => firstMs === latestMs);
}

/** Lists tiles as `[z, y, firstX, count]`, which keeps a manifest small. */
export function listTileRuns(tiles) {
  const runs = [];
  for (const { z, x, y } of sort(tiles, (a, b) => a.z - b.z || a.y - b.y || a.x - b.x)) {
    if (isTileInRuns({ z, x: x - 1, y }, runs.slice(-1))) runs.at(-1)[3]++;
    else runs.push([z, y, x, 1]);
  }
  return runs;
}

export function isTileInRuns(tile, runs) {
  return runs.some(
    ([z, y, firstX, count]) =>
      z === tile.z && y === tile.y && tile.x >= firstX && tile.x < firstX + count,
  );
}
