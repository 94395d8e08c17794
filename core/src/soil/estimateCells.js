import { mean, rollups, sort } from 'd3-array';
import { computeAreaHa, computeInteriorPoint } from '../geometry/index.js';
import { findNearestCellIndex, getBoundaryTest, getGridPosition } from '../grid/index.js';
import { MIN_PATTERN_POINT_COUNT, interpolateSamples } from './interpolateSamples.js';

const computeMeanValue = (samples) => mean(samples, ({ value }) => value) ?? NaN;

/** Where areas overlap, the smaller one gives the value. One smaller than a cell takes that cell. */
function fillAreas(grid, values, samples) {
  const areas = rollups(samples, computeMeanValue, ({ area }) => area);
  return sort(areas, ([area]) => -computeAreaHa(area)).map(([area, value]) => {
    const isInside = getBoundaryTest(area);
    for (const { row, startColumn, length, firstCellIndex } of grid.runs) {
      for (let offset = 0; offset < length; offset++) {
        const centroid = getGridPosition(grid, row + 0.5, startColumn + offset + 0.5);
        if (isInside(centroid[0], centroid[1])) values[firstCellIndex + offset] = value;
      }
    }
    const position = computeInteriorPoint(area);
    values[findNearestCellIndex(grid, position)] = value;
    return { position, value };
  });
}

/** A sample without a position counts only where the others show no pattern. */
function estimateField(grid, samples) {
  const pointSamples = samples.filter(({ position }) => position);
  const createMeanValues = () => new Float64Array(grid.cellCount).fill(computeMeanValue(samples));
  if (pointSamples.length === 0) {
    const basis = samples.length > 0 ? 'wholeField' : 'areas';
    return { basis, values: createMeanValues(), points: [], typicalError: NaN };
  }
  const estimate = interpolateSamples(grid, pointSamples);
  if (estimate.method !== 'mean') return { ...estimate, basis: 'pattern' };
  return {
    ...estimate,
    basis: estimate.points.length < MIN_PATTERN_POINT_COUNT ? 'tooFewPoints' : 'noPattern',
    ...(pointSamples.length < samples.length && { values: createMeanValues() }),
  };
}

/**
 * The cell `values` for `samples` of `{ value, position?, area? }`, and the `points` to draw on
 * them. An `area` takes its samples' mean, and the other samples give the rest of the field. `basis`
 * is 'pattern', 'areas', or the reason for one value: 'noPattern', 'tooFewPoints' or 'wholeField'.
 */
export function estimateCells(grid, samples) {
  const estimate = estimateField(
    grid,
    samples.filter(({ area }) => !area),
  );
  const areaPoints = fillAreas(
    grid,
    estimate.values,
    samples.filter(({ area }) => area),
  );
  return { ...estimate, points: [...estimate.points, ...areaPoints] };
}
