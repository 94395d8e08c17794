import { extent, least, range, sum } from 'd3-array';

const LAG_COUNT = 15;
/** Pairs farther apart than this share of the points' diagonal come from the edges alone. */
const CUTOFF_SHARE = 1 / 3;
/** Ranges from one lag to 75 lags, which is beyond the diagonal and stands for a linear trend. */
const RANGES_IN_LAGS = range(75).map((index) => 1.06 ** index);

/** The spherical model's correlation at a distance of `lag` ranges. */
export const computeCorrelation = (lag) => (lag < 1 ? 1 - lag * (1.5 - 0.5 * lag * lag) : 0);

function computeEmpiricalVariogram(points, lagM) {
  const lags = range(LAG_COUNT).map(() => ({ pairCount: 0, distanceSum: 0, squareSum: 0 }));
  points.forEach(({ x, y, value }, index) => {
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const other = points[otherIndex];
      const distanceM = Math.hypot(other.x - x, other.y - y);
      const lag = lags[Math.floor(distanceM / lagM)];
      if (!lag) continue;
      lag.pairCount++;
      lag.distanceSum += distanceM;
      lag.squareSum += (other.value - value) ** 2;
    }
  });
  return lags
    .filter(({ pairCount }) => pairCount > 0)
    .map(({ pairCount, distanceSum, squareSum }) => {
      const distanceM = distanceSum / pairCount;
      // One pair of near neighbours must not outweigh every other lag.
      const weight = pairCount / Math.max(distanceM, lagM / 2) ** 2;
      return { distanceM, semivariance: squareSum / (2 * pairCount), weight };
    });
}

/** At a fixed range the model is linear, so its non-negative optimum is one of three solutions. */
function fitSills(lags, rangeM) {
  const getShape = ({ distanceM }) => 1 - computeCorrelation(distanceM / rangeM);
  const computeMean = (getValue) =>
    sum(lags, (lag) => lag.weight * getValue(lag)) / sum(lags, ({ weight }) => weight);
  const meanShape = computeMean(getShape);
  const meanSemivariance = computeMean(({ semivariance }) => semivariance);
  const meanSquare = computeMean((lag) => getShape(lag) ** 2);
  const meanProduct = computeMean((lag) => getShape(lag) * lag.semivariance);
  const slope = (meanProduct - meanShape * meanSemivariance) / (meanSquare - meanShape ** 2);
  return [
    { nugget: meanSemivariance, partialSill: 0 },
    { nugget: 0, partialSill: meanProduct / meanSquare },
    { nugget: meanSemivariance - slope * meanShape, partialSill: slope },
  ]
    .filter(({ nugget, partialSill }) => nugget >= 0 && partialSill >= 0)
    .map(({ nugget, partialSill }) => ({
      variogram: { nugget, partialSill, rangeM },
      error: computeMean((lag) => (nugget + partialSill * getShape(lag) - lag.semivariance) ** 2),
    }));
}

/**
 * The spherical `{ nugget, partialSill, rangeM }` that fits `points` of `{ x, y, value }` in metres
 * by weighted least squares, or null if they show no spatial correlation.
 */
export function fitVariogram(points) {
  const sizesM = ['x', 'y']
    .map((axis) => extent(points, (point) => point[axis]))
    .map(([low, high]) => high - low);
  const lagM = (CUTOFF_SHARE * Math.hypot(...sizesM)) / LAG_COUNT;
  const lags = computeEmpiricalVariogram(points, lagM);
  const fit = least(
    RANGES_IN_LAGS.flatMap((lagCount) => fitSills(lags, lagCount * lagM)),
    ({ error }) => error,
  );
  return fit?.variogram.partialSill > 0 ? fit.variogram : null;
}
