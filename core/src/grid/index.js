export * from './buildGrid.js';
export * from './cells.js';
