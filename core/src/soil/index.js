export { createLabTable } from './createLabTable.js';
export { getEstimateKey } from './getEstimateKey.js';
export { MIN_PATTERN_POINT_COUNT } from './interpolateSamples.js';
export { matchSamples } from './matchSamples.js';
export * from './placeSamplePoints.js';
export * from './samplingPlans.js';
