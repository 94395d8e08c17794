import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  createCamera,
  createClassReader,
  createDistinctClasses,
  createProjectionField,
  FIELD_FRAME,
  listSamplePixels,
  mapCells,
  parsePath,
  readUniformValue,
  VIEWPORT,
} from '../../../test/support/projection.js';
import { containsPosition } from '../geometry/index.js';
import { findFieldCellIndex } from '../grid/index.js';
import { NO_DATA_CLASS } from '../layers/index.js';
import { buildGroundPath, unprojectGroundPoint } from './arCamera.js';
import { renderArFrame } from './arFrame.js';
import { findBoundaryCorners, findLabelAt, layoutArLabels } from './arLabels.js';
import { computeBlockClasses } from './blockTree.js';

const { boundary, grid, tree } = createProjectionField(25);
const classIndexes = createDistinctClasses(grid);
const blockClasses = computeBlockClasses(tree, classIndexes);

const cameraArbitrary = fc
  .record({
    cameraPosition: fc
      .tuple(fc.integer({ min: -260, max: 260 }), fc.integer({ min: -230, max: 230 }))
      .map(FIELD_FRAME.toPosition),
    cameraHeightM: fc.constantFrom(1.6, 40),
    headingDegrees: fc.integer({ min: 0, max: 359 }),
    pitchDegrees: fc.integer({ min: -90, max: 20 }),
    rollDegrees: fc.integer({ min: -90, max: 90 }),
  })
  .map(createCamera);

test('the overlay covers exactly the pixels whose ground is in the field', () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const readClass = createClassReader(renderArFrame({ tree, blockClasses, camera }).fills);
      function isInField(pixel) {
        const position = unprojectGroundPoint(pixel, camera);
        return position !== null && containsPosition(boundary, position);
      }
      for (const pixel of listSamplePixels(35)) {
        const isExpected = readUniformValue(isInField, pixel, 1);
        if (isExpected !== null) assert.equal(readClass(pixel) !== undefined, isExpected);
      }
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('tapping a drawn cell selects that cell', () => {
  let tapCount = 0;
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const readClass = createClassReader(renderArFrame({ tree, blockClasses, camera }).fills);
      for (const pixel of listSamplePixels(45)) {
        const drawnClass = readUniformValue(readClass, pixel, 0.5);
        if (!classIndexes.includes(drawnClass)) continue;
        assert.equal(
          classIndexes[findFieldCellIndex(grid, ...unprojectGroundPoint(pixel, camera))],
          drawnClass,
        );
        tapCount += 1;
      }
    }),
    { seed: 4, numRuns: 40 },
  );
  assert.ok(tapCount > 500);
});

test('shapes that cross the camera plane are clipped, never mirrored above the horizon', () => {
  for (let headingDegrees = 0; headingDegrees < 360; headingDegrees += 15) {
    const frame = renderArFrame({ tree, blockClasses, camera: createCamera({ headingDegrees }) });
    const paths = [
      ...frame.fills.map(({ path }) => path),
      frame.boundaryPath,
      buildGroundPath(grid, frame.view, boundary),
    ];
    const points = paths.flatMap(parsePath).flat();
    assert.ok(points.some(([, y]) => y > VIEWPORT.height));
    for (const [x, y] of points) {
      assert.ok(
        y >= VIEWPORT.height / 2 && y < VIEWPORT.height + 9 && Math.abs(x - 195) < 204,
        `${x}, ${y}`,
      );
    }
  }
});

test('a lone cell with data keeps its colour when it is merged with empty ones', () => {
  const sparseClasses = new Uint8Array(grid.cellCount).fill(NO_DATA_CLASS);
  sparseClasses[17] = 5;
  assert.equal(computeBlockClasses(tree, sparseClasses)[tree.root.index], 5);
  assert.equal(computeBlockClasses(tree, undefined)[tree.root.index], NO_DATA_CLASS);
});

test('labels do not overlap, and value labels sit on their cells', () => {
  const camera = createCamera({ cameraHeightM: 40, pitchDegrees: -15 });
  const pins = [
    [0, 100],
    [2, 104],
    [-3, 108],
    [0, -50],
  ].map((point) => ({ position: FIELD_FRAME.toPosition(point), width: 90, height: 36 }));
  const { nearCells } = renderArFrame({ tree, blockClasses, camera });
  const getValueLabel = () => ({ width: 40, height: 19 });
  const { pinLabels, valueLabels } = layoutArLabels({
    grid,
    camera,
    pins,
    nearCells,
    getValueLabel,
  });

  assert.equal(pinLabels.length, 3);
  assert.ok(valueLabels.length > 3);
  const labels = [...pinLabels, ...valueLabels];
  for (const label of labels) {
    const { x, y, width, height } = label.box;
    for (const side of [-0.49, 0.49])
      assert.equal(findLabelAt(labels, { x: x + side * width, y: y + side * height }), label);
  }
  for (const { cellIndex, box } of valueLabels) {
    assert.equal(findFieldCellIndex(grid, ...unprojectGroundPoint(box, camera)), cellIndex);
  }
});

test('a vertex on a straight side is not a corner', () => {
  const ring = [
    [0, 0],
    [50, 1],
    [100, 0],
    [100, 80],
    [0, 80],
    [0, 0],
  ].map(FIELD_FRAME.toPosition);
  const corners = findBoundaryCorners({ type: 'Polygon', coordinates: [ring] });
  assert.deepEqual(new Set(corners), new Set([ring[0], ring[2], ring[3], ring[4]]));
});

test('a zone edge lies between the two zones and nowhere else', () => {
  const camera = createCamera({ cameraHeightM: 40, pitchDegrees: -25 });
  const zoneIndexes = mapCells(grid, ({ row }) => (row < 5 ? 0 : 1));
  const { zoneEdgePath } = renderArFrame({ tree, blockClasses, camera, zoneIndexes });
  const points = parsePath(zoneEdgePath).flat();
  assert.ok(points.length >= 6);
  for (const [x, y] of points) {
    const [, northM] = FIELD_FRAME.toLocal(unprojectGroundPoint({ x, y }, camera));
    assert.ok(Math.abs(northM - (200 - 5 * 25)) < 0.2, `${northM}`);
  }
});
