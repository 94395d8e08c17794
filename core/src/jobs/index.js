export * from './diaryRows.js';
export * from './findSownSeason.js';
export * from './jobRecords.js';
export * from './jobTypes.js';
export * from './plans.js';
export * from './products.js';
