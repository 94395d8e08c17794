import {
  computeBearingDegrees,
  computeDistanceM,
  getOpenRings,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '../geometry/index.js';
import { findCellIndex, getGridPosition } from '../grid/index.js';
import { projectGroundPoint, unprojectGroundPoint } from './arCamera.js';
import { computeHeadingDegrees } from './deviceRotation.js';

const LABEL_GAP_PX = 3;
const PIN_STEM_PX = 20;
const MAX_PIN_TIER_COUNT = 3;
const MAX_PIN_COUNT = 30;
const MAX_VALUE_LABEL_COUNT = 18;
const MAX_VALUE_CANDIDATE_COUNT = 36;
const MIN_CORNER_TURN_DEGREES = 30;
const MAX_CORNER_COUNT = 12;

// A box is { x, y, width, height } in pixels, with x and y at its centre.
export function doBoxesOverlap(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP_PX &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + LABEL_GAP_PX
  );
}

function projectIntoViewport(point, camera) {
  const pixel = projectGroundPoint({ point, ...camera });
  const { width, height } = camera.viewport;
  return pixel && pixel.x >= 0 && pixel.x <= width && pixel.y >= 0 && pixel.y <= height
    ? pixel
    : null;
}

function clampCenter(center, length, viewportLength) {
  const inset = length / 2 + LABEL_GAP_PX;
  return Math.max(inset, Math.min(viewportLength - inset, center));
}

/** The box at a cell's centre, moved into the viewport provided that it stays on the cell. */
function listValueBoxes({ cellIndex, row, column }, { width, height }, grid, camera) {
  const center = projectGroundPoint({
    point: getGridPosition(grid, row + 0.5, column + 0.5),
    ...camera,
  });
  if (!center) return [];
  const x = clampCenter(center.x, width, camera.viewport.width);
  const y = clampCenter(center.y, height, camera.viewport.height);
  if (x !== center.x || y !== center.y) {
    const position = unprojectGroundPoint({ x, y }, camera);
    if (!position || findCellIndex(grid, ...position) !== cellIndex) return [];
  }
  return [{ x, y, width, height }];
}

/** The boxes that a pin's label may take, best first: stacked above the anchor, then below it. */
function listPinBoxes(anchor, { width, height }, viewport) {
  const x = clampCenter(anchor.x, width, viewport.width);
  const offsets = Array.from(
    { length: MAX_PIN_TIER_COUNT },
    (_, tier) => PIN_STEM_PX + height / 2 + tier * (height + LABEL_GAP_PX + 1),
  );
  return [...offsets.map((offset) => -offset), ...offsets]
    .map((offset) => ({ x, y: anchor.y + offset, width, height }))
    .filter(({ y }) => y > height / 2 && y < viewport.height - height / 2);
}

/**
 * Places labels so that none overlaps another or a box in `reservedBoxes`. `pins`, most important
 * first, are `{ position, width, height }`; one without room keeps its anchor and has a null box.
 * `getValueLabel(cellIndex)` returns `{ width, height }`, or null for a cell without a value.
 */
export function layoutArLabels({
  grid,
  camera,
  pins,
  nearCells,
  getValueLabel,
  reservedBoxes = [],
}) {
  const occupiedBoxes = [...reservedBoxes];
  function claimBox(candidates) {
    const box = candidates.find(
      (candidate) => !occupiedBoxes.some((other) => doBoxesOverlap(candidate, other)),
    );
    if (box) occupiedBoxes.push(box);
    return box ?? null;
  }

  const pinLabels = [];
  for (const pin of pins) {
    const anchor = projectIntoViewport(pin.position, camera);
    if (!anchor) continue;
    pinLabels.push({ ...pin, anchor, box: claimBox(listPinBoxes(anchor, pin, camera.viewport)) });
    if (pinLabels.length === MAX_PIN_COUNT) break;
  }
  pinLabels.forEach(({ anchor }) => occupiedBoxes.push({ ...anchor, width: 4, height: 4 }));

  const valueLabels = [];
  const cellsWithValues = nearCells.filter(({ cellIndex }) => getValueLabel(cellIndex));
  for (const cell of cellsWithValues.slice(0, MAX_VALUE_CANDIDATE_COUNT)) {
    const label = getValueLabel(cell.cellIndex);
    const box = claimBox(listValueBoxes(cell, label, grid, camera));
    if (box) valueLabels.push({ ...label, cellIndex: cell.cellIndex, box });
    if (valueLabels.length === MAX_VALUE_LABEL_COUNT) break;
  }
  return { pinLabels, valueLabels };
}

export function findLabelAt(labels, { x, y }) {
  return labels.find(
    ({ box }) =>
      box && Math.abs(box.x - x) <= box.width / 2 && Math.abs(box.y - y) <= box.height / 2,
  );
}

/** The boundary's most distinct corners, against which the user can check the heading. */
export function findBoundaryCorners(boundary) {
  const [ring] = getOpenRings(boundary);
  return ring
    .map((position, index) => {
      const previous = ring[(index + ring.length - 1) % ring.length];
      const next = ring[(index + 1) % ring.length];
      const turnDegrees = Math.abs(
        wrapDegrees(
          computeBearingDegrees(position, next) - computeBearingDegrees(previous, position),
        ),
      );
      const sideM = Math.min(
        computeDistanceM(previous, position),
        computeDistanceM(position, next),
      );
      return { position, turnDegrees, weight: turnDegrees * sideM };
    })
    .filter(({ turnDegrees }) => turnDegrees >= MIN_CORNER_TURN_DEGREES)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_CORNER_COUNT)
    .map(({ position }) => position);
}

/** Which way to turn or tilt towards `point`, in degrees clockwise from the top of the screen. */
export function findDirectionToPoint(point, camera) {
  const { cameraPosition, cameraHeightM, rotation } = camera;
  const turnDegrees = wrapDegrees(
    computeBearingDegrees(cameraPosition, point) - computeHeadingDegrees(rotation),
  );
  const tilt =
    Math.atan2(rotation[8], Math.hypot(rotation[2], rotation[5])) -
    Math.atan2(cameraHeightM, computeDistanceM(cameraPosition, point));
  return Math.atan2(turnDegrees * RADIANS_PER_DEGREE, tilt) / RADIANS_PER_DEGREE;
}
