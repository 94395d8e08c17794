import { max, mean, range, sum } from 'd3-array';
import { RADIANS_PER_DEGREE, createLocalFrame } from '../geometry/index.js';
import { getBoundaryTest } from '../grid/boundaryTest.js';

export const EYE_HEIGHT_M = 1.6;

const RAISED_HEIGHTS_M = [10, 15, 20, 30, 40, 50, 60, 80, 100, 150, 200, 300, 500];
const BEARINGS = range(0, 360, 10).map((degrees) => degrees * RADIANS_PER_DEGREE);
const ROW_COUNT = 16;
/** Less of the picture below the horizon, in every direction, is a thin band. */
const MIN_READABLE_SHARE = 0.5;
/** Rising spreads out the far cells, which is worth this much of the greatest coverage. */
const MIN_RELATIVE_COVERAGE = 0.85;

/**
 * Returns the `raisedHeightM` from which the field is best seen above `position`, and whether it
 * `isThinBand` at eye height. `halfHeightTangent` is tan(half the vertical field of view).
 */
export function chooseViewpoint(boundary, position, halfHeightTangent) {
  const rowTangents = range(0.5, ROW_COUNT).map((row) => (halfHeightTangent * row) / ROW_COUNT);
  const isInField = getBoundaryTest(boundary);
  const { toPosition } = createLocalFrame(position);
  const listCoveredShares = (heightM) =>
    BEARINGS.map((bearing) =>
      mean(rowTangents, (tangent) => {
        const distanceM = heightM / tangent;
        const offset = [distanceM * Math.sin(bearing), distanceM * Math.cos(bearing)];
        return isInField(...toPosition(offset)) ? 1 : 0;
      }),
    );
  const coverages = RAISED_HEIGHTS_M.map((heightM) => sum(listCoveredShares(heightM)));
  const minCoverage = MIN_RELATIVE_COVERAGE * max(coverages);
  const suitableHeightsM = RAISED_HEIGHTS_M.filter((_, index) => coverages[index] > minCoverage);
  return {
    raisedHeightM: suitableHeightsM.at(-1) ?? RAISED_HEIGHTS_M[0],
    isThinBand: max(listCoveredShares(EYE_HEIGHT_M)) < MIN_READABLE_SHARE,
  };
}
