export * from './boundaryTest.js';
export * from './buildGrid.js';
export * from './cellGround.js';
export * from './cellOutlines.js';
export { findCellRegions } from './cellRegions.js';
export * from './cells.js';
export { getMarginTest } from './marginTest.js';
