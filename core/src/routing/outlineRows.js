import { extent, greatest, max, sort, sum } from 'd3-array';
import simplify from 'simplify-js';
import { selectDatasetRows } from '../datasets/index.js';
import { computeAreaHa, createLocalFrame } from '../geometry/index.js';
import { estimatePositiveMedian } from '../operations/arrays.js';
import { measureRows } from '../operations/measureRows.js';
import { listRateColumns } from '../operations/operationColumns.js';
import { clusterRows } from './clusterRows.js';
import { isMachineJob } from './describePiece.js';
import { isSwathSelection, maskSwaths } from './maskSwaths.js';
import { countSharedPixels, createMask, dilateMask, erodeMask, traceMask } from './pixelMask.js';

const TRACK_PIXEL_M = 2.5;
/** Radii in pixels that join passes up to 25, 50 and 90 m apart, and add half a pass around them. */
const PASS_SPACINGS = [
  { closingRadius: 5, marginRadius: 1 },
  { closingRadius: 10, marginRadius: 5 },
  { closingRadius: 18, marginRadius: 9 },
];
/** In pixels. Ground that is at most twice as wide, 15 m, is a road. */
const ROAD_RADIUS = 3;
/** A narrower spacing is preferred if it encloses this share of what the best one does. */
const MIN_ENCLOSED_SHARE = 0.95;
/** Fewer positions that are no machine's are samples, which do not form passes. */
const MIN_TRACK_POSITION_COUNT = 500;
const SAMPLE_CLOSING_RADIUS = 100;
const MIN_SAMPLE_MARGIN_M = 25;
const MIN_AREA_HA = 0.1;
const WIDTH_SAMPLE_ROW_COUNT = 2000;
/** A wider implement is a column in another unit. */
const MAX_WIDTH_M = 50;
const SIMPLIFICATION_TOLERANCE_PIXELS = 1.1;

const countRows = (selections) => sum(selections, ({ rowIndexes }) => rowIndexes.length);

/** The positions of `selections`, in metres from the first. */
function listPoints(selections) {
  const count = countRows(selections);
  const [eastings, northings] = [new Float32Array(count), new Float32Array(count)];
  let frame = null;
  let index = 0;
  for (const { dataset, rowIndexes } of selections) {
    for (const row of rowIndexes) {
      const position = [dataset.longitudes[row], dataset.latitudes[row]];
      frame ??= createLocalFrame(position);
      const point = frame.toLocal(position);
      eastings[index] = point[0];
      northings[index++] = point[1];
    }
  }
  return { frame, eastings, northings };
}

function rasterizePoints({ eastings, northings }, pixelM) {
  const columnsByRow = new Map();
  for (let index = 0; index < eastings.length; index++) {
    const row = Math.floor(northings[index] / pixelM);
    if (!columnsByRow.has(row)) columnsByRow.set(row, []);
    columnsByRow.get(row).push(Math.floor(eastings[index] / pixelM));
  }
  // Every closing fills such gaps, and filling them here leaves far fewer runs to dilate.
  return createMask(columnsByRow, PASS_SPACINGS[0].closingRadius);
}

export function convertToPolygons(mask, frame, pixelM) {
  const convertRing = (ring) =>
    simplify(
      ring.map(([x, y]) => ({ x, y })),
      SIMPLIFICATION_TOLERANCE_PIXELS,
      true,
    ).map(({ x, y }) => frame.toPosition([x * pixelM, y * pixelM]));
  const isLargeEnough = (ring) => computeAreaHa({ coordinates: [ring] }) >= MIN_AREA_HA;
  return traceMask(mask)
    .map((rings) => ({
      type: 'Polygon',
      coordinates: rings.map(convertRing).filter(isLargeEnough),
    }))
    .filter(({ coordinates }) => coordinates.length > 0);
}

