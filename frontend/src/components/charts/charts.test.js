import { createChartAxis } from './createChartAxis';
import { computeTimeTicks, splitAtGaps } from './timeSeries';

test('a line breaks at missing values and long gaps, but not at zero', () => {
  const points = [
    [1, 5],
    [2, 0],
    [3, null],
    [4, 6],
    [5, NaN],
    [6, 7],
    [9, 8],
  ].map(([timeMs, value]) => ({ timeMs, value }));
  const segmentValues = splitAtGaps(points, 2).map((segment) => segment.map(({ value }) => value));
  expect(segmentValues).toEqual([[5, 0], [6], [7], [8]]);
});

test('time ticks stay on local midnight across a daylight saving change', () => {
  const timeDomain = ['2026-03-27T12:00Z', '2026-03-31T12:00Z'].map(Date.parse);
  expect(computeTimeTicks(timeDomain, 'Europe/Budapest', 4)).toEqual(
    ['2026-03-27T23:00Z', '2026-03-28T23:00Z', '2026-03-29T22:00Z', '2026-03-30T22:00Z'].map(
      Date.parse,
    ),
  );
});

test.each([
  [5, 5],
  [0, 0],
  [undefined, undefined],
])('the domain [%s, %s] gets an extent', (low, high) => {
  const { scale, ticks } = createChartAxis({
    domain: [low, high],
    tickCount: 4,
    formatTick: String,
  });
  expect(scale.domain()[1]).toBeGreaterThan(scale.domain()[0]);
  expect(ticks.length).toBeGreaterThan(1);
});
