import { containsPosition, createPolygon } from '../geometry/index.js';
import { visitVisibleBlocks } from './blockTree.js';
import { createBandAllocator } from './depthBands.js';
import { computeSignedArea, visitOutlineEdges } from './rings.js';
import { computeShade, MAX_SHADE } from './terrain.js';
import {
  createView,
  formatAreaPath,
  formatOutlinePath,
  PATH_UNITS_PER_PIXEL,
  projectRing,
} from './view.js';

/** The class of the model's sides, beneath the boundary. */
export const SOIL_CLASS = 253;

const MAX_GESTURE_BLOCK_COUNT = 900;
const MAX_RESTING_BLOCK_COUNT = 6000;
const SHADE_COUNT = 2 * MAX_SHADE + 1;

/** The smallest block size at which the visible cells fit into `maxBlockCount` blocks. */
function chooseBlockSize(terrain, { viewport, cellAreaPx }, maxBlockCount) {
  const visibleCellCount = Math.min(
    terrain.tree.grid.cellCount,
    (viewport.width * viewport.height) / cellAreaPx,
  );
  let blockSize = 1;
  while (visibleCellCount > maxBlockCount * blockSize * blockSize) blockSize *= 2;
  return blockSize;
}

function addFill(fills, classIndex, shade, path) {
  const key = classIndex * SHADE_COUNT + shade;
  const fill = fills.get(key);
  if (fill) fill.path += path;
  else fills.set(key, { key, classIndex, shade, path });
}

/** Returns the visible side walls beneath a face, and reports the hidden ones to `allocator`. */
function buildWalls(terrain, view, face, allocator) {
  const walls = [];
  function addWall(start, end) {
    const baseVertices = [start, end].map((vertex) => [
      vertex[0],
      vertex[1],
      terrain.baseHeight,
      false,
    ]);
    const screenRing = projectRing(view, [end, start, baseVertices[0], baseVertices[1]]);
    if (screenRing[0][0] >= screenRing[1][0]) {
      allocator.addBackFace(screenRing[1][0], screenRing[0][0]);
    } else {
      const shade = computeShade(end[1] - start[1], start[0] - end[0], 0);
      walls.push({ shade, path: formatAreaPath(screenRing) });
    }
  }
  face.rings.forEach((ring) => visitOutlineEdges(ring, addWall));
  return walls;
}

/**
 * Projects the terrain for one 3D frame, more coarsely during a gesture. Returns `bands` in drawing
 * order, each with its part of the boundary and one path per colour class and shade, in path units.
 */
export function renderTerrainFrame({ terrain, blockClasses, view, isGestureActive }) {
  const blockSize = chooseBlockSize(
    terrain,
    view,
    isGestureActive ? MAX_GESTURE_BLOCK_COUNT : MAX_RESTING_BLOCK_COUNT,
  );
  const allocator = createBandAllocator(view.viewport.width);
  const bands = [];

  function visitBlock(block, clipMask) {
    const face = terrain.getFace(block);
    const walls = block.rings && buildWalls(terrain, view, face, allocator);
    let left = Infinity;
    let right = -Infinity;
    let area = 0;
    let areaPath = '';
    let outlinePath = '';
    for (let ringIndex = 0; ringIndex < face.rings.length; ringIndex++) {
      // Nothing is behind an orthographic camera, so faces are culled whole instead of being cut.
      const screenRing = projectRing(view, face.rings[ringIndex]);
      for (let index = 0; index < screenRing.length; index++) {
        const x = screenRing[index][0];
        if (x < left) left = x;
        if (x > right) right = x;
      }
      area += computeSignedArea(screenRing);
      if (clipMask !== 0 && isAboveOrBelowViewport(screenRing, view.viewport)) continue;
      areaPath += formatAreaPath(screenRing);
      if (walls) outlinePath += formatOutlinePath(screenRing);
    }
    if (left > right) return;
    if (area < 0) {
      allocator.addBackFace(left, right);
      if (!walls?.length) return;
    }

    const bandIndex = allocator.addFrontFace(left, right);
    const band = (bands[bandIndex] ??= { walls: new Map(), tops: new Map(), boundaryPath: '' });
    if (area >= 0 && areaPath) addFill(band.tops, blockClasses[block.index], face.shade, areaPath);
    if (!walls) return;
    band.boundaryPath += outlinePath;
    for (const wall of walls) addFill(band.walls, SOIL_CLASS, wall.shade, wall.path);
  }

  visitVisibleBlocks(terrain.tree, view, {
    shouldSplit: (block) => block.size > blockSize,
    visitBlock,
    maxHeight: terrain.maxHeight,
    farQuadrant: view.farQuadrant,
  });
  return {
    blockSize,
    bands: bands.map(({ walls, tops, boundaryPath }) => ({
      fills: [...walls.values(), ...tops.values()],
      boundaryPath,
    })),
  };
}

function isAboveOrBelowViewport(screenRing, viewport) {
  const bottom = viewport.height * PATH_UNITS_PER_PIXEL;
  return (
    screenRing.every((vertex) => vertex[1] < 0) || screenRing.every((vertex) => vertex[1] > bottom)
  );
}

/** Returns the index of the nearest cell drawn at a pixel, or -1. */
export function findTerrainCellIndex(terrain, view, { x, y }) {
  const pixelView = createView(view.matrix, { left: x, top: y, width: 0, height: 0 }, 1);
  const pathPoint = [x * PATH_UNITS_PER_PIXEL, y * PATH_UNITS_PER_PIXEL];
  let cellIndex = -1;
  visitVisibleBlocks(terrain.tree, pixelView, {
    shouldSplit: () => true,
    visitBlock(block) {
      const screenRings = terrain
        .getFace(block)
        .rings.filter((ring) => ring.length > 2)
        .map((ring) => projectRing(view, ring, false));
      if (screenRings.length > 0 && containsPosition(createPolygon(screenRings), pathPoint)) {
        cellIndex = block.groundCellIndex;
      }
    },
    maxHeight: terrain.maxHeight,
    farQuadrant: view.farQuadrant,
  });
  return cellIndex;
}
