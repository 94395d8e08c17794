export * from './crops.js';
export * from './farmCrops.js';
export * from './findSeason.js';
export { getHarvestYear } from './getHarvestYear.js';
export * from './seasonRecords.js';
export * from './seasonSchema.js';
