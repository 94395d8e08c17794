import { useQuery } from '@tanstack/react-query';
import { loadOverviewMap } from '../../services/map/loadOverviewMap';

/** A query for the bundled overview data, which is loaded once, when first needed. */
export function useOverviewMap(isEnabled) {
  return useQuery({
    queryKey: ['overviewMap'],
    queryFn: loadOverviewMap,
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
