export * from './roles.js';
export * from './accessSchema.js';
