import { openDataFile } from './openDataFile.js';
import { extractReadings } from './rows/extractReadings.js';

/**
 * Turns a sensor or machine file into readings: format reader → table → mapping → readings.
 *
 * @param {object} options
 * @param {Buffer} options.bytes
 * @param {string} options.fileName
 * @param {string} options.timeZone Applies to timestamps when neither file nor mapping gives one.
 * @param {object} [options.mapping] Any part of a `mappingSchema`; the rest is proposed.
 * @param {(headerHash: string) => Promise<object | null>} [options.findSavedMapping]
 * @param {number[]} [options.referencePosition] Where the file's points are expected to be.
 * @returns Row counts, rejections and `series`, one per metric and unit. A series has equal-length
 *   Float64Arrays in file order; NaN coordinates stand for the whole field.
 */
export async function parseDataFile(options) {
  const file = await openDataFile(options);
  const { mapping, headerHash, ambiguities } = file;
  return { mapping, headerHash, ambiguities, ...(await extractReadings(file)) };
}
