export * from './distance.js';
export * from './interiorPoint.js';
export * from './localFrame.js';
export * from './polygon.js';
