import { sum } from 'd3-array';
import dbf from 'dbf';
import { strToU8, zipSync } from 'fflate';
import { computeBounds, mergeBounds } from '../geometry/index.js';

// The geometry files are written here because @mapbox/shp-write and its forks import file-saver,
// which reads DOM globals as it loads and throws in React Native.

const FILE_CODE = 9994;
const FORMAT_VERSION = 1000;
const POLYGON_SHAPE_TYPE = 5;
const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
const POLYGON_HEADER_BYTES = 44;
const INDEX_ENTRY_BYTES = 8;
const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

/** Starts a .shp or .shx file. Sizes and offsets are big-endian and counted in 16-bit words. */
function createFileWriter(contentBytes, bounds) {
  const bytes = new Uint8Array(FILE_HEADER_BYTES + contentBytes);
  const view = new DataView(bytes.buffer);
  let offset = 0;
  const createAppender = (setterName, byteCount, isLittleEndian) => (values) => {
    for (const value of values) {
      view[setterName](offset, value, isLittleEndian);
      offset += byteCount;
    }
  };
  const writer = {
    bytes,
    getOffset: () => offset,
    appendBigEndianIntegers: createAppender('setInt32', 4, false),
    appendIntegers: createAppender('setInt32', 4, true),
    appendDoubles: createAppender('setFloat64', 8, true),
  };
  writer.appendBigEndianIntegers([FILE_CODE, 0, 0, 0, 0, 0, bytes.length / 2]);
  writer.appendIntegers([FORMAT_VERSION, POLYGON_SHAPE_TYPE]);
  writer.appendDoubles([...bounds, 0, 0, 0, 0]);
  return writer;
}

function measurePolygonBytes({ coordinates }) {
  return POLYGON_HEADER_BYTES + sum(coordinates, (ring) => 4 + 16 * ring.length);
}

function appendPolygon(writer, polygon) {
  const rings = polygon.coordinates;
  const ringOffsets = [];
  let pointCount = 0;
  for (const ring of rings) {
    ringOffsets.push(pointCount);
    pointCount += ring.length;
  }
  writer.appendIntegers([POLYGON_SHAPE_TYPE]);
  writer.appendDoubles(computeBounds(polygon));
  writer.appendIntegers([rings.length, pointCount, ...ringOffsets]);
  // Shapefile rings wind the opposite way to GeoJSON's.
  for (const ring of rings) writer.appendDoubles([...ring].reverse().flat());
}

function writeGeometryFiles(polygons) {
  const bounds = mergeBounds(polygons.map(computeBounds));
  const recordBytes = sum(polygons, measurePolygonBytes) + RECORD_HEADER_BYTES * polygons.length;
  const shapeFile = createFileWriter(recordBytes, bounds);
  const indexFile = createFileWriter(INDEX_ENTRY_BYTES * polygons.length, bounds);
  polygons.forEach((polygon, index) => {
    const wordCount = measurePolygonBytes(polygon) / 2;
    indexFile.appendBigEndianIntegers([shapeFile.getOffset() / 2, wordCount]);
    shapeFile.appendBigEndianIntegers([index + 1, wordCount]);
    appendPolygon(shapeFile, polygon);
  });
  return { shapeBytes: shapeFile.bytes, indexBytes: indexFile.bytes };
}

/** Zips Polygon features in WGS 84, with numeric and ASCII properties, as a shapefile. */
export function writeShapefileArchive({ features }, baseName) {
  const { shapeBytes, indexBytes } = writeGeometryFiles(features.map(({ geometry }) => geometry));
  const table = dbf.structure(features.map(({ properties }) => properties));
  return zipSync({
    [`${baseName}.shp`]: shapeBytes,
    [`${baseName}.shx`]: indexBytes,
    [`${baseName}.dbf`]: new Uint8Array(table.buffer),
    [`${baseName}.prj`]: strToU8(WGS84_WKT),
  });
}
