import { selectHistoryPeriod } from '@barazda/core';
import { useMemo } from 'react';
import { loadCellHistories } from '../../services/readings/loadReadings';
import { useReadingsQuery } from './useReadingsQuery';

/** `days` is `[{ dayKey, cellValue, fieldValue }]` around `dayKey`, in the metric's own unit. */
export function useCellHistory({ field, grid, metric, dayKey, cellIndex }) {
  const period = selectHistoryPeriod(metric, dayKey, field.timeZone);
  const { data, error, refetch } = useReadingsQuery({
    name: 'cellHistories',
    load: loadCellHistories,
    request: { field, grid, metric, period },
  });
  const days = useMemo(() => data?.getCellHistory(cellIndex) ?? null, [data, cellIndex]);
  return { days, period, error, retry: refetch };
}
