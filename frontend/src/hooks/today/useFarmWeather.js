import { WEATHER_MAX_AGE_MS, getWeatherAreaKey } from '@barazda/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { groups, min } from 'd3-array';
import { useMemo } from 'react';
import { loadFarmWeather, refreshFarmWeather } from '../../services/weather/weatherService';
import { getErrorReason } from '../../utils/errorReason';
import { sortFields } from '../../utils/sortFields';
import { useIsOnline } from '../useIsOnline';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';
import { useCurrentTime } from '../weather/useCurrentTime';

const STORED_QUERY_KEY = ['farmWeather'];
const RETRY_INTERVAL_MS = 5 * 60_000;
/** The provider's shortest limit is per minute. */
const DEFERRED_RETRY_INTERVAL_MS = 60_000;

/**
 * `fields` as `areas` of `{ fields, weather }`, renewed while the screen has the focus and any is
 * older than an hour. `fetchedAt` is the oldest area's, and `failureReason` as in `useWeather`.
 */
export function useFarmWeather(fields) {
  const session = useSession();
  const queryClient = useQueryClient();
  const { locale } = usePreferences();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const nowMs = useCurrentTime(isFocused);
  const stored = useQuery({
    queryKey: STORED_QUERY_KEY,
    queryFn: () => loadFarmWeather(session),
    staleTime: Infinity,
  });
  const fieldsByName = useMemo(() => sortFields(fields, { locale }), [fields, locale]);
  const fieldGroups = useMemo(() => groups(fieldsByName, getWeatherAreaKey), [fieldsByName]);
  const areas = useMemo(
    () => fieldGroups.map(([key, group]) => ({ fields: group, weather: stored.data?.areas[key] })),
    [fieldGroups, stored.data],
  );
  const isFresh = areas.every(({ weather }) => nowMs - weather?.fetchedAt <= WEATHER_MAX_AGE_MS);

  const refresh = useQuery({
    queryKey: ['farmWeatherRefresh', fieldGroups.map(([key]) => key)],
    async queryFn() {
      const fieldIds = areas.map((area) => area.fields[0].id);
      return queryClient.setQueryData(
        STORED_QUERY_KEY,
        await refreshFarmWeather(session, fieldIds),
      );
    },
    enabled: isOnline && isFocused && !stored.isPending && !isFresh,
    refetchInterval: ({ state }) =>
      state.data?.failureReason === 'weatherDeferred'
        ? DEFERRED_RETRY_INTERVAL_MS
        : RETRY_INTERVAL_MS,
  });

  function getFailureReason() {
    if (!isOnline) return 'offline';
    if (isFresh) return null;
    return refresh.error ? getErrorReason(refresh.error) : (refresh.data?.failureReason ?? null);
  }

  return {
    fields: fieldsByName,
    areas,
    nowMs,
    attribution: stored.data,
    fetchedAt: min(areas, ({ weather }) => weather?.fetchedAt),
    failureReason: getFailureReason(),
    isRefreshing: stored.isPending || refresh.isFetching,
    retry: refresh.refetch,
  };
}
