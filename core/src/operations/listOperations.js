import { groups, sort, sum } from 'd3-array';
import { DAY_MS } from '../time/index.js';

/** Long enough for a harvest that rain interrupts, and shorter than the time between two cuts. */
export const MAX_GAP_DAYS = 14;
/** A sprayer or spreader can be back for the next job within a week. */
const MAX_GAP_DAYS_BY_TYPE = { application: 3 };
/** The name is part of an id, which goes into addresses and requests. */
const MAX_PRODUCT_NAME_LENGTH = 200;
/** The shares of a field that a finished application has covered, and that the next one covers. */
const MIN_AREA_SHARES = { finished: 0.85, next: 0.5 };

/** Two products are two jobs, even on one day. Two varieties are one sowing. */
function getProductName({ operationType, columns }) {
  const column =
    operationType === 'application' && columns?.find(({ quantityId }) => quantityId === 'product');
  return column ? sort(column.categories).join(' + ') : '';
}

function splitAtGaps(dayKeys, maxGapDays) {
  const runs = [];
  for (const dayKey of dayKeys) {
    const run = runs.at(-1);
    if (run && Date.parse(dayKey) - Date.parse(run.at(-1)) <= maxGapDays * DAY_MS) run.push(dayKey);
    else runs.push([dayKey]);
  }
  return runs;
}

/** Ends a run of `dayKeys` after each day on which the field was finished, if another job follows. */
function splitAtFinishedField(dayKeys, datasets, fieldAreaHa) {
  const runDatasets = datasets.filter((dataset) => dayKeys.includes(dataset.dayKeys[0]));
  const computeShare = (items) => sum(items, ({ workedAreaHa }) => workedAreaHa) / fieldAreaHa;
  const index = dayKeys.findIndex((dayKey) => {
    const earlier = runDatasets.filter((dataset) => dataset.dayKeys.at(-1) < dayKey);
    const later = runDatasets.filter((dataset) => dataset.dayKeys[0] >= dayKey);
    return (
      earlier.length + later.length === runDatasets.length &&
      computeShare(earlier) >= MIN_AREA_SHARES.finished &&
      computeShare(later) >= MIN_AREA_SHARES.next
    );
  });
  return index < 0
    ? [dayKeys]
    : [
        dayKeys.slice(0, index),
        ...splitAtFinishedField(dayKeys.slice(index), datasets, fieldAreaHa),
      ];
}

/**
 * Groups a field's machine `datasets` into jobs, however many days, files and machines each took:
 * `{ id, operationType, productName, dayKeys, firstDayKey, lastDayKey, datasetIds }`, oldest first.
 * Applications without a product are told apart by their `workedAreaHa` and `fieldAreaHa`.
 */
export function listOperations(datasets, fieldAreaHa) {
  const operations = groups(
    datasets,
    (dataset) => `${dataset.operationType} ${getProductName(dataset)}`,
  ).flatMap(([, typeDatasets]) => {
    const [{ operationType }] = typeDatasets;
    const productName = getProductName(typeDatasets[0]).slice(0, MAX_PRODUCT_NAME_LENGTH);
    const allDayKeys = sort(new Set(typeDatasets.flatMap(({ dayKeys }) => dayKeys)));
    const maxGapDays = MAX_GAP_DAYS_BY_TYPE[operationType] ?? MAX_GAP_DAYS;
    const isUnnamed = operationType === 'application' && !productName;
    const runs = splitAtGaps(allDayKeys, maxGapDays).flatMap((dayKeys) =>
      isUnnamed ? splitAtFinishedField(dayKeys, typeDatasets, fieldAreaHa) : [dayKeys],
    );
    return runs.map((dayKeys) => ({
      id: [operationType, dayKeys[0], productName].filter(Boolean).join('_'),
      operationType,
      productName,
      dayKeys,
      firstDayKey: dayKeys[0],
      lastDayKey: dayKeys.at(-1),
      datasetIds: typeDatasets
        .filter((dataset) => dataset.dayKeys.some((dayKey) => dayKeys.includes(dayKey)))
        .map(({ id }) => id),
    }));
  });
  return sort(
    operations,
    ({ lastDayKey }) => lastDayKey,
    ({ id }) => id,
  );
}
