import { listYearSeasons } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { matchesSearch } from '../../utils/searchText';
import { sortFields } from '../../utils/sortFields';
import { useLocation } from '../location/useLocation';
import { usePreferences } from '../usePreferences';

const getSearchText = (field, harvestYear) =>
  [
    field.name,
    ...listYearSeasons(field, harvestYear).flatMap(({ crop, variety }) => [crop, variety]),
  ].join(' ');

/**
 * Filters `fields` by name, or by their crop or variety of `harvestYear`, and sorts them.
 * `position` is set for the order 'nearest'.
 */
export function useFieldSearch(fields, harvestYear) {
  const { locale } = usePreferences();
  const { requestFix } = useLocation({ isEnabled: false });
  const [query, setQuery] = useState('');
  const [sorting, setSorting] = useState({ order: 'name', position: null });
  const positioning = useMutation({ mutationFn: () => requestFix() });

  function selectOrder(order) {
    positioning.reset();
    if (order !== 'nearest') {
      setSorting({ order, position: null });
      return;
    }
    // One fix, not a watch: rows must not move under the user's finger.
    positioning.mutate(undefined, { onSuccess: ({ position }) => setSorting({ order, position }) });
  }

  const sortedFields = useMemo(
    () => sortFields(fields, { ...sorting, locale }),
    [fields, sorting, locale],
  );
  const matches = useMemo(
    () =>
      sortedFields.filter(
        (field) => !query || matchesSearch(getSearchText(field, harvestYear), query),
      ),
    [sortedFields, query, harvestYear],
  );

  return {
    fields,
    harvestYear,
    matches,
    query,
    setQuery,
    ...sorting,
    selectOrder,
    isLocating: positioning.isPending,
    locationError: positioning.error,
  };
}
