import { computeFarmResults, getMoneyUnits } from '@barazda/core';
import { useMemo } from 'react';
import { useRecordQueue } from '../sync/useRecordQueue';
import { usePreferences } from '../usePreferences';

const NO_PRICES = new Map();

/** `computeFarmResults` with the device's unsynced weighings, and the year's `moneyUnits`. */
export function useFarmResults(fields, harvestYear, prices = NO_PRICES) {
  const { locale: language, unitSystem } = usePreferences();
  const { items } = useRecordQueue();
  return useMemo(() => {
    const localization = { language, unitSystem };
    const queueItems = items.filter(({ collectionName }) => collectionName === 'events');
    return {
      ...computeFarmResults(fields, { harvestYear, prices, queueItems, localization }),
      moneyUnits: getMoneyUnits(prices, harvestYear, localization),
    };
  }, [fields, harvestYear, prices, items, language, unitSystem]);
}
