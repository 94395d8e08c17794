import { groups, sort } from 'd3-array';
import { DAY_MS } from '../time/index.js';

/** Long enough for a harvest that rain interrupts, and shorter than the time between two cuts. */
export const MAX_GAP_DAYS = 14;
/** A sprayer or spreader can be back for the next job within a week. */
const MAX_GAP_DAYS_BY_TYPE = { application: 3 };
/** The name is part of an id, which goes into addresses and requests. */
const MAX_PRODUCT_NAME_LENGTH = 200;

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

/**
 * Groups a field's machine `datasets` into jobs, however many days, files and machines each took:
 * `{ id, operationType, productName, dayKeys, firstDayKey, lastDayKey, datasetIds }`, oldest first.
 */
export function listOperations(datasets) {
  const operations = groups(
    datasets,
    (dataset) => `${dataset.operationType} ${getProductName(dataset)}`,
  ).flatMap(([, typeDatasets]) => {
    const [{ operationType }] = typeDatasets;
    const productName = getProductName(typeDatasets[0]).slice(0, MAX_PRODUCT_NAME_LENGTH);
    const allDayKeys = sort(new Set(typeDatasets.flatMap(({ dayKeys }) => dayKeys)));
    const maxGapDays = MAX_GAP_DAYS_BY_TYPE[operationType] ?? MAX_GAP_DAYS;
    return splitAtGaps(allDayKeys, maxGapDays).map((dayKeys) => ({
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
