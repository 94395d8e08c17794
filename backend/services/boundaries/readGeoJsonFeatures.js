import { DomainError } from '@barazda/core';
import { convertFeaturesToWgs84 } from '../geodata/index.js';
import { mergeGeometryCollection } from './extractPolygons.js';

/** Some exporters quote their coordinates. */
function convertQuotedNumbers(value) {
  if (Array.isArray(value)) return value.map(convertQuotedNumbers);
  return typeof value === 'string' && /\d/.test(value) ? Number(value) : value;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DomainError('invalidGeoJsonFile', `The file is not valid JSON: ${error.message}.`);
  }
}

function listFeatures(root) {
  if (root.type === 'FeatureCollection' && Array.isArray(root.features)) return root.features;
  if (root.type === 'Feature') return [root];
  if (root.coordinates || root.geometries) return [{ geometry: root }];
  throw new DomainError('invalidGeoJsonFile', 'Expected a FeatureCollection, Feature or geometry.');
}

/** Reads the `crs` member of the 2008 format and of its drafts. */
function getSystemIdentifier(crs) {
  if (!crs) return null;
  const { name, href, code } = crs.properties ?? {};
  const identifier = name ?? href ?? (Number(code) ? `EPSG:${Number(code)}` : crs);
  return typeof identifier === 'string' ? identifier : JSON.stringify(identifier);
}

function readGeometry(feature) {
  const geometry = mergeGeometryCollection(feature?.geometry);
  return geometry && { ...geometry, coordinates: convertQuotedNumbers(geometry.coordinates) };
}

export async function readGeoJsonFeatures(text) {
  const root = parseJson(text);
  const features = listFeatures(root);
  const crs = root.crs ?? features[0]?.crs ?? features[0]?.geometry?.crs;
  return convertFeaturesToWgs84(
    features.map((feature) => ({
      properties: feature?.properties,
      geometry: readGeometry(feature),
    })),
    getSystemIdentifier(crs),
  );
}
