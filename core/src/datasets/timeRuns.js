import { median, quantile } from 'd3-array';
import { DAY_MS } from '../time/index.js';

/** A gap this many times the usual step has room for a row that the file lacks. */
const GAP_FACTOR = 1.5;
const MAX_RUN_COUNT = 100;

/** The closed intervals `[firstMs, lastMs]` in which ascending `times` have no gap. */
export function computeTimeRuns(times) {
  const steps = times.map((timeMs, index) => timeMs - times[index - 1]).filter((step) => step > 0);
  const usualGapMs = GAP_FACTOR * Math.min(median(steps) ?? 0, DAY_MS);
  // An irregular logger is split at its longest gaps only, which bounds the manifest.
  const longGapMs =
    steps.length > MAX_RUN_COUNT ? quantile(steps, 1 - MAX_RUN_COUNT / steps.length) : 0;
  const maxStepMs = Math.max(usualGapMs, longGapMs);
  const runs = [];
  for (const timeMs of times) {
    const run = runs[runs.length - 1];
    if (run && timeMs - run[1] <= maxStepMs) run[1] = timeMs;
    else runs.push([timeMs, timeMs]);
  }
  return runs;
}
