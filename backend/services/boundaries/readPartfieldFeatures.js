import { listChildren, readTaskData } from '../files/index.js';

const CHILD_TAGS_BY_TAG = { root: ['PFD', 'CTP'], PFD: ['PLN'], PLN: ['LSG'], LSG: ['PNT'] };
/** ISO 11783-10 PolygonType. Headlands, treatment zones and the like have other values. */
const PARTFIELD_BOUNDARY_TYPE = '1';
const [EXTERIOR_RING_TYPE, INTERIOR_RING_TYPE] = ['1', '2'];

/**
 * A ring's own type decides, not the polygon that holds it: version 3 puts all of a field's outer
 * rings into one polygon, and CNH gives each hole a polygon of its own.
 */
export function readPolygonGeometry(polygons, countShapes) {
  const lines = polygons
    .flatMap((polygon) => listChildren(polygon, 'LSG'))
    .filter(({ children }) => children.length > 0);
  const [outerRings, holes] = [EXTERIOR_RING_TYPE, INTERIOR_RING_TYPE].map((ringType) =>
    lines
      .filter(({ A: type }) => type === ringType)
      .map(({ children }) =>
        children.map(({ C: north, D: east }) => [Number(east || NaN), Number(north || NaN)]),
      ),
  );
  countShapes?.(outerRings.length, [...outerRings, ...holes].flat().length);
  // extractPolygons moves each hole to the part that contains it.
  const coordinates = outerRings.map((ring, index) => (index === 0 ? [ring, ...holes] : [ring]));
  return { type: 'MultiPolygon', coordinates };
}

export function readBoundaryGeometry(partfield, countShapes) {
  const polygons = listChildren(partfield, 'PLN').filter(
    ({ A: type }) => type === PARTFIELD_BOUNDARY_TYPE,
  );
  return readPolygonGeometry(polygons, countShapes);
}

/** Returns a layer with one feature per partfield (PFD) of an ISOXML `unit`. */
export function readPartfieldFeatures(unit, countShapes) {
  const taskData = readTaskData(unit, CHILD_TAGS_BY_TAG);
  const features = listChildren(taskData, 'PFD').map((partfield) => ({
    geometry: readBoundaryGeometry(partfield, countShapes),
    properties: {
      name: partfield.C,
      code: partfield.B,
      crop: taskData.elementsById.get(partfield.G)?.B,
      id: partfield.A,
    },
  }));
  return { features, declaration: 'EPSG:4326' };
}
