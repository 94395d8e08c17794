import { removeAccents } from '../removeAccents.js';
import { createUnitConverter } from '../units/convertUnit.js';
import { getUnitDimension, isKnownUnit, normalizeUnit } from '../units/normalizeUnit.js';

export const BUSHEL_UNIT = 'bu/ac';

/** US trade weights in pounds per bushel. Sources differ on oats, rape and sunflower. */
const BUSHEL_WEIGHTS = [
  [/\bsoy|szoja|soja|\bwheat|buza|weizen/, 60],
  [/\bcorn|maize|kukorica|\bmais|\brye\b|rozs|roggen|sorghum|cirok/, 56],
  [/barley|arpa|gerste/, 48],
];
const NO_UNIT_PATTERN = /^(-|1|ph|index)?$/i;

export function findBushelWeightLb(cropName) {
  const words = removeAccents(cropName).toLowerCase().replace(/_/g, ' ');
  return BUSHEL_WEIGHTS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

const hasBushelWeight = (column) => column.unit === BUSHEL_UNIT && column.bushelWeightLb > 0;

/** The display unit of `quantity` to which the column's values convert, or null. */
export function findQuantityUnit(quantity, column) {
  const unit = hasBushelWeight(column) ? 'lb/ac' : normalizeUnit(column.unit);
  if (NO_UNIT_PATTERN.test(unit)) return quantity.impliedUnit ?? (quantity.unit ? null : '');
  const dimension = getUnitDimension(unit);
  const isConvertible = (other) =>
    dimension ? getUnitDimension(other) === dimension : other === unit;
  return quantity.units.find(isConvertible) ?? null;
}

/** False if `unit` is known to have a dimension that `quantity` cannot have. */
export function fitsQuantityUnit(quantity, unit) {
  const isBushelYield = quantity.id === 'yield' && normalizeUnit(unit) === BUSHEL_UNIT;
  return isBushelYield || !isKnownUnit(unit) || findQuantityUnit(quantity, { unit }) !== null;
}

/** Returns a function that converts the column's values to `unit`, or null if they need none. */
export function createColumnConverter(column, unit) {
  if (column.unit === unit || NO_UNIT_PATTERN.test(column.unit)) return null;
  const isBushels = hasBushelWeight(column);
  const convertValue = createUnitConverter(isBushels ? 'lb/ac' : column.unit, unit);
  return isBushels ? (value) => convertValue(value * column.bushelWeightLb) : convertValue;
}
