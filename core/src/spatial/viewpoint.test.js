import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cross, mean, range } from 'd3-array';
import { createCamera, FIELD_FRAME } from '../../../test/support/projection.js';
import { containsPosition, createPolygon } from '../geometry/index.js';
import { unprojectGroundPoint } from './arCamera.js';
import { findDirectionToPoint } from './arLabels.js';
import { estimateFocalLengthPx } from './focalLength.js';
import { chooseViewpoint } from './viewpoint.js';

const { toPosition } = FIELD_FRAME;

/** A rectangle whose south side is centred on the origin. */
const createRectangle = (widthM, depthM) =>
  createPolygon([
    [
      [-widthM / 2, 0],
      [widthM / 2, 0],
      [widthM / 2, depthM],
      [-widthM / 2, depthM],
    ].map(toPosition),
  ]);

test('from 40 m beside 50 ha, the chosen height gives the field a quarter of the screen', () => {
  const cameraPosition = toPosition([0, -40]);
  const viewports = [
    { width: 360, height: 640 },
    { width: 390, height: 844 },
    { width: 844, height: 390 },
  ];
  for (const [widthM, viewport, pitchDegrees] of cross([400, 707, 1250], viewports, [0, -20])) {
    const boundary = createRectangle(widthM, 500_000 / widthM);
    const focalLengthPx = estimateFocalLengthPx(viewport, viewport.width > viewport.height);
    const { raisedHeightM, isThinBand } = chooseViewpoint(
      boundary,
      cameraPosition,
      viewport.height / 2 / focalLengthPx,
    );
    const camera = createCamera({
      cameraPosition,
      cameraHeightM: raisedHeightM,
      pitchDegrees,
      viewport,
      focalLengthPx,
    });
    const share = mean(
      cross(range(5, viewport.width, 10), range(5, viewport.height, 10)),
      ([x, y]) => {
        const position = unprojectGroundPoint({ x, y }, camera);
        return position && containsPosition(boundary, position) ? 1 : 0;
      },
    );
    assert.ok(isThinBand);
    assert.ok(share >= 0.25, `${share} at ${JSON.stringify([widthM, viewport, pitchDegrees])}`);
  }
});

test('inside the field, the view stays at ground level', () => {
  assert.equal(
    chooseViewpoint(createRectangle(707, 707), toPosition([0, 5]), 0.67).isThinBand,
    false,
  );
});

test('the arrow to a point says which way to turn or tilt', () => {
  const findDirection = (pose) =>
    Math.round(findDirectionToPoint(toPosition([0, 500]), createCamera(pose)));
  assert.equal(findDirection({ headingDegrees: 270 }), 90);
  assert.equal(findDirection({ headingDegrees: 120 }), -90);
  assert.equal(Math.abs(findDirection({ pitchDegrees: 50 })), 180);
});
