import { least, max, median, min, range } from 'd3-array';
import { createLocalFrame } from '../geometry/index.js';
import { findNearestCellIndex, getCell, measureCells } from '../grid/index.js';
import { sortByWalkingOrder } from '../location/sortByWalkingOrder.js';
import { getDisplayConversion } from '../units/index.js';
import { findSpots } from '../zones/index.js';
import { NEIGHBOR_COUNT, getNeighbors } from '../zones/neighbors.js';

const SPOT_COUNT = 5;
/** Beyond the radius of a spot, and still a short walk from it. */
const REFERENCE_DISTANCE_M = 150;

/** Zones and stability classes are ranked by their levels. Other classes have no order. */
function convertToRankedLayer(layer) {
  const { levels, values } = layer;
  return levels
    ? { ...layer, scaleType: 'continuous', values: values.map((value) => levels[value]) }
    : layer;
}

/** A cell that, with most of its neighbours, does not lie on the `direction` side of the median. */
function findOrdinaryGround({ values }, grid, direction, spots) {
  const fieldMedian = median(values);
  const isSound = (index) =>
    direction === 'low' ? values[index] >= fieldMedian : values[index] <= fieldMedian;
  const neighbors = getNeighbors(grid);
  const cellIndexes = range(grid.cellCount).filter(isSound);
  const neighborCounts = cellIndexes.map(
    (index) =>
      neighbors.subarray(index * NEIGHBOR_COUNT, (index + 1) * NEIGHBOR_COUNT).filter(isSound)
        .length,
  );
  const maxNeighborCount = max(neighborCounts);
  const spotCells = spots.map(({ position }) =>
    getCell(grid, findNearestCellIndex(grid, position)),
  );
  const computeSpotDistanceM = ({ row, column }) =>
    grid.cellSizeM * min(spotCells, (cell) => Math.hypot(cell.row - row, cell.column - column));
  const cellIndex = least(
    cellIndexes.filter((_, index) => neighborCounts[index] === maxNeighborCount),
    (index) => Math.abs(computeSpotDistanceM(getCell(grid, index)) - REFERENCE_DISTANCE_M),
  );
  return { position: getCell(grid, cellIndex).centroid, mean: values[cellIndex] };
}

/** Up to five spots and, after them, one reference. Empty if no spot stands out. */
function findStops(layer, grid) {
  // What is worth a look in the relief is its steepest slopes and deepest hollows.
  const [direction, referenceDirection] = layer.relief ? ['high', 'low'] : ['low', 'high'];
  const spots = findSpots(layer, grid, { direction, count: SPOT_COUNT });
  if (spots.length === 0) return [];
  const reference =
    findSpots(layer, grid, { direction: referenceDirection, count: 1 })[0] ??
    findOrdinaryGround(layer, grid, direction, spots);
  const kind = spots.some((spot) => spot.kind === 'weak') ? 'strong' : 'reference';
  return [...spots, { ...reference, kind }];
}

/**
 * A round through the spots of `layer`, whose values are in `unitSystem`, in walking order from any
 * `startPosition`; null if no spot stands out. The round's values are in the metric's own unit.
 */
export function proposeRound(layer, grid, { unitSystem = 'metric', startPosition } = {}) {
  const { metric, selection, values, categories, bushelWeightLb } = layer;
  const { toLocal } = createLocalFrame(grid.origin);
  function createPoint(stop) {
    const [x, y] = toLocal(stop.position);
    return { ...stop, x, y };
  }
  const points = findStops(convertToRankedLayer(layer), grid).map(createPoint);
  if (points.length === 0) return null;

  const { invert } = getDisplayConversion(metric.unit, unitSystem, bushelWeightLb);
  const start = startPosition && createPoint({ position: startPosition });
  const stops = sortByWalkingOrder(points, start).map(({ kind, position, areaHa, mean }) => ({
    kind,
    position,
    areaHa,
    ...(categories
      ? { category: categories[values[findNearestCellIndex(grid, position)]] }
      : { mean: invert(mean) }),
  }));
  const fieldMean = categories ? undefined : invert(measureCells(grid, values).mean);
  return { selection, unit: metric.unit, bushelWeightLb, fieldMean, stops };
}
