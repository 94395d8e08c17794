/* eslint-disable es-x/no-set-prototype-union -- polygonClipping is not a Set */
import { range, sort } from 'd3-array';
import polygonClipping from 'polygon-clipping';

// A mask maps a row to its runs of set pixels, `[start, end)` in ascending order, so its size
// follows the track and not the distance between the fields.

function mergeSortedRuns(runs, padding) {
  const merged = [];
  for (const run of runs) {
    const last = merged[merged.length - 1];
    if (last && run[0] - padding <= last[1]) last[1] = Math.max(last[1], run[1] + padding);
    else merged.push([run[0] - padding, run[1] + padding]);
  }
  return merged;
}

function intersectRuns(runs, otherRuns, inset) {
  const shared = [];
  for (let index = 0, otherIndex = 0; index < runs.length && otherIndex < otherRuns.length;) {
    const start = Math.max(runs[index][0], otherRuns[otherIndex][0] + inset);
    const end = Math.min(runs[index][1], otherRuns[otherIndex][1] - inset);
    if (start < end) shared.push([start, end]);
    if (end === runs[index][1]) index++;
    else otherIndex++;
  }
  return shared;
}

/** The `[rowOffset, halfWidth]` of each row of a disc. */
const listDiscRows = (radius) =>
  range(-radius, radius + 1).map((offset) => [
    offset,
    Math.round(Math.sqrt(radius ** 2 - offset ** 2)),
  ]);

const mapRows = (rows, convertRow) =>
  new Map(
    Array.from(rows, ([row, content]) => [row, convertRow(content, row)]).filter(
      ([, runs]) => runs.length > 0,
    ),
  );

const mergeRuns = (runs) =>
  mergeSortedRuns(
    runs.sort((first, second) => first[0] - second[0]),
    0,
  );

/** `columnsByRow` maps a row to its set columns. Gaps of up to `maxGap` pixels are set too. */
export function createMask(columnsByRow, maxGap) {
  return mapRows(columnsByRow, (columns) => {
    const runs = [];
    for (const column of new Int32Array(columns).sort()) {
      const last = runs[runs.length - 1];
      if (last && column - last[1] <= maxGap) last[1] = column + 1;
      else runs.push([column, column + 1]);
    }
    return runs;
  });
}

export function dilateMask(mask, radius) {
  const discRows = listDiscRows(radius);
  const rows = new Set(
    Array.from(mask.keys()).flatMap((row) => range(row - radius, row + radius + 1)),
  );
  return mapRows(rows.entries(), (row) =>
    mergeRuns(
      discRows.flatMap(([offset, halfWidth]) =>
        mergeSortedRuns(mask.get(row + offset) ?? [], halfWidth),
      ),
    ),
  );
}

export function erodeMask(mask, radius) {
  const discRows = listDiscRows(radius);
  return mapRows(mask, (runs, row) =>
    discRows.reduce(
      (keptRuns, [offset, halfWidth]) =>
        intersectRuns(keptRuns, mask.get(row + offset) ?? [], halfWidth),
      runs,
    ),
  );
}

export function countSharedPixels(mask, otherMask) {
  let pixelCount = 0;
  for (const [row, runs] of mask) {
    for (const [start, end] of intersectRuns(runs, otherMask.get(row) ?? [], 0))
      pixelCount += end - start;
  }
  return pixelCount;
}

/** The library's memory grows with the square of the shapes in one call, so few go into each. */
function uniteShapes(shapes) {
  if (shapes.length <= 16) return polygonClipping.union(...shapes);
  const middle = shapes.length >> 1;
  return polygonClipping.union(
    uniteShapes(shapes.slice(0, middle)),
    uniteShapes(shapes.slice(middle)),
  );
}

/** The connected parts of a mask, each as closed rings of `[column, row]`. */
export function traceMask(mask) {
  const rectangles = sort(mask, ([row]) => row).flatMap(([row, runs]) =>
    runs.map(([start, end]) => [
      [
        [start, row],
        [end, row],
        [end, row + 1],
        [start, row + 1],
      ],
    ]),
  );
  return rectangles.length > 0 ? uniteShapes(rectangles) : [];
}
