import { createUnitConverter } from '../units/convertUnit.js';
import { getUnitDimension, isKnownUnit, normalizeUnit } from '../units/normalizeUnit.js';

export const BUSHEL_UNIT = 'bu/ac';

const NO_UNIT_PATTERN = /^(-|1|ph|index)?$/i;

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
