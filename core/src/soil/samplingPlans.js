import { groups, max, sort } from 'd3-array';
import { number, object } from 'yup';
import { clampValue } from '../clampValue.js';
import { removeAccents } from '../removeAccents.js';
import { MIN_PATTERN_POINT_COUNT } from './interpolateSamples.js';

const MAX_SAMPLE_POINT_COUNT = 200;
const DEFAULT_HECTARES_PER_POINT = 2;

export const suggestPointCount = (areaHa) =>
  clampValue(
    Math.round(areaHa / DEFAULT_HECTARES_PER_POINT),
    MIN_PATTERN_POINT_COUNT,
    MAX_SAMPLE_POINT_COUNT,
  );

export const samplingPlanSchema = object({
  pointCount: number()
    .typeError('samplePointCountInvalid')
    .required('samplePointCountInvalid')
    .integer('samplePointCountInvalid')
    .min(1, 'samplePointCountInvalid')
    .max(MAX_SAMPLE_POINT_COUNT, 'samplePointCountInvalid'),
});

/** A plan is the point markers whose names share a field code and year, as in "KUTD-27-05". */
const POINT_NAME_PATTERN = /^([A-Z][A-Z\d]{0,10}-\d\d[A-Z]*)-\d{2,3}$/;
/** With three letters, a spreadsheet would read "MAR-27-01" as a date. */
const CODE_LETTER_COUNT = 4;
const ROUND_LETTERS = 'BCDEFGHJKLMNPQRSTUVWXYZ';

/** The plan that a marker's or sample's `name` belongs to, or undefined. */
export const getPlanName = (name) => POINT_NAME_PATTERN.exec(name)?.[1];

const getPlainText = (text) =>
  removeAccents(text)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');

function abbreviateName({ name }) {
  const text = getPlainText(name);
  const letters = text.replace(/\d/g, '').slice(0, CODE_LETTER_COUNT) || 'T';
  return letters + text.replace(/\D/g, '').slice(-4);
}

/** The field's plans as `{ name, markers }`, newest first, each with its markers in walking order. */
export function listSamplingPlans(markers) {
  const planMarkers = markers.filter(({ kind, name }) => kind === 'point' && getPlanName(name));
  const plans = groups(planMarkers, ({ name }) => getPlanName(name)).map(([name, points]) => ({
    name,
    markers: sort(points, (marker) => marker.name),
  }));
  return sort(plans, (plan) => -max(plan.markers, ({ createdAt }) => createdAt));
}

/** The `markers` that follow `marker` in its plan, in walking order. */
export function listLaterPlanMarkers(markers, marker) {
  const plan = listSamplingPlans(markers).find(({ name }) => name === getPlanName(marker.name));
  return plan?.markers.filter(({ name }) => name > marker.name) ?? [];
}

/**
 * The `{ name, geometry }` of a new plan's markers at `positions`. Their names differ from those of
 * the field's `markers`, and from those that plans get on the farm's other `fields`.
 */
export function createPlanMarkers({ field, fields, markers, dayKey, positions }) {
  const code = abbreviateName(field);
  const isShared = fields.some((other) => other.id !== field.id && abbreviateName(other) === code);
  const baseName = `${code}${isShared ? getPlainText(field.id).slice(-3) : ''}-${dayKey.slice(2, 4)}`;
  const usedNames = new Set(markers.map(({ name }) => getPlanName(name)));
  let planName = baseName;
  for (let index = 0; usedNames.has(planName); index++) {
    const letter = ROUND_LETTERS[index % ROUND_LETTERS.length];
    planName = baseName + letter.repeat(1 + index / ROUND_LETTERS.length);
  }
  const digitCount = positions.length < 100 ? 2 : 3;
  return positions.map((coordinates, index) => ({
    name: `${planName}-${String(index + 1).padStart(digitCount, '0')}`,
    geometry: { type: 'Point', coordinates },
  }));
}
