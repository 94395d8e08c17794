import { computeDegreeLengths } from '../geometry/index.js';

// A raster dataset has one row per pixel, at the pixel's centre. Its `pixelSteps` are the
// `[lon, lat]` offsets to the next column and to the next row, so a pixel is a parallelogram.

/** The `[lon, lat]` half-size of the box around a pixel. */
export const getPixelRadii = ([columnStep, rowStep]) =>
  [0, 1].map((axis) => (Math.abs(columnStep[axis]) + Math.abs(rowStep[axis])) / 2);

const computeDeterminant = ([[columnLon, columnLat], [rowLon, rowLat]]) =>
  columnLon * rowLat - rowLon * columnLat;

/** In square degrees. */
export const computePixelArea = (pixelSteps) => Math.abs(computeDeterminant(pixelSteps));

const MAX_FINE_PIXEL_M2 = 15 ** 2;

export function computePixelAreaM2(pixelSteps, latitude) {
  const { metersPerDegreeLon, metersPerDegreeLat } = computeDegreeLengths(latitude);
  return computePixelArea(pixelSteps) * metersPerDegreeLon * metersPerDegreeLat;
}

/** Whether a pixel that a field's boundary crosses can hold a substantial part of the field. */
export const isCoarsePixel = (pixelSteps, latitude) =>
  computePixelAreaM2(pixelSteps, latitude) > MAX_FINE_PIXEL_M2;

/** Converts between positions and fractional `[column, row]`, which is `[0, 0]` at `origin`. */
export function createPixelFrame([originLon, originLat], pixelSteps) {
  const [[columnLon, columnLat], [rowLon, rowLat]] = pixelSteps;
  const determinant = computeDeterminant(pixelSteps);
  return {
    toPosition: ([column, row]) => [
      originLon + column * columnLon + row * rowLon,
      originLat + column * columnLat + row * rowLat,
    ],
    toPixel: ([lon, lat]) => [
      ((lon - originLon) * rowLat - (lat - originLat) * rowLon) / determinant,
      ((lat - originLat) * columnLon - (lon - originLon) * columnLat) / determinant,
    ],
  };
}

/** Returns `getShape(row)` for a raster dataset: the pixel as one counterclockwise ring. */
export function createPixelShaper({ pixelSteps, longitudes, latitudes }) {
  const half = Math.sign(computeDeterminant(pixelSteps)) / 2;
  const corners = [
    [-0.5, -half],
    [0.5, -half],
    [0.5, half],
    [-0.5, half],
  ];
  const offsets = corners.flatMap(createPixelFrame([0, 0], pixelSteps).toPosition);
  return (row) => [
    offsets.map((offset, index) => offset + (index % 2 ? latitudes : longitudes)[row]),
  ];
}
