import { DomainError } from '@barazda/core';
import { getFirstPoint, openGeoJson, placePoints } from '../../../geodata/index.js';
import { assertColumnCount } from '../limits.js';
import { POSITION_HEADINGS } from './readPointShapefile.js';

const POINT_TYPES = ['Point', 'MultiPoint'];

function convertProperty(value) {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' || typeof value === 'number' ? value : null;
}

/** Returns the row source of the points of a GeoJSON `unit`. A line number is a feature's number. */
export async function readGeoJsonPoints(unit) {
  const { featureCount, readFeature, declaration } = openGeoJson(unit);
  const coordinates = new Float64Array(2 * featureCount).fill(NaN);
  const featureIndexes = [];
  const isNumericByName = new Map();
  for (let index = 0; index < featureCount; index++) {
    const { geometry, properties } = readFeature(index);
    if (geometry && !POINT_TYPES.includes(geometry.type)) continue;
    featureIndexes.push(index);
    const point = getFirstPoint(geometry?.coordinates);
    if (point.every(Number.isFinite)) coordinates.set(point, 2 * index);
    for (const name in properties) {
      isNumericByName.set(
        name,
        isNumericByName.get(name) !== false && typeof properties[name] !== 'string',
      );
    }
    assertColumnCount(POSITION_HEADINGS.length + isNumericByName.size);
  }
  if (coordinates.every(Number.isNaN)) {
    throw new DomainError('noPointLayer', 'The GeoJSON has no point features.');
  }
  const names = [...isNumericByName.keys()];
  const positions = await placePoints(coordinates, declaration);

  /** A feature that has no point, or one that cannot be placed, counts as having no GPS fix. */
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
