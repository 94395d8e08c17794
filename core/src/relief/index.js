export { findElevation } from './findElevation.js';
export { getLayerHeights } from './reliefProvider.js';
