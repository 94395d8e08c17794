import { mat4, vec2, vec3 } from 'gl-matrix';
import { clampValue } from '../clampValue.js';
import { RADIANS_PER_DEGREE, wrapDegrees } from '../geometry/index.js';
import { convertToGridPoint, convertToGridRings, subdivideRing } from './rings.js';
import { buildClippedPath, createView } from './view.js';

/**
 * `headingDegrees` is the direction of view and `tiltDegrees` its angle below the horizon. `offset`
 * is the point looked at, in cells from the field's centre.
 */
export const DEFAULT_ORBIT = { headingDegrees: 20, tiltDegrees: 42, zoom: 1, offset: [0, 0] };

const MIN_TILT_DEGREES = 15;
const MAX_TILT_DEGREES = 90;
const MIN_ZOOM = 0.6;
const MIN_VISIBLE_RADIUS_CELLS = 3;
// The share of the viewport's width and height that the field's radius takes at zoom 1.
const RADIUS_PER_WIDTH = 0.48;
const RADIUS_PER_HEIGHT = 0.56;

function computePixelsPerCell(terrain, orbit, { width, height }) {
  return (
    (orbit.zoom * Math.min(RADIUS_PER_WIDTH * width, RADIUS_PER_HEIGHT * height)) / terrain.radius
  );
}

/** An orthographic view: equal cells look equal, and map tiles need only an affine transform. */
export function createOrbitView(terrain, orbit, viewport) {
  const pixelsPerCell = computePixelsPerCell(terrain, orbit, viewport);
  const [column, row] = vec2.add([], terrain.center, orbit.offset);
  // Zoomed in, the view pivots on the surface, which would otherwise leave the screen.
  const surfaceWeight = Math.max(0, 1 - 1 / orbit.zoom);
  const height =
    surfaceWeight * terrain.getHeight(column, row) + (1 - surfaceWeight) * terrain.maxHeight * 0.4;

  const matrix = mat4.fromTranslation([], [viewport.width / 2, viewport.height / 2, 0]);
  mat4.scale(matrix, matrix, [pixelsPerCell, pixelsPerCell, 1]);
  mat4.rotateX(matrix, matrix, (90 - orbit.tiltDegrees) * RADIANS_PER_DEGREE);
  mat4.rotateZ(matrix, matrix, -orbit.headingDegrees * RADIANS_PER_DEGREE);
  mat4.translate(matrix, matrix, [-column, -row, -height]);
  return {
    ...createView(matrix, viewport),
    viewport,
    pixelsPerCell,
    cellAreaPx: pixelsPerCell ** 2 * Math.sin(orbit.tiltDegrees * RADIANS_PER_DEGREE),
    // Ground that is farther away is higher on the screen.
    farQuadrant: (matrix[1] < 0 ? 1 : 0) + (matrix[5] < 0 ? 2 : 0),
  };
}

export function rotateOrbit(orbit, headingChangeDegrees, tiltChangeDegrees) {
  return {
    ...orbit,
    headingDegrees: wrapDegrees(orbit.headingDegrees + headingChangeDegrees),
    tiltDegrees: clampValue(
      orbit.tiltDegrees + tiltChangeDegrees,
      MIN_TILT_DEGREES,
      MAX_TILT_DEGREES,
    ),
  };
}

/** Moves the model by `[x, y]` pixels, as far as keeps the field in view. */
export function panOrbit(orbit, [x, y], { terrain, viewport }) {
  const groundShift = [x, y / Math.sin(orbit.tiltDegrees * RADIANS_PER_DEGREE)];
  vec2.rotate(groundShift, groundShift, [0, 0], orbit.headingDegrees * RADIANS_PER_DEGREE);
  const offset = vec2.scaleAndAdd(
    [],
    orbit.offset,
    groundShift,
    -1 / computePixelsPerCell(terrain, orbit, viewport),
  );
  const maxLength = terrain.radius * Math.max(0, 1 - 1 / orbit.zoom ** 2);
  const length = vec2.length(offset);
  return {
    ...orbit,
    offset: length > maxLength ? vec2.scale([], offset, maxLength / length) : offset,
  };
}

/** Zooms by `factor` about the pixel `focus`, or about the viewport's centre. */
export function zoomOrbit(orbit, factor, { terrain, viewport, focus }) {
  const maxZoom = Math.max(2, terrain.radius / MIN_VISIBLE_RADIUS_CELLS);
  const zoom = clampValue(orbit.zoom * factor, MIN_ZOOM, maxZoom);
  const center = [viewport.width / 2, viewport.height / 2];
  const shift = vec2.scale([], vec2.subtract([], focus ?? center, center), 1 - zoom / orbit.zoom);
  return panOrbit({ ...orbit, zoom }, shift, { terrain, viewport });
}

/** Returns the pixel `[x, y]` of a position on the surface. */
export function projectTerrainPosition(terrain, view, position) {
  const [column, row] = convertToGridPoint(terrain.tree.grid, position);
  return vec3
    .transformMat4([], [column, row, terrain.getHeight(column, row)], view.matrix)
    .slice(0, 2);
}

/** A GeoJSON Polygon laid over the surface, in path units. */
export function buildTerrainPath(terrain, view, polygon) {
  const maxEdgeLength = Math.max(1.01, terrain.radius / 40);
  const rings = convertToGridRings(terrain.tree.grid, polygon).map((ring) =>
    terrain.drapeRing(subdivideRing(ring, maxEdgeLength)),
  );
  return buildClippedPath(view, rings);
}
