import { groups, sort } from 'd3-array';
import { addDaysToKey } from '../time/index.js';

/** Long enough for a harvest that rain interrupts, and shorter than the time between two cuts. */
export const MAX_GAP_DAYS = 14;
/** A sprayer or spreader can be back for the next job within a week. */
const MAX_GAP_DAYS_BY_TYPE = { application: 3 };

function splitAtGaps(dayKeys, maxGapDays) {
  const runs = [];
  for (const dayKey of dayKeys) {
    const run = runs.at(-1);
    if (run && dayKey <= addDaysToKey(run.at(-1), maxGapDays)) run.push(dayKey);
    else runs.push([dayKey]);
  }
  return runs;
}

/**
 * Groups a field's machine `datasets` into jobs, however many days, files and machines each took:
 * `{ id, operationType, dayKeys, firstDayKey, lastDayKey, datasetIds }`, oldest first.
 */
export function listOperations(datasets) {
  const operations = groups(datasets, ({ operationType }) => operationType).flatMap(
    ([operationType, typeDatasets]) => {
      const allDayKeys = sort(new Set(typeDatasets.flatMap(({ dayKeys }) => dayKeys)));
      const maxGapDays = MAX_GAP_DAYS_BY_TYPE[operationType] ?? MAX_GAP_DAYS;
      return splitAtGaps(allDayKeys, maxGapDays).map((dayKeys) => ({
        id: `${operationType}_${dayKeys[0]}`,
        operationType,
        dayKeys,
        firstDayKey: dayKeys[0],
        lastDayKey: dayKeys.at(-1),
        datasetIds: typeDatasets
          .filter((dataset) => dataset.dayKeys.some((dayKey) => dayKeys.includes(dayKey)))
          .map(({ id }) => id),
      }));
    },
  );
  return sort(
    operations,
    ({ lastDayKey }) => lastDayKey,
    ({ id }) => id,
  );
}
