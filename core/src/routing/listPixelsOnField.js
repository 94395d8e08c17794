import { createGroundVisitor } from '../datasets/mapGround.js';
import { computeBounds } from '../geometry/index.js';
import { buildGrid, getMarginTest } from '../grid/index.js';
import { doBoundsIntersect } from '../map/mapViewport.js';
import { computePixelArea } from '../rasters/pixels.js';
import { listRowIndexes } from './locateRows.js';

const CELL_SIZE_M = 20;
/** A raster only grazes a field unless it covers this share of it, or lies on it by this share. */
const MIN_SHARES = { field: 0.05, raster: 0.5 };
const WHOLE_PIXEL_SHARE = 0.9999;

/** Whether `row` may be one of the zeros with which a prescription fills the box around its field. */
export const isPadding = ({ operationType, columns }, row) =>
  operationType === 'prescription' && !columns.some(({ values }) => values[row]);

/** The rows of a raster within 30 m of `boundary` or on it; none if the raster only grazes it. */
export function listPixelsOnField(dataset, boundary) {
  const { bounds, longitudes, latitudes, pixelSteps } = dataset;
  if (!bounds || !doBoundsIntersect(bounds, computeBounds(boundary))) return [];
  const grid = buildGrid(boundary, CELL_SIZE_M);
  const visitRow = createGroundVisitor(grid, dataset);
  const pixelArea = computePixelArea(pixelSteps) / (grid.lonStep * grid.latStep);
  const areas = new Float64Array(dataset.rowCount);
  let coveredArea = 0;
  let rasterArea = 0;
  for (let row = 0; row < areas.length; row++) {
    visitRow(row, (_cellIndex, area) => (areas[row] += area));
    if (isPadding(dataset, row)) continue;
    coveredArea += areas[row];
    rasterArea += pixelArea;
  }
  const minArea = Math.min(MIN_SHARES.field * grid.cellCount, MIN_SHARES.raster * rasterArea);
  if (coveredArea <= minArea) return [];
  const isNear = getMarginTest(boundary);
  return listRowIndexes(dataset).filter((row) =>
    isPadding(dataset, row)
      ? areas[row] > WHOLE_PIXEL_SHARE * pixelArea
      : areas[row] > 0 || isNear(longitudes[row], latitudes[row]),
  );
}
