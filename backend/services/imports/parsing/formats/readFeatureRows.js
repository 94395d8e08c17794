import { createShape, isRingList } from '@barazda/core';
import { mergeGeometryCollection } from '../../../boundaries/extractPolygons.js';
import {
  createShapeList,
  getFirstPoint,
  openGeoJson,
  placePoints,
} from '../../../geodata/index.js';
import { getCellType } from '../cells/cellTypes.js';
import { assertColumnCount, assertVertexCount } from '../limits.js';
import { createPolygonSource } from './polygons/createPolygonSource.js';
import { POSITION_HEADINGS, createNoValuesError } from './readShapefileRows.js';

const POINT_TYPES = ['Point', 'MultiPoint'];
const POLYGON_TYPES = ['Polygon', 'MultiPolygon'];
/** These can hold marked places beside their data. */
const PIN_FORMATS = ['kml', 'geopackage'];

function convertProperty(value) {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' || typeof value === 'number' ? value : null;
}

/** A point without a numeric attribute only marks a place. */
const isPin = ({ properties: { name, description, ...attributes } }) =>
  !Object.values(attributes).some((value) => getCellType(convertProperty(value)) === 'number');

function readShape({ type, coordinates }) {
  const parts = (type === 'Polygon' ? [coordinates] : coordinates)
    .filter((rings) => isRingList(rings) && rings[0]?.length > 2)
    .map((rings) => rings.filter((ring) => ring.length > 2));
  return createShape({ type: 'MultiPolygon', coordinates: parts });
}

/** Collects the features of one kind of geometry, which `createSource(positions)` makes rows of. */
function createLayer(unit, readFeature) {
  const featureIndexes = [];
  const isNumericByName = new Map();

  function addFeature(index, properties) {
    featureIndexes.push(index);
    for (const name in properties) {
      isNumericByName.set(
        name,
        isNumericByName.get(name) !== false && typeof properties[name] !== 'string',
      );
    }
    assertColumnCount(POSITION_HEADINGS.length + isNumericByName.size);
  }

  function createSource(positions) {
    const names = [...isNumericByName.keys()];
    /** A feature that has no geometry, or one that cannot be placed, counts as having no GPS fix. */
    function readCells(index) {
      const { properties } = readFeature(index);
      const values = names.map((name) => convertProperty(properties[name]));
      return [positions[2 * index + 1] || 0, positions[2 * index] || 0, ...values];
    }
    const forEachRow = (visitRow) =>
      featureIndexes.every((index) => visitRow(readCells(index), index + 1) !== false);
    const rowCount = featureIndexes.length;
    return {
      name: unit.path,
      headings: [
        ...POSITION_HEADINGS,
        ...names.map((name) => ({ name, isNumeric: isNumericByName.get(name) })),
      ],
      rowCount,
      readSample: (ranges) =>
        ranges
          .flatMap(([startIndex, endIndex]) => featureIndexes.slice(startIndex, endIndex))
          .map((rowIndex) => ({ rowIndex, cells: readCells(rowIndex) })),
      parts: [{ rowCount, properties: { name: unit.path }, forEachRow }],
    };
  }
  return { featureIndexes, addFeature, createSource };
}

/** The row source of the points, or of the polygons if the points can be their labels. */
export async function readFeatureRows(unit, { featureCount, readFeature, declaration }) {
  const [points, polygons] = [createLayer(unit, readFeature), createLayer(unit, readFeature)];
  const coordinates = new Float64Array(2 * featureCount).fill(NaN);
  const shapeList = createShapeList();
  let pointCount = 0;
  for (let index = 0; index < featureCount; index++) {
    const feature = readFeature(index);
    const geometry = mergeGeometryCollection(feature.geometry);
    const isPolygon = POLYGON_TYPES.includes(geometry?.type);
    shapeList.addShape(isPolygon ? readShape(geometry) : []);
    if (isPolygon) polygons.addFeature(index, feature.properties);
    if (geometry && !POINT_TYPES.includes(geometry.type)) continue;
    if (PIN_FORMATS.includes(unit.format) && isPin(feature)) continue;
    points.addFeature(index, feature.properties);
    const point = getFirstPoint(geometry?.coordinates);
    if (!point.every(Number.isFinite)) continue;
    coordinates.set(point, 2 * index);
    pointCount++;
  }
  if (polygons.featureIndexes.length >= Math.max(1, pointCount)) {
    const shapes = await shapeList.placeShapes(declaration);
    const source = createPolygonSource(unit, polygons.createSource(shapes.positions), shapes);
    if (source) return source;
    if (unit.format === 'kml') throw createNoValuesError();
  }
  if (pointCount === 0) throw createNoValuesError();
  return points.createSource(await placePoints(coordinates, declaration));
}

// In these formats, a line number is a feature's number.

export const readGeoJsonRows = (unit) => readFeatureRows(unit, openGeoJson(unit));

export async function readKmlRows(unit) {
  const { openKml } = await import('../../../boundaries/readKmlFeatures.js');
  return readFeatureRows(unit, openKml(unit));
}

/** One row source for each layer that has values. */
export async function readGeoPackageRows(unit) {
  const { readGeoPackageLayers } = await import('../../../boundaries/readGeoPackageLayers.js');
  let vertexTotal = 0;
  const countShapes = (_polygonCount, vertexCount) =>
    assertVertexCount((vertexTotal += vertexCount));
  const layers = await readGeoPackageLayers(unit, countShapes, true);
  const sources = [];
  for (const { name, features, declaration } of layers) {
    function readFeature(index) {
      const { fid, ...properties } = features[index].properties;
      return { ...features[index], properties };
    }
    const layerUnit = { ...unit, path: unit.path ? `${unit.path}/${name}` : name };
    try {
      sources.push(
        await readFeatureRows(layerUnit, {
          featureCount: features.length,
          readFeature,
          declaration,
        }),
      );
    } catch (error) {
      if (error.reason !== 'noPointLayer') throw error;
    }
  }
  if (sources.length === 0) throw createNoValuesError();
  return sources;
}
