import { sum } from 'd3-array';
import dbf from 'dbf';
import { computeBounds, mergeBounds } from '../geometry/index.js';
import { removeAccents } from '../removeAccents.js';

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
const TABLE_COLUMNS = [
  { name: 'RATE', type: 'N', size: 16 },
  { name: 'UNIT', type: 'C', size: 10 },
  { name: 'ZONE', type: 'N', size: 6 },
  { name: 'PRODUCT', type: 'C', size: 100 },
];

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

function encodeGeometryFiles(polygons) {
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
  return { shp: shapeFile.bytes, shx: indexFile.bytes };
}

/** The contents of a WGS 84 shapefile by extension, for the features of `buildRateFeatures`. */
export function encodeShapefile(features) {
  const rows = features.map(({ properties }) => ({
    ...properties,
    RATE: properties.RATE.toFixed(3),
    // Terminals do not agree on a code page.
    PRODUCT: removeAccents(properties.PRODUCT).replace(/[^ -~]/g, '_'),
  }));
  return {
    ...encodeGeometryFiles(features.map(({ geometry }) => geometry)),
    dbf: new Uint8Array(dbf.structure(rows, TABLE_COLUMNS).buffer),
    prj: WGS84_WKT,
  };
}
