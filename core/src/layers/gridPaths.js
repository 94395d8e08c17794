import { NO_DATA_CLASS } from './createLayer.js';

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
  return Array.from(paths, ([classIndex, path]) => ({ classIndex, path }));
}

/** The cell edges as one SVG path in cell units, with collinear edges merged. */
export function buildGridLinePath(grid) {
  const horizontalEdges = new Map();
  const verticalEdges = new Map();
  const addEdge = (edges, line, offset) => {
    if (!edges.has(line)) edges.set(line, new Set());
    edges.get(line).add(offset);
  };
  for (const { row, startColumn, length } of grid.runs) {
    addEdge(verticalEdges, startColumn + length, row);
    for (let column = startColumn; column < startColumn + length; column++) {
      addEdge(verticalEdges, column, row);
      addEdge(horizontalEdges, row, column);
      addEdge(horizontalEdges, row + 1, column);
    }
  }
  return (
    mergeEdges(horizontalEdges, (row, column, length) => `M${column} ${row}h${length}`) +
    mergeEdges(verticalEdges, (column, row, length) => `M${column} ${row}v${length}`)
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
