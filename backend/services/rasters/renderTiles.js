import {
  DomainError,
  buildGeometryPath,
  computeBounds,
  computeDistanceM,
  computeDistanceToPolygonM,
  getTileRange,
  padBounds,
  projectToWorld,
  unprojectFromWorld,
} from '@barazda/core';
import { cross, range } from 'd3-array';
import sharp from 'sharp';
import { createColorReader } from './createColorReader.js';
import {
  TILE_IMAGE_SIZE,
  createTilePixels,
  drawIntoParent,
  maskPixels,
  warpPixels,
} from './tilePixels.js';

/** The largest field fits a phone's map at this level. */
const MIN_ZOOM = 10;
const RAW_TILE = {
  width: TILE_IMAGE_SIZE,
  height: TILE_IMAGE_SIZE,
  channels: 4,
  premultiplied: true,
};
const WEBP_OPTIONS = { quality: 80, effort: 1 };

/** `[across, down]` are from 0 to 1 within the tile. */
const getTilePosition = ({ z, x, y }, [across, down]) =>
  unprojectFromWorld([(x + across) / 2 ** z, (y + down) / 2 ** z]);

/** The level whose pixels are nearest in size to those of the picture. */
function findNativeZoom({ toPosition }) {
  const [start, below, beside] = cross([0, 1], [0, 1]).map(toPosition).map(projectToWorld);
  const measureStep = ([x, y]) => Math.hypot(x - start[0], y - start[1]);
  const pixelSize = Math.sqrt(measureStep(below) * measureStep(beside));
  return Math.max(MIN_ZOOM, Math.round(-Math.log2(pixelSize * TILE_IMAGE_SIZE)));
}

/** One byte for each pixel of a tile, which is 255 within `marginPx` of `boundary`. */
function renderFieldMask({ z, x, y }, boundary, marginPx) {
  const project = (position) =>
    projectToWorld(position).map(
      (value, axis) => (value * 2 ** z - [x, y][axis]) * TILE_IMAGE_SIZE,
    );
  const svg = `<svg width="${TILE_IMAGE_SIZE}" height="${TILE_IMAGE_SIZE}">
    <path d="${buildGeometryPath(boundary, project)}" fill-rule="evenodd"
      stroke="black" stroke-width="${2 * marginPx}" stroke-linejoin="round"/></svg>`;
  return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
}

/** The pixels of a tile of the finest level, or null if all are transparent. */
async function warpTile(tile, { georeference, readColors, boundary, marginM }) {
  const corners = cross([0, 1], [0, 1]).map((corner) => getTilePosition(tile, corner));
  const [northWest, southWest, northEast] = corners;
  const sizeM = computeDistanceM(northWest, northEast);
  const pixelSizeM = sizeM / TILE_IMAGE_SIZE;
  const radiusM = sizeM / Math.SQRT2;
  const distanceM = computeDistanceToPolygonM(boundary, getTilePosition(tile, [0.5, 0.5]));
  if (distanceM - radiusM > marginM) return null;
  // Interpolation reads a pixel beyond the tile.
  const window = georeference.findWindow(padBounds([...southWest, ...northEast], 2 * pixelSizeM));
  if (!window) return null;

  // Within one tile, a projection is affine to a small fraction of a pixel.
  const [start, ...ends] = [northWest, northEast, southWest].map(georeference.toPixel);
  const pixels = warpPixels(
    await readColors(window),
    window[2] - window[0],
    start.map((value, axis) => value - window[axis]),
    ends.map((end) => end.map((value, axis) => (value - start[axis]) / TILE_IMAGE_SIZE)),
  );
  if (distanceM + radiusM > marginM)
    maskPixels(pixels, await renderFieldMask(tile, boundary, marginM / pixelSizeM));
  return pixels.some(Boolean) ? pixels : null;
}

/**
 * Reprojects what a colour TIFF shows within `marginM` of `boundary` into a pyramid of Web Mercator
 * tiles, `{ z, x, y, bytes }` in WebP. Transparent tiles are left out.
 */
export async function renderTiles({ tiff, georeference, boundary, marginM }) {
  const source = { georeference, readColors: await createColorReader(tiff), boundary, marginM };
  const maxZoom = findNativeZoom(georeference);
  const [{ width, height }] = tiff.levels;
  const imageBounds = computeBounds({
    type: 'Polygon',
    coordinates: [
      cross([0, width / 2, width], [0, height / 2, height]).map(georeference.toPosition),
    ],
  });
  const bounds = padBounds(computeBounds(boundary), marginM).map((limit, index) =>
    (index < 2 ? Math.max : Math.min)(limit, imageBounds[index]),
  );
  const tiles = [];

  async function encodeTile(tile, pixels) {
    const image = sharp(Buffer.from(pixels.buffer), { raw: RAW_TILE });
    tiles.push({ ...tile, bytes: await image.webp(WEBP_OPTIONS).toBuffer() });
  }

  // Row by row, so that a strip is decoded once and each level has one row of pixels in memory.
  async function renderRow(z, y) {
    const { minX, minY, maxX, maxY } = getTileRange(bounds, z);
    const pixelsByX = new Map();
    if (y < minY || y > maxY) return pixelsByX;
    if (z === maxZoom) {
      for (const x of range(minX, maxX + 1)) {
        const pixels = await warpTile({ z, x, y }, source);
        if (pixels) pixelsByX.set(x, pixels);
      }
    } else {
      for (const childY of [2 * y, 2 * y + 1]) {
        for (const [childX, pixels] of await renderRow(z + 1, childY)) {
          const x = Math.floor(childX / 2);
          if (!pixelsByX.has(x)) pixelsByX.set(x, createTilePixels());
          drawIntoParent({ x: childX, y: childY }, pixels, pixelsByX.get(x));
        }
      }
    }
    await Promise.all(Array.from(pixelsByX, ([x, pixels]) => encodeTile({ z, x, y }, pixels)));
    return pixelsByX;
  }

  const { minY, maxY } = getTileRange(bounds, MIN_ZOOM);
  for (const y of range(minY, maxY + 1)) await renderRow(MIN_ZOOM, y);
  if (tiles.length === 0)
    throw new DomainError('mapOutsideField', 'The picture is transparent on the field.');
  return tiles;
}
