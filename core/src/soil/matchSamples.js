import { group, rollup } from 'd3-array';
import { removeAccents } from '../removeAccents.js';
import { getPlanName } from './samplingPlans.js';

const FIELD_WORD_PATTERN = /\b(field|tabla|schlag)\b/g;
const SUMMARY_ROW_PATTERN =
  /^(field |tabla ?)?(average|avg|mean|median|min(imum)?|max(imum)?|total|std ?dev|atlag|szoras|osszesen)$/;

/** Ignores case, accents, punctuation and leading zeros: "Kút-01" gives "kut 1". */
function normalizeName(name) {
  const words = removeAccents(name ?? '')
    .toLowerCase()
    .match(/\p{L}+|\d+/gu);
  return words?.map((word) => word.replace(/^0+(?=\d)/, '')).join(' ') ?? '';
}

const removeFieldWords = (key) => key.replace(FIELD_WORD_PATTERN, '').trim();
const removeSampleNumber = (key) => key.replace(/ ?\d+$/, '');
const hasLetters = (key) => /\p{L}/u.test(key);
const getOnlyItem = (items) => (items?.length === 1 ? items[0] : undefined);

/** A cell that is merged across a field's samples is saved in the first of its rows only. */
function fillMergedFieldNames(samples) {
  const names = samples.map(({ fieldName }) => fieldName).filter(Boolean);
  if (new Set(names).size < names.length || 2 * names.length > samples.length) return samples;
  let lastName = null;
  return samples.map((sample) => {
    lastName = sample.fieldName ?? lastName;
    return sample.name ? { ...sample, fieldName: lastName } : sample;
  });
}

/** A name that two fields share, or two markers of one field, matches neither. */
function createLookups(fields) {
  const fieldsByKey = group(fields, ({ name }) => normalizeName(name));
  const fieldsByShortKey = group(fields, ({ name }) => removeFieldWords(normalizeName(name)));
  const markersByKey = group(
    fields.flatMap((field) => (field.markers ?? []).map((marker) => ({ field, marker }))),
    ({ marker }) => normalizeName(marker.name) || null,
    ({ field }) => field,
  );
  const preferredField = fields.find(({ isPreferred }) => isPreferred) ?? getOnlyItem(fields);
  const findNamedField = (key) =>
    key ? getOnlyItem(fieldsByKey.get(key) ?? fieldsByShortKey.get(removeFieldWords(key))) : null;

  function findField({ name, key, fieldKey }) {
    const markerFields = [...(markersByKey.get(key)?.keys() ?? [])];
    const markerField = getOnlyItem(markerFields);
    // Only a plan's names are unique enough to outweigh a field name that is not the farm's.
    if (fieldKey) return findNamedField(fieldKey) ?? (getPlanName(name) && markerField);
    if (markerFields.includes(preferredField)) return preferredField;
    if (!hasLetters(key)) return preferredField ? null : markerField;
    return findNamedField(key) ?? markerField ?? findNamedField(removeSampleNumber(key));
  }

  const findMarker = (field, key) => getOnlyItem(markersByKey.get(key)?.get(field))?.marker;
  return { preferredField, findField, findMarker };
}

/**
 * Gives each of a lab table's `samples`, `{ line, name, fieldName }`, its `field` among `fields` of
 * `{ id, name, markers, isPreferred? }` and its `marker` there, as far as it has them. Samples that
 * match nothing are grouped by name under a `choiceLine`, for which `choices` may hold a field.
 */
export function matchSamples(samples, fields, choices = []) {
  const { preferredField, findField, findMarker } = createLookups(fields);
  const matches = fillMergedFieldNames(samples).map((sample) => {
    const keys = { key: normalizeName(sample.name), fieldKey: normalizeName(sample.fieldName) };
    const isSummary = Object.values(keys).some((key) => SUMMARY_ROW_PATTERN.test(key));
    return {
      sample,
      ...keys,
      isSummary,
      field: isSummary ? null : findField({ ...sample, ...keys }),
    };
  });
  // A table that names no field or marker at all is about the field from which it was uploaded.
  const isAnonymous = !matches.some(({ field, fieldKey }) => field || fieldKey);
  const getGroupKey = ({ key, fieldKey }) => fieldKey || removeSampleNumber(key);
  const choiceLines = rollup(
    matches.filter(({ field, isSummary }) => !field && !isSummary),
    ([first]) => first.sample.line,
    getGroupKey,
  );
  const chosenFields = new Map(
    choices.map(({ line, fieldId }) => [line, fields.find(({ id }) => id === fieldId)]),
  );
  const getChosenField = (line) =>
    chosenFields.has(line) || !isAnonymous ? chosenFields.get(line) : preferredField;

  return matches.map((match) => {
    const choiceLine = match.field || match.isSummary ? null : choiceLines.get(getGroupKey(match));
    const field = (choiceLine ? getChosenField(choiceLine) : match.field) ?? null;
    return { ...match.sample, field, marker: findMarker(field, match.key), choiceLine };
  });
}
