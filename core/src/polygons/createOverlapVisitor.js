import { group, range } from 'd3-array';
import { findCellIndexAt, getCellGround } from '../grid/index.js';
import { clipRing, computeSignedArea, convertToGridRings } from '../spatial/rings.js';

// Lengths in this file are in cells.

const MIN_AREA = 1e-10;
/** Of a cell or a smaller shape. Less is rounding, where the shape only shares an edge with it. */
const MIN_OVERLAP_SHARE = 5e-5;

const clipRings = (rings, plane) =>
  rings.map((ring) => clipRing(ring, plane)).filter((ring) => ring.length > 2);

const sumAreas = (rings) => rings.reduce((total, ring) => total + computeSignedArea(ring), 0);

/** The half-plane beyond `value` on `axis` if `side` is 1, and before it if -1. */
const createAxisPlane = (axis, value, side) => ({
  a: axis === 0 ? side : 0,
  b: axis === 1 ? side : 0,
  c: 0,
  d: -side * value,
});

const createEdgePlane = ([startX, startY], [endX, endY], side) => ({
  a: side * (startY - endY),
  b: side * (endX - startX),
  c: 0,
  d: side * (startX * endY - endX * startY),
});

const listBoxPlanes = (left, top, right, bottom) => [
  createAxisPlane(0, left, 1),
  createAxisPlane(1, top, 1),
  createAxisPlane(0, right, -1),
  createAxisPlane(1, bottom, -1),
];

/** The part of `rings` in one column of the grid if `axis` is 0, and in one row if 1. */
const clipToBand = (rings, axis, index) =>
  clipRings(
    clipRings(rings, createAxisPlane(axis, index, 1)),
    createAxisPlane(axis, index + 1, -1),
  );

function measureClippedArea(rings, planes) {
  let area = 0;
  for (let ring of rings) {
    for (let index = 0; index < planes.length && ring.length > 2; index++)
      ring = clipRing(ring, planes[index]);
    if (ring.length > 2) area += computeSignedArea(ring);
  }
  return area;
}

/** Any ring is the signed sum of a fan of triangles, and a triangle is convex enough to clip by. */
function listTriangles(ring, cellIndex) {
  return range(2, ring.length).flatMap((index) => {
    const corners = [ring[0], ring[index - 1], ring[index]];
    const area = computeSignedArea(corners);
    if (Math.abs(area) < MIN_AREA) return [];
    const sign = Math.sign(area);
    const planes = corners.map((end, side) => createEdgePlane(corners.at(side - 1), end, sign));
    return { cellIndex, sign, planes };
  });
}

/** Returns `listGroundParts(row, column)`: the `[cellIndex, triangles]` of a square at the edge. */
function createGroundLister(grid) {
  const boundaryRings = convertToGridRings(grid, grid.boundary);
  const getKey = ({ row, column }) => row * grid.columnCount + column;
  const extensionsBySquare = group(getCellGround(grid).extensions, getKey);
  const ringsByColumn = new Map();
  const partsBySquare = new Map();
  return (row, column) => {
    const key = getKey({ row, column });
    const cellIndex = findCellIndexAt(grid, row, column);
    if (cellIndex < 0 && !extensionsBySquare.has(key)) return [];
    if (!partsBySquare.has(key)) {
      if (!ringsByColumn.has(column))
        ringsByColumn.set(column, clipToBand(boundaryRings, 0, column));
      const rings = clipToBand(ringsByColumn.get(column), 1, row);
      const triangles = rings.flatMap((ring) =>
        cellIndex >= 0
          ? listTriangles(ring, cellIndex)
          : extensionsBySquare
              .get(key)
              .flatMap((extension) =>
                listTriangles(extension.clipToCell(ring), extension.cellIndex),
              ),
      );
      partsBySquare.set(key, [...group(triangles, (triangle) => triangle.cellIndex)]);
    }
    return partsBySquare.get(key);
  };
}

/**
 * Returns `visitOverlaps(shape, visit)`, which calls `visit(cellIndex, area)` with the exact area,
 * in cells, that the shape covers of each cell's ground. An edge cell's area can come in parts.
 */
export function createOverlapVisitor(grid) {
  const { origin, lonStep, latStep, rowCount, columnCount } = grid;
  const { squareFlags } = getCellGround(grid);
  const listGroundParts = createGroundLister(grid);
  const gridPlanes = listBoxPlanes(0, 0, columnCount, rowCount);

  function visitSquare(rings, area, [column, row], visit) {
    const squareIndex = findCellIndexAt(grid, row, column);
    if (squareFlags[squareIndex]) return visit(squareIndex, area);
    for (const [cellIndex, triangles] of listGroundParts(row, column)) {
      let groundArea = 0;
      for (const { sign, planes } of triangles)
        groundArea += sign * measureClippedArea(rings, planes);
      if (Math.abs(groundArea) > MIN_AREA) visit(cellIndex, Math.abs(groundArea));
    }
  }

  /** Halves the `[left, top, right, bottom]` that holds `rings`, until it is one square. */
  function visitBox(rings, box, visit) {
    const area = Math.abs(sumAreas(rings));
    if (!(area > MIN_AREA)) return;
    const axis = box[2] - box[0] > box[3] - box[1] ? 0 : 1;
    if (box[axis + 2] - box[axis] <= 1) return visitSquare(rings, area, box, visit);
    const middle = (box[axis] + box[axis + 2]) >> 1;
    for (const side of [-1, 1]) {
      const half = [...box];
      half[side > 0 ? axis : axis + 2] = middle;
      visitBox(clipRings(rings, createAxisPlane(axis, middle, side)), half, visit);
    }
  }

  return (shape, visit) => {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    const rings = shape.map((coordinates) => {
      const ring = [];
      for (let index = 0; index < coordinates.length; index += 2) {
        const x = (coordinates[index] - origin[0]) / lonStep;
        const y = (origin[1] - coordinates[index + 1]) / latStep;
        left = Math.min(left, Math.floor(x));
        top = Math.min(top, Math.floor(y));
        right = Math.max(right, Math.ceil(x));
        bottom = Math.max(bottom, Math.ceil(y));
        ring.push([x, y, 0, false]);
      }
      return ring;
    });
    const minArea = MIN_OVERLAP_SHARE * Math.min(1, Math.abs(sumAreas(rings)));
    const isOnGrid = left >= 0 && top >= 0 && right <= columnCount && bottom <= rowCount;
    visitBox(
      isOnGrid ? rings : gridPlanes.reduce(clipRings, rings),
      [
        Math.max(0, left),
        Math.max(0, top),
        Math.min(columnCount, right),
        Math.min(rowCount, bottom),
      ],
      (cellIndex, area) => area > minArea && visit(cellIndex, area),
    );
  };
}
