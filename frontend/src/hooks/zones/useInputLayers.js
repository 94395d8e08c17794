import { useQueries } from '@tanstack/react-query';
import { createLayerQuery } from '../layers/useLayer';
import { useFormatPeriod } from '../readings/useFormatPeriod';
import { useIsOnline } from '../useIsOnline';

function combineQueries(queries) {
  const failedQuery = queries.find(({ error }) => error);
  return {
    layers: queries.every(({ data }) => data) ? queries.map(({ data }) => data) : [],
    isLoading: queries.some(({ isPending }) => isPending),
    error: failedQuery?.error,
    retry: failedQuery?.refetch,
  };
}

/** `layers` is empty until all of `choices` have loaded, and keeps its identity while they last. */
export function useInputLayers(context, choices) {
  const isOnline = useIsOnline();
  return useQueries({
    queries: choices.map((choice) => createLayerQuery(context, choice, isOnline)),
    combine: combineQueries,
  });
}

/** Returns `formatInput(choice)`: the metric with its date, which tells two harvests apart. */
export function useFormatInput() {
  const formatPeriod = useFormatPeriod();
  return ({ metric, period }) => {
    if (metric.isUndated) return metric.label;
    const shownPeriod = period.isOperation ? { ...period, firstDayKey: period.lastDayKey } : period;
    return `${metric.label}, ${formatPeriod(shownPeriod)}`;
  };
}
