export {
  BUSHEL_UNIT,
  createColumnConverter,
  findQuantityUnit,
  fitsQuantityUnit,
} from './columnUnits.js';
export { MOISTURE_BASES, markPrimaryColumns, matchQuantities } from './matchQuantities.js';
export { QUANTITIES, getQuantity } from './quantities.js';
