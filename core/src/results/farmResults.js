import { group, groups, index, max, mode, sort, sum } from 'd3-array';
import { memoizeByObject } from '../memoizeByObject.js';
import { applyQueueItem, mergeQueuedRecords } from '../records/index.js';
import { getHarvestSummary, isHarvestSummaryCurrent, isWeighing } from './harvestSummary.js';
import { addMargin } from './prices.js';
import { listSeasonResults } from './seasonResults.js';

const affectsWeighing = (item) => [item.record, applyQueueItem(item).record].some(isWeighing);

/** A summary keeps no edit times, so every queued edit applies. */
function applyQueuedEntries({ logs, weighings }, queueItems) {
  const entries = weighings.map((weighing) => ({ ...weighing, category: 'harvest', updatedAt: 0 }));
  return { logs, weighings: mergeQueuedRecords(entries, queueItems).filter(isWeighing) };
}

/** Cached, so that a price or a change to one field does not recompute the others. */
const getSyncedResults = memoizeByObject(
  (field, harvestYear, localization) =>
    listSeasonResults({ field, localization }, getHarvestSummary(field), harvestYear),
  (harvestYear, { language }) => `${harvestYear} ${language}`,
);

function listFieldResults(field, harvestYear, localization, queueItems) {
  if (!queueItems) return getSyncedResults(field, harvestYear, localization);
  const summary = applyQueuedEntries(getHarvestSummary(field), queueItems);
  return listSeasonResults({ field, localization }, summary, harvestYear);
}

/** The totals of `results`. The margin covers those that have one, and is missing if none has. */
function sumResults(results) {
  const areaHa = sum(results, (result) => result.areaHa);
  const massTonnes = sum(results, (result) => result.massTonnes);
  const pricedResults = results.filter(({ price }) => price);
  const margin = sum(pricedResults, (result) => result.margin);
  return {
    fieldCount: new Set(results.map(({ fieldId }) => fieldId)).size,
    areaHa,
    massTonnes,
    yieldTonnesPerHa: massTonnes / areaHa,
    ...(pricedResults.length > 0 && {
      margin,
      marginPerHa: margin / sum(pricedResults, (result) => result.areaHa),
    }),
  };
}

/**
 * The `results` of `fields` in `harvestYear`, their `cropTotals` (largest area first) and their
 * `farmTotal`. Only a field whose `role` is 'owner' gets a margin.
 *
 * @param {object[]} inputs.queueItems The device's unsynced entries, of any field.
 */
export function computeFarmResults(fields, { harvestYear, prices, queueItems = [], localization }) {
  const itemsByFieldId = group(queueItems.filter(affectsWeighing), ({ record }) => record.fieldId);
  const results = fields.flatMap((field) => {
    const fieldItems = itemsByFieldId.get(field.id);
    return listFieldResults(field, harvestYear, localization, fieldItems).map((result) => ({
      ...(field.role === 'owner' ? addMargin(result, prices) : result),
      isOutdated: !isHarvestSummaryCurrent(field),
    }));
  });
  const cropTotals = groups(results, ({ cropKey }) => cropKey).map(([cropKey, cropResults]) => ({
    id: `crop_${cropKey}`,
    cropKey,
    cropName: mode(cropResults, ({ cropName }) => cropName),
    bushelWeightLb: mode(cropResults, ({ bushelWeightLb }) => bushelWeightLb),
    ...sumResults(cropResults),
  }));
  const totalsByCropKey = index(cropTotals, ({ cropKey }) => cropKey);
  // Harvests without a crop may be of different ones, so they have no common average.
  const computeRelativeYieldPct = ({ cropKey, yieldTonnesPerHa }) =>
    cropKey ? (100 * yieldTonnesPerHa) / totalsByCropKey.get(cropKey).yieldTonnesPerHa : undefined;
  return {
    results: results.map((result) => ({
      ...result,
      relativeYieldPct: computeRelativeYieldPct(result),
    })),
    cropTotals: sort(cropTotals, ({ cropKey, areaHa }) => (cropKey ? -areaHa : Infinity)),
    farmTotal: sumResults(results),
  };
}

/** The harvest year of the farm's latest harvest, or undefined if it has none. */
export function findLatestHarvestYear(fields) {
  const listTimes = ({ logs, weighings }) => [
    ...logs.map(({ lastDayKey }) => Date.parse(lastDayKey)),
    ...weighings.map(({ occurredAt }) => occurredAt),
  ];
  const latestMs = max(fields.map(getHarvestSummary).flatMap(listTimes));
  if (latestMs === undefined) return undefined;
  const year = new Date(latestMs).getUTCFullYear();
  const hasResult = (field) =>
    listSeasonResults({ field, localization: {} }, getHarvestSummary(field), year).length > 0;
  return fields.some(hasResult) ? year : year - 1;
}

/** Ties are ordered by field name, and results without a value of `key` come last. */
export function sortResults(results, { key, isDescending }, locale) {
  const { compare: compareTexts } = new Intl.Collator(locale, { numeric: true });
  const isMissing = (value) => typeof value !== 'string' && !Number.isFinite(value);
  function compareValues(first, second) {
    if (isMissing(first) || isMissing(second)) return isMissing(first) - isMissing(second);
    const order = typeof first === 'string' ? compareTexts(first, second) : first - second;
    return isDescending ? -order : order;
  }
  return [...results].sort(
    (first, second) =>
      compareValues(first[key], second[key]) || compareTexts(first.fieldName, second.fieldName),
  );
}
