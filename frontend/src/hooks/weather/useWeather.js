import {
  WEATHER_MAX_AGE_MS,
  computeCentroid,
  getDayKey,
  hasForecast,
  isWeatherForPosition,
  listWeatherDays,
} from '@barazda/core';
import { useQuery } from '@tanstack/react-query';
import { greatest } from 'd3-array';
import { useMemo } from 'react';
import { getWeatherSource, refreshWeather } from '../../services/weather/weatherService';
import { getErrorReason } from '../../utils/errorReason';
import { useIsOnline } from '../useIsOnline';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';
import { useCurrentTime } from './useCurrentTime';

const RETRY_INTERVAL_MS = 5 * 60_000;

/**
 * The field's stored weather, renewed when it is older than an hour.
 * `failureReason` says why it is old or absent, and is 'offline' whenever the device is.
 * `isExpired` is true once its forecast has no hour left.
 */
export function useWeather(field, { isEnabled = true } = {}) {
  const session = useSession();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime(isEnabled);
  const stored = useLiveValue(isEnabled ? getWeatherSource(session, field.id) : null);
  const position = useMemo(() => computeCentroid(field.boundary), [field.boundary]);
  const isUsable = (cache) => Boolean(cache) && isWeatherForPosition(cache, position);
  const isFresh = (cache) => isUsable(cache) && nowMs - cache.fetchedAt <= WEATHER_MAX_AGE_MS;

  const refresh = useQuery({
    queryKey: ['weather', field.id, position],
    queryFn: () => refreshWeather(session, field.id),
    enabled: isOnline && stored.status !== 'loading' && !isFresh(stored.data),
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });

  const weather = greatest(
    [stored.data, refresh.data].filter(isUsable),
    (cache) => cache.fetchedAt,
  );
  const days = useMemo(
    () => (weather ? listWeatherDays(weather, field.timeZone) : []),
    [weather, field.timeZone],
  );

  function getFailureReason() {
    if (!isOnline) return 'offline';
    if (isFresh(weather)) return null;
    return refresh.error ? getErrorReason(refresh.error) : (refresh.data?.failureReason ?? null);
  }
  const failureReason = getFailureReason();
  const hasFailed = failureReason !== null && stored.status !== 'loading' && !refresh.isFetching;

  return {
    status: weather ? 'ready' : hasFailed ? 'error' : 'loading',
    weather,
    days,
    nowMs,
    todayKey: getDayKey(nowMs, field.timeZone),
    failureReason,
    isOutdated: Boolean(weather) && !isFresh(weather),
    isExpired: Boolean(weather) && !hasForecast(weather.hours, nowMs),
    isRefreshing: refresh.isFetching,
    retry: refresh.refetch,
  };
}
