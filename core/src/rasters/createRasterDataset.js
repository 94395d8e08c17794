import { createDataset, selectValues } from '../datasets/createDataset.js';
import { createPixelFrame } from './pixels.js';

/**
 * A dataset of the pixels that have a value. `origin` is the outer corner of the first pixel, and
 * each column's `values` run row by row, with NaN for no data.
 */
export function createRasterDataset({ width, height, origin, timeMs, columns, ...properties }) {
  const { toPosition } = createPixelFrame(origin, properties.pixelSteps);
  const pixelIndexes = new Int32Array(width * height)
    .map((_, index) => index)
    .filter((index) => columns.some(({ values }) => !Number.isNaN(values[index])));
  const longitudes = new Float64Array(pixelIndexes.length);
  const latitudes = new Float64Array(pixelIndexes.length);
  pixelIndexes.forEach((index, row) => {
    const position = toPosition([(index % width) + 0.5, Math.floor(index / width) + 0.5]);
    longitudes[row] = position[0];
    latitudes[row] = position[1];
  });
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
