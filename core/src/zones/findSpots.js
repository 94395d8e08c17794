import { least, mean, median, range, sort } from 'd3-array';
import { validatePolygonShape } from '../boundaries/validatePolygonShape.js';
import { getGridPosition, measureCells, outlineRegion } from '../grid/index.js';
import { isPerformanceLayer } from './layerMeaning.js';
import { NEIGHBOR_COUNT, collectConnectedCells, getNeighbors } from './neighbors.js';

/** What a person can overlook from its centre. It limits a spot to about 3 ha. */
const MAX_RADIUS_M = 100;
/** The least distance from a spot's centre to the next spot on the same patch. */
const MIN_SPACING_M = 250;
/** In standard errors of a 3 × 3 mean. Random noise stays below this even on the largest grid. */
const MIN_SIGNIFICANCE = 5;
/** The standard deviation of normal noise, as a multiple of its median absolute residual. */
const NOISE_PER_MEDIAN_RESIDUAL = 1.57;
/** A crop that is within this fraction of the field's median is neither weak nor strong. */
const MIN_PERFORMANCE_CONTRAST = 0.05;
/** Most arable crops lose yield below this pH. */
const MIN_ADEQUATE_PH = 6;
const MAX_CANDIDATE_COUNT = 20;
/** Keeps the GeoJSON of a marker under its length limit. */
const MAX_MARKER_VERTEX_COUNT = 500;

const listCells = (grid) =>
  grid.runs.flatMap(({ row, startColumn, length, firstCellIndex }) =>
    range(length).map((offset) => ({
      row,
      column: startColumn + offset,
      cellIndex: firstCellIndex + offset,
    })),
  );

/** The mean and the count of the finite `values` in each cell's 3 × 3 window. */
function computeWindowMeans(grid, values) {
  const neighbors = getNeighbors(grid);
  const counts = new Uint8Array(grid.cellCount).fill(1);
  const means = values.map((value, cellIndex) => {
    let total = value;
    for (let step = 0; step < NEIGHBOR_COUNT; step++) {
      const neighborValue = values[neighbors[cellIndex * NEIGHBOR_COUNT + step]];
      if (!Number.isFinite(neighborValue)) continue;
      total += neighborValue;
      counts[cellIndex]++;
    }
    return total / counts[cellIndex];
  });
  return { means, counts };
}

/** The centre of mass of a curved region can lie outside it, so this picks the cell nearest to it. */
function findCentralCell(cells) {
  const row = mean(cells, (cell) => cell.row);
  const column = mean(cells, (cell) => cell.column);
  return least(cells, (cell) => Math.hypot(cell.row - row, cell.column - column));
}

/**
 * The cells around each significant peak of `contrasts`, down to half its height. Regions neither
 * overlap nor touch.
 */
function findPeakRegions(grid, contrasts, minContrast) {
  const cells = listCells(grid);
  const neighbors = getNeighbors(grid);
  const listNeighbors = (index) =>
    neighbors.subarray(index * NEIGHBOR_COUNT, (index + 1) * NEIGHBOR_COUNT);
  const { means, counts } = computeWindowMeans(grid, contrasts);
  const noise =
    NOISE_PER_MEDIAN_RESIDUAL * median(contrasts, (value, index) => Math.abs(value - means[index]));
  const isPeak = (index) =>
    contrasts[index] > minContrast &&
    means[index] * Math.sqrt(counts[index]) > MIN_SIGNIFICANCE * noise &&
    !listNeighbors(index).some(
      (other) => means[other] > means[index] && contrasts[other] > minContrast,
    );
  // Half of the weight is the cell's own, which keeps a sharp border in place.
  const heights = contrasts.map((value, index) => (value + means[index]) / 2);
  const takenFlags = new Uint8Array(grid.cellCount);

  function collectCells(center, minHeight, radiusM) {
    const isIncluded = (index) =>
      !takenFlags[index] &&
      heights[index] >= minHeight &&
      Math.hypot(cells[index].row - center.row, cells[index].column - center.column) <=
        radiusM / grid.cellSizeM;
    return sort(collectConnectedCells(grid, center.cellIndex, isIncluded)).map(
      (index) => cells[index],
    );
  }

  const regions = [];
  for (const peakIndex of sort(range(grid.cellCount).filter(isPeak), (index) => -means[index])) {
    if (takenFlags[peakIndex]) continue;
    const minHeight = heights[peakIndex] / 2;
    const center = findCentralCell(collectCells(cells[peakIndex], minHeight, MAX_RADIUS_M));
    regions.push(collectCells(center, minHeight, MAX_RADIUS_M));
    if (regions.length === MAX_CANDIDATE_COUNT) break;
    for (const { cellIndex } of collectCells(center, minHeight, MIN_SPACING_M)) {
      for (const index of [cellIndex, ...listNeighbors(cellIndex)]) takenFlags[index] = 1;
    }
  }
  return regions;
}

/** The most exact shape that a marker accepts: the outline, its exterior ring, or one point. */
function chooseMarkerGeometry(polygon, position) {
  const exterior = { ...polygon, coordinates: polygon.coordinates.slice(0, 1) };
  const isAccepted = (candidate) => !validatePolygonShape(candidate, MAX_MARKER_VERTEX_COUNT);
  return [polygon, exterior].find(isAccepted) ?? { type: 'Point', coordinates: position };
}

function getSpotKind(layer, direction, spotMean) {
  if (isPerformanceLayer(layer)) return direction === 'low' ? 'weak' : 'strong';
  const isAcidic = layer.quantity?.id === 'ph' && spotMean < MIN_ADEQUATE_PH;
  return direction === 'low' && isAcidic ? 'weak' : direction;
}

/**
 * Up to `count` compact, separate spots that stand out from the field's median in `direction`, 'low'
 * or 'high', ranked by area times difference. A uniform or categorical layer has none.
 *
 * A spot is `{ letter, kind, areaHa, mean, position, polygon, markerGeometry }`, with `position`
 * inside it. `kind` is 'weak' or 'strong' where the layer justifies that, and otherwise `direction`.
 */
export function findSpots(layer, grid, { direction = 'low', count = 3 } = {}) {
  // Single precision hides the rounding noise between means of equal readings.
  const values = new Float32Array(layer.values);
  const fieldMedian = median(values);
  if (layer.scaleType === 'categorical' || fieldMedian === undefined) return [];
  const getContrast = (value) => (direction === 'low' ? fieldMedian - value : value - fieldMedian);
  const minContrast = isPerformanceLayer(layer)
    ? MIN_PERFORMANCE_CONTRAST * Math.abs(fieldMedian)
    : 0;

  const regions = findPeakRegions(grid, values.map(getContrast), minContrast)
    .map((cells) => ({
      cells,
      ...measureCells(
        grid,
        layer.values,
        cells.map(({ cellIndex }) => cellIndex),
      ),
    }))
    .filter((region) => getContrast(region.mean) > minContrast);
  return sort(regions, (region) => -getContrast(region.mean) * region.areaHa)
    .slice(0, count)
    .map(({ cells, ...measurement }, index) => {
      const { row, column } = findCentralCell(cells);
      const position = getGridPosition(grid, row + 0.5, column + 0.5);
      const polygon = outlineRegion(grid, { cells });
      return {
        letter: String.fromCharCode('A'.charCodeAt(0) + index),
        kind: getSpotKind(layer, direction, measurement.mean),
        ...measurement,
        position,
        polygon,
        markerGeometry: chooseMarkerGeometry(polygon, position),
      };
    });
}
