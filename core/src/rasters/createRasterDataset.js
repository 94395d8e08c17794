import { createDataset, selectValues } from '../datasets/createDataset.js';
import { listFlaggedIndexes } from '../operations/arrays.js';

function listFilledIndexes(bands, pixelCount) {
  const flags = new Uint8Array(pixelCount);
  for (const values of bands) {
    for (let index = 0; index < pixelCount; index++)
      if (!Number.isNaN(values[index])) flags[index] = 1;
  }
  return listFlaggedIndexes(flags);
}

/** One coordinate of the centre of each pixel. */
function placePixels(pixelIndexes, width, origin, columnStep, rowStep) {
  const degrees = new Float64Array(pixelIndexes.length);
  for (let row = 0, y = 0; row < pixelIndexes.length; row++) {
    while (pixelIndexes[row] >= (y + 1) * width) y++;
    const x = pixelIndexes[row] - y * width;
    degrees[row] = origin + (x + 0.5) * columnStep + (y + 0.5) * rowStep;
  }
  return degrees;
}

/**
 * A dataset of the pixels that have a value. `origin` is the outer corner of the first pixel, and
 * each column's `values` run row by row, with NaN for no data.
 */
export function createRasterDataset({ width, height, origin, timeMs, columns, ...properties }) {
  const [columnStep, rowStep] = properties.pixelSteps;
  const pixelIndexes = listFilledIndexes(
    columns.map(({ values }) => values),
    width * height,
  );
  const [longitudes, latitudes] = [0, 1].map((axis) =>
    placePixels(pixelIndexes, width, origin[axis], columnStep[axis], rowStep[axis]),
  );
  return createDataset({
    ...properties,
    geometryType: 'raster',
    times: new Float64Array(pixelIndexes.length).fill(timeMs),
    longitudes,
    latitudes,
    columns: columns.map((column) => ({
      ...column,
      values: selectValues(column.values, pixelIndexes),
    })),
  });
}
