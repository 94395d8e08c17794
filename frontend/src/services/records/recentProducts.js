import { group, sort } from 'd3-array';
import { normalizeSearchText } from '../../utils/searchText';
import { createCache } from '../cache/createCache';
import { getFieldCacheKey } from '../cache/storageKeys';

const MAX_PRODUCT_COUNT = 100;

const getProductsKey = (fieldId) => getFieldCacheKey(fieldId, 'recentProducts');

/** The latest of each product's `{ product, occurredAt, ... }` uses, newest first. */
export function selectLatestUses(productUses) {
  const newestFirst = sort(
    productUses.filter((use) => use.product),
    (use) => -use.occurredAt,
  );
  const usesByProduct = group(newestFirst, (use) => normalizeSearchText(use.product));
  return Array.from(usesByProduct.values(), ([latestUse]) => latestUse).slice(0, MAX_PRODUCT_COUNT);
}

export function storeProductUses(session, fieldId, productUses) {
  return session.getService(createCache).write(getProductsKey(fieldId), productUses);
}

export async function loadProductUses(session, fieldIds) {
  const cache = session.getService(createCache);
  const storedLists = await Promise.all(
    fieldIds.map((fieldId) => cache.read(getProductsKey(fieldId))),
  );
  return storedLists.flatMap((productUses) => productUses ?? []);
}
