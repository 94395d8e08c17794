import { TILE_SIZE_PX as CORE_TILE_SIZE_PX } from '@barazda/core';
import { fromByteArray } from 'base64-js';

// Metro turns each use of an imported name into getter calls, which would dominate the pixel loop.
const TILE_SIZE_PX = CORE_TILE_SIZE_PX;
// Ground metres around the world at 47° north, where the demo farm is.
const WORLD_SIZE_M = 27300000;
const ROTATION_RADIANS = 0.33;
const BLOCK_SIZE_M = 820;
const STRIPS_PER_BLOCK = 20;
const ROAD_WIDTH_M = 5;
const TREE_LINE_WIDTH_M = 17;
const TRAMLINE_SPACING_M = 24;
const SHADE_COUNT = 24;
const NOISE_SIZE = 256;

const CROP_COLORS = [
  [92, 116, 66],
  [74, 101, 60],
  [113, 128, 76],
  [158, 146, 102],
  [141, 132, 90],
  [108, 94, 76],
  [124, 110, 88],
  [101, 120, 78],
];
const MATERIAL_COLORS = [...CROP_COLORS, [176, 165, 138], [46, 72, 46]];
const ROAD_MATERIAL = CROP_COLORS.length;
const TREE_MATERIAL = CROP_COLORS.length + 1;

const BMP_HEADER_BYTES = 54;
const PIXEL_OFFSET = BMP_HEADER_BYTES + 256 * 4;

/** Hashes three integers to [0, 1). */
function hashToUnit(a, b, c) {
  let hash = Math.imul(a, 374761393) ^ Math.imul(b, 668265263) ^ Math.imul(c + 1, 1442695041);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Tileable value noise in about [-1, 1]. */
function createNoiseTable() {
  const table = new Float32Array(NOISE_SIZE ** 2);
  for (const [period, amplitude] of [
    [64, 1],
    [16, 0.7],
    [4, 0.35],
  ]) {
    const nodeCount = NOISE_SIZE / period;
    const nodes = Array.from({ length: nodeCount + 1 }, (_, row) =>
      Array.from(
        { length: nodeCount + 1 },
        (__, column) => (hashToUnit(column % nodeCount, row % nodeCount, period) - 0.5) * amplitude,
      ),
    );
    for (let index = 0; index < table.length; index += 1) {
      const x = (index % NOISE_SIZE) / period;
      const y = Math.floor(index / NOISE_SIZE) / period;
      const column = Math.floor(x);
      const topRow = nodes[Math.floor(y)];
      const bottomRow = nodes[Math.floor(y) + 1];
      const top = topRow[column] + (topRow[column + 1] - topRow[column]) * (x % 1);
      const bottom = bottomRow[column] + (bottomRow[column + 1] - bottomRow[column]) * (x % 1);
      table[index] += top + (bottom - top) * (y % 1);
    }
  }
  return table;
}

/** An uncompressed 8-bit BMP, which browsers, iOS and Android decode and which needs no encoder. */
function createBitmap() {
  const bytes = new Uint8Array(PIXEL_OFFSET + TILE_SIZE_PX ** 2);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d);
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, PIXEL_OFFSET, true);
  header.setUint32(14, 40, true);
  header.setInt32(18, TILE_SIZE_PX, true);
  header.setInt32(22, TILE_SIZE_PX, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 8, true);
  MATERIAL_COLORS.forEach(([red, green, blue], material) => {
    for (let shade = 0; shade < SHADE_COUNT; shade += 1) {
      const brightness = 0.8 + (0.4 * shade) / SHADE_COUNT;
      const color = [blue, green, red].map((channel) => channel * brightness);
      bytes.set(color, BMP_HEADER_BYTES + (material * SHADE_COUNT + shade) * 4);
    }
  });
  return bytes;
}

