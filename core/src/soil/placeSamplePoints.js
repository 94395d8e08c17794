import { extent, group, least, maxIndex, mean, minIndex, range, sort } from 'd3-array';
import {
  RADIANS_PER_DEGREE,
  computeAreaHa,
  computeDistanceM,
  createLocalFrame,
  findNearestEdgePosition,
} from '../geometry/index.js';
import {
  buildGrid,
  findNearestCellIndex,
  getBoundaryTest,
  getGridPosition,
} from '../grid/index.js';
import { sortByWalkingOrder } from '../location/sortByWalkingOrder.js';

const CANDIDATE_COUNT = 4000;
/** Ground that fills this share of its rectangle keeps straight rows of points. */
const MIN_RECTANGLE_SHARE = 0.85;
const MAX_STEP_COUNT = 8;
/** In steps times points. The preview follows each typed digit, on a phone without a JIT. */
const RELAXATION_BUDGET = 160;
/** A headland's soil is not the field's. Narrow ground takes the first clearance that fits. */
const CLEARANCES_M = [20, 10, 5];

const getDirection = (degrees) => [
  Math.cos(degrees * RADIANS_PER_DEGREE),
  Math.sin(degrees * RADIANS_PER_DEGREE),
];
const PROBE_DIRECTIONS = range(0, 360, 45).map(getDirection);

function computeSpan(items, getValue) {
  const [low, high] = extent(items, getValue);
  return high - low;
}

/** A plane in metres whose axes follow the sides of the smallest rectangle around the field. */
function createAlignedFrame(fineGrid) {
  const frame = createLocalFrame(fineGrid.origin);
  const edgePoints = fineGrid.runs.flatMap(({ row, startColumn, length }) =>
    [0, length].map((offset) =>
      frame.toLocal(getGridPosition(fineGrid, row, startColumn + offset)),
    ),
  );
  const [cosine, sine] = least(
    range(0, 90, 2).map(getDirection),
    ([cos, sin]) =>
      computeSpan(edgePoints, (point) => point[0] * cos + point[1] * sin) *
      computeSpan(edgePoints, (point) => point[1] * cos - point[0] * sin),
  );
  return {
    toPoint(position) {
      const [east, north] = frame.toLocal(position);
      return { x: east * cosine + north * sine, y: north * cosine - east * sine, position };
    },
    toPosition: (x, y) => frame.toPosition([x * cosine - y * sine, x * sine + y * cosine]),
  };
}

const computeCenter = (points) => ['x', 'y'].map((axis) => mean(points, (point) => point[axis]));

/** Lloyd's algorithm, which makes the parts of an irregular shape compact. */
function relaxParts(parts, stepCount) {
  if (stepCount < 1) return parts;
  const centers = parts.map(computeCenter);
  const newParts = parts.map(() => []);
  for (const point of parts.flat()) {
    const { x, y } = point;
    newParts[minIndex(centers, (center) => (center[0] - x) ** 2 + (center[1] - y) ** 2)].push(
      point,
    );
  }
  return newParts.every(({ length }) => length > 0) ? relaxParts(newParts, stepCount - 1) : parts;
}

/** Divides `points` into `partCount` compact parts: into equal strips, and then each strip. */
function divideGround(points, partCount, { spacingM, stepCount }) {
  const getLengthM = (axis) => computeSpan(points, (point) => point[axis]) + spacingM;
  const [shortAxis, longAxis] = sort(['x', 'y'], getLengthM);
  const partSideM = spacingM * Math.sqrt(points.length / partCount);
  const stripCount = Math.min(partCount, Math.round(getLengthM(longAxis) / partSideM));
  const sliceShare = (items, start, end, total) =>
    items.slice((items.length * start) / total, (items.length * end) / total);
  const sortedPoints = sort(points, (point) => point[longAxis]);
  const parts = range(stripCount).flatMap((stripIndex) => {
    const [start, end] = [stripIndex, stripIndex + 1].map((index) =>
      Math.round((index * partCount) / stripCount),
    );
    const strip = sort(
      sliceShare(sortedPoints, start, end, partCount),
      (point) => point[shortAxis],
    );
    return range(end - start).map((index) => sliceShare(strip, index, index + 1, end - start));
  });
  const filledShare = (points.length * spacingM ** 2) / (getLengthM('x') * getLengthM('y'));
  return filledShare >= MIN_RECTANGLE_SHARE ? parts : relaxParts(parts, stepCount);
}

/** Each zone gets one point, and the others go to whichever zone has the most ground per point. */
function allocatePoints(zones, pointCount) {
  const counts = zones.map(() => 1);
  for (let total = zones.length; total < pointCount; total++)
    counts[maxIndex(zones, (points, index) => points.length / (counts[index] + 0.5))]++;
  return counts;
}

/**
 * `pointCount` positions in walking order, each in the middle of its share of the field and
 * clear of its edges and holes. With `zoneIndexes`, one for each cell of `grid`, the points are
 * shared among the zones by area, at least one each, and keep clear of the zones' edges too.
 */
export function placeSamplePoints(grid, pointCount, zoneIndexes) {
  const { boundary } = grid;
  const spacingM = Math.sqrt((computeAreaHa(boundary) * 10_000) / CANDIDATE_COUNT);
  const fineGrid = buildGrid(boundary, spacingM);
  const frame = createAlignedFrame(fineGrid);
  const isInside = getBoundaryTest(boundary);
  const getZone = (position) => zoneIndexes?.[findNearestCellIndex(grid, position)];
  const candidates = fineGrid.runs.flatMap(({ row, startColumn, length }) =>
    range(length).map((offset) =>
      frame.toPoint(getGridPosition(fineGrid, row + 0.5, startColumn + offset + 0.5)),
    ),
  );

  // The probes rule out most candidates before the exact test, which visits every vertex.
  const isClear = ({ x, y, position }, clearanceM) =>
    PROBE_DIRECTIONS.every((direction) => {
      const probe = frame.toPosition(x + clearanceM * direction[0], y + clearanceM * direction[1]);
      return isInside(probe[0], probe[1]) && getZone(probe) === getZone(position);
    }) && computeDistanceM(position, findNearestEdgePosition(boundary, position)) >= clearanceM;

  const points = new Set();
  /** A sliver along an edge gets the nearest clear point of its zone. */
  function choosePoint(part, zone) {
    const [centerX, centerY] = computeCenter(part);
    const sortByDistance = (ground) =>
      sort(ground, ({ x, y }) => Math.hypot(x - centerX, y - centerY));
    for (const ground of [part, zone]) {
      const unusedPoints = sortByDistance(ground).filter((point) => !points.has(point));
      for (const clearanceM of CLEARANCES_M) {
        const point = unusedPoints.find((candidate) => isClear(candidate, clearanceM));
        if (point) return point;
      }
    }
    return sortByDistance(part)[0];
  }

  const zones = [...group(candidates, ({ position }) => getZone(position)).values()];
  const stepCount = Math.min(MAX_STEP_COUNT, RELAXATION_BUDGET / pointCount);
  allocatePoints(zones, pointCount).forEach((count, index) => {
    for (const part of divideGround(zones[index], count, { spacingM, stepCount }))
      points.add(choosePoint(part, zones[index]));
  });
  return sortByWalkingOrder(points).map(({ position }) =>
    position.map((degrees) => Number(degrees.toFixed(7))),
  );
}
