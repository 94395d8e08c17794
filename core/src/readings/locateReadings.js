import { computeBounds } from '../geometry/index.js';
import { findCellIndex } from '../grid/index.js';

export const OUTSIDE_GRID = -1;
export const WHOLE_FIELD = -2;

const BAND_COUNT = 256;
const boundaryTests = new WeakMap();

/**
 * Ray casting with the edges grouped by latitude band. `containsPosition` visits every edge, which
 * is too slow for 100,000 readings in a surveyed boundary of 2,000 vertices.
 */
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
    if (latitude < south || latitude > north) return false;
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
 * Adds two columns: `cellIndexes` (a cell, OUTSIDE_GRID or WHOLE_FIELD) and `fieldFlags` (1 for a
 * reading inside the boundary or without coordinates). They differ along the boundary, which cuts
 * through cells.
 */
export function locateReadings(readings, boundary, grid) {
  if (!boundaryTests.has(boundary)) boundaryTests.set(boundary, createBoundaryTest(boundary));
  const isInsideBoundary = boundaryTests.get(boundary);
  const { longitudes, latitudes } = readings;
  const cellIndexes = new Int32Array(longitudes.length).fill(WHOLE_FIELD);
  const fieldFlags = new Uint8Array(longitudes.length).fill(1);
  for (let index = 0; index < longitudes.length; index++) {
    const longitude = longitudes[index];
    if (Number.isNaN(longitude)) continue;
    cellIndexes[index] = findCellIndex(grid, longitude, latitudes[index]);
    if (!isInsideBoundary(longitude, latitudes[index])) fieldFlags[index] = 0;
  }
  return { ...readings, cellIndexes, fieldFlags };
}
