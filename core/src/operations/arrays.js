import { median, sum } from 'd3-array';

const MAX_SAMPLE_COUNT = 2000;
/** An irrational step does not fall into the rhythm of sections or passes. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** The median of `getValue(index)` over a bounded sample of `count` indexes; NaN is skipped. */
export function estimateMedian(count, getValue) {
  const sampleCount = Math.min(count, MAX_SAMPLE_COUNT);
  const getIndex = (step) =>
    count === sampleCount ? step : Math.floor(((step * GOLDEN_RATIO) % 1) * count);
  return median(Array.from({ length: sampleCount }, (_, step) => getValue(getIndex(step)))) ?? NaN;
}

/** Each sample moves on to the next positive value, so a column of mostly zeros has one too. */
export function estimatePositiveMedian(values) {
  const step = Math.ceil(values.length / MAX_SAMPLE_COUNT);
  const sample = [];
  for (let index = 0; index < values.length; index += values[index] > 0 ? step : 1) {
    if (values[index] > 0) sample.push(values[index]);
  }
  return median(sample) ?? NaN;
}

// Code that runs for every row uses plain loops. The callbacks of typed arrays and of d3 allocate
// each number that they pass, which triples the time.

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
