import {
  computeCentroid,
  convertWallTimeToUtc,
  entryDetailsSchema,
  findEntryCellIndex,
  getCell,
  getDayKey,
} from '@barazda/core';
import { yupToFormErrors } from 'formik';
import { createTreatmentFormValues, parseTreatmentFormValues } from './treatmentFormValues';

// A treatment or a harvest is a fact even without a word; these categories are not.
const CATEGORIES_REQUIRING_CONTENT = ['observation', 'other'];

function getDefaultTimeMs(dayKey, timeZone) {
  const nowMs = Date.now();
  if (!dayKey || dayKey === getDayKey(nowMs, timeZone)) return nowMs;
  return convertWallTimeToUtc(Date.parse(`${dayKey}T12:00:00Z`), timeZone);
}

/** The link of an existing `event`, or the one that the route's params ask for, or null. */
export function getInitialLink({ grid, event, params }) {
  if (event?.markerId)
    return { type: 'marker', markerId: event.markerId, position: event.position };
  if (event) return event.position ? { type: 'cell', position: event.position } : { type: 'field' };
  if (params.markerId) return { type: 'marker', markerId: params.markerId };
  const hasCell = Number.isInteger(params.cellIndex) && params.cellIndex < grid.cellCount;
  return hasCell ? { type: 'cell', position: getCell(grid, params.cellIndex).centroid } : null;
}

/** `link` stays null and `photoBase64` absent until the user changes them. */
export function createEntryFormValues({ field, event, params, preferences }) {
  return {
    category: event?.category ?? 'observation',
    text: event?.text ?? '',
    occurredAt: event?.occurredAt ?? getDefaultTimeMs(params.dayKey, field.timeZone),
    treatment: createTreatmentFormValues(event?.treatment ?? undefined, preferences),
    link: null,
  };
}

function parseDetails({ category, occurredAt, text, treatment }) {
  const isTreatment = category === 'treatment';
  return {
    category,
    occurredAt,
    text,
    treatment: isTreatment ? parseTreatmentFormValues(treatment) : undefined,
  };
}

function parseLink({ type, position, markerId }, grid, marker) {
  if (type === 'field') return {};
  if (type === 'marker')
    return { markerId, position: position ?? (marker && computeCentroid(marker.geometry)) };
  const cellIndex = findEntryCellIndex(grid, position);
  return { position, cellId: cellIndex < 0 ? undefined : getCell(grid, cellIndex).cellId };
}

/** The draft for `saveEntry`. `marker` is the linked marker, if there is one. */
export function parseEntryFormValues(values, grid, marker) {
  return {
    ...parseDetails(values),
    ...parseLink(values.link, grid, marker),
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
export function validateEntryFormValues(values, event) {
  const errors = validateDetails(values);
  const { category, text, link, photoBase64: photo = event?.photoUrl } = values;
  if (CATEGORIES_REQUIRING_CONTENT.includes(category) && !text.trim() && !photo)
    errors.text = 'entryEmpty';
  if (link?.type === 'cell' && !link.position) errors.link = 'entryCellRequired';
  if (link?.type === 'marker' && !link.markerId) errors.link = 'entryMarkerRequired';
  return errors;
}
