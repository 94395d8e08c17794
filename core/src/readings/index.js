export { createReadingsTemplate } from './createReadingsTemplate.js';
export * from '../datasets/index.js';
export * from '../quantities/index.js';
