export { CROPS, findEppoCode } from '../seasons/crops.js';
