import { findFarmYear, findLatestHarvestYear, isHarvestYear } from '@barazda/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

/** `[harvestYear, setHarvestYear]`: the route's `year`, or else the year of the latest harvest. */
export function useResultsYear(fields) {
  const navigation = useNavigation();
  const routeYear = Number(useRoute().params?.year);
  const harvestYear = useMemo(
    () =>
      isHarvestYear(routeYear)
        ? routeYear
        : (findLatestHarvestYear(fields) ?? findFarmYear(fields, Date.now())),
    [routeYear, fields],
  );
  const setHarvestYear = useCallback(
    (year) => navigation.setParams({ year: String(year) }),
    [navigation],
  );
  return [harvestYear, setHarvestYear];
}
