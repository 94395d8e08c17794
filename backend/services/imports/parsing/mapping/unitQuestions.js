import {
  BUSHEL_UNIT,
  createColumnConverter,
  getQuantity,
  matchCrop,
  normalizeUnit,
} from '@barazda/core';
import { median, sort } from 'd3-array';
import { findRoleIndex, getSampleNumbers } from './columnValues.js';

/** Wheat and soya; maize, rye and sorghum; rape; barley; oats; sunflower. */
const BUSHEL_WEIGHTS_LB = [60, 56, 50, 48, 32, 28];
/** A unit that brings the values within this factor of the typical one is plausible. */
const PLAUSIBLE_FACTOR = 4;
const SEED_RATE_PATTERN = /seed|sow|plant|popul|saat|vet[eéoő]|mag|t[oő]sz/i;
/** In kilograms per hectare, of potatoes. A higher rate of seed is a count. */
const MAX_SEED_MASS = 5000;

function orderUnits({ unitChoices, unit: targetUnit, typicalValue }, name, value) {
  if (!typicalValue && SEED_RATE_PATTERN.test(name) && value > MAX_SEED_MASS)
    return sort(unitChoices, (unit) => !unit.startsWith('seeds/'));
  const countFactors = (unit) => {
    const convertValue = createColumnConverter(
      { unit, bushelWeightLb: BUSHEL_WEIGHTS_LB[0] },
      targetUnit,
    );
    const ratio = (convertValue?.(value) ?? value) / typicalValue;
    return Math.floor(Math.abs(Math.log(ratio)) / Math.log(PLAUSIBLE_FACTOR));
  };
  return typicalValue ? sort(unitChoices, countFactors) : unitChoices;
}

/** A question for each column whose unit a result depends on, and that the file does not state. */
export function listUnitQuestions(table, columns) {
  const hasQuantity = (...ids) => columns.some(({ quantityId }) => ids.includes(quantityId));
  const isMachineLog =
    findRoleIndex(columns, 'latitude') >= 0 &&
    (hasQuantity('yield', 'appliedRate') || (hasQuantity('massFlow') && hasQuantity('width')));
  return columns.flatMap(({ role, name, unit, quantityId }, columnIndex) => {
    const quantity = getQuantity(quantityId);
    if (role !== 'measurement' || !quantity?.unitChoices || table.columns[columnIndex].unit)
      return [];
    if ((unit && !quantity.unitChoices.includes(unit)) || (quantity.isTelemetry && !isMachineLog))
      return [];
    const value = median(getSampleNumbers(table.columns[columnIndex]).filter((item) => item > 0));
    if (value === undefined) return [];
    return {
      reason: 'unknownUnit',
      key: 'columns',
      columnIndex,
      example: name,
      candidates: orderUnits(quantity, name, value).map((choice) => ({
        value: choice,
        result: value,
      })),
      isAnswered: unit !== '',
    };
  });
}

/** Returns `{ candidates, example }` for the pounds in a bushel, which the file's crop settles. */
export function detectBushelWeight(table, columns) {
  const column = columns.find(
    ({ quantityId, unit }) => quantityId === 'yield' && normalizeUnit(unit) === BUSHEL_UNIT,
  );
  if (!column) return { candidates: [] };
  const cropNames = [
    ...table.parts.map(({ labels }) => labels?.crop ?? ''),
    ...table.columns
      .filter(({ index }) => ['crop', 'product'].includes(columns[index].quantityId))
      .flatMap(({ sampleCells }) => sampleCells),
  ];
  const weightsLb = new Set(
    [...new Set(cropNames)].map((name) => matchCrop(String(name))?.bushelWeightLb).filter(Boolean),
  );
  const values = weightsLb.size === 1 ? [...weightsLb] : BUSHEL_WEIGHTS_LB;
  return { candidates: values.map((value) => ({ value })), example: column.name };
}
