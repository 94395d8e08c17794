import { getTileKey, listDatasets, selectLatestOrthophotos } from '@barazda/core';
import { range } from 'd3-array';
import pMap from 'p-map';
import { createChunkStore } from '../readings/createChunkStore';

/** About 5 MB. Finer levels are saved when they are seen. */
const MAX_TILE_COUNT = 100;
const CONCURRENT_READ_COUNT = 6;

/** Stores the coarser levels of a field's latest orthophoto on the device. */
export async function saveOrthophoto(session, fieldId, imports) {
  const { loadImageUri } = session.getService(createChunkStore);
  for (const { importId, completedAt, tileRuns } of selectLatestOrthophotos(
    listDatasets(imports),
  )) {
    const tiles = tileRuns.flatMap(([z, y, firstX, count]) =>
      range(firstX, firstX + count).map((x) => ({ z, x, y })),
    );
    const firstUnsavedZoom = tiles[MAX_TILE_COUNT]?.z ?? Infinity;
    await pMap(
      tiles.filter(({ z }) => z < firstUnsavedZoom),
      (tile) => loadImageUri(fieldId, { importId, completedAt, chunkIndex: getTileKey(tile) }),
      { concurrency: CONCURRENT_READ_COUNT },
    );
  }
}
