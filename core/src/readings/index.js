export { createReadingsTemplate } from './createReadingsTemplate.js';
