import { createUnitConverter, resolveReadingSelection } from '@barazda/core';
import { greatest, sum } from 'd3-array';
import { useMemo } from 'react';
import { useMetricCatalog } from './useMetricCatalog';
import { useReadingSummary } from './useReadingSummary';

/**
 * The latest operation of the elevation metric with the most readings. Operations are not mixed,
 * because GPS heights from different days can differ by metres.
 */
function selectElevation(catalog, timeZone) {
  const metric = greatest(
    catalog.filter(({ role, hasPositions }) => role === 'elevation' && hasPositions),
    ({ chunks }) => sum(chunks, (chunk) => chunk.readingCount),
  );
  if (!metric) return {};
  const selection = { source: metric.source, metricKey: metric.key, isWholePeriod: true };
  return resolveReadingSelection(catalog, selection, timeZone);
}

/** `heightsM` has a height per cell (NaN without a reading), or is null without elevation data. */
export function useElevation({ field, grid }) {
  const { catalog, status: catalogStatus } = useMetricCatalog(field);
  const { metric, period } = useMemo(
    () => selectElevation(catalog, field.timeZone),
    [catalog, field.timeZone],
  );
  const { data: summary, error, isLoading } = useReadingSummary({ field, grid, metric, period });
  const heightsM = useMemo(() => {
    if (!summary?.cells.mean.some(Number.isFinite)) return null;
    return summary.cells.mean.map(createUnitConverter(summary.metric.unit || 'm', 'm'));
  }, [summary]);

  if (catalogStatus !== 'ready') return { heightsM, status: catalogStatus };
  if (error) return { heightsM, status: 'error' };
  return { heightsM, status: isLoading ? 'loading' : 'ready' };
}
