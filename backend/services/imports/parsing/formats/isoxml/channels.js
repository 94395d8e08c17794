import { QUANTITIES, createUnitConverter } from '@barazda/core';
import dataDictionary from './dataDictionary.json' with { type: 'json' };
import { findObject, getNode } from './deviceTree.js';

/** The data dictionary's units, as `[unit that a farmer reads, factor, offset]`. */
const READABLE_UNITS = {
  'mg/m²': ['kg/ha', 0.01],
  'mm³/m²': ['l/ha', 0.01],
  'ml/m²': ['l/ha', 10],
  '/m²': ['seeds/ha', 1e4],
  'mg/s': ['kg/s', 1e-6],
  'mm³/s': ['l/h', 0.0036],
  'ml/s': ['l/h', 3.6],
  'mm/s': ['km/h', 0.0036],
  'mm²/s': ['ha/h', 3.6e-7],
  'mg/l': ['g/l', 0.001],
  'm²': ['ha', 1e-4],
  mm: ['m', 0.001],
  ml: ['l', 0.001],
  g: ['kg', 0.001],
  ppm: ['%', 1e-4],
  mK: ['°C', 0.001, -273150],
  Pa: ['kPa', 0.001],
  'r/min': ['rpm', 1],
};
/** Trigger methods "threshold limits" and "on change". */
const ON_CHANGE_TRIGGER_MASK = 0b1100;
const TOTAL_TRIGGER_MASK = 0b10000;
const HELD_NAME_PATTERN = /setpoint|width|state/i;

/** Decimal scales as a fraction of integers, so that 812,000 × 0.00001 gives exactly 8.12. */
function splitScale(scale) {
  const [mantissa, exponent] = Number(scale.toPrecision(12)).toExponential().split('e');
  const decimalCount = (mantissa.split('.')[1]?.length ?? 0) - Number(exponent);
  const divisor = Number(`1e${Math.max(0, decimalCount)}`);
  return { multiplier: Math.round(scale * divisor), divisor };
}

/** A display scale (DVP) can be wrong, so it is used only where the standard defines no unit. */
function findScale(ddi, presentation) {
  if (!dataDictionary[ddi]) {
    const { B: offset, C: scale, E: unit = '' } = presentation ?? {};
    return { unit, offset: Number(offset) || 0, ...splitScale(Number(scale) || 1) };
  }
  const [name, standardUnit, resolution] = dataDictionary[ddi];
  const isReadable = standardUnit === 'mm' && !/width|distance|offset/i.test(name);
  const [unit, factor, offset = 0] = (!isReadable && READABLE_UNITS[standardUnit]) || [
    standardUnit,
    1,
  ];
  const quantity = QUANTITIES.find(
    ({ ddis, totalDdis }) => ddis?.includes(ddi) || totalDdis?.includes(ddi),
  );
  const targetUnit = quantity?.units.length === 1 ? quantity.unit : unit;
  const scale = createUnitConverter(unit, targetUnit)(resolution * factor);
  return { unit: targetUnit, offset, ...splitScale(scale) };
}

/** What a DDI means, by the standard and by the device's own DPD and DVP elements. */
export function describeDdi(ddi, processData, presentation) {
  const standardName = dataDictionary[ddi]?.[0];
  return {
    ddi,
    standardName,
    name: processData?.E || standardName || `DDI ${ddi}`,
    isCounter: Boolean(processData?.D & TOTAL_TRIGGER_MASK),
    isHeld:
      Boolean(processData?.D & ON_CHANGE_TRIGGER_MASK) ||
      HELD_NAME_PATTERN.test(standardName ?? ''),
    ...findScale(ddi, presentation),
  };
}

const channelCaches = new WeakMap();

/**
 * What a DLV element logs: one DDI of one `node` of a device's tree.
 * The same DDI and element always give the same object.
 */
export function getChannel({ A: hexDdi, C: elementId }, elementsById) {
  if (!channelCaches.has(elementsById)) channelCaches.set(elementsById, new Map());
  const channels = channelCaches.get(elementsById);
  const key = `${hexDdi} ${elementId}`;
  if (!channels.has(key)) {
    const ddi = parseInt(hexDdi, 16);
    const node = getNode(elementId, elementsById);
    const processData = findObject(node, 'DPD', ddi);
    channels.set(key, {
      node,
      ...describeDdi(ddi, processData, node.objectsById.get(processData?.F)),
    });
  }
  return channels.get(key);
}

// ISO 11783 marks a signed 32-bit value as unavailable with one of its extremes.
const UNAVAILABLE_MAGNITUDE = 2 ** 31 - 1;

export const isAvailable = (rawValue) => Math.abs(rawValue) < UNAVAILABLE_MAGNITUDE;

export function scaleValue(rawValue, { offset, multiplier, divisor }) {
  return isAvailable(rawValue) ? ((rawValue + offset) * multiplier) / divisor : NaN;
}
