import { findCellIndexAt, findNearestCell, getCellGround } from '../grid/index.js';
import { memoizeByObject } from '../memoizeByObject.js';
import { convertToGridRings } from '../spatial/rings.js';
import { NO_DATA_CLASS } from './createLayer.js';

/** How far beyond an edge, relative to its length, the neighbouring ground is looked up. */
const EDGE_PROBE_FRACTION = 1e-4;

const formatPoint = ([x, y]) => `${Math.round(x * 1000) / 1000} ${Math.round(y * 1000) / 1000}`;
const formatRing = (ring) => `M${ring.map(formatPoint).join('L')}z`;

const getExtensionPaths = memoizeByObject((grid) =>
  getCellGround(grid).extensions.map(({ cellIndex, ring }) => ({
    cellIndex,
    path: formatRing(ring),
  })),
);

/** The SVG path, in cell units, to which the other paths are clipped. Holes wind the other way. */
export function buildGridClipPath(grid) {
  return convertToGridRings(grid, grid.boundary).map(formatRing).join('');
}

/**
 * One SVG path per colour class, in cell units, with equal neighbours in a row merged into one
 * rectangle. Without `classIndexes`, every cell is in the no-data class.
 */
export function buildClassPaths(grid, classIndexes) {
  const paths = new Map();
  for (const { row, startColumn, length, firstCellIndex } of grid.runs) {
    let start = 0;
    while (start < length) {
      const classIndex = classIndexes ? classIndexes[firstCellIndex + start] : NO_DATA_CLASS;
      let end = classIndexes ? start + 1 : length;
      while (end < length && classIndexes[firstCellIndex + end] === classIndex) end++;
      const rectangle = `M${startColumn + start} ${row}h${end - start}v1h${start - end}z`;
      paths.set(classIndex, (paths.get(classIndex) ?? '') + rectangle);
      start = end;
    }
  }
  for (const { cellIndex, path } of getExtensionPaths(grid)) {
    const classIndex = classIndexes ? classIndexes[cellIndex] : NO_DATA_CLASS;
    paths.set(classIndex, paths.get(classIndex) + path);
  }
  return Array.from(paths, ([classIndex, path]) => ({ classIndex, path }));
}

/** The edges of extensions that have another cell's ground on their far side. */
function buildExtensionLinePath(grid) {
  let path = '';
  for (const { cellIndex, ring } of getCellGround(grid).extensions) {
    ring.forEach((end, index) => {
      const start = ring.at(index - 1);
      const column = (start[0] + end[0] - 1) / 2 + (end[1] - start[1]) * EDGE_PROBE_FRACTION;
      const row = (start[1] + end[1] - 1) / 2 + (start[0] - end[0]) * EDGE_PROBE_FRACTION;
      const neighborIndex = findNearestCell(grid, row, column).cellIndex;
      const isBetweenExtensions = findCellIndexAt(grid, Math.round(row), Math.round(column)) < 0;
      // Of two extensions, the one with the lower index draws the edge that they share.
      if (neighborIndex === cellIndex || (isBetweenExtensions && neighborIndex < cellIndex)) return;
      path += `M${formatPoint(start)}L${formatPoint(end)}`;
    });
  }
  return path;
}

/** The lines between cells as one SVG path in cell units, with collinear edges merged. */
export function buildGridLinePath(grid) {
  const horizontalEdges = new Map();
  const verticalEdges = new Map();
  const addEdge = (edges, line, offset) => {
    if (!edges.has(line)) edges.set(line, new Set());
    edges.get(line).add(offset);
  };
  for (const { row, startColumn, length } of grid.runs) {
    for (let column = startColumn; column < startColumn + length; column++) {
      if (column > startColumn) addEdge(verticalEdges, column, row);
      if (findCellIndexAt(grid, row - 1, column) >= 0) addEdge(horizontalEdges, row, column);
    }
  }
  return (
    mergeEdges(horizontalEdges, (row, column, length) => `M${column} ${row}h${length}`) +
    mergeEdges(verticalEdges, (column, row, length) => `M${column} ${row}v${length}`) +
    buildExtensionLinePath(grid)
  );
}

function mergeEdges(edges, formatSegment) {
  let path = '';
  edges.forEach((offsets, line) => {
    offsets.forEach((offset) => {
      if (offsets.has(offset - 1)) return;
      let length = 1;
      while (offsets.has(offset + length)) length++;
      path += formatSegment(line, offset, length);
    });
  });
  return path;
}
