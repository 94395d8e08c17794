export { createUnitConverter, getDisplayConversion } from './convertUnit.js';
export { isKnownUnit, normalizeUnit } from './normalizeUnit.js';
export { parseDecimalInput } from './parseDecimalInput.js';
