export { createRasterDataset } from './createRasterDataset.js';
export { isOrthophoto, isTileInRuns, selectLatestOrthophotos } from './orthophotos.js';
export { createPixelFrame, isCoarsePixel } from './pixels.js';
