export { getEstimateKey } from './estimateProvider.js';
export { matchSamples } from './matchSamples.js';
export * from './samplingPlans.js';
