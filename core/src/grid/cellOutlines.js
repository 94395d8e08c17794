/* eslint-disable es-x/no-set-prototype-difference, es-x/no-set-prototype-intersection, es-x/no-set-prototype-union -- polygonClipping is not a Set */
import { greatest } from 'd3-array';
import polygonClipping from 'polygon-clipping';
import { computeAreaHa } from '../geometry/index.js';
import { memoizeByObject } from '../memoizeByObject.js';
import { convertToGridRings, snapCoordinate } from '../spatial/rings.js';
import { getCellGround } from './cellGround.js';
import { traceRegionRings } from './cellRegions.js';
import { getCell, getGridPosition } from './cells.js';

/** Closes a ring of `[column, row]` and turns its y axis north, which keeps GeoJSON's winding. */
const createClippingRing = (ring) =>
  [...ring, ring[0]].map(([column, row]) => [snapCoordinate(column), -snapCoordinate(row)]);

const createClippingPolygon = (grid, polygon) =>
  convertToGridRings(grid, polygon).map(createClippingRing);

const convertToPolygon = (grid, rings) => ({
  type: 'Polygon',
  coordinates: rings.map((ring) => ring.map(([x, y]) => getGridPosition(grid, -y, x))),
});

/** The part of the field that `polygons` cover, as Polygons that do not overlap. */
export function clipPolygonsToField(grid, polygons) {
  if (polygons.length === 0) return [];
  const [boundary, ...parts] = [grid.boundary, ...polygons].map((polygon) =>
    createClippingPolygon(grid, polygon),
  );
  return polygonClipping
    .intersection(parts, boundary)
    .map((rings) => convertToPolygon(grid, rings));
}

/**
 * The ground of `regions` (from `findCellRegions`) as GeoJSON Polygons with RFC 7946 winding. The
 * outlines of all the regions of a grid together equal its boundary, less `excludedPolygons`.
 */
export function outlineRegions(grid, regions, excludedPolygons = []) {
  const { squareFlags, extensions } = getCellGround(grid);
  const polygons = [];
  const edgePolygons = [];
  const edgeCellIndexes = new Set();
  for (const region of regions) {
    const edgeCells = region.cells.filter(({ cellIndex }) => !squareFlags[cellIndex]);
    edgeCells.forEach(({ cellIndex }) => edgeCellIndexes.add(cellIndex));
    const rings = traceRegionRings(grid, region).map(createClippingRing);
    (edgeCells.length > 0 ? edgePolygons : polygons).push(rings);
  }
  for (const { cellIndex, ring } of extensions) {
    if (edgeCellIndexes.has(cellIndex)) edgePolygons.push([createClippingRing(ring)]);
  }
  if (edgePolygons.length > 0) {
    const boundaryRings = createClippingPolygon(grid, grid.boundary);
    polygons.push(
      ...polygonClipping.intersection(polygonClipping.union(edgePolygons), boundaryRings),
    );
  }
  const cuts = excludedPolygons.map((polygon) => createClippingPolygon(grid, polygon));
  const remainder = cuts.length > 0 ? polygonClipping.difference(polygons, cuts) : polygons;
  return remainder.map((rings) => convertToPolygon(grid, rings));
}

/** The largest connected part of a region's ground; a hole or a bay can cut off smaller ones. */
export function outlineRegion(grid, region) {
  return greatest(outlineRegions(grid, [region]), computeAreaHa);
}

/** A cell's ground as a GeoJSON Polygon. Maps ask for the selected cell's on every frame. */
export const getCellOutline = memoizeByObject(
  (grid, cellIndex) => outlineRegion(grid, { cells: [{ ...getCell(grid, cellIndex), cellIndex }] }),
  (cellIndex) => cellIndex,
);
