import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mat4, vec3 } from 'gl-matrix';
import {
  createClassReader,
  createDistinctClasses,
  createProjectionField,
  FIELD_FRAME,
  listSamplePixels,
  mapCells,
  readUniformValue,
  VIEWPORT,
} from '../../../test/support/projection.js';
import { computeDistanceToPolygonM, containsPosition } from '../geometry/index.js';
import { findFieldCellIndex, getCell, getGridPosition } from '../grid/index.js';
import { computeBlockClasses } from './blockTree.js';
import { createOrbitView, DEFAULT_ORBIT, projectTerrainPosition, zoomOrbit } from './orbit.js';
import { createTerrain } from './terrain.js';
import { findTerrainCellIndex, renderTerrainFrame, SOIL_CLASS } from './terrainFrame.js';

const { boundary, grid, tree } = createProjectionField(25);
const classIndexes = createDistinctClasses(grid);
const blockClasses = computeBlockClasses(tree, classIndexes);
const flatTerrain = createTerrain(tree, { values: null });
const createElevation = (computeHeightM) =>
  createTerrain(tree, { values: mapCells(grid, computeHeightM), isElevation: true });
const hills = createElevation(
  ({ row, column }) => 200 + 35 * Math.sin(column * 0.6) + 35 * Math.cos(row * 0.7),
);

const createView = (terrain, orbit) =>
  createOrbitView(terrain, { ...DEFAULT_ORBIT, ...orbit }, VIEWPORT);
const renderBands = (terrain, view) => renderTerrainFrame({ terrain, blockClasses, view }).bands;

const squares = tree.blocks.filter(({ size }) => size === 1);

/** Marches the ray of a pixel and returns the cell at each entry into the model; -1 for a side. */
function traceRay(terrain, view, { x, y }) {
  const inverse = mat4.invert([], view.matrix);
  const hits = [];
  let wasInside = false;
  for (let depth = 16; depth > -16; depth -= 0.04) {
    const [column, row, height] = vec3.transformMat4([], [x, y, depth], inverse);
    const clearance = height - terrain.getHeight(column, row);
    const isInside =
      clearance < 0 &&
      height > terrain.baseHeight &&
      containsPosition(boundary, getGridPosition(grid, row, column));
    if (isInside && !wasInside)
      hits.push(
        clearance > -0.05 ? findFieldCellIndex(grid, ...getGridPosition(grid, row, column)) : -1,
      );
    wasInside = isInside;
  }
  return hits;
}

test('each pixel shows, and a tap selects, the nearest cell along its ray', () => {
  let occlusionCount = 0;
  for (const headingDegrees of [0, 35, 100, 170, 225, 300]) {
    const view = createView(hills, { headingDegrees, tiltDegrees: 20, zoom: 1.5 });
    const readClass = createClassReader(renderBands(hills, view).flatMap(({ fills }) => fills));
    for (const pixel of listSamplePixels(18)) {
      const hits = traceRay(hills, view, pixel);
      if (!(hits[0] >= 0)) continue;
      // The margin allows for flat faces that approximate a curved surface.
      const cellIndex = readUniformValue((nearby) => traceRay(hills, view, nearby)[0], pixel, 3);
      if (cellIndex === null) continue;
      assert.equal(readClass(pixel), classIndexes[cellIndex]);
      assert.equal(findTerrainCellIndex(hills, view, pixel), cellIndex);
      if (hits.length > 1) occlusionCount += 1;
    }
  }
  assert.ok(occlusionCount > 20, `only ${occlusionCount} pixels had a hidden surface`);
});

test('a tap on any cell of a flat model selects it, and one beside the model selects nothing', () => {
  const view = createView(flatTerrain, { headingDegrees: 130 });
  for (let cellIndex = 0; cellIndex < grid.cellCount; cellIndex++) {
    const [x, y] = projectTerrainPosition(flatTerrain, view, getCell(grid, cellIndex).centroid);
    assert.equal(findTerrainCellIndex(flatTerrain, view, { x, y }), cellIndex);
  }
  assert.equal(findTerrainCellIndex(flatTerrain, view, { x: 3, y: 3 }), -1);
});

test('the model is not mirrored: facing east, north is on the left', () => {
  const view = createView(flatTerrain, { headingDegrees: 90 });
  const [center, north, east] = [
    [0, 0],
    [0, 100],
    [100, 0],
  ].map((point) => projectTerrainPosition(flatTerrain, view, FIELD_FRAME.toPosition(point)));
  assert.ok(north[0] < center[0] - 10);
  assert.ok(east[1] < center[1] - 10);
});

test('zooming keeps the ground under the focus in place', () => {
  const position = FIELD_FRAME.toPosition([60, -40]);
  const focus = projectTerrainPosition(flatTerrain, createView(flatTerrain), position);
  const orbit = zoomOrbit(DEFAULT_ORBIT, 2.5, { terrain: flatTerrain, viewport: VIEWPORT, focus });
  const [x, y] = projectTerrainPosition(flatTerrain, createView(flatTerrain, orbit), position);
  assert.equal(orbit.zoom, 2.5);
  assert.ok(Math.hypot(x - focus[0], y - focus[1]) < 0.001);
});

test('level ground keeps the legend colours; a slope is lighter towards the sun', () => {
  const listShades = (terrain) =>
    renderBands(terrain, createView(terrain))
      .flatMap(({ fills }) => fills)
      .filter(({ classIndex }) => classIndex !== SOIL_CLASS)
      .map(({ shade }) => shade);
  assert.deepEqual(new Set(listShades(flatTerrain)), new Set([0]));
  assert.ok(Math.max(...listShades(createElevation(({ column }) => column))) > 0);
  assert.ok(Math.min(...listShades(createElevation(({ column }) => -column))) < 0);
});

test('heights are drawn at the labelled exaggeration', () => {
  const terrain = createElevation(({ column }) => 80 + column * 0.25);
  const drawnRiseM =
    (terrain.getHeight(12.5, 12.5) - terrain.getHeight(4.5, 12.5)) * grid.cellSizeM;
  assert.equal(terrain.exaggeration, 20);
  assert.ok(Math.abs(drawnRiseM - 2 * 20) < 0.01);
});

test('a gap in the elevation is bridged, and a dropout to 0 m does not flatten the model', () => {
  const terrain = createElevation(({ row, column }) => {
    if (row === 2 && column === 2) return 0;
    return column === 8 ? NaN : 80 + column * 0.25;
  });
  assert.equal(terrain.valueRange[0], 80);
  const [before, gap, after] = [7.5, 8.5, 9.5].map((column) => terrain.getHeight(column, 12.5));
  assert.ok(before < gap && gap < after);
});

test('equal or missing values give a flat model', () => {
  for (const heightM of [91, 0, NaN]) assert.equal(createElevation(() => heightM).maxHeight, 0);
});

test('no edge of a square runs through a hole or outside the boundary', () => {
  for (const ring of squares.flatMap(({ rings }) => rings ?? [])) {
    ring.forEach((end, index) => {
      const [column, row] = [0, 1].map((axis) => (end[axis] + ring.at(index - 1)[axis]) / 2);
      const distanceM = computeDistanceToPolygonM(boundary, getGridPosition(grid, row, column));
      assert.ok(end[3] || distanceM < 0.01, `A cut at ${row}, ${column} is ${distanceM} m outside`);
    });
  }
});
