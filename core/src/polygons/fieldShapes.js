import { pairs, sum } from 'd3-array';
import { computeAreaHa, computeBounds, computeDistanceM } from '../geometry/index.js';
import { buildGrid } from '../grid/index.js';
import { doBoundsIntersect, padBounds } from '../map/mapViewport.js';
import { createOverlapVisitor } from './createOverlapVisitor.js';
import { clipShape, computeShapeBounds, measureShape } from './shapes.js';

/** Two surveys of one edge differ by this much, so a neighbour's map can reach as far in. */
const MAX_SLIVER_WIDTH_M = 5;
/** Kept around a field, so that a corrected boundary still has values. */
const STORED_MARGIN_M = 30;
/** Areas are exact on any grid; a coarse one is the quickest. */
const CELL_COUNT = 400;

/** The indexes of the dataset's `shapes` that overlap the field, or none if they only graze it. */
export function listShapesOnField({ shapes, bounds: datasetBounds }, boundary) {
  const bounds = computeBounds(boundary);
  if (!doBoundsIntersect(bounds, datasetBounds)) return [];
  const fieldM2 = 10_000 * computeAreaHa(boundary);
  const cellM2 = fieldM2 / CELL_COUNT;
  const visitOverlaps = createOverlapVisitor(buildGrid(boundary, Math.sqrt(cellM2)));
  const overlapsM2 = new Float64Array(shapes.length);
  shapes.forEach((shape, index) => {
    if (!doBoundsIntersect(bounds, computeShapeBounds([shape]))) return;
    visitOverlaps(shape, (_, area) => (overlapsM2[index] += area * cellM2));
  });
  const perimeterM = sum(pairs(boundary.coordinates[0], computeDistanceM));
  const overlapM2 = sum(overlapsM2);
  const isOnField =
    2 * overlapM2 > Math.min(MAX_SLIVER_WIDTH_M * perimeterM, fieldM2) ||
    2 * overlapM2 > 10_000 * sum(shapes, (shape) => measureShape(shape).areaHa);
  return isOnField ? [...shapes.keys()].filter((index) => overlapsM2[index] > 0) : [];
}

/** Cuts `shapes` down to the surroundings of a field. A county's soil map has far larger ones. */
export function clipShapes(shapes, boundary) {
  const bounds = padBounds(computeBounds(boundary), STORED_MARGIN_M);
  return shapes.map((shape) => clipShape(shape, bounds));
}
