import { ENTRY_CATEGORIES, convertWallTimeToUtc, getDayKey } from '@barazda/core';
import { getInitialLink, parseLink } from './entryLinks';
import { createHarvestFormValues, parseHarvestFormValues } from './harvestFormValues';
import {
  createTreatmentFormValues,
  parseTreatmentFormValues,
  validateFormDetails,
} from './treatmentFormValues';

// A treatment or a harvest is a fact even without a word; these categories are not.
const CATEGORIES_REQUIRING_CONTENT = ['observation', 'other'];

function getDefaultTimeMs(dayKey, timeZone) {
  const nowMs = Date.now();
  if (!dayKey || dayKey === getDayKey(nowMs, timeZone)) return nowMs;
  return convertWallTimeToUtc(Date.parse(`${dayKey}T12:00:00Z`), timeZone);
}

/** A null `link` stands for the default one. `photoBase64` is absent until the user changes it. */
export function createEntryFormValues({ field, grid, base, params, preferences }) {
  // A stored treatment gets no defaults, even if all of its items are empty.
  const treatment = base?.treatment ?? (base?.category === 'treatment' ? {} : undefined);
  return {
    category:
      base?.category ?? ENTRY_CATEGORIES.find((name) => name === params.category) ?? 'observation',
    text: base?.text ?? '',
    occurredAt: base?.occurredAt ?? getDefaultTimeMs(params.dayKey, field.timeZone),
    treatment: createTreatmentFormValues(treatment, preferences),
    harvest: createHarvestFormValues(base?.harvest, preferences),
    link: getInitialLink({ grid, base, params }),
  };
}

/** A job's sowing or tillage has a treatment's details too, under another category. */
export const hasTreatment = ({ category }, base) =>
  category === 'treatment' || Boolean(base?.jobId);

export const isFutureTime = (timeMs) => timeMs > Date.now();

/** A new treatment that is dated in the future is saved as a plan. */
export const isPlanned = (values, base) =>
  !base && hasTreatment(values) && isFutureTime(values.occurredAt);

const parseHarvest = ({ category, harvest }, base) =>
  category === 'harvest' ? parseHarvestFormValues(harvest, base?.harvest) : undefined;

/** The content for `saveEntry`. Whatever the user left alone has the value that it has in `base`. */
export function parseEntryFormValues(values, base, place) {
  const { category, occurredAt, text, photoBase64, assigneeId } = values;
  const hiddenTreatment = base?.category === 'treatment' ? undefined : base?.treatment;
  return {
    category,
    occurredAt,
    text,
    treatment: hasTreatment(values, base)
      ? parseTreatmentFormValues(values.treatment)
      : hiddenTreatment,
    harvest: parseHarvest(values, base),
    ...parseLink(values.link, base, place),
    photoBase64,
    assigneeId,
  };
}

/** Formik errors, each an error reason. */
export function validateEntryFormValues(values, base) {
  const { category, occurredAt, text, link, photoBase64: photo = base?.photoUrl } = values;
  const treatment = hasTreatment(values, base) ? values.treatment : undefined;
  const errors = validateFormDetails({
    category,
    occurredAt,
    text,
    treatment,
    harvest: parseHarvest(values),
  });
  if (CATEGORIES_REQUIRING_CONTENT.includes(category) && !text.trim() && !photo && !treatment)
    errors.text = 'entryEmpty';
  if (isPlanned(values, base) && photo) errors.occurredAt = 'planHasPhoto';
  const isRedated = base && (occurredAt !== base.occurredAt || category !== base.category);
  if (treatment && isRedated && isFutureTime(occurredAt)) errors.occurredAt = 'jobDoneInFuture';
  if (link?.type === 'cell' && !link.position) errors.link = 'entryCellRequired';
  if (link?.type === 'marker' && !link.markerId) errors.link = 'entryMarkerRequired';
  return errors;
}
