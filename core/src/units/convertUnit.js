import { findUnitDefinition, normalizeUnit } from './normalizeUnit.js';

const keepValue = (value) => value;

/** Returns a function that converts a value in `sourceUnit` to `targetUnit`. */
export function createUnitConverter(sourceUnit, targetUnit) {
  if (normalizeUnit(sourceUnit) === normalizeUnit(targetUnit)) return keepValue;
  const source = findUnitDefinition(sourceUnit);
  const target = findUnitDefinition(targetUnit);
  if (!source || source.dimension !== target?.dimension) {
    throw new RangeError(`Cannot convert sourceUnit "${sourceUnit}" to targetUnit "${targetUnit}"`);
  }
  const ratio = source.factor / target.factor;
  return (value) => (value + source.offset) * ratio - target.offset;
}

/**
 * Returns the unit in which `unit` is displayed, with the conversion to it and back.
 * An unknown unit is displayed unchanged.
 *
 * @param {'metric' | 'imperial'} unitSystem
 */
export function getDisplayConversion(unit, unitSystem) {
  const displayUnit = findUnitDefinition(unit)?.[unitSystem] ?? normalizeUnit(unit);
  return {
    unit: displayUnit,
    convert: createUnitConverter(unit, displayUnit),
    invert: createUnitConverter(displayUnit, unit),
  };
}
