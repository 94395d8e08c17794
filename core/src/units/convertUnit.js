import { findUnitDefinition, normalizeUnit } from './normalizeUnit.js';

const keepValue = (value) => value;

/** By a harvest's unit: the same in bushels, and in pounds. */
const BUSHEL_UNITS = { t: ['bu', 'lb'], 't/ha': ['bu/ac', 'lb/ac'] };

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
 * @param {number} [bushelWeightLb] Makes the imperial unit of a harvest's mass or yield the bushel.
 */
export function getDisplayConversion(unit, unitSystem, bushelWeightLb) {
  if (unitSystem === 'imperial' && bushelWeightLb > 0 && BUSHEL_UNITS[unit]) {
    const [bushelUnit, poundUnit] = BUSHEL_UNITS[unit];
    const factor = createUnitConverter(unit, poundUnit)(1) / bushelWeightLb;
    return {
      unit: bushelUnit,
      convert: (value) => value * factor,
      invert: (value) => value / factor,
    };
  }
  const displayUnit = findUnitDefinition(unit)?.[unitSystem] ?? normalizeUnit(unit);
  return {
    unit: displayUnit,
    convert: createUnitConverter(unit, displayUnit),
    invert: createUnitConverter(displayUnit, unit),
  };
}
