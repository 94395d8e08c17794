import { QUANTITIES, createUnitConverter } from '@barazda/core';
import { listChildren } from '../../../../files/index.js';
import dataDictionary from './dataDictionary.json' with { type: 'json' };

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
const HELD_NAME_PATTERN = /setpoint|width|state/i;
const MAX_ELEMENT_DEPTH = 10;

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

function countAncestors(element) {
  const findParent = ({ F: parentId }) =>
    listChildren(element.parent, 'DET').find(({ B: id }) => id === parentId);
  let depth = 0;
  for (let item = findParent(element); item && depth < MAX_ELEMENT_DEPTH; item = findParent(item))
    depth++;
  return depth;
}

function createChannel(ddi, element) {
  const device = element?.parent;
  const objectIds = listChildren(element, 'DOR').map(({ A: id }) => id);
  const processData = listChildren(device, 'DPD').find(
    ({ A: id, B: hexDdi }) => parseInt(hexDdi, 16) === ddi && objectIds.includes(id),
  );
  const presentation = listChildren(device, 'DVP').find(({ A: id }) => id === processData?.F);
  const standardName = dataDictionary[ddi]?.[0];
  return {
    ddi,
    isStandard: Boolean(standardName),
    name: processData?.E || standardName || `DDI ${ddi}`,
    device,
    elementName: [device?.B, element?.D].filter(Boolean).join(' - '),
    depth: element ? countAncestors(element) : 0,
    isHeld:
      Boolean(processData?.D & ON_CHANGE_TRIGGER_MASK) ||
      HELD_NAME_PATTERN.test(standardName ?? ''),
    ...findScale(ddi, presentation),
  };
}

const channelCaches = new WeakMap();

/**
 * What a DLV element logs: one DDI of one device element, `depth` levels below the whole machine.
 * The same DDI and element always give the same object.
 */
export function getChannel({ A: hexDdi, C: elementId }, elementsById) {
  if (!channelCaches.has(elementsById)) channelCaches.set(elementsById, new Map());
  const channels = channelCaches.get(elementsById);
  const key = `${hexDdi} ${elementId}`;
  if (!channels.has(key)) {
    channels.set(key, {
      ...createChannel(parseInt(hexDdi, 16), elementsById.get(elementId)),
      elementId,
    });
  }
  return channels.get(key);
}

// ISO 11783 marks a signed 32-bit value as unavailable with one of its extremes.
const UNAVAILABLE_MAGNITUDE = 2 ** 31 - 1;

export function scaleValue(rawValue, { offset, multiplier, divisor }) {
  return Math.abs(rawValue) < UNAVAILABLE_MAGNITUDE
    ? ((rawValue + offset) * multiplier) / divisor
    : NaN;
}
