import { MAPPED_SOURCES, listProfileChoices, loadLayerProfile } from '@barazda/core';
import { useQueries } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { createMutex } from '../../utils/createMutex';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { createLayerQuery } from '../layers/useLayer';
import { useLayerContext } from '../layers/useLayerContext';
import { useIsOnline } from '../useIsOnline';

/** Outlasts the walk from one cell to the next. A profile of 20,000 cells takes 160 KB. */
const UNUSED_PROFILE_LIFETIME_MS = 15 * 60_000;

const runExclusive = createMutex();

/** Estimates are interpolated on the device, so they take turns, with a frame between them. */
function loadProfile(context, choice) {
  const loadAfterFrame = () => yieldToEventLoop().then(() => loadLayerProfile(context, choice));
  return choice.metric.measuredMetric ? runExclusive(loadAfterFrame) : loadAfterFrame();
}

const combineQueries = (queries) => ({
  profiles: queries.flatMap(({ data }) => data ?? []),
  isLoading: queries.some(({ isPending }) => isPending),
  missingCount: queries.filter(({ error, data }) => error && !data).length,
});

/** The field's `profiles` for `explainCell`, as far as they have loaded. Loading starts after the first render. */
export function useLayerProfiles(field) {
  const isOnline = useIsOnline();
  const context = useDeferredValue(useLayerContext(field, MAPPED_SOURCES).context, null);
  const queries = useMemo(
    () =>
      (context ? listProfileChoices(context) : []).map((choice) => {
        const query = createLayerQuery(context, choice, isOnline);
        return {
          ...query,
          queryKey: [...query.queryKey, 'profile'],
          queryFn: () => loadProfile(context, choice),
          gcTime: UNUSED_PROFILE_LIFETIME_MS,
        };
      }),
    [context, isOnline],
  );
  return useQueries({ queries, combine: combineQueries });
}
