export { getEstimateKey } from './estimateProvider.js';
