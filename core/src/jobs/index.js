export * from './jobTypes.js';
export * from './plans.js';
export * from './products.js';
