export * from './colorScale.js';
export * from './createLayer.js';
export * from './gridPaths.js';
