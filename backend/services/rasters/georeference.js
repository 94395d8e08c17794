import { DomainError, createPixelFrame } from '@barazda/core';
import { cross, extent, median, transpose } from 'd3-array';
import { reprojectPoint } from '../geodata/index.js';

const PIXEL_IS_POINT = 2;
/** Each step of Newton's method squares the relative error, which starts at a few percent. */
const SEARCH_STEP_COUNT = 3;

function readTagTransform({
  ModelTransformation: matrix,
  ModelTiepoint: tie,
  ModelPixelScale: scale,
}) {
  if (matrix) return [matrix[0], matrix[4], matrix[1], matrix[5], matrix[3], matrix[7]];
  if (!tie || !scale) return null;
  return [scale[0], 0, 0, -scale[1], tie[3] - tie[0] * scale[0], tie[4] + tie[1] * scale[1]];
}

/**
 * Returns `toPoint([column, row])`, in the coordinates of the system of a TIFF from `openGeoTiff`.
 * Whole numbers are the corners of pixels. `worldFileText` is used if the TIFF has no transform.
 */
export function readPixelTransform({ tags, geoKeys }, worldFileText) {
  const tagTransform = readTagTransform(tags);
  const [a, d, b, e, x, y] = tagTransform ?? worldFileText?.trim().split(/\s+/).map(Number) ?? [];
  // An image that was never placed can have the transform of its own pixels.
  if (!(a * e - b * d) || !Number.isFinite(x + y) || (a === 1 && x === 0)) {
    throw new DomainError('noGeoreference', 'The TIFF has no georeference and no world file.');
  }
  const { toPosition } = createPixelFrame(
    [x, y],
    [
      [a, d],
      [b, e],
    ],
  );
  const shift = !tagTransform || geoKeys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return ([column, row]) => toPosition([column - shift, row - shift]);
}

/** Relates the pixels of an image of `size`, `[width, height]`, to WGS 84. */
export function createGeoreference({ toPoint, system, size }) {
  function toPosition(pixel) {
    const position = reprojectPoint(toPoint(pixel), system);
    if (position) return position;
    throw new DomainError(
      'coordinatesOutsideSystem',
      `The image lies outside the area of use of "${system.name}".`,
      { systemName: system.name },
    );
  }

  /** The `origin` and `pixelSteps` that place a window. Over 2 km they are off by under 0.3 m. */
  function placeWindow([left, top, right, bottom]) {
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    const computeStep = (start, end, length) =>
      transpose([start, end].map(toPosition)).map(([from, to]) => (to - from) / length);
    const pixelSteps = [
      computeStep([left, y], [right, y], right - left),
      computeStep([x, top], [x, bottom], bottom - top),
    ];
    const frame = createPixelFrame(toPosition([x, y]), pixelSteps);
    return { origin: frame.toPosition([left - x, top - y]), pixelSteps };
  }

  /** A position outside the image is extrapolated from the nearest edge. */
  function toPixel(position) {
    const [xRadius, yRadius] = size.map((length) => length / 100);
    let pixel = size.map((length) => length / 2);
    for (let step = 0; step < SEARCH_STEP_COUNT; step++) {
      const x = median([xRadius, pixel[0], size[0] - xRadius]);
      const y = median([yRadius, pixel[1], size[1] - yRadius]);
      const window = [x - xRadius, y - yRadius, x + xRadius, y + yRadius];
      const { origin, pixelSteps } = placeWindow(window);
      pixel = createPixelFrame(origin, pixelSteps)
        .toPixel(position)
        .map((value, axis) => value + window[axis]);
    }
    return pixel;
  }

  /** The whole pixels `[left, top, right, bottom]` that cover `bounds`, or null if there is none. */
  function findWindow([west, south, east, north]) {
    const [[left, right], [top, bottom]] = transpose(
      cross([west, east], [south, north]).map(toPixel),
    )
      .map((values) => extent(values))
      .map(([low, high], axis) => [
        Math.max(0, Math.floor(low)),
        Math.min(size[axis], Math.ceil(high)),
      ]);
    return left < right && top < bottom ? [left, top, right, bottom] : null;
  }

  return { toPosition, toPixel, placeWindow, findWindow };
}
