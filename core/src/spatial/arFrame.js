import { findCellIndexAt } from '../grid/index.js';
import { createArView } from './arCamera.js';
import { createOcclusionTest } from './arTerrain.js';
import { getBlockRings, visitVisibleBlocks } from './blockTree.js';
import { computeSignedArea, convertToGridPoint } from './rings.js';
import { formatAreaPath, formatOutlinePath, projectRing } from './view.js';

// From the ground, a cell of this area is about a pixel deep.
const MIN_CELL_AREA_PX = 64;
// Bounds the size of a frame from a raised viewpoint, where many more cells are large enough.
const MAX_DETAIL_RADIUS_CELLS = 16;
const PORTRAIT_WIDTH_PER_FOCAL_LENGTH = 0.75;
const MAX_UNMERGED_CELL_COUNT = 1000;
// A cell whose picture is shallower than these gets faint lines, or none.
const STRONG_LINE_DEPTH_PX = 5;
const FAINT_LINE_DEPTH_PX = 1.2;
/** A cell's far side, less the rounding error of a cut. */
const EDGE_OFFSET = 1 - 1e-6;

/** Horizontal distance to the nearest point of a block, in cells. */
function computeBlockDistance({ column, row, size }, cameraColumn, cameraRow) {
  const columnGap = Math.max(column - cameraColumn, cameraColumn - column - size, 0);
  const rowGap = Math.max(row - cameraRow, cameraRow - row - size, 0);
  return Math.sqrt(columnGap * columnGap + rowGap * rowGap);
}

/** `ring` of a cell, with its east and south sides as the outline where another zone begins there. */
function markZoneEdges(ring, { column, row, cellIndex }, grid, zoneIndexes) {
  const isOtherZone = (otherIndex) =>
    otherIndex >= 0 && zoneIndexes[otherIndex] !== zoneIndexes[cellIndex];
  const east = isOtherZone(findCellIndexAt(grid, row, column + 1))
    ? column + EDGE_OFFSET
    : Infinity;
  const south = isOtherZone(findCellIndexAt(grid, row + 1, column)) ? row + EDGE_OFFSET : Infinity;
  if (east === Infinity && south === Infinity) return null;
  return ring.map(([x, y, z], index) => {
    const start = ring.at(index - 1);
    return [x, y, z, Math.min(x, start[0]) > east || Math.min(y, start[1]) > south];
  });
}

/**
 * Projects the field for one AR frame. Returns, in path units, the boundary and one path per colour
 * class and line strength (0 to 2), and the cells that are large enough to label, nearest first.
 * With `zoneIndexes`, one per cell, `zoneEdgePath` separates the zones among the nearer cells.
 * Detail depends on distance alone, so nothing changes shape as the user turns.
 */
export function renderArFrame({ tree, blockClasses, camera, zoneIndexes }) {
  const { grid } = tree;
  const view = createArView(grid, camera);
  const [cameraColumn, cameraRow] = convertToGridPoint(grid, camera.cameraPosition);
  const { terrain } = camera;
  const eyeHeight =
    camera.cameraHeightM / grid.cellSizeM + (terrain?.getHeight(cameraColumn, cameraRow) ?? 0);
  // From far above the relief, ridges hide next to nothing.
  const isHidden =
    terrain &&
    eyeHeight < 2 * terrain.maxHeight + 1 &&
    createOcclusionTest(terrain, [cameraColumn, cameraRow, eyeHeight]);

  // At a distance of d cells, a cell is f/d pixels wide and f·h/d² pixels deep.
  const depthFactor = (camera.focalLengthPx * camera.cameraHeightM) / grid.cellSizeM;
  const strongLineRadius = Math.sqrt(depthFactor / STRONG_LINE_DEPTH_PX);
  const faintLineRadius = Math.sqrt(depthFactor / FAINT_LINE_DEPTH_PX);
  // A hillside that faces the camera is deeper than level ground.
  const detailedShare = Math.min(1, MAX_DETAIL_RADIUS_CELLS / Math.sqrt(grid.cellCount));
  const reliefDepthFactor = camera.focalLengthPx * detailedShare * (terrain?.maxHeight ?? 0);
  // A wider picture holds more cells at each distance.
  const detailRadius =
    MAX_DETAIL_RADIUS_CELLS *
    Math.sqrt(
      Math.min(1, (PORTRAIT_WIDTH_PER_FOCAL_LENGTH * camera.focalLengthPx) / camera.viewport.width),
    );
  const cubedDetailRadius = Math.min(
    (camera.focalLengthPx * (depthFactor + reliefDepthFactor)) / MIN_CELL_AREA_PX,
    grid.cellCount <= MAX_UNMERGED_CELL_COUNT && !isHidden ? Infinity : detailRadius ** 3,
  );

  const fills = new Map();
  const nearCells = [];
  let boundaryPath = '';
  let zoneEdgePath = '';

  function shouldSplit(block) {
    const distance = computeBlockDistance(block, cameraColumn, cameraRow);
    return 4 * distance * distance * distance < cubedDetailRadius * block.size * block.size;
  }

  function visitBlock(block, clipMask) {
    if (isHidden && isHidden(block)) return;
    let path = '';
    const rings = terrain ? terrain.getFace(block).rings : getBlockRings(block);
    for (let index = 0; index < rings.length; index++) {
      const screenRing = projectRing(view, rings[index], clipMask);
      if (isHidden && index === 0 && computeSignedArea(screenRing) < 0) return;
      path += formatAreaPath(screenRing);
      if (block.rings) boundaryPath += formatOutlinePath(screenRing);
      const zoneRing =
        zoneIndexes &&
        block.cellIndex >= 0 &&
        markZoneEdges(rings[index], block, grid, zoneIndexes);
      if (zoneRing) zoneEdgePath += formatOutlinePath(projectRing(view, zoneRing, clipMask));
    }
    if (path === '') return;

    let lineStrength = 0;
    if (block.cellIndex >= 0) {
      const distance = computeBlockDistance(block, cameraColumn, cameraRow);
      if (distance < faintLineRadius) lineStrength = distance < strongLineRadius ? 2 : 1;
      if (lineStrength === 2) nearCells.push({ block, distance });
    }
    const classIndex = blockClasses[block.index];
    const key = lineStrength * 256 + classIndex;
    const fill = fills.get(key);
    if (fill) fill.path += path;
    else fills.set(key, { key, classIndex, lineStrength, path });
  }

  visitVisibleBlocks(tree, view, { shouldSplit, visitBlock, maxHeight: terrain?.maxHeight });
  return {
    view,
    fills: [...fills.values()].sort((first, second) => first.key - second.key),
    boundaryPath,
    zoneEdgePath,
    nearCells: nearCells
      .sort((first, second) => first.distance - second.distance)
      .map(({ block }) => block),
  };
}
