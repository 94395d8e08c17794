import { describeColumns } from '@barazda/core';
import { openRaster } from './openRaster.js';
import { MARGIN_M } from './readGroupMeans.js';
import { readRasterDatasets } from './readRasterDatasets.js';

/** Enough to route, outline and recognise a picture, and few enough for one chunk. */
const MAX_PIXEL_COUNT = 10_000;

/** Opens the file anew, so that a dataset keeps no decoded pixels in memory. */
const createTileRenderer = (unit, georeference) => async (boundary) => {
  // Imported on demand, because it loads a native image library.
  const { renderTiles } = await import('../../../rasters/renderTiles.js');
  return renderTiles({ tiff: await openRaster(unit), georeference, boundary, marginM: MARGIN_M });
};

/**
 * `readRasterDatasets` for a colour picture. A dataset's rows are a coarse copy of one band, and its
 * `renderTiles(boundary)` is called only if it is stored.
 */
export function readOrthophotoDatasets({ unit, raster, ...properties }) {
  const { readValues } = raster.bands[1];
  return readRasterDatasets({
    ...properties,
    raster,
    columns: describeColumns([{ name: 'Green', unit: '', quantityId: null, readValues }]),
    maxPixelCount: MAX_PIXEL_COUNT,
    operationType: 'orthophoto',
    renderTiles: createTileRenderer(unit, raster.georeference),
  });
}
