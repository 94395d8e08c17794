/** About 110 m, which is more than the widest gap that an outline closes. */
const TILES_PER_DEGREE = 1000;
const TILE_ROW_STRIDE = 400 * TILES_PER_DEGREE;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * TILE_ROW_STRIDE + column),
);

/** Columns are twice as many degrees wide, so that they stay wide enough up to 65° of latitude. */
const getTileKey = ({ longitudes, latitudes }, row) =>
  Math.floor(latitudes[row] * TILES_PER_DEGREE) * TILE_ROW_STRIDE +
  Math.floor((longitudes[row] * TILES_PER_DEGREE) / 2);

/** Splits `selections` of `{ dataset, rowIndexes }` into lists whose rows lie far from each other's. */
export function clusterRows(selections) {
  const clustersByTile = new Map();
  for (const { dataset, rowIndexes } of selections) {
    for (const row of rowIndexes) clustersByTile.set(getTileKey(dataset, row), null);
  }
  const clusters = [];
  for (const [startKey, assignedCluster] of clustersByTile) {
    if (assignedCluster) continue;
    const cluster = [];
    clusters.push(cluster);
    for (const pendingKeys = [startKey]; pendingKeys.length > 0;) {
      const key = pendingKeys.pop();
      if (clustersByTile.get(key) !== null) continue;
      clustersByTile.set(key, cluster);
      pendingKeys.push(...NEIGHBOR_OFFSETS.map((offset) => key + offset));
    }
  }
  for (const { dataset, rowIndexes } of selections) {
    for (const row of rowIndexes) {
      const cluster = clustersByTile.get(getTileKey(dataset, row));
      if (cluster.at(-1)?.dataset !== dataset) cluster.push({ dataset, rowIndexes: [] });
      cluster.at(-1).rowIndexes.push(row);
    }
  }
  return clusters;
}
