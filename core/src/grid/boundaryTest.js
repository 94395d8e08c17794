import { computeBounds } from '../geometry/index.js';
import { memoizeByObject } from '../memoizeByObject.js';

const BAND_COUNT = 256;

function createBoundaryTest(boundary) {
  const [, south, , north] = computeBounds(boundary);
  const bandsPerDegree = BAND_COUNT / (north - south);
  const getBandIndex = (latitude) => Math.floor((latitude - south) * bandsPerDegree);
  const bands = Array.from({ length: BAND_COUNT + 1 }, () => []);
  for (const ring of boundary.coordinates) {
    for (let index = 1; index < ring.length; index++) {
      const [low, high] = ring.slice(index - 1, index + 1).sort((start, end) => start[1] - end[1]);
      const slope = (high[0] - low[0]) / (high[1] - low[1]);
      for (let band = getBandIndex(low[1]); band <= getBandIndex(high[1]); band++) {
        bands[band]?.push({ lowLon: low[0], lowLat: low[1], highLat: high[1], slope });
      }
    }
  }
  return (longitude, latitude) => {
    if (!(latitude >= south && latitude <= north)) return false;
    const edges = bands[getBandIndex(latitude)];
    let isInside = false;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index];
      if (latitude < edge.lowLat || latitude >= edge.highLat) continue;
      if (longitude < edge.lowLon + (latitude - edge.lowLat) * edge.slope) isInside = !isInside;
    }
    return isInside;
  };
}

/**
 * Returns `isInside(longitude, latitude)`: ray casting with the edges grouped by latitude band.
 * `containsPosition` visits every edge, which is too slow for a machine's rows in a surveyed
 * boundary of 2,000 vertices.
 */
export const getBoundaryTest = memoizeByObject(createBoundaryTest);
