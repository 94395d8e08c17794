import { computeFarmResults, findLatestHarvestYear } from '@barazda/core';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { createFarmSource } from '../seasons/createFarmSource';
import { getPriceListSource } from './priceLists';

/** After the last change to the field list, so that the app's start comes first. */
const DELAY_MS = 2000;
const FIELDS_PER_SLICE = 10;

/**
 * Once the farm has a harvest, stores the prices for offline use and fills the cache of
 * `computeFarmResults`, so that Results opens at once. It computes only while `navigation` has the
 * focus, so never beside an opening field. Returns a function that stops it.
 */
export function startResultsPrefetch(session, navigation) {
  const farm = session.getService(createFarmSource);
  let timer;
  let unsubscribeFromPrices;

  async function prefetchResults() {
    const fields = farm.getState().data ?? [];
    const harvestYear = findLatestHarvestYear(fields);
    if (!harvestYear) return;
    unsubscribeFromPrices ??= getPriceListSource(session).subscribe(() => {});
    const localization = { language: session.services.preferences.getValues().locale };
    for (let start = 0; start < fields.length; start += FIELDS_PER_SLICE) {
      await yieldToEventLoop();
      if (!navigation.isFocused()) return;
      const slice = fields.slice(start, start + FIELDS_PER_SLICE);
      computeFarmResults(slice, { harvestYear, prices: new Map(), localization });
    }
  }

  function schedulePrefetch() {
    clearTimeout(timer);
    timer = setTimeout(prefetchResults, DELAY_MS);
  }

  const unsubscribeFromFarm = farm.subscribe(schedulePrefetch);
  const unsubscribeFromFocus = navigation.addListener('focus', schedulePrefetch);
  schedulePrefetch();
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
    unsubscribeFromFarm();
    unsubscribeFromPrices?.();
  };
}