/** A block is the land between dirt roads, divided into parcels of one or more strips. */
function createBlock(column, row) {
  const materials = [];
  for (let strip = 0; strip < 2 * STRIPS_PER_BLOCK; strip += 1) {
    const isNewParcel = strip % STRIPS_PER_BLOCK === 0 || hashToUnit(column, row, strip) < 0.24;
    const material = Math.floor(hashToUnit(column, row, strip + 100) * CROP_COLORS.length);
    materials.push(isNewParcel ? material : materials.at(-1));
  }
  return {
    column,
    row,
    materials,
    isTransposed: hashToUnit(column, row, 200) < 0.4,
    hasTreeLine: hashToUnit(column, row, 201) < 0.55,
    splitM: BLOCK_SIZE_M * (0.35 + 0.3 * hashToUnit(column, row, 202)),
  };
}

let noiseTable;

/** Draws generated farmland for an XYZ tile and returns it as a data URI. */
export function renderFarmlandTile(tile) {
  noiseTable ??= createNoiseTable();
  const bytes = createBitmap();
  const metersPerPixel = WORLD_SIZE_M / 2 ** tile.z / TILE_SIZE_PX;
  const cosine = Math.cos(ROTATION_RADIANS) * metersPerPixel;
  const sine = Math.sin(ROTATION_RADIANS) * metersPerPixel;
  const hasRoads = metersPerPixel < 2 * ROAD_WIDTH_M;
  const roadWidthM = Math.max(ROAD_WIDTH_M, metersPerPixel);
  const blocks = new Map();
  let block = {};

  for (let pixelY = 0; pixelY < TILE_SIZE_PX; pixelY += 1) {
    const y = tile.y * TILE_SIZE_PX + pixelY;
    // BMP rows run from the bottom up.
    const rowOffset = PIXEL_OFFSET + (TILE_SIZE_PX - 1 - pixelY) * TILE_SIZE_PX;
    for (let pixelX = 0; pixelX < TILE_SIZE_PX; pixelX += 1) {
      const x = tile.x * TILE_SIZE_PX + pixelX;
      const u = x * cosine + y * sine;
      const v = y * cosine - x * sine;
      const column = Math.floor(u / BLOCK_SIZE_M);
      const row = Math.floor(v / BLOCK_SIZE_M);
      if (column !== block.column || row !== block.row) {
        const key = `${column},${row}`;
        if (!blocks.has(key)) blocks.set(key, createBlock(column, row));
        block = blocks.get(key);
      }
      const blockU = u - column * BLOCK_SIZE_M;
      const blockV = v - row * BLOCK_SIZE_M;
      const acrossM = block.isTransposed ? blockV : blockU;
      const alongM = block.isTransposed ? blockU : blockV;
      const grain = noiseTable[((y * 7) & 255) * NOISE_SIZE + ((x * 5 + y * 29) & 255)];
      const strip = Math.floor((acrossM * STRIPS_PER_BLOCK) / BLOCK_SIZE_M);
      let material = block.materials[alongM < block.splitM ? strip : strip + STRIPS_PER_BLOCK];
      let tone = 0.7 * noiseTable[((v / 3) & 255) * NOISE_SIZE + ((u / 3) & 255)] + 0.2 * grain;

      if (hasRoads && (acrossM < roadWidthM || alongM < roadWidthM)) {
        material = ROAD_MATERIAL;
      } else if (block.hasTreeLine && alongM < 2 * TREE_LINE_WIDTH_M) {
        const canopy = noiseTable[((v * 2) & 255) * NOISE_SIZE + ((u * 2) & 255)];
        if (alongM < TREE_LINE_WIDTH_M * (1.2 + canopy)) {
          material = TREE_MATERIAL;
          tone = 2 * canopy;
        }
      } else if (metersPerPixel < 3) {
        tone -= 0.2 * Math.max(0, 1.8 - Math.abs((acrossM % TRAMLINE_SPACING_M) - 12));
      }
      const shade = Math.max(0, Math.min(SHADE_COUNT - 1, ((tone + 1) * SHADE_COUNT) >> 1));
      bytes[rowOffset + pixelX] = material * SHADE_COUNT + shade;
    }
  }
  return `data:image/bmp;base64,${fromByteArray(bytes)}`;
}
