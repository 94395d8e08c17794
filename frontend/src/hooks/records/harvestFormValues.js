import { getDisplayConversion } from '@barazda/core';

/** The Formik values of a weighing, with `massTonnes` in the user's unit of mass. */
export function createHarvestFormValues(harvest, { unitSystem }) {
  const { convert } = getDisplayConversion('t', unitSystem);
  const mass = harvest ? Number(convert(harvest.massTonnes).toFixed(3)) : undefined;
  return { massTonnes: mass, moisturePct: harvest?.moisturePct, unitSystem };
}

/** The weighing to validate and store; undefined if it is empty. An unchanged one is `stored` itself. */
export function parseHarvestFormValues(values, stored) {
  // A draft's JSON holds null in place of NaN.
  const [mass, moisturePct] = [values?.massTonnes ?? undefined, values?.moisturePct ?? undefined];
  if (mass === undefined && moisturePct === undefined) return undefined;
  const initial = createHarvestFormValues(stored, values);
  if (mass === initial.massTonnes && moisturePct === initial.moisturePct) return stored;
  const massTonnes =
    mass && Number(getDisplayConversion('t', values.unitSystem).invert(mass).toPrecision(9));
  return { massTonnes, ...(moisturePct !== undefined && { moisturePct }) };
}
