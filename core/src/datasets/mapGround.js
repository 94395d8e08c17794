import { findCellIndexAt, getCellGround } from '../grid/index.js';
import { createOverlapVisitor } from '../polygons/index.js';
import { computePixelArea, getPixelRadii, listPixelCorners } from '../rasters/pixels.js';

function createPixelVisitor(grid, { pixelSteps, longitudes, latitudes }, visitShape) {
  const { origin, lonStep, latStep } = grid;
  const { squareFlags } = getCellGround(grid);
  const corners = listPixelCorners(pixelSteps);
  const [lonRadius, latRadius] = getPixelRadii(pixelSteps);
  const area = computePixelArea(pixelSteps) / (lonStep * latStep);
  return (row, visitOverlap) => {
    const lon = longitudes[row];
    const lat = latitudes[row];
    const gridRow = Math.floor((origin[1] - lat - latRadius) / latStep);
    const gridColumn = Math.floor((lon - lonRadius - origin[0]) / lonStep);
    const cellIndex = findCellIndexAt(grid, gridRow, gridColumn);
    const isInOneCell =
      squareFlags[cellIndex] &&
      origin[1] - lat + latRadius <= (gridRow + 1) * latStep &&
      lon + lonRadius - origin[0] <= (gridColumn + 1) * lonStep;
    if (isInOneCell) visitOverlap(cellIndex, area);
    else
      visitShape([corners.map((offset, index) => offset + (index % 2 ? lat : lon))], visitOverlap);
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
