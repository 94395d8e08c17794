import { range, rollup } from 'd3-array';
import { computeDistanceM, createLocalFrame, createPolygon } from '../geometry/index.js';
import { padBounds } from '../map/mapViewport.js';
import { rasterizeShapes } from '../polygons/index.js';
import { createPixelFrame } from '../rasters/pixels.js';
import { isPadding } from './listPixelsOnField.js';
import { convertToPolygons } from './outlineRows.js';
import { createMask, dilateMask, erodeMask } from './pixelMask.js';

/** Polygons are drawn on this many pixels along their diagonal, unless these would be finer. */
const SHAPE_PIXELS = { count: 700, minSizeM: 0.5 };
/** As between a machine's passes, a narrower gap in a raster lies within one field. */
const MAX_PIXEL_GAP_M = 25;
const SMALL_MAP_MARGIN_M = 25;

function maskPixels(dataset) {
  const { longitudes, latitudes, pixelSteps } = dataset;
  const origin = createPixelFrame([longitudes[0], latitudes[0]], pixelSteps).toPosition([
    -0.5, -0.5,
  ]);
  const frame = createPixelFrame(origin, pixelSteps);
  const columnsByRow = rollup(
    range(dataset.rowCount)
      .filter((row) => !isPadding(dataset, row))
      .map((row) => frame.toPixel([longitudes[row], latitudes[row]]).map(Math.floor)),
    (pixels) => pixels.map(([column]) => column),
    ([, row]) => row,
  );
  return { mask: createMask(columnsByRow, 0), frame, pixelSize: 1 };
}

function maskShapes({ shapes, bounds }) {
  const frame = createLocalFrame(bounds);
  const diagonalM = Math.hypot(...frame.toLocal(bounds.slice(2)));
  const pixelSize = Math.max(SHAPE_PIXELS.minSizeM, diagonalM / SHAPE_PIXELS.count);
  const steps = [pixelSize / frame.metersPerDegreeLon, pixelSize / frame.metersPerDegreeLat];
  return { mask: rasterizeShapes(shapes, bounds, steps), frame, pixelSize };
}

/** The outlines of a map's ground. A map that is smaller than any field gets a box around it. */
export function outlineMap(dataset) {
  const { mask, frame, pixelSize } = dataset.shapes ? maskShapes(dataset) : maskPixels(dataset);
  const pixelSizeM = computeDistanceM(frame.toPosition([0, 0]), frame.toPosition([pixelSize, 0]));
  const radius = dataset.shapes ? 1 : Math.max(1, Math.floor(MAX_PIXEL_GAP_M / 2 / pixelSizeM));
  const outlines = convertToPolygons(erodeMask(dilateMask(mask, radius), radius), frame, pixelSize);
  if (outlines.length > 0) return outlines;
  const [west, south, east, north] = padBounds(dataset.bounds, SMALL_MAP_MARGIN_M);
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return [createPolygon([corners])];
}
