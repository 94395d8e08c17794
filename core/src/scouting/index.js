export * from './roundSchema.js';
