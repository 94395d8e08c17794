import { createArView } from './arCamera.js';
import { getBlockRings, visitVisibleBlocks } from './blockTree.js';
import { convertToGridPoint } from './rings.js';
import { formatAreaPath, formatOutlinePath, projectRing } from './view.js';

const MIN_CELL_AREA_PX = 12;
// Bounds the size of a frame from a raised viewpoint, where many more cells are large enough.
const MAX_DETAIL_RADIUS_CELLS = 16;
// A cell whose picture is shallower than these gets faint lines, or none.
const STRONG_LINE_DEPTH_PX = 5;
const FAINT_LINE_DEPTH_PX = 1.2;

/** Horizontal distance to the nearest point of a block, in cells. */
function computeBlockDistance({ column, row, size }, cameraColumn, cameraRow) {
  const columnGap = Math.max(column - cameraColumn, cameraColumn - column - size, 0);
  const rowGap = Math.max(row - cameraRow, cameraRow - row - size, 0);
  return Math.sqrt(columnGap * columnGap + rowGap * rowGap);
}

/**
 * Projects the field for one AR frame. Returns, in path units, the boundary and one path per colour
 * class and line strength (0 to 2), and the cells that are large enough to label, nearest first.
 * Detail depends on distance alone, so nothing changes shape as the user turns.
 */
export function renderArFrame({ tree, blockClasses, camera }) {
  const { grid } = tree;
  const view = createArView(grid, camera);
  const [cameraColumn, cameraRow] = convertToGridPoint(grid, camera.cameraPosition);

  // At a distance of d cells, a cell is f/d pixels wide and f·h/d² pixels deep.
  const depthFactor = (camera.focalLengthPx * camera.cameraHeightM) / grid.cellSizeM;
  const strongLineRadius = Math.sqrt(depthFactor / STRONG_LINE_DEPTH_PX);
  const faintLineRadius = Math.sqrt(depthFactor / FAINT_LINE_DEPTH_PX);
  const cubedDetailRadius = Math.min(
    (camera.focalLengthPx * depthFactor) / MIN_CELL_AREA_PX,
    MAX_DETAIL_RADIUS_CELLS ** 3,
  );

  const fills = new Map();
  const nearCells = [];
  let boundaryPath = '';

  function shouldSplit(block) {
    const distance = computeBlockDistance(block, cameraColumn, cameraRow);
    return 4 * distance * distance * distance < cubedDetailRadius * block.size * block.size;
  }

  function visitBlock(block, clipMask) {
    let path = '';
    const rings = getBlockRings(block);
    for (let index = 0; index < rings.length; index++) {
      const screenRing = projectRing(view, rings[index], clipMask);
      path += formatAreaPath(screenRing);
      if (block.rings) boundaryPath += formatOutlinePath(screenRing);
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

  visitVisibleBlocks(tree, view, { shouldSplit, visitBlock });
  return {
    view,
    fills: [...fills.values()].sort((first, second) => first.key - second.key),
    boundaryPath,
    nearCells: nearCells
      .sort((first, second) => first.distance - second.distance)
      .map(({ block }) => block),
  };
}
