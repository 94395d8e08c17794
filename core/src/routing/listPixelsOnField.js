import { computeAreaHa, computeBounds, createLocalFrame } from '../geometry/index.js';
import { buildGrid, getBoundaryTest, getMarginTest } from '../grid/index.js';
import { doBoundsIntersect } from '../map/mapViewport.js';
import { createOverlapVisitor } from '../polygons/index.js';
import {
  computePixelArea,
  computePixelAreaM2,
  createPixelShaper,
  isCoarsePixel,
} from '../rasters/pixels.js';

/** A raster only grazes a field unless it covers this share of it, or lies on it by this share. */
const MIN_SHARES = { field: 0.05, raster: 0.5 };
/** A prescription's 0 is a rate if more of its pixel than this lies on the field. */
const MIN_ZERO_SHARES = { fine: 0.9999, coarse: 0.5 };
/** The pixels in a square of this size share one margin test. */
const SQUARE_SIZE_M = 15;

/** Whether `row` may be one of the zeros with which a prescription fills the box around its field. */
export const isPadding = ({ operationType, columns }, row) =>
  operationType === 'prescription' && !columns.some(({ values }) => values[row]);

/** Returns `getShare(row)`: the part of a pixel that lies inside `boundary`. */
function createShareMeter(dataset, boundary) {
  const grid = buildGrid(boundary, SQUARE_SIZE_M);
  const getShape = createPixelShaper(dataset);
  const pixelArea = computePixelArea(dataset.pixelSteps) / (grid.lonStep * grid.latStep);
  let visitShape;
  return (row) => {
    let share = 0;
    visitShape ??= createOverlapVisitor(grid);
    visitShape(getShape(row), (_cellIndex, area) => (share += area / pixelArea));
    return share;
  };
}

/** `getMarginTest` for the square around a position, since a test for each pixel would be slow. */
function createNearTest(boundary, { origin, metersPerDegreeLon, metersPerDegreeLat, toPosition }) {
  const isNear = getMarginTest(boundary);
  const resultsBySquare = new Map();
  return (lon, lat) => {
    const x = Math.round(((lon - origin[0]) * metersPerDegreeLon) / SQUARE_SIZE_M);
    const y = Math.round(((lat - origin[1]) * metersPerDegreeLat) / SQUARE_SIZE_M);
    const key = x * 2 ** 15 + y;
    let result = resultsBySquare.get(key);
    if (result === undefined) {
      result = isNear(...toPosition([x * SQUARE_SIZE_M, y * SQUARE_SIZE_M]));
      resultsBySquare.set(key, result);
    }
    return result;
  };
}

/** The rows of a raster on `boundary` or within about 30 m; none if the raster only grazes it. */
export function listPixelsOnField(dataset, boundary) {
  const { bounds, longitudes, latitudes, pixelSteps, rowCount } = dataset;
  const fieldBounds = computeBounds(boundary);
  if (!bounds || !doBoundsIntersect(bounds, fieldBounds)) return [];
  const frame = createLocalFrame(fieldBounds);
  const pixelM2 = computePixelAreaM2(pixelSteps, bounds[1]);
  const isCoarse = isCoarsePixel(pixelSteps, bounds[1]);
  const minZeroShare = MIN_ZERO_SHARES[isCoarse ? 'coarse' : 'fine'];
  const isInside = getBoundaryTest(boundary);
  const isNear = createNearTest(boundary, frame);
  const getShare = createShareMeter(dataset, boundary);

  const rowIndexes = [];
  let coveredM2 = 0;
  let rasterM2 = 0;
  for (let row = 0; row < rowCount; row++) {
    const isCenterInside = isInside(longitudes[row], latitudes[row]);
    if (isPadding(dataset, row)) {
      if (isCenterInside && getShare(row) > minZeroShare) rowIndexes.push(row);
      continue;
    }
    const share = isCoarse ? getShare(row) : Number(isCenterInside);
    coveredM2 += share * pixelM2;
    rasterM2 += pixelM2;
    if (share > 0 || isNear(longitudes[row], latitudes[row])) rowIndexes.push(row);
  }
  const fieldM2 = 10_000 * computeAreaHa(boundary);
  return coveredM2 > Math.min(MIN_SHARES.field * fieldM2, MIN_SHARES.raster * rasterM2)
    ? rowIndexes
    : [];
}
