import { findMetricChunks } from '@barazda/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** A summary of 20,000 cells takes about 1 MB, and dragging the slider creates one per day. */
const LAYER_RESULT_LIFETIME_MS = 3000;
const RESULT_LIFETIME_MS = 30_000;

const getChunkKey = (chunk) => `${chunk.importId}/${chunk.completedAt}/${chunk.chunkIndex}`;

/**
 * Runs `load(session, request)` for a request of `{ field, grid, metric, period }`, and again when
 * an import or a boundary edit changes its input. It is disabled without a metric. A layer query
 * keeps its previous result while the next one loads.
 */
export function useReadingsQuery({ name, load, request, isLayerQuery = false }) {
  const session = useSession();
  const isOnline = useIsOnline();
  const { field, grid, metric, period } = request;
  const gridKey = [field.id, field.areaHa, grid.origin, grid.cellSizeM, grid.cellCount].join();
  const scopeKey = `${gridKey}/${metric?.source}`;
  const dataKey = metric && [
    [metric.name, metric.unit, period.startMs, period.endMs],
    findMetricChunks(metric, period).map(getChunkKey),
  ];
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: [name, scopeKey, dataKey],
    queryFn: () => load(session, request),
    enabled: Boolean(metric),
    staleTime: Infinity,
    gcTime: isLayerQuery ? LAYER_RESULT_LIFETIME_MS : RESULT_LIFETIME_MS,
    structuralSharing: false,
    placeholderData: (previousData, previousQuery) =>
      isLayerQuery && previousQuery?.queryKey[1] === scopeKey ? previousData : undefined,
  });

  const isWaitingForNetwork = Boolean(error) && !isOnline;
  useEffect(() => {
    if (!isWaitingForNetwork) return undefined;
    return session.services.network.subscribe((isConnected) => isConnected && refetch());
  }, [isWaitingForNetwork, refetch, session]);

  return {
    data,
    error,
    isLoading: Boolean(metric) && !error && (!data || isPlaceholderData),
    refetch,
  };
}
