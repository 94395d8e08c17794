import { inflateSync } from 'node:zlib';
import { BYTES_PER_MEGABYTE } from '@barazda/core';
import { decodeLzw } from './decodeLzw.js';

const [NO_COMPRESSION, NO_PREDICTOR, FLOAT_PREDICTOR] = [1, 1, 3];
const SEPARATE_PLANES = 2;
const MAX_BLOCK_BYTES = 250 * BYTES_PER_MEGABYTE;
/** Neighbouring fields share the strips of an image without tiles. */
const MAX_CACHED_BYTES = 64 * BYTES_PER_MEGABYTE;

const inflateBlock = (bytes, byteCount) =>
  inflateSync(bytes, { maxOutputLength: byteCount, chunkSize: byteCount + 64 });

/** By TIFF's compression code. geotiff decodes the others. */
const DECOMPRESSORS = { 5: decodeLzw, 8: inflateBlock, 32946: inflateBlock };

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
  const decompress = DECOMPRESSORS[compression];
  const codec = decompress ? null : await getDecoder(compression, parameters);
  const predictorDecoder = await getDecoder(NO_COMPRESSION, parameters);
  // geotiff would undo a predictor before it swaps the bytes of a big-endian file.
  const needsSwap = !image.littleEndian && parameters.predictor !== FLOAT_PREDICTOR;
  return {
    async decode(buffer) {
      const data = codec
        ? await codec.decodeBlock(buffer)
        : new Uint8Array(decompress(new Uint8Array(buffer), byteCount)).buffer;
      if (needsSwap) Buffer.from(data)[`swap${image.getBitsPerSample()}`]?.();
      return predictorDecoder.decode(data);
    },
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
  if (!(byteCount > 0 && byteCount <= MAX_BLOCK_BYTES))
    throw new Error(`a tile or strip has ${byteCount} bytes`);
  const samplesByKey = new Map();
  let decoder;

  return async function readBlock(blockColumn, blockRow, bandIndex) {
    const key = `${blockColumn} ${blockRow} ${isPlanar ? bandIndex : 0}`;
    if (!samplesByKey.has(key)) {
      decoder ??= await createDecoder(image, byteCount);
      const { data } = await image.getTileOrStrip(blockColumn, blockRow, bandIndex, decoder);
      const samples = image.getArrayForSample(bandIndex, data);
      if (samples.length < rowLength * image.getBlockHeight(blockRow))
        throw new Error(`the block at column ${blockColumn}, row ${blockRow} is truncated`);
      if (samplesByKey.size * byteCount > MAX_CACHED_BYTES)
        samplesByKey.delete(samplesByKey.keys().next().value);
      samplesByKey.set(key, samples);
    }
    return { samples: samplesByKey.get(key), offset: isPlanar ? 0 : bandIndex, stride };
  };
}
