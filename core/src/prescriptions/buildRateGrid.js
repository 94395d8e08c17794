import { groups, pairs, sum } from 'd3-array';
import { DomainError } from '../DomainError.js';
import { computeAreaHa, computeDistanceM } from '../geometry/index.js';
import { getGridPosition } from '../grid/index.js';
import { rasterizeShapes } from '../polygons/rasterizeShapes.js';
import { createShape } from '../polygons/shapes.js';
import { buildRateFeatures } from './buildRateFeatures.js';
import { outlineUntreatedGround } from './prescriptions.js';
import { getSetpoint } from './rates.js';

// A cell of an ISOBUS grid is called a pixel here, to tell it from a cell of the field's grid.

/** Four megabytes per task. */
const MAX_PIXEL_COUNT = 1_000_000;
const MIN_PIXEL_SIZE_M = 0.5;
/** The share of the field that may lie in the pixels that an edge crosses, which get no product. */
const TARGET_EDGE_SHARE = 0.0075;
/** The mean width, in pixels, of the strip that an edge of any direction clears on one side. */
const EDGE_STRIP_WIDTH = 2 / Math.PI;
/** In pixels. An edge that runs along a pixel's side does not cross it. */
const CONTACT_TOLERANCE = 1e-3;
const MAX_ROUNDING_ERROR = 0.01;

/** Divides the field's cells evenly, so that the borders between zones stay where they are. */
function createLayout(grid, edges) {
  const edgeLengthM = sum(edges, ([start, end]) => computeDistanceM(start, end));
  const fieldAreaM2 = computeAreaHa(grid.boundary) * 10_000;
  const pixelSizeM = (TARGET_EDGE_SHARE * fieldAreaM2) / (EDGE_STRIP_WIDTH * edgeLengthM);
  const maxDivisor = Math.sqrt(MAX_PIXEL_COUNT / (grid.rowCount * grid.columnCount));
  const divisor = Math.min(
    Math.ceil(grid.cellSizeM / Math.max(pixelSizeM, MIN_PIXEL_SIZE_M)),
    Math.max(1, Math.floor(maxDivisor)),
  );
  return {
    origin: getGridPosition(grid, grid.rowCount, 0),
    steps: [grid.lonStep / divisor, grid.latStep / divisor],
    columnCount: grid.columnCount * divisor,
    rowCount: grid.rowCount * divisor,
  };
}

/** Calls `visitRun(row, startColumn, endColumn)` for the pixels that `edge` crosses. */
function visitCrossedPixels({ origin, steps }, edge, visitRun) {
  const [[lowX, lowY], [highX, highY]] = edge
    .map((position) => [0, 1].map((axis) => (position[axis] - origin[axis]) / steps[axis]))
    .sort((first, second) => first[1] - second[1]);
  const getX = (y) => lowX + ((y - lowY) * (highX - lowX)) / (highY - lowY);
  for (let row = Math.floor(lowY + CONTACT_TOLERANCE); row < highY - CONTACT_TOLERANCE; row++) {
    const xs = [row > lowY ? getX(row) : lowX, row + 1 < highY ? getX(row + 1) : highX];
    visitRun(
      row,
      Math.floor(Math.min(...xs) + CONTACT_TOLERANCE),
      Math.ceil(Math.max(...xs) - CONTACT_TOLERANCE),
    );
  }
}

function convertToRawValue(rate, rateUnit) {
  const exactValue = rate * getSetpoint(rateUnit).rawPerUnit;
  const rawValue = Math.round(exactValue);
  if (Math.abs(rawValue - exactValue) > MAX_ROUNDING_ERROR * exactValue) {
    const message = `The rate ${rate} ${rateUnit} rounds to the raw value ${rawValue}.`;
    throw new DomainError('rateTooSmallForIsobus', message);
  }
  return rawValue;
}

/**
 * The raw setpoint `values` of an ISOBUS grid, row by row from its south-west `origin`. Only a
 * pixel that lies wholly on treated ground has a rate.
 */
export async function buildRateGrid(grid, prescription, yieldControl) {
  const edges = [grid.boundary, ...outlineUntreatedGround(grid, prescription)].flatMap(
    ({ coordinates }) => coordinates.flatMap((ring) => pairs(ring)),
  );
  const layout = createLayout(grid, edges);
  const { origin, steps, columnCount, rowCount } = layout;
  const values = new Int32Array(rowCount * columnCount);
  const fillRun = (value, row, startColumn, endColumn) =>
    values.fill(value, row * columnCount + startColumn, row * columnCount + endColumn);

  const features = await buildRateFeatures(grid, prescription, yieldControl);
  for (const [rate, rateFeatures] of groups(features, ({ properties }) => properties.RATE)) {
    await yieldControl?.();
    const rawValue = convertToRawValue(rate, prescription.rateUnit);
    const shapes = rateFeatures.map(({ geometry }) => createShape(geometry));
    for (const [row, runs] of rasterizeShapes(shapes, origin, steps)) {
      for (const run of runs) fillRun(rawValue, row, ...run);
    }
  }
  for (const edge of edges) visitCrossedPixels(layout, edge, (...run) => fillRun(0, ...run));
  return { ...layout, values };
}
