import { loadReadingSummary } from '../../services/readings/loadReadings';
import { useReadingsQuery } from './useReadingsQuery';

/** The cell and field statistics of `request`, which is `{ field, grid, metric, period }`. */
export function useReadingSummary(request, options) {
  return useReadingsQuery({
    name: 'readingSummary',
    load: loadReadingSummary,
    request,
    ...options,
  });
}
