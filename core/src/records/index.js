export * from './recordLimits.js';
