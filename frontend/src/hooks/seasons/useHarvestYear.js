import { findFarmYear, isHarvestYear } from '@barazda/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { createStore } from '../../utils/createStore';
import { useSessionService } from '../useSession';

const createYearStore = () => createStore(null);

/**
 * `[harvestYear, setHarvestYear]`, shared by the farm's screens. Until the user chooses, it is the
 * route's `year`, which a reload keeps, or else the year that most `fields` are in.
 */
export function useHarvestYear(fields) {
  const navigation = useNavigation();
  const store = useSessionService(createYearStore);
  const chosenYear = useSyncExternalStore(store.subscribe, store.getState);
  const routeYear = Number(useRoute().params?.year);
  const setHarvestYear = useCallback(
    (year) => {
      store.setState(year);
      navigation.setParams({ year: String(year) });
    },
    [store, navigation],
  );
  const harvestYear =
    chosenYear ?? (isHarvestYear(routeYear) ? routeYear : findFarmYear(fields, Date.now()));
  return [harvestYear, setHarvestYear];
}
