import {
  computeAreaHa,
  containsPosition,
  createPolygon,
  isRingList,
  isSamePosition,
} from '@barazda/core';

/** Seven decimals resolve 1 cm and take half the space of a reprojected double. */
const COORDINATE_SCALE = 1e7;
const CONTAINMENT_SAMPLE_COUNT = 5;

const roundCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
const toArray = (value) => (Array.isArray(value) ? value : []);

function listParts(geometry, partType) {
  if (geometry?.type === partType) return [geometry.coordinates];
  return geometry?.type === `Multi${partType}` ? toArray(geometry.coordinates) : [];
}

/** Reduces a GeometryCollection, such as polygons with a label point, to its polygons. */
export function mergeGeometryCollection(geometry) {
  if (geometry?.type !== 'GeometryCollection') {
    return toArray(geometry?.coordinates).length > 0 ? geometry : null;
  }
  const coordinates = toArray(geometry.geometries).flatMap((child) => listParts(child, 'Polygon'));
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}

/** Returns an open, rounded, two-dimensional ring without consecutive repeated vertices. */
function normalizeRing(ring) {
  const positions = ring
    .map(([lon, lat]) => [roundCoordinate(lon), roundCoordinate(lat)])
    .filter((position, index, all) => index === 0 || !isSamePosition(position, all[index - 1]));
  const isClosed = positions.length > 1 && isSamePosition(positions[0], positions.at(-1));
  return isClosed ? positions.slice(0, -1) : positions;
}

/** Takes a majority of sampled vertices, because a hole may touch its outer ring. */
function containsRing(outline, ring) {
  const samples = ring.slice(0, CONTAINMENT_SAMPLE_COUNT);
  return (
    2 * samples.filter((position) => containsPosition(outline, position)).length > samples.length
  );
}

/** shpjs assigns holes to parts by bounding box, which is wrong where the boxes of parts overlap. */
function reassignHoles(parts) {
  const outlines = parts.map(([outerRing]) => createPolygon([outerRing]));
  const areasHa = outlines.map(computeAreaHa);
  const indexesByArea = [...parts.keys()]
    .filter((index) => areasHa[index] > 0)
    .sort((first, second) => areasHa[first] - areasHa[second]);
  const result = parts.map(([outerRing]) => [outerRing]);
  parts.forEach(([, ...holes], partIndex) => {
    for (const hole of holes) {
      const holeAreaHa = computeAreaHa(createPolygon([hole]));
      const isParent = (index) =>
        areasHa[index] > holeAreaHa && containsRing(outlines[index], hole);
      const parentIndex = isParent(partIndex) ? partIndex : indexesByArea.find(isParent);
      result[parentIndex ?? partIndex].push(hole);
    }
  });
  return result;
}

function createPolygons(ringLists) {
  const parts = ringLists
    .filter((rings) => isRingList(rings) && rings[0]?.length > 0)
    .map((rings) =>
      rings.map(normalizeRing).filter((ring, index) => index === 0 || ring.length >= 3),
    );
  return (parts.length > 1 ? reassignHoles(parts) : parts).map(createPolygon);
}

/** Returns one GeoJSON Polygon, with its holes, per part of a Polygon or MultiPolygon. */
export function extractPolygons(geometry) {
  return createPolygons(listParts(geometry, 'Polygon'));
}

/** Returns a Polygon for each closed line, which is how guidance terminals and CAD store one. */
export function extractClosedLines(geometry) {
  const lines = listParts(geometry, 'LineString').filter(
    (line) => isRingList([line]) && line.length > 3 && isSamePosition(line[0], line.at(-1)),
  );
  return createPolygons(lines.map((line) => [line]));
}
