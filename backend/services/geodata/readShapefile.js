import { DomainError } from '@barazda/core';
import { parseShp } from 'shpjs';
import { decodeText } from '../files/index.js';
import { createSystemFromPrj } from './createCoordinateSystem.js';
import { readDbfRecords } from './readDbfRecords.js';
import { reprojectFeatures } from './reprojectFeatures.js';

const SHP_FILE_CODE = 9994;
const FILE_LENGTH_OFFSET = 24;

function readFeatures(shp, dbf, cpgText) {
  if (
    shp.readInt32BE(0) !== SHP_FILE_CODE ||
    2 * shp.readInt32BE(FILE_LENGTH_OFFSET) > shp.length
  ) {
    throw new Error('the .shp file is truncated or has no valid header');
  }
  const geometries = parseShp(shp);
  const records = dbf ? readDbfRecords(dbf, cpgText) : geometries.map(() => ({}));
  if (records.length !== geometries.length) {
    throw new Error(`it has ${geometries.length} shapes but ${records.length} .dbf records`);
  }
  return geometries
    .map((geometry, index) => ({ type: 'Feature', geometry, properties: records[index] }))
    .filter((feature) => feature.properties);
}

/** Reads the .shp entry `{ path, bytes }`, with its companion files among `entries`, in WGS 84. */
export async function readShapefile({ path, bytes }, entries) {
  const findCompanion = (extension) => {
    const companionPath = path.toLowerCase().replace(/shp$/, extension);
    return entries.find((entry) => entry.path.toLowerCase() === companionPath)?.bytes;
  };
  const readCompanionText = (extension) =>
    decodeText(findCompanion(extension) ?? Buffer.alloc(0)).trim();

  let features;
  try {
    features = readFeatures(bytes, findCompanion('dbf'), readCompanionText('cpg'));
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('invalidShapefile', `${path} is unreadable: ${error.message}.`, { path });
  }
  const wkt = readCompanionText('prj');
  return reprojectFeatures(features, wkt ? await createSystemFromPrj(wkt) : null);
}