/** In pixels, how far the implement reaches beyond the pixel of its track, or 0 if no file says. */
function measureSwathRadius(selections) {
  const { dataset, rowIndexes } = greatest(selections, (item) => item.rowIndexes.length);
  const [rateColumn] = listRateColumns(dataset);
  if (!rateColumn) return 0;
  const sample = {
    ...selectDatasetRows(dataset, rowIndexes.slice(0, WIDTH_SAMPLE_ROW_COUNT)),
    totals: null,
  };
  const { widths, isEstimate } = measureRows(sample, listRateColumns(sample)[0]);
  const widthM = estimatePositiveMedian(widths);
  return !isEstimate && widthM <= MAX_WIDTH_M ? Math.floor(widthM / 2 / TRACK_PIXEL_M) : 0;
}

/** A morphological closing joins the passes, and an opening then removes the roads. */
function outlineTrack(points, swathRadius) {
  const trackMask = rasterizePoints(points, TRACK_PIXEL_M);
  let dilatedMask = trackMask;
  const pixelCount = countSharedPixels(trackMask, trackMask);
  const candidates = [];
  for (const [index, { closingRadius, marginRadius }] of PASS_SPACINGS.entries()) {
    dilatedMask = dilateMask(
      dilatedMask,
      closingRadius - (PASS_SPACINGS[index - 1]?.closingRadius ?? 0),
    );
    const coreMask = erodeMask(dilatedMask, closingRadius + ROAD_RADIUS);
    const mask = dilateMask(coreMask, ROAD_RADIUS + marginRadius);
    const enclosedCount = countSharedPixels(mask, trackMask);
    candidates.push({ mask, enclosedCount, marginRadius });
    if (enclosedCount >= MIN_ENCLOSED_SHARE * pixelCount) break;
  }
  const requiredCount = MIN_ENCLOSED_SHARE * max(candidates, ({ enclosedCount }) => enclosedCount);
  const { mask, marginRadius } = candidates.find(
    ({ enclosedCount }) => enclosedCount >= requiredCount,
  );
  const swathMask =
    swathRadius > marginRadius ? dilateMask(mask, swathRadius - marginRadius) : mask;
  return convertToPolygons(swathMask, points.frame, TRACK_PIXEL_M);
}

function outlineCluster(selections) {
  if (!selections.every(isSwathSelection))
    return outlineTrack(listPoints(selections), measureSwathRadius(selections));
  const { mask, frame } = maskSwaths(selections);
  return convertToPolygons(mask, frame, 1);
}

/** A nearly convex hull, with a margin of half the distance between samples. */
function outlineSamples(points) {
  const [widthM, heightM] = [points.eastings, points.northings]
    .map((values) => extent(values))
    .map(([low, high]) => high - low);
  const spacingM = Math.sqrt((widthM * heightM) / points.eastings.length);
  const pixelM = Math.max(TRACK_PIXEL_M, Math.hypot(widthM, heightM) / SAMPLE_CLOSING_RADIUS);
  const marginRadius = Math.ceil(Math.max(MIN_SAMPLE_MARGIN_M, spacingM / 2) / pixelM);
  const dilatedMask = dilateMask(
    rasterizePoints(points, pixelM),
    SAMPLE_CLOSING_RADIUS + marginRadius,
  );
  return convertToPolygons(erodeMask(dilatedMask, SAMPLE_CLOSING_RADIUS), points.frame, pixelM);
}

/**
 * Outlines the positioned rows of `selections` of `{ dataset, rowIndexes }`: one
 * `{ boundary, isRough }` for each separate piece of worked ground, largest first, without the
 * travel between them. Rows that form no passes get one rough outline around them all.
 */
export function outlineRows(selections) {
  if (countRows(selections) === 0) return [];
  const isTrack =
    countRows(selections) >= MIN_TRACK_POSITION_COUNT ||
    selections.some(({ dataset }) => isMachineJob(dataset));
  // Each cluster has a pass spacing of its own.
  const boundaries = isTrack ? clusterRows(selections).flatMap(outlineCluster) : [];
  const isRough = boundaries.length === 0;
  return sort(
    isRough ? outlineSamples(listPoints(selections)) : boundaries,
    (boundary) => -computeAreaHa(boundary),
  ).map((boundary) => ({ boundary, isRough }));
}
