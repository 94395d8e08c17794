import { DomainError } from '@barazda/core';
import { assertTableSize, decodeText, findEntry } from '../files/index.js';
import { openDbfTable } from './openDbfTable.js';
import { reprojectFeatures, reprojectPoints } from './reprojectFeatures.js';

const SHP_FILE_CODE = 9994;
const FILE_LENGTH_OFFSET = 24;
const SHAPE_TYPE_OFFSET = 32;
const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
/** By shape type: Point and MultiPoint, each plain, with Z and with M. */
const FIRST_POINT_OFFSETS = { 1: 4, 11: 4, 21: 4, 8: 40, 18: 40, 28: 40 };
const WGS84_PRJ_PATTERN = /^GEOGCS\["[^"]*",\s*DATUM\["(D_)?WGS_1984".*"Greenwich".*"degree"/is;

function runShapefileStep(path, readData) {
  try {
    return readData();
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('invalidShapefile', `${path} is unreadable: ${error.message}.`, { path });
  }
}

function readShpBytes({ bytes }) {
  const byteCount = 2 * bytes.readInt32BE(FILE_LENGTH_OFFSET);
  if (bytes.readInt32BE(0) !== SHP_FILE_CODE || byteCount > bytes.length) {
    throw new Error('the .shp file is truncated or has no valid header');
  }
  return bytes;
}

function assertShapeCount(shapeCount, table) {
  if (shapeCount === table.recordCount) return;
  throw new Error(`it has ${shapeCount} shapes but ${table.recordCount} .dbf records`);
}

/** The attribute table (null without a .dbf) and coordinate system beside the .shp at `path`. */
async function openCompanions(path, entries, { encoding, coordinateSystem }) {
  const findCompanion = (extension) => findEntry(entries, path.replace(/shp$/i, extension));
  const readText = (extension) =>
    decodeText(findCompanion(extension)?.bytes ?? Buffer.alloc(0)).trim();
  const dbf = findCompanion('dbf');
  const table =
    dbf && runShapefileStep(path, () => openDbfTable(dbf, { cpgText: readText('cpg'), encoding }));
  const wkt = readText('prj');
  if (!wkt && coordinateSystem?.startsWith('EPSG')) {
    const { createSystemFromIdentifier } = await import('./createCoordinateSystem.js');
    return { table, system: await createSystemFromIdentifier(coordinateSystem) };
  }
  if (!wkt || WGS84_PRJ_PATTERN.test(wkt))
    return { table, system: wkt ? { name: 'WGS 84' } : null };
  const { createSystemFromPrj } = await import('./createCoordinateSystem.js');
  return { table, system: await createSystemFromPrj(wkt) };
}

/**
 * Reads the .shp `entry`, with its companion files among `entries`, as features in WGS 84.
 * `coordinateSystem` applies where it has no .prj.
 */
export async function readShapefile(entry, entries, coordinateSystem) {
  const { parseShp } = await import('shpjs');
  const geometries = runShapefileStep(entry.path, () => parseShp(readShpBytes(entry)));
  const { table, system } = await openCompanions(entry.path, entries, { coordinateSystem });
  const features = geometries.map((geometry) => ({
    type: 'Feature',
    geometry,
    properties: table ? null : {},
  }));
  if (table) {
    const { fields, recordCount, forEachRecord } = table;
    runShapefileStep(entry.path, () => assertShapeCount(geometries.length, table));
    assertTableSize(recordCount, fields.length);
    const cells = Array(fields.length);
    forEachRecord(cells, [...fields.keys()], (recordIndex) => {
      features[recordIndex].properties = Object.fromEntries(
        fields.map(({ name }, index) => [name, cells[index]]),
      );
    });
  }
  return reprojectFeatures(
    features.filter(({ properties }) => properties),
    system,
  );
}

/** Returns x and y of each record's first point, interleaved, with NaN for a null shape. */
function readPoints(shp, table) {
  const coordinates = new Float64Array(2 * table.recordCount).fill(NaN);
  const view = new DataView(shp.buffer, shp.byteOffset, 2 * shp.readInt32BE(FILE_LENGTH_OFFSET));
  let shapeCount = 0;
  for (let offset = FILE_HEADER_BYTES; offset < view.byteLength; shapeCount++) {
    const contentLength = 2 * view.getUint32(offset + 4);
    offset += RECORD_HEADER_BYTES;
    const pointOffset = FIRST_POINT_OFFSETS[view.getInt32(offset, true)];
    if (pointOffset + 16 <= contentLength) {
      coordinates[2 * shapeCount] = view.getFloat64(offset + pointOffset, true);
      coordinates[2 * shapeCount + 1] = view.getFloat64(offset + pointOffset + 8, true);
    }
    offset += contentLength;
  }
  assertShapeCount(shapeCount, table);
  return coordinates;
}

/**
 * Opens a shapefile of points as `{ path, table, readPositions() }`, or returns null for other
 * shapes. `readPositions` returns longitudes and latitudes, interleaved. Without a .prj they stay
 * as they are, and the mapping's coordinate system applies.
 */
export async function openPointShapefile(entry, entries, encoding) {
  const { path } = entry;
  const [head] = entry.readBlocks();
  const shapeType = runShapefileStep(path, () => head.readInt32LE(SHAPE_TYPE_OFFSET));
  if (!(shapeType in FIRST_POINT_OFFSETS)) return null;
  const { table, system } = await openCompanions(path, entries, { encoding });
  if (!table) throw new DomainError('invalidShapefile', `${path} has no .dbf file.`, { path });
  const readPositions = () => {
    const points = runShapefileStep(path, () => readPoints(readShpBytes(entry), table));
    return system ? reprojectPoints(points, system) : points;
  };
  return { path, table, readPositions };
}
