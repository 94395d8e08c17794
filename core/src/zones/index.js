export * from './zoneCells.js';
export * from './zoneMapSchema.js';
export * from './zoneMaps.js';
