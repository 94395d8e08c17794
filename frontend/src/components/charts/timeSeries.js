import { DAY_MS, convertWallTimeToUtc, getZoneOffsetMs } from '@barazda/core';
import { extent } from 'd3-array';
import { scaleUtc } from 'd3-scale';

/** Runs of points with a value, broken at each missing value and each gap over `maxGapMs`. */
export function splitAtGaps(points, maxGapMs = Infinity) {
  const segments = [];
  points.forEach((point, index) => {
    if (!Number.isFinite(point.value)) return;
    const previous = points[index - 1];
    const isConnected =
      Number.isFinite(previous?.value) && point.timeMs - previous.timeMs <= maxGapMs;
    if (isConnected) segments.at(-1).push(point);
    else segments.push([point]);
  });
  return segments;
}

/** The extent of `timesMs`, with a day on each side of a single time. */
export function computeTimeDomain(timesMs) {
  const [startMs = 0, endMs = 0] = extent(timesMs);
  return startMs === endMs ? [startMs - DAY_MS, endMs + DAY_MS] : [startMs, endMs];
}

/** About `tickCount` times that are round on the clock of `timeZone`. */
export function computeTimeTicks(timeDomain, timeZone, tickCount) {
  const wallDomain = timeDomain.map((timeMs) => timeMs + getZoneOffsetMs(timeMs, timeZone));
  const wallTicks = scaleUtc().domain(wallDomain).ticks(tickCount);
  // The hour that daylight saving skips maps to the same time as the next one.
  return [
    ...new Set(wallTicks.map((wallTick) => convertWallTimeToUtc(wallTick.getTime(), timeZone))),
  ];
}
