import { scaleLinear } from 'd3-scale';

/** Gives an empty or single-value domain an extent, so that no coordinate is NaN. */
function widenDomain([low, high]) {
  if (!Number.isFinite(low) || !Number.isFinite(high)) return [0, 1];
  if (high - low > Math.abs(high) * 1e-9) return [low, high];
  const margin = Math.abs(low) / 10 || 1;
  return [low - margin, high + margin];
}

/** Without `tickValues`, the domain is extended to round numbers and gets about `tickCount` ticks. */
export function createChartAxis({ domain, tickValues, tickCount, formatTick }) {
  const scale = scaleLinear().domain(widenDomain(domain));
  const values = tickValues ?? scale.nice(tickCount).ticks(tickCount);
  return { scale, ticks: values.map((value) => ({ value, label: formatTick(value) })) };
}
