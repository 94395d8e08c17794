import { findCellIndexAt, findFieldCellIndex, getCellGround } from '../../grid/index.js';
import { createOverlapVisitor } from '../../polygons/index.js';
import { computePixelArea, createPixelShaper } from '../../rasters/pixels.js';

/** In cells. At the field's edge, a smaller pixel counts wholly where its centre is. */
const MAX_POINT_PIXEL_AREA = 1 / 20;

/**
 * Clipping every pixel would take most of a raster's time. So among full squares, a pixel that is
 * no larger than a cell is taken for the upright rectangle of the same area and proportions.
 */
function createPixelVisitor(grid, dataset, visitShape) {
  const { pixelSteps, longitudes, latitudes } = dataset;
  const { origin, lonStep, latStep } = grid;
  const { squareFlags } = getCellGround(grid);
  const getShape = createPixelShaper(dataset);
  const area = computePixelArea(pixelSteps) / (lonStep * latStep);
  const [spanX, spanY] = [lonStep, latStep].map(
    (step, axis) => Math.hypot(pixelSteps[0][axis], pixelSteps[1][axis]) / step,
  );
  const width = Math.sqrt((area * spanX) / spanY);
  const height = area / width;

  function visitRectangle(row, visitOverlap) {
    const left = (longitudes[row] - origin[0]) / lonStep - width / 2;
    const top = (origin[1] - latitudes[row]) / latStep - height / 2;
    const northWest = findCellIndexAt(grid, Math.floor(top), Math.floor(left));
    if (northWest < 0 || !squareFlags[northWest]) return false;
    const westWidth = Math.min(width, Math.floor(left) + 1 - left);
    const northHeight = Math.min(height, Math.floor(top) + 1 - top);
    if (westWidth === width && northHeight === height) {
      visitOverlap(northWest, area);
      return true;
    }
    const northEast = findCellIndexAt(grid, Math.floor(top), Math.floor(left + width));
    const southWest = findCellIndexAt(grid, Math.floor(top + height), Math.floor(left));
    const southEast = findCellIndexAt(grid, Math.floor(top + height), Math.floor(left + width));
    if (!(squareFlags[northEast] && squareFlags[southWest] && squareFlags[southEast])) return false;
    visitOverlap(northWest, westWidth * northHeight);
    visitOverlap(northEast, (width - westWidth) * northHeight);
    visitOverlap(southWest, westWidth * (height - northHeight));
    visitOverlap(southEast, (width - westWidth) * (height - northHeight));
    return true;
  }

  return (row, visitOverlap) => {
    if (width <= 1 && height <= 1 && visitRectangle(row, visitOverlap)) return;
    if (area > MAX_POINT_PIXEL_AREA) {
      visitShape(getShape(row), visitOverlap);
      return;
    }
    const cellIndex = findFieldCellIndex(grid, longitudes[row], latitudes[row]);
    if (cellIndex >= 0) visitOverlap(cellIndex, area);
  };
}

/**
 * Returns `visitRow(row, visitOverlap)` for a map dataset. It calls `visitOverlap(cellIndex, area)`
 * for each cell whose ground the row's pixel or polygon covers, with the area in cells.
 */
export function createGroundVisitor(grid, dataset) {
  const visitShape = createOverlapVisitor(grid);
  return dataset.shapes
    ? (row, visitOverlap) => visitShape(dataset.shapes[row], visitOverlap)
    : createPixelVisitor(grid, dataset, visitShape);
}
