export { expect } from '@playwright/test';
export * from './actions.js';
export * from './fixtures.js';
