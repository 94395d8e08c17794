import { deflateSync } from 'node:zlib';
import { createLocalFrame } from '@barazda/core';
import { cross, range, sum } from 'd3-array';
import { TEST_CENTER } from './fields.js';

const TILE_SIZE = 256;
const FIELD_TYPES = { Buffer: 2, Uint16Array: 3, Uint32Array: 4, Float64Array: 12 };
const HEADER_BYTES = 8;

const getBytes = (array) => Buffer.from(array.buffer, array.byteOffset, array.byteLength);

function encodeTile([top, left], bands, pixelM) {
  const samples = new Float32Array(TILE_SIZE ** 2 * bands.length).map((_, index) => {
    const pixel = Math.floor(index / bands.length);
    const [column, row] = [left + (pixel % TILE_SIZE), top + Math.floor(pixel / TILE_SIZE)];
    return bands[index % bands.length].getValue((column + 0.5) * pixelM, (row + 0.5) * pixelM);
  });
  return deflateSync(samples, { level: 1 });
}

/** An image file directory at `offset`, followed by the values that do not fit into it. */
function encodeDirectory(valuesByTag, offset) {
  const entries = Object.entries(valuesByTag);
  const parts = [Buffer.alloc(2 + 12 * entries.length + 4)];
  parts[0].writeUInt16LE(entries.length);
  entries.forEach(([tag, values], index) => {
    const entry = parts[0].subarray(2 + 12 * index);
    entry.writeUInt16LE(Number(tag));
    entry.writeUInt16LE(FIELD_TYPES[values.constructor.name], 2);
    entry.writeUInt32LE(values.length, 4);
    if (values.byteLength <= 4) getBytes(values).copy(entry, 8);
    else {
      entry.writeUInt32LE(offset + sum(parts, ({ length }) => length), 8);
      parts.push(getBytes(values));
    }
  });
  return parts;
}

/**
 * A square Float32 GeoTIFF in WGS 84 around `center`. Each of `bands` has `getValue(eastM, southM)`,
 * measured from the north-west corner, and may have GDAL `metadata` such as `DESCRIPTION`.
 */
export function createGeoTiff({ bands, center = TEST_CENTER, sizeM = 1000, pixelM = 10, tags }) {
  const frame = createLocalFrame(center);
  const size = Math.round(sizeM / pixelM);
  const starts = range(0, size, TILE_SIZE);
  const tiles = cross(starts, starts).map((start) => encodeTile(start, bands, pixelM));
  const items = bands.flatMap(({ metadata = {} }, index) =>
    Object.entries(metadata).map(
      ([name, text]) => `<Item name="${name}" sample="${index}">${text}</Item>`,
    ),
  );
  let offset = HEADER_BYTES;
  const valuesByTag = {
    256: Uint32Array.of(size),
    257: Uint32Array.of(size),
    258: Uint16Array.from(bands, () => 32),
    259: Uint16Array.of(8),
    262: Uint16Array.of(1),
    277: Uint16Array.of(bands.length),
    322: Uint16Array.of(TILE_SIZE),
    323: Uint16Array.of(TILE_SIZE),
    324: Uint32Array.from(tiles, ({ length }) => (offset += length) - length),
    325: Uint32Array.from(tiles, ({ length }) => length),
    339: Uint16Array.from(bands, () => 3),
    33550: Float64Array.of(pixelM / frame.metersPerDegreeLon, pixelM / frame.metersPerDegreeLat, 0),
    33922: Float64Array.of(0, 0, 0, ...frame.toPosition([-sizeM / 2, sizeM / 2]), 0),
    34735: Uint16Array.of(1, 1, 0, 2, 1024, 0, 1, 2, 2048, 0, 1, 4326),
    42112: Buffer.from(`<GDALMetadata>${items.join('')}</GDALMetadata>\0`),
    ...tags,
  };
  const header = [Buffer.from('II*\0'), getBytes(Uint32Array.of(offset))];
  return Buffer.concat([...header, ...tiles, ...encodeDirectory(valuesByTag, offset)]);
}

/** A GeoTIFF whose one band has `value`, or the values of a `getValue` function. */
export const createBandFile = (value, options) =>
  createGeoTiff({
    bands: [{ getValue: typeof value === 'function' ? value : () => value, ...options }],
    ...options,
  });
