import { max } from 'd3-array';
import { getBlockRings } from './blockTree.js';
import { createHeightField } from './heightField.js';

// Lengths are in cells, vertically too.
const RELIEF_PER_RADIUS = 0.3;
const BASE_DEPTH_PER_RADIUS = 0.05;
const EXAGGERATIONS = [50, 40, 30, 25, 20, 15, 10, 8, 5, 3, 2, 1];

// A unit vector towards the sun: from the west-south-west, 42° high.
const LIGHT = { column: -0.68, row: 0.3, up: 0.669 };
const LIGHT_PER_SHADE_STEP = 0.07;
export const MAX_SHADE = 4;

/** A step of brightness for a surface normal; level ground is 0. */
export function computeShade(normalColumn, normalRow, normalUp) {
  const light =
    (normalColumn * LIGHT.column + normalRow * LIGHT.row + normalUp * LIGHT.up) /
    Math.hypot(normalColumn, normalRow, normalUp);
  const shade = normalUp === 0 ? light * MAX_SHADE : (light - LIGHT.up) / LIGHT_PER_SHADE_STEP;
  return Math.max(-MAX_SHADE, Math.min(MAX_SHADE, Math.round(shade))) | 0;
}

/** Lays the blocks of `tree` on `getHeight(column, row)`. */
export function createSurface(tree, getHeight) {
  const drapeRing = (ring) =>
    ring.map((vertex) => [vertex[0], vertex[1], getHeight(vertex[0], vertex[1]), vertex[3]]);

  function createFace(block) {
    const { column, row, size } = block;
    const half = size / 2;
    const shade = computeShade(
      getHeight(column, row + half) - getHeight(column + size, row + half),
      getHeight(column + half, row) - getHeight(column + half, row + size),
      size,
    );
    return {
      rings: getBlockRings(block).map(drapeRing),
      shade,
      centerHeight: getHeight(column + half, row + half),
    };
  }

  const faces = new Array(tree.blocks.length).fill(null);
  return {
    tree,
    getHeight,
    drapeRing,
    getFace: (block) => (faces[block.index] ??= createFace(block)),
  };
}

/**
 * The surface that 3D draws. `values` has one number per cell, or is null for flat ground. Elevation
 * in metres gets a round `exaggeration`; any other metric is scaled to a fixed relief.
 */
export function createTerrain(tree, { values, isElevation }) {
  const { grid, boundaryRings } = tree;
  const center = [0, 1].map((axis) => max(boundaryRings[0], (vertex) => vertex[axis]) / 2);
  const radius = max(boundaryRings[0], ([column, row]) =>
    Math.hypot(column - center[0], row - center[1]),
  );
  const heightField = values && createHeightField(grid, values);

  let maxHeight = heightField ? RELIEF_PER_RADIUS * radius : 0;
  let exaggeration = null;
  if (heightField && isElevation) {
    const trueHeight = (heightField.maxValue - heightField.minValue) / grid.cellSizeM;
    exaggeration = EXAGGERATIONS.find((factor) => factor * trueHeight <= maxHeight) ?? 1;
    maxHeight = exaggeration * trueHeight;
  }

  const getHeight = (column, row) =>
    heightField ? maxHeight * heightField.getLevel(column, row) : 0;
  return {
    ...createSurface(tree, getHeight),
    center,
    radius,
    maxHeight,
    baseHeight: -BASE_DEPTH_PER_RADIUS * radius,
    exaggeration,
    valueRange: heightField ? [heightField.minValue, heightField.maxValue] : null,
  };
}
