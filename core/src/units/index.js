export { createUnitConverter, getDisplayConversion } from './convertUnit.js';
export { isKnownUnit, normalizeUnit } from './normalizeUnit.js';
export * from './numberInput.js';
