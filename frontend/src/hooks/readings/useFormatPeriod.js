import { useCallback } from 'react';
import { useFormatters } from '../useFormatters';

/** Returns `formatPeriod({ firstDayKey, lastDayKey })`. */
export function useFormatPeriod() {
  const { formatDay } = useFormatters();
  return useCallback(
    ({ firstDayKey, lastDayKey }) =>
      [...new Set([firstDayKey, lastDayKey])].map((dayKey) => formatDay(dayKey)).join(' – '),
    [formatDay],
  );
}
