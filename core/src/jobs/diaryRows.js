import { groups, index, intersection, rollup, sort, sum, union } from 'd3-array';
import { findSeason } from '../seasons/index.js';
import { HOUR_MS, getDayKey } from '../time/index.js';
import { NUTRIENT_KEYS, getJobType } from './jobTypes.js';
import { removeDuplicateEntries } from './plans.js';
import {
  PRODUCT_KEYS,
  computeNutrientRates,
  computeProductAmounts,
  listProducts,
} from './products.js';

/** A spraying's are those of Regulation (EU) 2023/564; a fertilising's give its nutrients. */
const REQUIRED_KEYS = {
  spraying: ['product', 'authorisationNumber', 'dose', 'areaHa', 'crop', 'eppoCode', 'growthStage'],
  fertilising: ['product', 'dose', 'areaHa', 'nutrients'],
};
/** Where each value is entered. Any other is entered in the job, if all of its entries lack it. */
const KEY_SCOPES = {
  blockId: 'field',
  parcelId: 'field',
  areaHa: 'entry',
  crop: 'entry',
  eppoCode: 'entry',
};
const EMPTY_PRODUCT = Object.fromEntries(PRODUCT_KEYS.map((key) => [key, undefined]));

/** The start of the hour whose weather is kept for a treatment at `timeMs`. */
export const getTreatmentHourMs = (timeMs) => Math.floor(timeMs / HOUR_MS) * HOUR_MS;

function listMissingKeys(row) {
  const { jobType, field, amounts } = row;
  const isSpraying = jobType === 'spraying';
  const keys = [
    ...REQUIRED_KEYS[jobType],
    !isSpraying && amounts?.unit === 'l' && 'densityKgPerL',
    isSpraying && field.timeZone === 'Europe/Budapest' && 'blockId',
    isSpraying && field.timeZone.startsWith('Europe/') && 'parcelId',
  ];
  const values = { ...row, nutrients: NUTRIENT_KEYS.some((key) => row[key] !== undefined) };
  return keys.filter((key) => key && !values[key]);
}

function listEntryRows(field, entry, weather) {
  const treatment = entry.treatment ?? {};
  const dayKey = getDayKey(entry.occurredAt, field.timeZone);
  const { harvestYear, season } = findSeason(field, { dayKey, cropName: treatment.crop });
  const { crop, eppoCode } = treatment.crop || treatment.eppoCode ? treatment : (season ?? {});
  const products = listProducts(treatment);
  return (products.length > 0 ? products : [{}]).map((product) => {
    const row = {
      ...entry,
      ...treatment,
      ...EMPTY_PRODUCT,
      ...product,
      field,
      blockId: field.blockId,
      parcelId: field.parcelId,
      jobType: getJobType(entry),
      dayKey,
      harvestYear,
      season,
      crop,
      eppoCode,
      operator: treatment.operator ?? entry.createdByName,
      amounts: computeProductAmounts({ ...product, areaHa: treatment.areaHa }),
      nutrientRates: computeNutrientRates(product),
      weather,
    };
    // No edit supplies the weather, so it is not among the missingKeys.
    const isWeatherMissing = row.jobType === 'spraying' && !weather;
    return { ...row, missingKeys: listMissingKeys(row), isWeatherMissing };
  });
}

/**
 * A row per product of each treatment entry, oldest first, with the `missingKeys` that it needs to
 * be complete. An entry without products has one row, and one without a crop has its season's.
 *
 * @param {{ field, events, weatherHours? }[]} fieldRecords
 */
export function listDiaryRows(fieldRecords) {
  const rows = fieldRecords.flatMap(({ field, events, weatherHours = [] }) => {
    const hoursByTime = index(weatherHours, ({ hourMs }) => hourMs);
    return removeDuplicateEntries(events)
      .filter(({ category }) => category === 'treatment')
      .flatMap((entry) =>
        listEntryRows(field, entry, hoursByTime.get(getTreatmentHourMs(entry.occurredAt))),
      );
  });
  return sort(rows, ({ occurredAt }) => occurredAt);
}

/**
 * The edits that complete `rows`: `{ id, scope, row, missingKeys }` for each 'field', 'job' or 'entry'
 * that lacks values, with its first row.
 */
export function listDiaryFixes(rows) {
  const listEntryKeys = ([, entryRows]) => entryRows.flatMap(({ missingKeys }) => missingKeys);
  const commonKeysByJob = rollup(
    rows.filter(({ jobId }) => jobId),
    (jobRows) => intersection(...groups(jobRows, ({ id }) => id).map(listEntryKeys)),
    ({ jobId }) => jobId,
  );
  const gaps = rows.flatMap((row) =>
    row.missingKeys.map((key) => {
      const scope = KEY_SCOPES[key] ?? (commonKeysByJob.get(row.jobId)?.has(key) ? 'job' : 'entry');
      return { id: { field: row.field.id, job: row.jobId, entry: row.id }[scope], scope, row, key };
    }),
  );
  return groups(gaps, ({ id }) => id).map(([id, group]) => ({
    id,
    scope: group[0].scope,
    row: group[0].row,
    missingKeys: [...union(group.map(({ key }) => key))],
  }));
}

/**
 * Sums fertilising `rows` by field and season. `nutrientRates` are kg per hectare of the whole field,
 * without the `incompleteCount` rows whose nutrients or area are unknown.
 */
export function sumSeasonNutrients(rows) {
  const getSeasonKey = ({ field, season, harvestYear }) =>
    season?.id ?? `${field.id} ${harvestYear}`;
  return groups(rows, getSeasonKey).map(([, seasonRows]) => {
    const [{ field, season, harvestYear, crop }] = seasonRows;
    const knownRows = seasonRows.filter(({ nutrientRates, areaHa }) => nutrientRates && areaHa);
    return {
      field,
      harvestYear,
      crop: season?.crop ?? crop,
      rows: seasonRows,
      incompleteCount: seasonRows.length - knownRows.length,
      nutrientRates: NUTRIENT_KEYS.map(
        (key, keyIndex) =>
          sum(knownRows, (row) => row.nutrientRates[keyIndex] * row.areaHa) / field.areaHa,
      ),
    };
  });
}
