export { getPositionKey } from './columns.js';
export { createReadingsTemplate } from './createReadingsTemplate.js';
