import { range, sum } from 'd3-array';
import { computeDegreeLengths, isSamePosition } from '../geometry/index.js';
import { clipRing } from '../spatial/rings.js';

// A shape is the rings of all parts of a polygon. A ring is a flat, open list of longitudes and
// latitudes: counter-clockwise around ground, and clockwise around a hole.

/** A tenth of a millimetre, so that a zone that follows the cells' edges stays on them. */
const COORDINATE_SCALE = 1e9;

/** A ring's signed `area` and its centroid. */
function measureRing(ring) {
  let [doubleArea, momentX, momentY] = [0, 0, 0];
  for (let index = 4; index < ring.length; index += 2) {
    const [startX, startY] = [ring[index - 2] - ring[0], ring[index - 1] - ring[1]];
    const [endX, endY] = [ring[index] - ring[0], ring[index + 1] - ring[1]];
    const crossProduct = startX * endY - endX * startY;
    doubleArea += crossProduct;
    momentX += (startX + endX) * crossProduct;
    momentY += (startY + endY) * crossProduct;
  }
  const getOffset = (moment) => (doubleArea === 0 ? 0 : moment / (3 * doubleArea));
  return {
    area: doubleArea / 2,
    lon: ring[0] + getOffset(momentX),
    lat: ring[1] + getOffset(momentY),
  };
}

const reverseRing = (ring) => ring.map((_, index) => ring[(ring.length - 1 - index) ^ 1]);

/** The shape of a GeoJSON Polygon or MultiPolygon, whichever way its rings are wound. */
export function createShape({ type, coordinates }) {
  return (type === 'Polygon' ? [coordinates] : coordinates).flatMap((rings) =>
    rings.map((positions, ringIndex) => {
      const isClosed = isSamePosition(positions[0], positions.at(-1));
      const ring = positions.slice(isClosed ? 1 : 0).flatMap(([lon, lat]) => [lon, lat]);
      const isCounterClockwise = measureRing(ring).area > 0;
      return isCounterClockwise === (ringIndex === 0) ? ring : reverseRing(ring);
    }),
  );
}

/** Makes a shape of `rings` that are all wound one way or all the other, as some writers do. */
export const orientShape = (rings) =>
  measureShape(rings).area < 0 ? rings.map(reverseRing) : rings;

/** A shape's `area` in its coordinates, its `areaHa`, and its `centroid`: NaN without an area. */
export function measureShape(shape) {
  const rings = shape.map(measureRing);
  const area = sum(rings, (ring) => ring.area);
  const centroid = ['lon', 'lat'].map(
    (axis) => sum(rings, (ring) => ring[axis] * ring.area) / area,
  );
  const { metersPerDegreeLon, metersPerDegreeLat } = computeDegreeLengths(centroid[1]);
  return { area, areaHa: (area * metersPerDegreeLon * metersPerDegreeLat) / 10_000 || 0, centroid };
}

/** `[west, south, east, north]` of a list of shapes. */
export function computeShapeBounds(shapes) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const ring of shapes.flat()) {
    for (let index = 0; index < ring.length; index++) {
      const axis = index % 2;
      if (ring[index] < bounds[axis]) bounds[axis] = ring[index];
      if (ring[index] > bounds[axis + 2]) bounds[axis + 2] = ring[index];
    }
  }
  return bounds;
}

/** The part of `shape` within `bounds`. */
export function clipShape(shape, [west, south, east, north]) {
  const planes = [
    { a: 1, b: 0, c: 0, d: -west },
    { a: -1, b: 0, c: 0, d: east },
    { a: 0, b: 1, c: 0, d: -south },
    { a: 0, b: -1, c: 0, d: north },
  ];
  return shape
    .map((ring) => range(0, ring.length, 2).map((index) => [ring[index], ring[index + 1], 0]))
    .map((vertices) => planes.reduce(clipRing, vertices))
    .filter((vertices) => vertices.length > 2)
    .map((vertices) => vertices.flatMap(([lon, lat]) => [lon, lat]));
}

/** Integers: each shape's ring count, then each ring's length and its steps between vertices. */
export function encodeShapes(shapes) {
  const numbers = [];
  const previous = [0, 0];
  for (const shape of shapes) {
    numbers.push(shape.length);
    for (const ring of shape) {
      numbers.push(ring.length);
      for (let index = 0; index < ring.length; index++) {
        const scaled = Math.round(ring[index] * COORDINATE_SCALE);
        numbers.push(scaled - previous[index % 2]);
        previous[index % 2] = scaled;
      }
    }
  }
  return numbers;
}

export function decodeShapes(numbers) {
  const shapes = [];
  const scaled = [0, 0];
  let offset = 0;
  const readList = (readItem) => Array.from({ length: numbers[offset++] }, readItem);
  const readCoordinate = (_, index) => (scaled[index % 2] += numbers[offset++]) / COORDINATE_SCALE;
  while (offset < numbers.length) shapes.push(readList(() => readList(readCoordinate)));
  return shapes;
}
