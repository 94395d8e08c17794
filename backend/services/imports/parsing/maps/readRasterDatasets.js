import {
  DomainError,
  MAX_CATEGORY_COUNT,
  computeBounds,
  computeDistanceM,
  createRasterDataset,
  padBounds,
} from '@barazda/core';
import { sort, sum } from 'd3-array';
import { MARGIN_M, readGroupMeans } from './readGroupMeans.js';

/** Finer pixels are averaged in square groups, to about this size and these counts. */
const MIN_PIXEL_SIZE_M = 1;
const PIXEL_COUNTS = { window: 160_000, file: 800_000 };
/** With more columns than this, a file keeps fewer pixels. */
const FULL_COLUMN_COUNT = 4;

function convertToCategories(values) {
  const codes = sort(new Set(values.filter(Number.isFinite)));
  if (codes.length > MAX_CATEGORY_COUNT) {
    const message = `A band has ${codes.length} classes; the limit is ${MAX_CATEGORY_COUNT}.`;
    throw new DomainError('tooManyClasses', message);
  }
  const indexes = new Map(codes.map((code, index) => [code, index]));
  return { categories: codes.map(String), values: values.map((code) => indexes.get(code) ?? NaN) };
}

/** Chooses the overview and the groups of its pixels that are about `reduction` pixels wide. */
function planReading({ levels, georeference }, fullWindow, reduction) {
  const getScales = ({ width, height }) => [levels[0].width / width, levels[0].height / height];
  // An overview may be made of single pixels, so several of its own are averaged.
  const levelIndex = Math.max(
    0,
    levels.findLastIndex((level) => getScales(level)[0] <= reduction / 2),
  );
  const scales = getScales(levels[levelIndex]);
  const window = fullWindow.map((value, index) => Math.round(value / scales[index % 2]));
  const factor = Math.max(1, Math.round(reduction / scales[0]));
  const [width, height] = [0, 1].map((axis) =>
    Math.ceil((window[axis + 2] - window[axis]) / factor),
  );
  const { origin, pixelSteps } = georeference.placeWindow(
    window.map((value, index) => value * scales[index % 2]),
  );
  const groupSteps = pixelSteps.map((step, axis) =>
    step.map((degrees) => degrees * scales[axis] * factor),
  );
  return { levelIndex, window, factor, width, height, origin, pixelSteps: groupSteps };
}

const countPixels = ([left, top, right, bottom]) => (right - left) * (bottom - top);

/**
 * Reads the window of a raster around each of `boundaries`, and the whole image for a null one.
 * Resolves to one dataset for each, or to null where the image is elsewhere. Each of `columns` has
 * `readValues(levelIndex, window)`.
 */
export async function readRasterDatasets({
  raster,
  columns,
  boundaries,
  maxPixelCount = PIXEL_COUNTS.window,
  ...properties
}) {
  const { georeference, levels } = raster;
  const wholeWindow = [0, 0, levels[0].width, levels[0].height];
  const windows = boundaries.map((boundary) =>
    boundary ? georeference.findWindow(padBounds(computeBounds(boundary), MARGIN_M)) : wholeWindow,
  );
  const fileShare =
    (sum(windows.filter(Boolean), countPixels) * Math.max(1, columns.length / FULL_COLUMN_COUNT)) /
    PIXEL_COUNTS.file;

  async function readWindow(window, boundary) {
    const [x, y] = window;
    const pixelSizeM =
      computeDistanceM(georeference.toPosition([x, y]), georeference.toPosition([x + 1, y + 1])) /
      Math.SQRT2;
    const share = Math.max(fileShare, countPixels(window) / maxPixelCount);
    const plan = planReading(
      raster,
      window,
      Math.max(MIN_PIXEL_SIZE_M / pixelSizeM, Math.sqrt(share)),
    );
    const { width, height, origin, pixelSteps } = plan;
    if (width * height === 0) return null;
    const filledColumns = [];
    for (const { readValues, ...column } of columns) {
      const isCategorical = Boolean(column.categories);
      const values = await readGroupMeans({ ...plan, boundary, readValues, isCategorical });
      filledColumns.push({ ...column, values, ...(isCategorical && convertToCategories(values)) });
    }
    return createRasterDataset({
      ...properties,
      width,
      height,
      origin,
      pixelSteps,
      columns: filledColumns,
    });
  }

  const datasets = windows.map(() => null);
  // From the top down, so that each strip of the image is decoded about once.
  for (const index of sort(windows.keys(), (key) => windows[key]?.[1])) {
    if (windows[index]) datasets[index] = await readWindow(windows[index], boundaries[index]);
  }
  return datasets;
}
