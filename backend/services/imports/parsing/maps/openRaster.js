import { posix } from 'node:path';
import { DomainError } from '@barazda/core';
import { cross, range, sort } from 'd3-array';
import { openGeoTiff, readPixelTransform, readSystemDeclaration } from '../../../rasters/index.js';
import { addBandDays } from './rasterDates.js';

/** Descriptions that programs give to any band. */
const PLACEHOLDER_PATTERN = /^(band|layer|lyr|gr[ae]y)[ _.]?\d*$/i;
const PATCH_SIZE = 32;

async function openFile({ entry, findSibling }) {
  const readSibling = (...extensions) =>
    extensions
      .map((extension) => findSibling(`${posix.parse(entry.path).name}.${extension}`))
      .find(Boolean)
      ?.readHead()
      .toString();
  const tiff = await openGeoTiff(entry.bytes);
  return {
    ...tiff,
    toPoint: readPixelTransform(tiff, readSibling('tfw', 'tifw', 'wld')),
    declaration: (await readSystemDeclaration(tiff.geoKeys)) ?? readSibling('prj'),
    bands: addBandDays(tiff.bands).map((band) => ({
      ...band,
      description: PLACEHOLDER_PATTERN.test(band.description) ? '' : band.description,
      readValues: (levelIndex, window) => tiff.levels[levelIndex].readWindow(window, band),
    })),
  };
}

/**
 * Opens a 'geotiff' unit as `openGeoTiff` does, with its `toPoint`, the `declaration` of its
 * system, and each band's `readValues(levelIndex, window)`. A red file gains its near-infrared one.
 */
export async function openRaster(unit) {
  const raster = await openFile(unit);
  if (!unit.nearInfraredUnit) return raster;
  const other = await openFile(unit.nearInfraredUnit);
  const describeGrid = ({ levels: [{ width, height }], toPoint }) =>
    [width, height, toPoint([0, 0]), toPoint([width, height])].join();
  if (describeGrid(raster) !== describeGrid(other)) {
    const message = `${unit.path} and ${unit.nearInfraredUnit.path} have different pixel grids.`;
    throw new DomainError('unequalBands', message);
  }
  const unsharedIndex = raster.levels.findIndex(
    ({ width }, index) => width !== other.levels[index]?.width,
  );
  return {
    ...raster,
    levels: unsharedIndex < 0 ? raster.levels : raster.levels.slice(0, unsharedIndex),
    bands: [
      { ...raster.bands[0], description: 'Red' },
      { ...other.bands[0], description: 'NIR' },
    ],
  };
}

/** Up to about 1,000 values other than 0 of a band, from patches nearest to the image's centre. */
export async function sampleBand({ levels }, band) {
  const { width, height } = levels.at(-1);
  const offsets = range(-0.4, 0.5, 0.1);
  const values = [];
  for (const [xOffset, yOffset] of sort(cross(offsets, offsets), (pair) => Math.hypot(...pair))) {
    const [x, y] = [(0.5 + xOffset) * width, (0.5 + yOffset) * height].map(Math.floor);
    const window = [x, y, Math.min(width, x + PATCH_SIZE), Math.min(height, y + PATCH_SIZE)];
    values.push(...(await band.readValues(levels.length - 1, window)).filter(Boolean));
    if (2 * values.length > PATCH_SIZE ** 2) break;
  }
  return values;
}
