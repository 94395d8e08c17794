import { quantile, range } from 'd3-array';
import { clampValue } from '../clampValue.js';
import { createNeighborFinder } from '../grid/createNeighborFinder.js';
import { findCellIndex, findFieldCellIndex, getCellGround } from '../grid/index.js';
import { SQUARE_METERS_PER_HECTARE } from './measureRows.js';

const MAX_SAMPLES_PER_SIDE = 24;
/** Of the cover of a fully worked cell: less is unworked, and fewer kept rows need their neighbours. */
const MIN_COVER_SHARE = 0.25;
/** The widest gap between two passes, and the widest hole, that count as worked ground. */
const [MAX_GAP_M, MAX_HOLE_M] = [12, 30];
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => [row, column]));

/** Spreads each row's swath over the cells under it. Areas are in m². */
function sumSwaths(grid, frame, { xs, ys, directions, widths, distances, values, workedFlags }) {
  const [workedAreas, keptAreas, totals] = range(3).map(() => new Float64Array(grid.cellCount));
  const {
    origin: [originLon, originLat],
    metersPerDegreeLon,
    metersPerDegreeLat,
  } = frame;
  const countSamples = (lengthM, perCell) =>
    clampValue(Math.ceil((perCell * lengthM) / grid.cellSizeM), 1, MAX_SAMPLES_PER_SIDE);
  for (let row = 0, direction = 0, cosine = 1, sine = 0; row < xs.length; row++) {
    const isKept = !Number.isNaN(values[row]);
    if (!isKept && !workedFlags[row]) continue;
    if (directions[row] !== direction) {
      direction = directions[row];
      cosine = Math.cos(direction);
      sine = Math.sin(direction);
    }
    const acrossCount = countSamples(widths[row], 5);
    const alongCount = countSamples(distances[row], 2);
    // The minimum keeps the value of a row that did not move.
    const area = Math.max(0.01, widths[row] * distances[row]) / (acrossCount * alongCount);
    for (let sample = 0; sample < acrossCount * alongCount; sample++) {
      const acrossM = (((sample % acrossCount) + 0.5) / acrossCount - 0.5) * widths[row];
      const alongM = ((Math.floor(sample / acrossCount) + 0.5) / alongCount - 0.5) * distances[row];
      const lon = originLon + (xs[row] + alongM * cosine - acrossM * sine) / metersPerDegreeLon;
      const lat = originLat + (ys[row] + alongM * sine + acrossM * cosine) / metersPerDegreeLat;
      let cell = findCellIndex(grid, lon, lat);
      if (cell < 0) cell = findFieldCellIndex(grid, lon, lat);
      if (cell < 0) continue;
      if (workedFlags[row]) workedAreas[cell] += area;
      if (!isKept) continue;
      keptAreas[cell] += area;
      totals[cell] += area * values[row];
    }
  }
  return { workedAreas, keptAreas, totals };
}

function closeGaps(coveredFlags, findNeighbor, cellSizeM) {
  const maxStepCount = Math.floor(MAX_HOLE_M / cellSizeM);
  const countSteps = (cell, rowStep, columnStep) =>
    range(1, maxStepCount + 1).find(
      (count) => coveredFlags[findNeighbor(cell, count * rowStep, count * columnStep)],
    ) ?? Infinity;
  return coveredFlags.map((isCovered, cell) => {
    if (isCovered) return 1;
    const gapsM = [
      (countSteps(cell, -1, 0) + countSteps(cell, 1, 0) - 1) * cellSizeM,
      (countSteps(cell, 0, -1) + countSteps(cell, 0, 1) - 1) * cellSizeM,
    ];
    return Math.min(...gapsM) <= MAX_GAP_M || Math.max(...gapsM) <= MAX_HOLE_M;
  });
}

/**
 * One value for each worked cell, and NaN for the others. `rows.values` is NaN for a removed row;
 * `rows.workedFlags` marks those that worked the ground, removed or not. A cell that has few or no
 * kept rows takes the rest from its neighbours.
 */
export function mapSwaths(grid, frame, rows) {
  const { workedAreas, keptAreas, totals } = sumSwaths(grid, frame, rows);
  const cellAreas = getCellGround(grid).areasHa.map((areaHa) => areaHa * SQUARE_METERS_PER_HECTARE);
  const covers = workedAreas.map((area, cell) => area / cellAreas[cell]);
  // A thinned file, or a job narrower than a cell, covers no cell fully.
  const minCover = MIN_COVER_SHARE * Math.min(1, quantile(covers.filter(Boolean), 0.75));
  const findNeighbor = createNeighborFinder(grid);
  const workedFlags = closeGaps(
    Uint8Array.from(covers, (cover) => cover >= minCover),
    findNeighbor,
    grid.cellSizeM,
  );

  const values = totals.map((total, cell) => (workedFlags[cell] ? total / keptAreas[cell] : NaN));
  const weights = keptAreas.map((area, cell) =>
    workedFlags[cell] ? Math.min(1, area / cellAreas[cell] / minCover) : 0,
  );
  const listNeighbors = (cell) =>
    NEIGHBOR_OFFSETS.map((offset) => findNeighbor(cell, ...offset)).filter(
      (other) => workedFlags[other],
    );
  const blendValue = (cell) => {
    let [total, weight] = [0, 0];
    for (const other of listNeighbors(cell)) {
      total += weights[other] * values[other] || 0;
      weight += weights[other];
    }
    return (weights[cell] * values[cell] || 0) + ((1 - weights[cell]) * total) / weight;
  };
  let pendingCells = range(grid.cellCount).filter((cell) => workedFlags[cell] && weights[cell] < 1);
  while (pendingCells.length > 0) {
    const filled = pendingCells
      .map((cell) => [cell, blendValue(cell)])
      .filter(([, value]) => !Number.isNaN(value));
    for (const [cell, value] of filled) [values[cell], weights[cell]] = [value, 1];
    pendingCells = [...new Set(filled.flatMap(([cell]) => listNeighbors(cell)))].filter(
      (cell) => weights[cell] === 0,
    );
  }
  return values;
}
