function computeRange(values) {
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  for (const value of values) {
    if (value < min) min = value;
    if (value > max) max = value;
    sum += value;
  }
  return { min, max, mean: Number.isFinite(sum) ? sum / values.length : null };
}

/** Summarises the result of `parseDataFile` in the file's own units. */
export function summarizeDataFile({ rowsOk, rowsRejected, series, ambiguities, ...details }) {
  const timeRanges = series.map(({ times }) => computeRange(times));
  return {
    rowsOk,
    rowsRejected,
    firstTimestamp: new Date(Math.min(...timeRanges.map(({ min }) => min))).toISOString(),
    lastTimestamp: new Date(Math.max(...timeRanges.map(({ max }) => max))).toISOString(),
    metrics: series.map(({ metric, unit, values }) => ({
      name: metric,
      unit,
      readingCount: values.length,
      ...computeRange(values),
    })),
    missingValueCount: details.missingValueCount,
    invalidValueCount: details.invalidValueCount,
    rejectionCounts: details.rejectionCounts,
    ambiguities,
  };
}
