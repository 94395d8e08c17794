import { DomainError } from '@barazda/core';
import { decodeText } from '../../../files/index.js';
import { readShapefiles } from '../../../geodata/index.js';
import { assertColumnCount, assertRowCount } from '../limits.js';
import { createRowSource } from './rowSource.js';

const DBF_RECORD_COUNT_OFFSET = 4;
const NO_FIX_POSITION = [0, 0];

function countRecords(entries) {
  return entries
    .filter(({ path, bytes }) => /\.dbf$/i.test(path) && bytes.length >= 8)
    .reduce((sum, { bytes }) => sum + bytes.readUInt32LE(DBF_RECORD_COUNT_OFFSET), 0);
}

/** John Deere's exports give each attribute's unit in a JSON file named after the shapefile. */
function readDeereUnits(entries, shapefilePath) {
  const metadataPath = `${shapefilePath.replace(/\.shp$/i, '')}-Deere-Metadata.json`.toLowerCase();
  const entry = entries.find(({ path }) => path.toLowerCase() === metadataPath);
  if (!entry) return new Map();
  try {
    const attributes = JSON.parse(decodeText(entry.bytes)).DataAttributes ?? [];
    return new Map(attributes.map(({ Name, Unit }) => [Name.toLowerCase(), Unit?.trim()]));
  } catch (error) {
    throw new DomainError('invalidArchive', `${entry.path} is unreadable: ${error.message}.`);
  }
}

function convertAttribute(value) {
  if (typeof value === 'boolean') return String(value);
  if (!(value instanceof Date)) return value;
  // The .dbf reader builds a date at midnight in the server's zone, and an empty one in 1899.
  return value.getFullYear() >= 1900
    ? `${value.getFullYear()}-${value.getMonth() + 1}-${value.getDate()}`
    : null;
}

function getPointPosition(geometry) {
  if (geometry?.type === 'Point') return geometry.coordinates;
  return geometry?.type === 'MultiPoint' ? geometry.coordinates[0] : null;
}

function createLayerSource({ path, features }, entries) {
  const units = readDeereUnits(entries, path);
  const names = Object.keys(features[0].properties ?? {});
  assertColumnCount(names.length);
  const getCells = ({ geometry, properties }) => {
    const [longitude, latitude] = getPointPosition(geometry) ?? NO_FIX_POSITION;
    return [latitude, longitude, ...names.map((name) => convertAttribute(properties?.[name]))];
  };
  const headings = ['Latitude', 'Longitude', ...names].map((name) => ({
    name,
    unit: units.get(name.toLowerCase()),
  }));
  return createRowSource({ name: path, headings, records: features, getCells });
}

export function hasShapefile(entries) {
  return entries.some(({ path }) => /\.shp$/i.test(path));
}

/** Returns one row source per point layer. */
export async function readPointShapefiles(entries) {
  assertRowCount(countRecords(entries));
  const layers = (await readShapefiles(entries)).filter(({ features }) =>
    features.some(({ geometry }) => getPointPosition(geometry)),
  );
  if (layers.length === 0) {
    throw new DomainError('noPointLayer', 'The shapefile has no point features.');
  }
  return layers.map((layer) => createLayerSource(layer, entries));
}
