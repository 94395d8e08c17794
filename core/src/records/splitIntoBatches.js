import { range } from 'd3-array';

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

export const splitIntoBatches = (items, batchSize = MAX_FILTER_VALUE_COUNT) =>
  range(0, items.length, batchSize).map((start) => items.slice(start, start + batchSize));
