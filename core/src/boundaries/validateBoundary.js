import { DomainError } from '../DomainError.js';
import { computeAreaHa, computeBounds, createLocalFrame } from '../geometry/index.js';
import { buildGrid } from '../grid/index.js';
import { CELL_SIZES_M, MAX_AREA_HA, MAX_CELL_COUNT, MAX_EXTENT_KM, MIN_AREA_HA } from './limits.js';
import { validatePolygonStructure, validatePolygonTopology } from './validatePolygonShape.js';

function validateMaximumSize(boundary, areaHa) {
  if (areaHa > MAX_AREA_HA) {
    return new DomainError('areaTooLarge', `areaHa ${areaHa} exceeds ${MAX_AREA_HA}.`, {
      maxAreaHa: MAX_AREA_HA,
    });
  }
  const [west, south, east, north] = computeBounds(boundary);
  const extentKm = Math.hypot(...createLocalFrame([west, south]).toLocal([east, north])) / 1000;
  if (extentKm > MAX_EXTENT_KM) {
    return new DomainError('boundaryTooLong', `extentKm ${extentKm} exceeds ${MAX_EXTENT_KM}.`, {
      maxExtentKm: MAX_EXTENT_KM,
    });
  }
  return null;
}

function validateMinimumArea(areaHa) {
  if (areaHa >= MIN_AREA_HA) return null;
  return new DomainError('areaTooSmall', `areaHa ${areaHa} is below ${MIN_AREA_HA}.`, {
    minAreaHa: MIN_AREA_HA,
  });
}

function validateCellSize(cellSizeM) {
  if (CELL_SIZES_M.includes(cellSizeM)) return null;
  return new DomainError('cellSizeInvalid', `cellSizeM must be one of ${CELL_SIZES_M.join(', ')}.`);
}

/** Returns a DomainError if `grid` has no cells or too many, otherwise null. */
export function validateCellCount({ cellCount, cellSizeM }) {
  const message = `cellSizeM ${cellSizeM} gives ${cellCount} cells; expected 1 to ${MAX_CELL_COUNT}.`;
  if (cellCount > MAX_CELL_COUNT) {
    const reason = cellSizeM < Math.max(...CELL_SIZES_M) ? 'tooManyCells' : 'gridTooLarge';
    return new DomainError(reason, message, { cellCount, maxCellCount: MAX_CELL_COUNT });
  }
  if (cellCount === 0) {
    const reason = cellSizeM > Math.min(...CELL_SIZES_M) ? 'noCells' : 'boundaryTooNarrow';
    return new DomainError(reason, message);
  }
  return null;
}

/**
 * Applies every boundary rule and never throws. `areaHa` is set for every well-formed polygon;
 * `grid` is null unless the boundary passed all rules before the cell count.
 */
export function validateBoundary(boundary, cellSizeM) {
  const structureError = validatePolygonStructure(boundary);
  if (structureError) return { areaHa: 0, cellCount: 0, grid: null, error: structureError };

  const areaHa = computeAreaHa(boundary);
  // The lobes of a self-intersecting ring cancel out, so topology precedes the minimum area.
  const error =
    validateCellSize(cellSizeM) ??
    validateMaximumSize(boundary, areaHa) ??
    validatePolygonTopology(boundary) ??
    validateMinimumArea(areaHa);
  if (error) return { areaHa, cellCount: 0, grid: null, error };

  const grid = buildGrid(boundary, cellSizeM);
  return { areaHa, cellCount: grid.cellCount, grid, error: validateCellCount(grid) };
}
