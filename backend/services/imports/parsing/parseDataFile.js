import { createDataset } from '@barazda/core';
import { openDataFile } from './openDataFile.js';

/** Puts the dataset's rows that have no coordinates at `position`, if there is one. */
export function applyFixedPosition(dataset, position) {
  if (!position) return dataset;
  const [longitudes, latitudes] = [dataset.longitudes, dataset.latitudes].map((values, axis) =>
    values.map((value) => (Number.isNaN(value) ? position[axis] : value)),
  );
  return {
    ...createDataset({ ...dataset, longitudes, latitudes }),
    isStationary: dataset.isStationary,
  };
}

/**
 * Turns a sensor or machine file into datasets: format reader → table → mapping → datasets.
 *
 * @param {object} options
 * @param {Buffer} [options.bytes]
 * @param {object} [options.unit] One of `listFileUnits`, in place of `bytes`.
 * @param {string} options.fileName
 * @param {string} options.timeZone Applies to timestamps when neither file nor mapping gives one.
 * @param {object} [options.mapping] Any part of a `mappingSchema`; the rest is proposed.
 * @param {(format: object) => Promise<object | null>} [options.findSavedMapping] Takes
 *   `{ headerHash, isDistinctive }`.
 * @param {number[]} [options.referencePosition] Where the file's points are expected to be.
 * @param {boolean} [options.keepsUnknownUnits] Asks about no unit, and assumes none.
 * @returns Row counts, rejections, the proposed `kind` and `datasets`, with rows in file order.
 */
export async function parseDataFile(options) {
  const file = await openDataFile(options);
  const { mapping, headerHash, ambiguities } = file;
  const result = await file.readDatasets();
  const datasets = result.datasets.map((dataset) =>
    applyFixedPosition(dataset, mapping.fixedPosition),
  );
  return { mapping, headerHash, ambiguities, ...result, datasets };
}
