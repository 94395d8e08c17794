import {
  bisectRight,
  cumsum,
  deviation,
  least,
  mean,
  min,
  range,
  shuffler,
  sort,
  sum,
} from 'd3-array';
import { randomLcg } from 'd3-random';
import skmeans from 'skmeans';

/** A fixed seed, so that the same layers always give the same zones. */
const RANDOM_SEED = 0.5;
const MAX_SAMPLE_SIZE = 500;
const RESTART_COUNT = 4;
const MAX_ITERATION_COUNT = 15;
/** In standard deviations. Keeps a few extreme cells from taking a cluster of their own. */
const MAX_SCORE = 3;

/** One column of standard scores, or one per class. A missing value gets the column's mean, 0. */
function listFeatures({ values, classCount }) {
  if (classCount) {
    return range(classCount).map((classIndex) => {
      const flags = values.map((value) =>
        Number.isNaN(value) ? NaN : Number(value === classIndex),
      );
      const share = mean(flags);
      return flags.map((flag) => Math.SQRT2 * (flag - share) || 0);
    });
  }
  const center = mean(values);
  const spread = deviation(values);
  const computeScore = (value) =>
    Math.max(-MAX_SCORE, Math.min(MAX_SCORE, (value - center) / spread));
  return [values.map((value) => computeScore(value) || 0)];
}

function computeSquaredDistance(first, second) {
  let total = 0;
  for (let axis = 0; axis < first.length; axis++) {
    const difference = first[axis] - second[axis];
    total += difference * difference;
  }
  return total;
}

/** Seeded k-means++; that of skmeans uses Math.random. Few distinct points give fewer centroids. */
function chooseInitialCentroids(points, clusterCount, random) {
  const centroids = [points[Math.floor(random() * points.length)]];
  while (centroids.length < clusterCount) {
    const weights = cumsum(points, (point) =>
      min(centroids, (centroid) => computeSquaredDistance(point, centroid)),
    );
    const totalWeight = weights[points.length - 1];
    if (totalWeight === 0) break;
    centroids.push(points[bisectRight(weights, random() * totalWeight)]);
  }
  return centroids;
}

function fitCentroids(points, clusterCount, random) {
  const fits = range(RESTART_COUNT).map(() => {
    const centroids = chooseInitialCentroids(points, clusterCount, random);
    return skmeans(points, centroids.length, centroids, MAX_ITERATION_COUNT);
  });
  return least(fits, ({ centroids, idxs }) =>
    sum(points, (point, index) => computeSquaredDistance(point, centroids[idxs[index]])),
  ).centroids;
}

/**
 * Splits `cellIndexes` into k-means clusters over `columns` of `{ values, classCount? }`, fitted on
 * a sample. They are sorted by their mean standard score in `rankColumns`, lowest first.
 */
export function clusterCells(cellIndexes, { columns, rankColumns, clusterCount }) {
  const features = columns.flatMap(listFeatures);
  const getPoint = (cellIndex) => features.map((scores) => scores[cellIndex]);
  const random = randomLcg(RANDOM_SEED);
  const sample = shuffler(random)([...cellIndexes]).slice(0, MAX_SAMPLE_SIZE);
  const centroids = fitCentroids(sample.map(getPoint), clusterCount, random);

  const clusters = centroids.map(() => []);
  for (const cellIndex of cellIndexes) {
    const point = getPoint(cellIndex);
    const distances = centroids.map((centroid) => computeSquaredDistance(point, centroid));
    clusters[distances.indexOf(Math.min(...distances))].push(cellIndex);
  }
  const rankFeatures = rankColumns.flatMap(listFeatures);
  return sort(clusters, (cluster) =>
    sum(rankFeatures, (scores) => mean(cluster, (cellIndex) => scores[cellIndex])),
  );
}
