/*
 * The filters of the queries whose whole result the device has held. They tell a list that is
 * empty from one that was never fetched. `{}` stands for every record.
 */

const EQUALITY_KEYS = ['source', 'category', 'isLocated'];

const includesFilter = (outer, inner) =>
  EQUALITY_KEYS.every((key) => !outer[key] || outer[key] === inner[key]) &&
  (outer.startMs ?? -Infinity) <= (inner.startMs ?? -Infinity) &&
  (outer.endMs ?? Infinity) >= (inner.endMs ?? Infinity);

export const isFilterFetched = (fetchedFilters, filter) =>
  fetchedFilters.some((fetched) => includesFilter(fetched, filter));

/** Returns `fetchedFilters` itself if they already include `filter`. */
export function addFetchedFilter(fetchedFilters, filter) {
  if (isFilterFetched(fetchedFilters, filter)) return fetchedFilters;
  return [...fetchedFilters.filter((fetched) => !includesFilter(filter, fetched)), filter];
}

/** `filter` without the events at or before `timeMs`. */
export const startFilterAfter = (filter, timeMs) => ({
  ...filter,
  startMs: Math.max(filter.startMs ?? -Infinity, timeMs + 1),
});
