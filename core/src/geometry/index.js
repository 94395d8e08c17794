export * from './distance.js';
export * from './localFrame.js';
export * from './polygon.js';
