// A pixel is premultiplied RGBA in one Int32, so a transparent one adds no colour to a blend.

/** Twice the size at which a map lays a tile out, which quarters the reads for a screen. */
export const TILE_IMAGE_SIZE = 512;
const HALF_SIZE = TILE_IMAGE_SIZE / 2;
const [EVEN_BYTES, ROUNDING] = [0x00ff00ff, 0x00800080];

export const createTilePixels = () => new Int32Array(TILE_IMAGE_SIZE ** 2);

/** `weight` is that of `second`, from 0 to 256. Each multiplication scales two channels. */
function blendPixels(first, second, weight) {
  const even = Math.imul(first & EVEN_BYTES, 256 - weight) + Math.imul(second & EVEN_BYTES, weight);
  const odd =
    Math.imul((first >> 8) & EVEN_BYTES, 256 - weight) +
    Math.imul((second >> 8) & EVEN_BYTES, weight);
  return (((even + ROUNDING) >> 8) & EVEN_BYTES) | ((odd + ROUNDING) & ~EVEN_BYTES);
}

/**
 * Resamples `source`, which has rows of `width` pixels, bilinearly. The tile's corner is at `origin`
 * in it, and `pixelSteps` are the offsets to the tile's next column and next row.
 */
export function warpPixels(source, width, [originX, originY], pixelSteps) {
  const [[columnX, columnY], [rowX, rowY]] = pixelSteps;
  const height = source.length / width;
  const getPixel = (x, y) =>
    x >= 0 && x < width && y >= 0 && y < height ? source[y * width + x] : 0;
  const pixels = createTilePixels();
  for (let row = 0; row < TILE_IMAGE_SIZE; row++) {
    for (let column = 0; column < TILE_IMAGE_SIZE; column++) {
      const x = originX + (column + 0.5) * columnX + (row + 0.5) * rowX - 0.5;
      const y = originY + (column + 0.5) * columnY + (row + 0.5) * rowY - 0.5;
      const left = Math.floor(x);
      const top = Math.floor(y);
      const weight = (256 * (x - left)) | 0;
      pixels[row * TILE_IMAGE_SIZE + column] = blendPixels(
        blendPixels(getPixel(left, top), getPixel(left + 1, top), weight),
        blendPixels(getPixel(left, top + 1), getPixel(left + 1, top + 1), weight),
        (256 * (y - top)) | 0,
      );
    }
  }
  return pixels;
}

/** Multiplies `pixels` by `mask`, which has one byte for each. */
export function maskPixels(pixels, mask) {
  for (let index = 0; index < pixels.length; index++)
    if (mask[index] < 255) pixels[index] = blendPixels(0, pixels[index], mask[index]);
}

/** Draws the `pixels` of a tile at half size into its quarter of `parentPixels`. */
export function drawIntoParent({ x, y }, pixels, parentPixels) {
  const offset = HALF_SIZE * ((y % 2) * TILE_IMAGE_SIZE + (x % 2));
  for (let row = 0; row < HALF_SIZE; row++) {
    for (let column = 0; column < HALF_SIZE; column++) {
      const index = row * TILE_IMAGE_SIZE + column;
      let even = ROUNDING >> 6;
      let odd = even;
      for (let corner = 0; corner < 4; corner++) {
        const pixel = pixels[2 * index + (corner >> 1) * TILE_IMAGE_SIZE + (corner & 1)];
        even += pixel & EVEN_BYTES;
        odd += (pixel >> 8) & EVEN_BYTES;
      }
      parentPixels[offset + index] = ((even >> 2) & EVEN_BYTES) | ((odd << 6) & ~EVEN_BYTES);
    }
  }
}
