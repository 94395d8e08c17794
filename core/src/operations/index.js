export { CLEANING_RULES } from './cleaning/reasons.js';
export { listCleaningSettings, parseDisabledRules } from './cleaning/settings.js';
export { describeOperation } from './describeOperation.js';
export { computeDatasetTotals } from './fieldTotals.js';
export { computeFigures } from './figures.js';
export { addDerivedYield } from './measureRows.js';
export * from './seasonBushels.js';
export { listRemovedPositions, summarizeOperation } from './summarizeOperation.js';
