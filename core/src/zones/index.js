export * from './createZones.js';
export { findSpots } from './findSpots.js';
export { isPerformanceLayer } from './layerMeaning.js';
export { paintZoneCells } from './paintZones.js';
export { STABILITY_SELECTION } from './stabilityProvider.js';
export * from './zoneCells.js';
export * from './zoneMapSchema.js';
export * from './zoneMaps.js';
export { getZoneMapSelection } from './zonesProvider.js';
