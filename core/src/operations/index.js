export { CLEANING_RULES, REMOVAL_REASONS } from './cleaning/reasons.js';
export { computeFigures } from './figures.js';
export { addDerivedYield } from './measureRows.js';
export { listRateColumns } from './operationColumns.js';
export { listRemovedPositions, summarizeOperation } from './summarizeOperation.js';
