export { createRasterDataset } from './createRasterDataset.js';
export { createPixelFrame } from './pixels.js';
