import { cross, range } from 'd3-array';
import { createBlockReader } from './createBlockReader.js';

const MASK_BAND = { index: 0, scale: 1, offset: 0, noData: 0, minimum: 0 };
/** Larger values are fill values, such as the largest Float32. */
const MAX_VALUE = 1e30;

/** Writes `length` values of `band`, from every `stride`-th of `samples`, to `target`. */
function copyRow(samples, sampleIndex, stride, target, targetIndex, length, band) {
  // Unary plus unboxes the numbers once, instead of for each pixel.
  const [scale, offset, noData, minimum] = [+band.scale, +band.offset, +band.noData, +band.minimum];
  for (let index = 0; index < length; index++) {
    const value = samples[sampleIndex + index * stride];
    if (value > minimum && value < MAX_VALUE && value !== noData)
      target[targetIndex + index] = value * scale + offset;
    else target[targetIndex + index] = NaN;
  }
}

function createBandReader(image) {
  const readBlock = createBlockReader(image);
  const [blockWidth, blockHeight] = [image.getTileWidth(), image.getTileHeight()];
  const listStarts = (start, end, step) => range(start - (start % step), end, step);
  return async ([left, top, right, bottom], band) => {
    const values = new Float32Array((right - left) * (bottom - top));
    async function copyBlock(y, x) {
      const { samples, offset, stride } = await readBlock(
        x / blockWidth,
        y / blockHeight,
        band.index,
      );
      const startColumn = Math.max(x, left);
      const length = Math.min(x + blockWidth, right) - startColumn;
      for (let row = Math.max(y, top); row < Math.min(y + blockHeight, bottom); row++) {
        const sampleIndex = offset + stride * ((row - y) * blockWidth + startColumn - x);
        const index = (row - top) * (right - left) + startColumn - left;
        copyRow(samples, sampleIndex, stride, values, index, length, band);
      }
    }
    const [ys, xs] = [listStarts(top, bottom, blockHeight), listStarts(left, right, blockWidth)];
    for (const [y, x] of cross(ys, xs)) await copyBlock(y, x);
    return values;
  };
}

/**
 * The full image or one of its overviews, as `{ width, height, readWindow(window, band) }`. A
 * window is `[left, top, right, bottom]` in pixels. Its values are scaled, and NaN where the band
 * has no data or, unless it has `ignoresMask`, the alpha band or `maskImage` is 0.
 */
export function createLevel({ image, maskImage, alphaIndex }) {
  const readBand = createBandReader(image);
  const readMask = maskImage ? createBandReader(maskImage) : alphaIndex >= 0 && readBand;
  const maskBand = maskImage ? MASK_BAND : { ...MASK_BAND, index: alphaIndex };
  return {
    width: image.getWidth(),
    height: image.getHeight(),
    async readWindow(window, band) {
      const values = await readBand(window, band);
      const mask = readMask && !band.ignoresMask ? await readMask(window, maskBand) : [];
      for (let index = 0; index < mask.length; index++) if (!mask[index]) values[index] = NaN;
      return values;
    },
  };
}
