import { cross, quantile, range } from 'd3-array';

const SAMPLE_PATCH_SIZE = 8;
/** Leaves out glints, which would darken the whole picture. */
const WHITE_QUANTILE = 0.995;

/** The unscaled red, green and blue of a window, with NaN in red where the picture has no data. */
async function readChannels({ bands }, level, window) {
  const channels = [];
  for (const band of bands) {
    const rawBand = { ...band, scale: 1, offset: 0, noData: NaN, ignoresMask: band !== bands[0] };
    channels.push(await level.readWindow(window, rawBand));
  }
  const [red, green, blue] = channels;
  const [{ noData }] = bands;
  // One channel alone has the no-data value in a deep shadow or a highlight.
  for (let index = 0; index < red.length; index++)
    if (red[index] === noData && green[index] === noData && blue[index] === noData)
      red[index] = NaN;
  return channels;
}

/** Wider samples can hold 12 bits or reflectances, so white is the power of two above the values. */
async function findWhiteValue(tiff) {
  if (tiff.tags.BitsPerSample[0] === 8) return 256;
  const level = tiff.levels.at(-1);
  const { width, height } = level;
  const listStarts = (length) => range(0.05, 1, 0.1).map((share) => Math.floor(share * length));
  const values = [];
  for (const [y, x] of cross(listStarts(height), listStarts(width))) {
    const end = [Math.min(width, x + SAMPLE_PATCH_SIZE), Math.min(height, y + SAMPLE_PATCH_SIZE)];
    const [red, green, blue] = await readChannels(tiff, level, [x, y, ...end]);
    values.push(...red.map((value, index) => Math.max(value, green[index], blue[index])));
  }
  return 2 ** Math.ceil(Math.log2(quantile(values, WHITE_QUANTILE) || 2 ** 16));
}

/**
 * Resolves to `readColors(window)` for a colour TIFF from `openGeoTiff`. A pixel is RGBA in one
 * Int32, with red in the lowest byte, and 0 where the picture has no data.
 */
export async function createColorReader(tiff) {
  const scale = 256 / (await findWhiteValue(tiff));
  return async (window) => {
    const [red, green, blue] = await readChannels(tiff, tiff.levels[0], window);
    const bytes = new Uint8ClampedArray(4 * red.length);
    for (let index = 0; index < red.length; index++) {
      if (Number.isNaN(red[index])) continue;
      bytes[4 * index] = red[index] * scale;
      bytes[4 * index + 1] = green[index] * scale;
      bytes[4 * index + 2] = blue[index] * scale;
      bytes[4 * index + 3] = 255;
    }
    return new Int32Array(bytes.buffer);
  };
}
