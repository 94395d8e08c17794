import { group } from 'd3-array';
import { findCellIndexAt, getCellGround } from '../grid/index.js';
import { NO_DATA_CLASS } from '../layers/index.js';
import { clipToSquare, convertToGridRings, removeOverlappingCuts, simplifyRing } from './rings.js';
import { ALL_PLANES } from './view.js';

const OUTLINE_TOLERANCE_PER_SIZE = 0.2;
/** 3D merges at most this many cells a side, and AR draws larger blocks without a stroke. */
const MAX_STROKED_BLOCK_SIZE = 8;

/**
 * Builds the quadtree that AR and 3D draw from. A block is a square of `size` × `size` cells; one on
 * the boundary also has `rings`, its part of the field, so the outline holds at any level of detail.
 * In `blocks`, children precede their parent. `children` is north-west, north-east, south-west,
 * south-east, with null outside the field. The children of an edge square that is not a cell are
 * its parts, each on the ground of the cell `groundCellIndex`.
 */
export function buildBlockTree(grid, boundary) {
  const blocks = [];
  const extensionsBySquare = group(
    getCellGround(grid).extensions,
    ({ row, column }) => `${row}_${column}`,
  );

  function addBlock({ column, row, size, rings }, children, cellIndex, groundCellIndex) {
    const tolerance = OUTLINE_TOLERANCE_PER_SIZE * (size - 0.75);
    const block = {
      index: blocks.length,
      column,
      row,
      size,
      children,
      cellIndex,
      groundCellIndex,
      rings: rings && rings.map((ring) => simplifyRing(ring, tolerance)),
    };
    blocks.push(block);
    return block;
  }

  function createEdgeParts(square) {
    const extensions = extensionsBySquare.get(`${square.row}_${square.column}`) ?? [];
    return extensions.map(({ cellIndex, clipToCell }) => {
      const rings = square.rings.map(clipToCell).filter((ring) => ring.length > 2);
      return addBlock({ ...square, rings }, null, -1, cellIndex);
    });
  }

  function createBlock(column, row, size, parentRings) {
    const rings = parentRings && clipToSquare(parentRings, column, row, size);
    if (rings?.length === 0) return null;
    const square = { column, row, size, rings };
    if (rings && size <= MAX_STROKED_BLOCK_SIZE)
      square.rings = removeOverlappingCuts(rings, column, row, size);
    if (size === 1) {
      const cellIndex = findCellIndexAt(grid, row, column);
      return addBlock(square, cellIndex < 0 ? createEdgeParts(square) : null, cellIndex, cellIndex);
    }
    const half = size / 2;
    const children = [
      createBlock(column, row, half, rings),
      createBlock(column + half, row, half, rings),
      createBlock(column, row + half, half, rings),
      createBlock(column + half, row + half, half, rings),
    ];
    return addBlock(square, children, -1, -1);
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
    const { children, groundCellIndex: cellIndex } = blocks[index];
    if (cellIndex >= 0 && classIndexes && classIndexes[cellIndex] !== NO_DATA_CLASS) {
      classSums[index] = classIndexes[cellIndex];
      dataCellCounts[index] = 1;
    }
    for (let order = 0; children && order < children.length; order++) {
      const child = children[order];
      if (!child) continue;
      classSums[index] += classSums[child.index];
      dataCellCounts[index] += dataCellCounts[child.index];
    }
    const cellCount = dataCellCounts[index];
    blockClasses[index] = cellCount > 0 ? Math.round(classSums[index] / cellCount) : NO_DATA_CLASS;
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
    if (block.size === 1 && block.children) {
      block.children.forEach((part) => visitBlock(part, clipMask));
      return;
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
