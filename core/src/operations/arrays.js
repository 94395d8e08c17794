import { quantileSorted, sum } from 'd3-array';

const MAX_SAMPLE_COUNT = 2000;
/** An irrational step does not fall into the rhythm of sections or passes. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** The median of a typed array without NaN, which it sorts, or NaN if it is empty. */
export const computeMedian = (values) => quantileSorted(values.sort(), 0.5) ?? NaN;

/** The median of `getValue(index)` over a bounded sample of `count` indexes; NaN is skipped. */
export function estimateMedian(count, getValue) {
  const sampleCount = Math.min(count, MAX_SAMPLE_COUNT);
  const sample = new Float64Array(sampleCount);
  let valueCount = 0;
  for (let step = 0; step < sampleCount; step++) {
    const index = count === sampleCount ? step : Math.floor(((step * GOLDEN_RATIO) % 1) * count);
    sample[valueCount] = getValue(index);
    if (!Number.isNaN(sample[valueCount])) valueCount++;
  }
  return computeMedian(sample.subarray(0, valueCount));
}

/** Each sample moves on to the next positive value, so a column of mostly zeros has one too. */
export function estimatePositiveMedian(values) {
  const step = Math.ceil(values.length / MAX_SAMPLE_COUNT);
  const sample = [];
  for (let index = 0; index < values.length; index += values[index] > 0 ? step : 1) {
    if (values[index] > 0) sample.push(values[index]);
  }
  return computeMedian(new Float64Array(sample));
}

// Code that runs for every row uses plain loops. The callbacks of typed arrays and of d3 allocate
// each number that they pass, which triples the time. The objects that such loops read do not start
// with a spread: V8 gives each of those a new hidden class, and then compiles the loop again.

/** The sum of `values`, or of those whose `flags` are set. NaN is skipped. */
export function sumValues(values, flags) {
  let total = 0;
  for (let index = 0; index < values.length; index++) {
    if (!flags || flags[index]) total += values[index] || 0;
  }
  return total;
}

export function createFlags(count, getFlags) {
  const flags = new Uint8Array(count);
  for (let index = 0; index < count; index++) flags[index] = Number(getFlags(index));
  return flags;
}

export function listIndexes(count) {
  const indexes = new Int32Array(count);
  for (let index = 0; index < count; index++) indexes[index] = index;
  return indexes;
}

/** The indexes at which `flags` are set. */
export function listFlaggedIndexes(flags) {
  const indexes = new Int32Array(flags.length);
  let count = 0;
  for (let index = 0; index < flags.length; index++) if (flags[index]) indexes[count++] = index;
  return indexes.subarray(0, count);
}

export function isAscending(values) {
  for (let index = 1; index < values.length; index++)
    if (values[index] < values[index - 1]) return false;
  return true;
}

/** A stable counting sort of `indexes` by their `keys`, which are integers from 0 to `maxKey`. */
export function sortByKeys(indexes, keys, maxKey) {
  if (maxKey === 0) return indexes;
  const offsets = new Int32Array(maxKey + 2);
  for (let index = 0; index < indexes.length; index++) offsets[keys[indexes[index]] + 1]++;
  for (let key = 1; key < offsets.length; key++) offsets[key] += offsets[key - 1];
  const sorted = new Int32Array(indexes.length);
  for (let index = 0; index < indexes.length; index++)
    sorted[offsets[keys[indexes[index]]]++] = indexes[index];
  return sorted;
}

/** Joins objects of typed arrays key by key. */
export function concatenateColumns(tables) {
  if (tables.length === 1) return tables[0];
  const concatenate = ([name, { constructor: ArrayType }]) => {
    const values = new ArrayType(sum(tables, (table) => table[name].length));
    let offset = 0;
    for (const table of tables) {
      values.set(table[name], offset);
      offset += table[name].length;
    }
    return [name, values];
  };
  return Object.fromEntries(Object.entries(tables[0]).map(concatenate));
}

/** The `[startIndex, endIndex)` of each run of equal `keys` whose indexes satisfy `isIncluded`. */
export function listRuns(keys, isIncluded) {
  const runs = [];
  for (let start = 0, end = 1; start < keys.length; start = end++) {
    if (isIncluded && !isIncluded(start)) continue;
    while (end < keys.length && keys[end] === keys[start] && (!isIncluded || isIncluded(end)))
      end++;
    runs.push([start, end]);
  }
  return runs;
}
