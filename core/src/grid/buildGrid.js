import { computeBounds, computeDegreeLengths } from '../geometry/index.js';

/**
 * Indexes a grid by row runs, because the bounding box of a diagonal strip can hold 500 times more
 * cells than the strip. `runTriples` is a flat list of row, start column and length, in row order.
 */
function indexGrid(boundary, layout, runTriples) {
  const { origin, cellSizeM, lonStep, latStep, rowCount, columnCount } = layout;
  const runs = [];
  const rowRunOffsets = new Int32Array(rowCount + 1);
  let cellCount = 0;
  for (let index = 0; index < runTriples.length; index += 3) {
    const row = runTriples[index];
    const length = runTriples[index + 2];
    runs.push({ row, startColumn: runTriples[index + 1], length, firstCellIndex: cellCount });
    rowRunOffsets[row + 1]++;
    cellCount += length;
  }
  for (let row = 0; row < rowCount; row++) rowRunOffsets[row + 1] += rowRunOffsets[row];
  return {
    boundary,
    origin,
    cellSizeM,
    lonStep,
    latStep,
    rowCount,
    columnCount,
    cellCount,
    runs,
    rowRunOffsets,
  };
}

/** For each row, the fractional columns at which an edge crosses the line of its cell centroids. */
function collectRowCrossings(boundary, { origin, lonStep, latStep, rowCount }) {
  const crossingsByRow = new Array(rowCount);
  for (let row = 0; row < rowCount; row++) crossingsByRow[row] = [];
  for (const ring of boundary.coordinates) {
    let startX = 0;
    let startY = 0;
    for (let index = 0; index < ring.length; index++) {
      // The half-cell shift puts centroids on integer coordinates.
      const endX = (ring[index][0] - origin[0]) / lonStep - 0.5;
      const endY = (origin[1] - ring[index][1]) / latStep - 0.5;
      if (index > 0) {
        const endRow = Math.min(rowCount, Math.max(startY, endY));
        for (let row = Math.max(0, Math.ceil(Math.min(startY, endY))); row < endRow; row++) {
          crossingsByRow[row].push(startX + ((row - startY) * (endX - startX)) / (endY - startY));
        }
      }
      startX = endX;
      startY = endY;
    }
  }
  return crossingsByRow;
}

const compareNumbers = (first, second) => first - second;

/** Builds the north-up square grid of the cells whose centroid lies inside `boundary`. */
export function buildGrid(boundary, cellSizeM) {
  const [west, south, east, north] = computeBounds(boundary);
  const { metersPerDegreeLon, metersPerDegreeLat } = computeDegreeLengths((south + north) / 2);
  const lonStep = cellSizeM / metersPerDegreeLon;
  const latStep = cellSizeM / metersPerDegreeLat;
  const layout = {
    origin: [west, north],
    cellSizeM,
    lonStep,
    latStep,
    rowCount: Math.ceil((north - south) / latStep),
    columnCount: Math.ceil((east - west) / lonStep),
  };
  const runTriples = [];
  collectRowCrossings(boundary, layout).forEach((crossings, row) => {
    crossings.sort(compareNumbers);
    for (let index = 0; index + 1 < crossings.length; index += 2) {
      const startColumn = Math.max(0, Math.ceil(crossings[index]));
      const length = Math.ceil(crossings[index + 1]) - startColumn;
      if (length > 0) runTriples.push(row, startColumn, length);
    }
  });
  return indexGrid(boundary, layout, runTriples);
}

/** The grid's fields in its `gridCells` document. */
export function serializeGrid({
  runs,
  boundary: _boundary,
  rowRunOffsets: _rowRunOffsets,
  ...layout
}) {
  return {
    ...layout,
    runs: JSON.stringify(runs.flatMap((run) => [run.row, run.startColumn, run.length])),
  };
}

export function parseGrid(document, boundary) {
  return indexGrid(boundary, document, JSON.parse(document.runs));
}
