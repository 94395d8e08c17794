import { DomainError } from '@barazda/core';
import { sum } from 'd3-array';
import { openGeoJson, placeFeatures, readShapefile } from '../geodata/index.js';
import { createShapeCounter } from './createShapeCounter.js';
import { mergeGeometryCollection } from './extractPolygons.js';
import { readAttributes } from './parcelAttributes.js';
import { readPartfieldFeatures } from './readPartfieldFeatures.js';

/** Trimble displays write the worked swaths as polygons beside each field's Boundary.shp. */
const COVERAGE_PATTERN = /(^|\/)coverage\.shp$/i;

const countVertices = (value) =>
  Array.isArray(value) && value.some(Array.isArray) ? sum(value, countVertices) : 1;

function readGeoJsonFeatures(unit, countShapes) {
  const { featureCount, readFeature, declaration } = openGeoJson(unit);
  const features = Array.from({ length: featureCount }, (_, index) => {
    const feature = readFeature(index);
    const geometry = mergeGeometryCollection(feature.geometry);
    // A file of yield points may have millions, which are only counted as skipped.
    if (!geometry || geometry.type === 'Point') return null;
    countShapes(
      Number(['Polygon', 'MultiPolygon'].includes(geometry.type)),
      countVertices(geometry.coordinates),
    );
    return { geometry, properties: readAttributes(feature.properties) };
  }).filter(Boolean);
  return { features, declaration, skippedCount: featureCount - features.length };
}

async function readGeoPackageFeatures(unit, countShapes) {
  const { readGeoPackageLayers } = await import('./readGeoPackageLayers.js');
  return (await readGeoPackageLayers(unit, countShapes)).map(({ features, ...layer }) => ({
    ...layer,
    features: features.map(({ geometry, properties }) => ({
      geometry,
      properties: readAttributes(properties),
    })),
  }));
}

/**
 * By format, in order of preference. Each returns one or more layers of
 * `{ features, declaration, name?, skippedCount? }`, in the file's own coordinates.
 */
const READERS = {
  isoxml: readPartfieldFeatures,
  shapefile: readShapefile,
  geopackage: readGeoPackageFeatures,
  kml: async (...args) => (await import('./readKmlFeatures.js')).readKmlFeatures(...args),
  geojson: readGeoJsonFeatures,
};

function createFormatError([unit]) {
  if (unit?.path === null && /\.(shp|shx|dbf|prj)$/i.test(unit.entry.path)) {
    return new DomainError(
      'boundaryShapefileNotZipped',
      'A shapefile must be a ZIP archive of its .shp, .dbf and .prj files.',
    );
  }
  if (unit?.error && unit.error.reason !== 'legacyWorkbook') return unit.error;
  return new DomainError(
    'unsupportedBoundaryFormat',
    'Expected GeoJSON, KML, KMZ, a GeoPackage, a zipped shapefile or ISOXML task data.',
  );
}

async function readUnits(units, placement) {
  const countShapes = createShapeCounter();
  const result = { features: [], skippedCount: 0 };
  for (const unit of units) {
    for (const layer of [await READERS[unit.format](unit, countShapes)].flat()) {
      const features = layer.features.map(({ geometry, properties }) => ({
        geometry: mergeGeometryCollection(geometry),
        properties,
        sourcePath: layer.name ?? unit.path,
      }));
      result.features = result.features.concat(
        await placeFeatures(features, layer.declaration, placement),
      );
      result.skippedCount += layer.skippedCount ?? 0;
    }
  }
  return result;
}

/**
 * Returns `{ features: [{ geometry, properties, sourcePath }], skippedCount }` in WGS 84. An export
 * often holds the same parcels in several formats, so only the first format with shapes is read.
 */
export async function readBoundaryFeatures(units, placement) {
  let result = null;
  for (const format of Object.keys(READERS)) {
    const formatUnits = units.filter((unit) => unit.format === format);
    if (formatUnits.length === 0) continue;
    result = await readUnits(
      formatUnits.filter(({ path }) => !COVERAGE_PATTERN.test(path)),
      placement,
    );
    if (result.features.some(({ geometry }) => geometry)) break;
  }
  if (!result) throw createFormatError(units);
  return result;
}
