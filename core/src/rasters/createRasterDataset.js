import { createDataset, selectValues } from '../datasets/createDataset.js';

function listFilledIndexes(columns, pixelCount) {
  const indexes = new Int32Array(pixelCount);
  let count = 0;
  let index = 0;
  const hasValue = ({ values }) => !Number.isNaN(values[index]);
  for (; index < pixelCount; index++) if (columns.some(hasValue)) indexes[count++] = index;
  return indexes.subarray(0, count);
}

/**
 * A dataset of the pixels that have a value. `origin` is the outer corner of the first pixel, and
 * each column's `values` run row by row, with NaN for no data.
 */
export function createRasterDataset({ width, height, origin, timeMs, columns, ...properties }) {
  const [[columnLon, columnLat], [rowLon, rowLat]] = properties.pixelSteps;
  const pixelIndexes = listFilledIndexes(columns, width * height);
  const longitudes = new Float64Array(pixelIndexes.length);
  const latitudes = new Float64Array(pixelIndexes.length);
  for (let row = 0; row < pixelIndexes.length; row++) {
    const x = (pixelIndexes[row] % width) + 0.5;
    const y = Math.floor(pixelIndexes[row] / width) + 0.5;
    longitudes[row] = origin[0] + x * columnLon + y * rowLon;
    latitudes[row] = origin[1] + x * columnLat + y * rowLat;
  }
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
