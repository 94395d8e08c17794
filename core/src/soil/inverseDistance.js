/** In m². Keeps the weight finite in a cell whose centroid is on a point. */
const MIN_SQUARED_DISTANCE = 1e-6;

/** Inverse distance weighting with power 2, with the members of `createKrigingModel`. */
export function createInverseDistanceModel(points) {
  function predictValue(x, y, omittedPoint) {
    let weightSum = 0;
    let weightedSum = 0;
    for (let index = 0, { length } = points; index < length; index++) {
      const point = points[index];
      if (point === omittedPoint) continue;
      const deltaX = point.x - x;
      const deltaY = point.y - y;
      const weight = 1 / (deltaX * deltaX + deltaY * deltaY + MIN_SQUARED_DISTANCE);
      weightSum += weight;
      weightedSum += weight * point.value;
    }
    return weightedSum / weightSum;
  }

  return {
    method: 'inverseDistance',
    residuals: points.map((point) => point.value - predictValue(point.x, point.y, point)),
    predictValue,
  };
}
