import { DomainError } from '@barazda/core';
import { range, sort } from 'd3-array';
import { createLevel } from './createLevel.js';

const MAX_MEGAPIXELS = 200;
const MAX_BAND_COUNT = 500;
/** An image with its overviews and their masks. A damaged file can link its images in a circle. */
const MAX_IMAGE_COUNT = 40;
const SUBFILE_FLAGS = { overview: 1, mask: 4 };
const PHOTOMETRIC = { rgb: 2, palette: 3, yCbCr: 6 };
const FLOAT_FORMAT = 3;
const LERC_COMPRESSION = 34887;
/** -9999, -32768 and the like mark missing values in files that do not declare them. */
const MAX_UNDECLARED_NO_DATA = -9999;
const BLOCK_TAGS = {
  StripOffsets: 273,
  StripByteCounts: 279,
  TileOffsets: 324,
  TileByteCounts: 325,
};

async function runTiffStep(readData) {
  try {
    return await readData();
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('invalidRaster', `The TIFF is unreadable: ${error.message ?? error}.`);
  }
}

async function listImages(bytes) {
  // Imported on demand, so that functions that read no raster start quickly.
  const { GeoTIFF, registerTag } = await import('geotiff');
  // geotiff reads a tag that it loads lazily as little-endian, whatever the file's byte order.
  for (const [name, tag] of Object.entries(BLOCK_TAGS)) registerTag(tag, name, 'LONG', true, true);
  const copySlice = ({ offset, length }) =>
    new Uint8Array(bytes.subarray(offset, offset + length)).buffer;
  const tiff = await GeoTIFF.fromSource({ fetch: async (slices) => slices.map(copySlice) });
  const images = [await tiff.getImage()];
  while (images.at(-1).getFileDirectory().nextIFDByteOffset && images.length < MAX_IMAGE_COUNT) {
    images.push(await tiff.getImage(images.length));
  }
  return images;
}

const getTag = (image, name) => image.getFileDirectory().getValue(name);

function assertReadableImage(image) {
  const megapixels = Math.ceil((image.getWidth() * image.getHeight()) / 1e6);
  if (megapixels > MAX_MEGAPIXELS) {
    throw new DomainError(
      'tooManyPixels',
      `The image has ${megapixels} megapixels; the limit is ${MAX_MEGAPIXELS}.`,
      { actual: megapixels, limit: MAX_MEGAPIXELS },
    );
  }
  if (megapixels === 0) throw new Error('it has no pixels');
  if (image.getSamplesPerPixel() > MAX_BAND_COUNT)
    throw new Error(`it has over ${MAX_BAND_COUNT} bands`);
  if (image.getSampleFormat() === FLOAT_FORMAT && image.getBitsPerSample() < 32)
    throw new Error(`it has ${image.getBitsPerSample()}-bit floats`);
}

function readNoData(image) {
  const noData = image.getGDALNoData() ?? NaN;
  if (image.getSampleFormat() !== FLOAT_FORMAT) return noData;
  // LERC stores NaN as a mask, which geotiff decodes as 0.
  if (Number.isNaN(noData) && getTag(image, 'Compression') === LERC_COMPRESSION) return 0;
  return image.getBitsPerSample() === 32 ? Math.fround(noData) : noData;
}

async function describeBand(image, index) {
  const metadata = (await image.getGDALMetadata(index)) ?? {};
  const scale = Number(metadata.SCALE ?? metadata.scale_factor) || 1;
  const isPlain = image.getGDALNoData() === null && scale === 1;
  return {
    index,
    scale,
    offset: Number(metadata.OFFSET ?? metadata.add_offset) || 0,
    noData: readNoData(image),
    minimum: isPlain ? MAX_UNDECLARED_NO_DATA : -1e30,
    description: metadata.DESCRIPTION ?? metadata.name ?? metadata.long_name ?? '',
    unit: metadata.UNITTYPE ?? metadata.units ?? '',
    metadata,
  };
}

function listLevels(images, alphaIndex) {
  const hasFlag = (image, name) => getTag(image, 'NewSubfileType') & SUBFILE_FLAGS[name];
  const overviews = images
    .slice(1)
    .filter((image) => hasFlag(image, 'overview') && !hasFlag(image, 'mask'));
  return [images[0], ...sort(overviews, (image) => -image.getWidth())].map((image) => {
    assertReadableImage(image);
    const maskImage = images.find(
      (other) => hasFlag(other, 'mask') && other.getWidth() === image.getWidth(),
    );
    const level = createLevel({ image, maskImage, alphaIndex });
    return {
      ...level,
      readWindow: (window, band) => runTiffStep(() => level.readWindow(window, band)),
    };
  });
}

/**
 * Reads a TIFF's directories, and no pixels: its `bands` without the alpha band, its `levels` of
 * `createLevel` from the finest to the coarsest, its `geoKeys`, `tags` and GDAL `metadata`.
 */
export function openGeoTiff(bytes) {
  return runTiffStep(async () => {
    const images = await listImages(bytes);
    const [image] = images;
    const bandCount = image.getSamplesPerPixel();
    const extraSamples = Array.from(getTag(image, 'ExtraSamples') ?? []);
    const alphaOffset = extraSamples.findIndex((meaning) => meaning > 0);
    const alphaIndex = alphaOffset < 0 ? -1 : bandCount - extraSamples.length + alphaOffset;
    const levels = listLevels(images, alphaIndex);
    const bandIndexes = range(bandCount).filter((index) => index !== alphaIndex);
    const photometric = getTag(image, 'PhotometricInterpretation');
    const directory = image.getFileDirectory();
    // Before the bands, because geotiff reports a tag as missing while it is being loaded.
    const metadata = (await image.getGDALMetadata()) ?? {};
    const bands = await Promise.all(bandIndexes.map((index) => describeBand(image, index)));
    const colorNames = bands.map((band) => band.description || band.metadata.COLORINTERP);
    return {
      levels,
      bands,
      isColorImage:
        colorNames.join().toLowerCase() === 'red,green,blue' ||
        (bands.length === 3 && [PHOTOMETRIC.rgb, PHOTOMETRIC.yCbCr].includes(photometric)),
      hasPalette: photometric === PHOTOMETRIC.palette,
      geoKeys: image.getGeoKeys() ?? {},
      tags: { ...directory.toObject(), DateTime: await directory.loadValue('DateTime') },
      metadata,
    };
  });
}
