import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import useLatestCallback from 'use-latest-callback';

/** Bridges the moment in which one screen of the preview replaces another. */
export const SHARED_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 200 };

/** The server's reading of an upload. The last `data` stays while the next loads. */
export function usePreviewQuery(queryKey, queryFn) {
  const queryClient = useQueryClient();
  const { data, error, isError, isFetching, refetch } = useQuery({
    queryKey,
    queryFn,
    placeholderData: keepPreviousData,
    ...SHARED_QUERY_OPTIONS,
  });
  const restartQuery = useLatestCallback(async () => {
    // `refetch` alone would join a first request that has stalled.
    await queryClient.cancelQueries({ queryKey });
    await refetch();
  });
  return { data, error, isError, isFetching, refetch: restartQuery };
}
