import { buildGrid } from '../grid/index.js';
import { CELL_SIZES_M, DEFAULT_CELL_SIZE_M } from './limits.js';
import { validateCellCount } from './validateBoundary.js';

/** Below this area the default size gives fewer than 16 cells, which show no pattern. */
const SMALL_FIELD_AREA_HA = 1;

/** The cell sizes, ascending, whose cell count is allowed on an otherwise valid `boundary`. */
export function listValidCellSizes(boundary) {
  return CELL_SIZES_M.filter((cellSizeM) => !validateCellCount(buildGrid(boundary, cellSizeM)));
}

/** The valid size nearest to `preferredSizeM`, which by default depends on `areaHa`. */
export function chooseCellSize({ areaHa, validCellSizesM }, preferredSizeM) {
  const defaultSizeM = areaHa < SMALL_FIELD_AREA_HA ? CELL_SIZES_M[0] : DEFAULT_CELL_SIZE_M;
  const getDifference = (cellSizeM) => Math.abs(cellSizeM - (preferredSizeM ?? defaultSizeM));
  return [...validCellSizesM].sort(
    (first, second) => getDifference(first) - getDifference(second),
  )[0];
}
