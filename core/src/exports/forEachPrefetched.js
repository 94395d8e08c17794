const PREFETCH_COUNT = 4;

/**
 * Awaits `consumeValue(await loadValue(item), item, index)` for each item in order. Only
 * `prefetchCount` values are loading or waiting at a time, which hides latency and bounds memory.
 */
export async function forEachPrefetched(
  items,
  loadValue,
  consumeValue,
  prefetchCount = PREFETCH_COUNT,
) {
  const promises = [];
  for (let index = 0; index < items.length; index++) {
    while (promises.length < Math.min(prefetchCount, items.length - index)) {
      const promise = loadValue(items[index + promises.length]);
      // A rejection is thrown in its turn, or not at all if an earlier one ends the loop.
      promise.catch(() => {});
      promises.push(promise);
    }
    await consumeValue(await promises.shift(), items[index], index);
  }
}
