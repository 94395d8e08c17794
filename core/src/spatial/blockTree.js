import { findCellIndexAt } from '../grid/index.js';
import { NO_DATA_CLASS } from '../layers/index.js';
import { clipRing, computeSignedArea, convertToGridRings, simplifyRing } from './rings.js';
import { ALL_PLANES } from './view.js';

/** The class of ground that lies inside the boundary but in no cell. */
export const MARGIN_CLASS = 254;

const MIN_AREA_CELLS = 1e-4;
const OUTLINE_TOLERANCE_PER_SIZE = 0.2;

/** Returns the rings cut to a square: none if it lies outside them, null if wholly inside. */
function clipToSquare(rings, column, row, size) {
  const planes = [
    { a: 1, b: 0, c: 0, d: -column },
    { a: -1, b: 0, c: 0, d: column + size },
    { a: 0, b: 1, c: 0, d: -row },
    { a: 0, b: -1, c: 0, d: row + size },
  ];
  const clippedRings = rings
    .map((ring) => planes.reduce(clipRing, ring))
    .filter((ring) => ring.length > 2);
  const area = clippedRings.reduce((total, ring) => total + computeSignedArea(ring), 0);
  if (area < MIN_AREA_CELLS) return [];
  return clippedRings.some((ring) => ring.some((vertex) => vertex[3])) ? clippedRings : null;
}

/**
 * Builds the quadtree that AR and 3D draw from. A block is a square of `size` × `size` cells; one on
 * the boundary also has `rings`, its part of the field, so the outline holds at any level of detail.
 * In `blocks`, children precede their parent. `children` is north-west, north-east, south-west,
 * south-east, with null outside the field.
 */
export function buildBlockTree(grid, boundary) {
  const blocks = [];

  function createBlock(column, row, size, parentRings) {
    const rings = parentRings && clipToSquare(parentRings, column, row, size);
    if (rings?.length === 0) return null;
    const half = size / 2;
    const children =
      size === 1
        ? null
        : [
            createBlock(column, row, half, rings),
            createBlock(column + half, row, half, rings),
            createBlock(column, row + half, half, rings),
            createBlock(column + half, row + half, half, rings),
          ];
    const tolerance = OUTLINE_TOLERANCE_PER_SIZE * (size - 0.75);
    const block = {
      index: blocks.length,
      column,
      row,
      size,
      children,
      cellIndex: size === 1 ? findCellIndexAt(grid, row, column) : -1,
      rings: rings && rings.map((ring) => simplifyRing(ring, tolerance)),
    };
    blocks.push(block);
    return block;
  }

  const boundaryRings = convertToGridRings(grid, boundary);
  const rootSize = 2 ** Math.ceil(Math.log2(Math.max(grid.rowCount, grid.columnCount)));
  return { grid, boundaryRings, blocks, root: createBlock(0, 0, rootSize, boundaryRings) };
}

export function getBlockRings({ rings, column, row, size }) {
  return (
    rings ?? [
      [
        [column, row, 0, false],
        [column + size, row, 0, false],
        [column + size, row + size, 0, false],
        [column, row + size, 0, false],
      ],
    ]
  );
}

/**
 * Gives each block a colour class. A merged block takes the mean class of its cells that have data,
 * so a lone sensor stays visible from afar. Without `classIndexes`, no cell has data.
 */
export function computeBlockClasses({ blocks }, classIndexes) {
  const blockClasses = new Uint8Array(blocks.length);
  const classSums = new Uint32Array(blocks.length);
  const dataCellCounts = new Uint32Array(blocks.length);
  for (let index = 0; index < blocks.length; index++) {
    const { children, cellIndex } = blocks[index];
    let hasCell = cellIndex >= 0;
    if (hasCell && classIndexes && classIndexes[cellIndex] !== NO_DATA_CLASS) {
      classSums[index] = classIndexes[cellIndex];
      dataCellCounts[index] = 1;
    }
    for (let quadrant = 0; children && quadrant < 4; quadrant++) {
      const child = children[quadrant];
      if (!child) continue;
      hasCell ||= blockClasses[child.index] !== MARGIN_CLASS;
      classSums[index] += classSums[child.index];
      dataCellCounts[index] += dataCellCounts[child.index];
    }
    if (dataCellCounts[index] > 0) {
      blockClasses[index] = Math.round(classSums[index] / dataCellCounts[index]);
    } else {
      blockClasses[index] = hasCell ? NO_DATA_CLASS : MARGIN_CLASS;
    }
  }
  return blockClasses;
}

/**
 * Calls `visitBlock(block, clipMask)` for the blocks that may be visible in `view`, splitting
 * them while `shouldSplit(block)`. Starting at the quadrant farthest from an orthographic camera
 * visits them back to front. `clipMask` has a bit for each plane of the view that crosses the block.
 * `maxHeight` bounds the surface, in cells.
 */
export function visitVisibleBlocks(
  tree,
  view,
  { shouldSplit, visitBlock, maxHeight = 0, farQuadrant = 0 },
) {
  const planes = view.planes.map(({ a, b, c, d }) => ({
    a,
    b,
    maxPerSize: Math.max(a, 0) + Math.max(b, 0),
    minPerSize: Math.min(a, 0) + Math.min(b, 0),
    maxOffset: d + Math.max(c * maxHeight, 0),
    minOffset: d + Math.min(c * maxHeight, 0),
  }));

  function visitSubtree(block, parentClipMask) {
    let clipMask = 0;
    for (let index = 0; parentClipMask >> index !== 0; index++) {
      if ((parentClipMask & (1 << index)) === 0) continue;
      const plane = planes[index];
      const distance = plane.a * block.column + plane.b * block.row;
      if (distance + plane.maxPerSize * block.size + plane.maxOffset < 0) return;
      if (distance + plane.minPerSize * block.size + plane.minOffset < 0) clipMask |= 1 << index;
    }
    if (block.children === null || !shouldSplit(block)) {
      visitBlock(block, clipMask);
      return;
    }
    for (let order = 0; order < 4; order++) {
      const child = block.children[order ^ farQuadrant];
      if (child) visitSubtree(child, clipMask);
    }
  }

  visitSubtree(tree.root, ALL_PLANES);
}
