import {
  ENTRY_CATEGORIES,
  convertWallTimeToUtc,
  entryDetailsSchema,
  getDayKey,
} from '@barazda/core';
import { yupToFormErrors } from 'formik';
import { getInitialLink, parseLink } from './entryLinks';
import { createHarvestFormValues, parseHarvestFormValues } from './harvestFormValues';
import { createTreatmentFormValues, parseTreatmentFormValues } from './treatmentFormValues';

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

function parseDetails({ category, occurredAt, text, treatment, harvest }, base) {
  const isTreatment = category === 'treatment';
  return {
    category,
    occurredAt,
    text,
    treatment: isTreatment ? parseTreatmentFormValues(treatment) : undefined,
    harvest: category === 'harvest' ? parseHarvestFormValues(harvest, base?.harvest) : undefined,
  };
}

/** The content for `saveEntry`. Whatever the user left alone has the value that it has in `base`. */
export function parseEntryFormValues(values, base, place) {
  const isTreatmentHidden = values.category !== 'treatment' && base?.category !== 'treatment';
  return {
    ...parseDetails(values, base),
    ...(isTreatmentHidden && { treatment: base?.treatment }),
    ...parseLink(values.link, base, place),
    photoBase64: values.photoBase64,
  };
}

function validateDetails(values) {
  try {
    entryDetailsSchema.validateSync(parseDetails(values), { abortEarly: false });
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}

/** Formik errors, each an error reason. */
export function validateEntryFormValues(values, base) {
  const errors = validateDetails(values);
  const { category, text, link, photoBase64: photo = base?.photoUrl } = values;
  if (CATEGORIES_REQUIRING_CONTENT.includes(category) && !text.trim() && !photo)
    errors.text = 'entryEmpty';
  if (link?.type === 'cell' && !link.position) errors.link = 'entryCellRequired';
  if (link?.type === 'marker' && !link.markerId) errors.link = 'entryMarkerRequired';
  return errors;
}
