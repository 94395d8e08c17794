import { posix } from 'node:path';
import { DomainError, orientShape } from '@barazda/core';
import { assertTableSize, decodeText } from '../files/index.js';
import { createShapeList } from './createShapeList.js';
import { openDbfTable } from './openDbfTable.js';
import { placePoints } from './placeCoordinates.js';

const SHP_FILE_CODE = 9994;
const FILE_LENGTH_OFFSET = 24;
const SHAPE_TYPE_OFFSET = 32;
const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
/** By shape type: Point and MultiPoint, each plain, with Z and with M. */
const FIRST_POINT_OFFSETS = { 1: 4, 11: 4, 21: 4, 8: 40, 18: 40, 28: 40 };
const POLYGON_SHAPE_TYPES = [5, 15, 25];
/** In the record of a line or polygon. */
const [RING_COUNT_OFFSET, VERTEX_COUNT_OFFSET, RING_STARTS_OFFSET] = [36, 40, 44];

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

/** The attribute table (undefined without a .dbf) and the .prj text of a shapefile unit. */
function openSidecars({ entry: { path }, findSibling }, encoding) {
  const findSidecar = (extension) => findSibling(posix.basename(path).replace(/shp$/i, extension));
  const readText = (extension) =>
    decodeText(findSidecar(extension)?.readHead() ?? Buffer.alloc(0)).trim();
  const dbf = findSidecar('dbf');
  const table =
    dbf && runShapefileStep(path, () => openDbfTable(dbf, { cpgText: readText('cpg'), encoding }));
  return { table, declaration: readText('prj') };
}

function readShapeType(entry) {
  return runShapefileStep(entry.path, () => entry.readHead().readInt32LE(SHAPE_TYPE_OFFSET));
}

/** Calls `visitShape(view, offset, byteCount)` with the content of each record of a .shp entry. */
function forEachShape(entry, visitShape) {
  runShapefileStep(entry.path, () => {
    const shp = readShpBytes(entry);
    const view = new DataView(shp.buffer, shp.byteOffset, 2 * shp.readInt32BE(FILE_LENGTH_OFFSET));
    for (let offset = FILE_HEADER_BYTES; offset < view.byteLength;) {
      const byteCount = 2 * view.getUint32(offset + 4);
      visitShape(view, offset + RECORD_HEADER_BYTES, byteCount);
      offset += RECORD_HEADER_BYTES + byteCount;
    }
  });
}

/**
 * Reads a shapefile `unit` of lines or polygons as `{ features, declaration }`, in its own
 * coordinates. `countShapes(polygonCount, vertexCount)` may throw before anything is allocated.
 */
export async function readShapefile(unit, countShapes) {
  const { entry } = unit;
  const shapeType = readShapeType(entry);
  if (shapeType in FIRST_POINT_OFFSETS) return { features: [], declaration: null };
  const polygonCount = Number(POLYGON_SHAPE_TYPES.includes(shapeType));
  forEachShape(entry, (view, offset, byteCount) => {
    if (byteCount <= VERTEX_COUNT_OFFSET) countShapes(0, 1);
    else countShapes(polygonCount, view.getUint32(offset + VERTEX_COUNT_OFFSET, true));
  });
  const { parseShp } = await import('shpjs');
  const geometries = runShapefileStep(entry.path, () => parseShp(entry.bytes));
  const { table, declaration } = openSidecars(unit);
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
  return { features: features.filter(({ properties }) => properties), declaration };
}

/** Returns x and y of each record's first point, interleaved, with NaN for a null shape. */
function readPoints(entry, table) {
  const coordinates = new Float64Array(2 * table.recordCount).fill(NaN);
  let shapeCount = 0;
  forEachShape(entry, (view, offset, byteCount) => {
    const pointOffset = FIRST_POINT_OFFSETS[view.getInt32(offset, true)];
    if (pointOffset + 16 <= byteCount) {
      coordinates[2 * shapeCount] = view.getFloat64(offset + pointOffset, true);
      coordinates[2 * shapeCount + 1] = view.getFloat64(offset + pointOffset + 8, true);
    }
    shapeCount++;
  });
  runShapefileStep(entry.path, () => assertShapeCount(shapeCount, table));
  return coordinates;
}

/** A polygon record's rings, open and reversed: a shapefile winds its outer rings clockwise. */
function readRings(view) {
  const ringCount = view.getUint32(RING_COUNT_OFFSET, true);
  const vertexCount = view.getUint32(VERTEX_COUNT_OFFSET, true);
  const verticesOffset = RING_STARTS_OFFSET + 4 * ringCount;
  const rings = [];
  for (let ringIndex = 1, start = 0; ringIndex <= ringCount; ringIndex++) {
    const end =
      ringIndex < ringCount
        ? view.getUint32(RING_STARTS_OFFSET + 4 * ringIndex, true)
        : vertexCount;
    if (end < start) throw new Error(`ring ${ringIndex} of a polygon ends before its start`);
    const ring = [];
    for (let vertex = end - 1; vertex > start; vertex--) {
      const vertexOffset = verticesOffset + 16 * vertex;
      ring.push(view.getFloat64(vertexOffset, true), view.getFloat64(vertexOffset + 8, true));
    }
    if (ring.length >= 6) rings.push(ring);
    start = end;
  }
  return rings;
}

function readPolygons(entry, table) {
  const shapeList = createShapeList();
  let shapeCount = 0;
  forEachShape(entry, (view, offset, byteCount) => {
    const record = new DataView(view.buffer, view.byteOffset + offset, byteCount);
    shapeList.addShape(byteCount > RING_STARTS_OFFSET ? orientShape(readRings(record)) : []);
    shapeCount++;
  });
  runShapefileStep(entry.path, () => assertShapeCount(shapeCount, table));
  return shapeList;
}

/**
 * Opens a shapefile `unit` as `{ table, readGeometry() }`, or returns null for lines and for
 * polygons without attributes. `readGeometry` resolves to the `positions` of `placePoints`, or for
 * polygons to the result of `placeShapes`.
 */
export function openShapefile(unit, encoding) {
  const { entry } = unit;
  const { path } = entry;
  const shapeType = readShapeType(entry);
  const hasPoints = shapeType in FIRST_POINT_OFFSETS;
  if (!hasPoints && !POLYGON_SHAPE_TYPES.includes(shapeType)) return null;
  const { table, declaration } = openSidecars(unit, encoding);
  if (!table && !hasPoints) return null;
  if (!table) throw new DomainError('invalidShapefile', `${path} has no .dbf file.`, { path });
  const readGeometry = async () =>
    hasPoints
      ? { positions: await placePoints(readPoints(entry, table), declaration) }
      : readPolygons(entry, table).placeShapes(declaration);
  return { table, readGeometry };
}
