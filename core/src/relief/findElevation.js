import { greatest, sum } from 'd3-array';

/** Fewer heights are samples or fixed devices, which say nothing about the ground between them. */
const MIN_SURVEY_ROW_COUNT = 50;

/**
 * The `selection` of the best heights among layer `metrics`, or null: the latest elevation model,
 * or else the operation or survey with the most rows. `isContinuous` if slopes can be derived.
 */
export function findElevation(metrics) {
  const candidates = metrics
    .filter(({ quantityId, measuredMetric }) => quantityId === 'elevation' && !measuredMetric)
    .flatMap(({ source, key: metricKey, columns = [], periods, dayKeys }) =>
      (periods.length > 0 ? periods : [{ lastDayKey: dayKeys.at(-1) }]).map((period) => {
        const datasets = columns
          .map(({ dataset }) => dataset)
          .filter(
            ({ id, hasPositions }) => hasPositions && period.datasetIds?.includes(id) !== false,
          );
        const isModel = datasets.some(({ geometryType }) => geometryType === 'raster');
        const rowCount = sum(datasets, (dataset) => (dataset.isStationary ? 1 : dataset.rowCount));
        return {
          rank: isModel ? Infinity : rowCount,
          isContinuous: isModel || rowCount >= MIN_SURVEY_ROW_COUNT,
          selection: {
            source,
            metricKey,
            dayKey: period.lastDayKey,
            span: 'whole',
            periodId: period.id,
          },
        };
      }),
    );
  // Periods are listed oldest first, and `greatest` keeps the first of equals.
  return greatest(candidates.filter(({ rank }) => rank > 0).reverse(), ({ rank }) => rank) ?? null;
}
