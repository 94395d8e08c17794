export { outlineDatasets } from './outlineDatasets.js';
export { routeDatasets } from './routeDatasets.js';
