import { inflateSync } from 'node:zlib';
import { BYTES_PER_MEGABYTE } from '@barazda/core';
import { decodeLzw } from './decodeLzw.js';

const [NO_COMPRESSION, NO_PREDICTOR, FLOAT_PREDICTOR] = [1, 1, 3];
const [JPEG_COMPRESSION, WEBP_COMPRESSION, Y_CB_CR] = [7, 50001, 6];
const SEPARATE_PLANES = 2;
/** A window can straddle two rows of blocks. */
const RESIDENT_ROW_COUNT = 2;
const MAX_RESIDENT_BYTES = 300 * BYTES_PER_MEGABYTE;
/** Neighbouring fields share the strips of an image without tiles. */
const MIN_CACHED_BYTES = 64 * BYTES_PER_MEGABYTE;
/** So do the map tiles in one row of an orthophoto. */
const MIN_CACHED_ROW_COUNT = 1024;

const inflateBlock = (bytes, byteCount) =>
  inflateSync(bytes, { maxOutputLength: byteCount, chunkSize: byteCount + 64 });

/** By TIFF's compression code. geotiff decodes the others. */
const DECOMPRESSORS = { 5: decodeLzw, 8: inflateBlock, 32946: inflateBlock };

/** Decodes a block that is an image file of its own to RGB, or to RGBA for 4 channels. */
async function decodeImage(bytes, { tileWidth, tileHeight, bitsPerSample }) {
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { limitInputPixels: tileWidth * tileHeight });
  return (bitsPerSample.length === 4 ? image.ensureAlpha() : image).raw().toBuffer();
}

/** geotiff's JPEG decoder is slow and leaves YCbCr unconverted, and its WebP one needs a browser. */
function findDecompressor(directory, parameters) {
  const compression = directory.getValue('Compression');
  if (compression === WEBP_COMPRESSION) return (bytes) => decodeImage(bytes, parameters);
  if (
    compression !== JPEG_COMPRESSION ||
    directory.getValue('PhotometricInterpretation') !== Y_CB_CR
  )
    return DECOMPRESSORS[compression];
  // The shared tables lose their end marker, and the block its start marker.
  const tables = parameters.JPEGTables && Uint8Array.from(parameters.JPEGTables).subarray(0, -2);
  return (bytes) =>
    decodeImage(tables ? Buffer.concat([tables, bytes.subarray(2)]) : bytes, parameters);
}

async function createDecoder(image, byteCount) {
  const { getDecoder } = await import('geotiff');
  const directory = image.getFileDirectory();
  const compression = directory.getValue('Compression');
  const parameters = {
    tileWidth: image.getTileWidth(),
    tileHeight: image.getTileHeight(),
    planarConfiguration: directory.getValue('PlanarConfiguration'),
    bitsPerSample: directory.getValue('BitsPerSample'),
    predictor: (await directory.loadValue('Predictor')) ?? NO_PREDICTOR,
    JPEGTables: await directory.loadValue('JPEGTables'),
    LercParameters: await directory.loadValue('LercParameters'),
  };
  const decompress = findDecompressor(directory, parameters);
  const codec = decompress ? null : await getDecoder(compression, parameters);
  const predictorDecoder = await getDecoder(NO_COMPRESSION, parameters);
  // geotiff would undo a predictor before it swaps the bytes of a big-endian file.
  const needsSwap = !image.littleEndian && parameters.predictor !== FLOAT_PREDICTOR;
  async function decompressBlock(buffer) {
    const bytes = await decompress(new Uint8Array(buffer), byteCount);
    // A short block, or one in Node's shared pool, has other bytes beside it.
    return (
      bytes.length === byteCount && byteCount > Buffer.poolSize ? bytes : new Uint8Array(bytes)
    ).buffer;
  }
  return async (buffer) => {
    const data = await (codec ? codec.decodeBlock(buffer) : decompressBlock(buffer));
    if (needsSwap) Buffer.from(data)[`swap${image.getBitsPerSample()}`]?.();
    return predictorDecoder.decode(data);
  };
}

/**
 * Returns `readBlock(blockColumn, blockRow, bandIndex)` for the tiles or strips of a geotiff image.
 * It resolves to `{ samples, offset, stride }`: a pixel's value is at `offset + stride * index`.
 */
export function createBlockReader(image) {
  const isPlanar = image.getFileDirectory().getValue('PlanarConfiguration') === SEPARATE_PLANES;
  const stride = isPlanar ? 1 : image.getSamplesPerPixel();
  const rowLength = image.getTileWidth() * stride;
  const byteCount = rowLength * image.getTileHeight() * image.getSampleByteSize(0);
  const residentCount =
    Math.ceil(image.getWidth() / image.getTileWidth()) *
    Math.min(RESIDENT_ROW_COUNT, Math.ceil(image.getHeight() / image.getTileHeight())) *
    Math.min(2, image.getSamplesPerPixel() / stride);
  if (!(byteCount > 0 && residentCount * byteCount <= MAX_RESIDENT_BYTES))
    throw new Error(
      `${residentCount} tiles or strips of ${byteCount} bytes do not fit into memory`,
    );
  const stripCount = Math.min(
    MIN_CACHED_ROW_COUNT / image.getTileHeight() + RESIDENT_ROW_COUNT,
    MAX_RESIDENT_BYTES / byteCount,
  );
  const maxCachedCount = Math.max(residentCount, stripCount, MIN_CACHED_BYTES / byteCount);
  const promisesByKey = new Map();
  let decoderPromise;

  async function decodeBlock(blockColumn, blockRow, bandIndex) {
    const decodeBuffer = await (decoderPromise ??= createDecoder(image, byteCount));
    let isStored = false;
    const decode = (buffer) => (isStored = true) && decodeBuffer(buffer);
    const { data } = await image.getTileOrStrip(blockColumn, blockRow, bandIndex, { decode });
    const samples = image.getArrayForSample(bandIndex, data);
    // geotiff fills a block that a sparse file leaves out with 0 if its no-data value is NaN.
    if (!isStored) samples.fill(image.getGDALNoData() ?? NaN);
    if (samples.length < rowLength * image.getBlockHeight(blockRow))
      throw new Error(`the block at column ${blockColumn}, row ${blockRow} is truncated`);
    return samples;
  }

  return async function readBlock(blockColumn, blockRow, bandIndex) {
    const key = `${blockColumn} ${blockRow} ${isPlanar ? bandIndex : 0}`;
    const promise = promisesByKey.get(key) ?? decodeBlock(blockColumn, blockRow, bandIndex);
    // The map is ordered from the least to the most recently used.
    promisesByKey.delete(key);
    promisesByKey.set(key, promise);
    if (promisesByKey.size > maxCachedCount)
      promisesByKey.delete(promisesByKey.keys().next().value);
    return { samples: await promise, offset: isPlanar ? 0 : bandIndex, stride };
  };
}
